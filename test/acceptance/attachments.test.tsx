import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../renderApp';

test('on a free account, Attach opens the paywall', async () => {
  await renderApp();
  await pressButton('Add first reminder');

  await pressButton('Attach');

  expect(await screen.findByRole('heading', { name: 'Rondo Plus' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a PDF' })).not.toBeOnTheScreen();
});
