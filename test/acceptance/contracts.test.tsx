import { screen } from '@testing-library/react-native';

import { press, pressButton, renderApp, typeText } from '../renderApp';

test('24 months from 1 January 2024 with 90 days of notice can be cancelled until 2 October 2025', async () => {
  await renderApp({ date: '2025-02-01', hasPlus: true });
  await press('tab', 'Contracts');
  await pressButton('Add first contract');
  await typeText('Title', 'Internet');
  await pressButton(/^Start,/);
  await pressButton('Previous month');
  await pressButton(/choose a year/);
  await pressButton('2024');
  await pressButton('1 January 2024');
  await pressButton(/^Minimum term,/);
  await press('radio', '24 months');
  await pressButton(/^Renewal,/);
  await press('radio', '12 months');
  await pressButton(/^Notice period,/);
  await press('radio', 'Days');
  await typeText('Length of the notice period', '90');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Prepare cancellation e-mail' })).toBeOnTheScreen();
  expect(screen.getAllByText('2 October 2025')).not.toHaveLength(0);
});
