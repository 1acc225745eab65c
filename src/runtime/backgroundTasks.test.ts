import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { registerBackgroundTasks } from './backgroundTasks';
import { TODAY } from '../../test/builders';
import { createTestServices, launchTestApp, startTestApp } from '../../test/testApp';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: jest.fn() }, Platform: { OS: 'android' } }));

const runPeriodicTask = () => (defineTask as jest.Mock).mock.lastCall[1]();
const runHeadlessTask = () => (AppRegistry.registerHeadlessTask as jest.Mock).mock.lastCall[1]()();

test.each([
  ['periodic', runPeriodicTask],
  ['headless', runHeadlessTask],
])('the %s task applies a press and schedules the next date without a screen', async (_name, runTask) => {
  const app = await startTestApp({ settings: { overdueSummary: false } });
  const { notifier, clock } = app.services;
  await app.addReminder();
  await app.refresh();
  await app.stop();
  clock.setLocalTime(TODAY, '09:05');
  notifier.pressAction(notifier.state.getState().delivered[0], 'done');
  registerBackgroundTasks(app.services);

  await runTask();

  expect(notifier.state.getState().pending).toMatchObject([{ fireAt: { date: '2027-02-11' } }]);
  // Adopts the runtime that the task started, so that it is stopped after the test.
  await launchTestApp(app.services);
});

test('the periodic task reports a database that does not open', async () => {
  const services = await createTestServices();
  jest.spyOn(services.databaseStorage, 'openDatabase').mockRejectedValue(new Error('Locked'));
  registerBackgroundTasks(services);

  expect(await runPeriodicTask()).toBe(2);
});
