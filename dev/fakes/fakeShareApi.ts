import { createStore, type StoreApi } from 'zustand/vanilla';

import { encodeBase64Url } from '../../src/domain/sharing/base64Url';
import {
  changesBodySchema,
  getEnvelopeSize,
  ID_BYTES,
  profileBodySchema,
  SHARE_LIMITS,
  TOKEN_BYTES,
  tokenSchema,
  type Envelope,
  type ListPage,
} from '../../src/domain/sharing/protocol';
import { TransportError } from '../../src/domain/sharing/transportError';
import type { ShareAccess, ShareApi } from '../../src/services/shareApi/shareApi';

/** `lostResponse` applies the request and then fails. */
export const SHARE_API_CONDITIONS = [
  'normal',
  'unreachable',
  'lostResponse',
  'unauthorized',
  'forbidden',
  'rateLimited',
  'serverError',
] as const;

type StoredMember = ListPage['members'][number] & { token: string };

interface StoredList {
  lastSequence: number;
  members: StoredMember[];
  /** In ascending `sequence`. */
  records: (Envelope & { sequence: number })[];
}

interface FakeServerState {
  condition: (typeof SHARE_API_CONDITIONS)[number];
  delayMs: number;
  lists: Record<string, StoredList>;
}

/** The server in memory. Several test devices use it by receiving the same instance. */
export interface FakeShareApi extends ShareApi {
  state: StoreApi<FakeServerState>;
}

function createRandomText(byteCount: number): string {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(byteCount)));
}

function sumSizes(envelopes: readonly Envelope[]): number {
  return envelopes.reduce((sum, envelope) => sum + getEnvelopeSize(envelope), 0);
}

function appendChanges(list: StoredList, changes: readonly Envelope[]): StoredList {
  const storedVersions = new Map(list.records.map(({ key, version }) => [key, version]));
  const acceptedRecords = changes
    .filter(({ key, version }) => version > (storedVersions.get(key) ?? ''))
    .map((change, index) => ({ ...change, sequence: list.lastSequence + index + 1 }));
  const replacedKeys = new Set(acceptedRecords.map(({ key }) => key));
  const records = [...list.records.filter(({ key }) => !replacedKeys.has(key)), ...acceptedRecords];
  return { ...list, records, lastSequence: list.lastSequence + acceptedRecords.length };
}

export function createFakeShareApi(limits = SHARE_LIMITS): FakeShareApi {
  const state = createStore<FakeServerState>(() => ({ condition: 'normal', delayMs: 0, lists: {} }));

  async function handleRequest<T>(handler: () => T): Promise<T> {
    const { condition, delayMs } = state.getState();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (condition === 'normal') return handler();
    if (condition !== 'lostResponse') throw new TransportError(condition);
    handler();
    throw new TransportError('unreachable');
  }

  function authorize({ shareId, token }: ShareAccess, needsOwner = false): [StoredList, StoredMember] {
    if (!tokenSchema.safeParse(token).success) throw new TransportError('unauthorized');
    const list = state.getState().lists[shareId];
    const member = list?.members.find((candidate) => candidate.token === token);
    if (!list || !member || (needsOwner && !member.isOwner)) throw new TransportError('forbidden');
    return [list, member];
  }

  function saveList(shareId: string, list: StoredList): void {
    state.setState(({ lists }) => ({ lists: { ...lists, [shareId]: list } }));
  }

  function addMember(shareId: string, list: StoredList): ShareAccess & { memberId: string } {
    if (list.members.length >= limits.membersPerList) throw new TransportError('tooManyMembers');
    const [id, token] = [createRandomText(ID_BYTES), createRandomText(TOKEN_BYTES)];
    const member = { id, token, isOwner: list.members.length === 0, profile: null };
    saveList(shareId, { ...list, members: [...list.members, member] });
    return { shareId, memberId: id, token };
  }

  function getPage(access: ShareAccess, cursor: number): ListPage {
    const [list, member] = authorize(access);
    if (cursor > list.lastSequence) throw new TransportError('cursorExpired');
    const page: ListPage['changes'] = [];
    let [pageEnd, pageBytes] = [cursor, 0];
    for (const { sequence, ...envelope } of list.records.filter((record) => record.sequence > cursor)) {
      if (page.length === limits.changesPerPage || pageBytes >= limits.pageBytes) break;
      page.push(envelope);
      [pageEnd, pageBytes] = [sequence, pageBytes + envelope.payload.length];
    }
    const members = list.members.map(({ token, ...visibleFields }) => visibleFields);
    const hasMore = pageEnd < list.lastSequence;
    return { changes: page, cursor: String(pageEnd), hasMore, memberId: member.id, members };
  }

  return {
    state,
    serverUrl: 'https://share.rondo.invalid',
    createList: () =>
      handleRequest(() => addMember(createRandomText(ID_BYTES), { lastSequence: 0, members: [], records: [] })),
    getList: (access, cursor) => handleRequest(() => getPage(access, Number(cursor))),
    postChanges: (access, changes) =>
      handleRequest(() => {
        const isTooLarge = JSON.stringify({ changes }).length > limits.bodyBytes;
        if (isTooLarge || !changesBodySchema.safeParse({ changes }).success) throw new TransportError('invalidRequest');
        const [list] = authorize(access);
        const updatedList = appendChanges(list, changes);
        const allowedBytes = Math.max(limits.listBytes, sumSizes(list.records));
        if (sumSizes(updatedList.records) > allowedBytes) throw new TransportError('listFull');
        saveList(access.shareId, updatedList);
      }),
    saveProfile: (access, profile) =>
      handleRequest(() => {
        if (!profileBodySchema.safeParse({ profile }).success) throw new TransportError('invalidRequest');
        const [list, caller] = authorize(access);
        const members = list.members.map((member) => (member === caller ? { ...member, profile } : member));
        saveList(access.shareId, { ...list, members });
      }),
    createInvitation: (access) => handleRequest(() => addMember(access.shareId, authorize(access, true)[0])),
    removeMember: (access, memberId) =>
      handleRequest(() => {
        const [list, caller] = authorize(access);
        if (caller.isOwner === (caller.id === memberId)) throw new TransportError('forbidden');
        saveList(access.shareId, { ...list, members: list.members.filter(({ id }) => id !== memberId) });
      }),
    deleteList: (access) =>
      handleRequest(() => {
        authorize(access, true);
        const { [access.shareId]: deletedList, ...lists } = state.getState().lists;
        state.setState({ lists });
      }),
  };
}
