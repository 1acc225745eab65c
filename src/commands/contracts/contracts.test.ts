import { markContractCancelled, markContractRunning } from './cancelContract';
import { getContractReminder } from './getContractReminder';
import { MAX_DOCUMENT_BYTES, readContractDocument } from './readContractDocument';
import { editContract } from './saveContract';
import { addContract } from '../../../test/contractBuilders';
import { lapsePlus } from '../../../test/plus';
import { launchTestApp, startTestApp, type TestApp, type TestOptions } from '../../../test/testApp';
import { buildAgenda } from '../../domain/agenda';
import { getContractDraft, type ContractDraft } from '../../domain/contract/contractDraft';
import { getDueDate } from '../../domain/reminder';
import { trashReminder } from '../reminders/changeReminder';
import { completeReminder } from '../reminders/completeReminder';
import { deleteHistoryEntry, loadHistory } from '../reminders/history';

const PLUS_REQUIRED = { code: 'plusRequired' };

async function startWithContract(options?: TestOptions, fields?: Partial<ContractDraft>) {
  const app = await startTestApp({ hasPlus: true, ...options });
  return { app, id: await addContract(app, fields) };
}

function editFields(app: TestApp, reminderId: string, fields: Partial<ContractDraft>) {
  const initialDraft = getContractDraft(getContractReminder(app.context.store.getState(), reminderId));
  return editContract(app.context, { reminderId, initialDraft, draft: { ...initialDraft, ...fields } });
}

function getDeadline(app: TestApp, reminderId: string) {
  return getDueDate(app.getReminder(reminderId), app.context.store.getState().today);
}

