import type { AppContext } from '../appContext';

/** A changed status triggers a reconciliation. */
async function updateStatus({ services, store }: AppContext): Promise<void> {
  const status = await services.notifier.getStatus();
  store.setState(({ notifications }) => ({ notifications: { ...notifications, status } }));
}

/** Shows the system prompt for notifications. */
export async function requestNotificationPermission(context: AppContext): Promise<void> {
  await context.services.notifier.requestPermission();
  await updateStatus(context);
}

/** Shows the system prompt for ringing in silent mode. */
export async function requestUrgentPermission(context: AppContext): Promise<void> {
  await context.services.notifier.requestUrgentPermission();
  await updateStatus(context);
}
