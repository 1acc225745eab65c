import type { ReactElement } from 'react';

import { usePermissionActions } from './usePermissionActions';
import { Banner } from '../../components/Banner';
import { countDaysBetween } from '../../domain/localDate';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';

/** Android hibernates an app after about three months in which neither it nor a notification of it was used. */
const HIBERNATION_RISK_DAYS = 60;

/** Shows the most serious missing permission, of those that would make a planned reminder late or silent. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { notifications, exactAlarms, hibernation } = usePermissionActions();
  const daysUntilNext = useAppState(({ notifications: { plan }, today }) => {
    const nextDate = plan.notifications[0]?.date;
    return nextDate ? countDaysBetween(today, nextDate) : null;
  });

  if (notifications) {
    return (
      <Banner
        icon="notifications-off-outline"
        title={t('notifications.banner.title')}
        message={t('notifications.banner.message')}
        action={notifications}
      />
    );
  }
  if (daysUntilNext === null) return null;
  if (exactAlarms) {
    return (
      <Banner
        icon="time-outline"
        title={t('notifications.permissions.exact')}
        message={t('notifications.permissions.exactOff')}
        action={exactAlarms}
      />
    );
  }
  if (!hibernation || daysUntilNext < HIBERNATION_RISK_DAYS) return null;
  return (
    <Banner
      icon="moon-outline"
      title={t('notifications.permissions.hibernation')}
      message={t('notifications.permissions.hibernationPossible')}
      action={hibernation}
    />
  );
}
