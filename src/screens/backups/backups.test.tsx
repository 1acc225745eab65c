import { render, screen } from '@testing-library/react-native';

import { V1_PASSPHRASE, readFixture } from '../../../test/fixtures/v1';
import { press, pressButton, renderScreens, runAndSettle, typeText } from '../../../test/renderApp';
import { buildPdf, damageDatabase, flipBit, listTitles, PASSPHRASE } from '../../../test/storageTools';
import { launchTestApp, startTestApp, type TestApp, type TestServices } from '../../../test/testApp';
import { App } from '../../App';
import { DATABASE_KEY_NAME } from '../../db/openDatabase';
import { encodeHeader, EXPORT_FORMAT } from '../../domain/backup';

const DAILY_BACKUP_ROW = 'Restore Today, 08:00, 1 item · Daily';

async function startWithBackup(): Promise<TestApp> {
  const app = await startTestApp();
  await app.addReminder({ title: 'Filter' });
  await app.refresh();
  return app;
}

async function openFromSettings(app: TestApp, rowName: string): Promise<TestApp> {
  await renderScreens(app);
  await press('tab', 'More');
  await pressButton('Settings');
  await pressButton(rowName);
  return app;
}

async function chooseExportFile({ filePicker }: TestServices, bytes = readFixture('export.rondo')) {
  filePicker.nextPick = { name: 'Rondo.rondo', mimeType: '', bytes };
  await pressButton('Choose export file');
}

async function submitPassphrase(passphrase: string) {
  await typeText('Passphrase', passphrase);
  await pressButton('Unlock and import');
}

describe('Backups', () => {
  test('"Back up now" adds a backup with its time and item count', async () => {
    const app = await openFromSettings(await startWithBackup(), 'Backups');
    await runAndSettle(() => app.services.clock.setLocalTime('2027-01-11', '08:30'));

    await pressButton('Back up now');

    expect(await screen.findByRole('button', { name: 'Restore Today, 08:30, 1 item · Made by you' })).toBeOnTheScreen();
  });

  test('a confirmed restore replaces the reminders', async () => {
    const app = await startWithBackup();
    await app.addReminder({ title: 'Bins' });
    await openFromSettings(app, 'Backups');

    await pressButton(DAILY_BACKUP_ROW);

    await screen.findByText('Backup restored');
    expect(listTitles(app.context)).toEqual(['Filter']);
  });

  test('a declined restore changes nothing', async () => {
    const app = await startWithBackup();
    await app.addReminder({ title: 'Bins' });
    app.services.dialogs.isConfirming = false;
    await openFromSettings(app, 'Backups');

    await pressButton(DAILY_BACKUP_ROW);

    expect(app.services.dialogs.confirmations).toMatchObject([{ title: 'Restore this backup?' }]);
    expect(listTitles(app.context)).toEqual(['Bins', 'Filter']);
  });
});

describe('Move to a new phone', () => {
  test('an export needs the passphrase twice', async () => {
    const app = await openFromSettings(await startWithBackup(), 'Move to a new phone');
    await typeText('Passphrase', PASSPHRASE);
    await pressButton('Create export file');
    await screen.findByText(/don’t match/);

    await typeText('Repeat passphrase', PASSPHRASE);
    await pressButton('Create export file');

    await screen.findByRole('heading', { name: 'Export created' });
    expect(app.services.shareSheet.sharedFiles).toMatchObject([{ name: 'Rondo-2027-01-11.rondo' }]);
  });

  test('a wrong passphrase can be corrected without choosing the file again', async () => {
    const app = await openFromSettings(await startTestApp(), 'Move to a new phone');
    await chooseExportFile(app.services);
    await submitPassphrase('something else');
    await screen.findByText(/passphrase doesn’t open this file/);

    await submitPassphrase(V1_PASSPHRASE);

    await screen.findByRole('heading', { name: 'Import complete' });
    expect(listTitles(app.context)).toContain('Kühlschrank');
    expect(app.services.filePicker.temporaryFiles.size).toBe(0);
  });

  test.each([
    ['a foreign file', buildPdf().bytes, /not a Rondo export/],
    ['a damaged file', flipBit(readFixture('export.rondo'), 100), /damaged or incomplete/],
    ['a newer format', encodeHeader({ ...EXPORT_FORMAT, version: 2 }), /from a newer Rondo/],
  ])('%s gets its own message', async (_file, bytes, expectedMessage) => {
    const app = await openFromSettings(await startTestApp(), 'Move to a new phone');

    await chooseExportFile(app.services, bytes);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Recovery', () => {
  let services: TestServices;

  async function renderAfter(breakStorage: (services: TestServices) => unknown) {
    const app = await startWithBackup();
    await app.stop();
    ({ services } = app);
    breakStorage(services);
    render(<App services={services} />);
    await screen.findByRole('button', { name: 'Try again' });
  }

  // Takes over the runtime that the screens started, so that it is stopped.
  afterEach(() => runAndSettle(() => Promise.allSettled([launchTestApp(services).then((app) => app.stop())])));

  test('a damaged database offers the backups, and restoring one opens Home', async () => {
    await renderAfter(damageDatabase);

    await pressButton(DAILY_BACKUP_ROW);

    expect(await screen.findByRole('button', { name: /^Filter/ })).toBeOnTheScreen();
  });

  test('an export file brings the reminders back after the key is lost', async () => {
    await renderAfter(({ secretStore }) => secretStore.secrets.clear());
    await screen.findByText(/no backup that can be opened/);
    await pressButton('Import an export file');
    await chooseExportFile(services);

    await submitPassphrase(V1_PASSPHRASE);

    expect(await screen.findByRole('button', { name: /^Kühlschrank/ })).toBeOnTheScreen();
  });

  test('"Try again" opens the data once the key store is readable', async () => {
    await renderAfter(({ secretStore }) =>
      jest.spyOn(secretStore, 'getSecret').mockRejectedValueOnce(new Error('Locked')),
    );
    await screen.findByRole('heading', { name: 'Your reminders are still locked' });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Filter/ })).toBeOnTheScreen();
  });

  test('a fresh start opens an empty Home after a confirmation', async () => {
    await renderAfter(({ secretStore }) => secretStore.secrets.delete(DATABASE_KEY_NAME));

    await pressButton('Start with an empty app');

    expect(await screen.findByRole('button', { name: 'Add first reminder' })).toBeOnTheScreen();
    expect(services.dialogs.confirmations).toMatchObject([{ isDestructive: true }]);
  });
});
