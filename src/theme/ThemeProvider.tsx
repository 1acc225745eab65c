import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Colors } from './colors';
import { getColors, type ColorScheme } from './palettes';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

export interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
}

const ThemeContext = createContext<Theme>({ colors: getColors(DEFAULT_SETTINGS, 'light'), colorScheme: 'light' });

interface ThemeProviderProps {
  settings: Pick<Settings, 'themeMode' | 'colorTheme' | 'trueBlack'>;
  children: ReactNode;
}

export function ThemeProvider({ settings, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.themeMode === 'system' ? systemScheme : settings.themeMode;
  const colors = getColors(settings, colorScheme);
  const theme = useMemo(() => ({ colors, colorScheme }), [colors, colorScheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
