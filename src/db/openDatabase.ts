import { bytesToHex } from '@noble/hashes/utils.js';

import { migrateDatabase } from './migrate';
import { createAppDatabase, type AppDatabase } from './session';
import { KEY_LENGTH_BYTES } from '../services/cipher/cipher';
import type { Services } from '../services/services';

export const DATABASE_NAME = 'rondo.db';
export const DATABASE_KEY_NAME = 'databaseKey';

export class MissingKeyError extends Error {
  override name = 'MissingKeyError';
}

/** A key is never generated while a database exists: it would make that database unreadable for good. */
async function getOrCreateKey({ secretStore, databaseStorage, cipher }: Services): Promise<string> {
  const storedKey = await secretStore.getSecret(DATABASE_KEY_NAME);
  if (storedKey) return storedKey;
  if (await databaseStorage.hasDatabase(DATABASE_NAME)) {
    throw new MissingKeyError(`Secret ${DATABASE_KEY_NAME} is missing although ${DATABASE_NAME} exists`);
  }
  const key = bytesToHex(await cipher.createRandomBytes(KEY_LENGTH_BYTES));
  await secretStore.setSecret(DATABASE_KEY_NAME, key);
  return key;
}

export async function openAppDatabase(services: Services): Promise<AppDatabase> {
  const connection = await services.databaseStorage.openDatabase(DATABASE_NAME, await getOrCreateKey(services));
  try {
    await migrateDatabase(connection);
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    return createAppDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
