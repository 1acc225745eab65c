import { requireNativeModule } from 'expo-modules-core';
import { Platform } from 'react-native';

import { createDeviceCalendar } from './deviceCalendar';
import { createNamedTimeZone } from '../../../test/fakes/fakeClock';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/** Stands in for the native half of expo-calendar; the library's own JavaScript runs. */
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const events = [];
  class ExpoCalendarEvent {
    async update(details) {
      Object.assign(this, details);
    }
    async delete() {
      events.splice(events.indexOf(this), 1);
    }
  }
  class ExpoCalendar {
    async createEvent(details) {
      events.push(Object.assign(new ExpoCalendarEvent(), { id: '7', calendarId: '1' }, details));
      return events.at(-1);
    }
    async listEvents(start, end) {
      return events.filter(({ startDate }) => startDate >= start && startDate <= end);
    }
  }
  const nativeModule = {
    events,
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendarById: async () => new ExpoCalendar(),
    getCalendars: jest.fn(),
    getCalendarPermissions: jest.fn(),
  };
  return {
    ...core,
    requireNativeModule: (name) => (name === 'CalendarNext' ? nativeModule : core.requireNativeModule(name)),
  };
});

const nativeModule = requireNativeModule('CalendarNext');
const CONTENT = { title: 'Filter', date: '2027-03-28' };

const createCalendarIn = (zoneName: string) => createDeviceCalendar(createNamedTimeZone(() => zoneName));

beforeEach(() => {
  nativeModule.events.length = 0;
});

test('an all-day event is written in the form that the platform expects', async () => {
  await createCalendarIn('Europe/Berlin').createEvent('1', CONTENT);

  const expectedDates = Platform.select({
    ios: { startDate: '2027-03-27T23:00:00.000Z', endDate: '2027-03-28T21:59:00.000Z' },
    android: { startDate: '2027-03-28T00:00:00.000Z', endDate: '2027-03-29T00:00:00.000Z', timeZone: 'UTC' },
  });
  expect({ ...nativeModule.events[0] }).toEqual({
    id: '7',
    calendarId: '1',
    title: 'Filter',
    allDay: true,
    alarms: [],
    ...expectedDates,
  });
});

test.each(['Pacific/Kiritimati', 'Europe/Berlin', 'America/St_Johns', 'Pacific/Pago_Pago'])(
  'an all-day event is read on its date in %s',
  async (zoneName) => {
    const calendar = createCalendarIn(zoneName);
    await calendar.createEvent('1', CONTENT);

    expect(await calendar.listEvents(['1'], CONTENT.date, CONTENT.date)).toMatchObject([CONTENT]);
    expect(await calendar.listEvents(['1'], '2027-03-27', '2027-03-27')).toEqual([]);
  },
);

test('a listed event can be moved', async () => {
  const calendar = createCalendarIn('America/St_Johns');
  await calendar.createEvent('1', CONTENT);
  const [event] = await calendar.listEvents(['1'], '2027-01-01', '2027-12-31');

  await event.updateEvent({ title: 'Jug', date: '2027-06-28' });

  expect(await calendar.listEvents(['1'], '2027-01-01', '2027-12-31')).toMatchObject([
    { title: 'Jug', date: '2027-06-28' },
  ]);
});

test('a listed event can be deleted', async () => {
  const calendar = createCalendarIn('Europe/Berlin');
  await calendar.createEvent('1', CONTENT);
  const [event] = await calendar.listEvents(['1'], CONTENT.date, CONTENT.date);

  await event.deleteEvent();

  expect(nativeModule.events).toEqual([]);
});

test('only visible event calendars are listed, with birthday calendars marked', async () => {
  nativeModule.getCalendars.mockResolvedValue([
    { id: 'ios', type: 'birthdays' },
    { id: 'google', ownerAccount: 'addressbook#contacts@group.v.calendar.google.com', isVisible: true },
    { id: 'own', source: { name: 'Device', isLocalAccount: true }, allowsModifications: true },
    { id: 'hidden', isVisible: false },
  ]);

  const calendars = await createCalendarIn('Europe/Berlin').listCalendars();

  expect(nativeModule.getCalendars).toHaveBeenCalledWith('event');
  expect(calendars).toMatchObject([
    { id: 'ios', isBirthdayCalendar: true },
    { id: 'google', isBirthdayCalendar: true },
    { id: 'own', isBirthdayCalendar: false, isLocal: true, isWritable: true },
  ]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j reads as %s', async (response, expected) => {
  nativeModule.getCalendarPermissions.mockResolvedValue(response);

  expect(await createCalendarIn('Europe/Berlin').getPermission()).toBe(expected);
});
