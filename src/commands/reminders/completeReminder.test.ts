import { startTestApp, type TestApp } from '../../../test/testApp';
import { undoChanges } from '../undoChanges';
import { moveReminder, pauseReminder, snoozeReminder, trashReminder } from './changeReminder';
import { completeReminder, skipReminder } from './completeReminder';
import { loadHistory } from './history';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

describe('Done', () => {
  test('writes one history entry however many fixed dates were missed', async () => {
    const id = await app.addReminder({ schedule: { anchorMode: 'fixed', anchorDate: '2026-06-01' } });

    await completeReminder(app.context, id);

    expect(await loadHistory(app.context, id)).toMatchObject([{ doneOn: '2027-01-11', dueOn: '2026-06-01' }]);
  });

  test('counts from a past date', async () => {
    const id = await app.addReminder();

    await completeReminder(app.context, id, '2027-01-05');

    expect(app.getReminder(id).nextDue).toBe('2027-02-05');
  });

  test('refuses a future date', async () => {
    const id = await app.addReminder();

    await expect(completeReminder(app.context, id, '2027-01-12')).rejects.toMatchObject({ code: 'futureDate' });
  });

  test('with a date before the latest completion changes the history only', async () => {
    const id = await app.addReminder();
    const { result: completed } = await completeReminder(app.context, id);

    await completeReminder(app.context, id, '2026-12-01');

    expect(app.getReminder(id)).toMatchObject({ nextDue: completed.nextDue, lastDoneOn: '2027-01-11' });
    expect(await loadHistory(app.context, id)).toHaveLength(2);
  });

  test('with a date before a skip counts as last done and settles no further occurrence', async () => {
    const id = await app.addReminder({ schedule: { anchorMode: 'fixed' } });
    await skipReminder(app.context, id);

    await completeReminder(app.context, id, '2027-01-09');

    expect(app.getReminder(id)).toMatchObject({ nextDue: '2027-02-11', lastDoneOn: '2027-01-09' });
  });

  test.each([{ scheduleType: 'once' }, { endDate: '2027-01-31' }])('archives a reminder with %j', async (schedule) => {
    const id = await app.addReminder({ schedule });

    await completeReminder(app.context, id);

    expect(app.getReminder(id).state).toBe('archived');
  });

  test('clears the snooze', async () => {
    const id = await app.addReminder();
    await snoozeReminder(app.context, id);

    await completeReminder(app.context, id);

    expect(app.getReminder(id).snoozedUntil).toBeNull();
  });

  test('on an occurrence that was moved earlier also settles its original date', async () => {
    const id = await app.addReminder({ schedule: { scheduleType: 'everyOtherWeekday', anchorDate: '2027-01-14' } });
    await moveReminder(app.context, id, '2027-01-11');

    await completeReminder(app.context, id);

    expect(app.getReminder(id)).toMatchObject({ nextDue: '2027-01-28', schedule: { anchorDate: '2027-01-14' } });
  });
});

test('Skip advances the date and never counts as last done', async () => {
  const id = await app.addReminder();

  await skipReminder(app.context, id);

  expect(app.getReminder(id)).toMatchObject({ nextDue: '2027-02-11', lastDoneOn: null });
  expect(await loadHistory(app.context, id)).toMatchObject([{ kind: 'skipped' }]);
});

test.each([skipReminder, pauseReminder])('%p clears the snooze', async (command) => {
  const id = await app.addReminder();
  await snoozeReminder(app.context, id);

  await command(app.context, id);

  expect(app.getReminder(id).snoozedUntil).toBeNull();
});

describe('Undo', () => {
  test('of a Done keeps the result of a later Done', async () => {
    const id = await app.addReminder();
    const { changes } = await completeReminder(app.context, id);
    await completeReminder(app.context, id);

    await undoChanges(app.context, changes);

    expect(app.getReminder(id)).toMatchObject({ nextDue: '2027-02-11', lastDoneOn: '2027-01-11' });
  });

  test('of a move does not reopen an occurrence that was done since', async () => {
    const id = await app.addReminder({ schedule: { anchorMode: 'fixed' } });
    const { changes } = await moveReminder(app.context, id, '2027-01-13');
    await completeReminder(app.context, id);

    await undoChanges(app.context, changes);

    expect(app.getReminder(id).nextDue).toBe('2027-02-11');
  });

  test('of a pause leaves a reminder that was deleted since in the trash', async () => {
    const id = await app.addReminder();
    const { changes } = await pauseReminder(app.context, id);
    await trashReminder(app.context, id);

    await undoChanges(app.context, changes);

    expect(app.getReminder(id).state).toBe('trashed');
  });

  test('restores a snoozed one-off exactly', async () => {
    const id = await app.addReminder({ schedule: { scheduleType: 'once' } });
    await snoozeReminder(app.context, id);
    const previous = app.getReminder(id);
    const { changes } = await completeReminder(app.context, id);

    await undoChanges(app.context, changes);

    expect(app.getReminder(id)).toEqual({ ...previous, updatedAt: expect.any(Number) });
    expect(await loadHistory(app.context, id)).toEqual([]);
  });

  test('of the second of two completions leaves one reminder and one advance', async () => {
    const id = await app.addReminder({ schedule: { anchorMode: 'fixed', anchorDate: '2027-02-01' } });
    await completeReminder(app.context, id);
    const { changes } = await completeReminder(app.context, id);

    await undoChanges(app.context, changes);

    expect([...app.context.store.getState().reminders.values()]).toMatchObject([{ nextDue: '2027-03-01' }]);
  });
});
