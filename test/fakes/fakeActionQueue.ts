import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from './emitter';
import type { QueuedAction } from '../../src/domain/queuedAction';
import type { ActionQueue } from '../../src/services/actionQueue/actionQueue';

export interface FakeActionQueue extends ActionQueue {
  state: StoreApi<{ actions: QueuedAction[] }>;
}

export function createFakeActionQueue(): FakeActionQueue {
  const state = createStore(() => ({ actions: [] as QueuedAction[] }));
  const appends = createEmitter();
  return {
    state,
    async appendAction(action) {
      const { actions } = state.getState();
      if (!actions.some(({ id }) => id === action.id)) state.setState({ actions: [...actions, action] });
      appends.emit();
    },
    listActions: async () => [...state.getState().actions],
    removeAction: async (id) =>
      state.setState(({ actions }) => ({ actions: actions.filter((action) => action.id !== id) })),
    subscribe: appends.subscribe,
  };
}
