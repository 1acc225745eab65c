import type { DateStyle, Localizer } from './localizer';
import { addDays, countDaysBetween, createDate, type LocalDate } from '../domain/localDate';

const REFERENCE_SUNDAY = '2000-12-31';

/** `weekday` is ISO 1 to 7. */
export function getWeekdayName({ formatDate }: Localizer, weekday: number, style: DateStyle = 'weekday'): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** `month` is 1 to 12. */
export function getMonthName({ formatDate }: Localizer, month: number, style: DateStyle = 'month'): string {
  return formatDate(createDate(2001, month, 1), style);
}

/** Lists the ISO weekdays in the order of the device's week. */
export function listWeekdays({ deviceLocale }: Localizer): number[] {
  return Array.from({ length: 7 }, (_, index) => ((deviceLocale.firstWeekday - 1 + index) % 7) + 1);
}

/** Returns "Yesterday", "Today", "Tomorrow", a weekday within the coming week, or the date. */
export function describeDay({ t, formatDate }: Localizer, date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === -1) return t('dates.yesterday');
  if (dayCount === 0) return t('dates.today');
  if (dayCount === 1) return t('dates.tomorrow');
  return dayCount > 1 && dayCount < 7 ? formatDate(date, 'weekday') : formatDate(date, 'dayMonth', today);
}

/** Rounds `dayCount` to the unit that a person would use. */
export function approximateDuration(dayCount: number): { unit: 'days' | 'weeks' | 'months' | 'years'; count: number } {
  if (dayCount < 14) return { unit: 'days', count: dayCount };
  if (dayCount < 60) return { unit: 'weeks', count: Math.round(dayCount / 7) };
  if (dayCount < 715) return { unit: 'months', count: Math.round(dayCount / 30.44) };
  return { unit: 'years', count: Math.round(dayCount / 365.25) };
}

export function describeTimeSince(localizer: Localizer, date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 2) return describeDay(localizer, date, today);
  const { unit, count } = approximateDuration(dayCount);
  return localizer.t(`dates.ago.${unit}`, { count });
}
