import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceDatabaseStorage } from './deviceDatabaseStorage';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/mock/document/SQLite', openDatabaseAsync: jest.fn() }));

function mockDatabase(cipherVersionRows: string[][]) {
  const statements: string[] = [];
  const statement = {
    executeForRawResultAsync: async () => ({ getAllAsync: async () => cipherVersionRows }),
    finalizeAsync: jest.fn(),
  };
  const database = {
    execAsync: async (sql: string) => statements.push(sql),
    prepareAsync: async (sql: string) => statements.push(sql) && statement,
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return { database, statements };
}

test('the raw key is the first statement', async () => {
  const { statements } = mockDatabase([['4.7.0']]);

  await createDeviceDatabaseStorage().openDatabase('rondo.db', 'ab');

  expect(statements[0]).toBe(`PRAGMA key = "x'ab'"`);
});

test('a build without SQLCipher is refused', async () => {
  const { database } = mockDatabase([]);

  await expect(createDeviceDatabaseStorage().openDatabase('rondo.db', 'ab')).rejects.toThrow(/useSQLCipher/);

  expect(database.closeAsync).toHaveBeenCalled();
});

test('hasDatabase looks in the directory of expo-sqlite', async () => {
  const storage = createDeviceDatabaseStorage();

  new File(Paths.document, 'SQLite/rondo.db').create({ intermediates: true });

  expect([await storage.hasDatabase('rondo.db'), await storage.hasDatabase('other.db')]).toEqual([true, false]);
});
