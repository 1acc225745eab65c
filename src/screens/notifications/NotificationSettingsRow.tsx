import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FieldRow } from '../../components/FieldRow';
import { useLocalizer } from '../../hooks/useLocalizer';

export function NotificationSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <FieldRow
      hasChevron
      icon="notifications-outline"
      label={t('settings.notifications')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
