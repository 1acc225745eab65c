import { computeNotificationPlan, type NotificationPlan } from '../../domain/notifications';
import { getFeatureAccess } from '../../domain/plus';
import { getLocalizer } from '../../i18n/localizer';
import type { AppContext } from '../appContext';
import { buildNotificationRequest } from './notificationRequest';

const EMPTY_PLAN: NotificationPlan = { notifications: [], coveredUntil: null };

export function computeCurrentPlan({ services, store }: AppContext): NotificationPlan {
  const { reminders, settings } = store.getState();
  return computeNotificationPlan({
    reminders: reminders.values(),
    now: services.clock.getNow(),
    timeZone: services.clock,
    isNaggingEnabled: getFeatureAccess('nagging', settings) === 'available',
    isSummaryEnabled: settings.overdueSummary,
  });
}

/** Sends only the differences between the plan and the pending list. Runs must not overlap. */
export async function reconcileNotifications(context: AppContext): Promise<void> {
  const { notifier } = context.services;
  const status = await notifier.getStatus();
  const pendingIds = new Set((await notifier.listPendingNotifications()).map(({ id }) => id));

  const state = context.store.getState();
  const plan = status.permission === 'granted' ? computeCurrentPlan(context) : EMPTY_PLAN;
  const localizer = getLocalizer(state);
  const requests = plan.notifications.map((notification) =>
    buildNotificationRequest(notification, state.settings, localizer),
  );
  const plannedIds = new Set(requests.map(({ id }) => id));

  // Cancelling first keeps the pending count within the system limit at every moment.
  for (const id of pendingIds) {
    if (!plannedIds.has(id)) await notifier.cancelNotification(id);
  }
  for (const { id, fireAt, payload } of requests) {
    if (!pendingIds.has(id)) await notifier.scheduleNotification(id, fireAt, payload);
  }
  context.store.setState({ notifications: { status, coveredUntil: plan.coveredUntil } });
}
