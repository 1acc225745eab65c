import type { ReactElement } from 'react';

import { BirthdayFooter, BirthdayMenu } from './BirthdayActions';
import { BirthdayCard } from './BirthdayCard';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { NotesSection, NotifyTimeRow } from '../../components/reminder/DetailParts';
import { HistorySection } from '../../components/reminder/HistorySection';
import { MissingReminderScreen } from '../../components/reminder/MissingReminderScreen';
import { ReminderLabels } from '../../components/reminder/ReminderLabels';
import { StackScreen } from '../../components/StackScreen';
import { getUpcomingBirthday, type UpcomingBirthday } from '../../domain/birthday/upcomingBirthdays';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useHistory } from '../../hooks/useHistory';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';

function BirthdayFacts({ birthday }: { birthday: UpcomingBirthday }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { reminder, person, giftStatus } = birthday;
  const { birthDate, yearKnown, giftLeadDays } = person;
  return (
    <>
      <FieldRow
        icon="balloon-outline"
        label={t('birthdays.detail.born')}
        value={formatDate(birthDate, yearKnown ? 'dayMonthYear' : 'dayMonth')}
        hint={yearKnown ? undefined : t('birthdays.detail.yearUnknown')}
      />
      <NotifyTimeRow reminder={reminder} />
      <FieldRow
        icon="gift-outline"
        label={t('birthdays.gift.reminder')}
        value={giftLeadDays > 0 ? t('dates.daysBefore', { count: giftLeadDays }) : t('common.off')}
        isValueMuted={giftLeadDays === 0}
        hint={giftStatus === 'due' || giftStatus === 'done' ? t(`birthdays.gift.${giftStatus}`) : undefined}
      />
    </>
  );
}

export function BirthdayDetailScreen({ route, navigation }: ScreenProps<'BirthdayDetail'>): ReactElement {
  const { reminderId } = route.params;
  const { t } = useLocalizer();
  const today = useToday();
  const reminder = useAppState((state) => state.reminders.get(reminderId));
  const history = useHistory(reminderId);
  if (!reminder?.person) return <MissingReminderScreen />;

  const birthday = getUpcomingBirthday(reminder, reminder.person, today);
  const actions = reminder.state !== 'trashed' && (
    <>
      <Button
        variant="plain"
        label={t('common.edit')}
        onPress={() => navigation.navigate('PersonEditor', { reminderId })}
      />
      <BirthdayMenu reminder={reminder} />
    </>
  );

  return (
    <StackScreen title={reminder.title} actions={actions} footer={<BirthdayFooter birthday={birthday} />}>
      <ReminderLabels reminder={reminder} />
      <BirthdayCard birthday={birthday} />
      <BirthdayFacts birthday={birthday} />
      <NotesSection notes={reminder.notes} />
      {(history.entries.length > 0 || history.status === 'failed') && <HistorySection history={history} />}
    </StackScreen>
  );
}
