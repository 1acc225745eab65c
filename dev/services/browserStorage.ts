import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseStorage } from '../../src/services/databaseStorage/databaseStorage';
import { wrapExpoDatabase } from '../../src/services/databaseStorage/expoConnection';
import type { SecretStore } from '../../src/services/secretStore/secretStore';

/** The browser build of expo-sqlite has no SQLCipher, so the preview's database is not encrypted. */
export const browserDatabaseStorage: DatabaseStorage = {
  hasDatabase: async (name) => localStorage.getItem(`database.${name}`) !== null,
  async openDatabase(name) {
    localStorage.setItem(`database.${name}`, 'created');
    return wrapExpoDatabase(await openDatabaseAsync(name));
  },
};

export const browserSecretStore: SecretStore = {
  getSecret: async (name) => localStorage.getItem(`secret.${name}`),
  setSecret: async (name, value) => localStorage.setItem(`secret.${name}`, value),
};
