import { screen } from '@testing-library/react-native';

import { offerCsvRows } from '../../../test/csvFiles';
import { openCsvScreen } from '../../../test/openCsvScreen';
import { pressButton } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testApp';

const ROW = 'Antifouling,Boat,,yearly,1,fixed,2027-03-01,09:00,';

async function openPreview(...rows: string[]) {
  const app = await startTestApp();
  offerCsvRows(app, ...rows);
  await openCsvScreen(app);
  await pressButton('Choose a CSV file');
  return app;
}

test('cancelling the preview stores nothing and returns to the CSV page', async () => {
  const app = await openPreview(ROW);
  await screen.findByText('New list: Boat');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
  expect(app.context.store.getState().reminders.size).toBe(0);
});

test('Done shows the imported reminder on Home', async () => {
  await openPreview(ROW);
  await pressButton('Import 1 reminder');

  await pressButton('Done');

  expect(await screen.findByRole('checkbox', { name: /Antifouling/ })).toBeOnTheScreen();
});

test('undoing an import removes its reminders and lists', async () => {
  const app = await openPreview(ROW);
  await pressButton('Import 1 reminder');

  await pressButton('Undo import');

  const { reminders, lists } = app.context.store.getState();
  expect([reminders.size, lists.size]).toEqual([0, 1]);
});

test('a file with nothing to import offers another file', async () => {
  await openPreview('Filter,,,once,1,fixed,03/04/2027,09:00,');

  expect(await screen.findByText(/could be day first or month first/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('a file in another encoding gets the advice to save it as UTF-8', async () => {
  const app = await startTestApp();
  app.services.filePicker.nextPick = { name: 'a.csv', mimeType: 'text/csv', bytes: Buffer.from('Müll', 'latin1') };
  await openCsvScreen(app);

  await pressButton('Choose a CSV file');

  expect(await screen.findByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

test('export is disabled while there are no reminders', async () => {
  await openCsvScreen(await startTestApp());

  expect(await screen.findByRole('button', { name: 'Export CSV file' })).toBeDisabled();
});
