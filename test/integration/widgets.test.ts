import { completeReminder } from '../../src/commands/reminders/completeReminder';
import { loadHistory } from '../../src/commands/reminders/history';
import { loadSettings, saveSettings, updateSettings } from '../../src/commands/settings';
import { undoChanges } from '../../src/commands/undoChanges';
import { TODAY } from '../builders';
import { askAssistantToAdd, askAssistantWhatIsDue, readWidgetContent, tickWidgetItem } from '../fakes/homeScreen';
import { createTestServices, launchTestApp, startTestApp, type TestApp, type TestOptions } from '../testApp';

async function startWithReminder(options?: TestOptions) {
  const app = await startTestApp(options);
  const reminderId = await app.addReminder();
  await app.refresh();
  return { app, services: app.services, reminderId, item: readWidgetContent(app.services).rows[0]?.item };
}

async function listDoneDates(app: TestApp, reminderId: string) {
  return (await loadHistory(app.context, reminderId)).map(({ doneOn }) => doneOn);
}

function listReminders(app: TestApp) {
  return [...app.context.store.getState().reminders.values()];
}

describe('a widget tick', () => {
  test('hides the row before the app runs', async () => {
    const { app, services, item } = await startWithReminder();
    await app.stop();

    await tickWidgetItem(services, item);

    expect(readWidgetContent(services)).toMatchObject({ heading: 'All done', dueCount: 0, rows: [] });
  });

  test('becomes a history entry, and the widget shows the next occurrence', async () => {
    const { app, services, reminderId, item } = await startWithReminder();

    await tickWidgetItem(services, item);
    await app.refresh();

    expect(await listDoneDates(app, reminderId)).toEqual([TODAY]);
    expect(readWidgetContent(services).rows[0].phase.caption).toBe('11 February');
  });

  test('that is applied a day late counts for the day of the tap', async () => {
    const { app, services, reminderId, item } = await startWithReminder();
    await app.stop();
    await tickWidgetItem(services, item);
    services.clock.setLocalTime('2027-01-12');

    const relaunchedApp = await launchTestApp(services);

    expect(await listDoneDates(relaunchedApp, reminderId)).toEqual([TODAY]);
    expect(relaunchedApp.getReminder(reminderId).nextDue).toBe('2027-02-11');
  });

  test('that is delivered twice completes once', async () => {
    const { app, services, reminderId, item } = await startWithReminder();
    await tickWidgetItem(services, item);
    await app.refresh();

    await tickWidgetItem(services, item);
    await app.refresh();

    expect(await listDoneDates(app, reminderId)).toEqual([TODAY]);
  });

  test('is ignored after a completion that left the due date unchanged', async () => {
    const app = await startTestApp();
    const reminderId = await app.addReminder({ schedule: { scheduleType: 'everyNDays', anchorDate: '2027-01-12' } });
    await app.refresh();
    const { item } = readWidgetContent(app.services).rows[0];
    await completeReminder(app.context, reminderId);

    await tickWidgetItem(app.services, item);
    await app.refresh();

    expect(await listDoneDates(app, reminderId)).toHaveLength(1);
  });

  test('works again after the first tick was undone', async () => {
    const { app, services, reminderId, item } = await startWithReminder();
    await tickWidgetItem(services, item);
    await app.refresh();
    await undoChanges(app.context, app.context.store.getState().lastChanges);
    await app.refresh();

    await tickWidgetItem(services, readWidgetContent(services).rows[0].item);
    await app.refresh();

    expect(app.getReminder(reminderId).nextDue).toBe('2027-02-11');
  });
});

describe('the snapshot', () => {
  test('is not written again by an unchanged relaunch', async () => {
    const { app, services } = await startWithReminder();
    await app.stop();
    services.widgetHost.writeCount = 0;
    services.clock.setLocalTime(TODAY, '15:00');

    await launchTestApp(services);

    expect(services.widgetHost.writeCount).toBe(0);
  });

  test('loses its titles when app lock is turned on', async () => {
    const { app, services } = await startWithReminder();

    await updateSettings(app.context, { appLock: true });
    await app.stop();

    expect(services.widgetHost.state.getState().snapshotJson).not.toContain('Filter');
  });

  test('is written by the next refresh after a failed write', async () => {
    const services = await createTestServices();
    jest.spyOn(services.widgetHost, 'writeSnapshot').mockRejectedValueOnce(new Error('Disk full'));
    const app = await launchTestApp(services);

    await app.refresh();

    expect(services.widgetHost.getSnapshot()).not.toBeNull();
  });
});

describe('the voice assistant', () => {
  async function speakWhileClosed(text: string) {
    const app = await startTestApp({ hasPlus: true });
    await app.stop();
    await askAssistantToAdd(app.services, text);
    return app.services;
  }

  test('adds a reminder with the spoken schedule', async () => {
    const app = await launchTestApp(await speakWhileClosed('Change the water filter every 3 months'));

    expect(listReminders(app)).toMatchObject([
      { title: 'Change the water filter', schedule: { scheduleType: 'everyNMonths', interval: 3 } },
    ]);
  });

  test('counts "tomorrow" from the day on which it was spoken', async () => {
    const services = await speakWhileClosed('Call the vet tomorrow');
    services.clock.setLocalTime('2027-01-15');

    expect(listReminders(await launchTestApp(services))).toMatchObject([{ nextDue: '2027-01-12' }]);
  });

  test('keeps a reminder that was spoken before Plus lapsed', async () => {
    const services = await speakWhileClosed('Call the vet');
    services.billing.lapse();
    await saveSettings(services, { ...(await loadSettings(services)), plusEntitlement: 'none' });

    expect(listReminders(await launchTestApp(services))).toMatchObject([{ title: 'Call the vet' }]);
  });

  test('keeps the entry while the key store is unavailable', async () => {
    const services = await speakWhileClosed('Call the vet');
    jest.spyOn(services.widgetHost, 'decryptSpokenText').mockRejectedValueOnce(new Error('Keychain locked'));
    const app = await launchTestApp(services);

    await app.refresh();

    expect(listReminders(app)).toMatchObject([{ title: 'Call the vet' }]);
  });

  test('leaves a notice when the key is lost', async () => {
    const services = await speakWhileClosed('Call the vet');
    services.widgetHost.state.setState({ keyHex: null });

    expect(listReminders(await launchTestApp(services))).toMatchObject([
      { title: 'Spoken reminder that could not be read' },
    ]);
  });

  test('is unavailable without Plus', async () => {
    const { services } = await startWithReminder();

    expect(await askAssistantToAdd(services, 'Call the vet')).toBe('This needs Rondo Plus.');
  });

  test.each([
    { appLock: false, expectedAnswer: 'One reminder is due. Filter.' },
    { appLock: true, expectedAnswer: 'One reminder is due.' },
  ])('answers "$expectedAnswer" when appLock is $appLock', async ({ appLock, expectedAnswer }) => {
    const { services } = await startWithReminder({ hasPlus: true, settings: { appLock } });

    expect(askAssistantWhatIsDue(services)).toBe(expectedAnswer);
  });
});

test('the title of the quick action follows the app language', async () => {
  const app = await startTestApp();

  await updateSettings(app.context, { language: 'de' });
  await app.stop();

  expect(app.services.quickActions.title).toBe('Erinnerung hinzufügen');
});
