import { getPermissionsAsync, requestPermissionsAsync, SchedulableTriggerInputTypes } from 'expo-notifications';

import { getPermission, getSwitchPermission, type NotifierPlatform } from './notifierPlatform';
import { requireRemindersModule, type IosRemindersModule } from './remindersModule';
import { getDateParts, getMinuteOfDay } from '../../domain/localDate';

export function createIosPlatform(): NotifierPlatform {
  const nativeModule = requireRemindersModule<IosRemindersModule>();
  return {
    configure: (labels) => nativeModule.setLabels(labels),
    async getStatus() {
      const permissions = await getPermissionsAsync();
      const alarmPermission = await nativeModule.getAlarmPermission();
      const criticalPermission = getSwitchPermission(permissions.ios?.allowsCriticalAlerts);
      const status = {
        permission: getPermission(permissions),
        hasExactAlarmPermission: null,
        isExemptFromHibernation: null,
      };
      if (alarmPermission === 'granted') return { ...status, urgentMode: 'alarm', urgentPermission: 'granted' };
      if (criticalPermission === 'granted') return { ...status, urgentMode: 'critical', urgentPermission: 'granted' };
      return { ...status, urgentMode: 'timeSensitive', urgentPermission: alarmPermission ?? criticalPermission };
    },
    async requestPermission() {
      // iOS ignores the request for critical alerts in a build without their entitlement.
      const allowCriticalAlerts = (await nativeModule.getAlarmPermission()) === null;
      await requestPermissionsAsync({
        ios: { allowAlert: true, allowBadge: true, allowSound: true, allowCriticalAlerts },
      });
    },
    requestUrgentPermission: () => nativeModule.requestAlarmPermission(),
    // iOS always delivers on time.
    openExactAlarmSettings: async () => undefined,
    unlockOptions: { opensAppToForeground: false, isAuthenticationRequired: true },
    getContent({ urgentMode, badgeCount }) {
      const badge = badgeCount ?? undefined;
      if (urgentMode === 'critical') return { badge, sound: 'defaultCritical', interruptionLevel: 'critical' };
      return { badge, sound: true, interruptionLevel: urgentMode ? 'timeSensitive' : 'active' };
    },
    getTrigger(fireAt) {
      if (!fireAt) return null;
      const minuteOfDay = getMinuteOfDay(fireAt.time);
      // Without a `timezone`, the trigger follows the wall clock when the phone travels.
      return {
        type: SchedulableTriggerInputTypes.CALENDAR,
        ...getDateParts(fireAt.date),
        hour: Math.floor(minuteOfDay / 60),
        minute: minuteOfDay % 60,
        second: 0,
      };
    },
    alarms: nativeModule,
  };
}
