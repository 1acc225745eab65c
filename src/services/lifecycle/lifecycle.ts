import type { Unsubscribe } from '../unsubscribe';

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
  /** Consumes Android's back button until unsubscribed. The newest listener receives the press. */
  subscribeToBackPress: (listener: () => void) => Unsubscribe;
  /** Does what Android's back button does on the first screen. */
  moveToBackground: () => void;
}
