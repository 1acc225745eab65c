import type { AppContext } from '../commands/appContext';
import { loadRecordMaps } from '../commands/loadRecords';
import { openAppDatabase } from '../db/openDatabase';
import type { Settings } from '../domain/settings';
import { getToday } from '../services/clock/clock';
import type { Services } from '../services/services';
import { createAppStore } from '../store/appStore';

/** Opens the database and loads the store. No subscriber runs yet. */
export async function openContext(services: Services, settings: Settings): Promise<AppContext> {
  const database = await openAppDatabase(services);
  try {
    const records = await database.runExclusive(loadRecordMaps);
    const deviceLocale = services.localeSource.getLocale();
    const store = createAppStore({ ...records, settings, deviceLocale, today: getToday(services.clock) });
    return { services, database, store };
  } catch (error) {
    await database.close();
    throw error;
  }
}
