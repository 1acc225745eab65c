import { addDays, getWeekdayOnOrAfter, type LocalDate, type LocalDateTime } from '../localDate';
import type { Reminder } from '../reminder';

const SUMMARY_WEEKDAY = 6;
const SUMMARY_TIME = '10:00';
const SUMMARY_WEEK_COUNT = 4;

function findEarliestDueDate(reminders: readonly Reminder[]): LocalDate | null {
  let earliestDate: LocalDate | null = null;
  for (const { kind, nextDue } of reminders) {
    if (kind === 'task' && (earliestDate === null || nextDue < earliestDate)) earliestDate = nextDue;
  }
  return earliestDate;
}

/** Lists the next Saturdays on which one of `activeReminders` is overdue unless it is done before. */
export function listSummaryTimes(activeReminders: readonly Reminder[], now: LocalDateTime): LocalDateTime[] {
  const earliestDueDate = findEarliestDueDate(activeReminders);
  if (!earliestDueDate) return [];
  const firstDate = getWeekdayOnOrAfter(now.time < SUMMARY_TIME ? now.date : addDays(now.date, 1), SUMMARY_WEEKDAY);
  return Array.from({ length: SUMMARY_WEEK_COUNT }, (_, weekIndex) => addDays(firstDate, weekIndex * 7))
    .filter((date) => earliestDueDate < date)
    .map((date) => ({ date, time: SUMMARY_TIME }));
}
