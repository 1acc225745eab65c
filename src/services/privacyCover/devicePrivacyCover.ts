import { requireNativeModule } from 'expo';

import type { PrivacyCover } from './privacyCover';

interface RondoPrivacyModule {
  configureCover: (isEnabled: boolean, isLocked: boolean, unlockLabel: string) => Promise<void>;
  addListener: (eventName: 'onUnlockRequest', listener: () => void) => { remove: () => void };
}

function getModule(): RondoPrivacyModule {
  return requireNativeModule<RondoPrivacyModule>('RondoPrivacy');
}

export function createDevicePrivacyCover(): PrivacyCover {
  return {
    configureCover: async ({ isEnabled, isLocked, unlockLabel }) =>
      getModule().configureCover(isEnabled, isLocked, unlockLabel),
    subscribeToUnlockRequests(listener) {
      const subscription = getModule().addListener('onUnlockRequest', listener);
      return () => subscription.remove();
    },
  };
}
