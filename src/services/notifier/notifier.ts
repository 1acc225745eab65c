import type { Instant, LocalDate, LocalDateTime } from '../../domain/localDate';
import type { ReminderAction } from '../../domain/queuedAction';
import type { Unsubscribe } from '../unsubscribe';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotifierStatus {
  permission: NotificationPermission;
}

/** One moment in both forms: iOS schedules the wall-clock time and Android the instant. */
export interface FireTime extends LocalDateTime {
  instant: Instant;
}

/** Identifiers and dates only, because the system stores this unencrypted. */
export interface NotificationTarget {
  reminderId: string;
  occurrenceDate: LocalDate;
  /** The action that the Done button queues. */
  doneAction: 'done' | 'gift';
}

export interface NotificationPayload {
  title: string;
  body: string;
  isUrgent: boolean;
  /** Done asks the user to unlock the device first. */
  requiresUnlock: boolean;
  /** `null` for a notification without buttons, such as the overdue summary. */
  target: NotificationTarget | null;
}

export interface PendingNotification {
  id: string;
}

export interface Notifier {
  getStatus: () => Promise<NotifierStatus>;
  requestPermission: () => Promise<void>;
  scheduleNotification: (id: string, fireAt: FireTime, payload: NotificationPayload) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  listPendingNotifications: () => Promise<PendingNotification[]>;
  dismissDeliveredNotifications: (reminderId: string) => Promise<void>;
  /** Delivers presses of Done and Remind tomorrow. */
  subscribeToActions: (listener: (action: ReminderAction) => void) => Unsubscribe;
  /** Delivers taps on a reminder's notification, including the tap that launched the app. */
  subscribeToTaps: (listener: (reminderId: string) => void) => Unsubscribe;
}
