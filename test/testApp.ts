import { buildDraft, TODAY } from './builders';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { createNodeDatabaseStorage, type NodeDatabaseStorage } from './nodeDatabaseStorage';
import { grantPlus } from './plus';
import type { AppContext } from '../src/commands/appContext';
import { createReminder } from '../src/commands/reminders/saveReminder';
import { saveSettings } from '../src/commands/settings';
import type { Reminder } from '../src/domain/reminder';
import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings';
import { startRuntime, type Runtime } from '../src/runtime/runtime';

export type TestServices = FakeServices & { databaseStorage: NodeDatabaseStorage };

export interface TestOptions {
  /** Defaults to `TODAY` at 08:00 in Berlin. */
  date?: string;
  time?: string;
  timeZone?: string;
  hasPlus?: boolean;
  /** Skips the defaults of an onboarded user who allowed notifications. */
  isFreshInstall?: boolean;
  settings?: Partial<Settings>;
}

export interface TestApp extends Runtime {
  services: TestServices;
  /** Creates a reminder through the real command and returns its identifier. */
  addReminder: (fields?: Parameters<typeof buildDraft>[0]) => Promise<string>;
  getReminder: (reminderId: string) => Reminder;
  /** Lists the pending notifications of reminders as `YYYY-MM-DD HH:mm`, after the subscribers have run. */
  listPendingTimes: () => Promise<string[]>;
}

const runningApps = new Set<Runtime>();

export async function stopTestApps() {
  for (const app of runningApps) await app.stop();
}

export async function createTestServices(options: TestOptions = {}): Promise<TestServices> {
  const clock = createFakeClock(options.timeZone);
  clock.setLocalTime(options.date ?? TODAY, options.time);
  const services = createFakeServices(clock, createNodeDatabaseStorage()) as TestServices;
  if (options.isFreshInstall) return services;

  services.notifier.state.setState({ permission: 'granted' });
  const plusSettings = options.hasPlus ? grantPlus(services) : {};
  await saveSettings(services, {
    ...DEFAULT_SETTINGS,
    hasCompletedOnboarding: true,
    ...plusSettings,
    ...options.settings,
  });
  return services;
}

/** Launches the app without screens on existing `services`. Call it again after `stop` for a relaunch. */
export async function launchTestApp(services: TestServices): Promise<TestApp> {
  const result = await startRuntime(services);
  if (result.status === 'failed') throw result.error;
  const { runtime } = result;
  const context: AppContext = runtime.context;
  const app: TestApp = {
    ...runtime,
    services,
    async stop() {
      runningApps.delete(app);
      await runtime.stop();
    },
    addReminder: async (fields) => (await createReminder(context, buildDraft(fields))).result,
    getReminder: (reminderId) => context.store.getState().reminders.get(reminderId),
    async listPendingTimes() {
      await runtime.refresh();
      const { pending } = services.notifier.state.getState();
      return pending.filter(({ payload }) => payload.target).map(({ fireAt }) => `${fireAt.date} ${fireAt.time}`);
    },
  };
  runningApps.add(app);
  await runtime.refresh();
  return app;
}

/** Starts the real commands, store and subscribers on a new encrypted database and fake services. */
export async function startTestApp(options?: TestOptions): Promise<TestApp> {
  return launchTestApp(await createTestServices(options));
}
