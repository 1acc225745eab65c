// Lets this file import the TypeScript config plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import german from './locales/de.json';
import english from './locales/en.json';
import { APP_GROUP, APP_IDENTIFIER } from './plugins/identifiers';

const usageTexts = english.ios;

/** Apple's reason codes for the APIs that the app binary calls. The widget extension has its own manifest. */
const ACCESSED_API_REASONS = {
  // The notification labels, which only the app reads.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  // SQLCipher reads the metadata of the database file, and the document picker that of a picked file.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // SQLCipher queries the volume that it writes to.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  // React Native measures time intervals.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Rondo',
  slug: 'rondo',
  version: '1.0.0',
  scheme: 'rondo',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  locales: { en: english, de: german },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    appleTeamId: process.env.APPLE_TEAM_ID as string | undefined,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: { ...usageTexts, CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    // A restored database would be unreadable, because the Keystore key is not backed up.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // NetInfo's Wi-Fi details, WorkManager's foreground service and expo-application's install referrer.
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: usageTexts.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
      },
    ],
    'expo-font',
    './plugins/withReminders.ts',
    './plugins/withCalendar.ts',
    './plugins/withAttachments.ts',
    './plugins/withDictation.ts',
    './plugins/withSync.ts',
    './plugins/withWidgets.ts',
    './plugins/withAppearance.ts',
  ],
};

export default config;
