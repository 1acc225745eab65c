import { deleteList, moveList, saveList } from './changeLists';
import { startTestApp, type TestApp } from '../../../test/testApp';
import { DEFAULT_LIST_ID, sortByOrder } from '../../domain/list';
import { restoreReminder } from '../reminders/restoreReminder';
import { runTransaction } from '../transaction';
import { undoChanges } from '../undoChanges';

let app: TestApp;
let workId: string;

const getLists = () => app.context.store.getState().lists;
const addList = async (name: string) => (await saveList(app.context, { name, color: 'blue' })).result;
const shareList = (listId: string) =>
  runTransaction(app.context, ({ saveRecord }) => saveRecord('lists', { ...getLists().get(listId), shareId: 'share' }));

beforeEach(async () => {
  app = await startTestApp();
  workId = await addList('Work');
});

test.each(['', '  ', 'x'.repeat(41), 'work', 'Private'])('the name "%s" is refused', async (name) => {
  await expect(addList(name)).rejects.toMatchObject({ code: 'invalidInput' });
});

test('recolouring the default list keeps its name following the language', async () => {
  await saveList(app.context, { name: 'Private', color: 'red' }, DEFAULT_LIST_ID);

  expect(getLists().get(DEFAULT_LIST_ID)).toMatchObject({ name: null, color: 'red' });
});

test('renaming the default list stores the trimmed name', async () => {
  await saveList(app.context, { name: ' Mine ', color: 'green' }, DEFAULT_LIST_ID);

  expect(getLists().get(DEFAULT_LIST_ID).name).toBe('Mine');
});

test('a list moves by one position', async () => {
  const flatId = await addList('Flat');

  await moveList(app.context, flatId, -1);

  expect(sortByOrder(getLists().values()).map(({ id }) => id)).toEqual([DEFAULT_LIST_ID, flatId, workId]);
});

test('moving the first list up changes nothing', async () => {
  expect((await moveList(app.context, DEFAULT_LIST_ID, -1)).changes).toEqual([]);
});

test('deleting a list moves its reminders to the target', async () => {
  const flatId = await addList('Flat');
  const reminderId = await app.addReminder({ listId: workId });

  await deleteList(app.context, workId, flatId);

  expect(getLists().has(workId)).toBe(false);
  expect(app.getReminder(reminderId)).toMatchObject({ listId: flatId, state: 'active' });
});

test('deleting a list without a target sends its reminders to the trash', async () => {
  const reminderId = await app.addReminder({ listId: workId });

  await deleteList(app.context, workId, null);

  expect(app.getReminder(reminderId).state).toBe('trashed');
});

test('a reminder whose list is gone is restored to the default list', async () => {
  const reminderId = await app.addReminder({ listId: workId });
  await deleteList(app.context, workId, null);

  await restoreReminder(app.context, reminderId);

  expect(app.getReminder(reminderId)).toMatchObject({ listId: DEFAULT_LIST_ID, state: 'active', trashedAt: null });
});

test('Undo brings back a deleted list with its reminders', async () => {
  const reminderId = await app.addReminder({ listId: workId });
  const { changes } = await deleteList(app.context, workId, null);

  await undoChanges(app.context, changes);

  expect(getLists().get(workId).name).toBe('Work');
  expect(app.getReminder(reminderId)).toMatchObject({ listId: workId, state: 'active' });
});

test('the default list cannot be deleted', async () => {
  await expect(deleteList(app.context, DEFAULT_LIST_ID, workId)).rejects.toMatchObject({ code: 'invalidInput' });
});

test('a shared list cannot be deleted', async () => {
  await shareList(workId);

  await expect(deleteList(app.context, workId, null)).rejects.toMatchObject({ code: 'invalidInput' });
});

test('reminders cannot move into a shared list without Plus', async () => {
  const flatId = await addList('Flat');
  await shareList(flatId);

  await expect(deleteList(app.context, workId, flatId)).rejects.toMatchObject({ code: 'sharedListReadOnly' });
});
