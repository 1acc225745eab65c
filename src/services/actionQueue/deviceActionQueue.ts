import type { ActionQueue } from './actionQueue';
import { queuedActionSchema, type QueuedAction } from '../../domain/queuedAction';
import { requireRemindersModule } from '../notifier/remindersModule';

function parseAction(json: string): QueuedAction | undefined {
  try {
    return queuedActionSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function createDeviceActionQueue(): ActionQueue {
  const nativeModule = requireRemindersModule();
  return {
    appendAction: (action) => nativeModule.writeQueueEntry(action.id, JSON.stringify(action)),
    async listActions() {
      const actions: QueuedAction[] = [];
      for (const [id, json] of Object.entries(await nativeModule.readQueueEntries())) {
        const action = parseAction(json);
        // Entries are written atomically, so an invalid one can never become valid.
        if (action?.id === id) actions.push(action);
        else await nativeModule.removeQueueEntry(id);
      }
      return actions;
    },
    removeAction: (id) => nativeModule.removeQueueEntry(id),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onActionQueued', listener);
      return () => subscription.remove();
    },
  };
}
