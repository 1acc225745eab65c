import type { TimeZone } from '../../domain/localDate';
import type { PlannedNotification, ReminderNotification } from '../../domain/notifications';
import type { Settings } from '../../domain/settings';
import type { Localizer } from '../../i18n/localizer';
import type { FireTime, NotificationPayload, NotifierLabels, UrgentMode } from '../../services/notifier/notifier';

export interface NotificationRequest {
  /** Changes with the instant, the wall-clock time and the payload, so that reconciliation compares identifiers only. */
  id: string;
  fireAt: FireTime;
  payload: NotificationPayload;
}

export interface RequestOptions {
  settings: Settings;
  localizer: Localizer;
  timeZone: TimeZone;
  urgentMode: UrgentMode;
  /** Translated once, because most notifications show it. */
  genericTitle: string;
}

type NotificationText = Pick<NotificationPayload, 'title' | 'body'>;

export function getNotifierLabels({ t }: Localizer): NotifierLabels {
  return {
    done: t('notifications.actions.done'),
    snooze: t('notifications.actions.snooze'),
    stop: t('notifications.actions.stop'),
    openAppNotice: t('notifications.openAppNotice'),
    reminderChannel: t('notifications.channels.reminders'),
    urgentChannel: t('notifications.channels.urgent'),
  };
}

function describeOccurrence(notification: ReminderNotification, { t, formatDate }: Localizer): string {
  const { kind, reminder, date, occurrenceDate } = notification;
  if (occurrenceDate === date) return t(`notifications.body.today.${reminder.kind}`);
  const dateText = formatDate(occurrenceDate, 'dayMonth', date);
  if (kind === 'gift') return t('notifications.body.gift', { date: dateText });
  const tense = occurrenceDate < date ? 'past' : 'upcoming';
  return t(`notifications.body.${tense}.${reminder.kind}`, { date: dateText });
}

function getText(notification: PlannedNotification, options: RequestOptions): NotificationText {
  const { settings, localizer, genericTitle } = options;
  const { t } = localizer;
  if (notification.kind === 'summary') {
    return { title: t('notifications.summaryTitle'), body: t('notifications.summaryBody') };
  }
  if (settings.lockScreenGeneric) return { title: genericTitle, body: '' };
  return { title: notification.reminder.title, body: describeOccurrence(notification, localizer) };
}

function buildPayload(notification: PlannedNotification, options: RequestOptions): NotificationPayload {
  const { settings, localizer, urgentMode } = options;
  const { title, body } = getText(notification, options);
  const notice = notification.asksToOpenApp ? localizer.t('notifications.openAppNotice') : '';
  const content = { title, body: `${body}\n${notice}`.trim(), badgeCount: notification.badgeCount ?? null };
  if (notification.kind === 'summary') {
    return { ...content, showsTitle: false, requiresUnlock: false, urgentMode: null, target: null };
  }

  const { kind, reminder, date, occurrenceDate } = notification;
  const doneAction = kind === 'gift' ? 'gift' : 'done';
  return {
    ...content,
    showsTitle: !settings.lockScreenGeneric,
    requiresUnlock: settings.appLock,
    // An advance notice does not ring like an alarm.
    urgentMode: reminder.urgent && date >= occurrenceDate ? urgentMode : null,
    target: { reminderId: reminder.id, occurrenceDate, doneAction, notifyTime: reminder.notifyTime },
  };
}

/** 32-bit FNV-1a. */
function hashText(text: string): string {
  const { imul } = Math;
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

export function buildNotificationRequest(
  notification: PlannedNotification,
  options: RequestOptions,
): NotificationRequest {
  const instant = notification.fireAt;
  // The wall-clock time derives from the instant, so that iOS never receives a time that DST skips.
  const { date, time } = options.timeZone.getLocalDateTime(instant);
  const payload = buildPayload(notification, options);
  const id = [payload.target?.reminderId ?? 'summary', instant, hashText(time + JSON.stringify(payload))].join('_');
  return { id, fireAt: { date, time, instant }, payload };
}
