import {
  changeTimeZone,
  advanceClock,
  flushSubscribers,
  listDelivered,
  listPending,
  relaunchApp,
  resetCallCounts,
  WEEKLY_FIXED,
} from './helpers';
import {
  requestNotificationPermission,
  requestUrgentPermission,
} from '../../../src/commands/notifications/requestPermission';
import { pauseReminder, snoozeReminder } from '../../../src/commands/reminders/changeReminder';
import { completeReminder } from '../../../src/commands/reminders/completeReminder';
import { editReminder } from '../../../src/commands/reminders/saveReminder';
import { updateSettings } from '../../../src/commands/settings';
import { addDays } from '../../../src/domain/localDate';
import { getEditDraft } from '../../../src/domain/reminder';
import { TODAY } from '../../builders';
import { lapsePlus } from '../../plus';
import { launchTestApp, startTestApp, type TestApp } from '../../testApp';

const NO_SUMMARY = { settings: { overdueSummary: false } };
const SHOWN_TITLES = { settings: { lockScreenGeneric: false } };

async function addSuccessiveOneOffs(app: TestApp, count: number) {
  for (let index = 0; index < count; index += 1) {
    await app.addReminder({ schedule: { scheduleType: 'once', anchorDate: addDays(TODAY, index) } });
  }
  await app.refresh();
}

describe('differences', () => {
  test('an unchanged relaunch makes no schedule or cancel call', async () => {
    const app = await startTestApp({ hasPlus: true, ...SHOWN_TITLES });
    await app.addReminder({ nagMinutes: 30, urgent: true, leadDays: 2, schedule: WEEKLY_FIXED });
    await addSuccessiveOneOffs(app, 70);
    resetCallCounts(app);

    await relaunchApp(app);

    expect(app.services.notifier.state.getState()).toMatchObject({ scheduleCallCount: 0, cancelCallCount: 0 });
  });

  test('a change sends only its own difference', async () => {
    const app = await startTestApp(NO_SUMMARY);
    await addSuccessiveOneOffs(app, 10);
    resetCallCounts(app);

    await app.addReminder({ schedule: { anchorDate: '2027-03-01' } });
    await flushSubscribers();

    expect(app.services.notifier.state.getState()).toMatchObject({ scheduleCallCount: 1, cancelCallCount: 0 });
  });

  test('of 70 notifications the nearest 64 are pending, and a refill adds the 65th', async () => {
    const app = await startTestApp(NO_SUMMARY);
    await addSuccessiveOneOffs(app, 70);
    expect((await app.listPendingTimes()).at(-1)).toBe(`${addDays(TODAY, 63)} 09:00`);

    await advanceClock(app, TODAY, '09:30');

    expect(listPending(app)).toHaveLength(64);
    expect(listPending(app).at(-1)).toMatchObject({
      fireAt: { date: addDays(TODAY, 64) },
      payload: { body: 'Open Rondo so that your reminders keep coming.' },
    });
  });

  test('concurrent changes to a full list never exceed the limit', async () => {
    const app = await startTestApp();
    await addSuccessiveOneOffs(app, 70);

    await Promise.all(Array.from({ length: 10 }, () => app.addReminder().then(app.refresh)));

    expect(app.services.logger.entries).toEqual([]);
    expect(new Set(app.services.notifier.state.getState().pending.map(({ id }) => id)).size).toBe(64);
  });

  test('returning to the foreground restores a lost notification', async () => {
    const app = await startTestApp();
    await addSuccessiveOneOffs(app, 1);
    app.services.notifier.state.setState({ pending: [] });

    app.services.lifecycle.setState('active');
    await flushSubscribers();

    expect(listPending(app)).toHaveLength(1);
  });

  test('a notification outlives the app, as across a reboot', async () => {
    const app = await startTestApp({ time: '13:00' });
    await app.addReminder({ notifyTime: '14:00' });
    await app.refresh();
    await app.stop();

    app.services.clock.setLocalTime(TODAY, '14:00');

    expect(listDelivered(app)).toMatchObject([{ fireAt: { time: '14:00' } }]);
  });

  test('editing the time of a snoozed reminder to later today notifies today', async () => {
    const app = await startTestApp();
    const reminderId = await app.addReminder();
    await snoozeReminder(app.context, reminderId);
    const initialDraft = getEditDraft(app.getReminder(reminderId));

    await editReminder(app.context, { reminderId, initialDraft, draft: { ...initialDraft, notifyTime: '18:00' } });

    expect(await app.listPendingTimes()).toEqual(['2027-01-11 18:00']);
  });

  test('a reminder snoozed and then done is silent until its next date, also after a relaunch', async () => {
    const app = await startTestApp({ date: '2027-01-08' });
    const reminderId = await app.addReminder({ schedule: { ...WEEKLY_FIXED, anchorDate: '2027-01-08' } });
    await snoozeReminder(app.context, reminderId);
    await completeReminder(app.context, reminderId);

    const relaunchedApp = await relaunchApp(app);

    expect((await relaunchedApp.listPendingTimes())[0]).toBe('2027-01-15 09:00');
  });

  test('the summary switch removes the summaries', async () => {
    const app = await startTestApp();
    await app.addReminder({ schedule: { anchorDate: '2027-01-01' } });

    await updateSettings(app.context, { overdueSummary: false });
    await flushSubscribers();

    expect(app.services.notifier.state.getState().pending).toEqual([]);
  });

  test('a lapse of Plus stops nagging', async () => {
    const app = await startTestApp({ hasPlus: true });
    await app.addReminder({ nagMinutes: 15 });

    await lapsePlus(app);

    expect(await app.listPendingTimes()).toEqual(['2027-01-11 09:00']);
  });
});

