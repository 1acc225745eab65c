import { AppState, BackHandler } from 'react-native';

import type { Lifecycle, LifecycleState } from './lifecycle';

function getLifecycleState(status: string | null | undefined): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createDeviceLifecycle(): Lifecycle {
  return {
    getState: () => getLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => listener(getLifecycleState(status)));
      return () => subscription.remove();
    },
    subscribeToBackPress(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    moveToBackground: () => BackHandler.exitApp(),
  };
}
