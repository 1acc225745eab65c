import type { AppIcon } from './appIcon';

export function createDeviceAppIcon(): AppIcon {
  throw new Error('createDeviceAppIcon is not implemented');
}
