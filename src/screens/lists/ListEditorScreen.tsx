import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelEditor, type DeletionTarget, type LabelDeletion } from './LabelEditor';
import { ColorPicker } from './LabelPickers';
import { useReminderCounts } from './useReminderCounts';
import { deleteList, saveList, type ListDraft } from '../../commands/lists/changeLists';
import { findLabelNameError } from '../../commands/lists/labelName';
import { acceptsNewReminders } from '../../commands/sharing/listAccess';
import { PlusBadge } from '../../components/Badge';
import { FieldRow } from '../../components/FieldRow';
import { Text } from '../../components/Text';
import { isDeepEqual } from '../../domain/difference';
import { suggestLabelColor } from '../../domain/label';
import { DEFAULT_LIST_ID, sortByOrder, type List } from '../../domain/list';
import { useAppContext, useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import { getListName } from '../../i18n/recordNames';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

function useListDeletion(list: List | undefined): LabelDeletion | undefined {
  const localizer = useLocalizer();
  const { t } = localizer;
  const state = useAppContext().store.getState();
  const counts = useReminderCounts('listId');
  if (!list || list.id === DEFAULT_LIST_ID || list.shareId) return undefined;

  const listTargets = sortByOrder(state.lists.values())
    .filter(({ id }) => id !== list.id && acceptsNewReminders(state, id))
    .map((target): DeletionTarget => ({
      id: target.id,
      icon: target.shareId ? 'people-outline' : 'list-outline',
      label: t('lists.moveTo', { name: getListName(localizer, target) }),
    }));
  return {
    reminderCount: counts.get(list.id) ?? 0,
    targets: [
      ...listTargets,
      { id: null, icon: 'trash-outline', label: t('lists.list.trashContents'), isDestructive: true },
    ],
    deleteLabel: (context, targetId) => deleteList(context, list.id, targetId),
  };
}

function SharingRow({ list, onPress }: { list: List; onPress: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { access } = usePlusGate('sharing');
  if (list.id === DEFAULT_LIST_ID) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('lists.list.defaultHint')}
      </Text>
    );
  }
  return (
    <FieldRow
      hasChevron
      icon="people-outline"
      label={t(list.shareId ? 'lists.list.shared' : 'lists.list.sharing')}
      hint={t(list.shareId ? 'lists.list.sharedHint' : 'lists.list.sharingHint')}
      badge={!list.shareId && access !== 'available' && <PlusBadge />}
      onPress={onPress}
    />
  );
}

export function ListEditorScreen({ route, navigation }: ScreenProps<'ListEditor'>): ReactElement {
  const listId = route.params?.listId;
  const localizer = useLocalizer();
  const lists = [...useAppState((state) => state.lists).values()];
  const list = lists.find(({ id }) => id === listId);
  const getName = (other: List): string => getListName(localizer, other);
  const [initialDraft] = useState<ListDraft>(() =>
    list ? { name: getName(list), color: list.color } : { name: '', color: suggestLabelColor(lists) },
  );
  const [draft, setDraft] = useState(initialDraft);
  const deletion = useListDeletion(list);

  return (
    <LabelEditor
      {...draft}
      kind="list"
      icon={list?.shareId ? 'people-outline' : 'list-outline'}
      nameError={findLabelNameError({ name: draft.name, current: list, labels: lists, getName })}
      isNew={!listId}
      hasChanges={!isDeepEqual(draft, initialDraft)}
      onChangeName={(name) => setDraft({ ...draft, name })}
      saveLabel={(context) => saveList(context, draft, listId)}
      deletion={deletion}
    >
      <ColorPicker value={draft.color} onChange={(color) => setDraft({ ...draft, color })} />
      {list && (
        <View style={styles.sharing}>
          <SharingRow list={list} onPress={() => navigation.navigate('ListSharing', { listId: list.id })} />
        </View>
      )}
    </LabelEditor>
  );
}

const styles = StyleSheet.create({
  sharing: { marginTop: spacing.xl },
});
