import type { AppContext } from '../../commands/appContext';
import { applyQueuedActions } from '../../commands/notifications/applyQueuedActions';
import { reconcileNotifications } from '../../commands/notifications/reconcileNotifications';
import { isDeepEqual } from '../../domain/difference';
import type { AppState } from '../../store/appStore';
import { createSubscriber, type Subscriber } from '../subscriber';

function hasStatusChanged({ notifications }: AppState, previous: AppState): boolean {
  const previousStatus = previous.notifications.status;
  return previousStatus !== null && !isDeepEqual(notifications.status, previousStatus);
}

export function createNotificationSubscriber(context: AppContext): Subscriber {
  const { notifier, logger } = context.services;
  return createSubscriber(context, {
    name: 'reconcileNotifications',
    async run() {
      // A plan without the queued presses would undo what native code did for them, such as scheduling a snooze.
      await applyQueuedActions(context).catch((error: unknown) => logger.logError('applyQueuedActions', error));
      await reconcileNotifications(context);
    },
    isAffected: (state, previous) =>
      state.reminders !== previous.reminders ||
      state.settings !== previous.settings ||
      hasStatusChanged(state, previous),
    subscribe: (refresh) => [notifier.subscribeToActions(() => void refresh())],
  });
}
