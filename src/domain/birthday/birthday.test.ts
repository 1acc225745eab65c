import { parseBirthDate } from './birthDate';
import { getNextLeapDay } from './calendarImport';
import { parseBirthdayTitle } from './eventTitle';
import { computeNextBirthday } from './nextBirthday';
import { getUpcomingBirthday } from './upcomingBirthdays';
import { buildReminder } from '../../../test/builders';

describe('computeNextBirthday', () => {
  test.each([
    ['before the birthday', '1984-09-20', '2027-09-19', { date: '2027-09-20', age: 43 }],
    ['on the birthday', '1984-09-20', '2027-09-20', { date: '2027-09-20', age: 43 }],
    ['after the birthday', '1984-09-20', '2027-09-21', { date: '2028-09-20', age: 44 }],
    ['for 29 February in a common year', '2012-02-29', '2027-01-11', { date: '2027-02-28', age: 15 }],
    ['for 29 February in a leap year', '2012-02-29', '2027-03-01', { date: '2028-02-29', age: 16 }],
  ])('%s', (_name, birthDate, today, expected) => {
    expect(computeNextBirthday({ birthDate, yearKnown: true, today })).toEqual(expected);
  });

  test('an unknown year gives no age', () => {
    expect(computeNextBirthday({ birthDate: '2000-07-01', yearKnown: false, today: '2027-01-11' }).age).toBeNull();
  });
});

describe('parseBirthDate', () => {
  test('29 February is valid without a year', () => {
    expect(parseBirthDate({ day: '29', month: '2', year: '' }, '2027-01-11')).toEqual({
      status: 'valid',
      value: { birthDate: '2000-02-29', yearKnown: false },
    });
  });

  test.each([
    ['', '5', '', 'dateMissing'],
    ['31', '4', '', 'dateInvalid'],
    ['1', '13', '1990', 'dateInvalid'],
    ['0', '5', '', 'dateInvalid'],
    ['5', '5', '90', 'yearInvalid'],
    ['5', '5', '1899', 'yearInvalid'],
    ['29', '2', '1990', 'notLeapYear'],
    ['12', '1', '2027', 'dateInFuture'],
  ])('day "%s", month "%s" and year "%s" give %s', (day, month, year, error) => {
    expect(parseBirthDate({ day, month, year }, '2027-01-11')).toEqual({ status: 'invalid', error });
  });
});

describe('getUpcomingBirthday', () => {
  const person = {
    birthDate: '1990-05-05',
    yearKnown: true,
    giftLeadDays: 7,
    giftDoneFor: '2026-05-05',
    calendarEventId: null,
  };
  const reminder = buildReminder({ kind: 'birthday', person });

  test.each([
    ['2026-05-01', 'done'],
    ['2027-04-27', 'notYetDue'],
    ['2027-04-28', 'due'],
  ])('on %s the gift is %s', (today, expected) => {
    expect(getUpcomingBirthday(reminder, person, today).giftStatus).toBe(expected);
  });

  test.each([
    ['2027-05-05', null],
    ['2027-05-06', { date: '2027-05-05', age: 37 }],
    ['2028-01-01', null],
  ])('on %s the passed birthday is %j', (today, expected) => {
    expect(getUpcomingBirthday(reminder, person, today).passedBirthday).toEqual(expected);
  });
});

describe('parseBirthdayTitle', () => {
  test.each([
    ['Anna Berg’s Birthday', 'Anna Berg'],
    ["Anna's 30th birthday", 'Anna'],
    ["James' birthday", 'James'],
    ['James bday', 'James'],
    ['Birthday: Anna (1990)', 'Anna'],
    ['Anna - Birthday', 'Anna'],
    ['Anna hat Geburtstag!', 'Anna'],
    ['Geburtstag von Jürgen', 'Jürgen'],
    ['60. Geburtstag Oma', 'Oma'],
    ['Annas Geburtstag', 'Anna'],
    ['Jonas Geburtstag', 'Jonas'],
    ['Markus’ 40. Geburtstag', 'Markus'],
    ['Max Muster (30. Geburtstag)', 'Max Muster'],
    ['🎂 Yusuf', 'Yusuf'],
  ])('"%s" names %s', (title, expected) => {
    expect(parseBirthdayTitle(title, false)).toBe(expected);
  });

  test.each(['Birthday party at Kim’s', 'Geburtstag feiern', 'Geburtstagsfeier Anna', 'Birthday', 'Dentist', ''])(
    '"%s" is no birthday',
    (title) => {
      expect(parseBirthdayTitle(title, false)).toBeNull();
    },
  );

  test('a bare name counts in a birthday calendar', () => {
    expect(parseBirthdayTitle('Anna Berg', true)).toBe('Anna Berg');
  });

  test.each(['Anna’s anniversary', 'Happy birthday!'])('"%s" in a birthday calendar is no person', (title) => {
    expect(parseBirthdayTitle(title, true)).toBeNull();
  });
});

test.each([
  ['2028-02-29', '2028-02-29'],
  ['2028-03-01', '2032-02-29'],
  ['2097-01-01', '2104-02-29'],
])('the next leap day from %s is %s', (today, expected) => {
  expect(getNextLeapDay(today)).toBe(expected);
});
