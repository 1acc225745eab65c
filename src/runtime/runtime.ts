import { openContext } from './openContext';
import type { Subscriber } from './subscriber';
import { createSubscriberStages } from './subscribers';
import type { AppContext } from '../commands/appContext';
import { loadSettings } from '../commands/settings';
import { isDeepEqual } from '../domain/difference';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { getToday } from '../services/clock/clock';
import type { Services } from '../services/services';

/** The running app without its screens. */
export interface Runtime {
  context: AppContext;
  /** Updates the date and the locale, then refreshes every subscriber. Never rejects. */
  refresh: () => Promise<void>;
  stop: () => Promise<void>;
}

export type StartResult =
  { status: 'ready'; runtime: Runtime } | { status: 'failed'; error: unknown; settings: Settings };

const startResults = new WeakMap<Services, Promise<StartResult>>();

function updateEnvironment({ services, store }: AppContext): void {
  const deviceLocale = services.localeSource.getLocale();
  if (!isDeepEqual(deviceLocale, store.getState().deviceLocale)) store.setState({ deviceLocale });
  store.setState({ today: getToday(services.clock) });
}

async function refreshStage(stage: Subscriber[]): Promise<void> {
  await Promise.all(stage.map((subscriber) => subscriber.refresh()));
}

function createRuntime(context: AppContext): Runtime {
  const { services, store } = context;
  const stages = createSubscriberStages(context);

  async function refresh(): Promise<void> {
    updateEnvironment(context);
    await refreshStage(stages.input);
    await refreshStage(stages.delivery);
    const deliveredReminders = store.getState().reminders;
    await refreshStage(stages.maintenance);
    // A background task ends when this resolves, so a change that sync pulled must be delivered first.
    if (store.getState().reminders !== deliveredReminders) await refreshStage(stages.delivery);
  }

  const subscriptions = [
    services.clock.subscribe(() => void refresh()),
    services.lifecycle.subscribe((state) => {
      if (state === 'active') void refresh();
    }),
  ];

  async function stop(): Promise<void> {
    startResults.delete(services);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await Promise.all(
      Object.values(stages)
        .flat()
        .map((subscriber) => subscriber.stop()),
    );
    await context.database.close();
  }

  return { context, refresh, stop };
}

async function attemptStart(services: Services): Promise<StartResult> {
  let settings = DEFAULT_SETTINGS;
  try {
    settings = await loadSettings(services);
    return { status: 'ready', runtime: createRuntime(await openContext(services, settings)) };
  } catch (error) {
    services.logger.logError('startRuntime', error);
    return { status: 'failed', error, settings };
  }
}

/** Returns the one runtime of `services`, which screens and background tasks share. A failed start is retried by the next call. */
export async function startRuntime(services: Services): Promise<StartResult> {
  const pendingResult = startResults.get(services) ?? attemptStart(services);
  startResults.set(services, pendingResult);
  const result = await pendingResult;
  if (result.status === 'failed') startResults.delete(services);
  return result;
}
