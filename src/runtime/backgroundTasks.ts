import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

import { startRuntime } from './runtime';
import type { Services } from '../services/services';

const PERIODIC_TASK_NAME = 'periodicRefresh';
const PERIODIC_INTERVAL_MINUTES = 6 * 60;

/** RefreshWorker.kt starts this task after a press, a delivery, a reboot or a change of time zone. */
const HEADLESS_TASK_NAME = 'RondoRefresh';

/** Resolves to `false` when the database does not open. Queued actions then wait for the next run. */
async function refreshRuntime(services: Services): Promise<boolean> {
  const result = await startRuntime(services);
  if (result.status === 'ready') await result.runtime.refresh();
  return result.status === 'ready';
}

/** Must run while the bundle loads, because the system can start a task without any screen. */
export function registerBackgroundTasks(services: Services): void {
  defineTask(PERIODIC_TASK_NAME, async () =>
    (await refreshRuntime(services)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: PERIODIC_INTERVAL_MINUTES }).catch((error: unknown) =>
    services.logger.logError('registerBackgroundTasks', error),
  );
  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => async () => {
      await refreshRuntime(services);
    });
  }
}
