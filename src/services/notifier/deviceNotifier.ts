import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createAndroidPlatform } from './androidPlatform';
import { createIosPlatform } from './iosPlatform';
import type { FireTime, NotificationPayload, Notifier, NotifierLabels } from './notifier';
import type { NotifierPlatform } from './notifierPlatform';
import { requireRemindersModule } from './remindersModule';
import { parseData, serializeData } from './storedData';
import { isDeepEqual } from '../../domain/difference';
import type { Instant } from '../../domain/localDate';
import type { Unsubscribe } from '../unsubscribe';

const REMINDER_CATEGORY = 'reminder';
const LOCKED_REMINDER_CATEGORY = 'lockedReminder';

/** The native module handles the identifiers `done` and `snooze`. */
async function registerCategories(platform: NotifierPlatform, labels: NotifierLabels): Promise<void> {
  const options = { opensAppToForeground: false };
  const done = { identifier: 'done', buttonTitle: labels.done, options };
  const snooze = { identifier: 'snooze', buttonTitle: labels.snooze, options };
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY, [done, snooze]);
  await Notifications.setNotificationCategoryAsync(LOCKED_REMINDER_CATEGORY, [
    { ...done, options: platform.unlockOptions },
    snooze,
  ]);
}

/** expo-notifications reports the date in seconds on iOS and in milliseconds on Android. */
function getShownAt({ date }: Notifications.Notification): Instant {
  return Platform.OS === 'ios' ? Math.floor(date * 1000) : date;
}

function subscribeToTaps(listener: (reminderId: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    Notifications.clearLastNotificationResponse();
    const { target } = parseData(response.notification.request.content.data).payload;
    if (target) listener(target.reminderId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  const platform = Platform.OS === 'ios' ? createIosPlatform() : createAndroidPlatform();
  let registeredLabels: NotifierLabels | null = null;

  // Without a handler, a notification that arrives while the app is in front is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: true,
    }),
  });

  async function addRequest(id: string, fireAt: FireTime | null, payload: NotificationPayload): Promise<void> {
    const { title, body, target, requiresUnlock } = payload;
    const category = requiresUnlock ? LOCKED_REMINDER_CATEGORY : REMINDER_CATEGORY;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        ...platform.getContent(payload),
        ...(target && { categoryIdentifier: category }),
        title,
        body,
        data: serializeData(fireAt, payload),
      },
      trigger: platform.getTrigger(fireAt, payload),
    });
  }

  return {
    async setLabels(labels) {
      if (isDeepEqual(labels, registeredLabels)) return;
      await registerCategories(platform, labels);
      await platform.configure(labels);
      registeredLabels = labels;
    },
    getStatus: platform.getStatus,
    requestPermission: platform.requestPermission,
    requestUrgentPermission: platform.requestUrgentPermission,
    openExactAlarmSettings: platform.openExactAlarmSettings,
    async scheduleNotification(id, fireAt, payload) {
      await addRequest(id, fireAt, payload);
      if (payload.urgentMode === 'alarm') await platform.alarms?.scheduleAlarm(id);
    },
    async cancelNotification(id) {
      await platform.alarms?.cancelAlarm(id);
      await Notifications.cancelScheduledNotificationAsync(id);
    },
    async listPendingNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({ id: identifier, ...parseData(content.data) }));
    },
    presentNotification: (id, payload) => addRequest(id, null, payload),
    async dismissNotification(id) {
      await platform.alarms?.cancelAlarm(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async listDeliveredNotifications() {
      return (await Notifications.getPresentedNotificationsAsync()).map((notification) => ({
        id: notification.request.identifier,
        shownAt: getShownAt(notification),
        payload: parseData(notification.request.content.data).payload,
      }));
    },
    async setBadgeCount(count) {
      // Android derives its badge from the delivered notifications, which expo-notifications would clear at 0.
      if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
    },
    subscribeToActions(listener) {
      const subscription = requireRemindersModule().addListener('onNotificationAction', listener);
      return () => subscription.remove();
    },
    subscribeToTaps,
  };
}
