import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { PlusBadge } from '../../components/Badge';
import { FieldRow } from '../../components/FieldRow';
import { CLOUD_CHANNEL_ID } from '../../domain/sharing/channel';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import { getSyncStatus } from '../../store/syncState';

export function CloudSyncRow(): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const hasPlus = usePlusGate('cloudSync').access === 'available';
  const isEnabled = useAppState(({ settings }) => settings.cloudSync);
  const channel = useAppState(({ sync }) => sync.channels.get(CLOUD_CHANNEL_ID));
  if (Platform.OS === 'android') return null;

  const status = channel ? getSyncStatus(channel) : 'waiting';
  const enabledValue = hasPlus ? t(`sharing.status.${status}`) : t('sharing.cloud.paused');
  return (
    <FieldRow
      hasChevron
      icon="cloud-outline"
      label={t('sharing.cloud.title')}
      badge={!hasPlus && <PlusBadge />}
      value={isEnabled ? enabledValue : t('common.off')}
      isValueMuted={!isEnabled}
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}
