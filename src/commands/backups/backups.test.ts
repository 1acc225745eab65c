import { listBackups } from './backupFiles';
import { createBackup } from './createBackup';
import { recoverDatabase } from './recoverDatabase';
import { recoverBackup, restoreBackup } from './restoreBackup';
import { takeSnapshot } from './snapshots';
import { loadDemoData } from '../../../dev/demoData';
import { TODAY } from '../../../test/builders';
import { attachPdf, buildPdf, damageDatabase, flipBit, listTitles, saveReminder } from '../../../test/storageTools';
import { launchTestApp, startTestApp, type TestApp } from '../../../test/testApp';
import { DATABASE_KEY_NAME } from '../../db/openDatabase';
import type { Backup } from '../../domain/backup';
import { DEFAULT_LIST } from '../../domain/list';
import { addDays } from '../../domain/localDate';
import { readAttachmentFile } from '../attachments/attachmentFiles';
import { completeReminder } from '../reminders/completeReminder';
import { FILE_KEY_NAME } from '../storage/encryptedFiles';
import { runTransaction } from '../transaction';

async function startWithReminder(): Promise<TestApp> {
  const app = await startTestApp({ hasPlus: true });
  await saveReminder(app.context, { id: 'filter', title: 'Filter' });
  return app;
}

async function refreshOnDays(app: TestApp, firstDay: number, lastDay: number) {
  for (let day = firstDay; day <= lastDay; day += 1) {
    app.services.clock.setLocalTime(addDays(TODAY, day));
    await app.refresh();
  }
}

async function listBackupDates({ services }: TestApp): Promise<string[]> {
  const { backups } = await listBackups(services);
  return backups.map(({ createdAt }) => services.clock.getLocalDateTime(createdAt).date);
}

function damageBackup({ services }: TestApp, { fileName }: Backup) {
  const path = `backups/${fileName}`;
  services.fileStore.files.set(path, flipBit(services.fileStore.files.get(path), -20));
}

function deleteFilter({ context }: TestApp) {
  return runTransaction(context, ({ deleteRecord }) => deleteRecord('reminders', 'filter'));
}

describe('taking backups', () => {
  test('one backup is taken per day, however often the app refreshes', async () => {
    const app = await startWithReminder();

    await app.refresh();
    await app.refresh();
    await refreshOnDays(app, 1, 1);

    expect(await listBackupDates(app)).toEqual(['2027-01-12', '2027-01-11']);
  });

  test('the last seven are kept', async () => {
    const app = await startWithReminder();

    await refreshOnDays(app, 0, 8);

    expect(await listBackupDates(app)).toEqual([8, 7, 6, 5, 4, 3, 2].map((day) => addDays(TODAY, day)));
  });

  test('an empty app rotates out no backup', async () => {
    const app = await startWithReminder();
    await app.refresh();
    await deleteFilter(app);

    await refreshOnDays(app, 1, 8);

    expect(await listBackupDates(app)).toEqual([TODAY]);
  });

  test('a backup that does not read back is deleted and rotates out none', async () => {
    const app = await startWithReminder();
    await refreshOnDays(app, 0, 6);
    const { fileStore } = app.services;
    const pathsBefore = [...fileStore.files.keys()];
    jest.spyOn(fileStore, 'writeFile').mockImplementationOnce(async (path, bytes) => {
      fileStore.files.set(path, bytes.slice(0, -1));
    });

    await expect(createBackup(app.context, 'manual')).rejects.toMatchObject({ problem: 'damaged' });

    expect([...fileStore.files.keys()]).toEqual(pathsBefore);
  });

  test('a damaged backup does not count towards the seven', async () => {
    const app = await startWithReminder();
    await refreshOnDays(app, 0, 6);
    damageBackup(app, (await listBackups(app.services)).backups[0]);

    await refreshOnDays(app, 7, 7);

    expect(await listBackupDates(app)).toEqual([7, 5, 4, 3, 2, 1, 0].map((day) => addDays(TODAY, day)));
  });

  test('a new backup is kept after the clock was set back', async () => {
    const app = await startWithReminder();
    await refreshOnDays(app, 1, 7);

    await refreshOnDays(app, -30, -30);

    expect(await listBackupDates(app)).toContain(addDays(TODAY, -30));
  });

  test('backups resume after the file key is lost', async () => {
    const app = await startWithReminder();
    await app.refresh();
    app.services.secretStore.secrets.delete(FILE_KEY_NAME);

    await refreshOnDays(app, 1, 1);

    expect(await listBackupDates(app)).toEqual(['2027-01-12']);
  });
});

