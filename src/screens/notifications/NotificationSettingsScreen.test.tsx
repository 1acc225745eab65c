import { screen } from '@testing-library/react-native';

import type { FakeNotifierState } from '../../../test/fakes/fakeNotifier';
import { press, pressButton, renderScreens, runAndSettle, toggleSwitch } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testApp';

/** Renders Home with one weekly reminder on a phone in `systemState`. */
async function renderHome(systemState: Partial<FakeNotifierState> = {}) {
  const app = await startTestApp();
  app.services.notifier.state.setState(systemState);
  await app.addReminder({ title: 'Bins', schedule: { scheduleType: 'everyNWeeks', anchorMode: 'fixed' } });
  return renderScreens(app);
}

async function openNotificationSettings(systemState?: Partial<FakeNotifierState>) {
  const app = await renderHome(systemState);
  await press('tab', 'More');
  await pressButton('Settings');
  await pressButton(/^Notifications,/);
  return app;
}

test('shows that reminders will arrive, the date covered and the next notifications', async () => {
  await openNotificationSettings();

  expect(screen.getByRole('heading', { name: 'Your reminders will arrive' })).toBeOnTheScreen();
  expect(screen.getByText(/^Planned until Monday,? 1 February/)).toBeOnTheScreen();
  expect(screen.getByText('Today, 09:00 · Due')).toBeOnTheScreen();
});

test('sends a test notification', async () => {
  const { services } = await openNotificationSettings();

  await pressButton('Send a test notification');

  expect(services.notifier.state.getState().delivered).toMatchObject([{ payload: { title: 'Notifications work' } }]);
});

test('asks for the notification permission', async () => {
  await openNotificationSettings({ permission: 'undetermined' });
  expect(screen.getByRole('heading', { name: 'Your reminders won’t arrive' })).toBeOnTheScreen();

  await pressButton('Notifications: Turn on');

  expect(screen.getByRole('heading', { name: 'Your reminders will arrive' })).toBeOnTheScreen();
});

test('warns of late reminders until exact alarms are allowed', async () => {
  const app = await openNotificationSettings({ hasExactAlarmPermission: false });
  expect(screen.getByRole('heading', { name: 'Your reminders may be late' })).toBeOnTheScreen();

  await pressButton('Exact times: Open Settings');
  await runAndSettle(() => app.services.lifecycle.setState('active'));

  expect(screen.getByRole('heading', { name: 'Your reminders will arrive' })).toBeOnTheScreen();
});

test('opens the system settings while Android may hibernate the app', async () => {
  const { services } = await openNotificationSettings({ isExemptFromHibernation: false });
  const openSystemSettings = jest.spyOn(services.links, 'openSystemSettings');

  await pressButton('Stay active: Open Settings');

  expect(openSystemSettings).toHaveBeenCalled();
});

test('notes that urgent reminders are only time-sensitive and opens the system settings', async () => {
  const { services } = await openNotificationSettings({ urgentPermission: 'denied' });
  const openSystemSettings = jest.spyOn(services.links, 'openSystemSettings');

  await pressButton('Ring in silent mode: Open Settings');

  expect(screen.getByText(/time-sensitive notifications/)).toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalled();
});

test('says when the system refuses notifications', async () => {
  await openNotificationSettings({ isSchedulingRefused: true });

  expect(screen.getByRole('heading', { name: 'Some reminders won’t arrive' })).toBeOnTheScreen();
});

test('turns the weekly summary off', async () => {
  const { services } = await openNotificationSettings();

  await toggleSwitch('Weekly summary');

  expect(services.notifier.state.getState().pending.filter(({ payload }) => !payload.target)).toEqual([]);
});

test('the editor asks for the permission to ring when a reminder becomes urgent', async () => {
  await renderHome({ urgentPermission: 'undetermined' });
  await pressButton('Add reminder');
  await toggleSwitch('Urgent');

  await pressButton('Turn on');

  expect(screen.queryByText('No sound in silent mode')).not.toBeOnTheScreen();
});

test('tapping a notification opens its reminder', async () => {
  const { notifier } = (await renderHome()).services;

  await runAndSettle(() => notifier.tapNotification(notifier.state.getState().pending[0]));

  expect(await screen.findByRole('button', { name: 'Mark as done' })).toBeOnTheScreen();
});

test('Home asks for exact alarms once a reminder depends on them', async () => {
  await renderHome({ hasExactAlarmPermission: false });

  expect(screen.getByText(/or they can be an hour late/)).toBeOnTheScreen();
});

test.each([
  ['2027-01-18', 0],
  ['2027-07-01', 1],
])('with the next notification on %s, Home shows %i hibernation warnings', async (anchorDate, expectedCount) => {
  const app = await startTestApp();
  app.services.notifier.state.setState({ isExemptFromHibernation: false });
  await app.addReminder({ schedule: { anchorDate } });

  await renderScreens(app);

  expect(screen.queryAllByText(/Pause app activity if unused/)).toHaveLength(expectedCount);
});
