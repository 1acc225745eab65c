import {
  addSuccessiveOneOffs,
  advanceClock,
  changeTimeZone,
  flushSubscribers,
  listDelivered,
  listPending,
  NO_SUMMARY,
  SHOWN_TITLES,
} from './helpers';
import { pauseReminder, snoozeReminder } from '../../../src/commands/reminders/changeReminder';
import { completeReminder } from '../../../src/commands/reminders/completeReminder';
import { updateSettings } from '../../../src/commands/settings';
import { TODAY } from '../../builders';
import { launchTestApp, startTestApp } from '../../testApp';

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
