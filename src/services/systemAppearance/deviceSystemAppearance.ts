import type { SystemAppearance } from './systemAppearance';

export function createDeviceSystemAppearance(): SystemAppearance {
  throw new Error('createDeviceSystemAppearance is not implemented');
}
