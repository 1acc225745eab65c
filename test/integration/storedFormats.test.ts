import { writeFileSync } from 'node:fs';

import type { AppContext } from '../../src/commands/appContext';
import { readAttachmentFile } from '../../src/commands/attachments/attachmentFiles';
import { listBackups } from '../../src/commands/backups/backupFiles';
import { importData } from '../../src/commands/backups/importData';
import { recoverBackup } from '../../src/commands/backups/restoreBackup';
import { takeSnapshot } from '../../src/commands/backups/snapshots';
import { loadDeliveryLog } from '../../src/commands/notifications/deliveryLog';
import { loadSettings } from '../../src/commands/settings';
import { getSchemaVersion } from '../../src/db/migrate';
import migrationScripts from '../../src/db/migrations/bundle.json';
import type { RecordSet } from '../../src/domain/backup';
import { queuedActionSchema } from '../../src/domain/queuedAction';
import { createCodec } from '../../src/sync/codec';
import {
  readFixture,
  readTextFixture,
  V1_CHANNEL_KEY,
  V1_DATABASE_KEY,
  V1_FILE_KEY,
  V1_PASSPHRASE,
} from '../fixtures/v1';
import { buildPdf, getDatabasePath, unlockBytes } from '../storageTools';
import { createTestServices, launchTestApp, startTestApp } from '../testApp';

// Storage names are literals here: renaming a constant in the app would strand existing data, and must fail a test.

function sortTables(records: RecordSet) {
  const sortById = (table: { id: string }[]) => [...table].sort((first, second) => (first.id < second.id ? -1 : 1));
  return Object.fromEntries(Object.entries(records).map(([tableName, table]) => [tableName, sortById(table)]));
}

async function readSortedRecords(context: AppContext) {
  return sortTables((await takeSnapshot(context)).records);
}

const EXPECTED_RECORDS = sortTables(JSON.parse(readTextFixture('records.json')));

test('a version 1 database opens through every migration', async () => {
  const services = await createTestServices();
  services.secretStore.secrets.set('databaseKey', V1_DATABASE_KEY);
  writeFileSync(getDatabasePath(services), readFixture('rondo.db'));

  const { context } = await launchTestApp(services);

  expect(await readSortedRecords(context)).toMatchObject(EXPECTED_RECORDS);
  expect(await context.database.runExclusive(({ connection }) => getSchemaVersion(connection))).toBe(
    migrationScripts.length,
  );
});

test('a version 1 backup restores', async () => {
  const { context, services } = await startTestApp();
  services.secretStore.secrets.set('fileKey', V1_FILE_KEY);
  services.fileStore.files.set('backups/1799650800000.backup', readFixture('daily.backup'));

  await recoverBackup(context, (await listBackups(services)).backups[0]);

  expect(await readSortedRecords(context)).toMatchObject(EXPECTED_RECORDS);
});

test('a version 1 export imports', async () => {
  const { context, services } = await startTestApp();

  await importData(context, await unlockBytes(context, readFixture('export.rondo'), V1_PASSPHRASE));

  expect(await readSortedRecords(context)).toMatchObject(EXPECTED_RECORDS);
  expect(await readAttachmentFile(services, 'warranty')).toEqual(buildPdf().bytes);
});

test('a version 1 attachment decrypts', async () => {
  const services = await createTestServices();
  services.secretStore.secrets.set('fileKey', V1_FILE_KEY);
  services.fileStore.files.set('attachments/warranty', readFixture('warranty.attachment'));

  expect(await readAttachmentFile(services, 'warranty')).toEqual(buildPdf().bytes);
});

test('version 1 settings keep every value', async () => {
  const services = await createTestServices({ isFreshInstall: true });
  services.keyValueStore.items.set('settings', readTextFixture('settings.json'));

  expect(await loadSettings(services)).toMatchObject(JSON.parse(readTextFixture('settings.json')));
});

test('a version 1 queued action is valid', () => {
  const action = JSON.parse(readTextFixture('action.json'));

  expect(queuedActionSchema.parse(action)).toMatchObject(action);
});

test('a version 1 notification log is read', async () => {
  const { keyValueStore } = await createTestServices();
  const entries = JSON.parse(readTextFixture('notificationLog.json'));
  keyValueStore.items.set('notificationLog', JSON.stringify(entries));

  const { delivered } = await loadDeliveryLog(keyValueStore, new Set(), entries[0].instant);

  expect(delivered).toMatchObject(entries);
});

test('a version 1 sync envelope opens', async () => {
  const { cipher } = await createTestServices();

  const { change } = await createCodec(cipher, V1_CHANNEL_KEY).openMessage(
    JSON.parse(readTextFixture('syncEnvelope.json')),
  );

  expect(change.record).toEqual(JSON.parse(readTextFixture('records.json')).reminders[0]);
});
