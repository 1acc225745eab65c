import type { ReactElement } from 'react';

import { describeCountdown } from './describeBirthday';
import { Avatar } from '../../components/Avatar';
import { RingCard } from '../../components/reminder/RingCard';
import type { UpcomingBirthday } from '../../domain/birthday/upcomingBirthdays';
import { computeProgress } from '../../domain/reminder';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { capitalizeText } from '../../i18n/describeSchedule';

export function BirthdayCard({ birthday }: { birthday: UpcomingBirthday }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const today = useToday();
  const { reminder, date, age, daysLeft } = birthday;
  const { state } = reminder;
  const occasion = age === null ? t('reminder.birthday') : t('reminder.turns', { age });
  const content =
    state === 'active'
      ? {
          progress: computeProgress(reminder, date, today),
          label: capitalizeText(describeCountdown(localizer, daysLeft)),
          title: occasion,
          caption: formatDate(date, 'weekdayDayMonth', today),
        }
      : { progress: 0, label: occasion, title: t(`reminder.states.${state}`), caption: t(`detail.inactive.${state}`) };
  return <RingCard {...content} center={<Avatar name={reminder.title} size={74} />} />;
}
