import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { getAssetPath } from './appearance/files';
import { withAndroidAccents } from './appearance/withAndroidAccents';
import { withAndroidIcons } from './appearance/withAndroidIcons';
import { withIosIcons } from './appearance/withIosIcons';
import { SPLASH } from '../src/theme/appIcons';

const SPLASH_OPTIONS = {
  image: getAssetPath('splash-light.png'),
  imageWidth: 160,
  backgroundColor: SPLASH.light.background,
  dark: { image: getAssetPath('splash-dark.png'), backgroundColor: SPLASH.dark.background },
};

/** List it after every plugin that adds meta-data to MainActivity, which it copies to the launcher aliases. */
const withAppearance: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosIcons,
    withAndroidIcons,
    withAndroidAccents,
    ['expo-splash-screen', SPLASH_OPTIONS],
    // Without the system's scrim, the theme shows behind the three-button bar.
    ['expo-navigation-bar', { enforceContrast: false }],
  ]);

export default withAppearance;
