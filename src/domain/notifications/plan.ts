import { countDueReminders } from '../agenda';
import { addDays, type Instant, type LocalDate, type LocalDateTime, type TimeZone } from '../localDate';
import type { Reminder } from '../reminder';
import {
  CANDIDATE_KINDS,
  canNotifyInWindow,
  listCandidates,
  MAX_NAG_REPEATS,
  type Candidate,
  type PlanWindow,
} from './candidates';
import { listSummaryTimes } from './overdueSummary';

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** The window widens until the plan is full, so distant reminders cost one string comparison each. */
const WINDOW_LENGTHS_IN_DAYS = [0, 2, 8, 64, 400_000];

/** A changed badge count means rescheduling its notification, so only the nearest days carry one. */
const BADGE_DAY_COUNT = 3;

interface Delivery extends LocalDateTime {
  fireAt: Instant;
  /** Further notifications follow this one only if the app runs again. */
  asksToOpenApp: boolean;
  /** The number of due reminders on `date`, which updates the app icon while the app is closed. */
  badgeCount?: number;
}

export type ReminderNotification = Candidate & Delivery;
export type SummaryNotification = Delivery & { kind: 'summary'; reminder?: undefined };
export type PlannedNotification = ReminderNotification | SummaryNotification;

/** The wall-clock time of a delivered notification. `reminderId` is `null` for the overdue summary. */
export interface DeliveredTime extends LocalDateTime {
  reminderId: string | null;
}

export interface PlanInput {
  reminders: Iterable<Reminder>;
  now: Instant;
  timeZone: TimeZone;
  isNaggingEnabled: boolean;
  isSummaryEnabled: boolean;
  /** These are not planned again, although travelling west has put them back in the future. */
  deliveredTimes?: readonly DeliveredTime[];
  /** Defaults to `MAX_PENDING_NOTIFICATIONS`. */
  capacity?: number;
}

export interface NotificationPlan {
  /** Ordered by `fireAt`. */
  notifications: PlannedNotification[];
  /** The date after which a reminder can go unannounced unless the app runs again; `null` when there is none. */
  coveredUntil: LocalDate | null;
}

function compareNotifications(first: ReminderNotification, second: ReminderNotification): number {
  if (first.fireAt !== second.fireAt) return first.fireAt - second.fireAt;
  if (first.reminder !== second.reminder) return first.reminder.id < second.reminder.id ? -1 : 1;
  return CANDIDATE_KINDS.indexOf(first.kind) - CANDIDATE_KINDS.indexOf(second.kind);
}

function collapseSimultaneous(sorted: ReminderNotification[]): ReminderNotification[] {
  return sorted.filter(({ reminder, fireAt }, index) => {
    const previous = sorted[index - 1];
    return previous?.reminder !== reminder || previous.fireAt !== fireAt;
  });
}

function markLast<T extends PlannedNotification>(notifications: T[]): void {
  const last = notifications.at(-1);
  if (last) last.asksToOpenApp = true;
}

function limitNagRepeats(sorted: ReminderNotification[]): ReminderNotification[] {
  const nags = sorted.filter(({ kind }) => kind === 'nag');
  const excessNags = new Set(nags.splice(MAX_NAG_REPEATS));
  if (excessNags.size === 0) return sorted;
  markLast(nags);
  return sorted.filter((notification) => !excessNags.has(notification));
}

/** Converts each distinct time once, because many reminders share one and a conversion calls the system. */
function cacheInstants(timeZone: TimeZone): TimeZone {
  const instants = new Map<string, Instant>();
  return {
    getLocalDateTime: timeZone.getLocalDateTime,
    getInstant(localDateTime) {
      const key = localDateTime.date + localDateTime.time;
      const instant = instants.get(key) ?? timeZone.getInstant(localDateTime);
      instants.set(key, instant);
      return instant;
    },
  };
}

