import * as z from 'zod/mini';

import { getQueueStorageKey, runChannelTransaction } from './channels';
import type { Codec, Message } from './codec';
import type { AppContext } from '../commands/appContext';
import { channelRepository, entryRepository, listPendingEntries, loadEntries } from '../db/syncTables';
import { isBuiltInCategoryId } from '../domain/category';
import { compareVersions, encodeVersion, type Change } from '../domain/merge';
import type { Channel } from '../domain/sharing/channel';
import { envelopeSchema, getEnvelopeSize, SHARE_LIMITS, type Envelope } from '../domain/sharing/protocol';

/** Leaves room for the JSON syntax around the envelopes. */
const MAX_BATCH_BYTES = SHARE_LIMITS.bodyBytes - 32 * 1024;

const queueSchema = z.object({ format: z.literal(1), envelopes: z.array(envelopeSchema) });

/** The changes of the next upload. */
export interface Batch {
  changes: Change[];
  /** Lacks the changes that are too large to send. */
  envelopes: Envelope[];
}

/** A damaged queue reads as empty, because the pending entries can rebuild it. */
async function loadQueue({ services }: AppContext, channelId: string): Promise<Map<string, Envelope>> {
  const storedJson = await services.keyValueStore.getItem(getQueueStorageKey(channelId));
  if (storedJson === null) return new Map();
  try {
    return new Map(queueSchema.parse(JSON.parse(storedJson)).envelopes.map((envelope) => [envelope.key, envelope]));
  } catch (error) {
    services.logger.logError('loadQueue', error);
    return new Map();
  }
}

function createMessage({ store }: AppContext, { share }: Channel, change: Change): Message {
  const categoryId = share && change.tableName === 'reminders' ? change.record?.categoryId : null;
  if (!categoryId || isBuiltInCategoryId(categoryId)) return { change };
  return { change, category: store.getState().categories.get(categoryId) };
}

/** Writes the next pending changes to the queue as ciphertext. Envelopes that are still current are reused. */
export async function fillQueue(context: AppContext, channel: Channel, codec: Codec): Promise<Batch> {
  const entries = await context.database.runExclusive((session) =>
    listPendingEntries(session, channel.id, SHARE_LIMITS.changesPerRequest),
  );
  const queuedEnvelopes = await loadQueue(context, channel.id);
  const batch: Batch = { changes: [], envelopes: [] };
  let batchBytes = 0;
  for (const { change } of entries) {
    const queued = queuedEnvelopes.size > 0 ? queuedEnvelopes.get(codec.getEnvelopeKey(change.id)) : undefined;
    const isCurrent = queued?.version === encodeVersion(change);
    const envelope = isCurrent ? queued : await codec.sealMessage(createMessage(context, channel, change));
    if (envelope.payload.length <= SHARE_LIMITS.payloadBytes) {
      batchBytes += getEnvelopeSize(envelope);
      if (batchBytes > MAX_BATCH_BYTES) break;
      batch.envelopes.push(envelope);
    }
    batch.changes.push(change);
  }

  const { keyValueStore } = context.services;
  const storageKey = getQueueStorageKey(channel.id);
  if (batch.envelopes.length === 0) await keyValueStore.removeItem(storageKey);
  else await keyValueStore.setItem(storageKey, JSON.stringify({ format: 1, envelopes: batch.envelopes }));
  return batch;
}

/** Marks an uploaded batch as synced. An entry that changed during the upload stays pending. */
export async function acknowledgeBatch(context: AppContext, channelId: string, batch: Batch): Promise<void> {
  await runChannelTransaction(context, channelId, async ({ session }, channel) => {
    const recordIds = batch.changes.map(({ id }) => id);
    const entries = await loadEntries(session, channelId, recordIds);
    const syncedEntries = batch.changes.flatMap((change) => {
      const entry = entries.get(change.id);
      return entry && compareVersions(entry.change, change) === 0 ? { ...entry, status: 'synced' as const } : [];
    });
    await entryRepository.saveAll(session, syncedEntries);
    const rejectedCount = channel.rejectedCount + batch.changes.length - batch.envelopes.length;
    await channelRepository.saveAll(session, [{ ...channel, rejectedCount }]);
  });
  await context.services.keyValueStore.removeItem(getQueueStorageKey(channelId));
}
