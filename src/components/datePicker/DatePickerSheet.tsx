import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { addDays, addMonths, getDateParts, getMonthStart, type LocalDate } from '../../domain/localDate';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { layout, spacing } from '../../theme';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Pressable } from '../Pressable';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { MonthGrid } from './MonthGrid';
import { YearGrid, YEARS_PER_PAGE } from './YearGrid';

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';

interface DatePickerSheetProps {
  title: string;
  value: LocalDate | null;
  /** `past` accepts today or earlier, `future` today or later. */
  range?: 'past' | 'future' | 'any';
  /** Adds a shortcut that clears the value. */
  clearAction?: { label: string; onPress: () => void };
  onSelect: (date: LocalDate) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  value,
  range = 'any',
  clearAction,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));
  const [isChoosingYear, setIsChoosingYear] = useState(false);

  const minDate = range === 'future' ? today : MIN_DATE;
  const maxDate = range === 'past' ? today : MAX_DATE;
  const { year } = getDateParts(monthStart);
  const monthLabel = formatDate(monthStart, 'monthYear');
  const pageMonthCount = isChoosingYear ? YEARS_PER_PAGE * 12 : 1;
  const pastShortcuts = { today, yesterday: addDays(today, -1) };
  const futureShortcuts = {
    today,
    tomorrow: addDays(today, 1),
    inAWeek: addDays(today, 7),
    inAMonth: addMonths(today, 1),
  };
  const shortcuts = Object.entries(range === 'past' ? pastShortcuts : futureShortcuts) as [
    keyof typeof futureShortcuts,
    LocalDate,
  ][];

  function shiftMonth(monthCount: number): void {
    const date = addMonths(monthStart, monthCount);
    if (date < minDate) setMonthStart(getMonthStart(minDate));
    else setMonthStart(getMonthStart(date > maxDate ? maxDate : date));
  }

  function selectYear(selectedYear: number): void {
    shiftMonth((selectedYear - year) * 12);
    setIsChoosingYear(false);
  }

  function closeAfter(action: () => void): void {
    action();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shortcuts}
        contentContainerStyle={styles.shortcutRow}
      >
        {clearAction && (
          <Chip label={clearAction.label} isSelected={value === null} onPress={() => closeAfter(clearAction.onPress)} />
        )}
        {shortcuts.map(([key, date]) => (
          <Chip
            key={key}
            label={t(`dates.${key}`)}
            isSelected={date === value}
            onPress={() => closeAfter(() => onSelect(date))}
          />
        ))}
      </ScrollView>
      <View style={styles.pager}>
        <Pressable
          aria-label={t('dates.chooseYear', { month: monthLabel })}
          aria-expanded={isChoosingYear}
          onPress={() => setIsChoosingYear(!isChoosingYear)}
          style={styles.month}
        >
          <Text variant="subheading" style={styles.monthLabel}>
            {monthLabel}
          </Text>
          <Icon name={isChoosingYear ? 'chevron-up' : 'chevron-down'} size={16} />
        </Pressable>
        <IconButton
          icon="chevron-back"
          label={t('dates.previousMonth')}
          disabled={monthStart <= minDate}
          onPress={() => shiftMonth(-pageMonthCount)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('dates.nextMonth')}
          disabled={addMonths(monthStart, 1) > maxDate}
          onPress={() => shiftMonth(pageMonthCount)}
        />
      </View>
      {isChoosingYear ? (
        <YearGrid year={year} onSelect={selectYear} />
      ) : (
        <MonthGrid
          monthStart={monthStart}
          value={value}
          isSelectable={(date) => date >= minDate && date <= maxDate}
          onSelect={(date) => closeAfter(() => onSelect(date))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { marginHorizontal: -layout.screenMargin },
  shortcutRow: { gap: spacing.md, paddingHorizontal: layout.screenMargin },
  pager: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs, marginRight: -spacing.md },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: layout.touchTarget },
  monthLabel: { flexShrink: 1 },
});
