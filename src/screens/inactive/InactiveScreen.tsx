import { useMemo, useState, type ReactElement } from 'react';

import { InactiveRow } from './InactiveRow';
import { usePermanentDeletion } from './usePermanentDeletion';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { STATE_ICONS } from '../../components/reminder/ReminderRing';
import { SectionCardList } from '../../components/SectionCardList';
import { StackScreen } from '../../components/StackScreen';
import { REMINDER_KINDS, type Reminder } from '../../domain/reminder';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useTapGuard } from '../../hooks/useTapGuard';

const SECTION_TONES = { paused: 'amber', archived: 'teal', trashed: 'later' } as const;

type InactiveState = keyof typeof SECTION_TONES;

function InactiveMenu({ reminder, onClose }: { reminder: Reminder; onClose: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { resume, restore, archive, trash } = useReminderActions();
  const { confirmAndDelete } = usePermanentDeletion();
  const { id, state } = reminder;
  const actions: SheetAction[] =
    state === 'paused'
      ? [
          { icon: 'play-outline', label: t('reminder.actions.resume'), onPress: () => void resume(id) },
          { icon: 'archive-outline', label: t('reminder.actions.archive'), onPress: () => void archive(id) },
          { icon: 'trash-outline', label: t('trash.moveToTrash'), isDestructive: true, onPress: () => void trash(id) },
        ]
      : [
          { icon: 'arrow-undo-outline', label: t('common.restore'), onPress: () => void restore(id) },
          {
            icon: 'trash-outline',
            label: t('trash.deletePermanently'),
            isDestructive: true,
            onPress: () => void confirmAndDelete(id),
          },
        ];
  return <ActionSheet title={reminder.title} actions={actions} onClose={onClose} />;
}

/** Lists the reminders in `state`, grouped by kind, the most recently changed first. */
export function InactiveScreen({ state }: { state: InactiveState }): ReactElement {
  const { t } = useLocalizer();
  const { resume, restore } = useReminderActions();
  const { confirmAndEmptyTrash } = usePermanentDeletion();
  // The next row moves under the finger, so a double tap would activate that one too.
  const runOnce = useTapGuard();
  const allReminders = useAppState(({ reminders }) => reminders);
  const [menuReminder, setMenuReminder] = useState<Reminder | null>(null);
  const activateReminder = state === 'paused' ? resume : restore;

  const sections = useMemo(() => {
    const reminders = [...allReminders.values()]
      .filter((reminder) => reminder.state === state)
      .sort((first, second) => (second.trashedAt ?? second.updatedAt) - (first.trashedAt ?? first.updatedAt));
    return REMINDER_KINDS.map((kind) => ({
      key: kind,
      title: t(`trash.sections.${kind}`),
      tone: SECTION_TONES[state],
      items: reminders.filter((reminder) => reminder.kind === kind),
    }));
  }, [allReminders, state, t]);
  const reminderCount = sections.reduce((count, { items }) => count + items.length, 0);

  const emptyTrashButton = state === 'trashed' && reminderCount > 0 && (
    <Button variant="plain" label={t('trash.emptyTrash')} onPress={() => void confirmAndEmptyTrash(reminderCount)} />
  );

  return (
    <StackScreen
      variant="cards"
      title={t(`trash.${state}.title`)}
      subtitle={t(`trash.${state}.subtitle`)}
      actions={emptyTrashButton}
    >
      <SectionCardList
        sections={sections}
        getKey={({ id }) => id}
        renderItem={(reminder) => (
          <InactiveRow
            reminder={reminder}
            onActivate={() => runOnce(() => activateReminder(reminder.id))}
            onOpenMenu={() => setMenuReminder(reminder)}
          />
        )}
        emptyState={
          <EmptyState
            icon={STATE_ICONS[state]}
            title={t(`trash.${state}.emptyTitle`)}
            message={t(`trash.${state}.emptyMessage`)}
          />
        }
      />
      {menuReminder && <InactiveMenu reminder={menuReminder} onClose={() => setMenuReminder(null)} />}
    </StackScreen>
  );
}
