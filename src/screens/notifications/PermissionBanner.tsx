import type { ReactElement } from 'react';

import { usePermissionActions } from './usePermissionActions';
import { Banner } from '../../components/Banner';
import { useLocalizer } from '../../hooks/useLocalizer';

export function PermissionBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const action = usePermissionActions().notifications;
  if (!action) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('notifications.banner.title')}
      message={t('notifications.banner.message')}
      action={action}
    />
  );
}
