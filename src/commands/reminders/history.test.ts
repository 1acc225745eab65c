import { startTestApp, type TestApp } from '../../../test/testApp';
import { undoChanges } from '../undoChanges';
import { archiveReminder, moveReminder } from './changeReminder';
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

test('a moved occurrence that is reopened and done again still settles its original date', async () => {
  const id = await app.addReminder({ schedule: { scheduleType: 'everyOtherWeekday', anchorDate: '2027-01-14' } });
  await moveReminder(app.context, id, '2027-01-12');
  await completeReminder(app.context, id);
  await deleteHistoryEntry(app.context, (await loadHistory(app.context, id))[0]);

  await completeReminder(app.context, id);

  expect(app.getReminder(id).nextDue).toBe('2027-01-28');
});

test.each(['completion', 'fixed'])(
  'deleting an entry leaves a %s schedule that the user archived',
  async (anchorMode) => {
    const [latest] = await addCompletedReminder({ anchorMode }, ['2026-12-05', '2027-01-10']);
    await archiveReminder(app.context, latest.reminderId);

    await deleteHistoryEntry(app.context, latest);

    expect(app.getReminder(latest.reminderId).state).toBe('archived');
  },
);

test('re-dating the final entry reopens a schedule that then has another date', async () => {
  const [final] = await addCompletedReminder({ endDate: '2027-02-05' }, ['2027-01-10']);

  await redateHistoryEntry(app.context, final, '2027-01-02');

  expect(app.getReminder(final.reminderId)).toMatchObject({ state: 'active', nextDue: '2027-02-02' });
});

test('a schedule that a re-dating finished continues when the date is corrected', async () => {
  const [only] = await addCompletedReminder({ endDate: '2027-02-05' }, ['2027-01-02']);
  await redateHistoryEntry(app.context, only, '2027-01-10');

  await redateHistoryEntry(app.context, only, '2027-01-02');

  expect(app.getReminder(only.reminderId)).toMatchObject({ state: 'active', nextDue: '2027-02-02' });
});
