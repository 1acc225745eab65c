import { AppError } from '../../domain/appError';
import {
  buildContractFields,
  getContractDraft,
  getDraftTerms,
  getReminderDraft,
  validateContractDraft,
  type ContractDraft,
} from '../../domain/contract/contractDraft';
import { applyDifference, isDeepEqual } from '../../domain/difference';
import { getDraft } from '../../domain/reminder';
import type { AppContext } from '../appContext';
import { getContractReminder } from './getContractReminder';
import { prepareReminder } from '../reminders/saveReminder';
import { requireFeature } from '../requireFeature';
import { runTransaction, type Commit, type Transaction } from '../transaction';

export interface ContractEdit {
  reminderId: string;
  initialDraft: ContractDraft;
  draft: ContractDraft;
}

function checkContractDraft({ state, today }: Transaction, draft: ContractDraft): void {
  requireFeature(state, 'contracts');
  const invalidFields = Object.keys(validateContractDraft(draft, today));
  if (invalidFields.length > 0)
    throw new AppError('invalidInput', `Invalid contract fields: ${invalidFields.join(', ')}`);
}

/** The commit's result is the new reminder's identifier. */
export function createContract(context: AppContext, draft: ContractDraft): Promise<Commit<string>> {
  return runTransaction(context, (transaction) => {
    checkContractDraft(transaction, draft);
    const reminder = prepareReminder(transaction, getReminderDraft(draft, transaction.today));
    const contract = { ...buildContractFields(draft), cancelledEndDate: null };
    transaction.saveRecord('reminders', { ...reminder, kind: 'contract', contract });
    return reminder.id;
  });
}

/**
 * Saves only the fields that differ from `initialDraft`, so that a change that sync made during the edit is kept.
 * New terms restart the deadlines from today, because an acknowledged deadline belongs to the old terms.
 */
export function editContract(context: AppContext, edit: ContractEdit): Promise<Commit<void>> {
  return runTransaction(context, (transaction) => {
    const reminder = getContractReminder(transaction.state, edit.reminderId);
    const currentDraft = getContractDraft(reminder);
    const draft = applyDifference(currentDraft, edit.initialDraft, edit.draft);
    checkContractDraft(transaction, draft);

    const prepared = prepareReminder(transaction, getReminderDraft(draft, transaction.today), reminder);
    const hasSameTerms = isDeepEqual(getDraftTerms(draft), getDraftTerms(currentDraft));
    const { schedule, nextDue } = hasSameTerms ? reminder : prepared;
    transaction.saveRecord('reminders', {
      ...reminder,
      ...getDraft(prepared),
      schedule,
      nextDue,
      snoozedUntil: hasSameTerms && draft.notifyTime === reminder.notifyTime ? reminder.snoozedUntil : null,
      contract: { ...buildContractFields(draft), cancelledEndDate: reminder.contract.cancelledEndDate },
    });
  });
}
