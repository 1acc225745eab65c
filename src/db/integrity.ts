import type { SqlConnection } from '../services/databaseStorage/databaseStorage';
import type { Services } from '../services/services';

/** Present between a failed check and the launch that repeats it. */
const CHECK_DUE_KEY = 'integrityCheckDue';

export class DamagedDatabaseError extends Error {
  override name = 'DamagedDatabaseError';
}

/** SQLCipher rejects the query for a page that fails authentication; other damage is reported in rows. */
async function isIntact(connection: SqlConnection): Promise<boolean> {
  const rows = await connection.executeQuery('PRAGMA quick_check').catch(() => []);
  return rows[0]?.[0] === 'ok';
}

/** Reads every page, which is too slow for each launch, and asks the next launch to confirm any damage. */
export async function monitorIntegrity({ keyValueStore }: Services, connection: SqlConnection): Promise<void> {
  if (!(await isIntact(connection))) await keyValueStore.setItem(CHECK_DUE_KEY, 'true');
}

/** Repeats a check that `monitorIntegrity` saw fail. */
export async function rejectDamagedDatabase({ keyValueStore }: Services, connection: SqlConnection): Promise<void> {
  if ((await keyValueStore.getItem(CHECK_DUE_KEY)) === null) return;
  if (!(await isIntact(connection))) throw new DamagedDatabaseError('PRAGMA quick_check failed');
  await keyValueStore.removeItem(CHECK_DUE_KEY);
}
