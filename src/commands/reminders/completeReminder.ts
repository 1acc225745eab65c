import { recordRepositories } from '../../db/repositories';
import { AppError } from '../../domain/appError';
import type { Instant, LocalDate } from '../../domain/localDate';
import {
  applyCompletion,
  getDueDate,
  isSettledInAdvance,
  needsGift,
  type CompletionKind,
  type Reminder,
} from '../../domain/reminder';
import type { AppContext } from '../appContext';
import { runTransaction, type Commit, type Transaction } from '../transaction';
import { getActiveReminder } from './getReminder';

interface CompletionInput {
  kind: CompletionKind;
  doneOn: LocalDate;
  /** The occurrence to settle; `null` changes the history only. */
  dueOn: LocalDate | null;
  /** The local date and the instant at which the user acted. */
  today: LocalDate;
  actedAt: Instant;
}

export function rejectFutureDate(doneOn: LocalDate, today: LocalDate): void {
  if (doneOn > today) throw new AppError('futureDate', `doneOn ${doneOn} is after today ${today}`);
}

/** Done before a birthday records the gift while one is needed, so that the birthday itself still notifies. */
function resolveKind(reminder: Reminder, { kind, dueOn, today }: CompletionInput): CompletionKind {
  return kind === 'done' && dueOn !== null && dueOn > today && needsGift(reminder, dueOn) ? 'gift' : kind;
}

/** Adds one history entry and advances `reminder`. */
export function recordCompletion(transaction: Transaction, reminder: Reminder, input: CompletionInput): Reminder {
  const { doneOn, dueOn, today, actedAt } = input;
  rejectFutureDate(doneOn, today);
  const completion = {
    id: transaction.createId(),
    reminderId: reminder.id,
    kind: resolveKind(reminder, input),
    doneOn,
    dueOn,
    recordedAt: Math.max(actedAt, reminder.lastRecordedAt + 1),
    actorName: transaction.state.lists.get(reminder.listId)?.memberName ?? null,
  };
  transaction.saveRecord('completions', completion);

  const completed = applyCompletion(reminder, completion, today);
  if (completed !== reminder) transaction.saveRecord('reminders', completed);
  return completed;
}

/** A past date settles nothing when a later Done or Skip exists. */
async function precedesHistory(
  { session, today }: Transaction,
  reminderId: string,
  doneOn: LocalDate,
): Promise<boolean> {
  if (doneOn >= today) return false;
  const history = await recordRepositories.completions.listBy(session, 'reminderId', [reminderId]);
  return history.some((entry) => entry.kind !== 'gift' && entry.doneOn > doneOn);
}

function recordInApp(
  context: AppContext,
  reminderId: string,
  kind: CompletionKind,
  pickedDate?: LocalDate,
): Promise<Commit<Reminder>> {
  return runTransaction(context, async (transaction) => {
    const { state, today, now } = transaction;
    const reminder = getActiveReminder(state, reminderId);
    const doneOn = pickedDate ?? today;
    const isHistoryOnly =
      isSettledInAdvance(reminder, today) || (await precedesHistory(transaction, reminderId, doneOn));
    const dueOn = isHistoryOnly ? null : getDueDate(reminder, today);
    return recordCompletion(transaction, reminder, { kind, doneOn, dueOn, today, actedAt: now });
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
