import type { ReactElement } from 'react';

import { LabelOverview, type LabelItem } from './LabelOverview';
import { useReminderCounts } from './useReminderCounts';
import { moveList } from '../../commands/lists/changeLists';
import { DEFAULT_LIST_ID, sortByOrder } from '../../domain/list';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getListName } from '../../i18n/recordNames';
import type { ScreenProps } from '../../navigation/routes';

export function ListsScreen({ navigation }: ScreenProps<'Lists'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { runCommand } = useCommand();
  const lists = useAppState((state) => state.lists);
  const counts = useReminderCounts('listId');

  const items = sortByOrder(lists.values()).map((list): LabelItem => {
    const facts = [
      t('lists.reminderCount', { count: counts.get(list.id) ?? 0 }),
      list.id === DEFAULT_LIST_ID && t('lists.list.default'),
      list.shareId && t('reminder.shared'),
    ];
    return {
      id: list.id,
      name: getListName(localizer, list),
      subtitle: facts.filter(Boolean).join(' · '),
      icon: list.shareId ? 'people-outline' : 'list-outline',
      color: list.color,
    };
  });

  return (
    <LabelOverview
      kind="list"
      items={items}
      onAdd={() => navigation.navigate('ListEditor')}
      onEdit={(listId) => navigation.navigate('ListEditor', { listId })}
      onMove={(listId, offset) => void runCommand((context) => moveList(context, listId, offset))}
    />
  );
}
