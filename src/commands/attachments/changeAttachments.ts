import { writeAttachmentFile } from './attachmentFiles';
import type { NewAttachment } from './pickAttachment';
import type { AppContext } from '../appContext';
import { getReminder } from '../reminders/getReminder';
import { requireFeature } from '../requireFeature';
import { runWithFileLock } from '../storage/encryptedFiles';
import { runTransaction, type Commit } from '../transaction';

export interface AttachmentChanges {
  added: readonly NewAttachment[];
  removedIds: readonly string[];
}

/** Writes the files before the records, so that a failure leaves no record without its file. Removing needs no Plus. */
export function changeAttachments(
  context: AppContext,
  reminderId: string,
  { added, removedIds }: AttachmentChanges,
): Promise<Commit<void>> {
  return runWithFileLock(context.services, async () => {
    if (added.length > 0) requireFeature(context.store.getState(), 'attachments');
    for (const { id, bytes } of added) await writeAttachmentFile(context.services, id, bytes);
    return runTransaction(context, ({ state, now, saveRecord, deleteRecord }) => {
      getReminder(state, reminderId);
      added.forEach(({ bytes, ...fields }, index) => {
        saveRecord('attachments', { ...fields, reminderId, createdAt: now + index });
      });
      removedIds.forEach((id) => deleteRecord('attachments', id));
    });
  });
}

/** The file stays for Undo; `deleteUnusedFiles` removes it later. */
export function deleteAttachment(context: AppContext, attachmentId: string): Promise<Commit<void>> {
  return runTransaction(context, ({ deleteRecord }) => deleteRecord('attachments', attachmentId));
}
