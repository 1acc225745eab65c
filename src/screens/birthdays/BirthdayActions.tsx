import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { recordGift } from '../../commands/reminders/completeReminder';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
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

export function BirthdayMenu({ reminder: { id, title, state } }: { reminder: Reminder }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { pause, archive, trash } = useReminderActions();
  const [isOpen, setIsOpen] = useState(false);

  async function trashAndLeave(): Promise<void> {
    if ((await trash(id)).isSuccess) navigation.goBack();
  }

  const actions: (SheetAction | false)[] = [
    state === 'active' && { icon: 'pause-outline', label: t('reminder.actions.pause'), onPress: () => void pause(id) },
    state !== 'archived' && {
      icon: 'archive-outline',
      label: t('reminder.actions.archive'),
      onPress: () => void archive(id),
    },
    { icon: 'trash-outline', label: t('common.delete'), isDestructive: true, onPress: () => void trashAndLeave() },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={actions.filter((action) => action !== false)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
