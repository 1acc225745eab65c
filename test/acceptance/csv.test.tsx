import { screen } from '@testing-library/react-native';

import { listPortableReminders, offerCsvRows } from '../csvFiles';
import { openCsvScreen } from '../openCsvScreen';
import { pressButton } from '../renderApp';
import { startTestApp } from '../testApp';

test('3 exported reminders are identical after an import on a fresh install', async () => {
  const source = await startTestApp();
  await source.addReminder({ title: 'Filter', categoryId: 'category-home', notes: 'Size "B",\nblue' });
  await source.addReminder({
    title: 'Bins',
    schedule: { scheduleType: 'everyOtherWeekday', weekday: 2 },
    urgent: true,
  });
  await source.addReminder({ title: '=Passport', schedule: { scheduleType: 'once' }, leadDays: 30 });
  await openCsvScreen(source);
  await pressButton('Export CSV file');
  screen.unmount();

  const target = await startTestApp();
  target.services.filePicker.nextPick = source.services.shareSheet.sharedFiles[0];
  await openCsvScreen(target);
  await pressButton('Choose a CSV file');
  await pressButton('Import 3 reminders');

  expect(await screen.findByText('3 reminders imported')).toBeOnTheScreen();
  expect(listPortableReminders(target)).toEqual(listPortableReminders(source));
});

test('a row without a title is skipped and reported', async () => {
  const app = await startTestApp();
  offerCsvRows(app, 'Filter,,,everyNMonths,3,completion,2027-03-01,09:00,', ',,,once,1,fixed,2027-03-01,09:00,');
  await openCsvScreen(app);

  await pressButton('Choose a CSV file');
  await pressButton('Import 1 reminder');

  expect(await screen.findByText('1 reminder imported')).toBeOnTheScreen();
  for (const text of ['1 row skipped', 'Row 3', 'The title is missing.'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});
