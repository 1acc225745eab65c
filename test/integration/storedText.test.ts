import { loadThumbnail } from '../../src/commands/attachments/attachmentFiles';
import { changeAttachments } from '../../src/commands/attachments/changeAttachments';
import { pickAttachment, type NewAttachment } from '../../src/commands/attachments/pickAttachment';
import { createBackup } from '../../src/commands/backups/createBackup';
import { restoreBackup } from '../../src/commands/backups/restoreBackup';
import { importCsv } from '../../src/commands/csv/importCsv';
import { pickCsv } from '../../src/commands/csv/pickCsv';
import { trashReminder } from '../../src/commands/reminders/changeReminder';
import { completeReminder } from '../../src/commands/reminders/completeReminder';
import { saveAsTemplate } from '../../src/commands/templates/saveAsTemplate';
import { DEFAULT_LIST } from '../../src/domain/list';
import { TODAY } from '../builders';
import { buildPdf, createExportFile, readDatabaseFiles } from '../storageTools';
import { patchReminder, saveRecord, setOnline, SHARED_LIST_ID, startSharedList } from '../syncHelpers';
import type { TestApp, TestServices } from '../testApp';

/** Part of every text that the scenario enters. */
const MARKER = 'Colonoscopy';

/** Base64 depends on the offset within a 3-byte group, and its first and last characters on the neighbouring bytes. */
const ENCODED_MARKERS = [
  Buffer.from(MARKER),
  Buffer.from(MARKER, 'utf16le'),
  Buffer.from(Buffer.from(MARKER).toString('hex')),
  ...[0, 1, 2].map((offset) => Buffer.from(btoa(' '.repeat(offset) + MARKER).slice(4, -4))),
];

async function attachPickedPdf({ context, services }: TestApp, reminderId: string) {
  services.filePicker.nextPick = buildPdf(MARKER);
  const { attachment } = (await pickAttachment(context, 'document', '')) as { attachment: NewAttachment };
  await changeAttachments(context, reminderId, { added: [attachment], removedIds: [] });
  await loadThumbnail(services, attachment);
}

async function importPickedCsv({ context, services }: TestApp) {
  const csv = `title,scheduleType,interval,anchorMode,nextDue,notifyTime\n${MARKER} CSV,once,1,fixed,2027-03-01,09:00`;
  services.filePicker.nextPick = { name: 'import.csv', mimeType: 'text/csv', bytes: new TextEncoder().encode(csv) };
  await importCsv(context, await pickCsv(context));
}

async function queueSpokenReminder({ services }: TestApp) {
  const encryptedText = await services.widgetHost.encryptSpokenText(`${MARKER} tomorrow`);
  const tap = { id: 'spoken', tappedAt: services.clock.getNow(), tappedOn: TODAY };
  await services.actionQueue.appendAction({ ...tap, type: 'create', encryptedText, language: 'en' });
}

/** Leaves something in every kind of storage, including an upload that failed and an action that is not applied yet. */
async function runFullScenario(): Promise<TestServices> {
  const { owner: app, reminderId: sharedId, shareApi } = await startSharedList();
  const { context, services } = app;
  await saveRecord(app, 'lists', { ...DEFAULT_LIST, id: 'health', name: `${MARKER} list` });
  const reminderId = await app.addReminder({ title: MARKER, notes: `${MARKER} notes`, listId: 'health', leadDays: 2 });
  await attachPickedPdf(app, reminderId);
  await saveAsTemplate(context, reminderId);
  await importPickedCsv(app);
  await trashReminder(context, await app.addReminder({ title: `${MARKER} trashed` }));
  const backup = await createBackup(context, 'manual');
  await completeReminder(context, reminderId);
  await restoreBackup(context, backup);
  await createExportFile(context);
  await app.addReminder({ title: `${MARKER} shared`, listId: SHARED_LIST_ID });
  await app.refresh();
  setOnline(app, false);
  await patchReminder(app, sharedId, { title: `${MARKER} offline` });
  await app.refresh();
  await queueSpokenReminder(app);
  return { ...services, shareApi };
}

/** Files, key-value entries, secrets, the log, and what each fake system service and server has kept. */
function listStoredValues(services: TestServices): [string, Buffer][] {
  const fakeStates = Object.entries(services).flatMap(([name, service]) =>
    'state' in service ? [[name, JSON.stringify(service.state.getState())]] : [],
  );
  const values = [
    ...readDatabaseFiles(services),
    ...services.fileStore.files,
    ...services.keyValueStore.items,
    ...services.secretStore.secrets,
    ...services.shareSheet.sharedFiles.map(({ name, bytes }) => [name, bytes]),
    ...[...services.filePicker.temporaryFiles].map(({ name, bytes }) => [name, bytes]),
    ...services.logger.entries.map(({ operation, error }) => [operation, String(error)]),
    ...fakeStates,
  ] as [string, string | Uint8Array][];
  return values.map(([name, value]) => [name, Buffer.concat([Buffer.from(name), Buffer.from(value)])]);
}

test('after a full scenario, only the widget snapshot holds reminder text', async () => {
  const storedValues = listStoredValues(await runFullScenario());

  const matches = storedValues.filter(([, bytes]) => ENCODED_MARKERS.some((marker) => bytes.includes(marker)));

  expect(matches.map(([name]) => name)).toEqual(['widgetHost']);
  const scannedNames = storedValues.map(([name]) => name.split(/[/.]/)[0]);
  expect(scannedNames).toEqual(
    expect.arrayContaining(['rondo', 'backups', 'attachments', 'thumbnails', 'syncQueue', 'actionQueue', 'notifier']),
  );
});
