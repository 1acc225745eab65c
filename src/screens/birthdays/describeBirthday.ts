import type { UpcomingBirthday } from '../../domain/birthday/upcomingBirthdays';
import type { LocalDate } from '../../domain/localDate';
import { describeDay } from '../../i18n/describeDate';
import type { Localizer } from '../../i18n/localizer';

const DAYS_PER_WEEK = 7;

/** A row shows the countdown up to this many days ahead. */
const COUNTDOWN_DAYS = 21;

/** Returns "today", "tomorrow" or "in 3 days" for use inside a sentence. */
export function describeCountdown({ t }: Localizer, daysLeft: number): string {
  if (daysLeft === 0) return t('birthdays.today');
  return daysLeft === 1 ? t('birthdays.tomorrow') : t('dates.inDays', { count: daysLeft });
}

function describeDate(localizer: Localizer, birthday: UpcomingBirthday, today: LocalDate): string {
  const { date, daysLeft, passedBirthday } = birthday;
  if (daysLeft < DAYS_PER_WEEK) return describeDay(localizer, date, today);
  // The line names the day in "turned 35 on 5 May".
  return passedBirthday ? localizer.t('birthdays.nextYear') : localizer.formatDate(date, 'dayMonth');
}

function describeStatus(localizer: Localizer, birthday: UpcomingBirthday): string | null {
  const { reminder, person, date, daysLeft, giftStatus } = birthday;
  if (reminder.state === 'paused') return localizer.t('reminder.states.paused');
  if (giftStatus === 'due' || giftStatus === 'done') return localizer.t(`birthdays.gift.${giftStatus}`);
  if (date.slice(5) !== person.birthDate.slice(5)) return localizer.t('birthdays.leapDay');
  return daysLeft >= DAYS_PER_WEEK && daysLeft <= COUNTDOWN_DAYS ? describeCountdown(localizer, daysLeft) : null;
}

/** Lists the facts on the second line of a birthday row. */
export function listBirthdayFacts(localizer: Localizer, birthday: UpcomingBirthday, today: LocalDate): string[] {
  const { passedBirthday } = birthday;
  const ageReached =
    passedBirthday &&
    localizer.t('birthdays.turned', {
      count: passedBirthday.age,
      date: localizer.formatDate(passedBirthday.date, 'dayMonth'),
    });
  return [describeDate(localizer, birthday, today), describeStatus(localizer, birthday), ageReached].filter(
    (fact) => fact !== null,
  );
}
