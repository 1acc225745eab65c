import { COLOR_THEMES } from '../../../src/domain/settings';
import { lapsePlus } from '../purchasePlus';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'plus-appearance',
    expectedErrors: /^setIconName /,
    async run({ page, t, tap, capture, openSettings, scrollToEnd }) {
      const name = t('appearance.names.lilac');
      await openSettings();
      await tap(t('settings.appearance'));
      await capture('1-free');
      await tap(t('appearance.themeLabel', { name }), 'radio');
      await capture('2-preview');
      await tap(t('appearance.applyWithPlus', { name }));
      await capture('3-paywall');
      await tap(t('plus.trial.action', { count: 14 }));
      await capture('4-applied');
      await page.getByRole('alert').waitFor({ state: 'hidden' });
      await tap(t('appearance.matchingIcon.acceptLabel', { name }));
      await page.evaluate(() => rondoDev.fakes.appIcon.state.setState({ isRefusing: true }));
      await tap(t('appearance.iconLabel', { name: t('appearance.names.night') }), 'radio');
      await scrollToEnd();
      await capture('5-icon-refused');
      await lapsePlus(page);
      await tap(t('common.back'));
      await tap(t('settings.appearance'));
      await capture('6-lapsed');
    },
  },
  {
    name: 'plus-paywall',
    expectedErrors: /^(listProducts|purchasePlus) /,
    async run({ page, t, tap, capture, openSettings, scrollToEnd }) {
      const setBillingState = (patch: object) =>
        page.evaluate((state) => rondoDev.fakes.billing.state.setState(state), patch);
      const trialAction = t('plus.trial.action', { count: 14 });
      await openSettings();
      await capture('1-settings');
      await setBillingState({ isReachable: false, purchaseBehavior: 'networkError' });
      await tap(t('plus.title'));
      await capture('2-unavailable');
      await setBillingState({ isReachable: true });
      await tap(t('common.tryAgain'));
      await tap(t('plus.restoreLabel'));
      await capture('3-nothing-to-restore');
      await tap(trialAction);
      await scrollToEnd();
      await capture('4-failed');
      await setBillingState({ purchaseBehavior: 'pending' });
      await tap(trialAction);
      await capture('5-pending');
      await tap(t('plus.acknowledge'));
      await setBillingState({ purchaseBehavior: 'success' });
      await tap(t('plus.title'));
      await tap(trialAction);
      await capture('6-trial');
      await tap(t('plus.title'));
      await capture('7-subscribed');
      await tap(t('plus.terms.title'), 'link');
      await capture('8-terms');
      await tap(t('common.back'));
      await tap(t('plus.privacy.title'), 'link');
      await capture('9-privacy');
    },
  },
  {
    name: 'plus-loading',
    async run({ page, t, tap, capture, openSettings }) {
      await page.evaluate('rondoDev.fakes.billing.listProducts = () => new Promise(() => {}); undefined');
      await openSettings();
      await tap(t('plus.title'));
      await capture('prices');
    },
  },
  {
    name: 'themes-home',
    hasPlus: true,
    async run({ page, capture }) {
      for (const themeMode of ['light', 'dark'] as const) {
        for (const colorTheme of COLOR_THEMES) {
          await page.evaluate((patch) => rondoDev.updateSettings(patch), { themeMode, colorTheme });
          await capture(`${themeMode}-${colorTheme}`);
        }
      }
      await page.evaluate(() => rondoDev.updateSettings({ colorTheme: 'sky', themeMode: 'dark', trueBlack: true }));
      await capture('true-black');
    },
  },
];
