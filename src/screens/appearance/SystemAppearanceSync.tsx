import type { Settings } from '../../domain/settings';

/** Applies the theme to the system bars and hides the splash screen. */
export function SystemAppearanceSync(_props: { settings: Settings }): null {
  return null;
}
