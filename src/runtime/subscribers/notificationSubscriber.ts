import type { AppContext } from '../../commands/appContext';
import { reconcileNotifications } from '../../commands/notifications/reconcileNotifications';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createNotificationSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, {
    name: 'reconcileNotifications',
    run: () => reconcileNotifications(context),
    isAffected: (state, previous) =>
      state.reminders !== previous.reminders ||
      state.settings !== previous.settings ||
      state.notifications.status?.permission !== previous.notifications.status?.permission,
  });
}
