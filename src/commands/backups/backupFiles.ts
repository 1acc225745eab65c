import { decodeSnapshot } from './snapshots';
import {
  BACKUP_DIRECTORY,
  BACKUP_FORMAT,
  backupSummarySchema,
  countItems,
  createBackupFile,
  decodeJson,
  encodeJson,
  FileFormatError,
  listExpiredBackups,
  parseBackupFileNames,
  type Backup,
  type BackupFile,
  type BackupReason,
  type BackupSummary,
  type FileProblem,
  type Snapshot,
} from '../../domain/backup';
import type { Services } from '../../services/services';
import { openEncryptedFile, writeEncryptedFile } from '../storage/encryptedFiles';

export interface BackupListing {
  /** Newest first. */
  backups: Backup[];
  unreadableFiles: (BackupFile & { problem: FileProblem })[];
}

function getPath({ fileName }: BackupFile): string {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

/** Authenticates the whole file and parses only its summary. */
async function readBackup(
  services: Services,
  file: BackupFile,
): Promise<{ backup: Backup; snapshotBytes: Uint8Array }> {
  const readNextFrame = await openEncryptedFile(services, getPath(file), BACKUP_FORMAT);
  const summary = decodeJson(backupSummarySchema, await readNextFrame());
  return { backup: { ...file, ...summary }, snapshotBytes: await readNextFrame() };
}

export async function readBackupSnapshot(services: Services, file: BackupFile): Promise<Snapshot> {
  return decodeSnapshot((await readBackup(services, file)).snapshotBytes);
}

/** Opens no file. */
export async function listBackupFiles({ fileStore }: Services): Promise<BackupFile[]> {
  return parseBackupFileNames(await fileStore.listFileNames(BACKUP_DIRECTORY));
}

/** Needs no database. Rejects when the storage or the key store fails, which says nothing about the files. */
export async function listBackups(services: Services): Promise<BackupListing> {
  const listing: BackupListing = { backups: [], unreadableFiles: [] };
  for (const file of await listBackupFiles(services)) {
    try {
      listing.backups.push((await readBackup(services, file)).backup);
    } catch (error) {
      if (!(error instanceof FileFormatError)) throw error;
      listing.unreadableFiles.push({ ...file, problem: error.problem });
    }
  }
  return listing;
}

/** Writes `snapshot` and reads it back. An empty snapshot is not written and gives `null`. Needs the file lock. */
export async function writeBackup(
  services: Services,
  snapshot: Snapshot,
  reason: BackupReason,
): Promise<Backup | null> {
  const itemCount = countItems(snapshot.records);
  if (itemCount === 0) return null;
  const summary: BackupSummary = { reason, itemCount, attachmentIds: snapshot.records.attachments.map(({ id }) => id) };
  const file = createBackupFile(services.clock.getNow(), await listBackupFiles(services));
  await writeEncryptedFile(services, getPath(file), BACKUP_FORMAT, [encodeJson(summary), encodeJson(snapshot)]);
  try {
    return (await readBackup(services, file)).backup;
  } catch (error) {
    await services.fileStore.deleteFile(getPath(file));
    throw error;
  }
}

/** Deletes the backups that `newBackup` displaces. A failure is only logged, because the next rotation repeats it. */
export async function rotateBackups(services: Services, newBackup: Backup): Promise<void> {
  try {
    const { backups, unreadableFiles } = await listBackups(services);
    for (const file of listExpiredBackups([...backups, ...unreadableFiles], backups, newBackup)) {
      await services.fileStore.deleteFile(getPath(file));
    }
  } catch (error) {
    services.logger.logError('rotateBackups', error);
  }
}
