import { useState } from 'react';

import { createPerson, editPerson } from '../../commands/birthdays/savePerson';
import {
  EMPTY_PERSON_DRAFT,
  getPersonDraft,
  validatePersonDraft,
  type PersonDraft,
  type PersonDraftErrors,
} from '../../domain/birthday/personDraft';
import { isDeepEqual } from '../../domain/difference';
import { useAppContext, useToday } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useEditorSave } from '../../hooks/useEditorSave';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useShowToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';

interface PersonEditor {
  draft: PersonDraft;
  /** Empty until the first attempt to save, because a date is invalid while it is being typed. */
  errors: PersonDraftErrors;
  isSaving: boolean;
  changeDraft: (fields: Partial<PersonDraft>) => void;
  saveDraft: () => void;
}

export function usePersonEditor({ route, navigation }: ScreenProps<'PersonEditor'>): PersonEditor {
  const reminderId = route.params?.reminderId;
  const context = useAppContext();
  const { t } = useLocalizer();
  const today = useToday();
  const { runCommand } = useCommand();
  const showToast = useShowToast();
  const [initialDraft] = useState(() => {
    const reminder = context.store.getState().reminders.get(reminderId ?? '');
    return reminder?.person ? getPersonDraft(reminder, reminder.person) : EMPTY_PERSON_DRAFT;
  });
  const [draft, setDraft] = useState(initialDraft);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { isSaving, runSave } = useEditorSave(!isDeepEqual(draft, initialDraft));
  const errors = validatePersonDraft(draft, today);

  async function saveAndLeave(): Promise<void> {
    const { isSuccess } = await runCommand<unknown>(() =>
      reminderId ? editPerson(context, { reminderId, initialDraft, draft }) : createPerson(context, draft),
    );
    if (!isSuccess) return;
    // The new row can be far down the list.
    if (!reminderId) showToast({ message: t('birthdays.editor.added') });
    navigation.goBack();
  }

  function saveDraft(): void {
    setHasAttemptedSave(true);
    if (Object.keys(errors).length === 0) runSave(saveAndLeave);
    else showToast({ message: t('editor.notSaved'), isError: true });
  }

  return {
    draft,
    errors: hasAttemptedSave ? errors : {},
    isSaving,
    changeDraft: (fields) => setDraft((current) => ({ ...current, ...fields })),
    saveDraft,
  };
}
