import { screen } from '@testing-library/react-native';

import { addContract } from '../../../test/contractBuilders';
import { lapsePlus } from '../../../test/plus';
import { press, pressButton, renderApp, renderScreens, runAndSettle, typeText } from '../../../test/renderApp';
import { startTestApp, type TestOptions } from '../../../test/testApp';

async function openTab(options?: TestOptions) {
  const app = await startTestApp({ hasPlus: true, ...options });
  const id = await addContract(app);
  await renderScreens(app);
  await press('tab', 'Contracts');
  return { app, id };
}

async function openDetail(options?: TestOptions) {
  const result = await openTab(options);
  await pressButton(/Internet/);
  return result;
}

async function readDocument(text: string) {
  const { services } = await renderApp({ hasPlus: true });
  services.filePicker.nextPick = { name: 'contract.pdf', mimeType: 'application/pdf', bytes: new Uint8Array(10) };
  services.documentReader.state.setState({ text });
  await press('tab', 'Contracts');
  await pressButton('Add contract');
  await pressButton('Read from document');
  await pressButton('Choose a file');
}

describe('tab', () => {
  test('a free user sees what contracts do and the way to Plus', async () => {
    await renderApp();

    await press('tab', 'Contracts');

    expect(screen.getByRole('button', { name: 'See Rondo Plus' })).toBeOnTheScreen();
  });

  test('a near deadline shows the days left and the annual cost', async () => {
    await openTab({ date: '2027-09-21' });

    expect(screen.getByRole('button', { name: /Internet/ })).toHaveTextContent(/9 days left to cancel€479\.88/);
  });

  test('after a lapse the contracts are listed as read-only', async () => {
    const { app } = await openTab();

    await runAndSettle(() => lapsePlus(app));

    expect(screen.getByText('Read-only without Plus')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Internet/ })).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('the deadline follows the notice period before saving', async () => {
    await openDetail();
    await pressButton('Edit');
    await pressButton(/^Notice period,/);

    await press('radio', 'Weeks');

    expect(screen.getByText('10 December 2027')).toBeOnTheScreen();
  });

  test('an ambiguous amount gets a message', async () => {
    await openDetail();
    await pressButton('Edit');
    await typeText('Amount', '1.234');

    await pressButton('Save');

    expect(screen.getByText(/can be read in two ways/)).toBeOnTheScreen();
  });

  test('a value from a document is shown beside its line', async () => {
    await readDocument('Mindestlaufzeit: zwei Jahre');

    expect(screen.getByRole('checkbox', { name: /Minimum term/ })).toHaveTextContent(
      /24 months“Mindestlaufzeit: zwei Jahre”/,
    );
  });

  test('only confirmed values enter the form', async () => {
    await readDocument('Mindestlaufzeit: 24 Monate\nKündigungsfrist: 3 Monate');
    await press('checkbox', /Minimum term/);

    await pressButton('Use 1 value');

    expect(screen.getByRole('button', { name: 'Minimum term, 24 months' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Notice period, Not set' })).toBeOnTheScreen();
  });

  test('a field that the document lacks is flagged until it is filled', async () => {
    await readDocument('Mindestlaufzeit: 24 Monate');
    await press('checkbox', /Minimum term/);
    await pressButton('Use 1 value');
    const flagCount = screen.getAllByText('Not found in the document.').length;

    await typeText('Provider', 'Example Telecom');

    expect(screen.getAllByText('Not found in the document.')).toHaveLength(flagCount - 1);
  });

  test('a document without terms says what to try', async () => {
    await readDocument('Happy birthday');

    expect(screen.getByText(/No contract terms were found/)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('a passed deadline is marked and the next one is shown', async () => {
    await openDetail({ date: '2027-10-01' });

    expect(screen.getByText('This term’s deadline has passed')).toBeOnTheScreen();
    expect(screen.getAllByText('30 September 2028')).not.toHaveLength(0);
  });

  test('"Keep it" cannot acknowledge a second deadline', async () => {
    await openDetail();

    await pressButton('Keep it');

    expect(screen.getByText('Kept. Next deadline: 30 September 2028')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep it' })).toBeNull();
  });

  test('"Mark as cancelled" stores the chosen end', async () => {
    const { app, id } = await openDetail();
    await pressButton('Mark as cancelled');

    await pressButton('31 December 2027');

    expect(app.getReminder(id).contract.cancelledEndDate).toBe('2027-12-31');
  });

  test('the composer opens with the draft in the chosen language', async () => {
    const { app } = await openDetail();
    await pressButton('Prepare cancellation e-mail');
    await press('radio', 'German');

    await pressButton('Open in mail app');

    expect(app.services.mailComposer.state.getState().lastDraft).toMatchObject({
      recipient: 'service@example.com',
      body: expect.stringContaining('zum 31. Dezember 2027'),
    });
  });

  test.each([
    ['Copy', 'copiedTexts'],
    ['Share', 'sharedTexts'],
  ] as const)('without a mail account, %s hands over the text', async (label, outbox) => {
    const { app } = await openDetail();
    app.services.mailComposer.state.setState({ hasAccount: false });
    await pressButton('Prepare cancellation e-mail');

    await pressButton(label);

    expect(app.services.shareSheet[outbox]).toEqual([expect.stringContaining('Customer number: K-883120')]);
  });
});
