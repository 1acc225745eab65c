import type { ReactElement } from 'react';
import { View } from 'react-native';

import { addDays, getDateParts, getWeekday, type LocalDate } from '../../domain/localDate';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getWeekdayName, listWeekdays } from '../../i18n/describeDate';
import { createStyles, layout, radius, spacing } from '../../theme';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

/** Six weeks hold every month, so the sheet keeps its height while paging. */
const WEEK_COUNT = 6;
const GRID_FONT_SCALE = 1.3;

interface MonthGridProps {
  monthStart: LocalDate;
  value: LocalDate | null;
  isSelectable: (date: LocalDate) => boolean;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ monthStart, value, isSelectable, onSelect }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const today = useToday();
  const weekdays = listWeekdays(localizer);
  const gridStart = addDays(monthStart, -weekdays.indexOf(getWeekday(monthStart)));

  function renderDay(date: LocalDate): ReactElement {
    const { month, day } = getDateParts(date);
    if (month !== getDateParts(monthStart).month) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    return (
      <Pressable
        key={date}
        aria-label={localizer.formatDate(date, 'dayMonthYear')}
        aria-selected={isSelected}
        disabled={!isSelectable(date)}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View style={[styles.day, date === today && styles.today, isSelected && styles.selected]}>
          <Text variant="row" color={isSelected ? 'onButton' : 'text'} maxFontSizeMultiplier={GRID_FONT_SCALE}>
            {day}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {getWeekdayName(localizer, weekday, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {weekdays.map((_weekday, dayIndex) => renderDay(addDays(gridStart, weekIndex * 7 + dayIndex)))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { marginHorizontal: -10 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs, textAlign: 'center' },
  cell: { flex: 1, minHeight: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: { minWidth: 40, minHeight: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  today: { borderWidth: 2, borderColor: colors.ring },
  selected: { borderColor: colors.button, backgroundColor: colors.button },
}));
