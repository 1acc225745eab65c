import type { CloudStore } from './cloudStore';

export function createDeviceCloudStore(): CloudStore {
  throw new Error('createDeviceCloudStore is not implemented');
}
