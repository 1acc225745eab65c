import { recordRepositories, tombstoneRepository } from '../db/repositories';
import type { SqlSession } from '../db/session';
import type { Instant } from '../domain/localDate';
import type { RecordChange, RecordTypes, TableName, Tombstone } from '../domain/records';
import type { RecordVersion, Unversioned } from '../domain/recordVersion';
import type { AppState } from '../store/appStore';
import { indexById } from '../store/recordMaps';

export interface PendingWrite<T extends TableName = TableName> {
  id: string;
  /** `null` deletes the record. */
  record: Unversioned<RecordTypes[T]> | null;
  /** The version to store; absent for a local edit, which gets a new one. */
  version?: RecordVersion;
}

export interface WriteContext {
  session: SqlSession;
  state: AppState;
  now: Instant;
}

async function loadStoredRecords<T extends TableName>(
  { session, state }: WriteContext,
  tableName: T,
  ids: string[],
): Promise<ReadonlyMap<string, RecordTypes[T]>> {
  const name: TableName = tableName;
  const records =
    name === 'completions' ? indexById(await recordRepositories[name].listBy(session, 'id', ids)) : state[name];
  return records as ReadonlyMap<string, RecordTypes[T]>;
}

/** Writes `writes` to one table. A new version always exceeds the one that it replaces, whatever the clock says. */
export async function writeRecords<T extends TableName>(
  context: WriteContext,
  tableName: T,
  writes: PendingWrite<T>[],
): Promise<RecordChange<T>[]> {
  const { session, state, now } = context;
  const ids = writes.map(({ id }) => id);
  const storedRecords = await loadStoredRecords(context, tableName, ids);
  const newIds = ids.filter((id) => !storedRecords.has(id));
  const storedTombstones = indexById(await tombstoneRepository.listBy(session, 'id', newIds));

  const records: RecordTypes[T][] = [];
  const tombstones: Tombstone[] = [];
  const changes = writes.map(({ id, record, version }) => {
    const previous = storedRecords.get(id) ?? null;
    const lastUpdatedAt = (previous ?? storedTombstones.get(id))?.updatedAt ?? 0;
    const { updatedAt, deviceId } = version ?? {
      updatedAt: Math.max(now, lastUpdatedAt + 1),
      deviceId: state.settings.deviceId,
    };
    const next = record && ({ ...record, updatedAt, deviceId } as RecordTypes[T]);
    if (next) records.push(next);
    else tombstones.push({ id, tableName, updatedAt, deviceId });
    return { tableName, id, previous, next };
  });

  await recordRepositories[tableName].saveAll(session, records);
  await recordRepositories[tableName].deleteAll(
    session,
    tombstones.map(({ id }) => id),
  );
  await tombstoneRepository.deleteAll(session, [...storedTombstones.keys()]);
  await tombstoneRepository.saveAll(session, tombstones);
  return changes;
}
