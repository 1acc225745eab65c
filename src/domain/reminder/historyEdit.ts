import { computeNextDue, isFixedSchedule } from '../schedule';
import { sortHistory, type Completion } from './completion';
import type { Reminder } from './reminder';

function findLatestEntry(history: readonly Completion[]): Completion | undefined {
  return sortHistory(history).find(({ kind }) => kind !== 'gift');
}

/** A reminder that a completion archived becomes active again when that completion no longer finishes it. */
function reopenReminder(reminder: Reminder, nextDue: Reminder['nextDue']): Reminder {
  const state = reminder.state === 'archived' ? 'active' : reminder.state;
  return { ...reminder, nextDue, state, movedFrom: null, snoozedUntil: null };
}

function recomputeFromEntry(reminder: Reminder, { doneOn }: Completion): Reminder {
  const nextDue = computeNextDue({ schedule: reminder.schedule, nextDue: reminder.nextDue, doneOn, today: doneOn });
  return nextDue ? { ...reminder, nextDue, snoozedUntil: null } : { ...reminder, state: 'archived' };
}

/** Returns `reminder` after one history entry was re-dated or deleted. Only the latest entry affects `nextDue`. */
export function applyHistoryEdit(
  reminder: Reminder,
  previousHistory: readonly Completion[],
  history: readonly Completion[],
): Reminder {
  const lastDoneOn = sortHistory(history).find(({ kind }) => kind === 'done')?.doneOn ?? null;
  const giftDoneFor = sortHistory(history).find(({ kind }) => kind === 'gift')?.dueOn ?? null;
  const updated = { ...reminder, lastDoneOn, person: reminder.person && { ...reminder.person, giftDoneFor } };
  const previousLatest = findLatestEntry(previousHistory);
  const latest = findLatestEntry(history);
  if (!previousLatest || latest === previousLatest) return updated;

  const isLatestDeleted = !history.some(({ id }) => id === previousLatest.id);
  const countsFromCompletion =
    reminder.kind === 'task' && reminder.schedule.scheduleType !== 'once' && !isFixedSchedule(reminder.schedule);
  if (countsFromCompletion && latest) {
    return recomputeFromEntry(isLatestDeleted ? reopenReminder(updated, reminder.nextDue) : updated, latest);
  }
  // The date of a fixed schedule does not depend on `doneOn`, so only a deletion changes it.
  const { dueOn } = previousLatest;
  const isStillSettled = history.some((entry) => entry.kind !== 'gift' && entry.dueOn === dueOn);
  return isLatestDeleted && dueOn && !isStillSettled ? reopenReminder(updated, dueOn) : updated;
}
