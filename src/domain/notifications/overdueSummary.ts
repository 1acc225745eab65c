import { addDays, getWeekdayOnOrAfter, type LocalDateTime } from '../localDate';
import type { Reminder } from '../reminder';

const SUMMARY_WEEKDAY = 6;
const SUMMARY_TIME = '10:00';
const SUMMARY_WEEK_COUNT = 4;

/** Lists the next Saturdays on which one of `activeReminders` is overdue unless it is done before. */
export function listSummaryTimes(activeReminders: readonly Reminder[], now: LocalDateTime): LocalDateTime[] {
  const firstDate = getWeekdayOnOrAfter(now.time < SUMMARY_TIME ? now.date : addDays(now.date, 1), SUMMARY_WEEKDAY);
  return Array.from({ length: SUMMARY_WEEK_COUNT }, (_, weekIndex) => addDays(firstDate, weekIndex * 7))
    .filter((date) => activeReminders.some(({ kind, nextDue }) => kind === 'task' && nextDue < date))
    .map((date) => ({ date, time: SUMMARY_TIME }));
}
