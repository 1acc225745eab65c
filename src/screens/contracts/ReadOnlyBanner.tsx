import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';

export function ReadOnlyBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  if (usePlusGate('contracts').access === 'available') return null;
  return (
    <Banner
      icon="lock-closed-outline"
      title={t('contracts.readOnly.title')}
      message={t('contracts.readOnly.message')}
      action={{
        label: t('contracts.readOnly.action'),
        onPress: () => navigation.navigate('Paywall', { feature: 'contracts' }),
      }}
    />
  );
}
