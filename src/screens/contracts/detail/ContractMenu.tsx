import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { DetailPartProps } from './detailProps';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useReminderActions } from '../../../hooks/useReminderActions';

export function ContractMenu({ reminder: { id, title, state } }: Pick<DetailPartProps, 'reminder'>): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { archive, trash } = useReminderActions();
  const [isOpen, setIsOpen] = useState(false);

  async function trashAndLeave(): Promise<void> {
    if ((await trash(id)).isSuccess) navigation.goBack();
  }

  const actions: (SheetAction | false)[] = [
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
