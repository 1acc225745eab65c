import { screen } from '@testing-library/react-native';

import { press, pressButton, renderApp, runAndSettle, typeText } from '../renderApp';

async function openNewReminder(title: string) {
  await pressButton('Add first reminder');
  await typeText('Title', title);
}

async function createQuarterlyFilter(anchorLabel: string) {
  await openNewReminder('Filter');
  await pressButton(/^Repeat,/);
  await typeText('Interval', '3');
  await pressButton(/^Count from,/);
  await press('radio', anchorLabel);
  await pressButton('Save');
}

test('a fresh install shows the empty Home and holds no records', async () => {
  const app = await renderApp({ isFreshInstall: true });

  await pressButton('Get started');
  await pressButton('Allow notifications');
  await pressButton('Continue');
  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: 'Add first reminder' })).toBeOnTheScreen();
  expect(app.context.store.getState().reminders.size).toBe(0);
});

test.each([
  { anchorLabel: 'Day it is done', expectedDate: /Thursday,? 10 June/ },
  { anchorLabel: 'Fixed dates', expectedDate: /Tuesday,? 1 June/ },
])('quarterly from "$anchorLabel", due 1 March and done 10 March', async ({ anchorLabel, expectedDate }) => {
  const app = await renderApp({ date: '2027-03-01' });
  await createQuarterlyFilter(anchorLabel);
  await runAndSettle(() => app.services.clock.setLocalTime('2027-03-10'));

  await pressButton('Mark as done');

  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /March 2027/ })).toHaveLength(1);
});

test('two lead days give notifications on the 18th and the 20th', async () => {
  const app = await renderApp();
  await openNewReminder('Filter');
  await pressButton(/^First due,/);
  await pressButton('20 January 2027');
  await pressButton(/^Early notice,/);
  await press('radio', '2 days');

  await pressButton('Save');

  expect(await runAndSettle(app.listPendingTimes)).toEqual(['2027-01-18 09:00', '2027-01-20 09:00']);
});

test('"Remind tomorrow" delivers the notification again the next day', async () => {
  const { clock, notifier } = (await renderApp()).services;
  await openNewReminder('Filter');
  await pressButton('Save');
  await runAndSettle(() => clock.setLocalTime('2027-01-11', '09:05'));

  await runAndSettle(() => notifier.pressAction(notifier.state.getState().delivered[0], 'snooze'));
  await runAndSettle(() => clock.setLocalTime('2027-01-12', '09:00'));

  expect(notifier.state.getState().delivered).toMatchObject([{ fireAt: { date: '2027-01-12', time: '09:00' } }]);
});
