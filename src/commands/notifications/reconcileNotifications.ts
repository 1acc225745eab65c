import { countDueReminders } from '../../domain/agenda';
import { computeNotificationPlan, MAX_PENDING_NOTIFICATIONS, type NotificationPlan } from '../../domain/notifications';
import { getFeatureAccess } from '../../domain/plus';
import { getLocalizer } from '../../i18n/localizer';
import type { NotifierStatus } from '../../services/notifier/notifier';
import { EMPTY_PLAN, type NotificationState } from '../../store/notificationState';
import type { AppContext } from '../appContext';
import { loadDeliveryLog, type DeliveryLog } from './deliveryLog';
import { buildNotificationRequest, getNotifierLabels } from './notificationRequest';
import { findLateNotifications, needsDismissal, type Snapshot } from './outdatedNotifications';

type Outcome = Omit<NotificationState, 'status'>;

function takeSnapshot({ services: { clock }, store }: AppContext): Snapshot {
  const { reminders, settings } = store.getState();
  const now = clock.getNow();
  return { reminders, settings, now, today: clock.getLocalDateTime(now).date, timeZone: clock };
}

function computePlan(snapshot: Snapshot, log: DeliveryLog, capacity: number): NotificationPlan {
  const { reminders, settings, now, timeZone } = snapshot;
  return computeNotificationPlan({
    reminders: reminders.values(),
    now,
    timeZone,
    isNaggingEnabled: getFeatureAccess('nagging', settings) === 'available',
    isSummaryEnabled: settings.overdueSummary,
    deliveredTimes: log.delivered.filter((delivered) => timeZone.getInstant(delivered) > now),
    capacity,
  });
}

/** Calls `send` for each item in turn. A failure is logged and does not stop the others. Resolves to their count. */
async function sendEach<T>({ services }: AppContext, items: T[], send: (item: T) => Promise<void>): Promise<number> {
  let failureCount = 0;
  for (const item of items) {
    try {
      await send(item);
    } catch (error) {
      services.logger.logError('reconcileNotifications', error);
      failureCount += 1;
    }
  }
  return failureCount;
}

async function reconcilePending(context: AppContext, { urgentMode }: NotifierStatus): Promise<Outcome> {
  const { notifier, keyValueStore, clock, logger } = context.services;
  const pending = await notifier.listPendingNotifications();
  const pendingIds = new Set(pending.map(({ id }) => id));
  const log = await loadDeliveryLog(keyValueStore, pendingIds, clock.getNow());

  const snapshot = takeSnapshot(context);
  const { kept, missed } = findLateNotifications(pending, snapshot);
  const plan = computePlan(snapshot, log, MAX_PENDING_NOTIFICATIONS - kept.length);
  const localizer = getLocalizer(context.store.getState());
  const options = { ...snapshot, urgentMode, localizer, genericTitle: localizer.t('notifications.genericTitle') };
  const requests = plan.notifications.map((notification) => buildNotificationRequest(notification, options));
  const expectedIds = new Set([...kept, ...requests].map(({ id }) => id));

  const missedRequests = missed.map((notification) => buildNotificationRequest(notification, options));
  await sendEach(context, missedRequests, ({ id, payload }) => notifier.presentNotification(id, payload));

  // Cancelling first keeps the pending count within the system limit at every moment.
  const surplusIds = [...pendingIds].filter((id) => !expectedIds.has(id));
  const uncancelledCount = await sendEach(context, surplusIds, notifier.cancelNotification);
  const freeSlotCount = MAX_PENDING_NOTIFICATIONS - (pendingIds.size - surplusIds.length + uncancelledCount);
  const newRequests = requests.filter(({ id }) => !pendingIds.has(id));
  const excessRequests = newRequests.splice(freeSlotCount);
  const failureCount = await sendEach(context, newRequests, ({ id, fireAt, payload }) =>
    notifier.scheduleNotification(id, fireAt, payload),
  );

  await log.saveLog([...kept, ...requests]).catch((error: unknown) => logger.logError('saveLog', error));
  return { plan, unscheduledCount: failureCount + excessRequests.length };
}

async function cancelPending(context: AppContext): Promise<Outcome> {
  const { notifier } = context.services;
  await sendEach(context, await notifier.listPendingNotifications(), ({ id }) => notifier.cancelNotification(id));
  return { plan: EMPTY_PLAN, unscheduledCount: 0 };
}

async function reconcileDelivered(context: AppContext): Promise<void> {
  const { notifier } = context.services;
  const delivered = await notifier.listDeliveredNotifications();
  const snapshot = takeSnapshot(context);
  const outdated = delivered.filter((notification) => needsDismissal(notification, snapshot));
  await sendEach(context, outdated, ({ id }) => notifier.dismissNotification(id));
  await notifier.setBadgeCount(countDueReminders(snapshot.reminders.values(), snapshot.today));
}

/**
 * Sends only the differences between the plan and the pending list, then dismisses the delivered notifications that
 * no longer apply and updates the badge. Runs must not overlap.
 */
export async function reconcileNotifications(context: AppContext): Promise<void> {
  const { services, store } = context;
  await services.notifier.setLabels(getNotifierLabels(getLocalizer(store.getState())));
  const status = await services.notifier.getStatus();
  const outcome = await (status.permission === 'granted' ? reconcilePending(context, status) : cancelPending(context));
  store.setState({ notifications: { status, ...outcome } });
  await reconcileDelivered(context);
}
