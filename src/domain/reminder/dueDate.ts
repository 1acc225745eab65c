import { computeNextBirthday } from '../birthday';
import { computeContractDates } from '../contract';
import { addDays, countDaysBetween, getLaterDate, type LocalDate } from '../localDate';
import { addIntervals } from '../schedule';
import type { Reminder } from './reminder';

/** A one-off has no interval; its progress ring fills over this many days. */
const ONE_OFF_PROGRESS_DAYS = 14;

/** Birthdays and contracts advance without Done. The result is `null` for a contract with no further deadline. */
export function getDueDate(reminder: Reminder, today: LocalDate): LocalDate | null {
  const { person, contract, nextDue } = reminder;
  if (person) return computeNextBirthday({ ...person, today: getLaterDate(nextDue, today) }).date;
  if (!contract) return nextDue;
  if (contract.cancelledEndDate) return null;
  return computeContractDates({ terms: contract, today: getLaterDate(nextDue, today) }).nextCancellationDay;
}

/** The coming birthday or contract deadline is done already, so `getDueDate` gives the one after it. */
export function isSettledInAdvance(reminder: Reminder, today: LocalDate): boolean {
  return reminder.kind !== 'task' && getDueDate({ ...reminder, nextDue: today }, today) !== getDueDate(reminder, today);
}

/** An open reminder is active and has an occurrence that can be completed. */
export function isOpen(reminder: Reminder, today: LocalDate): boolean {
  return reminder.state === 'active' && getDueDate(reminder, today) !== null;
}

/** Returns `snoozedUntil` while it has not passed. */
export function getActiveSnooze({ snoozedUntil }: Reminder, today: LocalDate): LocalDate | null {
  return snoozedUntil !== null && snoozedUntil >= today ? snoozedUntil : null;
}

/** Returns the elapsed fraction (0 to 1) of the interval that ends on `dueDate`. */
export function computeProgress({ schedule }: Reminder, dueDate: LocalDate, today: LocalDate): number {
  const start =
    schedule.scheduleType === 'once' ? addDays(dueDate, -ONE_OFF_PROGRESS_DAYS) : addIntervals(schedule, dueDate, -1);
  const fraction = countDaysBetween(start, today) / countDaysBetween(start, dueDate);
  return Math.min(1, Math.max(0, fraction));
}
