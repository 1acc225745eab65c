import type { QuickActions } from './quickActions';

export function createDeviceQuickActions(): QuickActions {
  throw new Error('createDeviceQuickActions is not implemented');
}
