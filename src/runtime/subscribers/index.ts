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
export function createSubscriberStages(context: AppContext): Subscriber[][] {
  return [
    [createLockSubscriber, createActionSubscriber],
    [createNotificationSubscriber, createWidgetSubscriber, createLinkSubscriber],
    [
      createEntitlementSubscriber,
      createSyncSubscriber,
      createCalendarSubscriber,
      createTrashSubscriber,
      createBackupSubscriber,
    ],
  ].map((factories) => factories.map((createOne) => createOne(context)));
}
