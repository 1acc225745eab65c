import { screen } from '@testing-library/react-native';

import { press, pressButton, renderApp, renderScreens, runAndSettle, typeText } from '../renderApp';
import { startTestApp } from '../testApp';

test.each([
  { date: '2025-02-01', expectedRow: 'Mara, Turns 35, 5 May' },
  { date: '2025-08-01', expectedRow: 'Mara, Turns 36, Next year, turned 35 on 5 May' },
])('on $date the row of a birthday on 5 May 1990 shows age 35', async ({ date, expectedRow }) => {
  await renderApp({ date });
  await press('tab', 'Birthdays');
  await pressButton('Add birthday');
  await typeText('Name', 'Mara');
  await typeText('Day', '5');
  await typeText('Month', '5');
  await typeText('Year', '1990');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: expectedRow })).toHaveTextContent(/35/);
});

test('a deleted reminder appears in Trash, and Restore returns it as active', async () => {
  const app = await startTestApp();
  const reminderId = await app.addReminder({ title: 'Filter' });
  await renderScreens(app);
  await pressButton(/^Filter,/);
  await pressButton('More actions');
  await pressButton('Delete');
  await press('tab', 'More');
  await pressButton('Trash, 1');
  expect(await screen.findByRole('button', { name: /^Filter, 30 days left/ })).toBeOnTheScreen();

  await pressButton('Restore “Filter”');

  expect(screen.getByText('The Trash is empty')).toBeOnTheScreen();
  expect(app.getReminder(reminderId).state).toBe('active');
  expect(await runAndSettle(app.listPendingTimes)).toEqual(['2027-01-11 09:00']);
});
