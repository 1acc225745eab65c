import { Pool, type PoolClient } from 'pg';

import { MIGRATIONS } from './migrations';

export const POOL_SIZE = 10;

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 15_000;
/** Any constant that no other application in the database uses. */
const MIGRATION_LOCK_ID = 7_266_360;

export async function runInTransaction<T>(pool: Pool, work: (client: PoolClient) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  // A lost connection also rejects the running query; without a listener it would end the process.
  const ignoreError = (): void => undefined;
  client.on('error', ignoreError);
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await Promise.allSettled([client.query('ROLLBACK')]);
    throw error;
  } finally {
    client.off('error', ignoreError);
    client.release();
  }
}

/** The advisory lock lets several instances start at the same time. */
async function migrateDatabase(client: PoolClient): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
  await client.query('CREATE TABLE IF NOT EXISTS migrations (number integer PRIMARY KEY)');
  const { rows: appliedRows } = await client.query('SELECT number FROM migrations');
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < appliedRows.length) continue;
    await client.query(script);
    await client.query('INSERT INTO migrations VALUES ($1)', [index]);
  }
}

/** Connects and migrates. The error names `DATABASE_URL` but not its value. */
export async function openDatabase(databaseUrl: string): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  try {
    await runInTransaction(pool, migrateDatabase);
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The database at DATABASE_URL is unreachable or cannot be migrated: ${message || code}`);
  }
}
