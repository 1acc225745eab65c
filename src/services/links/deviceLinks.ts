import { Linking } from 'react-native';

import type { Links } from './links';

export function createDeviceLinks(): Links {
  return {
    openSystemSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    subscribeToUrls(listener) {
      void Linking.getInitialURL().then((url) => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
