import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network } from '../../src/services/network/network';

export interface FakeNetwork extends Network {
  state: StoreApi<{ isOnline: boolean }>;
}

export function createFakeNetwork(): FakeNetwork {
  const state = createStore(() => ({ isOnline: true }));
  return {
    state,
    isOnline: async () => state.getState().isOnline,
    subscribe: (listener) => state.subscribe(({ isOnline }) => listener(isOnline)),
  };
}
