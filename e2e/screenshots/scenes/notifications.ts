import type { Page } from 'playwright-core';

import type { FakeNotifierState } from '../../../test/fakes/fakeNotifier';
import type { Scene } from '../scene';

function changeSystem(page: Page, patch: Partial<FakeNotifierState>) {
  return page.evaluate((state) => {
    rondoDev.fakes.notifier.state.setState(state);
    return rondoDev.refreshApp();
  }, patch);
}

export const scenes: Scene[] = [
  {
    name: 'notifications-settings',
    expectedErrors: /isSchedulingRefused/,
    async run({ page, t, tap, openSettings, scrollToEnd, capture }) {
      await openSettings();
      await tap(t('settings.notifications'));
      await capture('working');
      await changeSystem(page, {
        supportedUrgentMode: 'alarmChannel',
        hasExactAlarmPermission: false,
        isExemptFromHibernation: false,
      });
      await capture('inexact');
      const pending = await page.evaluate(() => rondoDev.fakes.notifier.state.getState().pending.slice(1));
      await changeSystem(page, {
        pending,
        isSchedulingRefused: true,
        hasExactAlarmPermission: true,
        isExemptFromHibernation: true,
      });
      await capture('incomplete');
      await changeSystem(page, {
        permission: 'denied',
        urgentPermission: 'undetermined',
        hasExactAlarmPermission: null,
        isExemptFromHibernation: null,
      });
      await capture('off');
      await changeSystem(page, { permission: 'granted', isSchedulingRefused: false });
      await scrollToEnd();
      await capture('end');
      await tap(t('notifications.test.action'));
      await capture('test');
    },
  },
  {
    name: 'notifications-first-use',
    start: 'empty',
    async run({ page, t, tap, openSettings, scrollToEnd, capture }) {
      await changeSystem(page, { urgentPermission: 'undetermined' });
      await tap(t('home.empty.action'));
      await tap(t('editor.urgent'), 'switch');
      await scrollToEnd();
      await capture('urgent-notice');
      await page.reload();
      await changeSystem(page, { supportedUrgentMode: 'timeSensitive' });
      await openSettings();
      await tap(t('settings.notifications'));
      await capture('empty');
    },
  },
];
