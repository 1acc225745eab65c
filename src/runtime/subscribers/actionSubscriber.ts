import type { AppContext } from '../../commands/appContext';
import { applyQueuedActions } from '../../commands/notifications/applyQueuedActions';
import { requestNavigation } from '../../commands/requestNavigation';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createActionSubscriber(context: AppContext): Subscriber {
  const { notifier, actionQueue } = context.services;
  return createSubscriber(context, {
    name: 'applyQueuedActions',
    run: () => applyQueuedActions(context),
    subscribe: (refresh) => [
      actionQueue.subscribe(() => void refresh()),
      notifier.subscribeToTaps((reminderId) => requestNavigation(context, { screen: 'ReminderDetail', reminderId })),
    ],
  });
}
