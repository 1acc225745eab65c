import { fireEvent, screen } from '@testing-library/react-native';

import { press, pressButton, renderScreens, runAndSettle } from '../renderApp';
import { startTestApp } from '../testApp';

test('with app lock on, content stays hidden after reopening until the user unlocks', async () => {
  const app = await startTestApp();
  const { authenticator, lifecycle } = app.services;
  await app.addReminder({ title: 'Therapy' });
  await renderScreens(app);
  await press('tab', 'More');
  await pressButton('Settings');
  await runAndSettle(() => fireEvent(screen.getByLabelText('App lock'), 'valueChange', true));
  await runAndSettle(() => authenticator.answerPrompt('success'));
  await pressButton('Back');
  await press('tab', 'Home');

  await runAndSettle(() => lifecycle.setState('background'));
  await runAndSettle(() => lifecycle.setState('active'));

  expect(screen.getByRole('heading', { name: 'Rondo is locked' })).toBeOnTheScreen();
  expect(screen.getByText('Therapy', { includeHiddenElements: true })).not.toBeVisible();

  await runAndSettle(() => authenticator.answerPrompt('success'));

  expect(screen.getByText('Therapy')).toBeVisible();
});
