import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Reminder } from '../../domain/reminder';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useReminderActions } from '../../hooks/useReminderActions';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { IconButton } from '../IconButton';

interface ReminderMenuProps {
  reminder: Reminder;
  /** Listed before Archive and Delete. `false` entries are left out. */
  leadingActions?: readonly (SheetAction | false)[];
}

/** The menu button of a detail screen. */
export function ReminderMenu({ reminder: { id, title, state }, leadingActions = [] }: ReminderMenuProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { archive, trash } = useReminderActions();
  const [isOpen, setIsOpen] = useState(false);

  async function trashAndLeave(): Promise<void> {
    if ((await trash(id)).isSuccess) navigation.goBack();
  }

  const actions: (SheetAction | false)[] = [
    ...leadingActions,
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
