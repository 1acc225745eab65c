import type { LocalDate } from '../localDate';

/** Starts the title of every event that the app writes, so that it never takes over one of the user's own. */
export const EVENT_TITLE_PREFIX = '↻ ';

export interface CalendarInfo {
  id: string;
  title: string;
  accountName: string;
  isWritable: boolean;
  /** The calendar is not synced to any account. */
  isLocal: boolean;
  /** The system fills the calendar from the user's contacts. */
  isBirthdayCalendar: boolean;
}

export interface EventContent {
  title: string;
  date: LocalDate;
}

/** One occurrence of an event. The occurrences of a recurring event share `id`. */
export interface CalendarEvent extends EventContent {
  id: string;
  calendarId: string;
  isAllDay: boolean;
  isYearly: boolean;
}

/** The event that this device wrote for a reminder, with the content that was last written. */
export interface EventLink extends EventContent {
  reminderId: string;
  calendarId: string;
  eventId: string;
}
