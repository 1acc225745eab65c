import { addDays, type Instant, type LocalDate, type LocalDateTime, type TimeZone } from '../localDate';
import { MAX_LEAD_DAYS, type Reminder } from '../reminder';
import { CANDIDATE_KINDS, listCandidates, MAX_NAG_REPEATS, type Candidate, type PlanWindow } from './candidates';
import { listSummaryTimes } from './overdueSummary';

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** The window widens until the plan is full, so distant reminders cost one string comparison each. */
const WINDOW_LENGTHS_IN_DAYS = [1, 4, 16, 64, 366, 400_000];

export type ReminderNotification = Candidate & { fireAt: Instant };
export type SummaryNotification = LocalDateTime & { kind: 'summary'; fireAt: Instant; asksToOpenApp: boolean };
export type PlannedNotification = ReminderNotification | SummaryNotification;

export interface PlanInput {
  reminders: Iterable<Reminder>;
  now: Instant;
  timeZone: TimeZone;
  isNaggingEnabled: boolean;
  isSummaryEnabled: boolean;
  /** Defaults to `MAX_PENDING_NOTIFICATIONS`. */
  capacity?: number;
}

export interface NotificationPlan {
  /** Ordered by `fireAt`. */
  notifications: PlannedNotification[];
  /** The date of the last notification when the plan was cut at `capacity`, else `null`. */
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
  if (excessNags.size > 0) markLast(nags);
  return sorted.filter((notification) => !excessNags.has(notification));
}

function listWindowNotifications(reminders: Reminder[], window: PlanWindow, now: Instant): ReminderNotification[] {
  const noticelessWindow = { ...window, lastOccurrenceDate: window.lastDate };
  const notifications: ReminderNotification[] = [];
  for (const reminder of reminders) {
    const reminderWindow = reminder.leadDays > 0 || reminder.person ? window : noticelessWindow;
    if (reminder.nextDue > reminderWindow.lastOccurrenceDate && !reminder.snoozedUntil) continue;
    for (const candidate of listCandidates(reminder, reminderWindow)) {
      const fireAt = window.timeZone.getInstant(candidate);
      if (fireAt > now) notifications.push({ ...candidate, fireAt });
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
    const window = {
      today,
      lastDate,
      lastOccurrenceDate: addDays(lastDate, MAX_LEAD_DAYS),
      timeZone,
      isNaggingEnabled,
    };
    notifications = listWindowNotifications(reminders, window, now);
    if (notifications.length > capacity) break;
  }
  return notifications;
}

function listSummaries(reminders: Reminder[], { now, timeZone }: PlanInput): SummaryNotification[] {
  return listSummaryTimes(reminders, timeZone.getLocalDateTime(now)).map((summaryTime) => ({
    ...summaryTime,
    kind: 'summary',
    fireAt: timeZone.getInstant(summaryTime),
    asksToOpenApp: false,
  }));
}

/** Computes every notification that should be pending at `now`, nearest first. */
export function computeNotificationPlan(input: PlanInput): NotificationPlan {
  const capacity = input.capacity ?? MAX_PENDING_NOTIFICATIONS;
  const reminders = [...input.reminders].filter(({ state }) => state === 'active');
  const notifications: PlannedNotification[] = listNearestNotifications(reminders, input, capacity);
  if (input.isSummaryEnabled) notifications.push(...listSummaries(reminders, input));
  notifications.sort((first, second) => first.fireAt - second.fireAt);
  if (notifications.length <= capacity) return { notifications, coveredUntil: null };

  const nearest = notifications.slice(0, capacity);
  markLast(nearest);
  return { notifications: nearest, coveredUntil: nearest.at(-1)?.date ?? null };
}
