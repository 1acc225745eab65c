import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { DamagedDatabaseError } from './integrity';
import { NewerDatabaseError } from './migrate';
import {
  DATABASE_KEY_NAME,
  ErasedDatabaseError,
  KeyStoreError,
  MissingKeyError,
  openAppDatabase,
} from './openDatabase';
import { damageDatabase, flipBit, getDatabasePath, listTitles, readDatabaseFiles } from '../../test/storageTools';
import { launchTestApp, startTestApp, type TestServices } from '../../test/testApp';

/** Returns the services of a stopped app that has one reminder and its daily backup. */
async function createUsedServices(): Promise<TestServices> {
  const app = await startTestApp();
  await app.addReminder({ title: 'Colonoscopy' });
  await app.refresh();
  await app.stop();
  return app.services;
}

test('the database file and its write-ahead log hold no readable title', async () => {
  const app = await startTestApp();

  await app.addReminder({ title: 'Colonoscopy' });

  const files = readDatabaseFiles(app.services);
  expect(files.map(([name]) => name)).toEqual(expect.arrayContaining(['rondo.db', 'rondo.db-wal']));
  expect(files.filter(([, bytes]) => bytes.includes('Colonoscopy') || bytes.includes('SQLite format'))).toEqual([]);
});

test('no key is generated while a database exists', async () => {
  const services = await createUsedServices();
  services.secretStore.secrets.delete(DATABASE_KEY_NAME);

  await expect(openAppDatabase(services)).rejects.toThrow(MissingKeyError);

  expect(services.secretStore.secrets.has(DATABASE_KEY_NAME)).toBe(false);
});

test('the data opens again once the key store is readable', async () => {
  const services = await createUsedServices();
  jest.spyOn(services.secretStore, 'getSecret').mockRejectedValueOnce(new Error('Interaction is not allowed'));

  await expect(openAppDatabase(services)).rejects.toThrow(KeyStoreError);

  expect(listTitles((await launchTestApp(services)).context)).toEqual(['Colonoscopy']);
});

test('a damaged database is left as it is', async () => {
  const services = await createUsedServices();
  damageDatabase(services);
  const damagedBytes = readFileSync(getDatabasePath(services));

  await expect(openAppDatabase(services)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

  expect(readFileSync(getDatabasePath(services)).equals(damagedBytes)).toBe(true);
});

test('damage that a launch does not read leads to recovery after the next daily check', async () => {
  const services = await createUsedServices();
  const database = await openAppDatabase(services);
  const [[pageOffset]] = await database.runExclusive(({ connection }) =>
    connection.executeQuery("SELECT (rootpage - 1) * 4096 FROM sqlite_master WHERE name = 'completions'"),
  );
  await database.close();
  writeFileSync(getDatabasePath(services), flipBit(readFileSync(getDatabasePath(services)), Number(pageOffset)));
  services.clock.setLocalTime('2027-01-12');

  await (await launchTestApp(services)).stop();

  await expect(openAppDatabase(services)).rejects.toThrow(DamagedDatabaseError);
});

test('a check that failed once does not block an intact database', async () => {
  const services = await createUsedServices();
  services.keyValueStore.items.set('integrityCheckDue', 'true');

  await launchTestApp(services);

  expect(services.keyValueStore.items.has('integrityCheckDue')).toBe(false);
});

test('a database of a newer app version is refused', async () => {
  const services = await createUsedServices();
  const database = await openAppDatabase(services);
  await database.runExclusive(({ connection }) => connection.executeScript('PRAGMA user_version = 999'));
  await database.close();

  await expect(openAppDatabase(services)).rejects.toThrow(NewerDatabaseError);
});

test.each([
  ['deleted', (path: string) => rmSync(path)],
  ['zero-length', (path: string) => writeFileSync(path, '')],
])('a %s database never opens as an empty app while a backup exists', async (_state, eraseFile) => {
  const services = await createUsedServices();
  eraseFile(getDatabasePath(services));

  await expect(openAppDatabase(services)).rejects.toThrow(ErasedDatabaseError);
  await expect(openAppDatabase(services)).rejects.toThrow(ErasedDatabaseError);
});

test('a key that outlived an uninstall is used for the new database', async () => {
  const services = await createUsedServices();
  rmSync(getDatabasePath(services));
  services.fileStore.files.clear();

  expect(listTitles((await launchTestApp(services)).context)).toEqual([]);
});
