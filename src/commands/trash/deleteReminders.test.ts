import { deleteReminderPermanently, emptyTrash } from './deleteReminders';
import { startTestApp, type TestApp } from '../../../test/testApp';
import { tombstoneRepository } from '../../db/repositories';
import { archiveReminder, trashReminder } from '../reminders/changeReminder';
import { completeReminder } from '../reminders/completeReminder';
import { runTransaction } from '../transaction';

let app: TestApp;
let reminderId: string;

beforeEach(async () => {
  app = await startTestApp({ date: '2027-01-11', time: '08:00' });
  reminderId = await app.addReminder();
});

test('permanent deletion replaces the reminder, its history and its attachments with tombstones', async () => {
  const attachment = {
    id: 'attachment',
    reminderId,
    kind: 'pdf',
    fileName: 'a.pdf',
    sizeBytes: 1,
    createdAt: 0,
  } as const;
  await runTransaction(app.context, ({ saveRecord }) => saveRecord('attachments', attachment));
  await completeReminder(app.context, reminderId);
  await trashReminder(app.context, reminderId);

  await deleteReminderPermanently(app.context, reminderId);

  const tombstones = await app.context.database.runExclusive(tombstoneRepository.listAll);
  expect(tombstones.map(({ tableName }) => tableName).sort()).toEqual(['attachments', 'completions', 'reminders']);
});

test('an active reminder is not deleted permanently', async () => {
  await deleteReminderPermanently(app.context, reminderId);

  expect(app.getReminder(reminderId)).toBeDefined();
});

test('emptying the trash keeps the archive', async () => {
  await archiveReminder(app.context, reminderId);
  await trashReminder(app.context, await app.addReminder());

  await emptyTrash(app.context);

  expect([...app.context.store.getState().reminders.keys()]).toEqual([reminderId]);
});

test.each([
  { time: '07:59', isKept: true },
  { time: '08:00', isKept: false },
])('at $time on the 30th day in the trash, isKept is $isKept', async ({ time, isKept }) => {
  await trashReminder(app.context, reminderId);

  app.services.clock.setLocalTime('2027-02-10', time);
  await app.refresh();

  expect(app.getReminder(reminderId) !== undefined).toBe(isKept);
});
