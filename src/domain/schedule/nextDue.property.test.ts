import fc from 'fast-check';

import { addDays, countDaysBetween, countMonthsBetween, getDateParts, getMonthEnd, getWeekday } from '../localDate';
import { alignAnchorDate } from './editSchedule';
import { computeNextDue } from './nextDue';
import { normalizeSchedule, NTH_VALUES, SCHEDULE_TYPES, type Schedule } from './schedule';

const RUN_OPTIONS = { seed: 20270111, numRuns: 300 };

const dateArbitrary = fc.integer({ min: 0, max: 3000 }).map((dayCount) => addDays('2023-01-01', dayCount));

const fixedScheduleArbitrary = fc
  .record({
    scheduleType: fc.constantFrom(...SCHEDULE_TYPES.filter((type) => type !== 'once')),
    interval: fc.integer({ min: 1, max: 5 }),
    anchorMode: fc.constant('fixed'),
    anchorDate: dateArbitrary,
    weekday: fc.integer({ min: 1, max: 7 }),
    nth: fc.constantFrom(...NTH_VALUES),
    isLastDayOfMonth: fc.boolean(),
  })
  .map((schedule) => alignAnchorDate(normalizeSchedule(schedule)));

/** Decides membership for one day, without the index arithmetic of the implementation. */
function isScheduleDate(schedule: Schedule, date: string) {
  const { scheduleType, interval, anchorDate, weekday, nth, isLastDayOfMonth } = schedule;
  const dayStep = { everyNDays: interval, everyNWeeks: interval * 7, everyOtherWeekday: 14 }[scheduleType];
  if (dayStep) return countDaysBetween(anchorDate, date) % dayStep === 0;
  if (countMonthsBetween(anchorDate, date) % (scheduleType === 'yearly' ? interval * 12 : interval) !== 0) return false;

  const { day } = getDateParts(date);
  const lastDay = getDateParts(getMonthEnd(date)).day;
  if (scheduleType !== 'nthWeekdayOfMonth')
    return day === Math.min(lastDay, isLastDayOfMonth ? 31 : getDateParts(anchorDate).day);
  return getWeekday(date) === weekday && (nth === -1 ? day + 7 > lastDay : Math.ceil(day / 7) === nth);
}

test('a fixed schedule gives the date that a day-by-day search finds', () => {
  const property = fc.property(fixedScheduleArbitrary, dateArbitrary, (schedule, today) => {
    let expected = addDays(today > schedule.anchorDate ? today : schedule.anchorDate, 1);
    while (!isScheduleDate(schedule, expected)) expected = addDays(expected, 1);

    expect(computeNextDue({ schedule, nextDue: schedule.anchorDate, doneOn: today, today })).toBe(expected);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('a seasonal schedule gives no date outside its months', () => {
  const monthsArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 12 }), { minLength: 1 });
  const modeArbitrary = fc.constantFrom('fixed', 'completion');
  const property = fc.property(
    fixedScheduleArbitrary,
    monthsArbitrary,
    modeArbitrary,
    dateArbitrary,
    (base, activeMonths, anchorMode, today) => {
      const date = computeNextDue({
        schedule: { ...base, activeMonths, anchorMode },
        nextDue: base.anchorDate,
        doneOn: today,
        today,
      });
      fc.pre(date !== null);

      expect(activeMonths).toContain(getDateParts(date).month);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});
