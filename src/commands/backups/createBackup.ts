import { listBackupFiles, rotateBackups, writeBackup } from './backupFiles';
import { takeSnapshot } from './snapshots';
import { monitorIntegrity } from '../../db/integrity';
import type { Backup, BackupReason } from '../../domain/backup';
import { getToday } from '../../services/clock/clock';
import type { AppContext } from '../appContext';
import { runWithFileLock } from '../storage/encryptedFiles';

/** Resolves to `null` when there is nothing to back up. */
export function createBackup(context: AppContext, reason: BackupReason): Promise<Backup | null> {
  const { services } = context;
  return runWithFileLock(services, async () => {
    const backup = await writeBackup(services, await takeSnapshot(context), reason);
    if (backup) await rotateBackups(services, backup);
    return backup;
  });
}

/** Checks the database and takes a backup, unless there is one of the current local day. */
export async function createDailyBackup(context: AppContext): Promise<void> {
  const { clock } = context.services;
  const backupDates = (await listBackupFiles(context.services)).map(
    ({ createdAt }) => clock.getLocalDateTime(createdAt).date,
  );
  if (backupDates.includes(getToday(clock))) return;
  await context.database.runExclusive(({ connection }) => monitorIntegrity(context.services, connection));
  await createBackup(context, 'daily');
}
