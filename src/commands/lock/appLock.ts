import { getLocalizer } from '../../i18n/localizer';
import type { AuthenticationResult } from '../../services/authenticator/authenticator';
import type { Lifecycle } from '../../services/lifecycle/lifecycle';
import type { Services } from '../../services/services';
import type { AppContext } from '../appContext';
import { updateSettings } from '../settings';

const FOREGROUND_TIMEOUT_MS = 2_000;

function waitForForeground(lifecycle: Lifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state === 'background') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Android's passcode screen delivers its result just before the app resumes. A success that arrives in the background
 * therefore counts, but only if the app resumes within `FOREGROUND_TIMEOUT_MS`.
 */
async function authenticateInForeground(services: Services, promptMessage: string): Promise<AuthenticationResult> {
  const { authenticator, clock, lifecycle } = services;
  const result = await authenticator.authenticateUser(promptMessage);
  if (result !== 'success' || lifecycle.getState() !== 'background') return result;
  const authenticatedAt = clock.getNow();
  await waitForForeground(lifecycle);
  return Math.abs(clock.getNow() - authenticatedAt) <= FOREGROUND_TIMEOUT_MS ? result : 'cancelled';
}

export function lockApp({ store }: AppContext): void {
  store.setState({ isAuthenticated: false });
}

/** A device whose passcode was removed unlocks without a prompt; its data would otherwise be unreachable. */
export async function unlockApp({ services, store }: AppContext): Promise<AuthenticationResult> {
  const { t } = getLocalizer(store.getState());
  const result = await authenticateInForeground(services, t('lock.prompts.unlock'));
  if (result === 'success' || result === 'noPasscode') store.setState({ isAuthenticated: true });
  return result;
}

/** Changes the setting after authentication. Without a device passcode it can only be turned off. */
export async function setAppLock(context: AppContext, appLock: boolean): Promise<AuthenticationResult> {
  const { services, store } = context;
  const { t } = getLocalizer(store.getState());
  const result = await authenticateInForeground(services, t(appLock ? 'lock.prompts.enable' : 'lock.prompts.disable'));
  if (result !== 'success' && (appLock || result !== 'noPasscode')) return result;

  // Set first, so that no render sees the lock enabled and the user unauthenticated.
  store.setState({ isAuthenticated: true });
  await updateSettings(context, { appLock });
  return 'success';
}
