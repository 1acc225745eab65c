import * as z from 'zod/mini';

import { localDateSchema } from './valueSchemas';

export const LANGUAGES = ['en', 'de'] as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const COLOR_THEMES = ['mint', 'honey', 'sky', 'lilac', 'rose', 'clay'] as const;
export const PLUS_ENTITLEMENTS = ['none', 'monthly', 'yearly', 'lifetime'] as const;

/** Device-local preferences; they hold no user text. A missing or invalid value reads as its default. */
export const settingsSchema = z.object({
  /** Empty until the first launch assigns it. */
  deviceId: z.catch(z.string(), ''),
  hasCompletedOnboarding: z.catch(z.boolean(), false),
  language: z.catch(z.enum(['system', ...LANGUAGES]), 'system'),
  themeMode: z.catch(z.enum(THEME_MODES), 'system'),
  colorTheme: z.catch(z.enum(COLOR_THEMES), 'mint'),
  trueBlack: z.catch(z.boolean(), false),
  lockScreenGeneric: z.catch(z.boolean(), true),
  overdueSummary: z.catch(z.boolean(), true),
  appLock: z.catch(z.boolean(), false),
  calendarId: z.catch(z.nullable(z.string()), null),
  cloudSync: z.catch(z.boolean(), false),
  plusEntitlement: z.catch(z.enum(PLUS_ENTITLEMENTS), 'none'),
  trialEnd: z.catch(z.nullable(localDateSchema), null),
  /** Distinguishes a lapsed subscription from one that never existed. */
  hasHadPlus: z.catch(z.boolean(), false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = (typeof LANGUAGES)[number];
export type ThemeMode = Settings['themeMode'];
export type ColorTheme = Settings['colorTheme'];
export type PlusEntitlement = Settings['plusEntitlement'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
