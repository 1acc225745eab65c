import type { CreateAction } from '../../domain/createAction';
import { createEmptyDraft } from '../../domain/reminder';
import { prepareReminder } from '../reminders/saveReminder';
import type { Transaction } from '../transaction';

export function applyCreateAction(transaction: Transaction, action: CreateAction): void {
  const draft = { ...createEmptyDraft(action.tappedOn), title: action.text };
  transaction.saveRecord('reminders', prepareReminder(transaction, draft));
}
