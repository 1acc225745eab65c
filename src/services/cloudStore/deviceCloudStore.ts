import { requireOptionalNativeModule } from 'expo';

import type { CloudStore } from './cloudStore';
import { TransportError, type TransportFailure } from '../../domain/sharing/transportError';

/** The functions of modules/rondo-cloud. */
type NativeCloud = Omit<CloudStore, 'isAvailable'>;

/** The module rejects with `ERR_CLOUD_` and the raw value of `CKError.Code`. */
const FAILURES_BY_CODE: Partial<Record<string, TransportFailure>> = {
  ERR_CLOUD_3: 'offline', // networkUnavailable
  ERR_CLOUD_4: 'unreachable', // networkFailure
  ERR_CLOUD_7: 'rateLimited', // requestRateLimited
  ERR_CLOUD_9: 'signedOut', // notAuthenticated
  ERR_CLOUD_21: 'cursorExpired', // changeTokenExpired
  ERR_CLOUD_23: 'rateLimited', // zoneBusy
  ERR_CLOUD_25: 'storageFull', // quotaExceeded
  ERR_CLOUD_26: 'zoneChanged', // zoneNotFound
  ERR_CLOUD_28: 'zoneChanged', // userDeletedZone
  ERR_CLOUD_32: 'signedOut', // managedAccountRestricted
  ERR_CLOUD_36: 'signedOut', // accountTemporarilyUnavailable
  ERR_KEYCHAIN: 'keyMissing',
};

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

export function createDeviceCloudStore(): CloudStore {
  const nativeCloud = requireOptionalNativeModule<NativeCloud>('RondoCloud');

  async function callNative<T>(call: (cloud: NativeCloud) => Promise<T>): Promise<T> {
    if (!nativeCloud) throw new TransportError('signedOut');
    try {
      return await call(nativeCloud);
    } catch (error) {
      throw new TransportError(FAILURES_BY_CODE[getErrorCode(error)] ?? 'serverError');
    }
  }

  return {
    isAvailable: nativeCloud !== null,
    fetchKeyId: async () => (await callNative((cloud) => cloud.fetchKeyId())) ?? null,
    createZone: (keyId) => callNative((cloud) => cloud.createZone(keyId)),
    deleteZone: () => callNative((cloud) => cloud.deleteZone()),
    getKey: async (keyId) => (await callNative((cloud) => cloud.getKey(keyId))) ?? null,
    saveKey: (keyId, key) => callNative((cloud) => cloud.saveKey(keyId, key)),
    fetchChanges: (cursor) => callNative((cloud) => cloud.fetchChanges(cursor)),
    saveChanges: (changes) => callNative((cloud) => cloud.saveChanges(changes)),
  };
}
