import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { DatePickerSheet } from '../../components/datePicker/DatePickerSheet';
import { IconButton } from '../../components/IconButton';
import type { Reminder } from '../../domain/reminder';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useReminderActions } from '../../hooks/useReminderActions';

export function DetailMenu({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const actions = useReminderActions();
  const [sheet, setSheet] = useState<'menu' | 'move' | null>(null);
  const { id, state, schedule } = reminder;
  const isActive = state === 'active';

  async function trashAndLeave(): Promise<void> {
    if ((await actions.trash(id)).isSuccess) navigation.goBack();
  }

  const menuActions: (SheetAction | false)[] = [
    isActive && { icon: 'moon-outline', label: t('reminder.actions.snooze'), onPress: () => void actions.snooze(id) },
    isActive && { icon: 'swap-horizontal-outline', label: t('reminder.actions.move'), onPress: () => setSheet('move') },
    isActive &&
      schedule.scheduleType !== 'once' && {
        icon: 'play-skip-forward-outline',
        label: t('reminder.actions.skip'),
        onPress: () => void actions.skip(id),
      },
    isActive && { icon: 'pause-outline', label: t('reminder.actions.pause'), onPress: () => void actions.pause(id) },
    { icon: 'copy-outline', label: t('reminder.actions.saveTemplate'), onPress: () => void actions.saveTemplate(id) },
    state !== 'archived' && {
      icon: 'archive-outline',
      label: t('reminder.actions.archive'),
      onPress: () => void actions.archive(id),
    },
    { icon: 'trash-outline', label: t('common.delete'), isDestructive: true, onPress: () => void trashAndLeave() },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <ActionSheet
          title={reminder.title}
          actions={menuActions.filter((action) => action !== false)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'move' && (
        <DatePickerSheet
          title={t('reminder.actions.move')}
          range="future"
          value={reminder.nextDue}
          onSelect={(date) => void actions.move(id, date)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
