import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TemplateOption } from './useTemplateOptions';
import { CardRow } from '../../components/CardRow';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeLimits, describeRepeat } from '../../i18n/describeSchedule';
import { spacing, useTheme } from '../../theme';

interface TemplateRowProps {
  option: TemplateOption;
  searchTerms: readonly string[];
  onSelect: () => void;
  onEdit: () => void;
}

export function TemplateRow({ option, searchTerms, onSelect, onEdit }: TemplateRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { colors } = useTheme();
  const today = useToday();
  const { title, schedule, leadDays, categoryId } = option.fields;
  const tone = useAppState(({ categories }) => categories.get(categoryId ?? '')?.color ?? 'gray');
  const hasFixedMonth = schedule.scheduleType === 'yearly' && schedule.anchorDate !== today;
  const facts = [
    describeRepeat(localizer, schedule),
    hasFixedMonth ? formatDate(schedule.anchorDate, 'month') : describeLimits(localizer, schedule, today),
    leadDays > 0 && t('templates.notice', { count: leadDays }),
  ].filter(Boolean);

  return (
    <View style={[styles.row, option.isOwn && styles.rowWithButton]}>
      <CardRow
        title={title}
        subtitle={facts.join(' · ')}
        searchTerms={searchTerms}
        aria-label={[title, ...facts].join(', ')}
        onPress={onSelect}
        style={styles.content}
        leading={<IconTile icon={option.icon} tone={tone} />}
      />
      {option.isOwn && (
        <IconButton
          icon="create-outline"
          size={22}
          color={colors.textSecondary}
          label={t('templates.edit', { title })}
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithButton: { paddingRight: spacing.xs },
  content: { flex: 1 },
});
