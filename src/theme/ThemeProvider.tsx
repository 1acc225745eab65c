import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Colors, ColorScheme } from './colors';
import { getColors } from './palettes';
import { DEFAULT_SETTINGS, type ColorTheme, type Settings } from '../domain/settings';

export interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
  colorTheme: ColorTheme;
}

const ThemeContext = createContext<Theme>({
  colors: getColors(DEFAULT_SETTINGS, 'light'),
  colorScheme: 'light',
  colorTheme: DEFAULT_SETTINGS.colorTheme,
});

interface ThemeProviderProps {
  settings: Pick<Settings, 'themeMode' | 'colorTheme' | 'trueBlack'>;
  children: ReactNode;
}

export function ThemeProvider({ settings, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.themeMode === 'system' ? systemScheme : settings.themeMode;
  const colors = getColors(settings, colorScheme);
  const { colorTheme } = settings;
  const theme = useMemo(() => ({ colors, colorScheme, colorTheme }), [colors, colorScheme, colorTheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
