import { claimAction } from '../../db/appliedActions';
import { isStaleAction, type QueuedAction, type ReminderAction } from '../../domain/queuedAction';
import { applySnooze } from '../../domain/reminder';
import type { AppContext } from '../appContext';
import { applyCreateAction } from '../assistant/applyCreateAction';
import { recordCompletion } from '../reminders/completeReminder';
import { runTransaction, type Transaction } from '../transaction';

function applyReminderAction(transaction: Transaction, action: ReminderAction): void {
  const reminder = transaction.state.reminders.get(action.reminderId);
  if (!reminder || isStaleAction(action, reminder)) return;

  const { type, tappedOn, tappedAt, occurrenceDate } = action;
  if (type === 'snooze') return transaction.saveRecord('reminders', applySnooze(reminder, tappedOn));
  recordCompletion(transaction, reminder, {
    kind: type,
    doneOn: tappedOn,
    dueOn: occurrenceDate,
    today: tappedOn,
    actedAt: Math.round(tappedAt),
  });
}

async function applyAction(transaction: Transaction, action: QueuedAction): Promise<void> {
  if (!(await claimAction(transaction.session, action.id, transaction.now))) return;
  if (action.type === 'create') applyCreateAction(transaction, action);
  else applyReminderAction(transaction, action);
}

/** Applies the queued actions in tap order, each at most once. An entry is removed only after its commit. */
export async function applyQueuedActions(context: AppContext): Promise<void> {
  const { actionQueue } = context.services;
  const actions = await actionQueue.listActions();
  for (const action of actions.sort((first, second) => first.tappedAt - second.tappedAt)) {
    await runTransaction(context, (transaction) => applyAction(transaction, action));
    await actionQueue.removeAction(action.id);
  }
}
