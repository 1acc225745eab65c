import { readFileSync } from 'node:fs';

import type { AppContext } from '../../src/commands/appContext';
import { readAttachmentFile } from '../../src/commands/attachments/attachmentFiles';
import { listBackups } from '../../src/commands/backups/backupFiles';
import { createBackup } from '../../src/commands/backups/createBackup';
import { importData } from '../../src/commands/backups/importData';
import { recoverDatabase } from '../../src/commands/backups/recoverDatabase';
import { recoverBackup, restoreBackup } from '../../src/commands/backups/restoreBackup';
import { takeSnapshot } from '../../src/commands/backups/snapshots';
import { completeReminder } from '../../src/commands/reminders/completeReminder';
import { loadSettings } from '../../src/commands/settings';
import { getSchemaVersion, migrateDatabase } from '../../src/db/migrate';
import { KEPT_BACKUP_COUNT } from '../../src/domain/backup';
import { openContext } from '../../src/runtime/openContext';
import { FAULT_MODES, installFaultInjector, runForEachWrite, type FaultMode } from '../faultInjection';
import {
  attachPdf,
  buildPdf,
  createExportFile,
  damageDatabase,
  getDatabasePath,
  listTitles,
  saveReminder,
  unlockBytes,
} from '../storageTools';
import { createTestServices, type TestServices } from '../testApp';

/** Opens the database without subscribers, so that the only writes are those of the operation under test. */
async function launch(services: TestServices): Promise<AppContext> {
  return openContext(services, await loadSettings(services));
}

interface FaultScenario<T> {
  arrange: (context: AppContext) => Promise<T>;
  act: (context: AppContext, arranged: T) => Promise<unknown>;
  /** Runs after a relaunch. `hasSucceeded` is what the operation reported. */
  assert: (context: AppContext, arranged: T, hasSucceeded: boolean) => Promise<void>;
}

function runWithEachFault<T>(mode: FaultMode, { arrange, act, assert }: FaultScenario<T>): Promise<number> {
  return runForEachWrite(async (writeIndex) => {
    const services = await createTestServices({ hasPlus: true });
    const injector = installFaultInjector(services);
    const context = await launch(services);
    const arranged = await arrange(context);

    injector.arm(mode, writeIndex);
    const [outcome] = await Promise.allSettled([act(context, arranged)]);
    const hasFaulted = injector.disarm();
    await context.database.close();

    const relaunched = await launch(services);
    await assert(relaunched, arranged, outcome.status === 'fulfilled');
    await relaunched.database.close();
    return hasFaulted;
  });
}

async function fillBackups(context: AppContext) {
  for (let count = 0; count < KEPT_BACKUP_COUNT; count += 1) await createBackup(context, 'manual');
  return (await listBackups(context.services)).backups;
}

