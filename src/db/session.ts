import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '../services/databaseStorage/databaseStorage';

/** Exclusive access to the connection, valid until the callback that received it settles. */
export interface SqlSession {
  connection: SqlConnection;
  orm: SqliteRemoteDatabase;
}

/** The one connection of the app. A second connection would be unkeyed, so a mutex serializes all work. */
export interface AppDatabase {
  runExclusive: <T>(work: (session: SqlSession) => Promise<T>) => Promise<T>;
  close: () => Promise<void>;
}

export function createAppDatabase(connection: SqlConnection): AppDatabase {
  const mutex = new Mutex();
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeQuery(sql, parameters);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  return {
    runExclusive: (work) => mutex.runExclusive(() => work({ connection, orm })),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

export async function runSqlTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK rejects.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
