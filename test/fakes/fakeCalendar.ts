import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarEvent, CalendarInfo } from '../../src/domain/calendar';
import { addMonths, getDateParts, isLocalDate, type LocalDate } from '../../src/domain/localDate';
import type { Calendar, CalendarPermission, StoredEvent } from '../../src/services/calendar/calendar';

interface FakeCalendarState {
  permission: CalendarPermission;
  promptAnswer: 'granted' | 'denied';
  calendars: CalendarInfo[];
  events: CalendarEvent[];
  /** Makes every call that reads or writes events reject. */
  isFailing: boolean;
  /** The number of creations, updates and deletions that the app made. */
  writeCount: number;
  lastEventNumber: number;
}

type EventFields = Pick<CalendarEvent, 'calendarId' | 'title' | 'date'> & Partial<CalendarEvent>;

export interface FakeCalendar extends Calendar {
  state: StoreApi<FakeCalendarState>;
  /** Adds an event as the user would, and returns its identifier. */
  addEvent: (fields: EventFields) => string;
  removeCalendar: (calendarId: string) => void;
  /** Restores the default calendars and replaces all events with the samples. */
  loadSampleEvents: () => void;
}

const WRITABLE = { isWritable: true, isLocal: false, isBirthdayCalendar: false };

const DEFAULT_CALENDARS: CalendarInfo[] = [
  { ...WRITABLE, id: 'personal', title: 'Personal', accountName: 'sam@example.com' },
  { ...WRITABLE, id: 'family', title: 'Family', accountName: 'sam@example.com' },
  { ...WRITABLE, id: 'local', title: 'My calendar', accountName: 'Device', isLocal: true },
  { ...WRITABLE, id: 'contacts', title: 'Birthdays', accountName: '', isWritable: false, isBirthdayCalendar: true },
  { ...WRITABLE, id: 'holidays', title: 'Holidays', accountName: '', isWritable: false },
];

const SAMPLE_EVENTS: EventFields[] = [
  { calendarId: 'contacts', title: 'Oma Helga’s 84th Birthday', date: '2020-01-14' },
  { calendarId: 'contacts', title: 'Nora Lindqvist’s Birthday', date: '2020-01-23' },
  { calendarId: 'contacts', title: 'Ben Okafor’s Birthday', date: '2020-02-29' },
  { calendarId: 'contacts', title: 'Sofia Marino hat Geburtstag', date: '2020-06-08' },
  { calendarId: 'contacts', title: 'Sofia Marino’s anniversary', date: '2020-09-12' },
  { calendarId: 'family', title: 'Geburtstag von Onkel Theo', date: '2020-02-17' },
  { calendarId: 'family', title: 'Emmas Geburtstag', date: '2020-06-21' },
  { calendarId: 'personal', title: '🎂 Yusuf', date: '2020-10-03' },
  { calendarId: 'personal', title: 'Birthday party at Kim’s', date: '2020-11-07' },
];

function listOccurrences(event: CalendarEvent, firstDate: LocalDate, lastDate: LocalDate): CalendarEvent[] {
  const dates = event.isYearly ? [] : [event.date];
  for (let { year } = getDateParts(firstDate); event.isYearly && year <= getDateParts(lastDate).year; year += 1) {
    dates.push(`${year}${event.date.slice(4)}`);
  }
  return dates
    .filter((date) => isLocalDate(date) && date >= firstDate && date <= lastDate)
    .map((date) => ({ ...event, date }));
}

export function createFakeCalendar(): FakeCalendar {
  const state = createStore<FakeCalendarState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    calendars: DEFAULT_CALENDARS,
    events: [],
    isFailing: false,
    writeCount: 0,
    lastEventNumber: 0,
  }));

  function requirePermission(): void {
    const { permission } = state.getState();
    if (permission !== 'granted') throw new Error(`The calendar permission is ${permission}`);
  }

  function requireCalendar(calendarId: string): CalendarInfo {
    requirePermission();
    const { calendars, isFailing } = state.getState();
    if (isFailing) throw new Error('The calendar store is unavailable');
    const calendar = calendars.find(({ id }) => id === calendarId);
    if (!calendar) throw new Error(`Calendar ${calendarId} does not exist`);
    return calendar;
  }

  function recordWrite(calendarId: string): void {
    if (!requireCalendar(calendarId).isWritable) throw new Error(`Calendar ${calendarId} is read-only`);
    state.setState(({ writeCount }) => ({ writeCount: writeCount + 1 }));
  }

  function addEvent(fields: EventFields): string {
    const lastEventNumber = state.getState().lastEventNumber + 1;
    const event = { id: `event-${lastEventNumber}`, isAllDay: true, isYearly: false, ...fields };
    state.setState(({ events }) => ({ lastEventNumber, events: [...events, event] }));
    return event.id;
  }

  function createStoredEvent(event: CalendarEvent): StoredEvent {
    return {
      ...event,
      async updateEvent(content) {
        recordWrite(event.calendarId);
        const updated = { ...event, ...content, isAllDay: true };
        state.setState(({ events }) => ({ events: events.map((other) => (other.id === event.id ? updated : other)) }));
      },
      async deleteEvent() {
        recordWrite(event.calendarId);
        state.setState(({ events }) => ({ events: events.filter(({ id }) => id !== event.id) }));
      },
    };
  }

  return {
    state,
    addEvent,
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = state.getState();
      if (permission === 'undetermined') state.setState({ permission: promptAnswer });
      return state.getState().permission;
    },
    async listCalendars() {
      requirePermission();
      return state.getState().calendars;
    },
    async listEvents(calendarIds, firstDate, lastDate) {
      calendarIds.forEach(requireCalendar);
      if (lastDate > addMonths(firstDate, 48)) throw new Error(`Range ${firstDate} to ${lastDate} exceeds four years`);
      return state
        .getState()
        .events.filter(({ calendarId }) => calendarIds.includes(calendarId))
        .flatMap((event) => listOccurrences(event, firstDate, lastDate))
        .map(createStoredEvent);
    },
    async createEvent(calendarId, content) {
      recordWrite(calendarId);
      return addEvent({ ...content, calendarId });
    },
    removeCalendar: (calendarId) =>
      state.setState(({ calendars, events }) => ({
        calendars: calendars.filter(({ id }) => id !== calendarId),
        events: events.filter((event) => event.calendarId !== calendarId),
      })),
    loadSampleEvents() {
      state.setState({ calendars: DEFAULT_CALENDARS, events: [] });
      SAMPLE_EVENTS.forEach((fields, index) => addEvent({ ...fields, id: `sample-${index}`, isYearly: true }));
    },
  };
}