describe('failures', () => {
  test('one refused notification does not block the others and is retried', async () => {
    const app = await startTestApp();
    jest.spyOn(app.services.notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('Refused'));

    await app.addReminder({ schedule: WEEKLY_FIXED });
    await flushSubscribers();

    expect(listPending(app)).toHaveLength(3);
    expect(app.context.store.getState().notifications.unscheduledCount).toBe(1);
    expect(await app.listPendingTimes()).toHaveLength(4);
  });

  test('a failed cancellation does not push the list over the limit', async () => {
    const app = await startTestApp();
    await addSuccessiveOneOffs(app, 70);
    jest.spyOn(app.services.notifier, 'cancelNotification').mockRejectedValueOnce(new Error('Refused'));

    await app.addReminder();
    await flushSubscribers();

    expect(app.services.logger.entries).toMatchObject([{ error: { message: 'Refused' } }]);
  });

  test('a damaged delivery log is replaced', async () => {
    const app = await startTestApp();
    await app.services.keyValueStore.setItem('notificationLog', '[{');

    await app.addReminder();

    expect(await app.listPendingTimes()).toEqual(['2027-01-11 09:00']);
  });
});

describe('permissions', () => {
  test('nothing is scheduled until the permission is granted', async () => {
    const app = await startTestApp({ isFreshInstall: true });
    await app.addReminder();
    expect(await app.listPendingTimes()).toEqual([]);

    await requestNotificationPermission(app.context);
    await flushSubscribers();

    expect(listPending(app)).toHaveLength(1);
  });

  test('withdrawing the permission cancels everything', async () => {
    const app = await startTestApp();
    await addSuccessiveOneOffs(app, 3);

    app.services.notifier.state.setState({ permission: 'denied' });

    expect(await app.listPendingTimes()).toEqual([]);
  });

  test('an urgent reminder is time-sensitive until alarms are allowed', async () => {
    const app = await startTestApp();
    app.services.notifier.state.setState({ urgentPermission: 'undetermined' });
    await app.addReminder({ urgent: true });
    await app.refresh();
    expect(listPending(app)).toMatchObject([{ payload: { urgentMode: 'timeSensitive' } }]);

    await requestUrgentPermission(app.context);
    await flushSubscribers();

    expect(listPending(app)).toMatchObject([{ payload: { urgentMode: 'alarm', title: 'You have a reminder' } }]);
  });

  test('the early notice of an urgent reminder does not ring', async () => {
    const app = await startTestApp();

    await app.addReminder({ urgent: true, leadDays: 2, schedule: { anchorDate: '2027-01-20' } });
    await app.refresh();

    expect(listPending(app).map(({ payload }) => payload.urgentMode)).toEqual([null, 'alarm']);
  });
});

