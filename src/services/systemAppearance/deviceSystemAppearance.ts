import { requireNativeModule } from 'expo';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { SystemAppearance } from './systemAppearance';

/** Implemented in modules/rondo-theme. */
interface NativeTheme {
  /** iOS only. */
  setTintColor: (color: string) => Promise<void>;
  /** Android only. plugins/appearance/withAndroidAccents.ts generates the styles. */
  applyStyle: (styleName: string) => Promise<void>;
  /** Android only. From Android 12 the system stores the mode and draws the next splash screen in it. */
  setNightMode: (themeMode: string) => Promise<void>;
}

const SPLASH_FADE_MS = 250;

/** Keeps the splash screen up until `hideSplashScreen`, so it must be called before the first render. */
export function createDeviceSystemAppearance(): SystemAppearance {
  const native = requireNativeModule<NativeTheme>('RondoTheme');
  void SplashScreen.preventAutoHideAsync();

  return {
    async applyTheme({ themeMode, colorTheme, colorScheme, backgroundColor, accentColor }) {
      Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
      await setBackgroundColorAsync(backgroundColor);
      if (Platform.OS === 'ios') return native.setTintColor(accentColor);
      NavigationBar.setStyle(colorScheme === 'dark' ? 'light' : 'dark');
      await native.setNightMode(themeMode);
      await native.applyStyle(`Accent_${colorTheme}_${colorScheme}`);
    },
    hideSplashScreen() {
      SplashScreen.setOptions({ fade: true, duration: SPLASH_FADE_MS });
      SplashScreen.hide();
    },
  };
}
