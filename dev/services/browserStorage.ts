import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseStorage, SqlConnection } from '../../src/services/databaseStorage/databaseStorage';
import { wrapExpoDatabase } from '../../src/services/databaseStorage/expoConnection';
import type { SecretStore } from '../../src/services/secretStore/secretStore';
import { storageFaults } from '../storageFaults';

const FUTURE_SCHEMA_VERSION = 999;

/** Reports a schema version from the future, which is all that the app reads from such a database. */
const newerConnection: SqlConnection = {
  executeScript: async () => undefined,
  executeQuery: async () => [[FUTURE_SCHEMA_VERSION]],
  close: async () => undefined,
};

/** The browser build of expo-sqlite has no SQLCipher, so the preview's database is not encrypted. */
export const browserDatabaseStorage: DatabaseStorage = {
  hasDatabase: async (name) => localStorage.getItem(`database.${name}`) !== null,
  async openDatabase(name) {
    const { fault, fileName } = storageFaults.getState().database;
    if (name === fileName && fault === 'damaged') throw new Error('file is not a database');
    if (name === fileName && fault === 'newer version') return newerConnection;
    localStorage.setItem(`database.${name}`, 'created');
    return wrapExpoDatabase(await openDatabaseAsync(name));
  },
};

function requireUnlockedKeyStore(): void {
  if (storageFaults.getState().isKeyStoreLocked) throw new Error('The key store is locked');
}

export const browserSecretStore: SecretStore = {
  async getSecret(name) {
    requireUnlockedKeyStore();
    return localStorage.getItem(`secret.${name}`);
  },
  async setSecret(name, value) {
    requireUnlockedKeyStore();
    localStorage.setItem(`secret.${name}`, value);
  },
};

export function deleteBrowserSecret(name: string): void {
  localStorage.removeItem(`secret.${name}`);
}
