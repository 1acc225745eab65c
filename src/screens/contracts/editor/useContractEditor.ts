import { useState } from 'react';

import { createContract, editContract } from '../../../commands/contracts/saveContract';
import {
  createEmptyContractDraft,
  getContractDraft,
  validateContractDraft,
  type ContractDraft,
} from '../../../domain/contract/contractDraft';
import { isContractReminder } from '../../../domain/contract/contractStatus';
import { applyExtractedFields } from '../../../domain/contract/extraction/applyExtractedFields';
import {
  listMissingFields,
  type ExtractedField,
  type ExtractedFields,
} from '../../../domain/contract/extraction/extractContractFields';
import { isDeepEqual } from '../../../domain/difference';
import { useAppContext, useToday } from '../../../hooks/useAppState';
import { useCommand } from '../../../hooks/useCommand';
import { useEditorSave } from '../../../hooks/useEditorSave';
import { useExpandedField, type Expansion } from '../../../hooks/useExpandedField';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useShowToast } from '../../../hooks/useToast';
import { formatAmountInput } from '../../../i18n/describeContract';
import type { Localizer } from '../../../i18n/localizer';
import type { ScreenProps } from '../../../navigation/routes';
import type { AppState } from '../../../store/appStore';
import { useAttachmentDraft, type AttachmentDraft } from '../../attachments/useAttachmentDraft';

type DraftField = keyof ContractDraft;

/** What each part of the form receives. */
export interface ContractForm {
  draft: ContractDraft;
  /** The fields that the last document did not yield. */
  missingFields: readonly DraftField[];
  changeDraft: (fields: Partial<ContractDraft>) => void;
  /** Returns the validation message after a first attempt to save, else the flag of a field that is still missing. */
  getError: (field: DraftField) => string | undefined;
  getExpansion: (field: DraftField) => Expansion;
}

interface ContractEditor {
  form: ContractForm;
  attachmentDraft: AttachmentDraft;
  isSaving: boolean;
  applyDocument: (fields: ExtractedFields, confirmedFields: readonly ExtractedField[]) => void;
  saveDraft: () => void;
}

function createInitialDraft(state: AppState, localizer: Localizer, reminderId = ''): ContractDraft {
  const reminder = state.reminders.get(reminderId);
  if (!reminder || !isContractReminder(reminder))
    return createEmptyContractDraft(state.today, state.deviceLocale.currencyCode ?? 'EUR');
  const draft = getContractDraft(reminder);
  return { ...draft, cost: formatAmountInput(localizer, draft.cost) };
}

export function useContractEditor({ route, navigation }: ScreenProps<'ContractEditor'>): ContractEditor {
  const context = useAppContext();
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const { runCommand } = useCommand();
  const showToast = useShowToast();
  const reminderId = route.params?.reminderId;
  const [initialDraft] = useState(() => createInitialDraft(context.store.getState(), localizer, reminderId));
  const [draft, setDraft] = useState(initialDraft);
  const [missingFields, setMissingFields] = useState<readonly DraftField[]>([]);
  // Also set after a new contract is stored, so that a retry for failed attachments creates no duplicate.
  const [savedId, setSavedId] = useState(reminderId);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const getExpansion = useExpandedField<DraftField>();
  const attachmentDraft = useAttachmentDraft(reminderId);
  const { isSaving, runSave } = useEditorSave(!isDeepEqual(draft, initialDraft) || attachmentDraft.hasChanges);
  const errors = validateContractDraft(draft, today);

  function changeDraft(fields: Partial<ContractDraft>): void {
    setDraft((current) => ({ ...current, ...fields }));
    setMissingFields((current) => current.filter((field) => !(field in fields)));
  }

  function getError(field: DraftField): string | undefined {
    const error = errors[field];
    if (error && hasAttemptedSave) return t(`contracts.errors.${error}`);
    const isEmpty = draft[field] === null || draft[field] === '';
    return isEmpty && missingFields.includes(field) ? t('contracts.document.notFound') : undefined;
  }

  function applyDocument(fields: ExtractedFields, confirmedFields: readonly ExtractedField[]): void {
    const filledDraft = applyExtractedFields(draft, fields, confirmedFields);
    setDraft({
      ...filledDraft,
      cost: filledDraft.cost === draft.cost ? draft.cost : formatAmountInput(localizer, filledDraft.cost),
    });
    setMissingFields(listMissingFields(fields));
  }

  async function storeContract(): Promise<string> {
    if (!savedId) return (await createContract(context, draft)).result;
    await editContract(context, { reminderId: savedId, initialDraft, draft });
    return savedId;
  }

  async function saveAndLeave(): Promise<void> {
    const outcome = await runCommand(storeContract);
    if (!outcome.isSuccess) return;
    setSavedId(outcome.value);
    if (!(await attachmentDraft.saveAttachments(outcome.value))) return;
    if (reminderId) navigation.goBack();
    else navigation.replace('ContractDetail', { reminderId: outcome.value });
  }

  function saveDraft(): void {
    setHasAttemptedSave(true);
    if (Object.keys(errors).length === 0) runSave(saveAndLeave);
    else showToast({ message: t('editor.notSaved'), isError: true });
  }

  const form = { draft, missingFields, changeDraft, getError, getExpansion };
  return { form, attachmentDraft, isSaving, applyDocument, saveDraft };
}
