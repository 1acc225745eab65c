import { addDays, addMonths, countDaysBetween, getMonthEnd, getWeekday, isLocalDate, isLocalTime } from './localDate';

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-03-31', -1, '2027-02-28'],
  ['2027-11-30', 3, '2028-02-29'],
])('addMonths clamps %s plus %i months to %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('addDays reaches a date that a time zone skipped', () => {
  expect(addDays('1994-12-30', 1)).toBe('1994-12-31');
});

test('countDaysBetween counts whole days across a DST change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test('getWeekday numbers Sunday as 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});

test('getMonthEnd knows leap years', () => {
  expect(getMonthEnd('2028-02-03')).toBe('2028-02-29');
});

test.each(['2027-02-30', '2027-13-01', '27-01-01', '2027-1-1', ''])('isLocalDate rejects "%s"', (value) => {
  expect(isLocalDate(value)).toBe(false);
});

test.each(['24:00', '9:00', '09:60'])('isLocalTime rejects "%s"', (value) => {
  expect(isLocalTime(value)).toBe(false);
});
