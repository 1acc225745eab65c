import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_APPEARANCE, type AppIconName } from '../../src/domain/appearance';
import type { AppIcon } from '../../src/services/appIcon/appIcon';

interface FakeAppIconState {
  name: AppIconName;
  isRefusing: boolean;
}

export interface FakeAppIcon extends AppIcon {
  state: StoreApi<FakeAppIconState>;
}

export function createFakeAppIcon(): FakeAppIcon {
  const state = createStore<FakeAppIconState>(() => ({ name: DEFAULT_APPEARANCE, isRefusing: false }));
  return {
    state,
    mayCloseApp: false,
    getIconName: async () => state.getState().name,
    async setIconName(name) {
      if (state.getState().isRefusing) throw new Error(`The system refused icon ${name}`);
      state.setState({ name });
    },
  };
}
