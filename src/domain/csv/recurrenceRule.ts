import { isLocalDate, type LocalDate } from '../localDate';
import { resolveDate } from '../phrase';
import { listUpcomingDates, MAX_INTERVAL, scheduleSchema, type Schedule, type ScheduleType } from '../schedule';

type RuleParts = Partial<Record<string, string>>;

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const COMMON_PARTS = ['FREQ', 'INTERVAL', 'UNTIL', 'COUNT', 'WKST'];
const MONTH_PARTS = ['BYDAY', 'BYSETPOS', 'BYMONTHDAY'];

/** The schedule type of each frequency, and the further parts that it can express. */
const FREQUENCIES: Partial<Record<string, { scheduleType: ScheduleType; parts: string[] }>> = {
  DAILY: { scheduleType: 'everyNDays', parts: [] },
  WEEKLY: { scheduleType: 'everyNWeeks', parts: ['BYDAY'] },
  MONTHLY: { scheduleType: 'everyNMonths', parts: MONTH_PARTS },
  YEARLY: { scheduleType: 'yearly', parts: [...MONTH_PARTS, 'BYMONTH'] },
};

/** Each part must have one value: a list such as `BYDAY=MO,TH` has no schedule. */
const PART_PATTERN =
  /^(FREQ=\w+|WKST=\w+|UNTIL=\d{8}(T\d{6}Z?)?|BYDAY=(\+?[1-4]|-1)?(MO|TU|WE|TH|FR|SA|SU)|(INTERVAL|COUNT|BYMONTH)=[1-9]\d*|BYSETPOS=([1-4]|-1)|BYMONTHDAY=([1-9]\d?|-1))$/;

function splitRule(rule: string): RuleParts | null {
  const parts = rule
    .toUpperCase()
    .replace(/^RRULE:/, '')
    .split(';')
    .filter(Boolean);
  if (!parts.every((part) => PART_PATTERN.test(part))) return null;
  return Object.fromEntries(parts.map((part) => part.split('='))) as RuleParts;
}

function readNumber(text: string | undefined): number | undefined {
  return text ? Number(text) : undefined;
}

function buildSeries(parts: RuleParts, scheduleType: ScheduleType, dueDate: LocalDate): Schedule | null {
  const interval = readNumber(parts.INTERVAL) ?? 1;
  const weekday = parts.BYDAY ? WEEKDAY_CODES.indexOf(parts.BYDAY.slice(-2)) + 1 : undefined;
  const nth = readNumber(parts.BYDAY?.slice(0, -2) || parts.BYSETPOS);
  const [day, month] = [readNumber(parts.BYMONTHDAY), readNumber(parts.BYMONTH)];
  const isYearly = scheduleType === 'yearly';

  const isNthWeekday = weekday !== undefined && scheduleType !== 'everyNWeeks';
  if (isNthWeekday !== (nth !== undefined) || (isNthWeekday && day)) return null;
  if (isYearly && !month && (day ?? weekday) !== undefined) return null;

  // A postponed task is due outside its series, which leaves the phase of a longer interval unknown.
  const anchorDate = resolveDate({ weekday, nth, day, month }, dueDate);
  if (!anchorDate || (anchorDate !== dueDate && interval > 1)) return null;

  const schedule: Schedule = { scheduleType, interval, anchorMode: 'fixed', anchorDate };
  const monthCount = isYearly ? interval * 12 : interval;
  if (isNthWeekday) return { ...schedule, scheduleType: 'nthWeekdayOfMonth', interval: monthCount, weekday, nth };
  if (day === -1) return { ...schedule, scheduleType: 'everyNMonths', interval: monthCount, isLastDayOfMonth: true };
  return schedule;
}

/** Converts an RFC 5545 rule whose next occurrence is `dueDate`. Returns `null` when no schedule equals it. */
export function parseRecurrenceRule(rule: string, dueDate: LocalDate): Schedule | null {
  const parts = splitRule(rule);
  const frequency = FREQUENCIES[parts?.FREQ ?? ''];
  if (!parts || !frequency) return null;
  if (!Object.keys(parts).every((name) => COMMON_PARTS.includes(name) || frequency.parts.includes(name))) return null;

  const schedule = buildSeries(parts, frequency.scheduleType, dueDate);
  const count = readNumber(parts.COUNT);
  if (!schedule || !scheduleSchema.safeParse(schedule).success || (count ?? 0) > MAX_INTERVAL) return null;

  const endDate = count
    ? listUpcomingDates(schedule, dueDate, count).at(-1)
    : parts.UNTIL?.replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3');
  if (!endDate) return schedule;
  return isLocalDate(endDate) ? { ...schedule, endDate } : null;
}
