import { isDeepEqual } from '../difference';
import {
  alignAnchorDate,
  computeFirstDue,
  findFixedDate,
  isFixedSchedule,
  normalizeSchedule,
  type Schedule,
} from '../schedule';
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

/** Starts the series again from its first date. An occurrence that was moved from that date stays moved. */
function restartSchedule(reminder: Reminder | undefined, schedule: Schedule): ScheduleFields {
  const firstDue = computeFirstDue(schedule) ?? schedule.anchorDate;
  if (reminder?.movedFrom !== firstDue) return { schedule, nextDue: firstDue, movedFrom: null };
  return { schedule, nextDue: reminder.nextDue, movedFrom: isFixedSchedule(schedule) ? firstDue : null };
}

/** Returns the schedule and the due date that saving `draftSchedule` stores. `reminder` is absent for a new one. */
export function resolveSchedule(reminder: Reminder | undefined, draftSchedule: Schedule): ScheduleFields {
  const editedSchedule = alignAnchorDate(normalizeSchedule(draftSchedule));
  if (!reminder) return restartSchedule(reminder, editedSchedule);

  const initialSchedule = getEditDraft(reminder).schedule;
  if (isDeepEqual(draftSchedule, initialSchedule)) {
    return { schedule: reminder.schedule, nextDue: reminder.nextDue, movedFrom: reminder.movedFrom };
  }
  if (!hasSameRecurrence(editedSchedule, initialSchedule)) return restartSchedule(reminder, editedSchedule);

  const pendingDate = editedSchedule.anchorDate;
  // The stored anchor is kept: a monthly series from the 31st that is pending on 28 February returns to the 31st.
  const schedule = { ...editedSchedule, anchorDate: reminder.schedule.anchorDate };
  const firstDue = isFixedSchedule(schedule) ? findFixedDate(schedule, pendingDate) : computeFirstDue(editedSchedule);
  if (firstDue === pendingDate) return { schedule, nextDue: reminder.nextDue, movedFrom: reminder.movedFrom };
  return { schedule, nextDue: firstDue ?? pendingDate, movedFrom: null };
}

/** Applies a valid `draft` that originated from `getEditDraft`. A date or time edit clears the snooze. */
export function applyDraft(reminder: Reminder, draft: ReminderDraft): Reminder {
  const edited = { ...reminder, ...normalizeDraft(draft), ...resolveSchedule(reminder, draft.schedule) };
  const hasSameTiming = edited.nextDue === reminder.nextDue && edited.notifyTime === reminder.notifyTime;
  return hasSameTiming ? edited : { ...edited, snoozedUntil: null };
}
