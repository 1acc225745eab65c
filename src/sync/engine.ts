import { Mutex } from 'async-mutex';

import { applyMessages } from './applyMessages';
import { getChannelState, removeChannel, runChannelTransaction, setChannelFailure, updateChannel } from './channels';
import { openCloudTransport } from './cloudTransport';
import type { Codec, Message } from './codec';
import { acknowledgeBatch, fillQueue } from './queue';
import { isAllowedChange } from './scope';
import { createShareTransport } from './shareTransport';
import { stageChanges } from './stageChanges';
import type { Transport } from './transport';
import type { AppContext } from '../commands/appContext';
import type { Transaction } from '../commands/transaction';
import { channelRepository, markEntriesPending } from '../db/syncTables';
import type { Channel } from '../domain/sharing/channel';
import type { Envelope } from '../domain/sharing/protocol';
import { isAccessDenied, TransportError } from '../domain/sharing/transportError';

/** A pull first commits at this many changes. Each commit scans the tables, so the size doubles to keep a pull linear. */
const FIRST_COMMIT_SIZE = 5_000;

const mutexesByContext = new WeakMap<AppContext, Map<string, Mutex>>();

/** Runs `work` while no other network operation of the channel runs. */
export function runWithChannelLock<T>(context: AppContext, channelId: string, work: () => Promise<T>): Promise<T> {
  const mutexes = mutexesByContext.get(context) ?? new Map<string, Mutex>();
  const mutex = mutexes.get(channelId) ?? new Mutex();
  mutexesByContext.set(context, mutexes.set(channelId, mutex));
  return mutex.runExclusive(work);
}

/** Staging without the list would send a tombstone for each of its reminders. */
function hasLostList({ state }: Transaction, { share }: Channel): boolean {
  return share !== null && !state.lists.has(share.listId);
}

/** iCloud can deliver a version of the list from a device that did not know of the share yet. */
function restoreShareFields({ state, saveRecord }: Transaction, { id, share }: Channel): void {
  const list = share && state.lists.get(share.listId);
  if (!list || list.shareId === id) return;
  saveRecord('lists', { ...list, shareId: id, ownerIsMe: share.isOwner, memberName: share.memberName });
}

/** Records the local changes of a channel as pending. Needs no network. */
export async function stageChannel(context: AppContext, channelId: string): Promise<void> {
  let isListLost = false;
  await runChannelTransaction(context, channelId, async (transaction, channel) => {
    isListLost = hasLostList(transaction, channel);
    if (isListLost) return;
    restoreShareFields(transaction, channel);
    await stageChanges(transaction, channel);
  });
  if (isListLost) await removeChannel(context, channelId);
}

/** Returns the valid messages of `envelopes` and logs the others. */
export async function openEnvelopes(
  { services }: AppContext,
  codec: Codec,
  envelopes: readonly Envelope[],
): Promise<Message[]> {
  const results = await Promise.allSettled(envelopes.map(codec.openMessage));
  return results.flatMap((result) => {
    if (result.status === 'fulfilled') return result.value;
    services.logger.logError('openEnvelope', result.reason);
    return [];
  });
}

interface PulledChanges {
  messages: Message[];
  envelopeCount: number;
  cursor: string | null;
}

/** The cursor commits together with the changes before it. */
function commitPull(context: AppContext, channelId: string, pulled: PulledChanges): Promise<void> {
  return runChannelTransaction(context, channelId, async (transaction, channel) => {
    if (hasLostList(transaction, channel)) return;
    const messages = pulled.messages.filter(({ change }) => isAllowedChange(channel, change));
    await stageChanges(transaction, channel);
    await applyMessages(transaction, channel, messages);
    const rejectedCount = channel.rejectedCount + pulled.envelopeCount - messages.length;
    await channelRepository.saveAll(transaction.session, [{ ...channel, cursor: pulled.cursor, rejectedCount }]);
  });
}

