import {
  completeChore,
  formatDay,
  formatWallMinute,
  getDay,
  getWallMinute,
  isStalePress,
  listExpected,
  type Chore,
} from './choreModel';
import { completeReminder } from '../../../src/commands/reminders/completeReminder';
import { createTime } from '../../../src/domain/localDate';
import type { FakeNotification } from '../../fakes/fakeNotifier';
import { launchTestApp, startTestApp, type TestApp, type TestServices } from '../../testApp';

const SEED = 2027;
const FIRST_DAY = getDay('2027-01-01');
const CHORE_COUNT = 60;
const NAGGING_CHORE_COUNT = 5;

/** Unit, interval and whether the dates are fixed. */
const PATTERNS = [
  ['day', 4, false],
  ['day', 7, true],
  ['day', 14, true],
  ['day', 21, false],
  ['month', 1, true],
  ['month', 1, false],
  ['month', 3, false],
  ['month', 6, true],
  ['month', 12, true],
  ['once', 1, false],
] as const;

/** The user picks up the phone once a day, at these times in turn. */
const CHECK_TIMES = ['08:10', '12:40', '21:10'];

/** The zone changes at midday on these dates. */
const FLIGHTS = {
  '2027-02-09': 'America/Toronto',
  '2027-02-16': 'Europe/Berlin',
  '2027-09-06': 'Asia/Tokyo',
  '2027-09-20': 'Europe/Berlin',
};

/** The app does not run and nobody presses anything, first and last date included. */
const ABSENCES = [
  ['2027-05-03', '2027-05-16'],
  ['2027-07-12', '2027-08-22'],
];

interface Household {
  app: TestApp | null;
  services: TestServices;
  chores: Chore[];
  getRandom: (limit: number) => number;
  /** Every delivery of the year, in order. */
  deliveries: FakeNotification[];
  pressedIds: Set<string>;
  /** The wall-clock minute up to which the deliveries have been compared with the model. */
  checkedMinute: number;
  /** The minute of the first notice to open the app since the app last ran. */
  noticeMinute: number;
  violations: string[];
  counts: { maxPending: number; uncovered: number; stalePresses: number; restarts: number; caughtUp: number };
}

