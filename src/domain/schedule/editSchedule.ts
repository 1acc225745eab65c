import { getWeekday, type LocalDate } from '../localDate';
import { computeFirstDue } from './nextDue';
import { getNthOfDate, hasAnchorModeChoice, normalizeSchedule, type Schedule } from './schedule';

/** Moves `anchorDate` forward to the schedule's weekday or month end, so that the interval counts from there. */
export function alignAnchorDate(schedule: Schedule): Schedule {
  const firstDate = computeFirstDue({ ...schedule, interval: 1, activeMonths: undefined, endDate: undefined });
  return { ...schedule, anchorDate: firstDate ?? schedule.anchorDate };
}

/** Applies `patch`. A new weekday or week moves the first date to the nearest match from `today`. */
export function changeSchedule(schedule: Schedule, patch: Partial<Schedule>, today: LocalDate): Schedule {
  const changesDay = patch.weekday !== undefined || patch.nth !== undefined;
  const hasNewType = patch.scheduleType !== undefined && patch.scheduleType !== schedule.scheduleType;
  // A new type starts from its defaults: an interval or an implied anchor mode has no meaning in another type.
  const anchorMode = hasAnchorModeChoice(schedule) ? schedule.anchorMode : 'completion';
  const defaults = hasNewType ? { interval: 1, anchorMode } : {};
  const anchorDate = changesDay ? today : schedule.anchorDate;
  return alignAnchorDate(normalizeSchedule({ ...schedule, ...defaults, anchorDate, ...patch }));
}

/** Sets the first date. A weekday or last-day schedule follows that date. */
export function changeFirstDate(schedule: Schedule, anchorDate: LocalDate): Schedule {
  const keepsAlignment = alignAnchorDate({ ...schedule, anchorDate }).anchorDate === anchorDate;
  if (keepsAlignment) return { ...schedule, anchorDate };
  const dayFields = { weekday: getWeekday(anchorDate), nth: getNthOfDate(anchorDate), isLastDayOfMonth: false };
  return normalizeSchedule({ ...schedule, ...dayFields, anchorDate });
}
