import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createReminder, editReminder } from '../../commands/reminders/saveReminder';
import { isDeepEqual } from '../../domain/difference';
import {
  createEmptyDraft,
  getEditDraft,
  resolveSchedule,
  type ScheduleFields,
  validateDraft,
  type DraftErrors,
  type ReminderDraft,
} from '../../domain/reminder';
import { useAppContext, useToday } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useEditorSave } from '../../hooks/useEditorSave';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useShowToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useAttachmentDraft, type AttachmentDraft } from '../attachments/useAttachmentDraft';

interface ReminderEditor {
  draft: ReminderDraft;
  preview: ScheduleFields;
  /** A missing title is reported only after the first attempt to save. */
  errors: DraftErrors;
  attachmentDraft: AttachmentDraft;
  isSaving: boolean;
  changeDraft: (fields: Partial<ReminderDraft>) => void;
  saveDraft: () => void;
}

export function useReminderEditor({ route, navigation }: ScreenProps<'ReminderEditor'>): ReminderEditor {
  const context = useAppContext();
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const showToast = useShowToast();
  const today = useToday();
  const [initialReminder] = useState(() => context.store.getState().reminders.get(route.params?.reminderId ?? ''));
  const [initialDraft] = useState(() =>
    initialReminder ? getEditDraft(initialReminder) : { ...createEmptyDraft(today), ...route.params?.initialFields },
  );
  const [draft, setDraft] = useState(initialDraft);
  // Also set after a new reminder is stored, so that a retry for failed attachments creates no duplicate.
  const [savedId, setSavedId] = useState(route.params?.reminderId);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const attachmentDraft = useAttachmentDraft(route.params?.reminderId);
  const { isSaving, runSave } = useEditorSave(!isDeepEqual(draft, initialDraft) || attachmentDraft.hasChanges);
  const errors = validateDraft(draft);

  async function storeReminder(): Promise<string> {
    if (!savedId) return (await createReminder(context, draft)).result;
    await editReminder(context, { reminderId: savedId, initialDraft, draft });
    return savedId;
  }

  async function saveAndLeave(): Promise<void> {
    const outcome = await runCommand(storeReminder);
    if (!outcome.isSuccess) return;
    setSavedId(outcome.value);
    if (!(await attachmentDraft.saveAttachments(outcome.value))) return;
    if (route.params?.reminderId) navigation.goBack();
    else navigation.replace('ReminderDetail', { reminderId: outcome.value });
  }

  function saveDraft(): void {
    Keyboard.dismiss();
    setHasAttemptedSave(true);
    if (Object.keys(errors).length === 0) runSave(saveAndLeave);
    else showToast({ message: t('editor.notSaved'), isError: true });
  }

  return {
    draft,
    preview: resolveSchedule(initialReminder, draft.schedule),
    errors: errors.title === 'titleMissing' && !hasAttemptedSave ? { ...errors, title: undefined } : errors,
    attachmentDraft,
    isSaving,
    changeDraft: (fields) => setDraft((current) => ({ ...current, ...fields })),
    saveDraft,
  };
}
