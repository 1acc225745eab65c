import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStore } from './secretStore';

/** Notification actions and background tasks need the database key while the device is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export function createDeviceSecretStore(): SecretStore {
  return {
    getSecret: (name) => getItemAsync(name, OPTIONS),
    setSecret: (name, value) => setItemAsync(name, value, OPTIONS),
  };
}
