import { addMonths, countDaysBetween, getDateParts, type LocalDate } from '../localDate';
import type { Reminder } from '../reminder';
import { computeNextBirthday, type NextBirthday } from './nextBirthday';
import type { Person } from './person';

/** `due` begins on the day of the gift reminder. */
export type GiftStatus = 'off' | 'notYetDue' | 'due' | 'done';

export interface UpcomingBirthday extends NextBirthday {
  reminder: Reminder;
  person: Person;
  daysLeft: number;
  giftStatus: GiftStatus;
  /** This year's birthday when it has passed and the birth year is known, else `null`. */
  passedBirthday: { date: LocalDate; age: number } | null;
}

function getGiftStatus({ giftDoneFor, giftLeadDays }: Person, date: LocalDate, daysLeft: number): GiftStatus {
  if (giftDoneFor === date) return 'done';
  if (giftLeadDays === 0) return 'off';
  return daysLeft <= giftLeadDays ? 'due' : 'notYetDue';
}

/** The date ignores Done, so a person who was congratulated today is still listed under today. */
export function getUpcomingBirthday(reminder: Reminder, person: Person, today: LocalDate): UpcomingBirthday {
  const { date, age } = computeNextBirthday({ ...person, today });
  const daysLeft = countDaysBetween(today, date);
  const hasPassed = age !== null && getDateParts(date).year > getDateParts(today).year;
  const passedBirthday = hasPassed ? { date: addMonths(person.birthDate, (age - 1) * 12), age: age - 1 } : null;
  return { reminder, person, date, age, daysLeft, giftStatus: getGiftStatus(person, date, daysLeft), passedBirthday };
}

/** Lists the active and paused birthdays, nearest first. */
export function listUpcomingBirthdays(reminders: Iterable<Reminder>, today: LocalDate): UpcomingBirthday[] {
  const birthdays: UpcomingBirthday[] = [];
  for (const reminder of reminders) {
    const isListed = reminder.state === 'active' || reminder.state === 'paused';
    if (reminder.person && isListed) birthdays.push(getUpcomingBirthday(reminder, reminder.person, today));
  }
  return birthdays.sort(
    (first, second) => first.daysLeft - second.daysLeft || (first.reminder.title < second.reminder.title ? -1 : 1),
  );
}
