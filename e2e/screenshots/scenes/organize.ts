import type { Scene } from '../scene';
import { setDate } from '../setDate';

export const scenes: Scene[] = [
  {
    name: 'organize-birthdays',
    async run({ page, t, tap, capture, scrollToEnd }) {
      await tap(t('common.tabs.Birthdays'), 'tab');
      await capture('1-list');
      await tap('Oma Helga');
      await capture('2-detail');
      await tap(t('birthdays.gift.record'));
      await setDate(page, '2027-01-14');
      await capture('3-today');
      await tap(t('common.back'));
      await tap(t('common.addBirthday'));
      await tap(t('common.save'));
      await capture('4-editor-errors');
      await page.getByLabel(t('birthdays.editor.name'), { exact: true }).fill('Leonie');
      await page.getByLabel(t('birthdays.editor.day'), { exact: true }).fill('29');
      await page.keyboard.type('22016');
      await capture('5-editor');
      await tap(t('common.save'));
      await scrollToEnd();
      await capture('6-list-end');
    },
  },
  {
    name: 'organize-import',
    async run({ page, t, tap, capture }) {
      await tap(t('common.tabs.Birthdays'), 'tab');
      await tap(t('birthdays.import.title'));
      await capture('1-ask');
      await tap(t('calendar.access.action'));
      await capture('2-empty');
      await page.evaluate(() => {
        rondoDev.fakes.calendar.loadSampleEvents();
        rondoDev.fakes.lifecycle.setState('active');
      });
      await tap('Yusuf', 'checkbox');
      await capture('3-checklist');
    },
  },
  {
    name: 'organize-calendar',
    async run({ page, t, tap, capture, openSettings }) {
      await openSettings();
      await tap(t('settings.calendarSync'));
      await tap(t('calendar.access.action'));
      await tap('Family', 'radio');
      await page.getByText(t('calendar.sync.synced')).waitFor();
      await capture('1-synced');
      await page.evaluate(() => {
        rondoDev.fakes.calendar.removeCalendar('family');
        return rondoDev.refreshApp();
      });
      await capture('2-gone');
      await page.evaluate(() => {
        rondoDev.fakes.calendar.state.setState({ permission: 'denied' });
        return rondoDev.refreshApp();
      });
      await capture('3-denied');
    },
  },
  {
    name: 'organize-labels',
    async run({ t, tap, capture }) {
      await tap(t('common.tabs.More'), 'tab');
      await tap(t('settings.more.lists'));
      await capture('1-lists');
      await tap('Work');
      await capture('2-list-editor');
      await tap(t('lists.list.delete'));
      await capture('3-list-delete');
      await tap(t('lists.list.trashContents'));
      await capture('3-list-deleted');
      await tap(t('common.back'));
      await tap(t('settings.more.categories'));
      await tap(t('lists.reorder'));
      await capture('4-reorder');
      await tap(`${t('common.categories.category-safety')}, `);
      await capture('5-category-editor');
    },
  },
  {
    name: 'organize-templates',
    async run({ page, t, tap, capture }) {
      await tap('Descale the kettle');
      await tap(t('common.moreActions'));
      await tap(t('reminder.actions.saveTemplate'));
      await capture('0-saved');
      await tap(t('common.back'));
      await tap(t('common.addReminder'));
      await capture('1-suggestions');
      await tap(t('templates.showAll'));
      await capture('2-picker');
      await tap(t('templates.edit', { title: 'Descale the kettle' }));
      await capture('3-editor');
      await tap(t('common.cancel'));
      await page.getByRole('searchbox').fill('winter');
      await capture('4-search');
      await tap(t('templates.builtIn.winterTyres'));
      await capture('5-applied');
    },
  },
  {
    name: 'organize-inactive',
    async run({ page, t, tap, capture }) {
      await setDate(page, '2027-02-08');
      await tap(t('common.tabs.More'), 'tab');
      await tap(t('settings.more.paused'));
      await capture('1-paused');
      await tap(t('trash.menuLabel', { title: 'Mow the lawn' }));
      await tap(t('trash.moveToTrash'));
      await capture('1-paused-empty');
      await tap(t('common.back'));
      await tap(t('settings.more.archive'));
      await tap(t('trash.menuLabel', { title: 'Renew the parking permit' }));
      await capture('2-archive');
      await tap(t('common.close'));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await tap(t('common.back'));
      await tap(t('settings.more.trash'));
      await capture('3-trash');
    },
  },
  {
    name: 'organize-new',
    start: 'freshInstall',
    async run({ t, tap, capture }) {
      await tap(t('onboarding.welcome.action'));
      await tap(t('onboarding.permission.action'));
      await tap(t('common.continue'));
      await capture('1-calendar-step');
      await tap(t('common.notNow'));
      await capture('2-home');
      await tap(t('common.tabs.Birthdays'), 'tab');
      await capture('3-birthdays');
      await tap(t('common.tabs.More'), 'tab');
      await tap(t('settings.more.trash'));
      await capture('4-trash');
    },
  },
];
