import { ATTACHMENT_DIRECTORY, THUMBNAIL_DIRECTORY } from './attachmentFiles';
import type { AppContext } from '../appContext';
import { listBackups } from '../backups/backupFiles';
import { runWithFileLock } from '../storage/encryptedFiles';

/** Deletes the attachment files and thumbnails that no reminder, pending Undo or backup refers to. */
export function deleteUnusedFiles(
  { services, store }: AppContext,
  isUndoPending: (attachmentId: string) => boolean,
): Promise<void> {
  const { fileStore } = services;

  function isInUse(attachmentId: string): boolean {
    const { attachments, reminders } = store.getState();
    const attachment = attachments.get(attachmentId);
    return attachment ? reminders.has(attachment.reminderId) : isUndoPending(attachmentId);
  }

  const listUnusedIds = async (directory: string): Promise<string[]> =>
    (await fileStore.listFileNames(directory)).filter((id) => !isInUse(id));

  return runWithFileLock(services, async () => {
    for (const id of await listUnusedIds(THUMBNAIL_DIRECTORY))
      await fileStore.deleteFile(`${THUMBNAIL_DIRECTORY}/${id}`);

    const unusedIds = await listUnusedIds(ATTACHMENT_DIRECTORY);
    if (unusedIds.length === 0) return;
    const { backups, unreadableFiles } = await listBackups(services);
    // A backup of a newer app version may refer to any file.
    if (unreadableFiles.some(({ problem }) => problem === 'newerFormat')) return;
    const backedUpIds = new Set(backups.flatMap(({ attachmentIds }) => attachmentIds));
    for (const id of unusedIds) {
      if (!backedUpIds.has(id) && !isInUse(id)) await fileStore.deleteFile(`${ATTACHMENT_DIRECTORY}/${id}`);
    }
  });
}
