import { fireEvent, screen } from '@testing-library/react-native';

import { buildReminder } from '../../../test/builders';
import { press, pressButton, renderScreens, runAndSettle, typeText } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testApp';
import { runTransaction } from '../../commands/transaction';
import { DEFAULT_LIST } from '../../domain/list';

async function renderHome(reminders) {
  const app = await startTestApp();
  await runTransaction(app.context, ({ saveRecord }) => {
    saveRecord('lists', { ...DEFAULT_LIST, id: 'list-work', name: 'Work' });
    reminders.forEach((reminder) => saveRecord('reminders', reminder));
  });
  return renderScreens(app);
}

function runRowAction(actionName: string) {
  const row = screen.getByRole('button', { name: /^Filter,/ });
  return runAndSettle(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

test('ticking a row names the next date', async () => {
  await renderHome([buildReminder()]);

  await press('checkbox', 'Mark “Filter” as done');

  expect(screen.getByRole('alert')).toHaveTextContent('Done. Next on 11 February');
});

test('ticking a birthday while its gift is due confirms the gift', async () => {
  const person = {
    birthDate: '1990-01-15',
    yearKnown: true,
    giftLeadDays: 7,
    giftDoneFor: null,
    calendarEventId: null,
  };
  await renderHome([buildReminder({ title: 'Mara', kind: 'birthday', person })]);

  await press('checkbox', 'Mark “Mara” as done');

  expect(screen.getByRole('alert')).toHaveTextContent('Gift sorted');
});

test('a second tap on a ticked row does not complete it again', async () => {
  const reminder = buildReminder({ schedule: { anchorMode: 'fixed' } });
  const app = await renderHome([reminder]);
  const checkbox = screen.getByRole('checkbox');

  await runAndSettle(() => [fireEvent.press(checkbox), fireEvent.press(checkbox)]);

  expect(app.getReminder(reminder.id).nextDue).toBe('2027-02-11');
});

test('Undo makes the reminder due again', async () => {
  const reminder = buildReminder();
  const app = await renderHome([reminder]);
  await press('checkbox', 'Mark “Filter” as done');

  await pressButton('Undo');

  expect(app.getReminder(reminder.id).nextDue).toBe('2027-01-11');
});

test('a snoozed row is marked and listed under tomorrow', async () => {
  await renderHome([buildReminder()]);

  await runRowAction('Snooze to tomorrow');

  expect(screen.getByRole('button', { name: 'Filter, Tomorrow, Snoozed · Every month' })).toBeOnTheScreen();
});

test('a paused row leaves Home', async () => {
  await renderHome([buildReminder()]);

  await runRowAction('Pause');

  expect(screen.queryByText('Filter')).toBeNull();
});

test('a row moves to Overdue at midnight', async () => {
  const app = await renderHome([buildReminder()]);

  await runAndSettle(() => app.services.clock.setLocalTime('2027-01-12', '00:00'));

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

test('a list chip shows only that list', async () => {
  await renderHome([buildReminder(), buildReminder({ title: 'Expenses', listId: 'list-work' })]);

  await press('radio', 'Work');

  expect(screen.getAllByRole('checkbox')).toEqual([screen.getByRole('checkbox', { name: /Expenses/ })]);
});

test('a reminder added under a list chip starts in that list', async () => {
  await renderHome([buildReminder()]);
  await press('radio', 'Work');

  await pressButton('Add reminder');

  expect(screen.getByRole('button', { name: 'List, Work' })).toBeOnTheScreen();
});

test('search finds an archived reminder by its category and labels it', async () => {
  await renderHome([buildReminder({ title: 'Tyres', categoryId: 'category-vehicle', state: 'archived' })]);
  await pressButton('Search');

  await typeText('Search', 'vehicle');

  expect(screen.getByRole('button', { name: /^Tyres, Archived/ })).toBeOnTheScreen();
});

test('1,000 reminders mount only about a screen of rows', async () => {
  await renderHome(Array.from({ length: 1_000 }, () => buildReminder()));

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
});

test('refused notifications show a banner that opens the system settings', async () => {
  const app = await startTestApp();
  app.services.notifier.state.setState({ permission: 'denied' });
  await renderScreens(app);

  await pressButton('Open Settings');

  expect(app.services.links.openedUrls).toEqual(['app-settings:']);
});

test('choosing German in Settings translates the app at once', async () => {
  await renderHome([]);
  await press('tab', 'More');
  await pressButton('Settings');
  await pressButton(/^Language/);

  await press('radio', 'Deutsch');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('Done re-renders no other row', async () => {
  await renderHome([buildReminder(), buildReminder({ title: 'Bins' }), buildReminder({ title: 'Tyres' })]);
  // A row creates its action list on each render.
  const getBinsActions = () => screen.getByRole('button', { name: /^Bins,/ }).props.accessibilityActions;
  const actionsBefore = getBinsActions();

  await press('checkbox', 'Mark “Filter” as done');

  expect(getBinsActions()).toBe(actionsBefore);
});
