import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

const EXTRA_REMINDER_COUNT = 1_000;
const LONG_TITLE =
  'Wärmerückgewinnungsanlage auf dem Dachboden reinigen und zwei Ersatzfiltersätze für den kommenden Winter nachbestellen!!';
const LONG_NAME = 'Ferienwohnungseigentümergemeinschaft Süd';

/** Gives every reminder and list in the store a name of the maximum length. */
function lengthenNames(page: Page) {
  return page.evaluate(
    async ({ title, name }) => {
      const { store } = await rondoDev.getContext();
      const { reminders, lists } = store.getState();
      store.setState({
        reminders: new Map([...reminders].map(([id, reminder]) => [id, { ...reminder, title }])),
        lists: new Map([...lists].map(([id, list]) => [id, { ...list, name }])),
      });
    },
    { title: LONG_TITLE, name: LONG_NAME },
  );
}

export const scenes: Scene[] = [
  {
    name: 'limits-names',
    hasPlus: true,
    async run({ page, t, tap, capture }) {
      await lengthenNames(page);
      await capture('home');
      for (const tabName of ['Birthdays', 'Contracts'] as const) {
        await tap(t(`common.tabs.${tabName}`), 'tab');
        await capture(`${tabName.toLowerCase()}-1-list`);
        await tap(LONG_TITLE);
        await capture(`${tabName.toLowerCase()}-2-detail`);
        await tap(t('common.back'));
      }
      await tap(t('common.tabs.More'), 'tab');
      for (const screenName of ['lists', 'paused', 'trash'] as const) {
        await tap(t(`settings.more.${screenName}`));
        await capture(screenName);
        await tap(t('common.back'));
      }
      await tap(t('settings.title'));
      await tap(t('settings.widgets'));
      await capture('widgets');
    },
  },
  {
    name: 'limits-rows',
    async run({ page, t, tap, capture, scrollToEnd }) {
      await page.evaluate((count) => rondoDev.loadDemoData(count), EXTRA_REMINDER_COUNT);
      await scrollToEnd();
      await capture('home');
      await tap(t('common.tabs.More'), 'tab');
      await tap(t('settings.more.lists'));
      await capture('lists');
    },
  },
];
