import { importBirthdays, loadBirthdayCandidates } from './importBirthdays';
import { createPerson, editPerson } from './savePerson';
import { startTestApp, type TestApp } from '../../../test/testApp';
import { EMPTY_PERSON_DRAFT, type PersonDraft } from '../../domain/birthday/personDraft';
import { getDueDate } from '../../domain/reminder';
import { pauseReminder, resumeReminder } from '../reminders/changeReminder';
import { completeReminder, recordGift } from '../reminders/completeReminder';

const MARA: PersonDraft = {
  ...EMPTY_PERSON_DRAFT,
  title: 'Mara Weiß',
  giftLeadDays: 7,
  birthDateInput: { day: '5', month: '5', year: '1990' },
};

let app: TestApp;

const addPerson = async (draft = MARA) => (await createPerson(app.context, draft)).result;
const listReminders = () => [...app.context.store.getState().reminders.values()];
const importAll = async () => (await importBirthdays(app.context, await loadBirthdayCandidates(app.context))).result;

beforeEach(async () => {
  app = await startTestApp({ date: '2027-01-11' });
});

describe('a person', () => {
  test('is announced by the gift reminder and on the day', async () => {
    await addPerson();

    expect((await app.listPendingTimes()).slice(0, 2)).toEqual(['2027-04-28 09:00', '2027-05-05 09:00']);
  });

  test('keeps the birthday notification after the gift is recorded', async () => {
    await recordGift(app.context, await addPerson());

    expect((await app.listPendingTimes())[0]).toBe('2027-05-05 09:00');
  });

  test('keeps the birthday notification after Done while the gift is due', async () => {
    const reminderId = await addPerson();
    app.services.clock.setLocalTime('2027-04-29');

    await completeReminder(app.context, reminderId);

    expect(app.getReminder(reminderId).person.giftDoneFor).toBe('2027-05-05');
    expect((await app.listPendingTimes())[0]).toBe('2027-05-05 09:00');
  });

  test('keeps the notifications of next year after a second Done on the day', async () => {
    const reminderId = await addPerson();
    app.services.clock.setLocalTime('2027-05-05');
    await completeReminder(app.context, reminderId);

    await completeReminder(app.context, reminderId);

    expect((await app.listPendingTimes()).slice(0, 2)).toEqual(['2028-04-28 09:00', '2028-05-05 09:00']);
  });

  test('is announced again after a pause that spanned a birthday', async () => {
    const reminderId = await addPerson();
    await pauseReminder(app.context, reminderId);
    app.services.clock.setLocalTime('2027-06-01');

    await resumeReminder(app.context, reminderId);

    expect((await app.listPendingTimes()).slice(0, 2)).toEqual(['2028-04-28 09:00', '2028-05-05 09:00']);
  });

  test('advances to the next year without Done', async () => {
    expect(getDueDate(app.getReminder(await addPerson()), '2027-05-06')).toBe('2028-05-05');
  });

  test('with an impossible date is refused', async () => {
    const draft = { ...MARA, birthDateInput: { day: '31', month: '2', year: '' } };

    await expect(addPerson(draft)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('is due this year after the birth date is moved earlier', async () => {
    const reminderId = await addPerson();
    const draft = { ...MARA, birthDateInput: { day: '5', month: '3', year: '1990' } };

    await editPerson(app.context, { reminderId, initialDraft: MARA, draft });

    expect(getDueDate(app.getReminder(reminderId), '2027-01-11')).toBe('2027-03-05');
  });

  test('stays done after only the birth year is edited', async () => {
    const reminderId = await addPerson();
    app.services.clock.setLocalTime('2027-05-05');
    await completeReminder(app.context, reminderId);
    const draft = { ...MARA, birthDateInput: { day: '5', month: '5', year: '1991' } };

    await editPerson(app.context, { reminderId, initialDraft: MARA, draft });

    expect(getDueDate(app.getReminder(reminderId), '2027-01-11')).toBe('2028-05-05');
  });
});

describe('the calendar import', () => {
  const addBirthdayEvent = (title: string, date: string, calendarId = 'contacts') =>
    app.services.calendar.addEvent({ calendarId, title, date, isYearly: true });

  beforeEach(() => app.services.calendar.state.setState({ permission: 'granted' }));

  test('finds English and German birthdays in every calendar, and no other events', async () => {
    app.services.calendar.loadSampleEvents();

    const names = (await loadBirthdayCandidates(app.context)).map(({ name }) => name);

    expect(names).toEqual(['Oma Helga', 'Nora Lindqvist', 'Onkel Theo', 'Ben Okafor', 'Sofia Marino', 'Emma', 'Yusuf']);
  });

  test('ignores a public holiday', async () => {
    app.services.calendar.addEvent({ calendarId: 'holidays', title: 'King’s Birthday', date: '2027-06-14' });

    expect(await importAll()).toBe(0);
  });

  test('does not take the year of the event as the birth year', async () => {
    addBirthdayEvent('Anna’s birthday', '2019-08-02');

    await importAll();

    expect(listReminders()).toMatchObject([{ title: 'Anna', nextDue: '2027-08-02', person: { yearKnown: false } }]);
  });

  test('keeps 29 February when a common year shows it on the 28th', async () => {
    app.services.calendar.addEvent({ calendarId: 'contacts', title: 'Ben', date: '2027-02-28' });
    addBirthdayEvent('Ben', '2020-02-29');

    await importAll();

    expect(listReminders()).toMatchObject([{ person: { birthDate: '2000-02-29' } }]);
  });

  test('gives one person for an event that was renamed between two imports', async () => {
    const id = addBirthdayEvent('Anna Berg’s birthday', '2019-08-02');
    await importAll();
    app.services.calendar.state.setState({ events: [] });
    app.services.calendar.addEvent({ id, calendarId: 'contacts', title: 'Anna Lind', date: '2027-08-02' });

    expect(await importAll()).toBe(0);
  });

  test('recognises an existing person in another name order', async () => {
    await addPerson();
    addBirthdayEvent('Weiss, Mara', '2020-05-05');

    expect(await importAll()).toBe(0);
  });

  test('gives one person for a birthday in two calendars', async () => {
    addBirthdayEvent('Anna’s birthday', '2019-08-02');
    addBirthdayEvent('Geburtstag Anna', '2019-08-02', 'family');

    expect(await importAll()).toBe(1);
  });
});
