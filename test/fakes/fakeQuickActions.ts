import { createEmitter } from './emitter';
import type { QuickActions } from '../../src/services/quickActions/quickActions';

export interface FakeQuickActions extends QuickActions {
  title: string | null;
  /** Set it before the launch to start the app from the quick action. */
  isLaunchAction: boolean;
  selectAddAction: () => void;
}

export function createFakeQuickActions(): FakeQuickActions {
  const selections = createEmitter();
  const quickActions: FakeQuickActions = {
    title: null,
    isLaunchAction: false,
    selectAddAction: selections.emit,
    setAddActionTitle: async (title) => void (quickActions.title = title),
    subscribeToAddAction(listener) {
      if (quickActions.isLaunchAction) listener();
      quickActions.isLaunchAction = false;
      return selections.subscribe(listener);
    },
  };
  return quickActions;
}
