import fc from 'fast-check';

import { computeNotificationPlan, type PlanInput } from './plan';
import { buildReminder, TODAY } from '../../../test/builders';
import { createNamedTimeZone } from '../../../test/fakes/fakeClock';
import { addDays, createTime } from '../localDate';
import { REMINDER_STATES, type Reminder } from '../reminder';

const BERLIN = createNamedTimeZone(() => 'Europe/Berlin');
const FORTNIGHTLY = { scheduleType: 'everyOtherWeekday', anchorDate: '2027-01-07' } as const;

function getInstant(date: string, time = '08:00') {
  return BERLIN.getInstant({ date, time });
}

function computePlan(reminders: Reminder[], input: Partial<PlanInput> = {}) {
  const defaults = { now: getInstant(TODAY), timeZone: BERLIN, isNaggingEnabled: true, isSummaryEnabled: false };
  return computeNotificationPlan({ reminders, ...defaults, ...input });
}

function listTimes(reminders: Reminder[], input?: Partial<PlanInput>) {
  return computePlan(reminders, input).notifications.map(({ date, time }) => `${date} ${time}`);
}

function buildOneOff(anchorDate: string, fields: Partial<Reminder> = {}) {
  return buildReminder({ ...fields, schedule: { scheduleType: 'once', anchorDate } });
}

function buildSuccessiveOneOffs(count: number) {
  return Array.from({ length: count }, (_, index) => buildOneOff(addDays(TODAY, index)));
}

function buildBirthday(birthDate: string, giftLeadDays: number, fields: Partial<Reminder> = {}) {
  const person = { birthDate, yearKnown: true, giftLeadDays, giftDoneFor: null, calendarEventId: null };
  return buildReminder({ kind: 'birthday', person, ...fields });
}

describe('occurrences', () => {
  test('a fixed schedule left unticked plans its next three dates', () => {
    expect(listTimes([buildReminder({ schedule: FORTNIGHTLY })])).toEqual([
      '2027-01-21 09:00',
      '2027-02-04 09:00',
      '2027-02-18 09:00',
    ]);
  });

  test('the last planned date of a continuing schedule asks to open the app and ends the coverage', () => {
    const plan = computePlan([buildReminder({ schedule: FORTNIGHTLY })]);

    expect(plan.notifications.map(({ asksToOpenApp }) => asksToOpenApp)).toEqual([false, false, true]);
    expect(plan.coveredUntil).toBe('2027-02-18');
  });

  test('a schedule from completion plans one date', () => {
    expect(listTimes([buildReminder()])).toEqual(['2027-01-11 09:00']);
  });

  test('a past instant is not planned', () => {
    expect(listTimes([buildReminder({ leadDays: 2 })], { now: getInstant(TODAY, '09:00') })).toEqual([]);
  });

  test.each(['paused', 'archived', 'trashed'] as const)('a %s reminder plans nothing', (state) => {
    expect(listTimes([buildReminder({ state })])).toEqual([]);
  });

  test('a snooze on the due day collapses into the due notification', () => {
    const plan = computePlan([buildOneOff('2027-01-12', { snoozedUntil: '2027-01-12' })]);

    expect(plan.notifications).toMatchObject([{ kind: 'due', date: '2027-01-12' }]);
  });

  test('snoozing an early notice keeps the due-day notification', () => {
    const reminder = buildOneOff('2027-01-14', { leadDays: 3, snoozedUntil: '2027-01-12' });

    expect(listTimes([reminder])).toEqual(['2027-01-12 09:00', '2027-01-14 09:00']);
  });

  test('a snoozed gift notice is a gift notice again', () => {
    const plan = computePlan([buildBirthday('1990-01-18', 7, { snoozedUntil: '2027-01-12' })]);

    expect(plan.notifications[0]).toMatchObject({ kind: 'gift', date: '2027-01-12' });
  });

  test('a birthday snoozed on its day still refers to that year', () => {
    const plan = computePlan([buildBirthday('1990-01-10', 0, { nextDue: '2027-01-10', snoozedUntil: TODAY })]);

    expect(plan.notifications[0]).toMatchObject({ kind: 'snooze', occurrenceDate: '2027-01-10' });
  });
});

describe('nagging', () => {
  const listTimesOn = (date: string, reminder: Reminder) =>
    listTimes([reminder]).filter((time) => time.startsWith(date));

  test('stops at twelve notifications a day, the first included', () => {
    const times = listTimesOn(TODAY, buildReminder({ nagMinutes: 15 }));

    expect([times.length, times.at(0), times.at(-1)]).toEqual([12, '2027-01-11 09:00', '2027-01-11 11:45']);
  });

  test('stops at midnight and restarts at the notification time', () => {
    expect(listTimes([buildReminder({ nagMinutes: 120, notifyTime: '20:00' })]).slice(0, 3)).toEqual([
      '2027-01-11 20:00',
      '2027-01-11 22:00',
      '2027-01-12 20:00',
    ]);
  });

  test('does not follow an early notice', () => {
    expect(listTimesOn(TODAY, buildOneOff('2027-01-13', { leadDays: 2, nagMinutes: 15 }))).toHaveLength(1);
  });

  test('is suspended by a snooze', () => {
    expect(listTimes([buildReminder({ nagMinutes: 15, snoozedUntil: '2027-01-12' })])[0]).toBe('2027-01-12 09:00');
  });

  test('ends with the day of a birthday', () => {
    expect(listTimesOn('2027-01-12', buildBirthday('1990-01-11', 0, { nagMinutes: 240 }))).toEqual([]);
  });

  test('takes at most 24 slots, so that other reminders keep theirs', () => {
    const naggers = Array.from({ length: 6 }, () => buildReminder({ nagMinutes: 15 }));

    const { notifications } = computePlan([...naggers, ...buildSuccessiveOneOffs(30)]);

    expect(notifications.filter(({ kind }) => kind === 'nag')).toHaveLength(24);
    expect(notifications.filter(({ kind }) => kind === 'due')).toHaveLength(36);
  });

  test('is off without Plus', () => {
    expect(listTimes([buildReminder({ nagMinutes: 15 })], { isNaggingEnabled: false })).toEqual(['2027-01-11 09:00']);
  });
});

