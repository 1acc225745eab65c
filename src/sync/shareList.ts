import { getChannelState, publishChannel, removeChannel } from './channels';
import { createChannelKey } from './codec';
import { runWithChannelLock, syncChannel } from './engine';
import { attemptRequest, type RequestResult } from './requestResult';
import type { AppContext } from '../commands/appContext';
import { requireFeature } from '../commands/requireFeature';
import { discardSharedList, makeListPrivate } from '../commands/sharing/detachList';
import { runTransaction } from '../commands/transaction';
import { channelRepository } from '../db/syncTables';
import { AppError } from '../domain/appError';
import { DEFAULT_LIST_ID, type List } from '../domain/list';
import { createChannel, type Share } from '../domain/sharing/channel';
import { formatInvitationUrl } from '../domain/sharing/invitation';
import { memberNameSchema } from '../domain/sharing/member';
import { isAccessDenied, TransportError } from '../domain/sharing/transportError';
import type { AppState } from '../store/appStore';

export function parseMemberName(name: string): string {
  const parsed = memberNameSchema.safeParse(name);
  if (!parsed.success) throw new AppError('invalidInput', 'memberName is empty or too long');
  return parsed.data;
}

/** The default list has the same identifier on every device, so it cannot be shared. */
function getShareableList({ lists }: AppState, listId: string): List {
  const list = lists.get(listId);
  if (!list || list.shareId || listId === DEFAULT_LIST_ID) {
    throw new AppError('invalidInput', `List ${listId} is missing, the default list or already shared`);
  }
  return list;
}

function getShare(context: AppContext, shareId: string): Share {
  const share = getChannelState(context, shareId)?.share;
  if (!share) throw new AppError('invalidInput', 'shareId names no channel on this device');
  return share;
}

/** Creates the list on the server and uploads it. The result is the share identifier. */
export async function startSharing(context: AppContext, listId: string, name: string): Promise<RequestResult<string>> {
  const { shareApi, cipher } = context.services;
  const memberName = parseMemberName(name);
  requireFeature(context.store.getState(), 'sharing');
  getShareableList(context.store.getState(), listId);

  return attemptRequest(async () => {
    const { shareId, memberId, token } = await shareApi.createList();
    const key = await createChannelKey(cipher);
    const members = [{ id: memberId, isOwner: true, profile: { name: memberName, isLapsed: false } }];
    const share = { listId, key, token, memberId, memberName, isOwner: true, members };
    await runTransaction(context, async ({ session, state, saveRecord }) => {
      saveRecord('lists', { ...getShareableList(state, listId), shareId, ownerIsMe: true, memberName });
      await channelRepository.saveAll(session, [createChannel(shareId, share)]);
    });
    await publishChannel(context, shareId);
    await syncChannel(context, shareId);
    return shareId;
  });
}

/** The result is the link for one new member. */
export async function createInvitation(context: AppContext, shareId: string): Promise<RequestResult<string>> {
  const { shareApi } = context.services;
  requireFeature(context.store.getState(), 'sharing');
  const { token: ownerToken, key } = getShare(context, shareId);

  return attemptRequest(async () => {
    const { token } = await shareApi.createInvitation({ shareId, token: ownerToken });
    // Completes the upload that the invitee needs, and lists the open invitation.
    await syncChannel(context, shareId);
    return formatInvitationUrl(shareApi.serverUrl ?? '', { shareId, token, key });
  });
}

/** Revokes the token of a member or of an open invitation. */
export function revokeMember(context: AppContext, shareId: string, memberId: string): Promise<RequestResult> {
  return attemptRequest(async () => {
    await context.services.shareApi.removeMember({ shareId, token: getShare(context, shareId).token }, memberId);
    await syncChannel(context, shareId);
  });
}

/** Ends the sync on this device without contacting the server. Unsent changes stay in the private list. */
export function keepAsPrivateList(context: AppContext, shareId: string): Promise<void> {
  return removeChannel(context, shareId, async (transaction) => {
    const list = [...transaction.state.lists.values()].find((candidate) => candidate.shareId === shareId);
    if (list) await makeListPrivate(transaction, list);
  });
}

/** A refusal means that the access has already ended, for example by an attempt whose response was lost. */
function ignoreDenial(error: unknown): void {
  if (!(error instanceof TransportError && isAccessDenied(error.code))) throw error;
}

/** Fetches the members' last changes, deletes the list on the server and keeps it as a private list. */
export async function stopSharing(context: AppContext, shareId: string): Promise<RequestResult> {
  const { token } = getShare(context, shareId);
  await syncChannel(context, shareId);
  return attemptRequest(() =>
    runWithChannelLock(context, shareId, async () => {
      await context.services.shareApi.deleteList({ shareId, token }).catch(ignoreDenial);
      await keepAsPrivateList(context, shareId);
    }),
  );
}

/** Sends this member's last changes, revokes its token and removes the list from this device. */
export async function leaveList(context: AppContext, shareId: string): Promise<RequestResult> {
  const { token, memberId, listId } = getShare(context, shareId);
  await syncChannel(context, shareId);
  return attemptRequest(() =>
    runWithChannelLock(context, shareId, async () => {
      await context.services.shareApi.removeMember({ shareId, token }, memberId).catch(ignoreDenial);
      await removeChannel(context, shareId, (transaction) => discardSharedList(transaction, listId));
    }),
  );
}
