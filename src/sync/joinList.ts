import { getChannelState, loadChannels, publishChannel, updateChannel } from './channels';
import { isCloudSyncActive } from './cloudSync';
import { createCodec, type Message } from './codec';
import { openEnvelopes, syncChannel } from './engine';
import { attemptRequest, type RequestResult } from './requestResult';
import { keepAsPrivateList, parseMemberName } from './shareList';
import { openMembers } from './shareTransport';
import type { AppContext } from '../commands/appContext';
import { runTransaction } from '../commands/transaction';
import { channelRepository, createEntry, entryRepository } from '../db/syncTables';
import { AppError } from '../domain/appError';
import type { List } from '../domain/list';
import type { Change } from '../domain/merge';
import { createChannel, type Share } from '../domain/sharing/channel';
import { parseInvitation, type Invitation } from '../domain/sharing/invitation';
import type { Member } from '../domain/sharing/member';
import type { ListPage } from '../domain/sharing/protocol';
import { isAccessDenied, TransportError, type TransportFailure } from '../domain/sharing/transportError';

export interface InvitationPreview {
  invitation: Invitation;
  listChange: Change<'lists'> & { record: List };
  memberId: string;
  members: Member[];
  /** The titles of the active reminders. */
  titles: string[];
}

export type InvitationResult =
  | { status: 'ready'; preview: InvitationPreview }
  | { status: 'alreadyJoined'; listId: string }
  | { status: 'invalid' | 'revoked' }
  | { status: 'failed'; failure: TransportFailure };

/** Returns `null` when the key of `invitation` opens no list. */
async function fetchPreview(context: AppContext, invitation: Invitation): Promise<InvitationPreview | null> {
  const { shareApi, cipher } = context.services;
  const codec = createCodec(cipher, invitation.key);
  const messages: Message[] = [];
  let page: ListPage | undefined;
  do {
    const cursor: string | null = page?.cursor ?? null;
    page = await shareApi.getList(invitation, cursor);
    if (page.hasMore && page.cursor === cursor) throw new TransportError('serverError');
    messages.push(...(await openEnvelopes(context, codec, page.changes)));
  } while (page.hasMore);
  // The owner's first upload has not arrived yet.
  if (page.cursor === '0') throw new TransportError('serverError');

  const changes = messages.map(({ change }) => change);
  const listChange = changes.find((change) => change.tableName === 'lists');
  if (!listChange?.record) return null;
  const titles = changes.flatMap((change) =>
    change.tableName === 'reminders' && change.record?.state === 'active' ? change.record.title : [],
  );
  const members = await openMembers(codec, page);
  return {
    invitation,
    listChange: { ...listChange, record: listChange.record },
    memberId: page.memberId,
    members,
    titles,
  };
}

/** An invitation can replace the copy of a share that has ended, but no private list and no working share. */
function isReplaceable(context: AppContext, { shareId, ownerIsMe }: List): boolean {
  if (shareId === null) return false;
  const channel = getChannelState(context, shareId);
  return !ownerIsMe && (channel ? channel.deniedCount > 0 : !isCloudSyncActive(context));
}

/** Reads the list behind a link or a pasted message without storing anything. */
export async function openInvitation(context: AppContext, text: string): Promise<InvitationResult> {
  const invitation = parseInvitation(text);
  if (!invitation) return { status: 'invalid' };
  await loadChannels(context);
  const result = await attemptRequest(() => fetchPreview(context, invitation));
  if (result.status === 'failed') return isAccessDenied(result.failure) ? { status: 'revoked' } : result;
  const preview = result.value;
  if (!preview) return { status: 'invalid' };

  const { id: listId } = preview.listChange;
  const shareId = context.store.getState().lists.get(listId)?.shareId;
  // Finds out whether the earlier access still works.
  if (shareId) await syncChannel(context, shareId);
  const storedList = context.store.getState().lists.get(listId);
  if (!storedList || isReplaceable(context, storedList)) return { status: 'ready', preview };
  return storedList.shareId ? { status: 'alreadyJoined', listId } : { status: 'invalid' };
}

async function addSharedList(context: AppContext, preview: InvitationPreview, share: Share): Promise<void> {
  const { invitation, listChange } = preview;
  const { shareId } = invitation;
  const storedList = context.store.getState().lists.get(share.listId);
  if (storedList?.shareId && isReplaceable(context, storedList)) await keepAsPrivateList(context, storedList.shareId);

  await runTransaction(context, async ({ session, state, importRecord }) => {
    if (state.lists.has(share.listId)) throw new AppError('invalidInput', `List ${share.listId} already exists`);
    const sortOrder = Math.max(...[...state.lists.values()].map((other) => other.sortOrder)) + 1;
    const list = { ...listChange.record, sortOrder, shareId, ownerIsMe: false, memberName: share.memberName };
    importRecord('lists', list);
    await channelRepository.saveAll(session, [createChannel(shareId, share)]);
    await entryRepository.saveAll(session, [createEntry(shareId, listChange, 'synced', list)]);
  });
  await publishChannel(context, shareId);
}

/** A member who is invited again continues with the new token, and the queued changes are sent. */
async function renewAccess(context: AppContext, shareId: string, share: Share): Promise<void> {
  await updateChannel(context, shareId, () => ({ share, deniedCount: 0 }));
  await runTransaction(context, ({ state, saveRecord }) => {
    const list = state.lists.get(share.listId);
    if (list) saveRecord('lists', { ...list, memberName: share.memberName });
  });
}

/** Needs no Plus. The result is the identifier of the list. */
export async function joinList(
  context: AppContext,
  preview: InvitationPreview,
  name: string,
): Promise<RequestResult<string>> {
  const { shareApi, cipher } = context.services;
  const { invitation, listChange, memberId, members } = preview;
  const { shareId, key, token } = invitation;
  const memberName = parseMemberName(name);

  return attemptRequest(async () => {
    const profile = await createCodec(cipher, key).sealProfile(memberId, { name: memberName, isLapsed: false });
    await shareApi.saveProfile(invitation, profile);
    const share = { listId: listChange.id, key, token, memberId, memberName, isOwner: false, members };
    if (getChannelState(context, shareId)) await renewAccess(context, shareId, share);
    else await addSharedList(context, preview, share);
    await syncChannel(context, shareId);
    return share.listId;
  });
}
