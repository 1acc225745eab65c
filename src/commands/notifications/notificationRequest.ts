import type { PlannedNotification, ReminderNotification } from '../../domain/notifications';
import type { Settings } from '../../domain/settings';
import type { Localizer } from '../../i18n/localizer';
import type { FireTime, NotificationPayload } from '../../services/notifier/notifier';

export interface NotificationRequest {
  /** Changes whenever the time or the payload does, so that reconciliation compares identifiers only. */
  id: string;
  fireAt: FireTime;
  payload: NotificationPayload;
}

type NotificationText = Pick<NotificationPayload, 'title' | 'body'>;

function describeOccurrence(
  { kind, reminder, date, occurrenceDate }: ReminderNotification,
  { t, formatDate }: Localizer,
): string {
  const dateText = formatDate(occurrenceDate, 'dayMonth', date);
  if (kind === 'gift') return t('notifications.body.gift', { date: dateText });
  if (occurrenceDate === date) return t(`notifications.body.today.${reminder.kind}`);
  if (occurrenceDate < date) return t('notifications.body.overdue', { date: dateText });
  return t(`notifications.body.upcoming.${reminder.kind}`, { date: dateText });
}

function getText(notification: PlannedNotification, settings: Settings, localizer: Localizer): NotificationText {
  const { t } = localizer;
  if (notification.kind === 'summary')
    return { title: t('notifications.summaryTitle'), body: t('notifications.summaryBody') };
  if (settings.lockScreenGeneric) return { title: t('notifications.genericTitle'), body: '' };
  return { title: notification.reminder.title, body: describeOccurrence(notification, localizer) };
}

function buildPayload(
  notification: PlannedNotification,
  settings: Settings,
  localizer: Localizer,
): NotificationPayload {
  const { title, body } = getText(notification, settings, localizer);
  const notice = notification.asksToOpenApp ? localizer.t('notifications.openAppNotice') : '';
  const payload = { title, body: `${body}\n${notice}`.trim(), requiresUnlock: settings.appLock };
  if (notification.kind === 'summary') return { ...payload, isUrgent: false, target: null };

  const { kind, reminder, date, occurrenceDate } = notification;
  return {
    ...payload,
    isUrgent: reminder.urgent && date >= occurrenceDate,
    target: { reminderId: reminder.id, occurrenceDate, doneAction: kind === 'gift' ? 'gift' : 'done' },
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
  settings: Settings,
  localizer: Localizer,
): NotificationRequest {
  const { date, time, fireAt } = notification;
  const payload = buildPayload(notification, settings, localizer);
  const id = [payload.target?.reminderId ?? 'summary', fireAt, hashText(JSON.stringify(payload))].join('_');
  return { id, fireAt: { date, time, instant: fireAt }, payload };
}
