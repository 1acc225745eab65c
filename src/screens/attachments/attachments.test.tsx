import { screen } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../../test/fakes/fakeSystemUi';
import { lapsePlus } from '../../../test/plus';
import { pressButton, renderApp, renderScreens, typeText } from '../../../test/renderApp';
import { attachPdf, buildPdf } from '../../../test/storageTools';
import { startTestApp, type TestApp } from '../../../test/testApp';
import { MAX_ATTACHMENT_BYTES } from '../../domain/attachment';

const ATTACHMENT_ROW = /^Warranty\.pdf, PDF/;

async function pickInNewEditor(nextPick: TestApp['services']['filePicker']['nextPick'], source = 'Choose a PDF') {
  const app = await renderApp({ hasPlus: true });
  app.services.filePicker.nextPick = nextPick;
  await pressButton('Add first reminder');
  await typeText('Title', 'Boiler');
  await pressButton('Attach');
  await pressButton(source);
  return app;
}

async function openDetail(prepareApp?: (app: TestApp) => unknown, file = buildPdf('Warranty', 2)) {
  const app = await startTestApp({ hasPlus: true });
  await attachPdf(app.context, await app.addReminder({ title: 'Boiler' }), file);
  await prepareApp?.(app);
  await renderScreens(app);
  await pressButton(/^Boiler/);
  return app;
}

describe('in the editor', () => {
  test('a picked PDF appears on the detail screen after Save', async () => {
    await pickInNewEditor(buildPdf());

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: ATTACHMENT_ROW })).toBeOnTheScreen();
  });

  test('cancelling stores no file', async () => {
    const app = await pickInNewEditor(buildPdf());

    await pressButton('Cancel');

    expect(await app.services.fileStore.listFileNames('attachments')).toEqual([]);
  });

  test('a file over 20 MB is refused with a message', async () => {
    await pickInNewEditor({ ...buildPdf(), bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1) });

    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  });

  test('a refused camera offers the system settings', async () => {
    const app = await pickInNewEditor('denied', 'Take a photo');

    await pressButton('Open Settings');

    expect(app.services.links.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test('a failed write keeps the file for a second Save', async () => {
    const app = await pickInNewEditor(buildPdf());
    jest.spyOn(app.services.fileStore, 'writeFile').mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Save');
    await screen.findByText(/without the changes to attachments/);

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: ATTACHMENT_ROW })).toBeOnTheScreen();
    expect(app.context.store.getState().reminders.size).toBe(1);
  });

  test('a removed attachment is gone after Save', async () => {
    const app = await openDetail();
    await pressButton('Edit');
    await pressButton('Remove Warranty.pdf');

    await pressButton('Save');

    expect(app.context.store.getState().attachments.size).toBe(0);
  });
});

describe('in the viewer', () => {
  test('the pages of a PDF can be turned', async () => {
    await openDetail();
    await pressButton(ATTACHMENT_ROW);

    await pressButton('Next page');

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
  });

  test('an attachment can be shared after Plus has lapsed', async () => {
    const app = await openDetail(lapsePlus);
    await pressButton(ATTACHMENT_ROW);

    await pressButton('Share or save');

    const [{ name, bytes }] = app.services.shareSheet.sharedFiles;
    expect([name, [...bytes]]).toEqual(['Warranty.pdf', [...buildPdf('Warranty', 2).bytes]]);
  });

  test('Delete offers Undo', async () => {
    await openDetail();
    await pressButton(ATTACHMENT_ROW);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: ATTACHMENT_ROW })).toBeOnTheScreen();
  });

  test('a PDF with a password has no preview', async () => {
    await openDetail(undefined, { ...buildPdf('/Encrypt'), name: 'Warranty.pdf' });

    await pressButton(ATTACHMENT_ROW);

    expect(await screen.findByRole('heading', { name: 'No preview' })).toBeOnTheScreen();
  });

  test('an attachment without its file is on another device', async () => {
    await openDetail(({ services }) => services.fileStore.files.clear());

    await pressButton('Warranty.pdf, On another device');

    expect(await screen.findByRole('heading', { name: 'On another device' })).toBeOnTheScreen();
  });
});
