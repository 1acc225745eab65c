import { screen } from '@testing-library/react-native';

import { press, pressButton, renderApp, renderScreens, typeText } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testApp';
import { saveList } from '../../commands/lists/changeLists';
import { archiveReminder, pauseReminder, trashReminder } from '../../commands/reminders/changeReminder';
import { saveAsTemplate } from '../../commands/templates/saveAsTemplate';

async function openFromMore(name: string | RegExp) {
  await press('tab', 'More');
  await pressButton(name);
}

/** Renders the app with the reminder "Jug", after `prepareReminder` ran on it. */
async function renderWithReminder(prepareReminder: (context, reminderId: string) => Promise<unknown>) {
  const app = await startTestApp();
  const reminderId = await app.addReminder({ title: 'Jug' });
  await prepareReminder(app.context, reminderId);
  await renderScreens(app);
  return { app, reminderId };
}

describe('lists and categories', () => {
  test('a new list needs an unused name', async () => {
    await renderApp();
    await openFromMore('Lists');
    await pressButton('New list');
    await typeText('Name', 'private');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/This name is in use/);

    await typeText('Name', 'Work');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Work, No reminders' })).toBeOnTheScreen();
  });

  test('deleting a list asks where its reminders go', async () => {
    const app = await startTestApp();
    const { result: listId } = await saveList(app.context, { name: 'Work', color: 'blue' });
    await app.addReminder({ listId });
    await renderScreens(app);
    await openFromMore('Lists');
    await pressButton(/^Work,/);

    await pressButton('Delete list');
    await pressButton('Move to “Private”');

    expect(await screen.findByRole('button', { name: 'Private, 1 reminder · Default' })).toBeOnTheScreen();
  });

  test('a category takes the chosen icon and colour', async () => {
    const { context } = await renderApp();
    await openFromMore('Categories');
    await pressButton(/^Vehicle,/);

    await press('radio', 'Bicycle');
    await press('radio', 'Violet');
    await pressButton('Save');

    expect(context.store.getState().categories.get('category-vehicle')).toMatchObject({
      icon: 'bicycle',
      color: 'violet',
    });
  });
});

describe('templates', () => {
  test('a shortcut on the empty Home pre-fills the editor', async () => {
    const { context } = await renderApp();

    await pressButton('Water filter');
    await pressButton('Save');

    expect([...context.store.getState().reminders.values()]).toMatchObject([
      { title: 'Change the water filter', categoryId: 'category-home', schedule: { interval: 3 } },
    ]);
  });

  test('the picker fills the editor that opened it, and leaves no second one', async () => {
    await renderApp();
    await pressButton('Add reminder');
    await pressButton('All templates');
    await typeText('Search', 'WINTER');

    await pressButton(/^Fit winter tyres/);

    expect(screen.getAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(1);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fit winter tyres');
  });

  test('a saved template can be renamed', async () => {
    await renderWithReminder(saveAsTemplate);
    await openFromMore('Templates');
    await press('radio', 'Yours');
    await pressButton('Edit template “Jug”');

    await typeText('Title', 'Jug filter');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Jug filter, Every month' })).toBeOnTheScreen();
  });

  test('a saved template can be deleted', async () => {
    await renderWithReminder(saveAsTemplate);
    await openFromMore('Templates');
    await press('radio', 'Yours');
    await pressButton('Edit template “Jug”');

    await pressButton('Delete template');

    expect(await screen.findByText('No templates of your own yet')).toBeOnTheScreen();
  });
});

describe('paused, archived and trashed reminders', () => {
  test('a paused reminder can be resumed', async () => {
    const { app, reminderId } = await renderWithReminder(pauseReminder);
    await openFromMore('Paused, 1');

    await pressButton('Resume “Jug”');

    expect(app.getReminder(reminderId).state).toBe('active');
  });

  test('an archived reminder can be deleted for good, and the question holds no title', async () => {
    const { app, reminderId } = await renderWithReminder(archiveReminder);
    await openFromMore('Archive, 1');

    await pressButton('More actions for “Jug”');
    await pressButton('Delete for good');

    expect(app.getReminder(reminderId)).toBeUndefined();
    expect(JSON.stringify(app.services.dialogs.confirmations)).not.toContain('Jug');
  });

  test.each([true, false])('the trash is emptied only after a confirmation: %s', async (isConfirming) => {
    const { app, reminderId } = await renderWithReminder(trashReminder);
    app.services.dialogs.isConfirming = isConfirming;
    await openFromMore('Trash, 1');

    await pressButton('Empty Trash');

    expect(app.getReminder(reminderId) === undefined).toBe(isConfirming);
  });
});
