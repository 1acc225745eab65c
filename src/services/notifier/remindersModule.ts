import { requireNativeModule, type NativeModule } from 'expo';

import type { NotificationPermission, NotifierLabels } from './notifier';
import type { Instant } from '../../domain/localDate';

type RemindersEvents = {
  /** An entry was written to the action queue, by any writer. */
  onActionQueued: () => void;
  /** Native code has finished handling a press on a notification or alarm. */
  onNotificationAction: () => void;
};

/** The native module in modules/rondo-reminders. */
export interface RemindersModule extends InstanceType<typeof NativeModule<RemindersEvents>> {
  /** Returns the device's offset from UTC at `instant`, in milliseconds. */
  getUtcOffset: (instant: Instant) => number;
  /** Resolves to the JSON text of each entry by identifier. */
  readQueueEntries: () => Promise<Record<string, string>>;
  writeQueueEntry: (id: string, json: string) => Promise<void>;
  removeQueueEntry: (id: string) => Promise<void>;
}

export interface IosRemindersModule extends RemindersModule {
  setLabels: (labels: NotifierLabels) => Promise<void>;
  /** Resolves to `null` before iOS 26. */
  getAlarmPermission: () => Promise<NotificationPermission | null>;
  requestAlarmPermission: () => Promise<void>;
  /** Adds an alarm with the time and title of a pending notification. */
  scheduleAlarm: (notificationId: string) => Promise<void>;
  cancelAlarm: (notificationId: string) => Promise<void>;
}

export interface AndroidRemindersModule extends RemindersModule {
  createChannels: (reminderName: string, urgentName: string) => Promise<void>;
  /** Resolves to `null` before Android 8. */
  isChannelEnabled: (channelId: string) => Promise<boolean | null>;
  /** Sets the system alarms of the pending notifications again and shows those that have expired. */
  restoreAlarms: () => Promise<void>;
  /** Resolves to `null` before Android 12. */
  canScheduleExactAlarms: () => Promise<boolean | null>;
  /** Resolves to `null` before Android 12. */
  isExemptFromHibernation: () => Promise<boolean | null>;
  openExactAlarmSettings: () => Promise<void>;
}

export function requireRemindersModule<T extends RemindersModule = RemindersModule>(): T {
  return requireNativeModule<T>('RondoReminders');
}
