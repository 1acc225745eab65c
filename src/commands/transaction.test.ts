import { launchTestApp, startTestApp, type TestApp } from '../../test/testApp';
import { tombstoneRepository } from '../db/repositories';
import { pauseReminder } from './reminders/changeReminder';
import { completeReminder } from './reminders/completeReminder';
import { loadHistory } from './reminders/history';
import { runTransaction } from './transaction';
import { undoChanges } from './undoChanges';

let app: TestApp;
let reminderId: string;

beforeEach(async () => {
  app = await startTestApp();
  reminderId = await app.addReminder({ schedule: { anchorMode: 'fixed' } });
});

test('a failed write changes neither the database nor the store', async () => {
  await app.context.database.runExclusive(({ connection }) =>
    connection.executeScript(
      `CREATE TEMP TRIGGER failWrite BEFORE INSERT ON reminders BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
    ),
  );

  await expect(completeReminder(app.context, reminderId)).rejects.toMatchObject({ message: 'disk full' });

  expect(app.getReminder(reminderId).nextDue).toBe('2027-01-11');
  expect(await loadHistory(app.context, reminderId)).toEqual([]);
});

test('concurrent commands each see the result of the one before', async () => {
  await Promise.all([completeReminder(app.context, reminderId), completeReminder(app.context, reminderId)]);

  expect(app.getReminder(reminderId).nextDue).toBe('2027-03-11');
});

test('an edit gets a greater version even when the clock was set back', async () => {
  const { updatedAt } = app.getReminder(reminderId);
  app.services.clock.setLocalTime('2020-01-01');

  await pauseReminder(app.context, reminderId);

  expect(app.getReminder(reminderId).updatedAt).toBe(updatedAt + 1);
});

test('a deletion leaves a tombstone without content', async () => {
  await runTransaction(app.context, ({ deleteRecord }) => deleteRecord('reminders', reminderId));

  expect(await app.context.database.runExclusive(tombstoneRepository.listAll)).toEqual([
    { id: reminderId, tableName: 'reminders', updatedAt: expect.any(Number), deviceId: expect.any(String) },
  ]);
});

test('a deleted built-in category stays deleted after a relaunch', async () => {
  await runTransaction(app.context, ({ deleteRecord }) => deleteRecord('categories', 'category-pets'));
  await app.stop();

  const { context } = await launchTestApp(app.services);

  expect(context.store.getState().categories.has('category-pets')).toBe(false);
});

test('Undo keeps a later edit of another field', async () => {
  const { changes } = await completeReminder(app.context, reminderId);
  await pauseReminder(app.context, reminderId);

  await undoChanges(app.context, changes);

  expect(app.getReminder(reminderId)).toMatchObject({ nextDue: '2027-01-11', state: 'paused' });
});
