import * as z from 'zod/mini';

import { getDateParts, getWeekday, type LocalDate } from '../localDate';
import { createRangeSchema, localDateSchema } from '../valueSchemas';

export const SCHEDULE_TYPES = [
  'once',
  'everyNDays',
  'everyNWeeks',
  'everyNMonths',
  'yearly',
  'everyOtherWeekday',
  'nthWeekdayOfMonth',
] as const;
export const ANCHOR_MODES = ['completion', 'fixed'] as const;
export const LAST_NTH = -1;
export const NTH_VALUES = [1, 2, 3, 4, LAST_NTH] as const;
export const MAX_INTERVAL = 999;

export const scheduleSchema = z.object({
  scheduleType: z.enum(SCHEDULE_TYPES),
  /** Counted in the unit of `scheduleType`; `nthWeekdayOfMonth` counts months. */
  interval: createRangeSchema(1, MAX_INTERVAL),
  anchorMode: z.enum(ANCHOR_MODES),
  /** The first due date. Fixed dates are `anchorDate + k × interval`. */
  anchorDate: localDateSchema,
  /** ISO weekday of the two weekday types. */
  weekday: z.optional(createRangeSchema(1, 7)),
  /** 1 to 4, or `LAST_NTH`. */
  nth: z.optional(z.int().check(z.refine((nth) => NTH_VALUES.some((value) => value === nth)))),
  isLastDayOfMonth: z.optional(z.boolean()),
  /** Months (1 to 12) in which the schedule has dates; absent means all year. */
  activeMonths: z.optional(z.array(createRangeSchema(1, 12)).check(z.minLength(1))),
  endDate: z.optional(localDateSchema),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleType = Schedule['scheduleType'];
export type AnchorMode = Schedule['anchorMode'];

/** A schedule before it has a first due date, as templates and phrases describe it. */
export type SchedulePattern = Omit<Schedule, 'anchorDate'>;

export function isWeekdaySchedule({ scheduleType }: SchedulePattern): boolean {
  return scheduleType === 'everyOtherWeekday' || scheduleType === 'nthWeekdayOfMonth';
}

/** Weekday and last-day schedules name calendar dates, so they cannot count from a completion. */
export function hasAnchorModeChoice(schedule: SchedulePattern): boolean {
  return schedule.scheduleType !== 'once' && !isWeekdaySchedule(schedule) && !schedule.isLastDayOfMonth;
}

export function isFixedSchedule(schedule: SchedulePattern): boolean {
  if (schedule.scheduleType === 'once') return false;
  return schedule.anchorMode === 'fixed' || !hasAnchorModeChoice(schedule);
}

export function getScheduleWeekday(schedule: Schedule): number {
  return schedule.weekday ?? getWeekday(schedule.anchorDate);
}

/** A fifth weekday does not exist in every month, so it maps to `LAST_NTH`. */
export function getNthOfDate(date: LocalDate): number {
  const nth = Math.ceil(getDateParts(date).day / 7);
  return nth === 5 ? LAST_NTH : nth;
}

export function getScheduleNth(schedule: Schedule): number {
  return schedule.nth ?? getNthOfDate(schedule.anchorDate);
}

/** Returns the canonical form: fields that `scheduleType` needs are set and all others are absent. */
export function normalizeSchedule(schedule: Schedule): Schedule {
  const { scheduleType, anchorDate, activeMonths, endDate } = schedule;
  if (scheduleType === 'once') return { scheduleType, interval: 1, anchorMode: 'fixed', anchorDate };

  const interval = scheduleType === 'everyOtherWeekday' ? 2 : schedule.interval;
  const result: Schedule = { scheduleType, interval, anchorMode: schedule.anchorMode, anchorDate };
  if (isWeekdaySchedule(schedule)) result.weekday = getScheduleWeekday(schedule);
  if (scheduleType === 'nthWeekdayOfMonth') result.nth = getScheduleNth(schedule);
  if (scheduleType === 'everyNMonths' && schedule.isLastDayOfMonth) result.isLastDayOfMonth = true;
  if (!hasAnchorModeChoice(result)) result.anchorMode = 'fixed';
  const months = [...new Set(activeMonths)].sort((first, second) => first - second);
  if (activeMonths && months.length < 12) result.activeMonths = months;
  if (endDate) result.endDate = endDate;
  return result;
}
