import { createEmitter } from '../../src/services/emitter';
import type { Lifecycle, LifecycleState } from '../../src/services/lifecycle/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  setState: (state: LifecycleState) => void;
  pressBack: () => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const stateChanges = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  let backListeners: (() => void)[] = [];
  return {
    getState: () => currentState,
    subscribe: stateChanges.subscribe,
    subscribeToBackPress(listener) {
      backListeners.push(listener);
      return () => (backListeners = backListeners.filter((other) => other !== listener));
    },
    setState(state) {
      currentState = state;
      stateChanges.emit(state);
    },
    pressBack: () => backListeners.at(-1)?.(),
  };
}
