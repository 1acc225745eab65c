import path from 'node:path';

import { AndroidConfig, withBaseMod, withDangerousMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { ANDROID_RESOURCES, getAssetPath, readAsset, writeFiles } from './files';
import { APP_ICON_NAMES, DEFAULT_APPEARANCE, type AppIconName } from '../../src/domain/appearance';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type ActivityAlias = AndroidConfig.Manifest.ManifestActivityAlias;

const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';

/** The application's own icon, which system settings and notifications show. */
const withApplicationIcon: ConfigPlugin = (config) => {
  config.android = {
    ...config.android,
    icon: getAssetPath(`android/${DEFAULT_APPEARANCE}-legacy.png`),
    adaptiveIcon: {
      foregroundImage: getAssetPath(`android/${DEFAULT_APPEARANCE}-foreground.png`),
      backgroundImage: getAssetPath(`android/${DEFAULT_APPEARANCE}-background.png`),
      monochromeImage: getAssetPath('android/monochrome.png'),
    },
  };
  return config;
};

function buildAdaptiveIconXml(name: AppIconName): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@mipmap/launcher_${name}_background"/>
  <foreground android:drawable="@mipmap/launcher_${name}_foreground"/>
  <monochrome android:drawable="@mipmap/launcher_monochrome"/>
</adaptive-icon>
`;
}

const withLauncherResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, ANDROID_RESOURCES);
      const readImage = (baseName: string): Buffer => readAsset(projectRoot, `android/${baseName}.png`);
      writeFiles(directory, { 'mipmap-xxxhdpi/launcher_monochrome.png': readImage('monochrome') });
      for (const name of APP_ICON_NAMES) {
        writeFiles(directory, {
          [`mipmap-anydpi-v26/launcher_${name}.xml`]: buildAdaptiveIconXml(name),
          [`mipmap-xxxhdpi/launcher_${name}.png`]: readImage(`${name}-legacy`),
          [`mipmap-xxxhdpi/launcher_${name}_background.png`]: readImage(`${name}-background`),
          [`mipmap-xxxhdpi/launcher_${name}_foreground.png`]: readImage(`${name}-foreground`),
        });
      }
      return modConfig;
    },
  ]);

/** An installed app whose enabled alias is renamed or removed loses its launcher entry. */
function buildAlias(name: AppIconName, metaData: ActivityAlias['meta-data']): ActivityAlias {
  return {
    $: {
      'android:name': `.Launcher_${name}`,
      'android:targetActivity': '.MainActivity',
      'android:enabled': name === DEFAULT_APPEARANCE ? 'true' : 'false',
      'android:exported': 'true',
      'android:icon': `@mipmap/launcher_${name}`,
    },
    'intent-filter': [
      {
        action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
        category: [{ $: { 'android:name': LAUNCHER_CATEGORY } }],
      },
    ],
    // Android reads static shortcuts from the meta-data of the enabled launcher entry.
    'meta-data': metaData ?? [],
  };
}

function moveLauncherEntryToAliases(manifest: AndroidManifest): void {
  const mainActivity: Pick<ActivityAlias, 'intent-filter' | 'meta-data'> =
    AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  mainActivity['intent-filter'] = mainActivity['intent-filter']?.filter(
    ({ category }) => !category?.some(({ $ }) => $['android:name'] === LAUNCHER_CATEGORY),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application['activity-alias'] = APP_ICON_NAMES.map((name) => buildAlias(name, mainActivity['meta-data']));
}

/** `withAndroidManifest` would run before the mods of the plugins listed earlier, so this one calls them first. */
const withLauncherAliases: ConfigPlugin = (config) =>
  withBaseMod<AndroidManifest>(config, {
    platform: 'android',
    mod: 'manifest',
    async action({ modRequest: { nextMod, ...modRequest }, ...modConfig }) {
      if (!nextMod) throw new Error('withBaseMod passed no nextMod');
      const result = await nextMod({ ...modConfig, modRequest });
      moveLauncherEntryToAliases(result.modResults);
      return result;
    },
  });

export const withAndroidIcons: ConfigPlugin = (config) =>
  withPlugins(config, [withApplicationIcon, withLauncherResources, withLauncherAliases]);
