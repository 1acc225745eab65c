import type { Scene } from '../scene';
import { setDate } from '../setDate';

export const scenes: Scene[] = [
  {
    name: 'first-month',
    start: 'freshInstall',
    async run({ page, t, tap, capture }) {
      const plantsTitle = t('templates.builtIn.waterPlants');
      await tap(t('onboarding.welcome.action'));
      await tap(t('onboarding.permission.action'));
      await tap(t('common.continue'));
      await tap(t('common.notNow'));
      await tap(t('templates.shortNames.waterFilter'));
      await capture('1-template');
      await tap(t('common.save'));
      await capture('2-saved');
      await tap(t('common.back'));
      await tap(t('common.addReminder'));
      await page
        .getByLabel(t('editor.title'), { exact: true })
        .fill(`${plantsTitle} ${t('schedule.every.days', { count: 5 })}`);
      await capture('3-phrase');
      await tap(t('phrase.suggestion.label', { schedule: '' }));
      await tap(t('common.save'));
      await tap(t('common.back'));
      await capture('4-home');
      await tap(plantsTitle, 'checkbox');
      await setDate(page, '2027-01-19');
      await capture('5-late');
      await tap(`${plantsTitle}, `);
      await tap(t('detail.doneOnLabel', { date: '' }));
      await capture('6-done-on');
      await tap(t('dates.yesterday'));
      await page.getByRole('button', { name: t('detail.doneShort'), exact: true }).click();
      await capture('7-history');
      await tap(t('common.back'));
      await setDate(page, '2027-02-11');
      await capture('8-month-later');
    },
  },
];
