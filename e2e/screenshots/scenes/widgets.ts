import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'widgets-page',
    async run({ page, t, tap, openSettings, scrollToEnd, capture }) {
      await openSettings();
      await tap(t('settings.widgets'));
      await capture('medium');
      await tap(t('widgets.page.sizes.small'), 'radio');
      await capture('small');
      await tap(t('widgets.page.sizes.large'), 'radio');
      await capture('large');
      await page.evaluate(() => rondoDev.fakes.widgetHost.state.setState({ canPinWidget: true }));
      await tap(t('widgets.page.sizes.medium'), 'radio');
      for (const title of ['Descale the kettle', 'Change the water filter', 'Put the paper bin out']) {
        await tap(t('reminder.markDone', { title }));
      }
      await capture('all-done');
      await page.evaluate(async () => {
        (await rondoDev.getContext()).store.setState({ isAuthenticated: true });
        await rondoDev.updateSettings({ appLock: true });
      });
      await capture('locked');
      await scrollToEnd();
      await capture('end');
    },
  },
  {
    name: 'widgets-empty',
    start: 'empty',
    async run({ t, tap, openSettings, capture }) {
      await openSettings();
      await tap(t('settings.widgets'));
      await tap(t('widgets.page.sizes.small'), 'radio');
      await capture('small');
    },
  },
  {
    name: 'widgets-assistant',
    async run({ t, tap, openSettings, scrollToEnd, capture }) {
      await openSettings();
      await tap(t('settings.assistant'));
      await capture('start');
      await scrollToEnd();
      await capture('end');
    },
  },
  {
    name: 'widgets-lock',
    async run({ page, t, tap, openSettings, capture }) {
      await openSettings();
      await page.evaluate(() => rondoDev.fakes.authenticator.state.setState({ method: 'none' }));
      await tap(t('lock.setting'), 'switch');
      await capture('no-passcode');
      await page.evaluate(async () => {
        rondoDev.fakes.authenticator.state.setState({ method: 'face', promptAnswer: 'cancelled' });
        await rondoDev.updateSettings({ appLock: true });
      });
      await capture('screen');
      await page.evaluate(() => rondoDev.fakes.authenticator.state.setState({ promptAnswer: 'failed' }));
      await tap(t('lock.unlock'));
      await capture('failed');
    },
  },
];