describe('restoring', () => {
  test('reverts edits, additions, deletions and history', async () => {
    const app = await startWithReminder();
    await saveReminder(app.context, { id: 'tyres', title: 'Tyres' });
    const backup = await createBackup(app.context, 'manual');
    await completeReminder(app.context, 'tyres');
    await deleteFilter(app);
    await app.addReminder({ title: 'Bins' });

    await restoreBackup(app.context, backup);

    expect(listTitles(app.context)).toEqual(['Filter', 'Tyres']);
    expect(app.getReminder('tyres')).toMatchObject({ nextDue: TODAY, lastDoneOn: null });
    expect((await takeSnapshot(app.context)).records.completions).toEqual([]);
  });

  test('reschedules the notifications', async () => {
    const app = await startWithReminder();
    const backup = await createBackup(app.context, 'manual');
    await completeReminder(app.context, 'filter');
    await app.refresh();

    await restoreBackup(app.context, backup);
    await app.stop();

    const { pending } = app.services.notifier.state.getState();
    expect(pending.filter(({ payload }) => payload.target)).toMatchObject([{ fireAt: { date: TODAY } }]);
  });

  test('takes a backup first, which undoes the restore', async () => {
    const app = await startWithReminder();
    const backup = await createBackup(app.context, 'manual');
    await app.addReminder({ title: 'Bins' });
    await restoreBackup(app.context, backup);

    const [newestBackup] = (await listBackups(app.services)).backups;
    await restoreBackup(app.context, newestBackup);

    expect(newestBackup.reason).toBe('beforeRestore');
    expect(listTitles(app.context)).toEqual(['Bins', 'Filter']);
  });

  test('gives a restored record a version that beats the one it replaces', async () => {
    const app = await startWithReminder();
    const backup = await createBackup(app.context, 'manual');
    await completeReminder(app.context, 'filter');
    const replacedVersion = app.getReminder('filter').updatedAt;

    await restoreBackup(app.context, backup);

    expect(app.getReminder('filter').updatedAt).toBeGreaterThan(replacedVersion);
  });

  test('a damaged backup changes nothing', async () => {
    const app = await startWithReminder();
    const backup = await createBackup(app.context, 'manual');
    await app.addReminder({ title: 'Bins' });
    damageBackup(app, backup);

    await expect(restoreBackup(app.context, backup)).rejects.toMatchObject({ problem: 'damaged' });

    expect(listTitles(app.context)).toEqual(['Bins', 'Filter']);
  });

  test('the private copy of a shared list has its attachment files', async () => {
    const app = await startWithReminder();
    const { context } = app;
    await runTransaction(context, ({ saveRecord }) =>
      saveRecord('lists', { ...DEFAULT_LIST, id: 'flat', shareId: 's' }),
    );
    const attachmentId = await attachPdf(context, await saveReminder(context, { listId: 'flat' }));
    const backup = await createBackup(context, 'manual');
    await runTransaction(context, ({ deleteRecord }) => deleteRecord('lists', 'flat'));

    await restoreBackup(context, backup);

    const [copyId] = context.store.getState().attachments.keys();
    expect(copyId).not.toBe(attachmentId);
    expect(await readAttachmentFile(app.services, copyId)).toEqual(buildPdf().bytes);
  });
});

describe('recovering', () => {
  test.each([
    ['a damaged database', damageDatabase],
    ['a lost database key', ({ secretStore }: TestApp['services']) => secretStore.secrets.delete(DATABASE_KEY_NAME)],
  ])('a backup brings back every record after %s', async (_cause, breakDatabase) => {
    const app = await startTestApp();
    await loadDemoData(app.context);
    await runTransaction(app.context, ({ deleteRecord }) => deleteRecord('categories', 'category-pets'));
    const backup = await createBackup(app.context, 'manual');
    const expected = await takeSnapshot(app.context);
    await app.stop();
    breakDatabase(app.services);

    await recoverDatabase(app.services, (context) => recoverBackup(context, backup));

    const { records } = await takeSnapshot((await launchTestApp(app.services)).context);
    expect(records).toEqual(expected.records);
  });

  test('a fresh start keeps the previous database, its key and the backups', async () => {
    const app = await startWithReminder();
    await app.refresh();
    await app.stop();
    const { secretStore, databaseStorage } = app.services;

    await recoverDatabase(app.services);

    expect(listTitles((await launchTestApp(app.services)).context)).toEqual([]);
    const previousDatabase = await databaseStorage.openDatabase('rondo.db', secretStore.secrets.get(DATABASE_KEY_NAME));
    expect(await previousDatabase.executeQuery('SELECT title FROM reminders')).toEqual([['Filter']]);
    await previousDatabase.close();
    expect(await listBackupDates(app)).toEqual([TODAY]);
  });
});