function isUpcoming({ fireAt, reminder }: PlannedNotification, input: PlanInput): boolean {
  const { now, timeZone, deliveredTimes } = input;
  const isDelivered = deliveredTimes?.some(
    (delivered) => delivered.reminderId === (reminder?.id ?? null) && timeZone.getInstant(delivered) === fireAt,
  );
  return fireAt > now && !isDelivered;
}

function listWindowNotifications(reminders: Reminder[], window: PlanWindow, input: PlanInput): ReminderNotification[] {
  const notifications: ReminderNotification[] = [];
  for (const reminder of reminders) {
    if (!canNotifyInWindow(reminder, window)) continue;
    for (const candidate of listCandidates(reminder, window)) {
      const notification = Object.assign(candidate, { fireAt: window.timeZone.getInstant(candidate) });
      if (isUpcoming(notification, input)) notifications.push(notification);
    }
  }
  return limitNagRepeats(collapseSimultaneous(notifications.sort(compareNotifications)));
}

/** Lists the nearest reminder notifications: more than `capacity` of them, or all that exist. */
function listNearestNotifications(reminders: Reminder[], input: PlanInput, capacity: number): ReminderNotification[] {
  const { now, timeZone, isNaggingEnabled } = input;
  const today = timeZone.getLocalDateTime(now).date;
  let notifications: ReminderNotification[] = [];
  for (const dayCount of WINDOW_LENGTHS_IN_DAYS) {
    const lastDate = addDays(today, dayCount);
    const window = { today, lastDate, lastOccurrenceDates: [], timeZone, isNaggingEnabled };
    notifications = listWindowNotifications(reminders, window, input);
    if (notifications.length > capacity) break;
  }
  return notifications;
}

function listSummaries(reminders: Reminder[], input: PlanInput): SummaryNotification[] {
  const { now, timeZone } = input;
  const summaries = listSummaryTimes(reminders, timeZone.getLocalDateTime(now)).map((time): SummaryNotification => ({
    ...time,
    kind: 'summary',
    fireAt: timeZone.getInstant(time),
    asksToOpenApp: false,
  }));
  return summaries.filter((summary) => isUpcoming(summary, input));
}

/** Gives a badge count to the first notification of each of the nearest days after `today`. */
function assignBadgeCounts(notifications: PlannedNotification[], reminders: Reminder[], today: LocalDate): void {
  const firstOfEachDay = notifications.filter(
    ({ date }, index) => date > today && date !== notifications[index - 1]?.date,
  );
  for (const notification of firstOfEachDay.slice(0, BADGE_DAY_COUNT)) {
    notification.badgeCount = countDueReminders(reminders, notification.date);
  }
}

/** Computes every notification that should be pending at `now`, nearest first. */
export function computeNotificationPlan(planInput: PlanInput): NotificationPlan {
  const input = { ...planInput, timeZone: cacheInstants(planInput.timeZone) };
  const { now, timeZone, capacity = MAX_PENDING_NOTIFICATIONS } = input;
  const reminders = Array.from(input.reminders).filter(({ state }) => state === 'active');
  const notifications: PlannedNotification[] = listNearestNotifications(reminders, input, capacity);
  if (input.isSummaryEnabled) notifications.push(...listSummaries(reminders, input));
  notifications.sort((first, second) => first.fireAt - second.fireAt);

  const isCut = notifications.splice(capacity).length > 0;
  // Nag repeats that run out leave no reminder unannounced, so their notice does not end the coverage.
  const seriesEnd = notifications.find(({ kind, asksToOpenApp }) => asksToOpenApp && kind !== 'nag');
  const lastCovered = seriesEnd ?? (isCut ? notifications.at(-1) : undefined);
  if (isCut) markLast(notifications);
  assignBadgeCounts(notifications, reminders, timeZone.getLocalDateTime(now).date);
  return { notifications, coveredUntil: lastCovered?.date ?? null };
}
