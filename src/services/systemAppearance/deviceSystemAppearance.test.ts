import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { createDeviceSystemAppearance } from './deviceSystemAppearance';
import type { SystemTheme } from './systemAppearance';

const mockNative = { setTintColor: jest.fn(), applyStyle: jest.fn(), setNightMode: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNative }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), setOptions: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const THEME: SystemTheme = {
  themeMode: 'dark',
  colorTheme: 'sky',
  colorScheme: 'dark',
  backgroundColor: '#0A121D',
  accentColor: '#6CB8FF',
};

beforeEach(() => jest.clearAllMocks());

it('holds the splash screen from its creation', () => {
  createDeviceSystemAppearance();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('passes the mode %s to native controls as %s', async (themeMode, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  await createDeviceSystemAppearance().applyTheme({ ...THEME, themeMode });

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it('colours the window behind the screens', async () => {
  await createDeviceSystemAppearance().applyTheme(THEME);

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0A121D');
});

if (Platform.OS === 'ios') {
  it('tints the windows', async () => {
    await createDeviceSystemAppearance().applyTheme(THEME);

    expect(mockNative.setTintColor).toHaveBeenCalledWith('#6CB8FF');
  });
} else {
  it('applies the accent style of the theme', async () => {
    await createDeviceSystemAppearance().applyTheme(THEME);

    expect(mockNative.applyStyle).toHaveBeenCalledWith('Accent_sky_dark');
  });

  it('makes the navigation buttons light in the dark scheme', async () => {
    await createDeviceSystemAppearance().applyTheme(THEME);

    expect(NavigationBar.setStyle).toHaveBeenCalledWith('light');
  });
}
