import { useCallback, useEffect, useState } from 'react';

import { changeAppIcon } from '../../commands/appearance/appearance';
import type { AppIconName } from '../../domain/appearance';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';

/** Returns the icon that the system reports, `null` until it has answered, and a function that changes it. */
export function useAppIcon(): [AppIconName | null, (name: AppIconName) => Promise<void>] {
  const { appIcon, logger } = useServices();
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const showToast = useShowToast();
  const [iconName, setIconName] = useState<AppIconName | null>(null);

  const loadIconName = useCallback(
    () => appIcon.getIconName().then(setIconName, (error: unknown) => logger.logError('getIconName', error)),
    [appIcon, logger],
  );
  useEffect(() => void loadIconName(), [loadIconName]);

  async function changeIcon(name: AppIconName): Promise<void> {
    const outcome = await runCommand((context) => changeAppIcon(context, name));
    if (outcome.isSuccess && outcome.value === 'refused') {
      showToast({ message: t('appearance.iconRefused'), isError: true });
    }
    await loadIconName();
  }

  return [iconName, changeIcon];
}