describe('the limit of 64', () => {
  test('a cut plan asks to open the app in its last notification only', () => {
    const plan = computePlan(buildSuccessiveOneOffs(70));

    expect(plan.notifications.filter(({ asksToOpenApp }) => asksToOpenApp)).toEqual([plan.notifications[63]]);
    expect(plan.coveredUntil).toBe(addDays(TODAY, 63));
  });

  test('exactly 64 notifications are a complete plan', () => {
    expect(computePlan(buildSuccessiveOneOffs(64)).coveredUntil).toBeNull();
  });
});

describe('the overdue summary', () => {
  test('is one shared notification on each of four Saturdays', () => {
    expect(listTimes([buildOneOff('2027-01-01'), buildOneOff('2027-01-02')], { isSummaryEnabled: true })).toEqual([
      '2027-01-16 10:00',
      '2027-01-23 10:00',
      '2027-01-30 10:00',
      '2027-02-06 10:00',
    ]);
  });

  test('starts after the first due date', () => {
    expect(listTimes([buildOneOff('2027-01-30')], { isSummaryEnabled: true })).toEqual([
      '2027-01-30 09:00',
      '2027-02-06 10:00',
    ]);
  });
});

test('the first notification of each of the next three days carries that day’s badge count', () => {
  const { notifications } = computePlan(buildSuccessiveOneOffs(5));

  expect(notifications.map(({ badgeCount }) => badgeCount)).toEqual([undefined, 2, 3, 4, undefined]);
});

describe('for any reminders and time', () => {
  /** The dates surround the start of summer time on 28 March. */
  const dates = fc.integer({ min: -40, max: 90 }).map((dayCount) => addDays('2027-03-20', dayCount));
  const times = fc.integer({ min: 0, max: 47 }).map((halfHours) => createTime(halfHours * 30));
  const reminders = fc
    .record({
      schedule: fc.record({
        scheduleType: fc.constantFrom('once', 'everyNDays', 'everyNWeeks', 'everyNMonths', 'everyOtherWeekday'),
        interval: fc.integer({ min: 1, max: 4 }),
        anchorMode: fc.constantFrom('fixed', 'completion'),
        anchorDate: dates,
      }),
      state: fc.constantFrom('active', 'active', 'active', ...REMINDER_STATES),
      notifyTime: times,
      leadDays: fc.constantFrom(0, 0, 1, 7, 60),
      nagMinutes: fc.constantFrom(null, null, null, 15, 240),
      snoozedUntil: fc.constantFrom(null, null, null, '2027-03-21'),
    })
    .map(buildReminder);
  const inputs = fc.record({
    reminders: fc.array(reminders, { maxLength: 50, size: 'max' }),
    now: fc.tuple(fc.integer({ min: 20, max: 29 }), times).map(([day, time]) => getInstant(`2027-03-${day}`, time)),
    isSummaryEnabled: fc.boolean(),
  });

  function checkProperty(property: (input: { reminders: Reminder[]; now: number }) => void) {
    fc.assert(fc.property(inputs, property), { seed: 20_270_111, numRuns: 80 });
  }

  function listKeys(input: Partial<PlanInput> & { reminders: Reminder[] }) {
    const { notifications } = computePlan(input.reminders, input);
    return notifications.map(({ reminder, fireAt }) => `${reminder?.id} ${fireAt}`);
  }

  test('the plan is ordered, in the future and within its limits', () => {
    checkProperty((input) => {
      const { notifications } = computePlan(input.reminders, input);
      const instants = notifications.map(({ fireAt }) => fireAt);
      expect(instants).toEqual(
        instants.filter((instant) => instant > input.now).sort((first, second) => first - second),
      );
      expect(instants.length).toBeLessThanOrEqual(64);
      expect(notifications.filter(({ kind }) => kind === 'nag').length).toBeLessThanOrEqual(24);
    });
  });

  test('no reminder notifies twice at one instant', () => {
    checkProperty((input) => expect(listKeys(input)).toEqual([...new Set(listKeys(input))]));
  });

  test('the plan is the start of the unlimited plan', () => {
    checkProperty((input) => expect(listKeys(input)).toEqual(listKeys({ ...input, capacity: 10_000 }).slice(0, 64)));
  });

  test('the order of the reminders makes no difference', () => {
    checkProperty((input) =>
      expect(listKeys({ ...input, reminders: [...input.reminders].reverse() })).toEqual(listKeys(input)),
    );
  });

  test('every open due date before the covered date is planned', () => {
    checkProperty((input) => {
      const coveredUntil = computePlan(input.reminders, input).coveredUntil ?? '9999-12-31';
      const expectedKeys = input.reminders
        .filter(({ state, snoozedUntil, nextDue }) => state === 'active' && !snoozedUntil && nextDue < coveredUntil)
        .filter(({ nextDue, notifyTime }) => getInstant(nextDue, notifyTime) > input.now)
        .map(({ id, nextDue, notifyTime }) => `${id} ${getInstant(nextDue, notifyTime)}`);
      expect(listKeys(input)).toEqual(expect.arrayContaining(expectedKeys));
    });
  });
});