describe.each(FAULT_MODES)('a %s at each write', (mode) => {
  test('of a backup leaves at least seven readable backups', async () => {
    const faultCount = await runWithEachFault(mode, {
      async arrange(context) {
        await saveReminder(context, { title: 'Filter' });
        await fillBackups(context);
      },
      act: (context) => createBackup(context, 'manual'),
      async assert({ services }) {
        const { backups, unreadableFiles } = await listBackups(services);
        expect(backups.length).toBeGreaterThanOrEqual(KEPT_BACKUP_COUNT);
        expect(unreadableFiles).toEqual([]);
      },
    });

    expect(faultCount).toBeGreaterThan(1);
  });

  test('of a restore gives all of the backup, or changes nothing and keeps the backup', async () => {
    const faultCount = await runWithEachFault(mode, {
      async arrange(context) {
        const reminderId = await saveReminder(context, { title: 'Filter' });
        const oldestBackup = (await fillBackups(context)).at(-1);
        await completeReminder(context, reminderId);
        await saveReminder(context, { title: 'Tyres' });
        return { oldestBackup, before: await takeSnapshot(context) };
      },
      act: (context, { oldestBackup }) => restoreBackup(context, oldestBackup),
      async assert(context, { oldestBackup, before }, hasSucceeded) {
        const { records } = await takeSnapshot(context);
        if (hasSucceeded) {
          expect(records).toMatchObject({ reminders: [{ title: 'Filter', lastDoneOn: null }], completions: [] });
        } else {
          expect(records).toEqual(before.records);
          expect((await listBackups(context.services)).backups).toContainEqual(oldestBackup);
        }
      },
    });

    expect(faultCount).toBeGreaterThan(5);
  });

  test('of an import gives every record with its file, or none', async () => {
    const source = await launch(await createTestServices({ hasPlus: true }));
    const attachmentId = await attachPdf(source, await saveReminder(source, { title: 'Boiler' }));
    const unlockedExport = await unlockBytes(source, (await createExportFile(source)).bytes);
    await source.database.close();

    const faultCount = await runWithEachFault(mode, {
      arrange: (context) => saveReminder(context, { title: 'Filter' }),
      act: (context) => importData(context, unlockedExport),
      async assert(context, _reminderId, hasSucceeded) {
        expect(listTitles(context)).toEqual(hasSucceeded ? ['Boiler', 'Filter'] : ['Filter']);
        expect(context.store.getState().attachments.has(attachmentId)).toBe(hasSucceeded);
        if (hasSucceeded) expect(await readAttachmentFile(context.services, attachmentId)).toEqual(buildPdf().bytes);
      },
    });

    expect(faultCount).toBeGreaterThan(5);
  });

  test('of attaching a file leaves no record without its file', async () => {
    const faultCount = await runWithEachFault(mode, {
      arrange: (context) => saveReminder(context, { title: 'Filter' }),
      act: attachPdf,
      async assert({ store, services }, _reminderId, hasSucceeded) {
        const ids = [...store.getState().attachments.keys()];
        const contents = await Promise.all(ids.map((id) => readAttachmentFile(services, id)));
        expect(contents).toEqual(hasSucceeded ? [buildPdf().bytes] : []);
      },
    });

    expect(faultCount).toBeGreaterThan(2);
  });

  test('of a recovery leads to the restored data or back to recovery, never to an empty app', async () => {
    const faultCount = await runForEachWrite(async (writeIndex) => {
      const services = await createTestServices();
      const injector = installFaultInjector(services);
      const context = await launch(services);
      await saveReminder(context, { title: 'Filter' });
      const backup = await createBackup(context, 'daily');
      await context.database.close();
      damageDatabase(services);
      const damagedBytes = readFileSync(getDatabasePath(services));

      injector.arm(mode, writeIndex);
      const [recovery] = await Promise.allSettled([
        recoverDatabase(services, (target) => recoverBackup(target, backup)),
      ]);
      const hasFaulted = injector.disarm();

      const [relaunch] = await Promise.allSettled([launch(services)]);
      expect(relaunch.status).toBe(recovery.status);
      if (relaunch.status === 'fulfilled') {
        expect(listTitles(relaunch.value)).toEqual(['Filter']);
        await relaunch.value.database.close();
      }
      expect(readFileSync(getDatabasePath(services)).equals(damagedBytes)).toBe(true);
      return hasFaulted;
    });

    expect(faultCount).toBeGreaterThan(5);
  });

  test('of a migration keeps the rows, and the next launch completes it', async () => {
    const scripts = [
      "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')",
      "ALTER TABLE notes ADD COLUMN tag TEXT; UPDATE notes SET body = body || '!'",
      "UPDATE notes SET tag = 'new'",
    ];
    const faultCount = await runForEachWrite(async (writeIndex) => {
      const services = await createTestServices();
      const injector = installFaultInjector(services);
      const openConnection = () => services.databaseStorage.openDatabase('migration.db', '00'.repeat(32));
      const interrupted = await openConnection();
      await migrateDatabase(interrupted, scripts.slice(0, 1));

      injector.arm(mode, writeIndex);
      await Promise.allSettled([migrateDatabase(interrupted, scripts)]);
      const hasFaulted = injector.disarm();
      await interrupted.close();

      const connection = await openConnection();
      await migrateDatabase(connection, scripts);
      expect(await connection.executeQuery('SELECT body, tag FROM notes')).toEqual([['kept!', 'new']]);
      expect(await getSchemaVersion(connection)).toBe(scripts.length);
      await connection.close();
      return hasFaulted;
    });

    expect(faultCount).toBeGreaterThan(5);
  });

  test('of the first launch is followed by a launch that succeeds', async () => {
    const faultCount = await runForEachWrite(async (writeIndex) => {
      const services = await createTestServices({ isFreshInstall: true });
      const injector = installFaultInjector(services);

      injector.arm(mode, writeIndex);
      const [firstLaunch] = await Promise.allSettled([launch(services)]);
      const hasFaulted = injector.disarm();
      if (firstLaunch.status === 'fulfilled') await firstLaunch.value.database.close();

      await (await launch(services)).database.close();
      return hasFaulted;
    });

    expect(faultCount).toBeGreaterThan(5);
  });
});
