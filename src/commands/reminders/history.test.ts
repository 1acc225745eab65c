import { startTestApp, type TestApp } from '../../../test/testApp';
import { undoChanges } from '../undoChanges';
import { completeReminder } from './completeReminder';
import { deleteHistoryEntry, loadHistory, redateHistoryEntry } from './history';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

/** Returns the history, newest first. */
async function addCompletedReminder(schedule, doneDates: string[]) {
  const id = await app.addReminder({ schedule: { anchorDate: '2026-12-01', ...schedule } });
  for (const doneOn of doneDates) await completeReminder(app.context, id, doneOn);
  return loadHistory(app.context, id);
}

test('re-dating the latest entry recomputes the due date', async () => {
  const [latest] = await addCompletedReminder({}, ['2027-01-10']);

  await redateHistoryEntry(app.context, latest, '2027-01-03');

  expect(app.getReminder(latest.reminderId)).toMatchObject({ nextDue: '2027-02-03', lastDoneOn: '2027-01-03' });
});

test('re-dating an earlier entry leaves the due date', async () => {
  const [, earlier] = await addCompletedReminder({}, ['2026-12-05', '2027-01-10']);

  await redateHistoryEntry(app.context, earlier, '2026-12-02');

  expect(app.getReminder(earlier.reminderId).nextDue).toBe('2027-02-10');
});

test('re-dating refuses a future date', async () => {
  const [latest] = await addCompletedReminder({}, ['2027-01-10']);

  await expect(redateHistoryEntry(app.context, latest, '2027-02-01')).rejects.toMatchObject({ code: 'futureDate' });
});

test('deleting the latest entry counts from the one before', async () => {
  const [latest] = await addCompletedReminder({}, ['2026-12-05', '2027-01-10']);

  await deleteHistoryEntry(app.context, latest);

  expect(app.getReminder(latest.reminderId)).toMatchObject({ nextDue: '2027-01-05', lastDoneOn: '2026-12-05' });
});

test.each([{ anchorMode: 'completion' }, { anchorMode: 'fixed' }, { scheduleType: 'once' }])(
  'deleting the only entry of %j reopens its occurrence',
  async (schedule) => {
    const [only] = await addCompletedReminder(schedule, ['2027-01-10']);

    await deleteHistoryEntry(app.context, only);

    expect(app.getReminder(only.reminderId)).toMatchObject({
      state: 'active',
      nextDue: '2026-12-01',
      lastDoneOn: null,
    });
  },
);

test('a deleted entry returns with Undo', async () => {
  const [only] = await addCompletedReminder({}, ['2027-01-10']);
  const { changes } = await deleteHistoryEntry(app.context, only);

  await undoChanges(app.context, changes);

  expect(await loadHistory(app.context, only.reminderId)).toMatchObject([{ id: only.id, doneOn: '2027-01-10' }]);
});
