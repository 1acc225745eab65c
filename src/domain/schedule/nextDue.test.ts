import { computeFirstDue, computeNextDue, computeResumedDue, listUpcomingDates } from './nextDue';
import type { Schedule } from './schedule';
import { buildSchedule } from '../../../test/builders';

function completeOn(doneOn: string, fields: Partial<Schedule>) {
  const schedule = buildSchedule(fields);
  return computeNextDue({ schedule, nextDue: schedule.anchorDate, doneOn, today: doneOn });
}

function listDates(fields: Partial<Schedule>, count = 3) {
  const schedule = buildSchedule({ anchorMode: 'fixed', ...fields });
  return listUpcomingDates(schedule, computeFirstDue(schedule), count);
}

describe('from completion', () => {
  test.each([
    ['everyNDays', '2027-03-13'],
    ['everyNWeeks', '2027-03-31'],
    ['everyNMonths', '2027-06-10'],
    ['yearly', '2030-03-10'],
  ])('%s adds three intervals to the completion day', (scheduleType, expected) => {
    expect(completeOn('2027-03-10', { scheduleType, interval: 3, anchorDate: '2027-03-01' })).toBe(expected);
  });

  test('a result outside the season moves to the first of the next active month', () => {
    expect(completeOn('2027-09-20', { activeMonths: [4, 5, 6, 7, 8, 9] })).toBe('2028-04-01');
  });

  test('a result after the end date finishes the schedule', () => {
    expect(completeOn('2027-01-11', { endDate: '2027-02-10' })).toBeNull();
  });

  test('a result on the end date is still due', () => {
    expect(completeOn('2027-01-11', { endDate: '2027-02-11' })).toBe('2027-02-11');
  });
});

describe('fixed', () => {
  test('monthly from the 31st returns to the 31st', () => {
    expect(listDates({ anchorDate: '2027-01-31' })).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  test('yearly from 29 February returns to the 29th in a leap year', () => {
    expect(listDates({ scheduleType: 'yearly', anchorDate: '2028-02-29' }, 5).slice(3)).toEqual([
      '2031-02-28',
      '2032-02-29',
    ]);
  });

  test('missed dates are passed over', () => {
    expect(completeOn('2027-06-20', { anchorMode: 'fixed', anchorDate: '2027-01-15' })).toBe('2027-07-15');
  });

  test('an early completion advances past the pending date', () => {
    expect(completeOn('2027-01-02', { anchorMode: 'fixed', anchorDate: '2027-01-15' })).toBe('2027-02-15');
  });

  test('"last day" follows the length of each month', () => {
    expect(listDates({ anchorDate: '2027-02-10', isLastDayOfMonth: true })).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test('a season keeps the rhythm of the anchor date', () => {
    const fields = { scheduleType: 'everyNWeeks', interval: 2, anchorDate: '2027-10-25', activeMonths: [4, 10] };

    expect(listDates(fields, 2)).toEqual(['2027-10-25', '2028-04-10']);
  });

  test('a season that the schedule never reaches has no date', () => {
    expect(listDates({ scheduleType: 'yearly', anchorDate: '2027-01-11', activeMonths: [6] })).toEqual([]);
  });
});

describe('weekday schedules', () => {
  test('every other weekday keeps its weekday even when the anchor mode is completion', () => {
    expect(completeOn('2027-01-14', { scheduleType: 'everyOtherWeekday', weekday: 1 })).toBe('2027-01-25');
  });

  test('the last Friday is the fourth or the fifth', () => {
    expect(listDates({ scheduleType: 'nthWeekdayOfMonth', weekday: 5, nth: -1 })).toEqual([
      '2027-01-29',
      '2027-02-26',
      '2027-03-26',
    ]);
  });

  test('the nth weekday honours an interval in months', () => {
    expect(listDates({ scheduleType: 'nthWeekdayOfMonth', weekday: 1, nth: 2, interval: 3 })).toEqual([
      '2027-01-11',
      '2027-04-12',
      '2027-07-12',
    ]);
  });
});

test('a one-off is finished when done', () => {
  expect(completeOn('2027-01-11', { scheduleType: 'once' })).toBeNull();
});

describe('resuming on 11 March', () => {
  test.each([
    [{ anchorMode: 'fixed' }, '2027-03-11'],
    [{ anchorMode: 'completion' }, '2027-04-11'],
    [{ scheduleType: 'once' }, '2027-03-11'],
  ])('%j with a passed date is due on %s', (fields, expected) => {
    expect(computeResumedDue(buildSchedule(fields), '2027-01-11', '2027-03-11')).toBe(expected);
  });

  test('a date that has not passed is kept', () => {
    expect(computeResumedDue(buildSchedule(), '2027-03-20', '2027-03-11')).toBe('2027-03-20');
  });
});
