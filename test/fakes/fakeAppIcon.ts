import type { AppIcon } from '../../src/services/appIcon/appIcon';

export type FakeAppIcon = AppIcon;

export function createFakeAppIcon(): FakeAppIcon {
  return {};
}
