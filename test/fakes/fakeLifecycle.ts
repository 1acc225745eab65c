import { createEmitter } from './emitter';
import type { Lifecycle, LifecycleState } from '../../src/services/lifecycle/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  setState: (state: LifecycleState) => void;
  pressBack: () => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const stateChanges = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  let backListeners: (() => void)[] = [];

  function setState(state: LifecycleState): void {
    currentState = state;
    stateChanges.emit(state);
  }

  return {
    getState: () => currentState,
    subscribe: stateChanges.subscribe,
    subscribeToBackPress(listener) {
      backListeners.push(listener);
      return () => (backListeners = backListeners.filter((other) => other !== listener));
    },
    moveToBackground: () => setState('background'),
    setState,
    pressBack: () => backListeners.at(-1)?.(),
  };
}
