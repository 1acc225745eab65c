import { addDays, type Instant, type LocalDate } from '../localDate';
import { computeResumedDue, isFixedSchedule } from '../schedule';
import type { Reminder, ReminderState } from './reminder';

export function applySnooze(reminder: Reminder, today: LocalDate): Reminder {
  return { ...reminder, snoozedUntil: addDays(today, 1) };
}

export function applyPause(reminder: Reminder): Reminder {
  return { ...reminder, state: 'paused', snoozedUntil: null };
}

/** A reminder whose schedule ended during the pause is archived. */
export function applyResume(reminder: Reminder, today: LocalDate): Reminder {
  if (reminder.kind !== 'task') return { ...reminder, state: 'active' };
  const nextDue = computeResumedDue(reminder.schedule, reminder.nextDue, today);
  if (!nextDue) return applyArchive(reminder);
  const movedFrom = nextDue === reminder.nextDue ? reminder.movedFrom : null;
  return { ...reminder, state: 'active', nextDue, movedFrom };
}

export function applyArchive(reminder: Reminder): Reminder {
  return { ...reminder, state: 'archived', snoozedUntil: null };
}

export function applyTrash(reminder: Reminder, now: Instant): Reminder {
  return { ...reminder, state: 'trashed', trashedAt: now, snoozedUntil: null };
}

/** Moves the pending occurrence to `date` and leaves `anchorDate` unchanged. */
export function applyMove(reminder: Reminder, date: LocalDate): Reminder {
  const originalDate = reminder.movedFrom ?? reminder.nextDue;
  const movedFrom = isFixedSchedule(reminder.schedule) && date !== originalDate ? originalDate : null;
  return { ...reminder, nextDue: date, movedFrom, snoozedUntil: null };
}

export function countByState(reminders: Iterable<Reminder>): Record<ReminderState, number> {
  const counts = { active: 0, paused: 0, archived: 0, trashed: 0 };
  for (const { state } of reminders) counts[state] += 1;
  return counts;
}
