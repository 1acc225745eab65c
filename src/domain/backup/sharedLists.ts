import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { RecordSet, Snapshot } from './snapshot';

const COPY_ID_LENGTH = 32;

export function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}

/** Identifiers are unique across tables, so one set serves all. */
function collectListContentIds(listIds: ReadonlySet<string>, recordSets: readonly RecordSet[]): Set<string> {
  const reminders = recordSets.flatMap((records) => records.reminders);
  const reminderIds = collectIds(reminders.filter(({ listId }) => listIds.has(listId)));
  const children = recordSets.flatMap(({ completions, attachments }) => [...completions, ...attachments]);
  const childIds = collectIds(children.filter(({ reminderId }) => reminderIds.has(reminderId)));
  return new Set([...listIds, ...reminderIds, ...childIds]);
}

/** The lists that are shared now, and every record that is in one of them now or was in `snapshot`. */
export function collectSharedIds(current: RecordSet, snapshot: Snapshot): Set<string> {
  const sharedListIds = collectIds(current.lists.filter(({ shareId }) => shareId !== null));
  return collectListContentIds(sharedListIds, [current, snapshot.records]);
}

export interface PrivateRecords {
  records: RecordSet;
  /** Maps an identifier in the snapshot to that of its private copy. */
  copyIds: ReadonlyMap<string, string>;
}

/**
 * Returns the records of `snapshot` that may be written to a device that holds `current`, all of them private.
 * A shared list that the device no longer has gets new identifiers, so that joining it again collides with nothing.
 * They are derived and not random, so that importing one file twice gives one copy.
 */
export function extractPrivateRecords(current: RecordSet, snapshot: Snapshot): PrivateRecords {
  const { records, deviceId } = snapshot;
  const sharedIds = collectSharedIds(current, snapshot);
  const currentListIds = collectIds(current.lists);
  const departedLists = records.lists.filter(({ id, shareId }) => shareId !== null && !currentListIds.has(id));
  const copyIds = new Map<string, string>();
  for (const id of collectListContentIds(collectIds(departedLists), [records])) {
    copyIds.set(id, bytesToHex(sha256(utf8ToBytes(`${deviceId}/${id}`))).slice(0, COPY_ID_LENGTH));
  }

  const resolveId = (id: string): string => copyIds.get(id) ?? id;
  const selectPrivate = <T extends { id: string }>(table: T[]): T[] =>
    table.filter(({ id }) => !sharedIds.has(id)).map((record) => ({ ...record, id: resolveId(record.id) }));
  const resolveReminder = <T extends { reminderId: string }>(record: T): T => ({
    ...record,
    reminderId: resolveId(record.reminderId),
  });

  return {
    copyIds,
    records: {
      ...records,
      lists: selectPrivate(records.lists).map((list) =>
        list.shareId === null ? list : { ...list, shareId: null, ownerIsMe: true, memberName: null },
      ),
      reminders: selectPrivate(records.reminders).map((record) => ({ ...record, listId: resolveId(record.listId) })),
      completions: selectPrivate(records.completions).map(resolveReminder),
      attachments: selectPrivate(records.attachments).map(resolveReminder),
    },
  };
}
