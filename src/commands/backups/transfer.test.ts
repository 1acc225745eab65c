import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { listBackups } from './backupFiles';
import { importData } from './importData';
import { inspectExport, type UnlockedExport } from './openExport';
import { shareExport } from './shareExport';
import { decodeSnapshot, takeSnapshot } from './snapshots';
import { loadDemoData } from '../../../dev/demoData';
import {
  attachPdf,
  buildPdf,
  createExportFile,
  flipBit,
  listTitles,
  PASSPHRASE,
  saveReminder,
  unlockBytes,
} from '../../../test/storageTools';
import { startTestApp } from '../../../test/testApp';
import {
  createMemorySource,
  encodeFrame,
  encodeHeader,
  encodeJson,
  EXPORT_FORMAT,
  MAX_ITERATION_COUNT,
  type Snapshot,
} from '../../domain/backup';
import type { AppContext } from '../appContext';
import { readAttachmentFile } from '../attachments/attachmentFiles';
import { runTransaction } from '../transaction';

const BOILER_ID = 'boiler';

let source: { context: AppContext; snapshot: Snapshot; bytes: Uint8Array; attachmentId: string };
let unlockedExport: UnlockedExport;

// Key derivation is slow by design, so the tests share one export.
beforeAll(async () => {
  const app = await startTestApp({ hasPlus: true, settings: { themeMode: 'dark', lockScreenGeneric: false } });
  const { context } = app;
  await loadDemoData(context);
  const attachmentId = await attachPdf(context, await saveReminder(context, { id: BOILER_ID, title: 'Boiler' }));
  source = {
    context,
    attachmentId,
    snapshot: await takeSnapshot(context),
    bytes: (await createExportFile(context)).bytes,
  };
  unlockedExport = await unlockBytes(context, source.bytes);
  await app.stop();
});

describe('importing on another phone', () => {
  test('gives identical records, without Plus', async () => {
    const { context } = await startTestApp();

    await importData(context, unlockedExport);

    expect((await takeSnapshot(context)).records).toEqual(source.snapshot.records);
  });

  test('gives the attachment files', async () => {
    const { context, services } = await startTestApp();

    await importData(context, unlockedExport);

    expect(await readAttachmentFile(services, source.attachmentId)).toEqual(buildPdf().bytes);
  });

  test('applies the appearance, but neither Plus nor a privacy choice', async () => {
    const { context } = await startTestApp();

    await importData(context, unlockedExport);

    const expected = { themeMode: 'dark', plusEntitlement: 'none', lockScreenGeneric: true };
    expect(context.store.getState().settings).toMatchObject(expected);
  });

  test('keeps the reminders of that phone and backs them up first', async () => {
    const app = await startTestApp();
    await app.addReminder({ title: 'Only here' });

    await importData(app.context, unlockedExport);

    expect(listTitles(app.context)).toEqual(expect.arrayContaining(['Only here', 'Boiler']));
    expect((await listBackups(app.services)).backups).toMatchObject([{ reason: 'beforeImport', itemCount: 1 }]);
  });

  test('a second import adds nothing', async () => {
    const { context } = await startTestApp();
    await importData(context, unlockedExport);

    const result = await importData(context, unlockedExport);

    expect(result).toEqual({ reminderCount: 0, historyCount: 0, attachmentFileCount: 0 });
  });

  test('a reminder that was deleted there returns with a version that beats its tombstone', async () => {
    const app = await startTestApp({ date: '2027-02-01' });
    await runTransaction(app.context, ({ deleteRecord }) => deleteRecord('reminders', BOILER_ID));

    await importData(app.context, unlockedExport);

    expect(app.getReminder(BOILER_ID).updatedAt).toBeGreaterThan(app.services.clock.getNow());
  });

  test('a damaged attachment changes no record', async () => {
    const { context } = await startTestApp();
    const damagedExport = await unlockBytes(context, flipBit(source.bytes, -1));

    await expect(importData(context, damagedExport)).rejects.toMatchObject({ problem: 'damaged' });

    expect(listTitles(context)).toEqual([]);
  });
});

describe('opening an export', () => {
  test('a wrong passphrase is reported as such', async () => {
    await expect(unlockBytes(source.context, source.bytes, 'kettle orbit linen')).rejects.toMatchObject({
      problem: 'wrongPassphrase',
    });
  });

  test.each<[string, string, () => Uint8Array]>([
    ['an empty file', 'unknownFormat', () => new Uint8Array()],
    ['a PDF', 'unknownFormat', () => buildPdf().bytes],
    ['a later version', 'newerFormat', () => encodeHeader({ ...EXPORT_FORMAT, version: 2 })],
    ['changed key parameters', 'damaged', () => flipBit(source.bytes, 100)],
    ['a changed snapshot', 'damaged', () => flipBit(source.bytes, 1_000)],
    ['a file that lacks its last byte', 'damaged', () => source.bytes.slice(0, -1)],
  ])('%s is %s', async (_file, problem, getBytes) => {
    await expect(unlockBytes(source.context, getBytes())).rejects.toMatchObject({ problem });
  });

  test('an iteration count above the bound is refused before any derivation', async () => {
    const { parameters } = await inspectExport(createMemorySource(source.bytes));
    const parameterBytes = encodeJson({ ...parameters, iterationCount: MAX_ITERATION_COUNT + 1 });
    const bytes = concatBytes(
      encodeHeader(EXPORT_FORMAT),
      encodeFrame(parameterBytes),
      encodeFrame(sha256(parameterBytes)),
    );

    await expect(inspectExport(createMemorySource(bytes))).rejects.toMatchObject({ problem: 'damaged' });
  });

  test('a later snapshot version is a newer format', async () => {
    await expect(decodeSnapshot(encodeJson({ version: 2 }))).rejects.toMatchObject({ problem: 'newerFormat' });
  });

  test('an attachment identifier that is a path is refused', async () => {
    const { records } = source.snapshot;
    const attachments = [{ ...records.attachments[0], id: '../backups/1.backup' }];
    const bytes = encodeJson({ ...source.snapshot, records: { ...records, attachments } });

    await expect(decodeSnapshot(bytes)).rejects.toMatchObject({ problem: 'damaged' });
  });
});

describe('exporting', () => {
  test('reports each step', async () => {
    const { context } = await startTestApp({ hasPlus: true });
    await attachPdf(context, await saveReminder(context, {}));
    const onProgress = jest.fn();

    await shareExport(context, PASSPHRASE, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([
      { step: 'key' },
      { step: 'records' },
      { step: 'attachments', completedCount: 0, totalCount: 1 },
    ]);
  });

  test('counts the attachments whose file is on another device', async () => {
    const { context, services } = await startTestApp({ hasPlus: true });
    await attachPdf(context, await saveReminder(context, {}));
    services.fileStore.files.clear();

    expect(await shareExport(context, PASSPHRASE)).toEqual({ omittedFileCount: 1 });
  });
});
