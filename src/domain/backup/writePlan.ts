import { isDeepEqual } from '../difference';
import { DEFAULT_LIST_ID } from '../list';
import { TABLE_NAMES, type RecordTypes, type TableName } from '../records';
import type { RecordVersion } from '../recordVersion';
import { collectIds, collectSharedIds, extractPrivateRecords } from './sharedLists';
import type { RecordSet, Snapshot } from './snapshot';

export interface TableRecord {
  tableName: TableName;
  record: RecordTypes[TableName];
}

export interface WritePlan {
  writes: TableRecord[];
  deletions: TableRecord[];
  /** Maps an identifier in the snapshot to that of its private copy. */
  copyIds: ReadonlyMap<string, string>;
}

function listTableRecords(records: RecordSet): TableRecord[] {
  return TABLE_NAMES.flatMap((tableName) => records[tableName].map((record) => ({ tableName, record })));
}

function indexRecords(tableRecords: TableRecord[]): Map<string, RecordVersion> {
  return new Map(tableRecords.map(({ record }) => [record.id, record]));
}

function hasSameContent(first: RecordVersion, second: RecordVersion | undefined): boolean {
  return isDeepEqual({ ...first, updatedAt: second?.updatedAt, deviceId: second?.deviceId }, second);
}

/** Makes the private data equal to `snapshot`. Shared lists stay as they are, and so does what their reminders use. */
export function planRestore(current: RecordSet, snapshot: Snapshot): WritePlan {
  const { records, copyIds } = extractPrivateRecords(current, snapshot);
  const currentRecords = listTableRecords(current);
  const currentById = indexRecords(currentRecords);
  const restoredRecords = listTableRecords(records);

  const sharedIds = collectSharedIds(current, snapshot);
  const keptIds = new Set([
    DEFAULT_LIST_ID,
    ...sharedIds,
    ...current.reminders
      .filter(({ id }) => sharedIds.has(id))
      .flatMap(({ listId, categoryId }) => [listId, categoryId]),
    ...restoredRecords.map(({ record }) => record.id),
  ]);

  return {
    copyIds,
    writes: restoredRecords.filter(({ record }) => !hasSameContent(record, currentById.get(record.id))),
    deletions: currentRecords.filter(({ record }) => !keptIds.has(record.id)),
  };
}

/** Adds `snapshot` to `current`. Of a record that both have, the newer version stays. */
export function planImport(current: RecordSet, snapshot: Snapshot): WritePlan {
  const { records, copyIds } = extractPrivateRecords(current, snapshot);
  const currentById = indexRecords(listTableRecords(current));

  // A built-in category that the snapshot lacks was deleted there. It goes unless it was edited or is used here.
  const keptCategoryIds = new Set([
    ...collectIds(records.categories),
    ...[...current.reminders, ...current.templates].map(({ categoryId }) => categoryId),
  ]);
  const deletedBuiltIns = current.categories.filter(({ id, updatedAt }) => updatedAt === 0 && !keptCategoryIds.has(id));

  return {
    copyIds,
    writes: listTableRecords(records).filter(
      ({ record }) => record.updatedAt > (currentById.get(record.id)?.updatedAt ?? -Infinity),
    ),
    deletions: deletedBuiltIns.map((record) => ({ tableName: 'categories', record })),
  };
}
