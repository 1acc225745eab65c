import { isDeepEqual } from '../difference';
import { computeFirstDue, findFixedDate, isFixedSchedule, type Schedule } from '../schedule';
import { getDraft, normalizeDraft } from './draft';
import type { Reminder, ReminderDraft } from './reminder';

/** Returns the draft that the editor starts from. Its `anchorDate` is the pending occurrence. */
export function getEditDraft(reminder: Reminder): ReminderDraft {
  const anchorDate = reminder.movedFrom ?? reminder.nextDue;
  return { ...getDraft(reminder), schedule: { ...reminder.schedule, anchorDate } };
}

function hasSameRecurrence(first: Schedule, second: Schedule): boolean {
  const limits = { activeMonths: undefined, endDate: undefined };
  return isDeepEqual({ ...first, ...limits }, { ...second, ...limits });
}

export type ScheduleFields = Pick<Reminder, 'schedule' | 'nextDue' | 'movedFrom'>;

/** Returns the schedule and the due date that saving `editedSchedule` stores. `reminder` is absent for a new one. */
export function resolveSchedule(reminder: Reminder | undefined, editedSchedule: Schedule): ScheduleFields {
  const pendingDate = editedSchedule.anchorDate;
  if (!reminder || !hasSameRecurrence(editedSchedule, getEditDraft(reminder).schedule)) {
    return { schedule: editedSchedule, nextDue: computeFirstDue(editedSchedule) ?? pendingDate, movedFrom: null };
  }
  // The stored anchor is kept: a monthly series from the 31st that is pending on 28 February returns to the 31st.
  const schedule = { ...editedSchedule, anchorDate: reminder.schedule.anchorDate };
  const firstDue = isFixedSchedule(schedule) ? findFixedDate(schedule, pendingDate) : computeFirstDue(editedSchedule);
  if (firstDue === pendingDate) return { schedule, nextDue: reminder.nextDue, movedFrom: reminder.movedFrom };
  return { schedule, nextDue: firstDue ?? pendingDate, movedFrom: null };
}

/** Applies a valid `draft` that originated from `getEditDraft`. A date or time edit clears the snooze. */
export function applyDraft(reminder: Reminder, draft: ReminderDraft): Reminder {
  const fields = normalizeDraft(draft);
  const edited = { ...reminder, ...fields, ...resolveSchedule(reminder, fields.schedule) };
  const hasSameTiming = edited.nextDue === reminder.nextDue && edited.notifyTime === reminder.notifyTime;
  return hasSameTiming ? edited : { ...edited, snoozedUntil: null };
}
