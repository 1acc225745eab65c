import { getLocalizer } from '../../i18n/localizer';
import type { AppContext } from '../appContext';

export function sendTestNotification({ services, store }: AppContext): Promise<void> {
  const { t } = getLocalizer(store.getState());
  return services.notifier.presentNotification(`test_${services.clock.getNow()}`, {
    title: t('notifications.test.title'),
    body: t('notifications.test.body'),
    badgeCount: null,
    target: null,
    showsTitle: false,
    requiresUnlock: false,
    urgentMode: null,
  });
}
