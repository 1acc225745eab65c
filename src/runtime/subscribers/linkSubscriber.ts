import type { AppContext } from '../../commands/appContext';
import { requestNavigation } from '../../commands/requestNavigation';
import { parseAppLink } from '../../domain/appLink';
import { getLocalizer } from '../../i18n/localizer';
import { createSubscriber, type Subscriber } from '../subscriber';

/** Turns deep links and the quick action into navigation requests, and keeps the action's title in the app language. */
export function createLinkSubscriber(context: AppContext): Subscriber {
  const { links, quickActions } = context.services;
  return createSubscriber(context, {
    name: 'setQuickActionTitle',
    run: () => quickActions.setAddActionTitle(getLocalizer(context.store.getState()).t('common.addReminder')),
    isAffected: (state, previous) => state.settings.language !== previous.settings.language,
    subscribe: () => [
      quickActions.subscribeToAddAction(() => requestNavigation(context, { screen: 'ReminderEditor' })),
      links.subscribeToUrls((url) => {
        const link = parseAppLink(url);
        if (link) requestNavigation(context, link);
      }),
    ],
  });
}
