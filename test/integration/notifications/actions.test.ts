import { advanceClock, flushSubscribers, listDelivered, WEEKLY_FIXED } from './helpers';
import { moveReminder, pauseReminder } from '../../../src/commands/reminders/changeReminder';
import { completeReminder, skipReminder } from '../../../src/commands/reminders/completeReminder';
import { loadHistory } from '../../../src/commands/reminders/history';
import { appliedActions } from '../../../src/db/schema/appliedActions';
import { AppError } from '../../../src/domain/appError';
import type { ReminderAction } from '../../../src/domain/queuedAction';
import { TODAY } from '../../builders';
import { launchTestApp, startTestApp, type TestApp } from '../../testApp';

/** Starts the app at 09:05 on `date`, with the notification of one reminder delivered. */
async function deliverReminder(fields?: Parameters<TestApp['addReminder']>[0], date = TODAY) {
  const app = await startTestApp({ date });
  const reminderId = await app.addReminder(fields);
  await advanceClock(app, date, '09:05');
  return { app, reminderId, notifier: app.services.notifier, notification: listDelivered(app)[0] };
}

function buildDone({ services }: TestApp, reminderId: string, fields: Partial<ReminderAction> = {}): ReminderAction {
  const now = services.clock.getNow();
  const tap = { shownAt: now, tappedAt: now, tappedOn: TODAY };
  return { id: `${reminderId}_done`, type: 'done', reminderId, occurrenceDate: TODAY, ...tap, ...fields };
}

describe('a press', () => {
  test('on Done advances the reminder and its notification while the app runs', async () => {
    const { app, notifier, notification } = await deliverReminder();

    notifier.pressAction(notification, 'done');
    await flushSubscribers();

    expect(notifier.state.getState().pending[0].fireAt).toMatchObject({ date: '2027-02-11', time: '09:00' });
    expect(await app.services.actionQueue.listActions()).toEqual([]);
  });

  test('on Done while the app is killed counts from the day of the press', async () => {
    const { app, reminderId, notifier, notification } = await deliverReminder();
    await app.stop();
    notifier.pressAction(notification, 'done');
    app.services.clock.setLocalTime('2027-01-20');

    const relaunchedApp = await launchTestApp(app.services);

    expect(relaunchedApp.getReminder(reminderId)).toMatchObject({ lastDoneOn: TODAY, nextDue: '2027-02-11' });
  });

  test('on Remind tomorrow leaves the due date', async () => {
    const { app, reminderId, notifier, notification } = await deliverReminder();

    notifier.pressAction(notification, 'snooze');
    await flushSubscribers();

    expect(app.getReminder(reminderId)).toMatchObject({ nextDue: TODAY, snoozedUntil: '2027-01-12' });
  });

  test('on Done for a later fixed date settles the missed ones with one entry', async () => {
    const { app, reminderId, notifier } = await deliverReminder({ schedule: WEEKLY_FIXED });
    await advanceClock(app, '2027-01-25', '09:05');

    notifier.pressAction(listDelivered(app).at(-1), 'done');
    await flushSubscribers();

    expect(app.getReminder(reminderId).nextDue).toBe('2027-02-01');
    expect(await loadHistory(app.context, reminderId)).toHaveLength(1);
  });

  test('that arrives twice completes once', async () => {
    const schedule = { ...WEEKLY_FIXED, anchorDate: '2026-07-10' };
    const { app, reminderId, notifier, notification } = await deliverReminder({ schedule }, '2026-07-10');

    for (let count = 0; count < 2; count += 1) {
      notifier.pressAction(notification, 'done');
      await flushSubscribers();
    }

    expect(app.getReminder(reminderId).nextDue).toBe('2026-07-17');
    expect(await loadHistory(app.context, reminderId)).toHaveLength(1);
  });

  test('on Remind tomorrow that arrives again the next day does not snooze again', async () => {
    const { app, reminderId, notifier, notification } = await deliverReminder();
    notifier.pressAction(notification, 'snooze');
    await advanceClock(app, '2027-01-12', '08:00');

    notifier.pressAction(notification, 'snooze');
    await flushSubscribers();

    expect(app.getReminder(reminderId).snoozedUntil).toBe('2027-01-12');
  });
});

