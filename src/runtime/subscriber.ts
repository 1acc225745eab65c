import type { AppContext } from '../commands/appContext';
import type { Unsubscribe } from '../services/unsubscribe';
import type { AppState } from '../store/appStore';

/** Keeps something outside the database, such as the pending notifications, in step with the store. */
export interface Subscriber {
  /** Called on launch, on foreground, on a date or time zone change and by the background task. */
  refresh: () => Promise<void>;
  /** Removes the listeners and resolves when no work is running. */
  stop: () => Promise<void>;
}

interface SubscriberOptions {
  /** The operation name in the log. */
  name: string;
  run: () => Promise<void>;
  /** `run` is also called after a store update for which this returns `true`. */
  isAffected?: (state: AppState, previous: AppState) => boolean;
  /** Registers further listeners. */
  subscribe?: (refresh: () => Promise<void>) => Unsubscribe[];
}

/** Runs never overlap, and requests that arrive during one share the next. A failed run is logged. */
export function createSubscriber({ store, services }: AppContext, options: SubscriberOptions): Subscriber {
  const { name, run, isAffected, subscribe } = options;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;

  function refresh(): Promise<void> {
    if (isRunQueued || isStopped) return lastRun;
    isRunQueued = true;
    lastRun = lastRun
      .then(() => {
        isRunQueued = false;
        return run();
      })
      .catch((error: unknown) => services.logger.logError(name, error));
    return lastRun;
  }

  const subscriptions = [
    store.subscribe((state, previous) => {
      if (isAffected?.(state, previous)) void refresh();
    }),
    ...(subscribe?.(refresh) ?? []),
  ];

  return {
    refresh,
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return lastRun;
    },
  };
}
