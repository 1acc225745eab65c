/** What a household expects of its chores, computed on day numbers and without any code of the app. */

const DAY_MS = 86_400_000;
const MINUTES_PER_DAY = 1440;

export interface Chore {
  id: string;
  unit: 'once' | 'day' | 'month';
  interval: number;
  isFixed: boolean;
  firstDay: number;
  minuteOfDay: number;
  leadDays: number;
  nagMinutes: number | null;
  /** `null` once a one-off is done. */
  dueDay: number | null;
  snoozeDay: number;
  doneAt: number;
}

export interface ExpectedNotification {
  choreId: string;
  /** Wall-clock minutes since 1970. */
  minute: number;
  isNagRepeat: boolean;
}

export function getDay(date: string): number {
  return Date.parse(`${date}T00:00Z`) / DAY_MS;
}

export function getWallMinute({ date, time }: { date: string; time: string }): number {
  return Date.parse(`${date}T${time}Z`) / 60_000;
}

export function formatWallMinute(minute: number): { date: string; time: string } {
  const text = new Date(minute * 60_000).toJSON();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function formatDay(day: number): string {
  return formatWallMinute(day * MINUTES_PER_DAY).date;
}

function addIntervals({ unit, interval }: Chore, day: number, count: number): number {
  if (unit !== 'month') return day + interval * count;
  const start = new Date(day * DAY_MS);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + interval * count];
  return Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}

function findFixedDayFrom(chore: Chore, day: number): number {
  let count = 0;
  while (addIntervals(chore, chore.firstDay, count) < day) count += 1;
  return addIntervals(chore, chore.firstDay, count);
}

function isOpenOccurrence(chore: Chore, day: number): boolean {
  return day === chore.dueDay || (chore.isFixed && day > chore.dueDay && findFixedDayFrom(chore, day) === day);
}

function listDayNotifications(chore: Chore, day: number): ExpectedNotification[] {
  if (chore.dueDay === null || day < chore.snoozeDay) return [];
  const isAnnounced =
    day === chore.snoozeDay || isOpenOccurrence(chore, day) || isOpenOccurrence(chore, day + chore.leadDays);
  const isNagging = chore.nagMinutes !== null && day >= chore.dueDay;
  const count = isNagging ? 12 : Number(isAnnounced);
  return Array.from({ length: count }, (_, index) => chore.minuteOfDay + index * chore.nagMinutes)
    .filter((minuteOfDay) => minuteOfDay < MINUTES_PER_DAY)
    .map((minuteOfDay, index) => ({
      choreId: chore.id,
      minute: day * MINUTES_PER_DAY + minuteOfDay,
      isNagRepeat: index > 0 || !isAnnounced,
    }));
}

/** Lists the notifications after `startMinute` and up to `endMinute`. */
export function listExpected(chores: Chore[], startMinute: number, endMinute: number): ExpectedNotification[] {
  const expected: ExpectedNotification[] = [];
  for (let day = Math.floor(startMinute / MINUTES_PER_DAY); day * MINUTES_PER_DAY <= endMinute; day += 1) {
    expected.push(...chores.flatMap((chore) => listDayNotifications(chore, day)));
  }
  return expected.filter(({ minute }) => minute > startMinute && minute <= endMinute);
}

export function isStalePress(chore: Chore, occurrenceDay: number, shownAt: number): boolean {
  return chore.dueDay === null || chore.doneAt > shownAt || occurrenceDay < chore.dueDay;
}

export function completeChore(chore: Chore, occurrenceDay: number, today: number, now: number) {
  chore.doneAt = now;
  chore.snoozeDay = 0;
  if (chore.unit === 'once') chore.dueDay = null;
  else if (chore.isFixed) chore.dueDay = findFixedDayFrom(chore, Math.max(occurrenceDay, today) + 1);
  else chore.dueDay = addIntervals(chore, today, 1);
}
