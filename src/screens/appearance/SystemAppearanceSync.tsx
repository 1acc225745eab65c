import { useEffect } from 'react';

import type { Settings } from '../../domain/settings';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';

/** Applies the theme to what the system draws, then hides the splash screen. It mounts with the first themed frame. */
export function SystemAppearanceSync({ settings: { themeMode } }: { settings: Settings }): null {
  const { systemAppearance, logger } = useServices();
  const { colors, colorScheme, colorTheme } = useTheme();

  useEffect(() => {
    systemAppearance
      .applyTheme({ themeMode, colorTheme, colorScheme, backgroundColor: colors.page, accentColor: colors.ring })
      .catch((error: unknown) => logger.logError('applyTheme', error))
      .finally(systemAppearance.hideSplashScreen);
  }, [systemAppearance, logger, themeMode, colorTheme, colorScheme, colors]);

  return null;
}
