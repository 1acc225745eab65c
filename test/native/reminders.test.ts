import { AndroidConfig } from 'expo/config-plugins';

import {
  hasGeneratedFile,
  listPermissions,
  listReceiverActions,
  readAndroidManifest,
  readEntitlements,
  readGeneratedFile,
  readInfoPlist,
} from './prebuild';
import { APP_GROUP } from '../../plugins/identifiers';

const MODULE_NAME = 'rondo-reminders';

describe('iOS', () => {
  test('may send time-sensitive notifications', () => {
    expect(readEntitlements()['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('does not claim critical alerts without Apple’s grant', () => {
    expect(Object.keys(readEntitlements())).not.toContain('com.apple.developer.usernotifications.critical-alerts');
  });

  test('has no push entitlement', () => {
    expect(Object.keys(readEntitlements())).not.toContain('aps-environment');
  });

  test('keeps the action queue in the App Group of its entitlement', () => {
    expect(readEntitlements()['com.apple.security.application-groups']).toEqual([APP_GROUP]);
    expect(readGeneratedFile(`modules/${MODULE_NAME}/ios/ActionQueue.swift`)).toContain(`"${APP_GROUP}"`);
  });

  test('explains why it uses alarms', () => {
    expect(readInfoPlist().NSAlarmKitUsageDescription).toContain('silent mode');
  });

  test('may run the background task and has no other background mode', () => {
    expect(readInfoPlist()).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });
});

describe('Android', () => {
  test('requests notifications, the boot broadcast and revocable exact alarms', async () => {
    expect(listPermissions(await readAndroidManifest(MODULE_NAME))).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ]);
  });

  test('receives notification events, reboots and updates', async () => {
    expect(listReceiverActions(await readAndroidManifest(MODULE_NAME), '.ReminderNotificationsService')).toEqual(
      expect.arrayContaining([
        'expo.modules.notifications.NOTIFICATION_EVENT',
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
      ]),
    );
  });

  test('receives changes of the time zone and of the exact alarm permission', async () => {
    expect(listReceiverActions(await readAndroidManifest(MODULE_NAME), '.SystemChangeReceiver')).toEqual(
      expect.arrayContaining([
        'android.intent.action.TIMEZONE_CHANGED',
        'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
      ]),
    );
  });

  test('declares private receivers whose classes exist', async () => {
    const [{ receiver }] = (await readAndroidManifest(MODULE_NAME)).manifest.application;

    for (const { $ } of receiver) {
      const sourcePath = `modules/${MODULE_NAME}/android/src/main/java/${$['android:name'].replaceAll('.', '/')}.kt`;
      expect([$['android:exported'], hasGeneratedFile(sourcePath)]).toEqual(['false', true]);
    }
  });

  test('removes the library receiver that discards expired notifications', async () => {
    const [{ receiver }] = (await readAndroidManifest()).manifest.application;

    expect(receiver.map(({ $ }) => ({ ...$ }))).toContainEqual({
      'android:name': 'expo.modules.notifications.service.NotificationsService',
      'tools:node': 'remove',
    });
  });

  test('does not start Firebase', async () => {
    const manifest = await readAndroidManifest();

    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, 'firebase_messaging_auto_init_enabled'),
    ).toBe('false');
    expect(hasGeneratedFile('android/app/google-services.json')).toBe(false);
  });

  test('has a notification icon', () => {
    expect(hasGeneratedFile('android/app/src/main/res/drawable-xxhdpi/notification_icon.png')).toBe(true);
  });
});
