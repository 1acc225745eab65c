import { NewerDatabaseError } from '../../db/migrate';
import { KeyStoreError, MissingKeyError, replaceAppDatabase } from '../../db/openDatabase';
import { getToday } from '../../services/clock/clock';
import type { Services } from '../../services/services';
import { createAppStore } from '../../store/appStore';
import type { AppContext } from '../appContext';
import { loadRecordMaps } from '../loadRecords';
import { loadSettings } from '../settings';

export type StartProblem = 'keyStoreUnavailable' | 'keyMissing' | 'newerVersion' | 'unreadable';

export function getStartProblem(error: unknown): StartProblem {
  if (error instanceof KeyStoreError) return 'keyStoreUnavailable';
  if (error instanceof MissingKeyError) return 'keyMissing';
  return error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable';
}

/**
 * Replaces a database that does not open with a new one, which `fillDatabase` fills; without it the app starts empty.
 * The previous file stays on the device, and stays the active one when any step fails.
 */
export async function recoverDatabase(
  services: Services,
  fillDatabase?: (context: AppContext) => Promise<unknown>,
): Promise<void> {
  const settings = await loadSettings(services);
  await replaceAppDatabase(services, async (database) => {
    const records = await database.runExclusive(loadRecordMaps);
    const deviceLocale = services.localeSource.getLocale();
    const store = createAppStore({ ...records, settings, deviceLocale, today: getToday(services.clock) });
    await fillDatabase?.({ services, database, store });
  });
}
