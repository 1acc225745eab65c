import fs from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { APP_IDENTIFIER } from './identifiers';

/** Compiled into the iOS app itself, because the system reads App Shortcuts from the app target only. */
const APP_SOURCE_DIRECTORY = 'targets/app';
const APP_SOURCE_FILES = ['AppTickFollowUp.swift', 'AssistantIntents.swift'];
const APP_RESOURCE_FILES = ['en', 'de'].flatMap((language) => [
  `${language}.lproj/AppShortcuts.strings`,
  `${language}.lproj/Localizable.strings`,
]);

const SHORTCUTS_META_DATA = 'android.app.shortcuts';
const SHORTCUT_TARGET = `android:action="android.intent.action.VIEW"
      android:targetPackage="${APP_IDENTIFIER}"
      android:targetClass="app.rondo.widgets.ShortcutActivity"`;

function createShortcutXml(id: string, iconName: string, url: string): string {
  return `<shortcut
    android:shortcutId="${id}"
    android:icon="@drawable/rondo_${iconName}"
    android:shortcutShortLabel="@string/rondo_shortcut_${id}">
    <intent
      ${SHORTCUT_TARGET}
      android:data="${url}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/rondo_${id}_phrases" />
    </capability-binding>
  </shortcut>`;
}

/** Generated, because `targetPackage` accepts neither a resource nor a manifest placeholder. */
const SHORTCUTS_XML = `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.CREATE_THING">
    <intent
      ${SHORTCUT_TARGET}>
      <parameter android:name="thing.name" android:key="spokenText" />
    </intent>
  </capability>
  <capability android:name="actions.intent.OPEN_APP_FEATURE" />
  ${createShortcutXml('add', 'add', 'rondo://add')}
  ${createShortcutXml('due', 'check', 'rondo://home')}
</shortcuts>
`;

const withAppIntents: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } = IOSConfig.XcodeUtils;
    const intentsDirectory = `${IOSConfig.XcodeUtils.getProjectName(projectRoot)}/Intents`;
    fs.cpSync(path.join(projectRoot, APP_SOURCE_DIRECTORY), path.join(platformProjectRoot, intentsDirectory), {
      recursive: true,
    });

    for (const file of [...APP_SOURCE_FILES, ...APP_RESOURCE_FILES]) {
      const filepath = `${intentsDirectory}/${file}`;
      // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- The xcode package has no type declarations.
      const options = { filepath, groupName: path.dirname(filepath), project: modConfig.modResults };
      ensureGroupRecursively(options.project, options.groupName);
      if (APP_SOURCE_FILES.includes(file)) addBuildSourceFileToGroup(options);
      else addResourceFileToGroup({ ...options, isBuildFile: true });
    }
    return modConfig;
  });

/** Siri routes a spoken phrase only to an app with this entitlement. */
const withSiriEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.siri'] = true;
    return modConfig;
  });

const withShortcutsResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      fs.mkdirSync(directory, { recursive: true });
      fs.writeFileSync(path.join(directory, 'shortcuts.xml'), SHORTCUTS_XML);
      return modConfig;
    },
  ]);

const withShortcutsMetaData: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity: { $: unknown; 'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[] } =
      AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== SHORTCUTS_META_DATA),
      { $: { 'android:name': SHORTCUTS_META_DATA, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });

/** The Android widgets need no plugin: Gradle merges the manifest of modules/rondo-widgets. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAppIntents,
    withSiriEntitlement,
    withShortcutsResource,
    withShortcutsMetaData,
    '@bacons/apple-targets',
  ]);

export default withWidgets;
