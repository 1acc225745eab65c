import { screen } from '@testing-library/react-native';

import {
  press,
  pressButton,
  renderApp,
  renderScreens,
  runAndSettle,
  toggleSwitch,
  typeText,
} from '../../../test/renderApp';
import { createTestServices, launchTestApp, startTestApp, type TestApp } from '../../../test/testApp';
import type { AuthenticationResult } from '../../services/authenticator/authenticator';
import type { LifecycleState } from '../../services/lifecycle/lifecycle';

const LOCKED = { settings: { appLock: true } };

function answerPrompt(app: TestApp, result: AuthenticationResult) {
  return runAndSettle(() => app.services.authenticator.answerPrompt(result));
}

function setLifecycle(app: TestApp, state: LifecycleState) {
  return runAndSettle(() => app.services.lifecycle.setState(state));
}

describe('the lock screen', () => {
  test('does not prompt again after the inactive event of a cancelled prompt', async () => {
    const app = await renderApp(LOCKED);
    await setLifecycle(app, 'inactive');

    await answerPrompt(app, 'cancelled');
    await setLifecycle(app, 'active');

    expect(app.services.authenticator.promptCount).toBe(1);
  });

  test('does not prompt again after a cancelled passcode screen on Android', async () => {
    const app = await renderApp(LOCKED);
    await setLifecycle(app, 'background');

    await answerPrompt(app, 'cancelled');
    await setLifecycle(app, 'active');

    expect(app.services.authenticator.promptCount).toBe(1);
  });

  test('prompts on the next return to the foreground', async () => {
    const app = await renderApp(LOCKED);
    await answerPrompt(app, 'cancelled');

    await setLifecycle(app, 'background');
    await setLifecycle(app, 'active');

    expect(app.services.authenticator.promptCount).toBe(2);
  });

  test('prompts when the native cover is tapped', async () => {
    const app = await renderApp(LOCKED);
    await answerPrompt(app, 'cancelled');

    await runAndSettle(app.services.privacyCover.tapCover);

    expect(app.services.authenticator.promptCount).toBe(2);
  });

  test('reports a failure and lets the user try again', async () => {
    const app = await renderApp(LOCKED);
    await answerPrompt(app, 'failed');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm/);

    await pressButton('Unlock');
    await answerPrompt(app, 'success');

    expect(screen.getByRole('button', { name: 'Add first reminder' })).toBeVisible();
  });

  test('leaves the app on the back button', async () => {
    const { services } = await renderApp(LOCKED);

    await runAndSettle(services.lifecycle.pressBack);

    expect(services.lifecycle.getState()).toBe('background');
  });

  test('keeps typed input', async () => {
    const app = await renderApp(LOCKED);
    await answerPrompt(app, 'success');
    await pressButton('Add first reminder');
    await typeText('Title', 'Half a thought');

    await setLifecycle(app, 'background');
    await setLifecycle(app, 'active');
    await answerPrompt(app, 'success');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');
  });

  test('covers an open sheet', async () => {
    const app = await startTestApp(LOCKED);
    await app.addReminder();
    await renderScreens(app);
    await answerPrompt(app, 'success');
    await pressButton(/^Filter,/);
    await pressButton('More actions');
    const sheetAction = screen.getByRole('button', { name: 'Pause' });

    await setLifecycle(app, 'background');

    expect(sheetAction).not.toBeVisible();
  });
});

test('app lock cannot be turned on without a device passcode', async () => {
  const { services } = await renderApp();
  services.authenticator.state.setState({ method: 'none' });
  await press('tab', 'More');
  await pressButton('Settings');

  await toggleSwitch('App lock');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a device passcode/);
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

describe('behind the lock', () => {
  test('the quick action of a cold start opens the Editor after unlocking', async () => {
    const services = await createTestServices(LOCKED);
    services.quickActions.isLaunchAction = true;
    const app = await renderScreens(await launchTestApp(services));
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull();

    await answerPrompt(app, 'success');

    expect(await screen.findByLabelText('Title')).toBeVisible();
  });

  test('a link opens Detail after unlocking', async () => {
    const app = await startTestApp(LOCKED);
    const reminderId = await app.addReminder();
    await renderScreens(app);
    await runAndSettle(() => app.services.links.emitUrl(`rondo://reminder/${reminderId}`));
    expect(screen.queryByText('History', { includeHiddenElements: true })).toBeNull();

    await answerPrompt(app, 'success');

    expect(await screen.findByRole('button', { name: 'Mark as done' })).toBeVisible();
  });
});
