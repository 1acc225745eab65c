import type { AppContext } from '../appContext';

/** Shows the system prompt and stores the answer, which triggers a reconciliation. */
export async function requestNotificationPermission({ services, store }: AppContext): Promise<void> {
  await services.notifier.requestPermission();
  const status = await services.notifier.getStatus();
  store.setState(({ notifications }) => ({ notifications: { ...notifications, status } }));
}
