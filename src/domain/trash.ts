import { getLaterDate, MILLISECONDS_PER_DAY, type Instant, type LocalDate } from './localDate';
import { isFinalEntry, type Completion, type Reminder } from './reminder';
import { computeNextDue, computeResumedDue } from './schedule';

export const TRASH_RETENTION_DAYS = 30;

/** Returns the instant from which a trashed reminder is deleted permanently. */
export function getPurgeTime({ trashedAt, updatedAt }: Reminder): Instant {
  return (trashedAt ?? updatedAt) + TRASH_RETENTION_DAYS * MILLISECONDS_PER_DAY;
}

export function isPurgeDue(reminder: Reminder, now: Instant): boolean {
  return reminder.state === 'trashed' && getPurgeTime(reminder) <= now;
}

/**
 * Makes an archived or trashed reminder active. An unfinished task from the trash keeps its date; any other task
 * resumes from `today`, and loses its `endDate` when that leaves no date.
 */
export function applyRestore(reminder: Reminder, history: readonly Completion[], today: LocalDate): Reminder {
  const restored: Reminder = { ...reminder, state: 'active', trashedAt: null };
  const finalEntry = history.find((entry) => isFinalEntry(reminder, entry));
  if (reminder.kind !== 'task' || (reminder.state === 'trashed' && !finalEntry)) return restored;

  const { endDate, ...schedule } = reminder.schedule;
  const settledDate = getLaterDate(reminder.nextDue, reminder.movedFrom ?? reminder.nextDue);
  const followingDate =
    finalEntry && computeNextDue({ schedule, nextDue: settledDate, doneOn: finalEntry.doneOn, today });
  const nextDue = computeResumedDue(schedule, followingDate ?? reminder.nextDue, today) ?? today;
  return {
    ...restored,
    schedule: endDate && nextDue > endDate ? schedule : reminder.schedule,
    nextDue,
    movedFrom: nextDue === reminder.nextDue ? reminder.movedFrom : null,
  };
}
