import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { STATE_ICONS } from '../../components/reminder/ReminderRing';
import { Countdown, RingCard } from '../../components/reminder/RingCard';
import { countDaysBetween } from '../../domain/localDate';
import { computeProgress, type Reminder } from '../../domain/reminder';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeSchedule } from '../../i18n/describeSchedule';

export function DueCard({ reminder }: { reminder: Reminder }): ReactElement {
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
          title: formatDate(nextDue, 'weekdayDayMonth', today),
          caption: scheduleText,
        }
      : {
          progress: 0,
          center: <Icon name={STATE_ICONS[state]} size={36} />,
          label: scheduleText,
          title: t(`reminder.states.${state}`),
          caption: t(`detail.inactive.${state}`),
        };

  return <RingCard {...content} isAlert={daysLeft < 0} />;
}
