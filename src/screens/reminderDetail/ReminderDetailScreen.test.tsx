import { screen } from '@testing-library/react-native';

import { pressButton, renderScreens, runAndSettle } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testApp';
import { completeReminder } from '../../commands/reminders/completeReminder';
import { requestNavigation } from '../../commands/requestNavigation';

async function openDetail(doneDates: string[] = []) {
  const app = await startTestApp();
  const reminderId = await app.addReminder();
  for (const doneOn of doneDates) await completeReminder(app.context, reminderId, doneOn);
  await renderScreens(app);
  await pressButton(/^Filter,/);
  return app;
}

async function chooseMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

test('Done counts from the picked day', async () => {
  await openDetail();
  await pressButton('Done on: Today');
  await pressButton('Yesterday');

  await pressButton('Mark as done');

  expect(screen.getByRole('alert')).toHaveTextContent('Done. Next on 10 February');
});

test('the Done date cannot be in the future', async () => {
  await openDetail();

  await pressButton('Done on: Today');

  expect(screen.getByRole('button', { name: '12 January 2027' })).toBeDisabled();
});

test('a skip shows in the history', async () => {
  await openDetail();

  await chooseMenuAction('Skip this one');

  expect(screen.getByText('You · skipped')).toBeOnTheScreen();
});

test('resuming after the due date confirms the new date', async () => {
  const app = await openDetail();
  await chooseMenuAction('Pause');
  await runAndSettle(() => app.services.clock.setLocalTime('2027-03-05'));

  await pressButton('Resume');

  expect(screen.getByRole('alert')).toHaveTextContent('Resumed. Next on 5 April');
});

test('the usual interval comes from the history', async () => {
  await openDetail(['2026-11-02', '2026-11-23', '2026-12-14']);

  expect(screen.getByText('Every 3 weeks')).toBeOnTheScreen();
});

test('a history entry can be re-dated', async () => {
  await openDetail(['2027-01-05']);
  await pressButton(/^5 January 2027/);
  await pressButton('Change the date');

  await pressButton('8 January 2027');

  expect(screen.getByText(/^Monday,? 8 February$/)).toBeOnTheScreen();
});

test('a link to a deleted reminder says that it is gone', async () => {
  const app = await renderScreens(await startTestApp());

  await runAndSettle(() => requestNavigation(app.context, { screen: 'ReminderDetail', reminderId: 'deleted' }));

  expect(screen.getByRole('heading', { name: 'This reminder is gone' })).toBeOnTheScreen();
});