describe('text', () => {
  test('by default nothing that leaves the database contains the title or the notes', async () => {
    const app = await startTestApp();

    await app.addReminder({ title: 'Secret title', notes: 'Secret notes' });
    await app.refresh();

    const log = await app.services.keyValueStore.getItem('notificationLog');
    expect(listPending(app)).toMatchObject([{ payload: { title: 'You have a reminder' } }]);
    expect(JSON.stringify([app.services.notifier.state.getState(), log])).not.toContain('Secret');
  });

  test('opting in shows the title', async () => {
    const app = await startTestApp();
    await app.addReminder();

    await updateSettings(app.context, { lockScreenGeneric: false });
    await flushSubscribers();

    expect(listPending(app)).toMatchObject([{ payload: { title: 'Filter', body: 'Due today' } }]);
  });

  test('a new language translates the notifications and their buttons', async () => {
    const app = await startTestApp();
    await app.addReminder();

    await updateSettings(app.context, { language: 'de' });
    await flushSubscribers();

    expect(listPending(app)).toMatchObject([{ payload: { title: 'Du hast eine Erinnerung' } }]);
    expect(app.services.notifier.state.getState().labels).toMatchObject({ snooze: 'Morgen erinnern' });
  });

  test('with the app lock, Done requires unlocking', async () => {
    const app = await startTestApp({ settings: { appLock: true } });

    await app.addReminder();
    await app.refresh();

    expect(listPending(app)).toMatchObject([{ payload: { requiresUnlock: true } }]);
  });
});

describe('delivered notifications', () => {
  test.each([
    { change: 'Done', command: completeReminder },
    { change: 'Snooze', command: snoozeReminder },
    { change: 'Pause', command: pauseReminder },
  ])('$change in the app dismisses those of that reminder only', async ({ command }) => {
    const app = await startTestApp();
    const [changedId, otherId] = [await app.addReminder(), await app.addReminder()];
    await advanceClock(app, TODAY, '09:05');

    await command(app.context, changedId);
    await flushSubscribers();

    expect(listDelivered(app)).toMatchObject([{ payload: { target: { reminderId: otherId } } }]);
  });

  test.each([{ lockScreenGeneric: true }, { appLock: true }])(
    'the setting %j dismisses those that break it',
    async (patch) => {
      const app = await startTestApp(SHOWN_TITLES);
      await app.addReminder();
      await advanceClock(app, TODAY, '09:05');

      await updateSettings(app.context, patch);
      await flushSubscribers();

      expect(listDelivered(app)).toEqual([]);
    },
  );

  test('the badge counts the overdue reminders and those due today', async () => {
    const app = await startTestApp();

    for (const anchorDate of ['2027-01-01', TODAY, '2027-01-12']) await app.addReminder({ schedule: { anchorDate } });
    await flushSubscribers();

    expect(app.services.notifier.state.getState().badgeCount).toBe(2);
  });
});

