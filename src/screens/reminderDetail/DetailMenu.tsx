import { useState, type ReactElement } from 'react';

import type { SheetAction } from '../../components/ActionSheet';
import { DatePickerSheet } from '../../components/datePicker/DatePickerSheet';
import { ReminderMenu } from '../../components/reminder/ReminderMenu';
import type { Reminder } from '../../domain/reminder';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useReminderActions } from '../../hooks/useReminderActions';

export function DetailMenu({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useLocalizer();
  const actions = useReminderActions();
  const [isMoving, setIsMoving] = useState(false);
  const { id, state, schedule } = reminder;
  const isActive = state === 'active';

  const menuActions: (SheetAction | false)[] = [
    isActive && { icon: 'moon-outline', label: t('reminder.actions.snooze'), onPress: () => void actions.snooze(id) },
    isActive && {
      icon: 'swap-horizontal-outline',
      label: t('reminder.actions.move'),
      onPress: () => setIsMoving(true),
    },
    isActive &&
      schedule.scheduleType !== 'once' && {
        icon: 'play-skip-forward-outline',
        label: t('reminder.actions.skip'),
        onPress: () => void actions.skip(id),
      },
    isActive && { icon: 'pause-outline', label: t('reminder.actions.pause'), onPress: () => void actions.pause(id) },
    { icon: 'copy-outline', label: t('reminder.actions.saveTemplate'), onPress: () => void actions.saveTemplate(id) },
  ];

  return (
    <>
      <ReminderMenu reminder={reminder} leadingActions={menuActions} />
      {isMoving && (
        <DatePickerSheet
          title={t('reminder.actions.move')}
          range="future"
          value={reminder.nextDue}
          onSelect={(date) => void actions.move(id, date)}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
