import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScheduleOptionsProps } from './RepeatOptions';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipGroup';
import { DateField } from '../../components/datePicker/DateField';
import { Text } from '../../components/Text';
import { useExpandedField } from '../../hooks/useExpandedField';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getMonthName } from '../../i18n/describeDate';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** The season and the end date. */
export function LimitOptions({ schedule, onChange }: ScheduleOptionsProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const getExpansion = useExpandedField<'endDate'>();
  const activeMonths = schedule.activeMonths ?? [];

  function toggleMonth(month: number): void {
    const months = activeMonths.includes(month)
      ? activeMonths.filter((other) => other !== month)
      : [...activeMonths, month];
    onChange({ activeMonths: months.length > 0 ? months : undefined });
  }

  return (
    <>
      <Text variant="label" color="textSecondary">
        {t('editor.activeMonths')}
      </Text>
      <ChipRow>
        {MONTHS.map((month) => (
          <Chip
            key={month}
            role="checkbox"
            label={getMonthName(localizer, month, 'shortMonth')}
            accessibilityLabel={getMonthName(localizer, month)}
            isSelected={activeMonths.includes(month)}
            onPress={() => toggleMonth(month)}
            style={styles.month}
          />
        ))}
      </ChipRow>
      <DateField
        icon="flag-outline"
        label={t('editor.endDate')}
        hasSeparator={false}
        range="future"
        value={schedule.endDate ?? null}
        clearAction={{ label: t('editor.never'), onPress: () => onChange({ endDate: undefined }) }}
        onSelect={(endDate) => onChange({ endDate })}
        {...getExpansion('endDate')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, minWidth: '22%' },
});
