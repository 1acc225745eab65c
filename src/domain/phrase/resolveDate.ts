import {
  addDays,
  addMonths,
  createDate,
  getDateParts,
  getLaterDate,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  getWeekdayOnOrAfter,
  isLocalDate,
  type LocalDate,
} from '../localDate';
import { addIntervals, alignAnchorDate, type Schedule } from '../schedule';
import { LAST_DAY, type DateFacts, type Unit } from './facts';

export const UNIT_STEPS: Record<Unit, Pick<Schedule, 'scheduleType' | 'interval'>> = {
  day: { scheduleType: 'everyNDays', interval: 1 },
  week: { scheduleType: 'everyNWeeks', interval: 1 },
  fortnight: { scheduleType: 'everyNWeeks', interval: 2 },
  month: { scheduleType: 'everyNMonths', interval: 1 },
  quarter: { scheduleType: 'everyNMonths', interval: 3 },
  halfYear: { scheduleType: 'everyNMonths', interval: 6 },
  year: { scheduleType: 'yearly', interval: 1 },
};

/** Covers the longest gap between two leap days. */
const MAX_SEARCH_MONTHS = 8 * 12;

export function addUnits(date: LocalDate, count: number, unit: Unit): LocalDate {
  return addIntervals({ ...UNIT_STEPS[unit], anchorMode: 'fixed', anchorDate: date }, date, count);
}

export function hasDate({ month, day, weekday, offsetUnit }: DateFacts): boolean {
  return (month ?? day ?? weekday ?? offsetUnit) !== undefined;
}

function getDateInMonth({ day, weekday, nth }: DateFacts, monthStart: LocalDate, earliestDate: LocalDate): string {
  if (day === LAST_DAY) return getMonthEnd(monthStart);
  const { year, month } = getDateParts(monthStart);
  if (day) return createDate(year, month, day);
  if (nth) {
    const pattern = { scheduleType: 'nthWeekdayOfMonth', interval: 1, anchorMode: 'fixed', weekday, nth } as const;
    return alignAnchorDate({ ...pattern, anchorDate: monthStart }).anchorDate;
  }
  const firstDate = earliestDate <= getMonthEnd(monthStart) ? getLaterDate(monthStart, earliestDate) : monthStart;
  return weekday ? getWeekdayOnOrAfter(firstDate, weekday) : firstDate;
}

function findCalendarDate(facts: DateFacts, earliestDate: LocalDate): LocalDate | null {
  const searchStart = facts.year ? createDate(facts.year, 1, 1) : earliestDate;
  const monthCount = facts.year ? 12 : MAX_SEARCH_MONTHS;
  for (let index = 0; index < monthCount; index += 1) {
    const monthStart = addMonths(getMonthStart(searchStart), index);
    if (facts.month && facts.month !== getDateParts(monthStart).month) continue;
    const date = getDateInMonth(facts, monthStart, searchStart);
    if (isLocalDate(date) && date >= searchStart) return date;
  }
  return null;
}

/**
 * Returns the first date from `earliestDate` on that fits `facts`, or `null` when none exists (30 February).
 * An offset counts from `today`, and a stated year is kept even when it has passed.
 */
export function resolveDate(facts: DateFacts, today: LocalDate, earliestDate = today): LocalDate | null {
  const { offset = 1, offsetUnit, weekday } = facts;
  const namesCalendarDate = (facts.month ?? facts.day ?? facts.nth) !== undefined;
  if (!offsetUnit) {
    if (namesCalendarDate) return findCalendarDate(facts, earliestDate);
    return weekday ? getWeekdayOnOrAfter(earliestDate, weekday) : earliestDate;
  }

  // The offset selects a year, month or week, and the other facts select the day in it.
  const date = addUnits(today, offset, offsetUnit);
  if (offsetUnit === 'year' && facts.month) return findCalendarDate({ ...facts, year: getDateParts(date).year }, date);
  if (namesCalendarDate) return findCalendarDate(facts, getMonthStart(date));
  if (!weekday) return date;
  return offsetUnit === 'week' ? addDays(date, weekday - getWeekday(date)) : getWeekdayOnOrAfter(date, weekday);
}
