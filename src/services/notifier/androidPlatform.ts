import {
  AndroidNotificationPriority,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';

import { getPermission, getSwitchPermission, type NotifierPlatform } from './notifierPlatform';
import { requireRemindersModule, type AndroidRemindersModule } from './remindersModule';

/** Channels.kt creates these. */
const REMINDER_CHANNEL_ID = 'reminders-v1';
const URGENT_CHANNEL_ID = 'urgent-v1';

/** expo-notifications discards a trigger that has passed by the time it reaches native code. */
const MIN_TRIGGER_DELAY_MS = 2_000;

export function createAndroidPlatform(): NotifierPlatform {
  const nativeModule = requireRemindersModule<AndroidRemindersModule>();
  return {
    async configure({ reminderChannel, urgentChannel }) {
      await nativeModule.createChannels(reminderChannel, urgentChannel);
      // A force stop removes the system alarms but leaves their notifications listed as pending.
      await nativeModule.restoreAlarms();
    },
    async getStatus() {
      const isChannelBlocked = (await nativeModule.isChannelEnabled(REMINDER_CHANNEL_ID)) === false;
      const urgentPermission = getSwitchPermission(await nativeModule.isChannelEnabled(URGENT_CHANNEL_ID));
      return {
        permission: isChannelBlocked ? 'denied' : getPermission(await getPermissionsAsync()),
        urgentMode: urgentPermission === 'granted' ? 'alarmChannel' : 'timeSensitive',
        urgentPermission,
        hasExactAlarmPermission: await nativeModule.canScheduleExactAlarms(),
        isExemptFromHibernation: await nativeModule.isExemptFromHibernation(),
      };
    },
    async requestPermission() {
      await requestPermissionsAsync();
    },
    // The alarm channel is on until the user turns it off, so there is no prompt.
    requestUrgentPermission: async () => undefined,
    openExactAlarmSettings: () => nativeModule.openExactAlarmSettings(),
    // expo-notifications ignores `isAuthenticationRequired` on Android, where opening the app requires unlocking.
    unlockOptions: { opensAppToForeground: true },
    getContent: () => ({ sound: true, priority: AndroidNotificationPriority.HIGH }),
    getTrigger(fireAt, { urgentMode }) {
      const channelId = urgentMode === 'alarmChannel' ? URGENT_CHANNEL_ID : REMINDER_CHANNEL_ID;
      if (!fireAt) return { channelId };
      const date = Math.max(fireAt.instant, Date.now() + MIN_TRIGGER_DELAY_MS);
      return { type: SchedulableTriggerInputTypes.DATE, date, channelId };
    },
  };
}
