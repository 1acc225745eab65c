import type { AppContext } from './appContext';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import type { Services } from '../services/services';

const SETTINGS_KEY = 'settings';

export async function saveSettings({ keyValueStore }: Services, settings: Settings): Promise<void> {
  await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** Damaged settings must neither block the start nor expose reminders that the app lock may have covered. */
function parseSettings({ logger }: Services, json: string): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json));
  } catch (error) {
    logger.logError('parseSettings', error);
    return { ...DEFAULT_SETTINGS, appLock: true };
  }
}

/** Reads the stored settings. The first call on a device assigns `deviceId`. */
export async function loadSettings(services: Services): Promise<Settings> {
  const storedJson = await services.keyValueStore.getItem(SETTINGS_KEY);
  const storedSettings = parseSettings(services, storedJson ?? '{}');
  if (storedSettings.deviceId) return storedSettings;
  const settings = { ...storedSettings, deviceId: services.cipher.createId() };
  await saveSettings(services, settings);
  return settings;
}

/** Stores `patch`, then updates the store. It shares the database mutex so that two updates cannot interleave. */
export function updateSettings({ services, database, store }: AppContext, patch: Partial<Settings>): Promise<void> {
  return database.runExclusive(async () => {
    const settings = { ...store.getState().settings, ...patch };
    await saveSettings(services, settings);
    store.setState({ settings });
  });
}
