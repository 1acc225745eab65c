import { getChannelState } from './channels';
import { openInvitation } from './joinList';
import { createInvitation, keepAsPrivateList, leaveList, revokeMember, startSharing, stopSharing } from './shareList';
import { lapsePlus } from '../../test/plus';
import {
  addList,
  getStatus,
  inviteMember,
  SHARED_LIST_ID,
  startDevice,
  startSharedList,
  syncDevices,
  unwrapResult,
} from '../../test/syncHelpers';
import type { TestApp } from '../../test/testApp';
import { completeReminder } from '../commands/reminders/completeReminder';
import { loadHistory } from '../commands/reminders/history';
import { DEFAULT_LIST_ID } from '../domain/list';

function listMemberNames(app: TestApp, shareId: string) {
  return getChannelState(app.context, shareId).share.members.map(({ profile }) => profile?.name ?? null);
}

function listReminders({ context }: TestApp) {
  return [...context.store.getState().reminders.values()];
}

/** Ben completes the reminder after Anna has removed him. */
async function startRevokedMember() {
  const sharedList = await startSharedList();
  const { owner, member, shareId, reminderId } = sharedList;
  await revokeMember(owner.context, shareId, getChannelState(member.context, shareId).share.memberId);
  await completeReminder(member.context, reminderId);
  for (let attempt = 0; attempt < 3; attempt += 1) await member.refresh();
  return sharedList;
}

describe('sharing', () => {
  test('needs Plus', async () => {
    const app = await startDevice();
    await addList(app);

    await expect(startSharing(app.context, SHARED_LIST_ID, 'Anna')).rejects.toMatchObject({ code: 'plusRequired' });
  });

  test('is refused for the default list', async () => {
    const app = await startDevice({}, { hasPlus: true });

    await expect(startSharing(app.context, DEFAULT_LIST_ID, 'Anna')).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('leaves the list private when the server is unreachable', async () => {
    const app = await startDevice({}, { hasPlus: true });
    await addList(app);
    app.services.shareApi.state.setState({ condition: 'unreachable' });

    const result = await startSharing(app.context, SHARED_LIST_ID, 'Anna');

    expect(result).toEqual({ status: 'failed', failure: 'unreachable' });
    expect(app.context.store.getState().lists.get(SHARED_LIST_ID).shareId).toBeNull();
  });

  test('lists the members and the open invitations', async () => {
    const { owner, shareId } = await startSharedList();

    await createInvitation(owner.context, shareId);

    expect(listMemberNames(owner, shareId)).toEqual(['Anna', 'Ben', null]);
  });

  test('can be stopped, which keeps the list private and deletes it on the server', async () => {
    const { owner, shareApi, shareId } = await startSharedList();

    await stopSharing(owner.context, shareId);

    expect(owner.context.store.getState().lists.get(SHARED_LIST_ID).shareId).toBeNull();
    expect(listReminders(owner)).toHaveLength(1);
    expect(shareApi.state.getState().lists).toEqual({});
  });
});

describe('after the Plus of the owner has lapsed', () => {
  async function startLapsedList() {
    const sharedList = await startSharedList();
    const { owner, member } = sharedList;
    await lapsePlus(owner);
    await syncDevices(owner, member);
    return sharedList;
  }

  test('existing reminders still complete and sync', async () => {
    const { owner, member, reminderId } = await startLapsedList();

    await completeReminder(owner.context, reminderId);
    await syncDevices(owner, member);

    expect(member.getReminder(reminderId).nextDue).toBe('2027-02-11');
  });

  test('no member can add a reminder', async () => {
    const { owner, member } = await startLapsedList();

    for (const app of [owner, member]) {
      await expect(app.addReminder({ listId: SHARED_LIST_ID })).rejects.toMatchObject({ code: 'sharedListReadOnly' });
    }
  });
});

describe('an invitation', () => {
  test('is found in a pasted message', async () => {
    const { owner, shareApi, shareId } = await startSharedList();
    const url = unwrapResult(await createInvitation(owner.context, shareId));
    const { context } = await startDevice({ shareApi });

    const result = await openInvitation(context, `Join me: ${url}\nSee you`);

    expect(result).toMatchObject({ status: 'ready', preview: { titles: ['Water filter'] } });
  });

  test.each([
    ['is cut off', (url: string) => url.slice(0, -1)],
    ['has a wrong key', (url: string) => url.slice(0, -43) + 'A'.repeat(43)],
  ])('is invalid when it %s', async (_description, damageUrl) => {
    const { shareApi, invitationUrl } = await startSharedList();
    const { context } = await startDevice({ shareApi });

    expect(await openInvitation(context, damageUrl(invitationUrl))).toEqual({ status: 'invalid' });
  });

  test('is revoked with its member', async () => {
    const { member, invitationUrl } = await startRevokedMember();

    expect(await openInvitation(member.context, invitationUrl)).toEqual({ status: 'revoked' });
  });

  test('is not accepted twice', async () => {
    const { member, invitationUrl } = await startSharedList();

    expect(await openInvitation(member.context, invitationUrl)).toMatchObject({ status: 'alreadyJoined' });
  });

  test('cannot take over a private list with the same identifier', async () => {
    const { shareApi, invitationUrl } = await startSharedList();
    const app = await startDevice({ shareApi });
    await addList(app);

    expect(await openInvitation(app.context, invitationUrl)).toEqual({ status: 'invalid' });
  });
});

describe('a member', () => {
  test('who leaves loses the list, and the others keep it', async () => {
    const { owner, member, shareId } = await startSharedList();

    await leaveList(member.context, shareId);
    await syncDevices(member, owner);

    expect(listReminders(member)).toEqual([]);
    expect(listReminders(owner)).toHaveLength(1);
    expect(listMemberNames(owner, shareId)).toEqual(['Anna']);
  });

  test('who was removed keeps the queue', async () => {
    const { member, shareId } = await startRevokedMember();

    expect(getStatus(member, shareId)).toBe('accessLost');
    expect(getChannelState(member.context, shareId).pendingCount).toBe(2);
  });

  test('who was removed can keep a private list with its history', async () => {
    const { member, shareId } = await startRevokedMember();

    await keepAsPrivateList(member.context, shareId);

    const [{ id, listId }] = listReminders(member);
    expect(member.context.store.getState().lists.get(listId)).toMatchObject({ name: 'Our flat', shareId: null });
    expect(await loadHistory(member.context, id)).toHaveLength(1);
  });

  test('who is invited again sends the queued changes', async () => {
    const { owner, member, shareId, reminderId } = await startRevokedMember();

    await inviteMember(owner, shareId, member);
    await owner.refresh();

    expect(await loadHistory(owner.context, reminderId)).toHaveLength(1);
  });

  test('can join a list that the owner shares anew, and keeps the old copy as a private list', async () => {
    const { owner, member, shareId } = await startSharedList();
    await stopSharing(owner.context, shareId);
    const newShareId = unwrapResult(await startSharing(owner.context, SHARED_LIST_ID, 'Anna'));

    await inviteMember(owner, newShareId, member);

    expect(listReminders(member).map(({ listId }) => listId === SHARED_LIST_ID)).toEqual([false, true]);
  });
});
