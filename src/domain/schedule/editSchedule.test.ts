import { changeFirstDate, changeSchedule } from './editSchedule';
import { buildSchedule, TODAY } from '../../../test/builders';

const everyOtherMonday = changeSchedule(buildSchedule(), { scheduleType: 'everyOtherWeekday' }, TODAY);

test('a weekday type takes its weekday from the first date', () => {
  expect(everyOtherMonday).toMatchObject({ weekday: 1, anchorDate: TODAY });
});

test('a new weekday moves the first date to the nearest such day', () => {
  expect(changeSchedule(everyOtherMonday, { weekday: 4 }, TODAY).anchorDate).toBe('2027-01-14');
});

test('leaving a weekday type drops its interval and anchor mode', () => {
  expect(changeSchedule(everyOtherMonday, { scheduleType: 'everyNMonths' }, TODAY)).toEqual(buildSchedule());
});

test('a first date on another weekday changes the weekday', () => {
  expect(changeFirstDate(everyOtherMonday, '2027-01-20')).toMatchObject({ weekday: 3, anchorDate: '2027-01-20' });
});

test('a first date that is the last Friday keeps "last" although it is also the fourth', () => {
  const lastFriday = buildSchedule({ scheduleType: 'nthWeekdayOfMonth', weekday: 5, nth: -1 });

  expect(changeFirstDate(lastFriday, '2027-02-26').nth).toBe(-1);
});
