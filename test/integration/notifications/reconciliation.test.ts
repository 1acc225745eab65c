import {
  addSuccessiveOneOffs,
  advanceClock,
  flushSubscribers,
  listDelivered,
  listPending,
  NO_SUMMARY,
  relaunchApp,
  resetCallCounts,
  SHOWN_TITLES,
  WEEKLY_FIXED,
} from './helpers';
import {
  requestNotificationPermission,
  requestUrgentPermission,
} from '../../../src/commands/notifications/requestPermission';
import { snoozeReminder } from '../../../src/commands/reminders/changeReminder';
import { completeReminder } from '../../../src/commands/reminders/completeReminder';
import { editReminder } from '../../../src/commands/reminders/saveReminder';
import { updateSettings } from '../../../src/commands/settings';
import { addDays } from '../../../src/domain/localDate';
import { getEditDraft } from '../../../src/domain/reminder';
import { TODAY } from '../../builders';
import { lapsePlus } from '../../plus';
import { startTestApp } from '../../testApp';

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
