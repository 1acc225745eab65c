import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FieldRow } from '../../components/FieldRow';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getDeliveryHealth } from '../../store/notificationState';

export function NotificationSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const health = useAppState(({ notifications }) => getDeliveryHealth(notifications));
  return (
    <FieldRow
      hasChevron
      icon="notifications-outline"
      label={t('settings.notifications')}
      value={health ? t(`notifications.healthValues.${health}`) : undefined}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
