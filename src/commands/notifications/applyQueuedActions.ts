import { claimAction, pruneAppliedActions } from '../../db/appliedActions';
import { AppError } from '../../domain/appError';
import { MILLISECONDS_PER_DAY } from '../../domain/localDate';
import { isStaleAction, type QueuedAction, type ReminderAction } from '../../domain/queuedAction';
import { applySnooze } from '../../domain/reminder';
import type { AppContext } from '../appContext';
import { applyCreateAction } from '../assistant/applyCreateAction';
import { recordCompletion } from '../reminders/completeReminder';
import { runTransaction, type Transaction } from '../transaction';

/** A second delivery of a press follows the first within moments, or at the next launch. */
const APPLIED_ACTION_RETENTION_MS = 90 * MILLISECONDS_PER_DAY;

function applyReminderAction(transaction: Transaction, action: ReminderAction): void {
  const reminder = transaction.state.reminders.get(action.reminderId);
  if (!reminder || isStaleAction(action, reminder, transaction.now)) return;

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

async function applyAction({ services }: AppContext, transaction: Transaction, action: QueuedAction): Promise<void> {
  const { session, now } = transaction;
  if (!(await claimAction(session, action.id, now))) return;
  await pruneAppliedActions(session, now - APPLIED_ACTION_RETENTION_MS);
  if (action.type === 'create') await applyCreateAction(services, transaction, action);
  else applyReminderAction(transaction, action);
}

/** An entry that the rules refuse is dropped. After any other error it stays queued for the next run. */
async function processAction(context: AppContext, action: QueuedAction): Promise<void> {
  const { actionQueue, logger } = context.services;
  try {
    await runTransaction(context, (transaction) => applyAction(context, transaction, action));
  } catch (error) {
    logger.logError('applyAction', error);
    if (!(error instanceof AppError)) return;
  }
  await actionQueue.removeAction(action.id);
}

/** Applies the queued actions in tap order, each at most once. An entry is removed only after its commit. */
export async function applyQueuedActions(context: AppContext): Promise<void> {
  const actions = await context.services.actionQueue.listActions();
  for (const action of actions.sort((first, second) => first.tappedAt - second.tappedAt)) {
    await processAction(context, action);
  }
}
