import type { SystemAppearance, SystemTheme } from '../../src/services/systemAppearance/systemAppearance';

export interface FakeSystemAppearance extends SystemAppearance {
  theme: SystemTheme | null;
  /** The theme at the moment that the splash screen was hidden; `undefined` while it shows. */
  themeAtSplashEnd?: SystemTheme | null;
}

export function createFakeSystemAppearance(): FakeSystemAppearance {
  const fake: FakeSystemAppearance = {
    theme: null,
    async applyTheme(theme) {
      fake.theme = theme;
    },
    hideSplashScreen() {
      if (fake.themeAtSplashEnd === undefined) fake.themeAtSplashEnd = fake.theme;
    },
  };
  return fake;
}
