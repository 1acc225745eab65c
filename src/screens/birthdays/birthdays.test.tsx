import { screen } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../../test/fakes/fakeSystemUi';
import { press, pressButton, renderApp, renderScreens, runAndSettle, typeText } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testApp';
import { createPerson } from '../../commands/birthdays/savePerson';
import { EMPTY_PERSON_DRAFT } from '../../domain/birthday/personDraft';

const HELGA = { ...EMPTY_PERSON_DRAFT, title: 'Oma Helga', birthDateInput: { day: '14', month: '1', year: '1943' } };

async function renderBirthdays() {
  const app = await startTestApp({ date: '2027-01-11' });
  app.services.calendar.loadSampleEvents();
  await createPerson(app.context, HELGA);
  await renderScreens(app);
  await press('tab', 'Birthdays');
  return app;
}

test('recording the gift keeps the birthday and changes its row', async () => {
  await renderBirthdays();
  await pressButton('Oma Helga, Turns 84, Thursday, Gift still to get');

  await pressButton('I have the gift');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Oma Helga, Turns 84, Thursday, Gift sorted' })).toBeOnTheScreen();
});

test('an impossible date is explained beside the field', async () => {
  await renderBirthdays();
  await pressButton('Add birthday');
  await typeText('Day', '31');
  await typeText('Month', '4');

  await pressButton('Save');

  expect(screen.getByText('This date doesn’t exist. Check the day and the month.')).toBeOnTheScreen();
});

describe('the import', () => {
  test('preselects new people and marks those who exist', async () => {
    await renderBirthdays();
    await pressButton('Import from calendar');

    await pressButton('Allow access');

    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(6);
    expect(screen.getByLabelText('Oma Helga, 14 January, Already in Rondo')).toBeOnTheScreen();
  });

  test('adds only the selected people', async () => {
    const { context } = await renderBirthdays();
    await pressButton('Import from calendar');
    await pressButton('Allow access');

    await pressButton('Select none');
    await press('checkbox', /^Emma,/);
    await pressButton('Import 1 birthday');

    expect([...context.store.getState().reminders.values()].map(({ title }) => title)).toEqual(['Oma Helga', 'Emma']);
  });

  test('links to the system settings after a refusal', async () => {
    const { services } = await renderBirthdays();
    services.calendar.state.setState({ promptAnswer: 'denied' });
    await pressButton('Import from calendar');
    await pressButton('Allow access');

    await pressButton('Open Settings');

    expect(services.links.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test('can be retried after a failure', async () => {
    const { calendar } = (await renderBirthdays()).services;
    calendar.state.setState({ permission: 'granted', isFailing: true });
    await pressButton('Import from calendar');
    await screen.findByText('Couldn’t read the calendar');
    calendar.state.setState({ isFailing: false });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Import 6 birthdays' })).toBeOnTheScreen();
  });
});

describe('calendar sync', () => {
  async function openCalendarSync() {
    await press('tab', 'More');
    await pressButton('Settings');
    await pressButton(/^Calendar sync/);
  }

  test('says who can see the calendar and writes to the chosen one', async () => {
    await renderBirthdays();
    await openCalendarSync();
    await pressButton('Allow access');
    expect(screen.getByText('Who can see it')).toBeOnTheScreen();

    await press('radio', /^Family,/);

    expect(await screen.findByText('1 event in “Family”')).toBeOnTheScreen();
  });

  test('is hidden until the permission is granted in the system settings', async () => {
    const { calendar, lifecycle } = (await renderApp()).services;
    calendar.state.setState({ permission: 'denied' });
    await openCalendarSync();
    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();

    calendar.state.setState({ permission: 'granted' });
    await runAndSettle(() => lifecycle.setState('active'));

    expect(await screen.findByRole('radio', { name: 'Off', checked: true })).toBeOnTheScreen();
  });

  test('stays off after onboarding grants the permission', async () => {
    const { context } = await renderApp({ isFreshInstall: true });
    await pressButton('Get started');
    await pressButton('Not now');
    await pressButton('Continue');

    await pressButton('Allow calendar access');

    expect(context.store.getState()).toMatchObject({
      calendar: { permission: 'granted' },
      settings: { calendarId: null, hasCompletedOnboarding: true },
    });
  });
});
