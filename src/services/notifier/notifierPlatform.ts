import {
  PermissionStatus,
  type NotificationContentInput,
  type NotificationPermissionsStatus,
  type NotificationTriggerInput,
} from 'expo-notifications';

import type { FireTime, NotificationPayload, NotificationPermission, Notifier, NotifierLabels } from './notifier';

/** The part of the device notifier that differs between iOS and Android. */
export interface NotifierPlatform extends Pick<
  Notifier,
  'getStatus' | 'requestPermission' | 'requestUrgentPermission' | 'openExactAlarmSettings'
> {
  /** Called once per process, and again when the language changes. */
  configure: (labels: NotifierLabels) => Promise<void>;
  /** The options of a Done button that must not work on a locked phone. */
  unlockOptions: { opensAppToForeground: boolean; isAuthenticationRequired?: boolean };
  getContent: (payload: NotificationPayload) => NotificationContentInput;
  /** A `fireAt` of `null` delivers at once. */
  getTrigger: (fireAt: FireTime | null, payload: NotificationPayload) => NotificationTriggerInput;
  /** AlarmKit alarms, which accompany a pending notification on iOS. */
  alarms?: { scheduleAlarm: (id: string) => Promise<void>; cancelAlarm: (id: string) => Promise<void> };
}

/** Android reports `denied` before the first prompt too, so `canAskAgain` decides. */
export function getPermission({ status, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function getSwitchPermission(isEnabled: boolean | null | undefined): NotificationPermission | null {
  if (isEnabled === null || isEnabled === undefined) return null;
  return isEnabled ? 'granted' : 'denied';
}
