import {
  advanceClock,
  inviteMember,
  patchReminder,
  saveRecord,
  setOnline,
  SHARED_LIST_ID,
  shareNewList,
  startSharedList,
  syncDevices,
} from '../../test/syncHelpers';
import type { TestApp } from '../../test/testApp';
import { snoozeReminder, trashReminder } from '../commands/reminders/changeReminder';
import { completeReminder } from '../commands/reminders/completeReminder';
import { loadHistory } from '../commands/reminders/history';
import { runTransaction } from '../commands/transaction';
import { deleteReminderRecords } from '../commands/trash/deleteReminders';
import { undoChanges } from '../commands/undoChanges';
import { BUILT_IN_CATEGORIES } from '../domain/category';
import { DEFAULT_LIST_ID } from '../domain/list';
import { MILLISECONDS_PER_DAY } from '../domain/localDate';

/** Runs `edit` while the devices are offline, then syncs them in the given order. */
async function editOffline(apps: TestApp[], edit: () => Promise<unknown>) {
  apps.forEach((app) => setOnline(app, false));
  await edit();
  for (const app of apps) {
    setOnline(app, true);
    await app.refresh();
  }
  await syncDevices(...apps);
}

function deleteReminder(app: TestApp, reminderId: string) {
  return runTransaction(app.context, (transaction) => deleteReminderRecords(transaction, [reminderId]));
}

describe('concurrent changes', () => {
  test.each(['owner', 'member'])('a later rename keeps a Done when the %s syncs first', async (firstDevice) => {
    const { owner, member, reminderId } = await startSharedList({}, { date: '2027-03-01' });

    await editOffline(firstDevice === 'owner' ? [owner, member] : [member, owner], async () => {
      await completeReminder(owner.context, reminderId);
      advanceClock(member, 60_000);
      await patchReminder(member, reminderId, { title: 'Renamed' });
    });

    for (const app of [owner, member]) {
      expect(app.getReminder(reminderId)).toMatchObject({ title: 'Renamed', nextDue: '2027-04-01' });
      expect(await loadHistory(app.context, reminderId)).toMatchObject([{ actorName: 'Anna' }]);
    }
  });

  test('two people completing one occurrence give two history entries and one advance', async () => {
    const { owner, member, reminderId } = await startSharedList();

    await editOffline([owner, member], async () => {
      await completeReminder(owner.context, reminderId);
      advanceClock(member, 60_000);
      await completeReminder(member.context, reminderId);
    });

    expect(owner.getReminder(reminderId).nextDue).toBe('2027-02-11');
    expect(await loadHistory(owner.context, reminderId)).toMatchObject([{ actorName: 'Ben' }, { actorName: 'Anna' }]);
  });

  test('an edit beats the version that it was made on, although the clock is behind', async () => {
    const { owner, member, reminderId } = await startSharedList();
    advanceClock(member, -3_600_000);

    await patchReminder(member, reminderId, { title: 'Renamed' });
    await syncDevices(member, owner);

    expect(owner.getReminder(reminderId).title).toBe('Renamed');
  });

  test('a later edit on a phone that was away does not bring back a deleted reminder', async () => {
    const { owner, member, reminderId } = await startSharedList();

    await editOffline([member, owner], async () => {
      await deleteReminder(owner, reminderId);
      advanceClock(member, 60_000);
      await completeReminder(member.context, reminderId);
    });

    for (const app of [owner, member]) {
      expect(app.getReminder(reminderId)).toBeUndefined();
      expect(await loadHistory(app.context, reminderId)).toEqual([]);
    }
  });

  test('Undo of a deletion brings the reminder back for everyone', async () => {
    const { owner, member, reminderId } = await startSharedList();
    const { changes } = await deleteReminder(owner, reminderId);
    await syncDevices(owner, member);

    await undoChanges(owner.context, changes);
    await syncDevices(owner, member);

    expect(member.getReminder(reminderId).title).toBe('Water filter');
  });

  test('the history of a restored reminder survives arriving before the reminder', async () => {
    const { owner, member, reminderId } = await startSharedList();
    await completeReminder(owner.context, reminderId);
    await syncDevices(owner, member);
    const [reminder, [entry]] = [owner.getReminder(reminderId), await loadHistory(owner.context, reminderId)];
    await deleteReminder(owner, reminderId);
    await syncDevices(owner, member);

    await runTransaction(owner.context, ({ saveRecord: save }) => {
      save('reminders', reminder);
      save('completions', entry);
    });
    const { shareApi } = owner.services;
    const { postChanges } = shareApi;
    shareApi.postChanges = async (access, changes) => {
      shareApi.postChanges = postChanges;
      for (const change of changes) await postChanges(access, [change]).then(member.refresh);
    };
    await syncDevices(owner, member);

    for (const app of [owner, member]) expect(await loadHistory(app.context, reminderId)).toHaveLength(1);
  });

  test('a phone that was away does not purge a reminder that a partner has restored', async () => {
    const { owner, member, reminderId } = await startSharedList();
    await trashReminder(owner.context, reminderId);
    await syncDevices(owner, member);

    await editOffline([owner, member], async () => {
      await patchReminder(owner, reminderId, { state: 'active', trashedAt: null });
      advanceClock(member, 31 * MILLISECONDS_PER_DAY);
      await member.refresh();
    });

    expect(member.getReminder(reminderId).state).toBe('active');
  });

  test('a shared reminder is purged after 30 days in the Trash and a sync', async () => {
    const { owner, member, reminderId } = await startSharedList();
    await trashReminder(owner.context, reminderId);

    advanceClock(owner, 31 * MILLISECONDS_PER_DAY);
    await syncDevices(owner, owner, member);

    expect(member.getReminder(reminderId)).toBeUndefined();
  });

  test('Undo of a Done holds against a later rename that still includes the Done', async () => {
    const { owner, member, reminderId } = await startSharedList();
    const { changes } = await completeReminder(owner.context, reminderId);
    await syncDevices(owner, member);

    await editOffline([owner, member], async () => {
      await undoChanges(owner.context, changes);
      advanceClock(member, 60_000);
      await patchReminder(member, reminderId, { title: 'Renamed' });
    });

    expect(owner.getReminder(reminderId)).toMatchObject({ title: 'Renamed', nextDue: '2027-01-11' });
    expect(await loadHistory(member.context, reminderId)).toEqual([]);
  });
});

