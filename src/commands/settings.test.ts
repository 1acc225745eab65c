import { launchTestApp, startTestApp } from '../../test/testApp';

async function relaunchWithSettings(storedJson: string) {
  const app = await startTestApp();
  const reminderId = await app.addReminder();
  await app.stop();
  await app.services.keyValueStore.setItem('settings', storedJson);
  return { app: await launchTestApp(app.services), reminderId };
}

test.each(['{"deviceId":"a', '', 'null'])('the reminders open although the settings are %j', async (storedJson) => {
  const { app, reminderId } = await relaunchWithSettings(storedJson);

  expect(app.getReminder(reminderId).title).toBe('Filter');
});

test('damaged settings turn the app lock on and hide titles', async () => {
  const { app } = await relaunchWithSettings('{"deviceId":"a');

  expect(app.context.store.getState().settings).toMatchObject({ appLock: true, lockScreenGeneric: true });
});
