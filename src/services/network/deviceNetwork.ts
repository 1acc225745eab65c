import NetInfo from '@react-native-community/netinfo';

import type { Network } from './network';

export function createDeviceNetwork(): Network {
  // The default reachability check requests a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
