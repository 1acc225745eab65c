import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3-multiple-ciphers';

import type { DatabaseStorage, SqlConnection } from '../src/services/databaseStorage/databaseStorage';

export type NodeDatabaseStorage = DatabaseStorage & { directory: string };

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })));

export function wrapNodeDatabase(database): SqlConnection {
  return {
    executeScript: async (sql) => void database.exec(sql),
    async executeQuery(sql, parameters = []) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters);
      statement.run(parameters);
      return [];
    },
    close: async () => void database.close(),
  };
}

/** Real SQLCipher 4 files in a temporary directory. */
export function createNodeDatabaseStorage(): NodeDatabaseStorage {
  const directory = mkdtempSync(path.join(tmpdir(), 'rondo-test-'));
  directories.push(directory);
  return {
    directory,
    hasDatabase: async (name) => existsSync(path.join(directory, name)),
    async openDatabase(name, keyHex) {
      const database = new Database(path.join(directory, name));
      database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${keyHex}'"`);
      return wrapNodeDatabase(database);
    },
  };
}
