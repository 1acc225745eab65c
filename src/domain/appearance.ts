import { COLOR_THEMES } from './settings';

/** Each colour theme has an icon of the same name. */
export const APP_ICON_NAMES = [...COLOR_THEMES, 'night', 'paper'] as const;

export type AppIconName = (typeof APP_ICON_NAMES)[number];

/** The theme and the icon that need no Plus. */
export const DEFAULT_APPEARANCE = 'mint' satisfies AppIconName;
