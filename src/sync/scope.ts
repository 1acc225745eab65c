// iCloud carries every record whole. A shared list carries the shared fields of its own records only.
import { isDeepEqual } from '../domain/difference';
import type { Change } from '../domain/merge';
import type { RecordTypes, TableName } from '../domain/records';
import type { Completion } from '../domain/reminder';
import type { Channel } from '../domain/sharing/channel';
import {
  toComparableReminder,
  toLocalList,
  toLocalReminder,
  toSharedList,
  toSharedReminder,
} from '../domain/sharing/sharedFields';
import type { AppState } from '../store/appStore';

export type AnyRecord = RecordTypes[TableName];

/** Removes from a local change what must not leave the device through `channel`. */
export function toOutgoingChange({ share }: Channel, change: Change): Change {
  if (!share || !change.record) return change;
  if (change.tableName === 'reminders') return { ...change, record: toSharedReminder(change.record) };
  if (change.tableName === 'lists') return { ...change, record: toSharedList(change.record) };
  return change;
}

function getComparableContent({ share }: Channel, change: Change): object | null {
  if (!change.record) return null;
  const record = share && change.tableName === 'reminders' ? toComparableReminder(change.record) : change.record;
  return { ...record, updatedAt: 0, deviceId: '' };
}

export function hasSameContent(channel: Channel, first: Change, second: Change): boolean {
  return isDeepEqual(getComparableContent(channel, first), getComparableContent(channel, second));
}

/** Returns the record to store for an incoming change. */
export function toLocalRecord({ share }: Channel, change: Change, state: AppState): AnyRecord | null {
  if (!share || !change.record) return change.record;
  if (change.tableName === 'reminders') return toLocalReminder(change.record, state.reminders.get(change.id));
  if (change.tableName === 'lists') return toLocalList(change.record, state.lists.get(change.id) ?? change.record);
  return change.record;
}

/** Checks what a change claims about itself. A member can write this list, its reminders and their history. */
export function isAllowedChange({ share }: Channel, change: Change): boolean {
  if (!share) return true;
  if (change.tableName === 'lists') return change.id === share.listId && change.record !== null;
  if (change.tableName === 'reminders') return change.record === null || change.record.listId === share.listId;
  return change.tableName === 'completions';
}

/** Returns the reminders that storing `change` would affect. */
export function listAffectedReminderIds(change: Change, storedHistory: ReadonlyMap<string, Completion>): string[] {
  if (change.tableName === 'reminders') return [change.id];
  if (change.tableName !== 'completions') return [];
  return [change.record?.reminderId, storedHistory.get(change.id)?.reminderId].filter((id) => id !== undefined);
}

/** Checks a change against local data: it must not touch a record that this device keeps outside the shared list. */
export function touchesForeignRecord(
  { share }: Channel,
  change: Change,
  state: AppState,
  storedHistory: ReadonlyMap<string, Completion>,
): boolean {
  if (!share || change.tableName === 'lists') return false;
  const isIdInUse = [state.lists, state.categories, state.templates, state.attachments].some((records) =>
    records.has(change.id),
  );
  const isInOtherList = (reminderId: string): boolean =>
    (state.reminders.get(reminderId)?.listId ?? share.listId) !== share.listId;
  return isIdInUse || listAffectedReminderIds(change, storedHistory).some(isInOtherList);
}
