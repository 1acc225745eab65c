import type { ReactElement } from 'react';

import { type IconName } from '../../components/Icon';
import { StatusCard } from '../../components/StatusCard';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { DeliveryHealth } from '../../store/notificationState';
import { type ToneName } from '../../theme';

const APPEARANCES: Record<DeliveryHealth, { icon: IconName; tone: ToneName }> = {
  working: { icon: 'checkmark-circle', tone: 'brand' },
  inexact: { icon: 'time', tone: 'warning' },
  incomplete: { icon: 'warning', tone: 'warning' },
  off: { icon: 'notifications-off', tone: 'overdue' },
};

function useDetails(health: DeliveryHealth): string {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const { plan, unscheduledCount } = useAppState((state) => state.notifications);
  if (health === 'off') return t('notifications.details.off');
  if (health === 'incomplete') return t('notifications.details.incomplete', { count: unscheduledCount });
  if (!plan.coveredUntil) return t('notifications.details.complete');
  return t('notifications.details.coveredUntil', { date: formatDate(plan.coveredUntil, 'weekdayDayMonth', today) });
}

/** Says whether reminders will arrive, and until when they are planned. */
export function DeliveryCard({ health }: { health: DeliveryHealth }): ReactElement {
  const { t } = useLocalizer();
  const details = useDetails(health);
  return <StatusCard {...APPEARANCES[health]} title={t(`notifications.health.${health}`)} message={details} />;
}
