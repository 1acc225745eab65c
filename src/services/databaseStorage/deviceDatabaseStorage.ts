import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseStorage } from './databaseStorage';
import { wrapExpoDatabase } from './expoConnection';

export function createDeviceDatabaseStorage(): DatabaseStorage {
  return {
    hasDatabase: async (name) => new File(`file://${defaultDatabaseDirectory}`, name).exists,
    async openDatabase(name, keyHex) {
      const connection = wrapExpoDatabase(await openDatabaseAsync(name, { useNewConnection: true }));
      await connection.executeScript(`PRAGMA key = "x'${keyHex}'"`);
      // Plain SQLite ignores `PRAGMA key` and would write readable text.
      const versionRows = await connection.executeQuery('PRAGMA cipher_version');
      if (versionRows.length === 0) {
        await connection.close();
        throw new Error('PRAGMA cipher_version returned no row: expo-sqlite was built without useSQLCipher');
      }
      return connection;
    },
  };
}
