import { AppError } from '../../domain/appError';
import type { Instant, LocalDate } from '../../domain/localDate';
import { applyCompletion, getDueDate, type CompletionKind, type Reminder } from '../../domain/reminder';
import type { AppContext } from '../appContext';
import { runTransaction, type Commit, type Transaction } from '../transaction';
import { getActiveReminder } from './getReminder';

interface CompletionInput {
  kind: CompletionKind;
  doneOn: LocalDate;
  /** The occurrence to settle. */
  dueOn: LocalDate | null;
  /** The local date and the instant at which the user acted. */
  today: LocalDate;
  actedAt: Instant;
}

export function rejectFutureDate(doneOn: LocalDate, today: LocalDate): void {
  if (doneOn > today) throw new AppError('futureDate', `doneOn ${doneOn} is after today ${today}`);
}

/** Adds one history entry and advances `reminder`. A date before the latest completion changes the history only. */
export function recordCompletion(transaction: Transaction, reminder: Reminder, input: CompletionInput): Reminder {
  const { kind, doneOn, today, actedAt } = input;
  rejectFutureDate(doneOn, today);
  const isHistoryOnly = doneOn < today && reminder.lastDoneOn !== null && doneOn < reminder.lastDoneOn;
  const completion = {
    id: transaction.createId(),
    reminderId: reminder.id,
    kind,
    doneOn,
    dueOn: isHistoryOnly ? null : input.dueOn,
    recordedAt: Math.max(actedAt, reminder.lastRecordedAt + 1),
    actorName: transaction.state.lists.get(reminder.listId)?.memberName ?? null,
  };
  transaction.saveRecord('completions', completion);

  const completed = applyCompletion(reminder, completion, today);
  if (completed !== reminder) transaction.saveRecord('reminders', completed);
  return completed;
}

function recordInApp(
  context: AppContext,
  reminderId: string,
  kind: CompletionKind,
  doneOn?: LocalDate,
): Promise<Commit<Reminder>> {
  return runTransaction(context, (transaction) => {
    const { state, today, now } = transaction;
    const reminder = getActiveReminder(state, reminderId);
    const dueOn = getDueDate(reminder, today);
    return recordCompletion(transaction, reminder, { kind, doneOn: doneOn ?? today, dueOn, today, actedAt: now });
  });
}

/** `doneOn` defaults to today. The commit's result is the advanced reminder. */
export function completeReminder(
  context: AppContext,
  reminderId: string,
  doneOn?: LocalDate,
): Promise<Commit<Reminder>> {
  return recordInApp(context, reminderId, 'done', doneOn);
}

export function skipReminder(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return recordInApp(context, reminderId, 'skipped');
}

export function recordGift(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return recordInApp(context, reminderId, 'gift');
}
