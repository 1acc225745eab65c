import {
  CalendarType,
  EntityTypes,
  ExpoCalendar,
  Frequency,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendarEvent,
  type ModifiableEventProperties,
  type PermissionResponse,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { Calendar, CalendarPermission, StoredEvent } from './calendar';
import type { CalendarInfo, EventContent } from '../../domain/calendar';
import { addDays, createDate, getUtcMidnight, type LocalDate, type TimeZone } from '../../domain/localDate';
import { createDeviceClock } from '../clock/deviceClock';

/** The owner of the calendar that Google fills from contacts; Android has no birthday calendar type. */
const GOOGLE_CONTACTS_OWNER_SUFFIX = '#contacts@group.v.calendar.google.com';

/** Android allows a second prompt after the first refusal. */
function getPermissionState({ granted, canAskAgain }: PermissionResponse): CalendarPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getCalendarInfo(calendar: ExpoCalendar): CalendarInfo {
  const { id, title, source, type, ownerAccount, allowsModifications } = calendar;
  return {
    id,
    title,
    accountName: source?.name ?? '',
    isWritable: allowsModifications,
    isLocal: source?.isLocalAccount === true || source?.type === String(SourceType.LOCAL),
    isBirthdayCalendar:
      type === CalendarType.BIRTHDAYS || Boolean(ownerAccount?.endsWith(GOOGLE_CONTACTS_OWNER_SUFFIX)),
  };
}

/** Android stores an all-day event from UTC midnight with an exclusive end; iOS stores it within the local day. */
function buildEventDetails({ title, date }: EventContent, timeZone: TimeZone): Partial<ModifiableEventProperties> {
  if (Platform.OS === 'android') {
    const startDate = new Date(getUtcMidnight(date));
    const endDate = new Date(getUtcMidnight(addDays(date, 1)));
    return { title, allDay: true, startDate, endDate, timeZone: 'UTC' };
  }
  const startDate = new Date(timeZone.getInstant({ date, time: '00:00' }));
  const endDate = new Date(timeZone.getInstant({ date, time: '23:59' }));
  return { title, allDay: true, startDate, endDate };
}

function getEventDate({ startDate, allDay }: ExpoCalendarEvent, timeZone: TimeZone): LocalDate {
  const start = new Date(startDate);
  if (Platform.OS !== 'android' || !allDay) return timeZone.getLocalDateTime(start.getTime()).date;
  return createDate(start.getUTCFullYear(), start.getUTCMonth() + 1, start.getUTCDate());
}

// Events are changed through the listed objects: on iOS, `ExpoCalendarEvent.get` expects EventKit's event
// identifier, while `id` is the calendar item identifier.
function createStoredEvent(event: ExpoCalendarEvent, timeZone: TimeZone): StoredEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    date: getEventDate(event, timeZone),
    isAllDay: event.allDay,
    isYearly: event.recurrenceRule?.frequency === Frequency.YEARLY,
    updateEvent: (content) => event.update(buildEventDetails(content, timeZone)),
    deleteEvent: () => event.delete(),
  };
}

export function createDeviceCalendar(timeZone: TimeZone = createDeviceClock()): Calendar {
  return {
    getPermission: async () => getPermissionState(await getCalendarPermissions()),
    requestPermission: async () => getPermissionState(await requestCalendarPermissions()),
    async listCalendars() {
      // Without the entity type, iOS also requires the Reminders permission.
      const calendars = await getCalendars(EntityTypes.EVENT);
      return calendars.filter(({ isVisible }) => isVisible !== false).map(getCalendarInfo);
    },
    async listEvents(calendarIds, firstDate, lastDate) {
      // The extra day on each side covers every UTC offset.
      const start = new Date(getUtcMidnight(addDays(firstDate, -1)));
      const end = new Date(getUtcMidnight(addDays(lastDate, 2)));
      // Unlike the module function, `calendar.listEvents` returns objects with the JavaScript `update` wrapper.
      const calendars = await Promise.all(calendarIds.map((id) => ExpoCalendar.get(id)));
      const events = await Promise.all(calendars.map((calendar) => calendar.listEvents(start, end)));
      return events
        .flat()
        .map((event) => createStoredEvent(event, timeZone))
        .filter(({ date }) => date >= firstDate && date <= lastDate);
    },
    async createEvent(calendarId, content) {
      const calendar = await ExpoCalendar.get(calendarId);
      const event = await calendar.createEvent({ ...buildEventDetails(content, timeZone), alarms: [] });
      return event.id;
    },
  };
}
