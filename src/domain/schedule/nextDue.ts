import { addDays, getLaterDate, type LocalDate } from '../localDate';
import { addIntervals, findFixedDate, limitToEndDate, moveIntoSeason } from './occurrences';
import { isFixedSchedule, type Schedule } from './schedule';

interface NextDueInput {
  schedule: Schedule;
  nextDue: LocalDate;
  doneOn: LocalDate;
  today: LocalDate;
}

/** Returns the due date that follows a completion, or `null` when the schedule is finished. */
export function computeNextDue({ schedule, nextDue, doneOn, today }: NextDueInput): LocalDate | null {
  if (schedule.scheduleType === 'once') return null;
  if (isFixedSchedule(schedule)) return findFixedDate(schedule, addDays(getLaterDate(nextDue, today), 1));
  return limitToEndDate(schedule, moveIntoSeason(schedule, addIntervals(schedule, doneOn, 1)));
}

/** Returns the first date on or after `anchorDate`, or `null` when the season and `endDate` leave none. */
export function computeFirstDue(schedule: Schedule): LocalDate | null {
  if (isFixedSchedule(schedule)) return findFixedDate(schedule, schedule.anchorDate);
  return limitToEndDate(schedule, moveIntoSeason(schedule, schedule.anchorDate));
}

/** Returns the due date of a resumed reminder, or `null` when its schedule ended during the pause. */
export function computeResumedDue(schedule: Schedule, nextDue: LocalDate, today: LocalDate): LocalDate | null {
  if (nextDue >= today) return nextDue;
  if (schedule.scheduleType === 'once') return today;
  if (isFixedSchedule(schedule)) return findFixedDate(schedule, today);
  return computeNextDue({ schedule, nextDue, doneOn: today, today });
}

/** Lists up to `count` dates from `firstDue` on, assuming that each is done on its due date. */
export function listUpcomingDates(schedule: Schedule, firstDue: LocalDate | null, count: number): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = firstDue;
  while (date && dates.length < count) {
    dates.push(date);
    date = computeNextDue({ schedule, nextDue: date, doneOn: date, today: date });
  }
  return dates;
}
