import { EVENT_TITLE_PREFIX, type CalendarEvent, type CalendarInfo } from '../calendar';
import { createDate, getDateParts, isLocalDate, type LocalDate } from '../localDate';
import { MAX_TITLE_LENGTH, type Reminder } from '../reminder';
import { foldText } from '../search';
import { UNKNOWN_BIRTH_YEAR } from './birthDate';
import { parseBirthdayTitle } from './eventTitle';

const BIRTHDAY_CALENDAR_TITLE_PATTERN = /birthdays|geburtstage/i;

/** In a common year, calendars show 29 February on one of its neighbours. */
const LEAP_DAY_NEIGHBORS = ['02-28', '03-01'];

/** A birthday event. Calendars do not expose the birth year, so `birthDate` has `UNKNOWN_BIRTH_YEAR`. */
export interface BirthdayCandidate {
  eventId: string;
  name: string;
  birthDate: LocalDate;
}

function getDayKey(birthDate: LocalDate): string {
  const monthDay = birthDate.slice(5);
  return LEAP_DAY_NEIGHBORS.includes(monthDay) ? '02-29' : monthDay;
}

/** Android numbers its events per device, so an identifier from another phone can belong to another event here. */
function getEventKey(eventId: string, birthDate: LocalDate): string {
  return `${getDayKey(birthDate)} ${eventId}`;
}

/** Ignores case, accents, punctuation and the order of names. */
function getPersonKey(name: string, birthDate: LocalDate): string {
  const nameParts = foldText(name)
    .split(/[\s,.]+/)
    .filter(Boolean);
  return [getDayKey(birthDate), ...nameParts.sort()].join(' ');
}

export function getNextLeapDay(today: LocalDate): LocalDate {
  for (let { year } = getDateParts(today); ; year += 1) {
    const date = createDate(year, 2, 29);
    if (date >= today && isLocalDate(date)) return date;
  }
}

function parseEventName(event: CalendarEvent, calendar: CalendarInfo): string | null {
  if (event.title.startsWith(EVENT_TITLE_PREFIX)) return null;
  const isInBirthdayCalendar = calendar.isBirthdayCalendar || BIRTHDAY_CALENDAR_TITLE_PATTERN.test(calendar.title);
  // Read-only holiday calendars hold one-off events such as "King's Birthday".
  const canBeBirthday = event.isYearly || (event.isAllDay && (isInBirthdayCalendar || calendar.isWritable));
  return canBeBirthday ? parseBirthdayTitle(event.title, isInBirthdayCalendar) : null;
}

/** Returns one candidate per person, in calendar order. Of two events for one person, the earlier in `events` wins. */
export function findBirthdayCandidates(
  events: readonly CalendarEvent[],
  calendars: readonly CalendarInfo[],
): BirthdayCandidate[] {
  const candidates = new Map<string, BirthdayCandidate>();
  const eventIds = new Set<string>();
  for (const event of events) {
    const calendar = calendars.find(({ id }) => id === event.calendarId);
    const fullName = calendar && parseEventName(event, calendar);
    if (!fullName || eventIds.has(event.id)) continue;
    const name = [...fullName].slice(0, MAX_TITLE_LENGTH).join('');
    const birthDate = `${UNKNOWN_BIRTH_YEAR}${event.date.slice(4)}`;
    const key = getPersonKey(name, birthDate);
    if (!candidates.has(key)) candidates.set(key, { eventId: event.id, name, birthDate });
    eventIds.add(event.id);
  }
  return [...candidates.values()].sort((first, second) => (first.birthDate < second.birthDate ? -1 : 1));
}

/** Returns the `candidates` that match no person outside the trash, by event or by name and day. */
export function filterNewCandidates(
  candidates: readonly BirthdayCandidate[],
  reminders: Iterable<Reminder>,
): BirthdayCandidate[] {
  const personKeys = new Set<string>();
  const eventKeys = new Set<string>();
  for (const { title, person, state } of reminders) {
    if (!person || state === 'trashed') continue;
    personKeys.add(getPersonKey(title, person.birthDate));
    if (person.calendarEventId) eventKeys.add(getEventKey(person.calendarEventId, person.birthDate));
  }
  return candidates.filter(
    ({ eventId, name, birthDate }) =>
      !personKeys.has(getPersonKey(name, birthDate)) && !eventKeys.has(getEventKey(eventId, birthDate)),
  );
}
