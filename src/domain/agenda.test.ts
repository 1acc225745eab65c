import { buildAgenda, buildSearchAgenda, countDueReminders } from './agenda';
import { buildReminder, TODAY } from '../../test/builders';

function findSection(agenda) {
  return Object.keys(agenda).find((section) => agenda[section].length > 0);
}

function buildBirthday(birthDate: string) {
  const person = { birthDate, yearKnown: true, giftLeadDays: 0, giftDoneFor: null, calendarEventId: null };
  return buildReminder({ kind: 'birthday', person, nextDue: '2026-01-01' });
}

test.each([
  ['2027-01-10', 'overdue'],
  ['2027-01-11', 'today'],
  ['2027-01-18', 'next7Days'],
  ['2027-01-19', 'later'],
])('a reminder due %s is listed under %s', (nextDue, expected) => {
  expect(findSection(buildAgenda([buildReminder({ nextDue })], TODAY))).toBe(expected);
});

test('a snoozed reminder is listed under tomorrow and keeps its due date', () => {
  const snoozed = buildReminder({ nextDue: '2027-01-05', snoozedUntil: '2027-01-12' });

  expect(buildAgenda([snoozed], TODAY).next7Days).toMatchObject([{ dueDate: '2027-01-05', listedDate: '2027-01-12' }]);
});

test('a passed snooze no longer moves the reminder', () => {
  expect(findSection(buildAgenda([buildReminder({ nextDue: '2027-01-05', snoozedUntil: '2027-01-10' })], TODAY))).toBe(
    'overdue',
  );
});

test('reminders of one day are ordered by time', () => {
  const reminders = [buildReminder({ notifyTime: '19:00' }), buildReminder({ notifyTime: '07:00' })];

  expect(buildAgenda(reminders, TODAY).today.map(({ reminder }) => reminder.notifyTime)).toEqual(['07:00', '19:00']);
});

test('a birthday is listed only when it is near', () => {
  const agenda = buildAgenda([buildBirthday('1990-01-14'), buildBirthday('1990-05-05')], TODAY);

  expect(Object.values(agenda).flat()).toMatchObject([{ dueDate: '2027-01-14' }]);
});

test('a paused reminder is not listed', () => {
  expect(findSection(buildAgenda([buildReminder({ state: 'paused' })], TODAY))).toBeUndefined();
});

test('search results list a paused reminder as inactive', () => {
  expect(findSection(buildSearchAgenda([buildReminder({ state: 'paused' })], TODAY))).toBe('inactive');
});

test('the due count leaves out snoozed and future reminders', () => {
  const reminders = [
    buildReminder(),
    buildReminder({ snoozedUntil: '2027-01-12' }),
    buildReminder({ nextDue: '2027-01-12' }),
  ];

  expect(countDueReminders(reminders, TODAY)).toBe(1);
});

test('the due count leaves out a snoozed birthday that has passed and is no longer listed', () => {
  expect(countDueReminders([{ ...buildBirthday('1990-01-10'), snoozedUntil: TODAY }], TODAY)).toBe(0);
});