describe('personal fields', () => {
  const personalFields = { snoozedUntil: '2027-01-12', notifyTime: '18:30', urgent: true, nagMinutes: 30 };

  test('stay on their device and survive an edit by a partner', async () => {
    const { owner, member, reminderId } = await startSharedList();

    await patchReminder(owner, reminderId, { ...personalFields, notes: 'Under the sink' });
    await syncDevices(owner, member);
    await patchReminder(member, reminderId, { title: 'Renamed' });
    await syncDevices(member, owner);

    expect(owner.getReminder(reminderId)).toMatchObject({ ...personalFields, title: 'Renamed' });
    const defaults = { snoozedUntil: null, notifyTime: '09:00', urgent: false, nagMinutes: null };
    expect(member.getReminder(reminderId)).toMatchObject(defaults);
  });

  test('a later personal edit does not overwrite an edit by a partner', async () => {
    const { owner, member, reminderId } = await startSharedList();

    await editOffline([owner, member], async () => {
      await patchReminder(member, reminderId, { title: 'Renamed' });
      advanceClock(owner, 60_000);
      await patchReminder(owner, reminderId, personalFields);
    });

    expect([owner, member].map((app) => app.getReminder(reminderId).title)).toEqual(['Renamed', 'Renamed']);
  });

  test('a Done by a partner ends the snooze', async () => {
    const { owner, member, reminderId } = await startSharedList();
    await snoozeReminder(owner.context, reminderId);

    await completeReminder(member.context, reminderId);
    await syncDevices(member, owner);

    expect(owner.getReminder(reminderId).snoozedUntil).toBeNull();
  });
});

describe('the contents of a list', () => {
  test('a reminder that is moved in brings its history', async () => {
    const { owner, member } = await startSharedList();
    const reminderId = await owner.addReminder();
    await completeReminder(owner.context, reminderId);

    await patchReminder(owner, reminderId, { listId: SHARED_LIST_ID });
    await syncDevices(owner, member);

    expect(await loadHistory(member.context, reminderId)).toHaveLength(1);
  });

  test('a reminder that is moved out stays only with the member who moved it', async () => {
    const { owner, member, reminderId } = await startSharedList();
    await completeReminder(owner.context, reminderId);
    await syncDevices(owner, member);

    await patchReminder(owner, reminderId, { listId: DEFAULT_LIST_ID });
    await syncDevices(owner, member);

    expect(member.getReminder(reminderId)).toBeUndefined();
    expect(await loadHistory(owner.context, reminderId)).toHaveLength(1);
  });

  test('a reminder that is moved between two shared lists reaches a member of both', async () => {
    const { owner, member, reminderId } = await startSharedList();
    await inviteMember(owner, await shareNewList(owner, 'list-garden'), member);
    await completeReminder(owner.context, reminderId);
    await syncDevices(owner, member);

    for (const listId of ['list-garden', SHARED_LIST_ID]) {
      await patchReminder(owner, reminderId, { listId });
      await syncDevices(owner, member);

      expect(member.getReminder(reminderId).listId).toBe(listId);
      expect(await loadHistory(member.context, reminderId)).toHaveLength(1);
    }
  });

  test('a member receives a category that they lack', async () => {
    const { owner, member, reminderId } = await startSharedList();
    await saveRecord(owner, 'categories', { ...BUILT_IN_CATEGORIES[0], id: 'custom', name: 'Kitchen' });

    await patchReminder(owner, reminderId, { categoryId: 'custom' });
    await syncDevices(owner, member);

    expect(member.context.store.getState().categories.get('custom').name).toBe('Kitchen');
  });

  test('a list shares its name but not its position or its role', async () => {
    const { owner, member } = await startSharedList();
    const list = owner.context.store.getState().lists.get(SHARED_LIST_ID);

    await saveRecord(owner, 'lists', { ...list, name: 'Home', sortOrder: 9 });
    await syncDevices(owner, member);

    const expected = { name: 'Home', sortOrder: 1, ownerIsMe: false, memberName: 'Ben' };
    expect(member.context.store.getState().lists.get(SHARED_LIST_ID)).toMatchObject(expected);
  });

  test('a private reminder is not shared', async () => {
    const { owner, member } = await startSharedList();

    const privateId = await owner.addReminder();
    await syncDevices(owner, member);

    expect(member.getReminder(privateId)).toBeUndefined();
  });
});