describe('saving', () => {
  test('a contract survives a relaunch', async () => {
    const { app, id } = await startWithContract({}, { cost: '1.234,56', contractType: 'energy' });
    await app.stop();

    const relaunchedApp = await launchTestApp(app.services);

    expect(relaunchedApp.getReminder(id).contract).toMatchObject({ cost: '1234.56', contractType: 'energy' });
  });

  test('a free user cannot create a contract', async () => {
    await expect(addContract(await startTestApp())).rejects.toMatchObject(PLUS_REQUIRED);
  });

  test('an ambiguous amount is refused', async () => {
    await expect(startWithContract({}, { cost: '1.234' })).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('a longer notice period moves the deadline earlier, even after Done', async () => {
    const { app, id } = await startWithContract();
    await completeReminder(app.context, id);

    await editFields(app, id, { notice: { noticeDays: 0, noticeMonths: 6 } });

    expect(getDeadline(app, id)).toBe('2027-06-30');
  });

  test('a new cost leaves an acknowledged deadline acknowledged', async () => {
    const { app, id } = await startWithContract();
    await completeReminder(app.context, id);

    await editFields(app, id, { cost: '45' });

    expect(getDeadline(app, id)).toBe('2028-09-30');
  });

  test('an edit keeps a field that changed while the editor was open', async () => {
    const { app, id } = await startWithContract();
    const initialDraft = getContractDraft(getContractReminder(app.context.store.getState(), id));
    await editFields(app, id, { customerNumber: 'K-2' });

    await editContract(app.context, { reminderId: id, initialDraft, draft: { ...initialDraft, title: 'Fibre' } });

    expect(app.getReminder(id)).toMatchObject({ title: 'Fibre', contract: { customerNumber: 'K-2' } });
  });
});

describe('reminders', () => {
  test('they fire 14 days before the deadline and on the day', async () => {
    const { app } = await startWithContract();

    expect((await app.listPendingTimes()).slice(0, 2)).toEqual(['2027-09-16 09:00', '2027-09-30 09:00']);
  });

  test('the early notice is adjustable', async () => {
    const { app } = await startWithContract({}, { leadDays: 30 });

    expect((await app.listPendingTimes())[0]).toBe('2027-08-31 09:00');
  });

  test('a passed deadline is replaced by the next one', async () => {
    const { app } = await startWithContract({ date: '2027-10-01' });

    expect((await app.listPendingTimes())[0]).toBe('2028-09-16 09:00');
  });

  test.each([
    ['08:00', '2027-09-20 09:00'],
    ['10:00', '2027-09-21 09:00'],
  ])('saved at %s after the early notice, the contract notifies at %s', async (time, expected) => {
    const { app } = await startWithContract({ date: '2027-09-20', time });

    expect((await app.listPendingTimes()).slice(0, 2)).toEqual([expected, '2027-09-30 09:00']);
  });

  test.each([
    ['2027-08-30', 0],
    ['2027-08-31', 1],
  ])('on %s Home lists %i deadlines of 30 September', async (date, count) => {
    const { app, id } = await startWithContract({ date });

    expect(buildAgenda([app.getReminder(id)], date).later).toHaveLength(count);
  });

  test('Done acknowledges one deadline', async () => {
    const { app, id } = await startWithContract();

    await completeReminder(app.context, id);

    expect((await app.listPendingTimes())[0]).toBe('2028-09-16 09:00');
  });

  test('a second Done acknowledges no further deadline before the first has passed', async () => {
    const { app, id } = await startWithContract();
    await completeReminder(app.context, id);

    await completeReminder(app.context, id);

    expect(getDeadline(app, id)).toBe('2028-09-30');
  });

  test('deleting the entry that acknowledged a deadline reopens it, despite a later entry', async () => {
    const { app, id } = await startWithContract();
    await completeReminder(app.context, id);
    await completeReminder(app.context, id);
    const [, acknowledgement] = await loadHistory(app.context, id);

    await deleteHistoryEntry(app.context, acknowledgement);

    expect(getDeadline(app, id)).toBe('2027-09-30');
  });

  test('Done on the only deadline does not archive the contract', async () => {
    const { app, id } = await startWithContract({}, { renewalMonths: 0 });

    await completeReminder(app.context, id);

    expect(app.getReminder(id).state).toBe('active');
  });

  test('a cancelled contract has none', async () => {
    const { app, id } = await startWithContract();

    await markContractCancelled(app.context, id, '2027-12-31');

    expect(await app.listPendingTimes()).toEqual([]);
  });

  test('withdrawing a cancellation restores them, even after Done', async () => {
    const { app, id } = await startWithContract();
    await completeReminder(app.context, id);
    await markContractCancelled(app.context, id, '2027-12-31');

    await markContractRunning(app.context, id);

    expect((await app.listPendingTimes())[0]).toBe('2027-09-16 09:00');
  });
});

describe('after a lapse', () => {
  async function startLapsed() {
    const result = await startWithContract();
    await lapsePlus(result.app);
    return result;
  }

  test('reminders still fire', async () => {
    const { app } = await startLapsed();

    expect((await app.listPendingTimes())[0]).toBe('2027-09-16 09:00');
  });

  test('an edit is refused', async () => {
    const { app, id } = await startLapsed();

    await expect(editFields(app, id, { title: 'Fibre' })).rejects.toMatchObject(PLUS_REQUIRED);
  });

  test('marking as cancelled is refused', async () => {
    const { app, id } = await startLapsed();

    await expect(markContractCancelled(app.context, id, '2027-12-31')).rejects.toMatchObject(PLUS_REQUIRED);
  });

  test('a contract can be deleted', async () => {
    const { app, id } = await startLapsed();

    await trashReminder(app.context, id);

    expect(app.getReminder(id).state).toBe('trashed');
  });
});

describe('reading a document', () => {
  async function startWithPick(mimeType = 'application/pdf', byteCount = 10) {
    const app = await startTestApp({ hasPlus: true });
    app.services.filePicker.nextPick = { name: 'contract', mimeType, bytes: new Uint8Array(byteCount) };
    return app;
  }

  test.each([
    [{ mode: 'blank' }, 'noText'],
    [{ mode: 'passwordProtected' }, 'passwordProtected'],
    [{ mode: 'damaged' }, 'unreadable'],
    [{ text: 'Happy birthday' }, 'noFields'],
  ] as const)('the reader state %j fails as %s', async (readerState, failure) => {
    const app = await startWithPick();
    app.services.documentReader.state.setState(readerState);

    expect(await readContractDocument(app.context, 'file')).toEqual({ status: 'failed', failure });
  });

  test.each([
    ['application/pdf', MAX_DOCUMENT_BYTES + 1, 'tooLarge'],
    ['application/zip', 10, 'unsupportedType'],
  ])('a file of type %s and %i bytes fails as %s', async (mimeType, byteCount, failure) => {
    const app = await startWithPick(mimeType, byteCount);

    expect(await readContractDocument(app.context, 'file')).toEqual({ status: 'failed', failure });
  });

  test.each(['read', 'damaged'] as const)('the picked file is discarded in reader mode %s', async (mode) => {
    const app = await startWithPick();
    app.services.documentReader.state.setState({ mode });

    await readContractDocument(app.context, 'file');

    expect(app.services.filePicker.temporaryFiles.size).toBe(0);
  });
});