function createRandom(seed: number) {
  let state = seed;
  return (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

async function addChore(app: TestApp, index: number, getRandom: Household['getRandom']): Promise<Chore> {
  const [unit, interval, isFixed] = PATTERNS[index % PATTERNS.length];
  const firstDay = FIRST_DAY + 1 + getRandom(unit === 'once' ? 350 : 31);
  const minuteOfDay = (12 + getRandom(34)) * 30;
  const leadDays = [0, 0, 1, 3][getRandom(4)];
  const nagMinutes = index < NAGGING_CHORE_COUNT ? [30, 60, 240][getRandom(3)] : null;
  const scheduleType = ({ once: 'once', day: 'everyNDays', month: 'everyNMonths' } as const)[unit];
  const id = await app.addReminder({
    notifyTime: createTime(minuteOfDay),
    leadDays,
    nagMinutes,
    schedule: { scheduleType, interval, anchorMode: isFixed ? 'fixed' : 'completion', anchorDate: formatDay(firstDay) },
  });
  const progress = { dueDay: firstDay, snoozeDay: 0, doneAt: 0 };
  return { id, unit, interval, isFixed, firstDay, minuteOfDay, leadDays, nagMinutes, ...progress };
}

async function createHousehold(): Promise<Household> {
  const app = await startTestApp({ date: formatDay(FIRST_DAY), time: '00:10', hasPlus: true });
  const getRandom = createRandom(SEED);
  const chores: Chore[] = [];
  for (let index = 0; index < CHORE_COUNT; index += 1) chores.push(await addChore(app, index, getRandom));
  await app.refresh();

  const deliveries: FakeNotification[] = [];
  const counts = { maxPending: 0, uncovered: 0, stalePresses: 0, restarts: 0, caughtUp: 0 };
  app.services.notifier.state.subscribe(({ pending, delivered }, previous) => {
    counts.maxPending = Math.max(counts.maxPending, pending.length);
    if (delivered.length > previous.delivered.length) deliveries.push(delivered.at(-1));
  });
  const checks = { checkedMinute: FIRST_DAY * 1440 + 10, noticeMinute: Infinity, violations: [] };
  return { app, services: app.services, chores, getRandom, deliveries, pressedIds: new Set(), counts, ...checks };
}

function getNowMinute({ services: { clock } }: Household) {
  return getWallMinute(clock.getLocalDateTime(clock.getNow()));
}

function formatKey(choreId: string | undefined, minute: number) {
  const { date, time } = formatWallMinute(minute);
  return `${date} ${time} ${choreId ?? 'summary'}`;
}

function getKey({ fireAt, payload }: FakeNotification) {
  return formatKey(payload.target?.reminderId, getWallMinute(fireAt));
}

async function stopApp(household: Household) {
  await household.app?.stop();
  household.app = null;
}

async function runApp(household: Household) {
  if (household.app) await household.app.refresh();
  else household.counts.restarts += 1;
  household.app ??= await launchTestApp(household.services);
  household.noticeMinute = Infinity;
}

/** Moves the clock and compares what is delivered on the way with the model. */
function advanceAndCompare(household: Household, date: string, time: string) {
  const { chores, deliveries, violations } = household;
  const recentKeys = new Set(deliveries.slice(-100).map(getKey));
  const previousCount = deliveries.length;
  const nowMinute = getWallMinute({ date, time });
  household.services.clock.setLocalTime(date, time);

  const delivered = deliveries.slice(previousCount);
  const notice = delivered.find(({ payload }) => payload.body.includes('keep coming'));
  if (notice) household.noticeMinute = Math.min(household.noticeMinute, getWallMinute(notice.fireAt));

  const unmatchedKeys = new Set(delivered.filter(({ payload }) => payload.target).map(getKey));
  for (const { choreId, minute, isNagRepeat } of listExpected(chores, household.checkedMinute, nowMinute)) {
    const key = formatKey(choreId, minute);
    if (unmatchedKeys.delete(key) || recentKeys.has(key)) continue;
    // Only nag repeats may run out while the app is in daily use, and nothing may run out unannounced.
    const isExcused = minute >= household.noticeMinute && (isNagRepeat || !household.app);
    if (isExcused) household.counts.uncovered += 1;
    else violations.push(`Missed: ${key}`);
  }
  violations.push(...[...unmatchedKeys].map((key) => `Unexpected: ${key}`));
  household.checkedMinute = nowMinute;
}

/** A flight east must deliver one notification for each chore whose time it skips. */
async function changeTimeZone(household: Household, timeZoneName: string) {
  const { services, chores, deliveries } = household;
  const previousCount = deliveries.length;
  services.clock.state.setState({ timeZoneName });
  await runApp(household);

  const skipped = listExpected(chores, household.checkedMinute, getNowMinute(household));
  const expectedIds = [...new Set(skipped.map(({ choreId }) => choreId))].sort();
  const deliveredIds = deliveries.slice(previousCount).map(({ payload }) => payload.target?.reminderId);
  expect(deliveredIds.sort()).toEqual(expectedIds);
  household.counts.caughtUp += expectedIds.length;
  household.checkedMinute = getNowMinute(household);
}

function pressButton(household: Household, notification: FakeNotification, button: 'done' | 'snooze', today: number) {
  const { services, chores, pressedIds } = household;
  const { reminderId, occurrenceDate } = notification.payload.target;
  const chore = chores.find(({ id }) => id === reminderId);
  const pressId = `${notification.id} ${button}`;
  services.notifier.pressAction(notification, button);

  if (pressedIds.has(pressId) || isStalePress(chore, getDay(occurrenceDate), notification.fireAt.instant)) {
    household.counts.stalePresses += 1;
  } else if (button === 'snooze') chore.snoozeDay = today + 1;
  else completeChore(chore, getDay(occurrenceDate), today, services.clock.getNow());
  pressedIds.add(pressId);
}

/** Answers some recent notifications, among them old and already answered ones, sometimes with the app killed. */
async function actAsUser(household: Household, today: number) {
  const { deliveries, getRandom } = household;
  if (getRandom(15) === 0) await stopApp(household);
  const recent = deliveries.slice(-12).filter(({ payload }) => payload.target);
  for (const notification of recent.filter(() => getRandom(3) === 0)) {
    pressButton(household, notification, getRandom(5) === 0 ? 'snooze' : 'done', today);
  }
  await runApp(household);
}

async function completeOverdueChores(household: Household, today: number) {
  const overdueChores = household.chores.filter(({ dueDay }) => dueDay !== null && dueDay < today - 3);
  await Promise.all(overdueChores.map(({ id }) => completeReminder(household.app.context, id)));
  for (const chore of overdueChores) completeChore(chore, chore.dueDay, today, household.services.clock.getNow());
  await runApp(household);
}

async function simulateDay(household: Household, day: number) {
  const date = formatDay(day);
  if (ABSENCES.some(([firstDate, lastDate]) => date >= firstDate && date <= lastDate)) {
    await stopApp(household);
    return advanceAndCompare(household, date, '23:50');
  }
  advanceAndCompare(household, date, date in FLIGHTS ? '12:40' : CHECK_TIMES[day % CHECK_TIMES.length]);
  await actAsUser(household, day);
  if (day % 7 === 0) await completeOverdueChores(household, day);
  if (date in FLIGHTS) await changeTimeZone(household, FLIGHTS[date]);
}

describe('a household’s year', () => {
  let household: Household;
  let dueDates: (string | null)[];

  beforeAll(async () => {
    household = await createHousehold();
    for (let day = FIRST_DAY; day < FIRST_DAY + 365; day += 1) await simulateDay(household, day);
    dueDates = household.chores
      .map(({ id }) => household.app.getReminder(id))
      .map(({ state, nextDue }) => (state === 'active' ? nextDue : null));
  }, 180_000);

  test('delivers exactly the expected notifications, until a notice says to open the app', () => {
    expect(household.violations).toEqual([]);
  });

  test('delivers no notification twice', () => {
    const keys = household.deliveries.map(getKey);

    expect(keys).toEqual([...new Set(keys)]);
  });

  test('fills the 64 slots and never asks the system for more', () => {
    expect([household.counts.maxPending, household.services.logger.entries]).toEqual([64, []]);
  });

  test('ends with the due dates of the model', () => {
    expect(dueDates).toEqual(household.chores.map(({ dueDay }) => dueDay && formatDay(dueDay)));
  });

  test('includes restarts, stale presses, skipped hours and a queue that runs out', () => {
    expect(household.deliveries.length).toBeGreaterThan(2_000);
    expect(Math.min(...Object.values(household.counts))).toBeGreaterThan(0);
  });
});
