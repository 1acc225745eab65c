import type { ReactElement } from 'react';

import { requestNotificationPermission } from '../../commands/notifications/requestPermission';
import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';

export function PermissionBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const permission = useAppState((state) => state.notifications.status?.permission);
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? {
          label: t('common.openSettings'),
          onPress: () => void runCommand(({ services }) => services.links.openSystemSettings()),
        }
      : { label: t('notifications.banner.allow'), onPress: () => void runCommand(requestNotificationPermission) };
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('notifications.banner.title')}
      message={t('notifications.banner.message')}
      action={action}
    />
  );
}
