import type { Page } from 'playwright-core';

import type { Localizer } from '../../src/i18n/localizer';

export interface SceneTools {
  page: Page;
  /** Translates into the variant's language, so that one scene serves all variants. */
  t: Localizer['t'];
  /** Taps the visible control whose accessible name contains `name`. */
  tap: (name: string, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
  /** Opens More, then Settings. */
  openSettings: () => Promise<void>;
  /** Scrolls the visible screen to its end. */
  scrollToEnd: () => Promise<void>;
  /** Saves `<scene>-<name>.png`. */
  capture: (name: string) => Promise<void>;
}

export interface Scene {
  name: string;
  /** The default is an onboarded user with the demo data. */
  start?: 'freshInstall' | 'empty';
  hasPlus?: boolean;
  /** Matches the errors that the app logs for faults that the scene injects. Any other logged error fails the run. */
  expectedErrors?: RegExp;
  run: (tools: SceneTools) => Promise<void>;
}
