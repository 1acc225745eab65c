import { bytesToHex } from '@noble/hashes/utils.js';

import { rejectDamagedDatabase } from './integrity';
import { getSchemaVersion, migrateDatabase } from './migrate';
import { createAppDatabase, type AppDatabase } from './session';
import { BACKUP_DIRECTORY } from '../domain/backup';
import { KEY_LENGTH_BYTES } from '../services/cipher/cipher';
import type { SqlConnection } from '../services/databaseStorage/databaseStorage';
import type { Services } from '../services/services';

const PAGE_CACHE_KIB = 64 * 1024;

export const DATABASE_NAME = 'rondo.db';
export const DATABASE_KEY_NAME = 'databaseKey';

/** The key-value entry that names the database in use. It is absent until a recovery replaces the first one. */
const DATABASE_ID_KEY = 'databaseId';

export class MissingKeyError extends Error {
  override name = 'MissingKeyError';
}

export class KeyStoreError extends Error {
  override name = 'KeyStoreError';
}

export class ErasedDatabaseError extends Error {
  override name = 'ErasedDatabaseError';
}

export interface DatabaseLocation {
  fileName: string;
  keyName: string;
}

function getLocation(databaseId: string | null): DatabaseLocation {
  if (databaseId === null) return { fileName: DATABASE_NAME, keyName: DATABASE_KEY_NAME };
  return { fileName: `rondo-${databaseId}.db`, keyName: `${DATABASE_KEY_NAME}-${databaseId}` };
}

export async function getActiveLocation({ keyValueStore }: Services): Promise<DatabaseLocation> {
  return getLocation(await keyValueStore.getItem(DATABASE_ID_KEY));
}

/** A key is never generated while its database exists: it would make that database unreadable for good. */
async function getOrCreateKey(services: Services, { fileName, keyName }: DatabaseLocation): Promise<string> {
  const { secretStore, databaseStorage, cipher } = services;
  const storedKey = await secretStore.getSecret(keyName).catch((cause: unknown) => {
    throw new KeyStoreError(`Secret ${keyName} cannot be read`, { cause });
  });
  if (storedKey) return storedKey;
  if (await databaseStorage.hasDatabase(fileName)) {
    throw new MissingKeyError(`Secret ${keyName} is missing although ${fileName} exists`);
  }
  const key = bytesToHex(await cipher.createRandomBytes(KEY_LENGTH_BYTES));
  await secretStore.setSecret(keyName, key);
  return key;
}

async function openDatabase(
  services: Services,
  location: DatabaseLocation,
  checkConnection?: (connection: SqlConnection) => Promise<void>,
): Promise<AppDatabase> {
  const key = await getOrCreateKey(services, location);
  const connection = await services.databaseStorage.openDatabase(location.fileName, key);
  try {
    await checkConnection?.(connection);
    await migrateDatabase(connection);
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    // Every page that misses the cache is decrypted again. The cache grows only as far as pages are read.
    await connection.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    return createAppDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** SQLite opens a deleted or zero-length file as a new database. A backup shows that this is no first launch. */
async function rejectErasedDatabase({ fileStore }: Services, connection: SqlConnection): Promise<void> {
  if ((await getSchemaVersion(connection)) > 0) return;
  const backupCount = (await fileStore.listFileNames(BACKUP_DIRECTORY)).length;
  if (backupCount > 0) throw new ErasedDatabaseError(`user_version is 0 although ${backupCount} backups exist`);
}

export async function openAppDatabase(services: Services): Promise<AppDatabase> {
  const location = await getActiveLocation(services);
  return openDatabase(services, location, async (connection) => {
    await rejectErasedDatabase(services, connection);
    await rejectDamagedDatabase(services, connection);
  });
}

/**
 * Creates a database with its own file and key, fills it, and only then makes it the active one in a single write.
 * The previous file and its key are never touched.
 */
export async function replaceAppDatabase(
  services: Services,
  fillDatabase: (database: AppDatabase) => Promise<void>,
): Promise<void> {
  const databaseId = services.cipher.createId();
  const database = await openDatabase(services, getLocation(databaseId));
  try {
    await fillDatabase(database);
  } finally {
    await database.close();
  }
  await services.keyValueStore.setItem(DATABASE_ID_KEY, databaseId);
}
