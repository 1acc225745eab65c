import type { LocalDate } from '../localDate';
import { computeNextDue, findFixedDate, isFixedSchedule } from '../schedule';
import { isFinalEntry, sortHistory, type Completion } from './completion';
import type { Reminder } from './reminder';

function countsFromCompletion({ kind, schedule }: Reminder): boolean {
  return kind === 'task' && schedule.scheduleType !== 'once' && !isFixedSchedule(schedule);
}

/** Returns the entry that `nextDue` follows from. Only a schedule from completion follows a history-only entry. */
function findLatestEntry(reminder: Reminder, history: readonly Completion[]): Completion | undefined {
  return sortHistory(history).find(
    ({ kind, dueOn }) => kind !== 'gift' && (dueOn !== null || countsFromCompletion(reminder)),
  );
}

/** Reverts the archiving that `entry` caused. A reminder that the user archived stays archived. */
function revertArchiving(reminder: Reminder, entry: Completion): Reminder {
  return reminder.state === 'archived' && isFinalEntry(reminder, entry) ? { ...reminder, state: 'active' } : reminder;
}

/** Returns the schedule date that was settled together with an occurrence that had been moved earlier to `dueOn`. */
function findOriginalDate({ kind, schedule, nextDue, movedFrom }: Reminder, dueOn: LocalDate): LocalDate | null {
  if (dueOn === nextDue) return movedFrom;
  const scheduleDate = kind === 'task' && isFixedSchedule(schedule) ? findFixedDate(schedule, dueOn) : null;
  return scheduleDate && scheduleDate > dueOn && scheduleDate < (movedFrom ?? nextDue) ? scheduleDate : null;
}

function reopenOccurrence(reminder: Reminder, dueOn: LocalDate): Reminder {
  return { ...reminder, nextDue: dueOn, movedFrom: findOriginalDate(reminder, dueOn), snoozedUntil: null };
}

function recomputeFromEntry(reminder: Reminder, { doneOn, dueOn }: Completion): Reminder {
  const nextDue = computeNextDue({ schedule: reminder.schedule, nextDue: reminder.nextDue, doneOn, today: doneOn });
  if (nextDue) return { ...reminder, nextDue, snoozedUntil: null };
  const state = reminder.state === 'trashed' ? 'trashed' : 'archived';
  return { ...reminder, state, nextDue: dueOn ?? reminder.nextDue, snoozedUntil: null };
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
  const previousLatest = findLatestEntry(reminder, previousHistory);
  const latest = findLatestEntry(reminder, history);
  if (!previousLatest || latest === previousLatest) return updated;

  const reopened = revertArchiving(updated, previousLatest);
  if (countsFromCompletion(reminder) && latest) return recomputeFromEntry(reopened, latest);

  // The date of a fixed schedule does not depend on `doneOn`, so only a deletion changes it.
  const { dueOn } = previousLatest;
  const isStillSettled = history.some((entry) => entry.kind !== 'gift' && entry.dueOn === dueOn);
  return dueOn && !isStillSettled ? reopenOccurrence(reopened, dueOn) : updated;
}
