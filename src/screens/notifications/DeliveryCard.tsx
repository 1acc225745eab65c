import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { DeliveryHealth } from '../../store/notificationState';
import { radius, spacing, useTheme, type ToneName } from '../../theme';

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
  const { icon, tone } = APPEARANCES[health];
  const { background, text: color } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.card, { backgroundColor: background }]}>
      <Icon name={icon} size={32} color={color} />
      <Text variant="heading" role="heading" maxFontSizeMultiplier={1.3} style={{ color }}>
        {t(`notifications.health.${health}`)}
      </Text>
      <Text variant="caption" style={{ color }}>
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xl, borderRadius: radius.card },
});
