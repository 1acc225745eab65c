import type { StoreApi } from 'zustand/vanilla';

/** Keeps a fake's state across reloads, as the operating system that it stands in for would. */
export function persistState<T extends object>(name: string, state: StoreApi<T>): void {
  const key = `fake.${name}`;
  state.setState(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<T>);
  state.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
}
