import type { QuickActions } from '../../src/services/quickActions/quickActions';

export type FakeQuickActions = QuickActions;

export function createFakeQuickActions(): FakeQuickActions {
  return {};
}
