import { setAppLock, unlockApp } from './appLock';
import { startTestApp, type TestApp } from '../../../test/testApp';
import { selectIsLocked } from '../../store/appStore';

const isLocked = (app: TestApp) => selectIsLocked(app.context.store.getState());
const hasAppLock = (app: TestApp) => app.context.store.getState().settings.appLock;

async function startLockedApp() {
  const app = await startTestApp({ settings: { appLock: true } });
  return { app, ...app.services };
}

async function startUnlockedApp() {
  const started = await startLockedApp();
  started.authenticator.state.setState({ promptAnswer: 'success' });
  await unlockApp(started.app.context);
  return started;
}

test('the app starts locked', async () => {
  expect(isLocked((await startLockedApp()).app)).toBe(true);
});

test('the background locks at once', async () => {
  const { app, lifecycle } = await startUnlockedApp();

  lifecycle.setState('background');

  expect(isLocked(app)).toBe(true);
});

test('the inactive state of a system picker does not lock', async () => {
  const { app, lifecycle } = await startUnlockedApp();

  lifecycle.setState('inactive');
  lifecycle.setState('active');

  expect(isLocked(app)).toBe(false);
});

test.each(['cancelled', 'failed'] as const)('a %s prompt does not unlock', async (promptAnswer) => {
  const { app, authenticator } = await startLockedApp();
  authenticator.state.setState({ promptAnswer });

  await unlockApp(app.context);

  expect(isLocked(app)).toBe(true);
});

test.each([
  { delayMs: 300, expectedIsLocked: false },
  { delayMs: 10_000, expectedIsLocked: true },
])('a success $delayMs ms before the foreground leaves isLocked $expectedIsLocked', async (testCase) => {
  const { app, authenticator, clock, lifecycle } = await startLockedApp();
  const unlocking = unlockApp(app.context);
  lifecycle.setState('background');
  authenticator.answerPrompt('success');
  await new Promise(setImmediate);

  clock.setNow(clock.getNow() + testCase.delayMs);
  lifecycle.setState('active');
  await unlocking;

  expect(isLocked(app)).toBe(testCase.expectedIsLocked);
});

test('a device whose passcode was removed unlocks', async () => {
  const { app, authenticator } = await startLockedApp();
  authenticator.state.setState({ method: 'none' });

  await unlockApp(app.context);

  expect(isLocked(app)).toBe(false);
});

test('turning the lock on never locks the open app', async () => {
  const app = await startTestApp();
  app.services.authenticator.state.setState({ promptAnswer: 'success' });
  const lockStates: boolean[] = [];
  app.context.store.subscribe((state) => lockStates.push(selectIsLocked(state)));

  await setAppLock(app.context, true);

  expect(hasAppLock(app)).toBe(true);
  expect(lockStates).not.toContain(true);
});

test('turning the lock off needs authentication', async () => {
  const { app, authenticator } = await startUnlockedApp();
  authenticator.state.setState({ promptAnswer: 'cancelled' });

  await setAppLock(app.context, false);

  expect(hasAppLock(app)).toBe(true);
});

test('the lock can be turned off without a device passcode', async () => {
  const { app, authenticator } = await startUnlockedApp();
  authenticator.state.setState({ method: 'none' });

  await setAppLock(app.context, false);

  expect(hasAppLock(app)).toBe(false);
});

test.each([true, false])('the native cover follows appLock %s', async (appLock) => {
  const { services } = await startTestApp({ settings: { appLock } });

  expect(services.privacyCover.options).toMatchObject({ isEnabled: appLock, isLocked: appLock });
});
