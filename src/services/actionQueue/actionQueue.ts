import type { QueuedAction } from '../../domain/queuedAction';
import type { Unsubscribe } from '../unsubscribe';

/** Durable storage for actions that were taken outside the app's screens. Native code writes to it too. */
export interface ActionQueue {
  /** An entry with the same `id` stays as it is. */
  appendAction: (action: QueuedAction) => Promise<void>;
  listActions: () => Promise<QueuedAction[]>;
  removeAction: (id: string) => Promise<void>;
  /** Calls `listener` after an entry is appended, by any writer. */
  subscribe: (listener: () => void) => Unsubscribe;
}
