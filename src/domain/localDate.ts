import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';

import { memoize } from './memoize';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const MINUTES_PER_DAY = 24 * 60;
export const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * 60_000;

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function createDate(year: number, month: number, day: number): LocalDate {
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

export function getDateParts(date: LocalDate): DateParts {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) };
}

// Date arithmetic runs in UTC, which has no DST. The two conversions are cached because `Date` is slow on Hermes.

export const getUtcMidnight = memoize((date: LocalDate): Instant => {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day);
});

const getUtcDate = memoize((utcMidnight: Instant): LocalDate => {
  const value = new Date(utcMidnight);
  return createDate(value.getUTCFullYear(), value.getUTCMonth() + 1, value.getUTCDate());
});

/** Accepts an existing calendar date with a four-digit year. */
export function isLocalDate(value: string): boolean {
  return /^[1-9]\d{3}-\d{2}-\d{2}$/.test(value) && addDays(value, 0) === value;
}

export function isLocalTime(value: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Clamps the day to the target month: 31 January plus one month is the last day of February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return getUtcDate(addCalendarMonths(new UTCDateMini(getUtcMidnight(date)), monthCount).getTime());
}

/** The result is negative when `end` precedes `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (getUtcMidnight(end) - getUtcMidnight(start)) / MILLISECONDS_PER_DAY;
}

/** Counts month boundaries and ignores the day of the month. */
export function countMonthsBetween(start: LocalDate, end: LocalDate): number {
  const startParts = getDateParts(start);
  const endParts = getDateParts(end);
  return (endParts.year - startParts.year) * 12 + endParts.month - startParts.month;
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay() || 7;
}

export function getWeekdayOnOrAfter(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function getMonthEnd(date: LocalDate): LocalDate {
  const { year, month } = getDateParts(date);
  return getUtcDate(Date.UTC(year, month, 0));
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getMinuteOfDay(time: LocalTime): number {
  return +time.slice(0, 2) * 60 + +time.slice(3, 5);
}

export function createTime(minuteOfDay: number): LocalTime {
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}

/** Converts between instants and wall-clock time in one time zone. */
export interface TimeZone {
  getLocalDateTime: (instant: Instant) => LocalDateTime;
  /** A time that DST skips resolves one hour later; a repeated time resolves to its first instant. */
  getInstant: (localDateTime: LocalDateTime) => Instant;
}
