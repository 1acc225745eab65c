import { hasSameContent, toOutgoingChange, type AnyRecord } from './scope';
import type { Transaction } from '../commands/transaction';
import { recordRepositories } from '../db/repositories';
import { createEntry, entryRepository, listDifferences, loadEntries, type SyncEntry } from '../db/syncTables';
import { DEVICE_ID_PATTERN, type Change, type ChangeVersion } from '../domain/merge';
import type { Channel } from '../domain/sharing/channel';
import { indexById } from '../store/recordMaps';

function computeVersion({ state, now }: Transaction, record: AnyRecord | null, previous?: Change): ChangeVersion {
  const wasPresent = previous ? previous.record !== null : true;
  const generation = (previous?.generation ?? 1) + Number(wasPresent !== (record !== null));
  const minimumUpdatedAt = (previous?.updatedAt ?? -1) + 1;
  if (record && record.updatedAt >= minimumUpdatedAt && DEVICE_ID_PATTERN.test(record.deviceId)) {
    return { generation, updatedAt: record.updatedAt, deviceId: record.deviceId };
  }
  const updatedAt = Math.max(record?.updatedAt ?? now, minimumUpdatedAt);
  return { generation, updatedAt, deviceId: state.settings.deviceId };
}

/** Turns every local difference into a pending entry. An edit of personal fields alone keeps the shared version. */
export async function stageChanges(transaction: Transaction, channel: Channel): Promise<void> {
  const { session, state } = transaction;
  const differences = await listDifferences(session, channel);
  const ids = differences.map(({ id }) => id);
  const entries = await loadEntries(session, channel.id, ids);
  const history = indexById(await recordRepositories.completions.listBy(session, 'id', ids));

  const stagedEntries = differences.map(({ tableName, id, isRemoved }): SyncEntry => {
    const records = tableName === 'completions' ? history : state[tableName];
    const record = isRemoved ? null : (records.get(id) ?? null);
    const entry = entries.get(id);
    const version = computeVersion(transaction, record, entry?.change);
    const change = toOutgoingChange(channel, { tableName, id, ...version, record } as Change);
    if (!entry || !hasSameContent(channel, change, entry.change)) {
      return createEntry(channel.id, change, 'pending', record);
    }
    return createEntry(channel.id, entry.change, entry.status === 'pending' ? 'pending' : 'synced', record);
  });
  await entryRepository.saveAll(session, stagedEntries);
}
