import { getChannelState, updateChannel } from './channels';
import { createCodec, type Codec } from './codec';
import type { Transport } from './transport';
import type { AppContext } from '../commands/appContext';
import { isDeepEqual } from '../domain/difference';
import { getFeatureAccess } from '../domain/plus';
import type { Share } from '../domain/sharing/channel';
import type { Member } from '../domain/sharing/member';
import type { ListPage } from '../domain/sharing/protocol';

/** A member whose profile is unreadable appears as an open invitation, which the owner can still revoke. */
export function openMembers(codec: Codec, { members }: ListPage): Promise<Member[]> {
  return Promise.all(
    members.map(async ({ id, isOwner, profile }) => ({
      id,
      isOwner,
      profile: profile === null ? null : await codec.openProfile(id, profile).catch(() => null),
    })),
  );
}

export function createShareTransport(context: AppContext, shareId: string, share: Share): Transport {
  const { shareApi, cipher } = context.services;
  const access = { shareId, token: share.token };
  const codec = createCodec(cipher, share.key);

  /** Publishes this member's profile when it is missing or the owner's Plus status has changed. */
  async function updateOwnProfile(member: Member): Promise<Member> {
    const isLapsed = share.isOwner && getFeatureAccess('sharing', context.store.getState().settings) !== 'available';
    if (member.profile?.isLapsed === isLapsed) return member;
    const profile = { name: share.memberName, isLapsed };
    await shareApi.saveProfile(access, await codec.sealProfile(member.id, profile));
    return { ...member, profile };
  }

  async function updateMembers(page: ListPage): Promise<void> {
    const openedMembers = await openMembers(codec, page);
    const members = await Promise.all(
      openedMembers.map(async (member) => (member.id === share.memberId ? updateOwnProfile(member) : member)),
    );
    if (isDeepEqual(members, getChannelState(context, shareId)?.share?.members)) return;
    await updateChannel(context, shareId, (channel) => ({ share: channel.share && { ...channel.share, members } }));
  }

  return {
    codec,
    async pullChanges(cursor) {
      const page = await shareApi.getList(access, cursor);
      if (!page.hasMore) await updateMembers(page);
      return page;
    },
    pushChanges: (changes) => shareApi.postChanges(access, changes),
  };
}
