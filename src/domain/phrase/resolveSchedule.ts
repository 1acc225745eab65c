import { addDays, type LocalDate } from '../localDate';
import { computeFirstDue, normalizeSchedule, scheduleSchema, type Schedule } from '../schedule';
import { LAST_DAY, type DateFacts, type Facts, type Unit } from './facts';
import { addUnits, hasDate, resolveDate, UNIT_STEPS } from './resolveDate';

type Recurrence = Omit<Schedule, 'anchorDate' | 'anchorMode'>;

/** Returns `null` when the day does not fit the unit, as in "monthly on Friday". */
function resolveRecurrence(facts: Facts, unit: Unit): Recurrence | null {
  const { weekday, nth, day } = facts;
  const { scheduleType } = UNIT_STEPS[unit];
  const interval = UNIT_STEPS[unit].interval * (facts.interval ?? 1);
  const countsMonths = scheduleType === 'everyNMonths' || scheduleType === 'yearly';

  if (facts.isEveryOtherWeekday) {
    return countsMonths
      ? resolveRecurrence({ ...facts, isEveryOtherWeekday: false, nth: 2 }, unit)
      : { scheduleType: 'everyOtherWeekday', interval: 2, weekday };
  }
  if (nth) {
    const monthCount = scheduleType === 'yearly' ? interval * 12 : interval;
    return countsMonths ? { scheduleType: 'nthWeekdayOfMonth', interval: monthCount, weekday, nth } : null;
  }
  if (countsMonths && weekday && !day) return null;
  // A monthly 31st is clamped to the last day of each shorter month.
  return { scheduleType, interval, isLastDayOfMonth: day === LAST_DAY || (day === 31 && interval === 1) };
}

/** A month without a day includes the whole month. */
function resolveEndDate(facts: Facts, today: LocalDate, anchorDate: LocalDate): LocalDate | null | undefined {
  const { end, duration = 1, durationUnit } = facts;
  if (durationUnit) return addDays(addUnits(anchorDate, duration, durationUnit), -1);
  if (!end) return undefined;
  return resolveDate(end.month && !end.nth ? { day: LAST_DAY, ...end } : end, today, anchorDate);
}

function listActiveMonths({ seasonStart, seasonEnd }: Facts): number[] | undefined {
  if (!seasonStart || !seasonEnd) return undefined;
  const monthCount = ((seasonEnd - seasonStart + 12) % 12) + 1;
  return Array.from({ length: monthCount }, (_value, index) => ((seasonStart - 1 + index) % 12) + 1);
}

/** A weekday alone means its next date after today. */
function resolveSingleDate(facts: DateFacts, today: LocalDate): LocalDate | null {
  const isWeekdayOnly = facts.weekday !== undefined && (facts.day ?? facts.nth ?? facts.month) === undefined;
  return resolveDate(facts, today, isWeekdayOnly ? addDays(today, 1) : today);
}

function resolveRecurringSchedule(facts: Facts, unit: Unit, today: LocalDate): Schedule | null {
  const recurrence = resolveRecurrence(facts, unit);
  const startDate = facts.start ? resolveSingleDate(facts.start, today) : today;
  if (!recurrence || !startDate) return null;

  const isLastDay = recurrence.scheduleType === 'everyNMonths' && recurrence.isLastDayOfMonth;
  const dateFacts = { ...facts, nth: recurrence.nth, day: isLastDay ? LAST_DAY : facts.day };
  const anchorDate = resolveDate(dateFacts, today, startDate);
  const endDate = anchorDate && resolveEndDate(facts, today, anchorDate);
  if (!anchorDate || endDate === null) return null;

  // A named day, or every day, is a calendar rule. A bare interval counts from the completion.
  const isDaily = recurrence.scheduleType === 'everyNDays' && recurrence.interval === 1;
  const isCalendarRule = isDaily || (facts.weekday ?? facts.day ?? facts.month) !== undefined;
  const anchorMode = facts.anchorMode ?? (isCalendarRule ? 'fixed' : 'completion');
  return { ...recurrence, anchorMode, anchorDate, endDate, activeMonths: listActiveMonths(facts) };
}

/** Without a recurrence, "by Friday" and "from Friday" name the due date, and a clock time alone means today. */
function resolveOneOffSchedule(facts: Facts, today: LocalDate): Schedule | null {
  const dateFacts = hasDate(facts) ? facts : (facts.start ?? facts.end);
  if (facts.seasonStart || facts.durationUnit || (!dateFacts && facts.hour === undefined)) return null;
  const anchorDate = resolveSingleDate(dateFacts ?? {}, today);
  return anchorDate ? { scheduleType: 'once', interval: 1, anchorMode: 'fixed', anchorDate } : null;
}

/** Returns `null` unless `facts` describe a valid schedule with at least one date. */
export function resolveSchedule(facts: Facts, today: LocalDate): Schedule | null {
  const unit = facts.unit ?? facts.impliedUnit;
  const schedule = unit ? resolveRecurringSchedule(facts, unit, today) : resolveOneOffSchedule(facts, today);
  if (!schedule || !scheduleSchema.safeParse(schedule).success) return null;
  const normalizedSchedule = normalizeSchedule(schedule);
  return computeFirstDue(normalizedSchedule) ? normalizedSchedule : null;
}
