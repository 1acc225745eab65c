import { getChannelState, getQueueStorageKey } from './channels';
import { createCodec } from './codec';
import { buildReminder } from '../../test/builders';
import {
  advanceClock,
  getStatus,
  patchReminder,
  setOnline,
  SHARED_LIST_ID,
  startSharedList,
  syncDevices,
} from '../../test/syncHelpers';
import { launchTestApp, startTestApp, type TestApp } from '../../test/testApp';
import { completeReminder } from '../commands/reminders/completeReminder';
import { loadHistory } from '../commands/reminders/history';
import { runTransaction } from '../commands/transaction';
import { DEFAULT_LIST, DEFAULT_LIST_ID } from '../domain/list';
import { openContext } from '../runtime/openContext';

/** Posts a change as a member's faulty app would, with a valid key and token. */
async function postChange({ context, services }: TestApp, shareId: string, change: object) {
  const { key, token } = getChannelState(context, shareId).share;
  const version = { generation: 5, updatedAt: 1, deviceId: 'faulty' };
  const envelope = await createCodec(services.cipher, key).sealMessage({ change: { ...version, ...change } });
  await services.shareApi.postChanges({ shareId, token }, [envelope]);
}

describe('the queue', () => {
  test('waits offline and holds only ciphertext', async () => {
    const { owner, shareId, reminderId } = await startSharedList();
    setOnline(owner, false);

    await patchReminder(owner, reminderId, { title: 'Secret title' });
    await owner.refresh();

    expect(getStatus(owner, shareId)).toBe('waiting');
    const { envelopes } = JSON.parse(owner.services.keyValueStore.items.get(getQueueStorageKey(shareId)));
    expect(envelopes).toHaveLength(1);
    expect(Buffer.from(envelopes[0].payload, 'base64url').includes('Secret')).toBe(false);
  });

  test.each(['unreachable', 'lostResponse', 'unauthorized', 'forbidden', 'rateLimited', 'serverError'])(
    'survives the server condition %s',
    async (condition) => {
      const { owner, member, shareApi, shareId, reminderId } = await startSharedList();
      shareApi.state.setState({ condition });
      await completeReminder(owner.context, reminderId);
      await owner.refresh();
      expect(getChannelState(owner.context, shareId).pendingCount).toBe(2);

      shareApi.state.setState({ condition: 'normal' });
      await syncDevices(owner, member);

      expect(getStatus(owner, shareId)).toBe('synced');
      expect(await loadHistory(member.context, reminderId)).toHaveLength(1);
    },
  );

  test('is rebuilt after a crash between commit and enqueue', async () => {
    const { owner, member, shareId, reminderId } = await startSharedList();
    await owner.stop();
    const contextWithoutSync = await openContext(owner.services, owner.context.store.getState().settings);
    await completeReminder(contextWithoutSync, reminderId);
    await contextWithoutSync.database.close();
    await owner.services.keyValueStore.setItem(getQueueStorageKey(shareId), '{"format":1,"enve');

    await syncDevices(await launchTestApp(owner.services), member);

    expect(member.getReminder(reminderId).nextDue).toBe('2027-02-11');
  });

  test('sends more changes than fit into one request or one page', async () => {
    const { owner, member } = await startSharedList();

    await runTransaction(owner.context, ({ saveRecord }) => {
      for (let index = 0; index < 600; index += 1) {
        saveRecord('reminders', buildReminder({ listId: SHARED_LIST_ID, notes: index < 60 ? 'n'.repeat(10_000) : '' }));
      }
    });
    await syncDevices(owner, member);

    expect(member.context.store.getState().reminders.size).toBe(601);
  });

  test('is refilled when the server has lost its log', async () => {
    const { owner, shareApi, shareId } = await startSharedList();
    const list = shareApi.state.getState().lists[shareId];
    shareApi.state.setState({ lists: { [shareId]: { ...list, records: [], lastSequence: 0 } } });

    await owner.refresh();

    expect(shareApi.state.getState().lists[shareId].records).toHaveLength(2);
  });
});

