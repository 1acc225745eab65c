import type { Scene, SceneTools } from '../scene';

const HEADER = 'title,list,category,scheduleType,interval,anchorMode,nextDue,notifyTime,notes';

const SPREADSHEET = `${HEADER}
Oil the garden gate,Allotment,Garden,everyNMonths,6,completion,2027-03-01,09:00,
Clean the dishwasher filter,,Kitchen,everyNWeeks,2,completion,2027-01-20,18:00,
,,,everyNMonths,3,completion,2027-03-01,09:00,
Renew the parking permit,,,yearly,1,fixed,03/04/2027,09:00,
Read the gas meter,,Home,nthWeekdayOfMonth,1,fixed,2027-01-29,09:00,`;

const TODOIST_PROJECT = `TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE
task,Water the ferns,,4,1,,,every! 5 days,en,
task,Feed the sourdough,,4,1,,,"every mon, thu",en,
task,Put the bins out,,4,1,,,every other Tuesday at 7pm,en,`;

async function pickFile({ page, tap }: SceneTools, buttonName: string, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(buttonName)]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer });
}

export const scenes: Scene[] = [
  {
    name: 'csv',
    async run(tools) {
      const { t, tap, openSettings, scrollToEnd, capture } = tools;
      const pickLabel = t('csv.import.action');
      await openSettings();
      await tap(t('settings.csv'));
      await capture('page');
      await scrollToEnd();
      await capture('page-end');
      await pickFile(tools, pickLabel, 'Haushalt.csv', Buffer.from(`${HEADER}\nMüll`, 'latin1'));
      await capture('refused');
      await pickFile(tools, pickLabel, 'Empty.csv', Buffer.from(HEADER));
      await capture('empty');
      await pickFile(tools, t('csv.preview.chooseAnother'), 'Flat [2203306141].csv', Buffer.from(TODOIST_PROJECT));
      await capture('todoist');
      await tap(t('common.cancel'));
      await pickFile(tools, pickLabel, 'Household.csv', Buffer.from(SPREADSHEET));
      await capture('preview');
      await tap(t('csv.preview.action', { count: 3 }));
      await capture('result');
    },
  },
];
