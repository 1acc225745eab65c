import { screen } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../../test/fakes/fakeSystemUi';
import { pressButton, renderApp, runAndSettle, typeText } from '../../../test/renderApp';
import type { TestApp, TestOptions } from '../../../test/testApp';

async function openEditor(options?: TestOptions) {
  const app = await renderApp(options);
  await pressButton('Add reminder');
  return app;
}

function listReminders({ context }: TestApp) {
  return [...context.store.getState().reminders.values()];
}

function speakText({ services }: TestApp, transcript: string) {
  return runAndSettle(() => services.speechRecognizer.emitEvent('transcript', transcript));
}

describe('the suggestion', () => {
  test('one line and two taps create a recurring reminder', async () => {
    const app = await openEditor();
    await typeText('Title', 'Change filter every 3 months');

    await pressButton('Use schedule: Every 3 months');
    await pressButton('Save');

    expect(listReminders(app)).toMatchObject([{ title: 'Change filter', schedule: { interval: 3 } }]);
  });

  test('changes nothing until it is tapped', async () => {
    const app = await openEditor();
    await typeText('Title', 'Change filter every 3 months');

    await pressButton('Save');

    expect(listReminders(app)).toMatchObject([{ title: 'Change filter every 3 months', schedule: { interval: 1 } }]);
  });

  test('understands German in the English app', async () => {
    await openEditor();

    await typeText('Title', 'Papiertonne jeden zweiten Dienstag um 19 Uhr');

    expect(
      screen.getByRole('button', { name: 'Use schedule: Every other Tuesday, Tomorrow, 19:00' }),
    ).toBeOnTheScreen();
  });

  test('is absent for a title without a schedule', async () => {
    await openEditor();

    await typeText('Title', 'Buy 3 filters');

    expect(screen.queryByRole('button', { name: /^Use schedule/ })).toBeNull();
  });
});

describe('dictation', () => {
  test('opens the paywall without Plus', async () => {
    await openEditor();

    await pressButton('Dictate');

    expect(await screen.findByText('Reminders by voice')).toBeOnTheScreen();
  });

  test('shows the transcript while it listens', async () => {
    const app = await openEditor({ hasPlus: true });
    await pressButton('Dictate');

    await speakText(app, 'Water the');

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
    expect(screen.getByText('Water the')).toBeOnTheScreen();
  });

  test('fills the fields once the user confirms', async () => {
    const app = await openEditor({ hasPlus: true });
    await pressButton('Dictate');
    await speakText(app, 'Remind me to water the fern every ten days at 6 pm');
    await pressButton('Stop');

    await pressButton('Use this');
    await pressButton('Save');

    expect(listReminders(app)).toMatchObject([
      { title: 'Water the fern', notifyTime: '18:00', schedule: { scheduleType: 'everyNDays', interval: 10 } },
    ]);
  });

  test('closing the sheet releases the microphone and keeps the typed title', async () => {
    const app = await openEditor({ hasPlus: true });
    await typeText('Title', 'Bins');
    await pressButton('Dictate');
    await speakText(app, 'Something else');

    await pressButton('Close');

    expect(app.services.speechRecognizer.microphone.getState().languageTag).toBeNull();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bins');
  });

  test('listens again after silence', async () => {
    const app = await openEditor({ hasPlus: true });
    await pressButton('Dictate');
    await runAndSettle(() => app.services.speechRecognizer.emitEvent('ended'));
    await screen.findByText('Nothing was heard');

    await pressButton('Try again');

    expect(await screen.findByText('Listening…')).toBeOnTheScreen();
  });

  test('a refused permission leads to the system settings', async () => {
    const app = await openEditor({ hasPlus: true });
    app.services.speechRecognizer.state.setState({ promptAnswer: 'denied' });
    await pressButton('Dictate');

    await pressButton('Open Settings');

    expect(app.services.links.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test('says so when the device cannot recognise speech offline', async () => {
    const app = await openEditor({ hasPlus: true });
    app.services.speechRecognizer.state.setState({ onDeviceLocales: [] });

    await pressButton('Dictate');

    expect(await screen.findByText('Not available on this device')).toBeOnTheScreen();
  });
});