describe('a notification that the system delays', () => {
  async function startDelayedApp() {
    const app = await startTestApp(NO_SUMMARY);
    app.services.notifier.state.setState({ isDeliveryDelayed: true });
    return app;
  }

  test('stays pending and keeps its slot', async () => {
    const app = await startDelayedApp();
    await addSuccessiveOneOffs(app, 70);

    await advanceClock(app, TODAY, '09:10');

    expect(listPending(app)[0].fireAt).toMatchObject({ date: TODAY, time: '09:00' });
    expect(app.services.logger.entries).toEqual([]);
  });

  test('is cancelled once its reminder is done', async () => {
    const app = await startDelayedApp();
    const reminderId = await app.addReminder();
    await advanceClock(app, TODAY, '09:10');

    await completeReminder(app.context, reminderId);

    expect(await app.listPendingTimes()).toEqual(['2027-02-11 09:00']);
  });

  test('is delivered by the app after an hour, once per reminder', async () => {
    const app = await startDelayedApp();
    await app.addReminder({ leadDays: 1, schedule: { anchorDate: '2027-01-12' } });

    await advanceClock(app, '2027-01-12', '10:30');

    expect([listDelivered(app).length, listPending(app).length]).toEqual([1, 0]);
  });
});

describe('wall-clock time', () => {
  const DAILY = { scheduleType: 'everyNDays' } as const;

  test('08:00 stays 08:00 when summer time ends', async () => {
    const app = await startTestApp({ date: '2023-10-28' });
    const reminderId = await app.addReminder({ notifyTime: '08:00', schedule: { ...DAILY, anchorDate: '2023-10-28' } });

    await completeReminder(app.context, reminderId);
    await app.refresh();

    expect(listPending(app)[0].fireAt).toEqual({
      date: '2023-10-29',
      time: '08:00',
      instant: Date.UTC(2023, 9, 29, 7),
    });
  });

  test('a nonexistent 02:30 fires at 03:30', async () => {
    const app = await startTestApp();

    await app.addReminder({ notifyTime: '02:30', schedule: { anchorDate: '2027-03-28' } });

    expect(await app.listPendingTimes()).toEqual(['2027-03-28 03:30']);
  });

  test('a repeated 02:30 fires once', async () => {
    const app = await startTestApp({ date: '2027-10-30' });
    await app.addReminder({ notifyTime: '02:30', schedule: { anchorDate: '2027-10-31' } });
    await app.refresh();

    app.services.clock.setNow(Date.UTC(2027, 9, 31, 1, 10));
    await app.refresh();

    expect([listDelivered(app).length, listPending(app).length]).toEqual([1, 0]);
  });

  test('12:00 in Toronto becomes 12:00 in Winnipeg', async () => {
    const app = await startTestApp({ timeZone: 'America/Toronto' });
    await app.addReminder({ notifyTime: '12:00' });

    await changeTimeZone(app, 'America/Winnipeg');

    expect(listPending(app)).toMatchObject([{ fireAt: { time: '12:00', instant: Date.UTC(2027, 0, 11, 18) } }]);
  });

  test('a nag repeat at an unchanged instant takes its new wall-clock time', async () => {
    const app = await startTestApp({ timeZone: 'America/Toronto', hasPlus: true });
    await app.addReminder({ notifyTime: '12:00', nagMinutes: 60 });

    await changeTimeZone(app, 'America/Winnipeg');

    expect(listPending(app)[0].fireAt).toMatchObject({ time: '12:00', instant: Date.UTC(2027, 0, 11, 18) });
  });

  test('a flight west does not repeat a notification, even after a relaunch', async () => {
    const app = await startTestApp();
    await app.addReminder();
    await advanceClock(app, TODAY, '11:00');
    app.services.notifier.state.setState({ delivered: [] });
    await app.stop();
    app.services.clock.state.setState({ timeZoneName: 'America/Toronto' });

    const relaunchedApp = await launchTestApp(app.services);

    expect(await relaunchedApp.listPendingTimes()).toEqual([]);
  });

  test('a flight east delivers the notification whose time it skips', async () => {
    const app = await startTestApp({ timeZone: 'America/Toronto' });
    await app.addReminder();

    await changeTimeZone(app, 'Europe/Berlin');

    expect([listDelivered(app).length, listPending(app).length]).toEqual([1, 0]);
  });
});
