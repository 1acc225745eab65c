import { exportCsv } from './exportCsv';
import { importCsv } from './importCsv';
import { pickCsv } from './pickCsv';
import { TODAY } from '../../../test/builders';
import { listPortableReminders, offerCsvRows } from '../../../test/csvFiles';
import { launchTestApp, startTestApp, type TestApp } from '../../../test/testApp';
import { MAX_CSV_BYTES } from '../../domain/csv';
import { DEFAULT_LIST, DEFAULT_LIST_ID } from '../../domain/list';
import { completeReminder } from '../reminders/completeReminder';
import { runTransaction } from '../transaction';

function buildRow({ title = 'Filter', list = '', category = '', nextDue = TODAY } = {}) {
  return `${title},${list},${category},everyNMonths,1,completion,${nextDue},09:00,`;
}

async function importRows(app: TestApp, ...rows: string[]) {
  offerCsvRows(app, ...rows);
  return (await importCsv(app.context, await pickCsv(app.context))).result;
}

test('a missing list and category are created once, whatever their case', async () => {
  const app = await startTestApp();

  await importRows(app, buildRow({ list: 'Boat', category: 'Hull' }), buildRow({ list: 'BOAT', category: 'hull' }));

  const expected = { list: 'Boat', category: 'Hull' };
  expect(listPortableReminders(app)).toMatchObject([expected, expected]);
});

test('built-in names match in the other language', async () => {
  const app = await startTestApp();

  await importRows(app, buildRow({ list: 'Privat', category: 'Garten' }));

  expect([...app.context.store.getState().reminders.values()]).toMatchObject([
    { listId: DEFAULT_LIST_ID, categoryId: 'category-garden' },
  ]);
});

test('a duplicate is counted apart from the skipped rows and not stored', async () => {
  const app = await startTestApp();
  await app.addReminder();

  const plan = await importRows(app, buildRow());

  expect(plan).toMatchObject({ newRows: [], duplicateRows: [{ title: 'Filter' }], skippedRows: [] });
  expect(app.context.store.getState().reminders.size).toBe(1);
});

test('the same title on another date is no duplicate', async () => {
  const app = await startTestApp();
  await app.addReminder();

  const plan = await importRows(app, buildRow({ nextDue: '2027-01-14' }));

  expect(plan.newRows).toHaveLength(1);
});

test('an export from before a completion adds nothing', async () => {
  const app = await startTestApp();
  const reminderId = await app.addReminder();
  await exportCsv(app.context);
  await completeReminder(app.context, reminderId);
  app.services.filePicker.nextPick = app.services.shareSheet.sharedFiles[0];

  const { result } = await importCsv(app.context, await pickCsv(app.context));

  expect(result.newRows).toEqual([]);
});

test('a row for a shared list is skipped when its owner has no Plus', async () => {
  const app = await startTestApp();
  await runTransaction(app.context, ({ saveRecord }) =>
    saveRecord('lists', { ...DEFAULT_LIST, id: 'list-flat', name: 'Flat', shareId: 'share-1' }),
  );

  const plan = await importRows(app, buildRow({ list: 'Flat' }));

  expect(plan).toMatchObject({ newRows: [], skippedRows: [{ cause: 'listReadOnly', value: 'Flat' }] });
});

test('imported reminders are scheduled', async () => {
  const app = await startTestApp();

  await importRows(app, buildRow({ nextDue: '2027-01-20' }));

  expect(await app.listPendingTimes()).toEqual(['2027-01-20 09:00']);
});

test('a write that fails on the last row leaves nothing behind', async () => {
  const app = await startTestApp();
  await app.context.database.runExclusive(({ connection }) =>
    connection.executeQuery(
      "CREATE TEMP TRIGGER fail BEFORE INSERT ON reminders WHEN NEW.title = 'Last' BEGIN SELECT RAISE(FAIL, 'full'); END",
      [],
    ),
  );

  await expect(importRows(app, buildRow({ list: 'Boat' }), buildRow({ title: 'Last' }))).rejects.toMatchObject({
    message: 'full',
  });

  await app.stop();
  const { reminders, lists } = (await launchTestApp(app.services)).context.store.getState();
  expect([reminders.size, lists.size]).toEqual([0, 1]);
});

test('a file over 10 MB is refused', async () => {
  const { context, services } = await startTestApp();
  services.filePicker.nextPick = { name: 'big.csv', mimeType: 'text/csv', bytes: new Uint8Array(MAX_CSV_BYTES + 1) };

  expect((await pickCsv(context)).refusal).toBe('tooLarge');
});

test('the temporary copy of the picked file is deleted', async () => {
  const app = await startTestApp();
  offerCsvRows(app, buildRow());

  await pickCsv(app.context);

  expect(app.services.filePicker.temporaryFiles.size).toBe(0);
});
