import { rotateBackups, writeBackup } from './backupFiles';
import type { UnlockedExport } from './openExport';
import type { ProgressListener } from './shareExport';
import { readSnapshot, takeSnapshot, writeWithVersions } from './snapshots';
import { extractPrivateRecords, planImport } from '../../domain/backup';
import type { TableName } from '../../domain/records';
import type { AppContext } from '../appContext';
import { readIntactAttachmentFile, writeAttachmentFile } from '../attachments/attachmentFiles';
import { updateSettings } from '../settings';
import { runWithFileLock } from '../storage/encryptedFiles';
import { runTransaction } from '../transaction';

export interface ImportResult {
  reminderCount: number;
  historyCount: number;
  attachmentFileCount: number;
}

/** Returns the count of written files. Until the commit nothing refers to them, so a failure leaves unused files only. */
async function importAttachmentFiles(
  context: AppContext,
  { snapshot, attachmentFiles }: UnlockedExport,
  onProgress?: ProgressListener,
): Promise<number> {
  const { services } = context;
  const { copyIds } = extractPrivateRecords((await takeSnapshot(context)).records, snapshot);
  let writtenCount = 0;
  for (const [index, { id, readBytes }] of attachmentFiles.entries()) {
    onProgress?.({ step: 'attachments', completedCount: index, totalCount: attachmentFiles.length });
    const localId = copyIds.get(id) ?? id;
    const bytes = await readBytes();
    if (bytes.length === 0 || (await readIntactAttachmentFile(services, localId))) continue;
    await writeAttachmentFile(services, localId, bytes);
    writtenCount += 1;
  }
  return writtenCount;
}

/** Backs up the current data, then adds the records of `unlockedExport` in one transaction. */
export function importData(
  context: AppContext,
  unlockedExport: UnlockedExport,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const { services } = context;
  return runWithFileLock(services, async () => {
    const attachmentFileCount = await importAttachmentFiles(context, unlockedExport, onProgress);
    const { result: newBackup, changes } = await runTransaction(context, async (transaction) => {
      const current = await readSnapshot(transaction);
      const backup = await writeBackup(services, current, 'beforeImport');
      await writeWithVersions(transaction, planImport(current.records, unlockedExport.snapshot));
      return backup;
    });
    if (newBackup) await rotateBackups(services, newBackup);
    // The records are committed, so this failure must not be reported as a failed import.
    await updateSettings(context, unlockedExport.settings).catch((error: unknown) => {
      services.logger.logError('importSettings', error);
    });

    const countChanges = (name: TableName): number => changes.filter(({ tableName }) => tableName === name).length;
    return { reminderCount: countChanges('reminders'), historyCount: countChanges('completions'), attachmentFileCount };
  });
}
