import type { AppContext } from '../../commands/appContext';
import type { Subscriber } from '../subscriber';
import { createActionSubscriber } from './actionSubscriber';
import { createBackupSubscriber } from './backupSubscriber';
import { createCalendarSubscriber } from './calendarSubscriber';
import { createEntitlementSubscriber } from './entitlementSubscriber';
import { createLinkSubscriber } from './linkSubscriber';
import { createLockSubscriber } from './lockSubscriber';
import { createNotificationSubscriber } from './notificationSubscriber';
import { createSyncSubscriber } from './syncSubscriber';
import { createTrashSubscriber } from './trashSubscriber';
import { createWidgetSubscriber } from './widgetSubscriber';

/** Stages refresh in order and the subscribers of one stage concurrently, so no network call delays a reminder. */
export function createSubscriberStages(
  context: AppContext,
): Record<'input' | 'delivery' | 'maintenance', Subscriber[]> {
  return {
    input: [createLockSubscriber(context), createActionSubscriber(context)],
    delivery: [createNotificationSubscriber(context), createWidgetSubscriber(context), createLinkSubscriber(context)],
    maintenance: [
      createEntitlementSubscriber(context),
      createSyncSubscriber(context),
      createCalendarSubscriber(context),
      createTrashSubscriber(context),
      createBackupSubscriber(context),
    ],
  };
}
