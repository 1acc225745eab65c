import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { ANDROID_RESOURCES, writeFiles } from './files';
import { COLOR_THEMES, type ColorTheme } from '../../src/domain/settings';
import { getColors, type ColorScheme } from '../../src/theme/palettes';

const ACCENT_ATTRIBUTES = ['colorAccent', 'android:colorAccent', 'colorPrimary'];

/** The styles are looked up by name, which the resource shrinker cannot see. */
const KEEP_RULE = '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@style/Accent_*"/>\n';

function buildStyle(colorTheme: ColorTheme, colorScheme: ColorScheme): string {
  const { ring } = getColors({ colorTheme, trueBlack: false }, colorScheme);
  const items = ACCENT_ATTRIBUTES.map((attribute) => `    <item name="${attribute}">${ring}</item>\n`);
  return `  <style name="Accent_${colorTheme}_${colorScheme}" parent="">\n${items.join('')}  </style>\n`;
}

/** Android dialogs take their accent only from resources, so each theme gets a style that the app applies at run time. */
export const withAndroidAccents: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const styles = COLOR_THEMES.flatMap((theme) => [buildStyle(theme, 'light'), buildStyle(theme, 'dark')]);
      writeFiles(path.join(modConfig.modRequest.platformProjectRoot, ANDROID_RESOURCES), {
        'values/accents.xml': `<resources>\n${styles.join('')}</resources>\n`,
        'raw/keep_accents.xml': KEEP_RULE,
      });
      return modConfig;
    },
  ]);
