import { createStore, type StoreApi } from 'zustand/vanilla';

import type { QueuedAction } from '../../src/domain/queuedAction';
import type { ActionQueue } from '../../src/services/actionQueue/actionQueue';

export interface FakeActionQueue extends ActionQueue {
  state: StoreApi<{ actions: QueuedAction[] }>;
}

export function createFakeActionQueue(): FakeActionQueue {
  const state = createStore(() => ({ actions: [] as QueuedAction[] }));
  const listOtherActions = (id: string): QueuedAction[] =>
    state.getState().actions.filter((action) => action.id !== id);
  return {
    state,
    appendAction: async (action) => state.setState({ actions: [...listOtherActions(action.id), action] }),
    listActions: async () => [...state.getState().actions],
    removeAction: async (id) => state.setState({ actions: listOtherActions(id) }),
  };
}
