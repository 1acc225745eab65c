import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getDateParts,
  getMonthEnd,
  getMonthStart,
  getWeekdayOnOrAfter,
  type LocalDate,
} from '../localDate';
import { getScheduleNth, getScheduleWeekday, LAST_NTH, type Schedule } from './schedule';

/** The season search ends after this many inactive periods; only a season with no date reaches it. */
const MAX_SEASON_ATTEMPTS = 400;

type Step = { unit: 'day' | 'month'; count: number };

function getStep({ scheduleType, interval }: Schedule): Step {
  switch (scheduleType) {
    case 'once':
    case 'everyNDays':
      return { unit: 'day', count: interval };
    case 'everyNWeeks':
      return { unit: 'day', count: interval * 7 };
    case 'everyOtherWeekday':
      return { unit: 'day', count: 14 };
    case 'everyNMonths':
    case 'nthWeekdayOfMonth':
      return { unit: 'month', count: interval };
    case 'yearly':
      return { unit: 'month', count: interval * 12 };
  }
}

/** Adds `stepCount` intervals of `schedule` to `date`; a negative count subtracts. */
export function addIntervals(schedule: Schedule, date: LocalDate, stepCount: number): LocalDate {
  const { unit, count } = getStep(schedule);
  return unit === 'day' ? addDays(date, count * stepCount) : addMonths(date, count * stepCount);
}

function getNthWeekdayInMonth(date: LocalDate, weekday: number, nth: number): LocalDate {
  const weekStart = nth === LAST_NTH ? addDays(getMonthEnd(date), -6) : addDays(getMonthStart(date), (nth - 1) * 7);
  return getWeekdayOnOrAfter(weekStart, weekday);
}

/** Returns the date of the fixed schedule at `index`, where 0 is the period of `anchorDate`. */
function getOccurrence(schedule: Schedule, index: number): LocalDate {
  const date = addIntervals(schedule, schedule.anchorDate, index);
  if (schedule.scheduleType === 'nthWeekdayOfMonth') {
    return getNthWeekdayInMonth(date, getScheduleWeekday(schedule), getScheduleNth(schedule));
  }
  if (schedule.scheduleType === 'everyOtherWeekday') return getWeekdayOnOrAfter(date, getScheduleWeekday(schedule));
  return schedule.isLastDayOfMonth ? getMonthEnd(date) : date;
}

/** Computes the index by division, so the cost does not depend on the distance from `anchorDate`. */
function getOccurrenceOnOrAfter(schedule: Schedule, date: LocalDate): LocalDate {
  const { unit, count } = getStep(schedule);
  const countUnitsBetween = unit === 'day' ? countDaysBetween : countMonthsBetween;
  const index = Math.max(0, Math.floor(countUnitsBetween(schedule.anchorDate, date) / count));
  const occurrence = getOccurrence(schedule, index);
  return occurrence >= date ? occurrence : getOccurrence(schedule, index + 1);
}

/** Returns `date` when it is in season, else the first day of the next active month. */
export function moveIntoSeason({ activeMonths }: Schedule, date: LocalDate): LocalDate | null {
  if (!activeMonths) return date;
  const { month } = getDateParts(date);
  if (activeMonths.includes(month)) return date;
  if (activeMonths.length === 0) return null;
  const monthOffsets = activeMonths.map((activeMonth) => (activeMonth - month + 12) % 12);
  return addMonths(getMonthStart(date), Math.min(...monthOffsets));
}

export function limitToEndDate({ endDate }: Schedule, date: LocalDate | null): LocalDate | null {
  return date && endDate && date > endDate ? null : date;
}

/** Returns the first fixed schedule date on or after `date`, or `null` when the schedule has none. */
export function findFixedDate(schedule: Schedule, date: LocalDate): LocalDate | null {
  let searchStart: LocalDate | null = date;
  for (let attempt = 0; searchStart && attempt < MAX_SEASON_ATTEMPTS; attempt += 1) {
    const occurrence = getOccurrenceOnOrAfter(schedule, searchStart);
    searchStart = moveIntoSeason(schedule, occurrence);
    if (searchStart === occurrence) return limitToEndDate(schedule, occurrence);
  }
  return null;
}
