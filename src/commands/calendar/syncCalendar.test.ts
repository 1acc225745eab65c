import { retryCalendarSync } from './calendarAccess';
import type { FakeCalendar } from '../../../test/fakes/fakeCalendar';
import { launchTestApp, startTestApp, type TestApp } from '../../../test/testApp';
import { deleteEventLink } from '../../db/calendarEvents';
import { EMPTY_PERSON_DRAFT } from '../../domain/birthday/personDraft';
import { importBirthdays, loadBirthdayCandidates } from '../birthdays/importBirthdays';
import { createPerson } from '../birthdays/savePerson';
import { archiveReminder, changeReminder, pauseReminder, trashReminder } from '../reminders/changeReminder';
import { completeReminder } from '../reminders/completeReminder';
import { updateSettings } from '../settings';

const FILTER_EVENT = 'personal 2027-01-11 ↻ Filter';

let app: TestApp;
let calendar: FakeCalendar;
let reminderId: string;

/** Lets the subscribers finish without the refresh that a foreground would cause. */
async function listEvents() {
  await new Promise((resolve) => setTimeout(resolve));
  return calendar.state.getState().events.map(({ calendarId, date, title }) => `${calendarId} ${date} ${title}`);
}

async function refreshAndListEvents() {
  await app.refresh();
  return listEvents();
}

function editEvents(fields: object) {
  calendar.state.setState(({ events }) => ({ events: events.map((event) => ({ ...event, ...fields })) }));
}

const getSyncStatus = () => app.context.store.getState().calendar.syncStatus;

beforeEach(async () => {
  app = await startTestApp({ date: '2027-01-11' });
  calendar = app.services.calendar;
  calendar.state.setState({ permission: 'granted' });
  reminderId = await app.addReminder({ title: 'Filter', notes: 'Cartridge B' });
});

test('the permission alone writes nothing', async () => {
  expect(await refreshAndListEvents()).toEqual([]);
});

describe('with a target calendar', () => {
  beforeEach(async () => {
    await updateSettings(app.context, { calendarId: 'personal' });
    await app.refresh();
  });

  test('an event holds the title and the date but no notes', async () => {
    expect(await listEvents()).toEqual([FILTER_EVENT]);
    expect(JSON.stringify(calendar.state.getState())).not.toContain('Cartridge');
  });

  test('a new reminder with the same title and date gets its own event', async () => {
    await app.addReminder({ title: 'Filter' });

    expect(await listEvents()).toEqual([FILTER_EVENT, FILTER_EVENT]);
  });

  test('the event follows a new title', async () => {
    await changeReminder(app.context, reminderId, (reminder) => ({ ...reminder, title: 'Jug' }));

    expect(await listEvents()).toEqual(['personal 2027-01-11 ↻ Jug']);
  });

  test('the event follows Done', async () => {
    await completeReminder(app.context, reminderId);

    expect(await listEvents()).toEqual(['personal 2027-02-11 ↻ Filter']);
  });

  test.each([pauseReminder, archiveReminder, trashReminder])('%p removes the event', async (deactivateReminder) => {
    await deactivateReminder(app.context, reminderId);

    expect(await listEvents()).toEqual([]);
  });

  test('an unchanged relaunch writes nothing', async () => {
    const { writeCount } = calendar.state.getState();

    await app.stop();
    await launchTestApp(app.services);

    expect(calendar.state.getState().writeCount).toBe(writeCount);
  });

  test('a reminder ten years ahead gets one event', async () => {
    await app.addReminder({ title: 'Passport', schedule: { anchorDate: '2037-01-11' } });

    expect(await refreshAndListEvents()).toEqual([FILTER_EVENT, 'personal 2037-01-11 ↻ Passport']);
  });

  test('an event that the user deleted returns', async () => {
    calendar.state.setState({ events: [] });

    expect(await refreshAndListEvents()).toEqual([FILTER_EVENT]);
  });

  test('an event that the user changed is reset, and the reminder is not', async () => {
    editEvents({ title: 'Mine', date: '2026-12-20' });

    expect(await refreshAndListEvents()).toEqual([FILTER_EVENT]);
    expect(app.getReminder(reminderId)).toMatchObject({ title: 'Filter', nextDue: '2027-01-11' });
  });

  test('an event whose identifier changed is not duplicated', async () => {
    editEvents({ id: 'resynced' });

    await completeReminder(app.context, reminderId);

    expect(await listEvents()).toEqual(['personal 2027-02-11 ↻ Filter']);
  });

  test('an event whose link was lost in a crash is not duplicated', async () => {
    await app.context.database.runExclusive((session) => deleteEventLink(session, reminderId));

    expect(await refreshAndListEvents()).toEqual([FILTER_EVENT]);
  });

  test('another target takes over the events', async () => {
    await updateSettings(app.context, { calendarId: 'family' });

    expect(await listEvents()).toEqual(['family 2027-01-11 ↻ Filter']);
  });

  test('turning sync off removes its events and keeps those of the user', async () => {
    calendar.addEvent({ calendarId: 'personal', title: 'Filter', date: '2027-01-11' });

    await updateSettings(app.context, { calendarId: null });

    expect(await listEvents()).toEqual(['personal 2027-01-11 Filter']);
  });

  test('events that could not be removed without the permission go when it returns', async () => {
    calendar.state.setState({ permission: 'denied' });
    await updateSettings(app.context, { calendarId: null });
    await app.refresh();

    calendar.state.setState({ permission: 'granted' });

    expect(await refreshAndListEvents()).toEqual([]);
  });

  test('a deleted calendar is reported, and no other is written to', async () => {
    calendar.removeCalendar('personal');

    expect(await refreshAndListEvents()).toEqual([]);
    expect(getSyncStatus()).toBe('unavailable');
  });

  test('a new target works after the calendar was deleted', async () => {
    calendar.removeCalendar('personal');

    await updateSettings(app.context, { calendarId: 'family' });

    expect(await listEvents()).toEqual(['family 2027-01-11 ↻ Filter']);
  });

  test('a failure is reported and a retry catches up', async () => {
    calendar.state.setState({ isFailing: true });
    await completeReminder(app.context, reminderId);
    await app.refresh();
    expect(getSyncStatus()).toBe('failed');

    calendar.state.setState({ isFailing: false });
    retryCalendarSync(app.context);

    expect(await listEvents()).toEqual(['personal 2027-02-11 ↻ Filter']);
  });

  test('a birthday that the app wrote is not offered for import', async () => {
    await createPerson(app.context, {
      ...EMPTY_PERSON_DRAFT,
      title: 'Mara',
      birthDateInput: { day: '5', month: '5', year: '' },
    });

    expect(await listEvents()).toContain('personal 2027-05-05 ↻ Birthday: Mara');
    expect(await loadBirthdayCandidates(app.context)).toEqual([]);
  });

  test('an imported birthday is not written back', async () => {
    await importBirthdays(app.context, [{ eventId: 'contact', name: 'Anna', birthDate: '2000-08-02' }]);

    expect(await listEvents()).toEqual([FILTER_EVENT]);
  });
});
