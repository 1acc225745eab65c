import { readBackupSnapshot, rotateBackups, writeBackup } from './backupFiles';
import { readSnapshot, writeAsEdits, writeWithVersions } from './snapshots';
import { planImport, planRestore, type BackupFile, type Snapshot, type WritePlan } from '../../domain/backup';
import type { Services } from '../../services/services';
import type { AppContext } from '../appContext';
import { readIntactAttachmentFile, writeAttachmentFile } from '../attachments/attachmentFiles';
import { runWithFileLock } from '../storage/encryptedFiles';
import { runTransaction } from '../transaction';

/** The private copy of a shared list has its own attachment identifiers, and so needs its own files. */
async function copyAttachmentFiles(services: Services, { records }: Snapshot, { copyIds }: WritePlan): Promise<void> {
  for (const { id } of records.attachments) {
    const copyId = copyIds.get(id);
    if (!copyId) continue;
    const bytes = await readIntactAttachmentFile(services, id);
    if (bytes) await writeAttachmentFile(services, copyId, bytes);
  }
}

/**
 * Backs up the current data, then replaces the private data in one transaction.
 * Rotation comes last, so that a failed restore of the oldest backup does not delete it.
 */
export function restoreBackup(context: AppContext, file: BackupFile): Promise<void> {
  const { services } = context;
  return runWithFileLock(services, async () => {
    const snapshot = await readBackupSnapshot(services, file);
    const { result: newBackup } = await runTransaction(context, async (transaction) => {
      const current = await readSnapshot(transaction);
      const backup = await writeBackup(services, current, 'beforeRestore');
      const plan = planRestore(current.records, snapshot);
      await copyAttachmentFiles(services, snapshot, plan);
      writeAsEdits(transaction, plan);
      return backup;
    });
    if (newBackup) await rotateBackups(services, newBackup);
  });
}

/** Fills a new database from `file`. The records keep their versions, so that sync brings back any later edits. */
export async function recoverBackup(context: AppContext, file: BackupFile): Promise<void> {
  const snapshot = await readBackupSnapshot(context.services, file);
  await runTransaction(context, async (transaction) => {
    const plan = planImport((await readSnapshot(transaction)).records, snapshot);
    await copyAttachmentFiles(context.services, snapshot, plan);
    await writeWithVersions(transaction, plan);
  });
}
