import type { AppContext } from '../commands/appContext';
import { runTransaction, type Transaction } from '../commands/transaction';
import { channelRepository, countPendingEntries, deleteChannelRows } from '../db/syncTables';
import type { Channel } from '../domain/sharing/channel';
import type { ChannelState } from '../store/syncState';

export function getQueueStorageKey(channelId: string): string {
  return `syncQueue.${channelId}`;
}

export function getChannelState({ store }: AppContext, channelId: string): ChannelState | undefined {
  return store.getState().sync.channels.get(channelId);
}

/** `undefined` removes the channel from the store. */
function setChannelState({ store }: AppContext, channelId: string, channelState: ChannelState | undefined): void {
  const { sync } = store.getState();
  const channels = new Map(sync.channels);
  if (channelState) channels.set(channelId, channelState);
  else channels.delete(channelId);
  store.setState({ sync: { ...sync, channels } });
}

export function setChannelFailure(context: AppContext, channelId: string, failure: ChannelState['failure']): void {
  const channelState = getChannelState(context, channelId);
  if (channelState) setChannelState(context, channelId, { ...channelState, failure });
}

/** Copies one channel from the database into the store. */
export function publishChannel(context: AppContext, channelId: string): Promise<void> {
  return context.database.runExclusive(async (session) => {
    const [channel] = await channelRepository.listBy(session, 'id', [channelId]);
    const pendingCount = await countPendingEntries(session, channelId);
    const failure = getChannelState(context, channelId)?.failure ?? null;
    setChannelState(context, channelId, channel && { ...channel, pendingCount, failure });
  });
}

/** Reads the channels into the store, once per launch. */
export async function loadChannels(context: AppContext): Promise<void> {
  const { database, store } = context;
  if (store.getState().sync.isLoaded) return;
  for (const { id } of await database.runExclusive(channelRepository.listAll)) await publishChannel(context, id);
  store.setState(({ sync }) => ({ sync: { ...sync, isLoaded: true } }));
}

/** Runs `work` on the stored channel in one transaction. Does nothing when the channel has been removed. */
export async function runChannelTransaction(
  context: AppContext,
  channelId: string,
  work: (transaction: Transaction, channel: Channel) => Promise<void> | void,
): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const [channel] = await channelRepository.listBy(transaction.session, 'id', [channelId]);
    if (channel) await work(transaction, channel);
  });
  await publishChannel(context, channelId);
}

export function updateChannel(
  context: AppContext,
  channelId: string,
  getPatch: (channel: Channel) => Partial<Channel>,
): Promise<void> {
  return runChannelTransaction(context, channelId, ({ session }, channel) =>
    channelRepository.saveAll(session, [{ ...channel, ...getPatch(channel) }]),
  );
}

/** Removes the channel, its secrets and its queue. The writes of `work` commit with it and are never sent. */
export async function removeChannel(
  context: AppContext,
  channelId: string,
  work?: (transaction: Transaction) => Promise<void> | void,
): Promise<void> {
  await runTransaction(context, async (transaction) => {
    await deleteChannelRows(transaction.session, channelId);
    await work?.(transaction);
  });
  await publishChannel(context, channelId);
  await context.services.keyValueStore.removeItem(getQueueStorageKey(channelId));
}
