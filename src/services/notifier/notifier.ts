import type { Instant, LocalDateTime } from '../../domain/localDate';
import type { NotificationTarget } from '../../domain/notifications';
import type { Unsubscribe } from '../unsubscribe';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/**
 * How urgent reminders arrive: as an AlarmKit alarm, on Android's alarm channel, as a critical alert, or as a
 * time-sensitive notification, which is the only mode that silent mode mutes.
 */
export const URGENT_MODES = ['alarm', 'alarmChannel', 'critical', 'timeSensitive'] as const;
export type UrgentMode = (typeof URGENT_MODES)[number];

export interface NotifierStatus {
  permission: NotificationPermission;
  /** The mode that `urgentPermission` allows; `timeSensitive` unless that is granted. */
  urgentMode: UrgentMode;
  /** The permission to ring in silent mode; `null` on a device that offers none. */
  urgentPermission: NotificationPermission | null;
  /** Without it Android can deliver late; `null` on a device that needs no such permission. */
  hasExactAlarmPermission: boolean | null;
  /** Otherwise Android drops the alarms after some months without use; `null` on a device that never does. */
  isExemptFromHibernation: boolean | null;
}

/** One moment in both forms: iOS schedules the wall-clock time and Android the instant. */
export interface FireTime extends LocalDateTime {
  instant: Instant;
}

/** Stored with a notification and read back. Identifiers, dates and flags only, because it is not encrypted. */
export interface NotificationData {
  /** `null` for a notification without buttons, such as the overdue summary. */
  target: NotificationTarget | null;
  /** The visible text contains the reminder's title. */
  showsTitle: boolean;
  /** Done asks the user to unlock the device first. */
  requiresUnlock: boolean;
  /** `null` for a notification that is not urgent. */
  urgentMode: UrgentMode | null;
}

export interface NotificationPayload extends NotificationData {
  title: string;
  body: string;
  /** Becomes the app icon's badge on delivery; `null` leaves the badge as it is. */
  badgeCount: number | null;
}

export interface PendingNotification {
  id: string;
  fireAt: FireTime;
  payload: NotificationData;
}

export interface DeliveredNotification {
  id: string;
  shownAt: Instant;
  payload: NotificationData;
}

/** Text in the app's language that the system or native code shows. */
export interface NotifierLabels {
  done: string;
  snooze: string;
  stop: string;
  openAppNotice: string;
  reminderChannel: string;
  urgentChannel: string;
}

export interface Notifier {
  /** Registers the buttons and channels. Call it before any other method; a repeated call with equal labels is free. */
  setLabels: (labels: NotifierLabels) => Promise<void>;
  getStatus: () => Promise<NotifierStatus>;
  requestPermission: () => Promise<void>;
  /** Shows the system prompt while `urgentPermission` is `undetermined`. */
  requestUrgentPermission: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
  scheduleNotification: (id: string, fireAt: FireTime, payload: NotificationPayload) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  listPendingNotifications: () => Promise<PendingNotification[]>;
  /** Delivers at once, without taking one of the pending slots. */
  presentNotification: (id: string, payload: NotificationPayload) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  listDeliveredNotifications: () => Promise<DeliveredNotification[]>;
  setBadgeCount: (count: number) => Promise<void>;
  /** Called after Done or Remind tomorrow. The press is then in the action queue, and the pending list may have changed. */
  subscribeToActions: (listener: () => void) => Unsubscribe;
  /** Delivers taps on a reminder's notification, including the tap that launched the app. */
  subscribeToTaps: (listener: (reminderId: string) => void) => Unsubscribe;
}
