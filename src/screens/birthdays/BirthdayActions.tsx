import type { ReactElement } from 'react';

import { recordGift } from '../../commands/reminders/completeReminder';
import type { SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { ReminderMenu } from '../../components/reminder/ReminderMenu';
import type { UpcomingBirthday } from '../../domain/birthday/upcomingBirthdays';
import type { Reminder } from '../../domain/reminder';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useTapGuard } from '../../hooks/useTapGuard';
import { DetailFooter } from '../reminderDetail/DetailFooter';

/** The buttons that apply now: the gift until it is recorded, and the wishes on the day. */
export function BirthdayFooter({ birthday }: { birthday: UpcomingBirthday }): ReactElement | null {
  const { t } = useLocalizer();
  const { complete } = useReminderActions();
  const { runUndoable } = useCommand();
  const runOnce = useTapGuard();
  const { reminder, date, daysLeft, giftStatus } = birthday;
  if (reminder.state !== 'active') return <DetailFooter reminder={reminder} />;
  const isSettled = reminder.nextDue > date;
  if (isSettled) return null;

  function saveGift(): void {
    void runUndoable(
      (context) => recordGift(context, reminder.id),
      () => t('birthdays.gift.done'),
    );
  }

  const isToday = daysLeft === 0;
  return (
    <>
      {(giftStatus === 'due' || giftStatus === 'notYetDue') && (
        <Button
          variant={giftStatus === 'due' && !isToday ? 'primary' : 'secondary'}
          icon="gift-outline"
          label={t('birthdays.gift.record')}
          onPress={() => runOnce(saveGift)}
        />
      )}
      {isToday && (
        <Button
          icon="checkmark"
          label={t('birthdays.detail.congratulate')}
          onPress={() => runOnce(() => complete(reminder.id))}
        />
      )}
    </>
  );
}

export function BirthdayMenu({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useLocalizer();
  const { pause } = useReminderActions();
  const pauseAction: SheetAction = {
    icon: 'pause-outline',
    label: t('reminder.actions.pause'),
    onPress: () => void pause(reminder.id),
  };
  return <ReminderMenu reminder={reminder} leadingActions={[reminder.state === 'active' && pauseAction]} />;
}
