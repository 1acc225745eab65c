import { useStore } from 'zustand';

import { createRequiredContext } from './requiredContext';
import type { AppContext } from '../commands/appContext';
import type { AppState } from '../store/appStore';

export const [AppContextProvider, useAppContext] = createRequiredContext<AppContext>('AppContext');

/** `selector` must return a primitive or an object that the store holds; derive anything else with `useMemo`. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppContext().store, selector);
}

export function useToday(): AppState['today'] {
  return useAppState((state) => state.today);
}
