import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { getPrebuildRoot, hasGeneratedFile, readAndroidManifest, readGeneratedFile, readPbxproj } from './prebuild';
import { APP_ICON_NAMES } from '../../src/domain/appearance';
import { COLOR_THEMES } from '../../src/domain/settings';
import { SPLASH } from '../../src/theme/appIcons';

const IOS_CATALOG = 'ios/Rondo/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_RGB = 2;

function listIconSets() {
  return fs.readdirSync(path.join(getPrebuildRoot(), IOS_CATALOG)).filter((name) => name.endsWith('.appiconset'));
}

function listIconImages(iconSet: string) {
  return JSON.parse(readGeneratedFile(`${IOS_CATALOG}/${iconSet}/Contents.json`)).images.map((image) => ({
    variant: image.appearances?.[0].value ?? 'light',
    png: fs.readFileSync(path.join(getPrebuildRoot(), IOS_CATALOG, iconSet, image.filename)),
  }));
}

async function readLauncherEntries() {
  const manifest = await readAndroidManifest();
  return {
    mainActivity: AndroidConfig.Manifest.getMainActivityOrThrow(manifest),
    aliases: AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)['activity-alias'],
  };
}

describe('iOS', () => {
  it('has 8 icons, each in light, dark and tinted', () => {
    const variants = listIconSets().map((iconSet) => listIconImages(iconSet).map(({ variant }) => variant));

    expect(variants).toEqual(Array(8).fill(['light', 'dark', 'tinted']));
  });

  it('has no alpha channel in a light icon', () => {
    const colorTypes = listIconSets().map((iconSet) => listIconImages(iconSet)[0].png[PNG_COLOR_TYPE_OFFSET]);

    expect(colorTypes).toEqual(Array(8).fill(PNG_RGB));
  });

  it('declares the alternate icons in the two configurations of the app target', () => {
    const settings = readPbxproj().match(/(?<=ALTERNATE_APPICON_NAMES = ).*/g);

    expect(settings).toEqual(Array(2).fill('"honey sky lilac rose clay night paper";'));
  });
});

describe('Android', () => {
  it('has 8 launcher aliases of MainActivity', async () => {
    const { aliases } = await readLauncherEntries();

    expect(aliases).toHaveLength(8);
    expect(aliases.map(({ $ }) => $)).toMatchObject(
      APP_ICON_NAMES.map((name) => ({
        'android:name': `.Launcher_${name}`,
        'android:targetActivity': '.MainActivity',
      })),
    );
  });

  it('enables only the Mint alias', async () => {
    const { aliases } = await readLauncherEntries();

    expect(aliases.filter(({ $ }) => $['android:enabled'] === 'true')).toMatchObject([
      { $: { 'android:name': '.Launcher_mint' } },
    ]);
  });

  it('leaves MainActivity its links and no launcher entry', async () => {
    const filters = JSON.stringify((await readLauncherEntries()).mainActivity['intent-filter']);

    expect(filters).toContain('"android:scheme":"rondo"');
    expect(filters).not.toContain('LAUNCHER');
  });

  it('puts the static shortcuts on every alias', async () => {
    const { aliases } = await readLauncherEntries();
    const shortcuts = { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } };

    for (const alias of aliases) expect(alias['meta-data']).toContainEqual(shortcuts);
  });

  it.each(APP_ICON_NAMES)('has the background, foreground and monochrome layers of the %s icon', (name) => {
    const layers = readGeneratedFile(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/launcher_${name}.xml`).match(
      /(?<=@mipmap\/)\w+/g,
    );

    expect(layers.map((layer) => hasGeneratedFile(`${ANDROID_RESOURCES}/mipmap-xxxhdpi/${layer}.png`))).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('has an accent style for every theme and scheme', () => {
    const styleNames = readGeneratedFile(`${ANDROID_RESOURCES}/values/accents.xml`).match(/Accent_\w+/g);

    expect(styleNames).toEqual(COLOR_THEMES.flatMap((theme) => [`Accent_${theme}_light`, `Accent_${theme}_dark`]));
  });

  it('has a dark splash screen', () => {
    expect(readGeneratedFile(`${ANDROID_RESOURCES}/values-night/colors.xml`)).toContain(SPLASH.dark.background);
  });
});
