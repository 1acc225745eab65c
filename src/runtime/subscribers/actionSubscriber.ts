import type { AppContext } from '../../commands/appContext';
import { applyQueuedActions } from '../../commands/notifications/applyQueuedActions';
import { requestNavigation } from '../../commands/requestNavigation';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createActionSubscriber(context: AppContext): Subscriber {
  const { notifier, actionQueue, logger } = context.services;
  return createSubscriber(context, {
    name: 'applyQueuedActions',
    run: () => applyQueuedActions(context),
    subscribe: (refresh) => [
      notifier.subscribeToActions((action) => {
        actionQueue.appendAction(action).then(refresh, (error: unknown) => logger.logError('appendAction', error));
      }),
      notifier.subscribeToTaps((reminderId) => requestNavigation(context, { screen: 'ReminderDetail', reminderId })),
    ],
  });
}
