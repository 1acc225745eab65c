import type { Unsubscribe } from '../unsubscribe';

export interface Network {
  /** Resolves to `false` only when the device is known to have no connection. */
  isOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
