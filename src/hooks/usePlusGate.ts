import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { useAppContext, useAppState } from './useAppState';
import { getFeatureAccess, type FeatureAccess, type PlusFeature } from '../domain/plus';

export interface PlusGate {
  access: FeatureAccess;
  /**
   * Runs `action` now when the feature is available. Otherwise opens the paywall and, after a purchase or a restore,
   * runs `action` once the paywall has closed. `action` must not depend on the `access` that it closed over.
   */
  runWithPlus: (action: () => void) => void;
}

export function usePlusGate(feature: PlusFeature): PlusGate {
  const rootNavigation = use(NavigationContainerRefContext);
  const { store } = useAppContext();
  const access = useAppState((state) => getFeatureAccess(feature, state.settings));

  function runWithPlus(action: () => void): void {
    const isAvailable = (): boolean => getFeatureAccess(feature, store.getState().settings) === 'available';
    if (isAvailable()) return action();
    if (!rootNavigation) throw new Error('usePlusGate must be used inside the NavigationContainer');

    const isPaywallOpen = (): boolean =>
      rootNavigation.getRootState()?.routes.some(({ name }) => name === 'Paywall') ?? false;
    if (isPaywallOpen()) return;
    rootNavigation.navigate('Paywall', { feature });
    // Not an effect: the purchase may unmount the caller, such as the button of a locked screen.
    const unsubscribe = rootNavigation.addListener('state', () => {
      if (isPaywallOpen()) return;
      unsubscribe();
      if (isAvailable()) action();
    });
  }

  return { access, runWithPlus };
}
