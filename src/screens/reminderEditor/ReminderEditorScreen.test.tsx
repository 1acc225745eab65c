import { screen } from '@testing-library/react-native';

import { press, pressButton, renderApp, renderScreens, typeText } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testApp';
import { completeReminder } from '../../commands/reminders/completeReminder';

async function openNewReminder(options?) {
  const app = await renderApp(options);
  await pressButton('Add reminder');
  return app;
}

test('saving without a title shows the error beside the field', async () => {
  await openNewReminder();

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Give the reminder a title.' })).toBeOnTheScreen();
});

test('tapping a value in the sentence opens its field', async () => {
  await openNewReminder();

  await press('link', 'every month');

  expect(screen.getByRole('radio', { name: 'Weeks' })).toBeOnTheScreen();
});

test('a weekday schedule previews its next three dates and hides the anchor mode', async () => {
  await openNewReminder();
  await pressButton(/^Repeat,/);
  await press('radio', 'Every other weekday');

  await press('radio', 'Thursday');

  expect(screen.getByText('Next dates: 14 January, 28 January, 11 February')).toBeOnTheScreen();
  expect(screen.queryByText('Count from')).toBeNull();
});

test('a season without a date is refused inline', async () => {
  await openNewReminder();
  await pressButton(/^Repeat,/);
  await press('radio', 'Yearly');
  await pressButton(/^Count from,/);
  await press('radio', 'Fixed dates');
  await pressButton(/^Season and end/);

  await press('checkbox', 'June');

  expect(screen.getByRole('alert')).toHaveTextContent(/never falls in the chosen months/);
});

test('a time that has passed today is pointed out', async () => {
  await openNewReminder({ time: '15:00' });

  expect(screen.getByText(/^09:00 has passed/)).toBeOnTheScreen();
});

test('leaving with changes keeps them when the user declines to discard', async () => {
  const app = await openNewReminder();
  app.services.dialogs.isConfirming = false;
  await typeText('Title', 'Filter');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Filter');
});

test('a failed save shows an error and keeps the input', async () => {
  const app = await openNewReminder();
  await app.context.database.runExclusive(({ connection }) => connection.executeScript('PRAGMA query_only = ON'));
  await typeText('Title', 'Filter');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Filter');
});

test('the preview of a month-end series returns to the 31st', async () => {
  const app = await startTestApp();
  await completeReminder(
    app.context,
    await app.addReminder({ schedule: { anchorMode: 'fixed', anchorDate: '2027-01-31' } }),
  );
  await renderScreens(app);
  await pressButton(/^Filter,/);

  await pressButton('Edit');

  expect(screen.getByText('Next dates: 28 February, 31 March, 30 April')).toBeOnTheScreen();
});
