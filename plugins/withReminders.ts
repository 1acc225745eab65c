import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LIBRARY_RECEIVER = 'expo.modules.notifications.service.NotificationsService';

/** expo-notifications links Firebase, which would otherwise contact Google at launch. */
const DISABLED_FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/** Permissions of libraries that expo-notifications links: push messages, and ShortcutBadger's launcher badges. */
const UNUSED_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withIosEntitlements: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    const entitlements = modConfig.modResults;
    entitlements['com.apple.developer.usernotifications.time-sensitive'] = true;
    // Apple grants this entitlement on request only, and signing fails without the grant.
    if (process.env.RONDO_CRITICAL_ALERTS === '1') {
      entitlements['com.apple.developer.usernotifications.critical-alerts'] = true;
    }
    // expo-notifications adds the push entitlement, which local notifications do not need.
    delete entitlements['aps-environment'];
    return modConfig;
  });

/** expo-task-manager adds the `fetch` mode, but the periodic task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes;
    if (Array.isArray(modes)) modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

const withAndroidComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const flag of DISABLED_FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    // ReminderNotificationsService replaces this receiver, which discards notifications that expired during a reboot.
    const removal = { 'android:name': LIBRARY_RECEIVER, 'tools:node': 'remove' };
    const otherReceivers = (application.receiver ?? []).filter(({ $ }) => $['android:name'] !== LIBRARY_RECEIVER);
    application.receiver = [...otherReceivers, { $: removal }];
    return modConfig;
  });

/** Mods run in the reverse order of their plugins, so `withIosEntitlements` sees what expo-notifications has set. */
const withReminders: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosEntitlements,
    withoutBackgroundFetch,
    withAndroidComponents,
    ['expo-notifications', { icon: './assets/generated/notification-icon.png' }],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    'expo-background-task',
  ]);

export default withReminders;
