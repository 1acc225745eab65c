import type { Network } from './network';

export function createDeviceNetwork(): Network {
  throw new Error('createDeviceNetwork is not implemented');
}