describe('a queued Done is ignored', () => {
  test('when the reminder is not active', async () => {
    const { app, reminderId, notifier, notification } = await deliverReminder();
    await pauseReminder(app.context, reminderId);

    notifier.pressAction(notification, 'done');
    await flushSubscribers();

    expect(await loadHistory(app.context, reminderId)).toEqual([]);
  });

  test('when its occurrence is before the due date', async () => {
    const { app, reminderId } = await deliverReminder();

    await app.services.actionQueue.appendAction(buildDone(app, reminderId, { occurrenceDate: '2027-01-10' }));
    await flushSubscribers();

    expect(await loadHistory(app.context, reminderId)).toEqual([]);
  });

  test.each([completeReminder, skipReminder])('after %p, although the same date is due again', async (command) => {
    const schedule = { scheduleType: 'everyNDays', anchorDate: '2027-08-30' } as const;
    const { app, reminderId, notifier, notification } = await deliverReminder({ leadDays: 1, schedule }, '2027-08-29');
    await command(app.context, reminderId);

    notifier.pressAction(notification, 'done');
    await flushSubscribers();

    expect(await loadHistory(app.context, reminderId)).toHaveLength(1);
  });

  test('when the reminder no longer exists', async () => {
    const app = await startTestApp();

    await app.services.actionQueue.appendAction(buildDone(app, 'deleted'));
    await flushSubscribers();

    expect([await app.services.actionQueue.listActions(), app.services.logger.entries]).toEqual([[], []]);
  });
});

describe('the queue', () => {
  /** Queues Done for two reminders and makes the first transaction throw `error`. */
  async function queueAfterFailure(error: Error) {
    const app = await startTestApp();
    const reminderIds = [await app.addReminder(), await app.addReminder()];
    await app.refresh();
    jest.spyOn(app.services.cipher, 'createId').mockImplementationOnce(() => {
      throw error;
    });
    for (const reminderId of reminderIds) void app.services.actionQueue.appendAction(buildDone(app, reminderId));
    await flushSubscribers();
    await app.refresh();
    return { app, lastDoneDates: reminderIds.map((reminderId) => app.getReminder(reminderId).lastDoneOn) };
  }

  test('applies an entry from another writer while the app runs', async () => {
    const { app, reminderId } = await deliverReminder();

    await app.services.actionQueue.appendAction(buildDone(app, reminderId));
    await flushSubscribers();

    expect(app.getReminder(reminderId).lastDoneOn).toBe(TODAY);
  });

  test('applies entries in the order of their presses', async () => {
    const { app, reminderId } = await deliverReminder();
    const laterSnooze = buildDone(app, reminderId, {
      id: 'later',
      type: 'snooze',
      tappedOn: '2027-01-12',
      tappedAt: 2,
    });
    const earlierSnooze = buildDone(app, reminderId, { id: 'earlier', type: 'snooze', tappedAt: 1 });
    app.services.actionQueue.state.setState({ actions: [laterSnooze, earlierSnooze] });

    await app.refresh();

    expect(app.getReminder(reminderId).snoozedUntil).toBe('2027-01-13');
  });

  test('retries an entry whose transaction failed', async () => {
    const { lastDoneDates } = await queueAfterFailure(new Error('Disk full'));

    expect(lastDoneDates).toEqual([TODAY, TODAY]);
  });

  test('drops an entry that the rules refuse and applies the next', async () => {
    const { app, lastDoneDates } = await queueAfterFailure(new AppError('invalidInput', 'Refused'));

    expect(lastDoneDates).toEqual([null, TODAY]);
    expect(await app.services.actionQueue.listActions()).toEqual([]);
  });

  test('forgets applied identifiers after 90 days', async () => {
    const app = await startTestApp();
    await app.services.actionQueue.appendAction(buildDone(app, 'old'));
    await advanceClock(app, '2027-04-12', '08:00');

    await app.services.actionQueue.appendAction(buildDone(app, 'new'));
    await app.refresh();

    const rows = await app.context.database.runExclusive(async ({ orm }) => orm.select().from(appliedActions));
    expect(rows).toMatchObject([{ id: 'new_done' }]);
  });
});

test('a tap that launches the app asks for the reminder’s detail screen', async () => {
  const { app, reminderId, notifier, notification } = await deliverReminder();
  await app.stop();
  notifier.tapNotification(notification);

  const { context } = await launchTestApp(app.services);

  expect(context.store.getState().navigationRequest).toEqual({ screen: 'ReminderDetail', reminderId });
});

describe('after a Done on a device whose clock was ahead', () => {
  async function deliverAfterFutureDone() {
    const app = await startTestApp({ date: '2027-03-01' });
    const reminderId = await app.addReminder();
    await completeReminder(app.context, reminderId);
    app.services.clock.setLocalTime(TODAY);
    await moveReminder(app.context, reminderId, TODAY);
    await advanceClock(app, TODAY, '09:05');
    return { app, reminderId };
  }

  test('a delivered notification stays', async () => {
    const { app } = await deliverAfterFutureDone();

    expect(listDelivered(app)).toHaveLength(1);
  });

  test('a queued Done counts', async () => {
    const { app, reminderId } = await deliverAfterFutureDone();

    await app.services.actionQueue.appendAction(buildDone(app, reminderId));
    await app.refresh();

    expect(app.getReminder(reminderId).nextDue).toBe('2027-02-11');
  });
});
