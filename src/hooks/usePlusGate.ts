import { useNavigation } from '@react-navigation/native';

import { useAppState } from './useAppState';
import { getFeatureAccess, type FeatureAccess, type PlusFeature } from '../domain/plus';

export interface PlusGate {
  access: FeatureAccess;
  /** Runs `action` now when the feature is available; otherwise opens the paywall and runs it after a purchase. */
  runWithPlus: (action: () => void) => void;
}

export function usePlusGate(feature: PlusFeature): PlusGate {
  const navigation = useNavigation();
  const access = useAppState((state) => getFeatureAccess(feature, state.settings));
  return {
    access,
    runWithPlus: (action) => (access === 'available' ? action() : navigation.navigate('Paywall', { feature })),
  };
}
