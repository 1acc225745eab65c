import type { ColorTheme, ThemeMode } from '../../domain/settings';

export interface SystemTheme {
  themeMode: ThemeMode;
  colorTheme: ColorTheme;
  /** `themeMode` with `system` resolved. */
  colorScheme: 'light' | 'dark';
  /** Shows behind the screens, for example during a rotation. */
  backgroundColor: string;
  accentColor: string;
}

/** What the operating system draws for the app: alerts, pickers, the keyboard, the window and the splash screen. */
export interface SystemAppearance {
  applyTheme: (theme: SystemTheme) => Promise<void>;
  hideSplashScreen: () => void;
}
