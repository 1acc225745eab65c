import type { CalendarEvent, CalendarInfo, EventContent } from '../../domain/calendar';
import type { LocalDate } from '../../domain/localDate';

export type CalendarPermission = 'undetermined' | 'granted' | 'denied';

export interface StoredEvent extends CalendarEvent {
  /** Makes this an all-day event with `content`. */
  updateEvent: (content: EventContent) => Promise<void>;
  deleteEvent: () => Promise<void>;
}

/** The device's calendars. Everything but the permission calls rejects without the permission. */
export interface Calendar {
  getPermission: () => Promise<CalendarPermission>;
  requestPermission: () => Promise<CalendarPermission>;
  /** Omits calendars that are hidden on Android, because the system lists no events for them. */
  listCalendars: () => Promise<CalendarInfo[]>;
  /** Lists the occurrences that start from `firstDate` to `lastDate` inclusive, a range of at most four years. */
  listEvents: (calendarIds: readonly string[], firstDate: LocalDate, lastDate: LocalDate) => Promise<StoredEvent[]>;
  /** Creates an all-day event without notes or alarms and returns its identifier. */
  createEvent: (calendarId: string, content: EventContent) => Promise<string>;
}