async function pullChanges(context: AppContext, channelId: string, transport: Transport): Promise<void> {
  const cursor = getChannelState(context, channelId)?.cursor ?? null;
  let pulled: PulledChanges = { messages: [], envelopeCount: 0, cursor };
  let commitSize = FIRST_COMMIT_SIZE;
  for (let hasMore = true; hasMore;) {
    const page = await transport.pullChanges(pulled.cursor);
    if (page.hasMore && page.cursor === pulled.cursor) throw new TransportError('serverError');
    hasMore = page.hasMore;
    pulled.messages.push(...(await openEnvelopes(context, transport.codec, page.changes)));
    pulled.envelopeCount += page.changes.length;
    pulled.cursor = page.cursor;
    if (hasMore && pulled.envelopeCount < commitSize) continue;
    await commitPull(context, channelId, pulled);
    commitSize *= 2;
    pulled = { messages: [], envelopeCount: 0, cursor: page.cursor };
  }
}

/** The remote copy has lost its log, for example in a restore, so everything is exchanged again. */
function restartChannel(context: AppContext, channelId: string): Promise<void> {
  return runChannelTransaction(context, channelId, async ({ session }, channel) => {
    await markEntriesPending(session, channelId);
    await channelRepository.saveAll(session, [{ ...channel, cursor: null, rejectedCount: 0 }]);
  });
}

async function pushChanges(context: AppContext, channel: Channel, transport: Transport): Promise<void> {
  while (getChannelState(context, channel.id)?.pendingCount) {
    const batch = await fillQueue(context, channel, transport.codec);
    if (batch.envelopes.length > 0) await transport.pushChanges(batch.envelopes);
    await acknowledgeBatch(context, channel.id, batch);
  }
}

async function exchangeChanges(context: AppContext, channel: Channel): Promise<void> {
  const { id, share } = channel;
  const shareTransport = share && createShareTransport(context, id, share);
  try {
    if (!(await context.services.network.isOnline())) throw new TransportError('offline');
    const transport = shareTransport ?? (await openCloudTransport(context, channel));
    await pullChanges(context, id, transport).catch(async (error: unknown) => {
      if (!(error instanceof TransportError && error.code === 'cursorExpired')) throw error;
      await restartChannel(context, id);
      await pullChanges(context, id, transport);
    });
    await pushChanges(context, channel, transport);
  } catch (error) {
    await stageChannel(context, id);
    if (shareTransport) await fillQueue(context, channel, shareTransport.codec);
    throw error;
  }
}

async function recordFailure(context: AppContext, channelId: string, error: unknown): Promise<void> {
  const isExpected = error instanceof TransportError;
  if (!isExpected) context.services.logger.logError('syncChannel', error);
  const { code, retryAfterMs } = isExpected ? error : new TransportError('serverError');
  const count = (getChannelState(context, channelId)?.failure?.count ?? 0) + 1;
  setChannelFailure(context, channelId, { code, count, retryAfterMs });
  if (!isAccessDenied(code)) return;
  await updateChannel(context, channelId, ({ deniedCount }) => ({ deniedCount: deniedCount + 1 }));
}

/** Pulls, merges and pushes. A transport failure is recorded in the channel's state and is not thrown. */
export function syncChannel(context: AppContext, channelId: string): Promise<void> {
  return runWithChannelLock(context, channelId, async () => {
    const channel = getChannelState(context, channelId);
    if (!channel) return;
    try {
      await exchangeChanges(context, channel);
    } catch (error) {
      return recordFailure(context, channelId, error);
    }
    await updateChannel(context, channelId, () => ({ lastSyncedAt: context.services.clock.getNow(), deniedCount: 0 }));
    setChannelFailure(context, channelId, null);
  });
}

/** Reads the whole remote copy again, for example after an update that can read the rejected changes. */
export async function resyncChannel(context: AppContext, channelId: string): Promise<void> {
  await runWithChannelLock(context, channelId, () => restartChannel(context, channelId));
  await syncChannel(context, channelId);
}

/** Clears the report of rejected changes. */
export function dismissRejections(context: AppContext, channelId: string): Promise<void> {
  return updateChannel(context, channelId, () => ({ rejectedCount: 0 }));
}
