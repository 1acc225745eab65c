import type { AppContext } from '../../commands/appContext';
import { lockApp } from '../../commands/lock/appLock';
import { getLocalizer } from '../../i18n/localizer';
import { selectIsLocked } from '../../store/appStore';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createLockSubscriber(context: AppContext): Subscriber {
  const { lifecycle, privacyCover } = context.services;
  return createSubscriber(context, {
    name: 'configureCover',
    run() {
      const state = context.store.getState();
      return privacyCover.configureCover({
        isEnabled: state.settings.appLock,
        isLocked: selectIsLocked(state),
        unlockLabel: getLocalizer(state).t('lock.unlock'),
      });
    },
    isAffected: (state, previous) =>
      state.settings !== previous.settings || state.isAuthenticated !== previous.isAuthenticated,
    subscribe: () => [
      // `inactive` does not lock: the unlock prompt and system pickers cause it too.
      lifecycle.subscribe((state) => {
        if (state === 'background') lockApp(context);
      }),
    ],
  });
}
