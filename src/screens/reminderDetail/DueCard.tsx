import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { STATE_ICONS } from '../../components/reminder/ReminderRing';
import { Text } from '../../components/Text';
import { countDaysBetween } from '../../domain/localDate';
import { computeProgress, type Reminder } from '../../domain/reminder';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeSchedule } from '../../i18n/describeSchedule';
import { createStyles, radius, spacing, useTheme } from '../../theme';

const RING_SIZE = 104;
const RING_STROKE_WIDTH = 9;

/** The text inside the ring cannot grow with the system text size; the card repeats the date at full size. */
const RING_FONT_SCALE = 1.1;

/** Lets a long date wrap after its weekday and not between the day and the month. */
function joinDayAndMonth(dateText: string): string {
  return dateText.replace(/(\d\.?) (?=\D)/, '$1\u00A0');
}

function Countdown({ daysLeft }: { daysLeft: number }): ReactElement {
  const { t } = useLocalizer();
  const count = Math.abs(daysLeft);
  return (
    <>
      <Text
        variant={daysLeft === 0 ? 'heading' : 'title'}
        color={daysLeft < 0 ? 'danger' : 'text'}
        maxFontSizeMultiplier={RING_FONT_SCALE}
      >
        {daysLeft === 0 ? t('detail.dueToday') : count}
      </Text>
      {daysLeft !== 0 && (
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
          {t(daysLeft > 0 ? 'detail.daysLeft' : 'detail.daysLate', { count })}
        </Text>
      )}
    </>
  );
}

export function DueCard({ reminder }: { reminder: Reminder }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const today = useToday();
  const { state, nextDue, schedule } = reminder;
  const scheduleText = describeSchedule(localizer, schedule, today);
  const daysLeft = countDaysBetween(today, nextDue);

  const content =
    state === 'active'
      ? {
          progress: computeProgress(reminder, nextDue, today),
          center: <Countdown daysLeft={daysLeft} />,
          label: t(daysLeft < 0 ? 'detail.wasDue' : 'detail.nextDue'),
          title: joinDayAndMonth(formatDate(nextDue, 'weekdayDayMonth', today)),
          caption: scheduleText,
        }
      : {
          progress: 0,
          center: <Icon name={STATE_ICONS[state]} size={36} />,
          label: scheduleText,
          title: t(`reminder.states.${state}`),
          caption: t(`detail.inactive.${state}`),
        };

  return (
    <View accessible style={styles.card}>
      <ProgressRing
        progress={content.progress}
        size={RING_SIZE}
        strokeWidth={RING_STROKE_WIDTH}
        color={daysLeft < 0 ? colors.danger : colors.ring}
      >
        {content.center}
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {content.label}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {content.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {content.caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, minWidth: 130, gap: spacing.xxs },
}));
