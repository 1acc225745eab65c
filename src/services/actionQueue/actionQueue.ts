import type { QueuedAction } from '../../domain/queuedAction';

/** Durable storage for actions that were taken outside the app's screens. */
export interface ActionQueue {
  appendAction: (action: QueuedAction) => Promise<void>;
  listActions: () => Promise<QueuedAction[]>;
  removeAction: (id: string) => Promise<void>;
}
