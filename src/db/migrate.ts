import migrationScripts from './migrations/bundle.json';
import { runSqlTransaction } from './session';
import type { SqlConnection } from '../services/databaseStorage/databaseStorage';

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Returns the count of applied migration scripts. */
export async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  return Number((await connection.executeQuery('PRAGMA user_version'))[0]?.[0]);
}

/** Applies each pending script in its own transaction. */
export async function migrateDatabase(connection: SqlConnection, scripts: string[] = migrationScripts): Promise<void> {
  const version = await getSchemaVersion(connection);
  if (version > scripts.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds the supported version ${scripts.length}`);
  }
  for (const [index, script] of scripts.entries()) {
    if (index < version) continue;
    await runSqlTransaction(connection, async () => {
      await connection.executeScript(script);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
