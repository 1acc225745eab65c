import type { PrivacyCover } from './privacyCover';

export function createDevicePrivacyCover(): PrivacyCover {
  throw new Error('createDevicePrivacyCover is not implemented');
}
