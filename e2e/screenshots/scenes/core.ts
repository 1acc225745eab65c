import type { Scene } from '../scene';

const LONG_TITLE =
  'Clean the filters of the heat recovery ventilation unit in the loft and order two replacement sets for the coming winter';

export const scenes: Scene[] = [
  {
    name: 'core-onboarding',
    start: 'freshInstall',
    async run({ page, t, tap, capture }) {
      await page.evaluate(() => rondoDev.fakes.notifier.state.setState({ promptAnswer: 'denied' }));
      await page.getByRole('progressbar').waitFor();
      await capture('welcome');
      await tap(t('onboarding.welcome.action'));
      await capture('permission');
      await tap(t('onboarding.permission.action'));
      await capture('lock-screen');
      await tap(t('common.continue'));
      await capture('calendar');
      await tap(t('common.notNow'));
      await capture('empty-home');
    },
  },
  {
    name: 'core-home',
    async run({ page, t, tap, capture }) {
      await capture('list');
      await tap('Descale the kettle', 'checkbox');
      await capture('done');
      await tap(t('common.search'));
      await page.getByRole('searchbox').fill('the la');
      await capture('search');
      await page.getByRole('searchbox').fill('zebra');
      await capture('no-matches');
      await tap(t('common.tabs.More'), 'tab');
      await capture('more');
      await tap(t('settings.title'));
      await capture('settings');
    },
  },
  {
    name: 'core-detail',
    async run({ t, tap, capture }) {
      await tap('Descale the kettle');
      await capture('overdue');
      await tap(t('common.moreActions'));
      await capture('menu');
      await tap(t('reminder.actions.move'));
      await capture('move');
      await tap(t('dates.inAMonth'));
      await capture('upcoming');
      await tap(t('common.moreActions'));
      await tap(t('reminder.actions.pause'));
      await capture('paused');
    },
  },
  {
    name: 'core-editor',
    hasPlus: true,
    async run({ page, t, tap, capture, scrollToEnd }) {
      const titleInput = page.getByLabel(t('editor.title'), { exact: true });
      await tap(t('common.addReminder'));
      await capture('new');
      await titleInput.fill('Change the water filter');
      await tap(`${t('editor.repeat')}, `);
      await page.getByLabel(t('editor.interval'), { exact: true }).fill('3');
      await capture('repeat');
      await tap(t('editor.types.nthWeekdayOfMonth'), 'radio');
      await capture('weekday');
      await tap(t('editor.limits'));
      await capture('season');
      await tap(t('editor.earlyNotice'));
      await scrollToEnd();
      await capture('end');
      await titleInput.fill(LONG_TITLE);
      await capture('long-title');
      await tap(t('common.save'));
      await capture('long-title-detail');
    },
  },
];
