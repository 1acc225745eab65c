import type { RecordChange, RecordTypes, TableName } from '../domain/records';

/** History is the one table that is not held in memory; screens load it per reminder. */
export type CachedTableName = Exclude<TableName, 'completions'>;

export type RecordMaps = { [T in CachedTableName]: ReadonlyMap<string, RecordTypes[T]> };

export function indexById<T extends { id: string }>(records: Iterable<T>): Map<string, T> {
  const map = new Map<string, T>();
  for (const record of records) map.set(record.id, record);
  return map;
}

/** Returns copies of the maps that `changes` affect. Unchanged records keep their identity. */
export function applyRecordChanges(maps: RecordMaps, changes: readonly RecordChange[]): Partial<RecordMaps> {
  const changedMaps: Partial<Record<CachedTableName, Map<string, unknown>>> = {};
  for (const { tableName, id, next } of changes) {
    if (tableName === 'completions') continue;
    const map = (changedMaps[tableName] ??= new Map<string, unknown>(maps[tableName]));
    if (next) map.set(id, next);
    else map.delete(id);
  }
  return changedMaps as Partial<RecordMaps>;
}
