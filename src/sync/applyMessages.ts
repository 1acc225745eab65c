import type { Message } from './codec';
import { listAffectedReminderIds, toLocalRecord, touchesForeignRecord, type AnyRecord } from './scope';
import type { Transaction } from '../commands/transaction';
import { recordRepositories, tombstoneRepository } from '../db/repositories';
import { createEntry, entryRepository, listDeferredEntries, loadEntries, type SyncEntry } from '../db/syncTables';
import { isBuiltInCategoryId } from '../domain/category';
import { DEFAULT_LIST_ID } from '../domain/list';
import { compareVersions, mergeChanges, type Change } from '../domain/merge';
import type { Completion } from '../domain/reminder';
import type { Channel } from '../domain/sharing/channel';
import { indexById } from '../store/recordMaps';

/** The state of one merge. `entries` collects the entries to save, by record identifier. */
interface Merge {
  transaction: Transaction;
  channel: Channel;
  entries: Map<string, SyncEntry>;
}

function keepNewestChanges(changes: readonly Change[]): Map<string, Change> {
  const newestChanges = new Map<string, Change>();
  for (const change of changes) {
    const other = newestChanges.get(change.id);
    if (!other || compareVersions(change, other) > 0) newestChanges.set(change.id, change);
  }
  return newestChanges;
}

/** Returns the changes that beat their entries, together with the deferred changes of earlier merges. */
async function selectWinners({ transaction, channel, entries }: Merge, incoming: readonly Change[]): Promise<Change[]> {
  const deferredEntries = await listDeferredEntries(transaction.session, channel.id);
  const candidates = keepNewestChanges([...deferredEntries.map(({ change }) => change), ...incoming]);
  const storedEntries = await loadEntries(transaction.session, channel.id, [...candidates.keys()]);

  return [...candidates.values()].filter((change) => {
    const entry = storedEntries.get(change.id);
    if (!entry || entry.status === 'deferred') return true;
    if (entry.tableName !== change.tableName) return false;
    const order = compareVersions(change, entry.change);
    if (order > 0) return true;
    // The same version acknowledges an upload whose response was lost. An older one must be overwritten.
    const status = order === 0 ? 'synced' : 'pending';
    if (status !== entry.status) entries.set(change.id, { ...entry, status });
    return false;
  });
}

/** The local version only ever grows, because a later personal edit can have overtaken the shared version. */
function getLocalVersion(change: Change, stored: AnyRecord | undefined): Pick<AnyRecord, 'updatedAt' | 'deviceId'> {
  const { generation, updatedAt, deviceId } = change;
  const isNewer = !stored || compareVersions(change, { generation, ...stored }) > 0;
  return { updatedAt: isNewer ? updatedAt : stored.updatedAt + 1, deviceId };
}

function storeChange(merge: Merge, change: Change, status: SyncEntry['status'], stored?: AnyRecord): void {
  const { transaction, channel, entries } = merge;
  const { tableName, id } = change;
  const version = getLocalVersion(change, stored);
  const content = toLocalRecord(channel, change, transaction.state);
  const record = content && { ...content, ...version };
  // A member's tombstone for an unknown identifier could hide a built-in record.
  const isDeletable = id !== DEFAULT_LIST_ID && (stored !== undefined || !channel.share);
  if (record) transaction.importRecord(tableName, record);
  else if (isDeletable) transaction.importTombstone({ tableName, id, ...version });
  entries.set(id, createEntry(channel.id, change, status, record));
}

/** Keeps `change` for a later merge and leaves the local record alone. A tombstone leaves nothing to apply later. */
function deferChange({ channel, entries }: Merge, change: Change): void {
  entries.set(change.id, createEntry(channel.id, change, change.record ? 'deferred' : 'synced', null));
}

function deleteOrphanedAttachments({ state, deleteRecord }: Transaction, winners: readonly Change[]): void {
  const deletedIds = new Set(winners.filter(({ record }) => record === null).map(({ id }) => id));
  for (const { id, reminderId } of state.attachments.values()) {
    if (deletedIds.has(reminderId) && !deletedIds.has(id)) deleteRecord('attachments', id);
  }
}

/** A member can add the category of a shared reminder, but cannot change a category or bring a deleted one back. */
async function addMissingCategories(transaction: Transaction, messages: readonly Message[]): Promise<void> {
  const { session, state, saveRecord } = transaction;
  const missingCategories = indexById(
    messages.flatMap(({ change, category }) => {
      const isUsed = category && change.tableName === 'reminders' && change.record?.categoryId === category.id;
      return isUsed && !state.categories.has(category.id) && !isBuiltInCategoryId(category.id) ? category : [];
    }),
  );
  const tombstones = await tombstoneRepository.listBy(session, 'id', [...missingCategories.keys()]);
  for (const { id } of tombstones) missingCategories.delete(id);
  const sortOrder = Math.max(0, ...[...state.categories.values()].map((category) => category.sortOrder)) + 1;
  for (const category of missingCategories.values()) saveRecord('categories', { ...category, sortOrder });
}

async function mergeWinners(merge: Merge, winners: Change[], replacedHistory: Map<string, Completion>): Promise<void> {
  const { transaction, channel } = merge;
  const { session, state } = transaction;
  const reminderIds = [...new Set(winners.flatMap((change) => listAffectedReminderIds(change, replacedHistory)))];
  const storedReminders = new Map<string, Change<'reminders'>>();
  for (const { change } of (await loadEntries(session, channel.id, reminderIds)).values()) {
    if (change.tableName === 'reminders') storedReminders.set(change.id, change);
  }
  const storedHistory = await recordRepositories.completions.listBy(session, 'reminderId', reminderIds);
  const { deviceId } = state.settings;
  const { derivedChanges, orphanedEntryIds, deferredEntryIds } = mergeChanges({
    winners,
    storedReminders,
    storedHistory,
    deviceId,
  });

  for (const change of winners) {
    const records = change.tableName === 'completions' ? replacedHistory : state[change.tableName];
    if (deferredEntryIds.has(change.id)) deferChange(merge, change);
    else storeChange(merge, change, 'synced', records.get(change.id));
  }
  for (const change of derivedChanges) storeChange(merge, change, 'pending', state.reminders.get(change.id));
  for (const id of orphanedEntryIds) transaction.deleteRecord('completions', id);
  deleteOrphanedAttachments(transaction, winners);
}

/** Merges `messages` into the database. Local changes must have been staged in the same transaction. */
export async function applyMessages(
  transaction: Transaction,
  channel: Channel,
  messages: readonly Message[],
): Promise<void> {
  const { session, state } = transaction;
  const merge: Merge = { transaction, channel, entries: new Map() };
  const winners = await selectWinners(
    merge,
    messages.map(({ change }) => change),
  );
  const completionIds = winners.filter(({ tableName }) => tableName === 'completions').map(({ id }) => id);
  const replacedHistory = indexById(await recordRepositories.completions.listBy(session, 'id', completionIds));

  // A reminder that moves between two shared lists can arrive in the new one before it has left the old one.
  const applicableWinners = winners.filter((change) => {
    if (!touchesForeignRecord(channel, change, state, replacedHistory)) return true;
    deferChange(merge, change);
    return false;
  });
  await mergeWinners(merge, applicableWinners, replacedHistory);
  await addMissingCategories(transaction, messages);
  await entryRepository.saveAll(session, [...merge.entries.values()]);
}
