import type { Instant, LocalDate, TimeZone } from '../../domain/localDate';
import { isSettled, type PlannedNotification } from '../../domain/notifications';
import type { Settings } from '../../domain/settings';
import type { DeliveredNotification, NotificationData, PendingNotification } from '../../services/notifier/notifier';
import type { AppState } from '../../store/appStore';

/** Android may delay an inexact alarm by this long. */
const MAX_SYSTEM_DELAY_MS = 60 * 60_000;

/** The store and the clock as one reconciliation sees them. */
export interface Snapshot extends Pick<AppState, 'reminders' | 'settings'> {
  now: Instant;
  today: LocalDate;
  timeZone: TimeZone;
}

export interface LateNotifications {
  /** The system is about to deliver these, so they stay pending. */
  kept: PendingNotification[];
  /** Replacements, one per reminder, for those that the system would deliver at the wrong time or never. */
  missed: PlannedNotification[];
}

function violatesPrivacy({ target, showsTitle, requiresUnlock }: NotificationData, settings: Settings): boolean {
  return (showsTitle && settings.lockScreenGeneric) || (target !== null && settings.appLock && !requiresUnlock);
}

/** A notification is obsolete once its reminder is completed, snoozed to a later day, inactive or deleted. */
function isObsolete({ target }: NotificationData, shownAt: Instant, { reminders, now, today }: Snapshot): boolean {
  if (!target) return false;
  const reminder = reminders.get(target.reminderId);
  if (!reminder || isSettled(reminder, target.occurrenceDate, shownAt, now)) return true;
  return reminder.snoozedUntil !== null && reminder.snoozedUntil > today;
}

export function needsDismissal({ payload, shownAt }: DeliveredNotification, snapshot: Snapshot): boolean {
  return isObsolete(payload, shownAt, snapshot) || violatesPrivacy(payload, snapshot.settings);
}

function createReplacement({ payload: { target } }: PendingNotification, snapshot: Snapshot): PlannedNotification[] {
  const { reminders, now, timeZone } = snapshot;
  const reminder = target && reminders.get(target.reminderId);
  if (!reminder) return [];
  const { occurrenceDate, doneAction } = target;
  const kind = doneAction === 'gift' ? 'gift' : 'due';
  return [{ ...timeZone.getLocalDateTime(now), fireAt: now, kind, reminder, occurrenceDate, asksToOpenApp: false }];
}

/** Finds the pending notifications whose wall-clock time has passed and whose occurrence is still open. */
export function findLateNotifications(pending: PendingNotification[], snapshot: Snapshot): LateNotifications {
  const { now, today, timeZone, settings } = snapshot;
  const kept: PendingNotification[] = [];
  const missedByReminder = new Map<string | undefined, PendingNotification>();
  for (const notification of [...pending].sort((first, second) => first.fireAt.instant - second.fireAt.instant)) {
    const { fireAt, payload } = notification;
    if (fireAt.date > today) continue;
    const dueAt = timeZone.getInstant(fireAt);
    if (dueAt > now || isObsolete(payload, dueAt, snapshot)) continue;

    // The instants differ after a flight east.
    const isImminent = dueAt === fireAt.instant && now - dueAt <= MAX_SYSTEM_DELAY_MS;
    if (isImminent && !violatesPrivacy(payload, settings)) kept.push(notification);
    else missedByReminder.set(payload.target?.reminderId, notification);
  }
  return { kept, missed: [...missedByReminder.values()].flatMap((missed) => createReplacement(missed, snapshot)) };
}
