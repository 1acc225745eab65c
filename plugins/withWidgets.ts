import fs from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { APP_IDENTIFIER } from './identifiers';
import { withAppIntents } from './widgets/withAppIntents';
import { withWidgetExtension } from './widgets/withWidgetExtension';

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
  withPlugins(config, [withAppIntents, withShortcutsResource, withShortcutsMetaData, withWidgetExtension]);

export default withWidgets;
