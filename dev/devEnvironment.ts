import { clearData, loadDemoData } from './demoData';
import { persistState } from './persistState';
import { browserDialogs } from './services/browserDialogs';
import { createBrowserFileServices } from './services/browserFileServices';
import { createBrowserSharingServices } from './services/browserSharingServices';
import { browserDatabaseStorage, browserSecretStore } from './services/browserStorage';
import { BrowserTimePicker } from './services/BrowserTimePicker';
import type { AppContext } from '../src/commands/appContext';
import { updateSettings } from '../src/commands/settings';
import type { Settings } from '../src/domain/settings';
import { startRuntime, type Runtime } from '../src/runtime/runtime';
import { createDeviceKeyValueStore } from '../src/services/keyValueStore/deviceKeyValueStore';
import { createDeviceLocaleSource } from '../src/services/localeSource/deviceLocaleSource';
import type { Services } from '../src/services/services';
import { createFakeClock } from '../test/fakes/fakeClock';
import { createFakeServices, type FakeServices } from '../test/fakes/fakeServices';

export interface DevEnvironment {
  /** What the app receives: the fakes, with browser implementations where a browser can do the job. */
  services: Services;
  fakes: FakeServices;
  getContext: () => Promise<AppContext>;
  /** Does what returning to the foreground does. */
  refreshApp: () => Promise<void>;
  updateSettings: (patch: Partial<Settings>) => Promise<void>;
  loadDemoData: (extraReminderCount?: number) => Promise<void>;
  clearData: () => Promise<void>;
}

function hasState(fake: unknown): fake is { state: Parameters<typeof persistState>[1] } {
  return typeof fake === 'object' && fake !== null && 'state' in fake;
}

export function createDevEnvironment(): DevEnvironment {
  const clock = createFakeClock(Intl.DateTimeFormat().resolvedOptions().timeZone, Date.now);
  const fakes = createFakeServices(clock, browserDatabaseStorage);
  for (const [name, fake] of Object.entries(fakes)) {
    if (hasState(fake)) persistState(name, fake.state);
  }

  const services: Services = {
    ...fakes,
    ...createBrowserFileServices(fakes),
    ...createBrowserSharingServices(fakes),
    dialogs: browserDialogs,
    keyValueStore: createDeviceKeyValueStore(),
    localeSource: createDeviceLocaleSource(),
    logger: { logError: (operation, error) => console.error(operation, error) },
    secretStore: browserSecretStore,
    TimePicker: BrowserTimePicker,
  };

  async function getRuntime(): Promise<Runtime> {
    const result = await startRuntime(services);
    if (result.status === 'failed') throw new Error('The app did not start', { cause: result.error });
    return result.runtime;
  }

  const getContext = async (): Promise<AppContext> => (await getRuntime()).context;

  return {
    services,
    fakes,
    getContext,
    refreshApp: async () => (await getRuntime()).refresh(),
    updateSettings: async (patch) => updateSettings(await getContext(), patch),
    loadDemoData: async (extraReminderCount) => loadDemoData(await getContext(), extraReminderCount),
    clearData: async () => clearData(await getContext()),
  };
}
