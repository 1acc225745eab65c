import { getMonthName, getWeekdayName } from './describeDate';
import type { Localizer } from './localizer';
import type { LocalDate } from '../domain/localDate';
import { hasAnchorModeChoice, type SchedulePattern } from '../domain/schedule';

const NTH_NAMES = ['first', 'second', 'third', 'fourth'] as const;
const INTERVAL_UNITS = { everyNDays: 'days', everyNWeeks: 'weeks', everyNMonths: 'months', yearly: 'years' } as const;

export function getNthName(nth: number): (typeof NTH_NAMES)[number] | 'last' {
  return NTH_NAMES[nth - 1] ?? 'last';
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns a phrase such as "every 3 months" for use inside a sentence. `pattern` must be normalized. */
export function describeRepeatPhrase(localizer: Localizer, pattern: SchedulePattern): string {
  const { t } = localizer;
  const { scheduleType, interval: count, weekday = 1, nth = 1 } = pattern;
  switch (scheduleType) {
    case 'once':
      return t('schedule.once');
    case 'everyOtherWeekday':
      return t('schedule.everyOtherWeekday', { weekday: getWeekdayName(localizer, weekday) });
    case 'nthWeekdayOfMonth':
      return t('schedule.nthWeekday', {
        count,
        nth: t(`schedule.nth.${getNthName(nth)}`),
        weekday: getWeekdayName(localizer, weekday),
      });
    default:
      if (pattern.isLastDayOfMonth) return t('schedule.lastDay', { count });
      return t(`schedule.every.${INTERVAL_UNITS[scheduleType]}`, { count });
  }
}

export function describeRepeat(localizer: Localizer, pattern: SchedulePattern): string {
  return capitalizeText(describeRepeatPhrase(localizer, pattern));
}

/** Returns a range such as "Nov to Feb" for consecutive months, else a list. */
function describeSeason(localizer: Localizer, months: readonly number[]): string {
  const formatMonth = (month: number): string => getMonthName(localizer, month, 'shortMonth');
  const [first, ...otherStarts] = months.filter((month) => !months.includes(month === 1 ? 12 : month - 1));
  if (first === undefined || otherStarts.length > 0 || months.length < 3) return months.map(formatMonth).join(', ');
  const last = ((first + months.length - 2) % 12) + 1;
  return localizer.t('schedule.monthRange', { first: formatMonth(first), last: formatMonth(last) });
}

/** Describes the season and the end date; the result is empty when `pattern` has neither. */
export function describeLimits(
  localizer: Localizer,
  { activeMonths, endDate }: SchedulePattern,
  today: LocalDate,
): string {
  const season = activeMonths && describeSeason(localizer, activeMonths);
  const end = endDate && localizer.t('schedule.until', { date: localizer.formatDate(endDate, 'dayMonth', today) });
  return [season, end].filter(Boolean).join(', ');
}

export function describeSchedule(localizer: Localizer, pattern: SchedulePattern, today: LocalDate): string {
  const anchorKey = pattern.anchorMode === 'fixed' ? 'schedule.fixed' : 'schedule.fromCompletion';
  const anchor = hasAnchorModeChoice(pattern) && localizer.t(anchorKey);
  return [describeRepeat(localizer, pattern), anchor, describeLimits(localizer, pattern, today)]
    .filter(Boolean)
    .join(', ');
}

export function describeNagInterval({ t }: Localizer, nagMinutes: number): string {
  if (nagMinutes % 60 === 0) return t('schedule.nag.hours', { count: nagMinutes / 60 });
  return t('schedule.nag.minutes', { count: nagMinutes });
}
