import { loadThumbnail, readAttachmentFile } from './attachmentFiles';
import { deleteAttachment } from './changeAttachments';
import { pickAttachment } from './pickAttachment';
import { lapsePlus } from '../../../test/plus';
import { attachPdf, buildPdf, flipBit, saveReminder } from '../../../test/storageTools';
import { launchTestApp, startTestApp, type TestApp } from '../../../test/testApp';
import { MAX_ATTACHMENT_BYTES } from '../../domain/attachment';
import { BACKUP_FORMAT, encodeHeader, KEPT_BACKUP_COUNT } from '../../domain/backup';
import { UNDO_RETENTION_MS } from '../../runtime/subscribers/backupSubscriber';
import { createBackup } from '../backups/createBackup';
import { trashReminder } from '../reminders/changeReminder';
import { emptyTrash } from '../trash/deleteReminders';
import { undoChanges } from '../undoChanges';

/** The day's backup is taken first, so that it does not refer to the attachment. */
async function startWithAttachment() {
  const app = await startTestApp({ hasPlus: true });
  await saveReminder(app.context, { title: 'Other' });
  await app.refresh();
  const reminderId = await saveReminder(app.context, {});
  return { app, reminderId, attachmentId: await attachPdf(app.context, reminderId) };
}

async function listStoredPaths(app: TestApp): Promise<string[]> {
  await app.refresh();
  return [...app.services.fileStore.files.keys()].filter((path) => /^(attachments|thumbnails)\//.test(path));
}

async function purgeReminder({ context }: TestApp, reminderId: string) {
  await trashReminder(context, reminderId);
  await emptyTrash(context);
}

describe('picking', () => {
  test('a file over 20 MB is refused before it is read', async () => {
    const { context, services } = await startTestApp({ hasPlus: true });
    const file = { sizeBytes: MAX_ATTACHMENT_BYTES + 1, readBytes: jest.fn(), discardFile: jest.fn() };
    services.filePicker.pickDocument = jest.fn().mockResolvedValue({ status: 'picked', file });

    expect(await pickAttachment(context, 'document', '')).toEqual({ status: 'refused', reason: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a file of exactly 20 MB is accepted', async () => {
    const { context, services } = await startTestApp({ hasPlus: true });
    const bytes = new Uint8Array(MAX_ATTACHMENT_BYTES);
    bytes.set(buildPdf().bytes);
    services.filePicker.nextPick = { ...buildPdf(), bytes };

    expect((await pickAttachment(context, 'document', '')).status).toBe('picked');
  });

  test.each([
    ['accepted', buildPdf()],
    ['refused', { ...buildPdf(), bytes: new Uint8Array(10) }],
  ])('the plaintext copy of a file that is %s is deleted', async (_outcome, file) => {
    const { context, services } = await startTestApp({ hasPlus: true });
    services.filePicker.nextPick = file;

    await pickAttachment(context, 'document', '');

    expect(services.filePicker.temporaryFiles.size).toBe(0);
  });

  test('copies that a crash left behind are deleted at launch', async () => {
    const app = await startTestApp();
    await app.stop();
    app.services.filePicker.temporaryFiles.add(buildPdf());

    await launchTestApp(app.services);

    expect(app.services.filePicker.temporaryFiles.size).toBe(0);
  });
});

describe('after Plus lapses', () => {
  test('no attachment can be added', async () => {
    const { app, reminderId } = await startWithAttachment();
    await lapsePlus(app);

    await expect(attachPdf(app.context, reminderId)).rejects.toMatchObject({ code: 'plusRequired' });
  });

  test('an attachment can be deleted', async () => {
    const { app, attachmentId } = await startWithAttachment();
    await lapsePlus(app);

    await deleteAttachment(app.context, attachmentId);

    expect(app.context.store.getState().attachments.size).toBe(0);
  });
});

describe('stored files', () => {
  test('a thumbnail is rendered once', async () => {
    const { app, attachmentId } = await startWithAttachment();
    const renderPdfPage = jest.spyOn(app.services.attachmentRenderer, 'renderPdfPage');
    const attachment = { id: attachmentId, kind: 'pdf' } as const;

    const uris = [await loadThumbnail(app.services, attachment), await loadThumbnail(app.services, attachment)];

    expect(uris[1]).toBe(uris[0]);
    expect(renderPdfPage).toHaveBeenCalledTimes(1);
  });

  test('a modified file is reported as damaged', async () => {
    const { app, attachmentId } = await startWithAttachment();
    const { files } = app.services.fileStore;
    files.set(`attachments/${attachmentId}`, flipBit(files.get(`attachments/${attachmentId}`), 30));

    await expect(readAttachmentFile(app.services, attachmentId)).rejects.toMatchObject({ problem: 'damaged' });
  });

  test('the file stays while its reminder is in the trash', async () => {
    const { app, reminderId } = await startWithAttachment();

    await trashReminder(app.context, reminderId);

    expect(await listStoredPaths(app)).toHaveLength(1);
  });

  test('the file and its thumbnail go when the reminder is purged', async () => {
    const { app, reminderId, attachmentId } = await startWithAttachment();
    await loadThumbnail(app.services, { id: attachmentId, kind: 'pdf' });

    await purgeReminder(app, reminderId);

    expect(await listStoredPaths(app)).toEqual([]);
  });

  test('Undo brings a deleted attachment back with its file', async () => {
    const { app, attachmentId } = await startWithAttachment();
    const { changes } = await deleteAttachment(app.context, attachmentId);
    await app.refresh();

    await undoChanges(app.context, changes);

    expect(await readAttachmentFile(app.services, attachmentId)).toEqual(buildPdf().bytes);
  });

  test('the file of a deleted attachment goes once Undo has expired', async () => {
    const { app, attachmentId } = await startWithAttachment();
    await deleteAttachment(app.context, attachmentId);

    app.services.clock.setNow(app.services.clock.getNow() + UNDO_RETENTION_MS);

    expect(await listStoredPaths(app)).toEqual([]);
  });

  test('the file stays while a backup refers to it', async () => {
    const { app, reminderId } = await startWithAttachment();
    await createBackup(app.context, 'manual');

    await purgeReminder(app, reminderId);

    expect(await listStoredPaths(app)).toHaveLength(1);
  });

  test('the file goes with the last backup that refers to it', async () => {
    const { app, reminderId } = await startWithAttachment();
    await createBackup(app.context, 'manual');
    await purgeReminder(app, reminderId);

    for (let count = 0; count < KEPT_BACKUP_COUNT; count += 1) await createBackup(app.context, 'manual');

    expect(await listStoredPaths(app)).toEqual([]);
  });

  test('no file goes while a backup of a newer format exists', async () => {
    const { app, reminderId } = await startWithAttachment();
    app.services.fileStore.files.set('backups/1.backup', encodeHeader({ ...BACKUP_FORMAT, version: 2 }));

    await purgeReminder(app, reminderId);

    expect(await listStoredPaths(app)).toHaveLength(1);
  });

  test('no file goes while the key store is unreadable', async () => {
    const { app, reminderId } = await startWithAttachment();
    jest.spyOn(app.services.secretStore, 'getSecret').mockRejectedValue(new Error('Interaction is not allowed'));

    await purgeReminder(app, reminderId);

    expect(await listStoredPaths(app)).toHaveLength(1);
  });
});