describe('incoming changes', () => {
  test('reconcile the notifications', async () => {
    const { owner, member, reminderId } = await startSharedList();

    await completeReminder(member.context, reminderId);
    await syncDevices(member, owner);

    expect(await owner.listPendingTimes()).toEqual(['2027-02-11 09:00']);
  });

  test('update the time of the last sync', async () => {
    const { owner, shareId } = await startSharedList();

    advanceClock(owner, 60_000);
    await owner.refresh();

    expect(getChannelState(owner.context, shareId).lastSyncedAt).toBe(owner.services.clock.getNow());
  });

  test('that fail decryption or validation are reported and do not block the rest', async () => {
    const { owner, member, shareApi, shareId, reminderId } = await startSharedList();
    const { token } = getChannelState(member.context, shareId).share;
    const untitled = buildReminder({ listId: SHARED_LIST_ID, title: '' });

    await shareApi.postChanges({ shareId, token }, [{ key: 'k'.repeat(22), version: '1', payload: 'damaged' }]);
    await postChange(member, shareId, { tableName: 'reminders', id: untitled.id, record: untitled });
    await patchReminder(member, reminderId, { title: 'Renamed' });
    await syncDevices(member, owner);

    expect(getChannelState(owner.context, shareId).rejectedCount).toBe(2);
    expect([...owner.context.store.getState().reminders.values()]).toMatchObject([{ title: 'Renamed' }]);
  });

  test('cannot touch records outside the shared list', async () => {
    const { owner, member, shareId } = await startSharedList();
    const [editedId, deletedId] = [await owner.addReminder(), await owner.addReminder()];
    await completeReminder(owner.context, editedId);
    const [entry] = await loadHistory(owner.context, editedId);
    const { lists, categories, reminders } = owner.context.store.getState();

    for (const change of [
      { tableName: 'reminders', id: editedId, record: buildReminder({ id: editedId, listId: SHARED_LIST_ID }) },
      { tableName: 'reminders', id: deletedId, record: null },
      { tableName: 'reminders', id: 'new', record: buildReminder({ id: 'new', listId: DEFAULT_LIST_ID }) },
      { tableName: 'completions', id: entry.id, record: null },
      { tableName: 'completions', id: 'added', record: { ...entry, id: 'added' } },
      { tableName: 'lists', id: DEFAULT_LIST_ID, record: { ...DEFAULT_LIST, name: 'Renamed' } },
      { tableName: 'lists', id: SHARED_LIST_ID, record: null },
      { tableName: 'categories', id: 'category-home', record: null },
    ]) {
      await postChange(member, shareId, change);
    }
    await owner.refresh();

    const state = owner.context.store.getState();
    expect([state.lists, state.categories, state.reminders]).toEqual([lists, categories, reminders]);
    expect(await loadHistory(owner.context, editedId)).toEqual([entry]);
  });
});

describe('scheduling', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  async function waitUntil(isMet: () => boolean) {
    while (!isMet()) await new Promise(setImmediate);
  }

  test('a user who does not sync has no sync timer', async () => {
    const app = await startTestApp();

    await app.addReminder();
    await app.refresh();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a local change is sent at once and the partner polls for it', async () => {
    const { owner, member, shareApi, reminderId } = await startSharedList();
    const { lists } = shareApi.state.getState();

    await patchReminder(owner, reminderId, { title: 'Renamed' });
    await waitUntil(() => shareApi.state.getState().lists !== lists);
    await jest.advanceTimersByTimeAsync(30_000);

    await waitUntil(() => member.getReminder(reminderId).title === 'Renamed');
  });

  test('a failing server is retried after growing delays', async () => {
    const { owner, shareApi, shareId } = await startSharedList();
    shareApi.state.setState({ condition: 'serverError' });
    await owner.refresh();

    await jest.advanceTimersByTimeAsync(20_000);

    // The attempts follow after 2, 4 and 8 seconds, each with up to a quarter of jitter.
    expect(getChannelState(owner.context, shareId).failure.count).toBe(4);
  });

  test('the queue is sent when the connection returns', async () => {
    const { owner, shareId, reminderId } = await startSharedList();
    setOnline(owner, false);
    await completeReminder(owner.context, reminderId);
    await owner.refresh();

    setOnline(owner, true);

    await waitUntil(() => getStatus(owner, shareId) === 'synced');
  });

  test('stopping the app stops the timers', async () => {
    const { owner, member } = await startSharedList();

    await Promise.all([owner.stop(), member.stop()]);

    expect(jest.getTimerCount()).toBe(0);
  });
});
