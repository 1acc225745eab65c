import type { ShareApi } from './shareApi';

export function createDeviceShareApi(): ShareApi {
  throw new Error('createDeviceShareApi is not implemented');
}
