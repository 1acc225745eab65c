import type { Unsubscribe } from '../../src/services/unsubscribe';

export interface Emitter<T> {
  subscribe: (listener: (event: T) => void) => Unsubscribe;
  emit: (event: T) => void;
}

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(event: T) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
