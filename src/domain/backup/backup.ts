import * as z from 'zod/mini';

import type { Instant } from '../localDate';

export const BACKUP_DIRECTORY = 'backups';
export const KEPT_BACKUP_COUNT = 7;

export const backupSummarySchema = z.object({
  reason: z.enum(['daily', 'manual', 'beforeRestore', 'beforeImport']),
  itemCount: z.int(),
  /** The attachment files that must stay while this backup exists. */
  attachmentIds: z.array(z.string()),
});

export type BackupSummary = z.infer<typeof backupSummarySchema>;
export type BackupReason = BackupSummary['reason'];

export interface BackupFile {
  fileName: string;
  createdAt: Instant;
}

export type Backup = BackupFile & BackupSummary;

/** Returns a name that `existingFiles` do not use. */
export function createBackupFile(now: Instant, existingFiles: readonly BackupFile[]): BackupFile {
  let createdAt = now;
  while (existingFiles.some((file) => file.createdAt === createdAt)) createdAt += 1;
  return { fileName: `${createdAt}.backup`, createdAt };
}

/** Newest first. Other names are ignored. */
export function parseBackupFileNames(fileNames: readonly string[]): BackupFile[] {
  return fileNames
    .filter((fileName) => /^\d+\.backup$/.test(fileName))
    .map((fileName) => ({ fileName, createdAt: parseInt(fileName, 10) }))
    .sort((first, second) => second.createdAt - first.createdAt);
}

/**
 * Lists the files beyond the newest `KEPT_BACKUP_COUNT` readable backups. Both lists are newest first.
 * `newBackup` stays even when the clock was set back, and an unreadable file never displaces a readable one.
 */
export function listExpiredBackups(
  files: readonly BackupFile[],
  readableBackups: readonly BackupFile[],
  newBackup: BackupFile,
): BackupFile[] {
  const isOtherFile = ({ fileName }: BackupFile): boolean => fileName !== newBackup.fileName;
  const oldestKept = readableBackups.filter(isOtherFile)[KEPT_BACKUP_COUNT - 2];
  return oldestKept ? files.filter((file) => isOtherFile(file) && file.createdAt < oldestKept.createdAt) : [];
}
