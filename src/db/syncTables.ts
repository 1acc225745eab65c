import { and, count, eq } from 'drizzle-orm';

import { createRepository } from './repository';
import { syncChannels, syncEntries } from './schema/sync';
import type { SqlSession } from './session';
import type { Change } from '../domain/merge';
import { TABLE_NAMES, type TableName } from '../domain/records';
import type { RecordVersion } from '../domain/recordVersion';
import type { Channel } from '../domain/sharing/channel';

export type SyncEntry = typeof syncEntries.$inferSelect;

export const channelRepository = createRepository(syncChannels);
export const entryRepository = createRepository(syncEntries);

/** Tombstones go first, which frees space. Reminders go last, so that none arrives before the history it includes. */
function getUploadOrder({ tableName, record }: Change): number {
  if (record === null) return 0;
  return tableName === 'reminders' ? 2 : 1;
}

export function createEntry(
  channelId: string,
  change: Change,
  status: SyncEntry['status'],
  localRecord: RecordVersion | null,
): SyncEntry {
  const { tableName, id: recordId } = change;
  const localVersion = localRecord && `${localRecord.updatedAt}:${localRecord.deviceId}`;
  const uploadOrder = getUploadOrder(change);
  return { id: `${channelId}/${recordId}`, channelId, tableName, recordId, status, localVersion, uploadOrder, change };
}

/** Returns the entries of `recordIds` by record identifier. */
export async function loadEntries(
  session: SqlSession,
  channelId: string,
  recordIds: readonly string[],
): Promise<Map<string, SyncEntry>> {
  const entryIds = recordIds.map((recordId) => `${channelId}/${recordId}`);
  return new Map((await entryRepository.listBy(session, 'id', entryIds)).map((entry) => [entry.recordId, entry]));
}

function hasStatus(channelId: string, status: SyncEntry['status']): ReturnType<typeof and> {
  return and(eq(syncEntries.channelId, channelId), eq(syncEntries.status, status));
}

export function listPendingEntries({ orm }: SqlSession, channelId: string, limit: number): Promise<SyncEntry[]> {
  return orm
    .select()
    .from(syncEntries)
    .where(hasStatus(channelId, 'pending'))
    .orderBy(syncEntries.uploadOrder)
    .limit(limit);
}

export function listDeferredEntries({ orm }: SqlSession, channelId: string): Promise<SyncEntry[]> {
  return orm.select().from(syncEntries).where(hasStatus(channelId, 'deferred'));
}

export async function countPendingEntries({ orm }: SqlSession, channelId: string): Promise<number> {
  const [row] = await orm.select({ entryCount: count() }).from(syncEntries).where(hasStatus(channelId, 'pending'));
  return row?.entryCount ?? 0;
}

export async function markEntriesPending({ orm }: SqlSession, channelId: string): Promise<void> {
  await orm.update(syncEntries).set({ status: 'pending' }).where(hasStatus(channelId, 'synced'));
}

export async function deleteChannelRows(session: SqlSession, channelId: string): Promise<void> {
  await session.orm.delete(syncEntries).where(eq(syncEntries.channelId, channelId));
  await channelRepository.deleteAll(session, [channelId]);
}

/** SQL conditions on `record`, a row of the table. */
interface ScopeConditions {
  /** The row belongs to the channel. */
  includes: string;
  /** The row stays in the channel once it is there. */
  retains: string;
}

const LIST_ID = '(SELECT listId FROM scope)';

const SHARE_CONDITIONS: Partial<Record<TableName, ScopeConditions>> = {
  lists: { includes: `record.id = ${LIST_ID}`, retains: 'TRUE' },
  reminders: { includes: `record.listId = ${LIST_ID}`, retains: `record.listId = ${LIST_ID}` },
  completions: {
    includes: `record.reminderId IN (SELECT id FROM reminders WHERE listId = ${LIST_ID})`,
    // History can arrive before its reminder.
    retains: `NOT EXISTS (SELECT 1 FROM reminders WHERE id = record.reminderId AND listId <> ${LIST_ID})`,
  },
};

function buildTableQueries(tableName: TableName, { includes, retains }: ScopeConditions): string[] {
  return [
    `SELECT '${tableName}' AS tableName, record.id AS id, FALSE AS isRemoved FROM ${tableName} record
      LEFT JOIN syncEntries entry ON entry.channelId = (SELECT channelId FROM scope)
        AND entry.tableName = '${tableName}' AND entry.recordId = record.id
      WHERE ${includes} AND entry.localVersion IS NOT record.updatedAt || ':' || record.deviceId`,
    `SELECT tableName, recordId, TRUE FROM syncEntries entry
      WHERE channelId = (SELECT channelId FROM scope) AND tableName = '${tableName}' AND localVersion IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM ${tableName} record WHERE record.id = entry.recordId AND ${retains})`,
  ];
}

function buildDifferenceSql(queries: string[]): string {
  return `WITH scope (channelId, listId) AS (VALUES (?, ?))
    SELECT json_group_array(json_array(tableName, id, isRemoved)) FROM (${queries.join(' UNION ALL ')})`;
}

const SHARE_DIFFERENCE_SQL = buildDifferenceSql(
  Object.entries(SHARE_CONDITIONS).flatMap(([name, conditions]) => buildTableQueries(name as TableName, conditions)),
);

const CLOUD_DIFFERENCE_SQL = buildDifferenceSql([
  ...TABLE_NAMES.flatMap((tableName) => buildTableQueries(tableName, { includes: 'TRUE', retains: 'TRUE' })),
  // A deleted built-in category, or a deletion from before sync was turned on.
  `SELECT record.tableName, record.id, TRUE FROM tombstones record
    WHERE NOT EXISTS (SELECT 1 FROM syncEntries WHERE id = (SELECT channelId FROM scope) || '/' || record.id)`,
]);

export interface RecordDifference {
  tableName: TableName;
  id: string;
  /** The record was deleted or has left the shared list. */
  isRemoved: boolean;
}

/** Lists the local records that differ from their entries in `channel`. */
export async function listDifferences({ connection }: SqlSession, channel: Channel): Promise<RecordDifference[]> {
  const differenceSql = channel.share ? SHARE_DIFFERENCE_SQL : CLOUD_DIFFERENCE_SQL;
  const [row] = await connection.executeQuery(differenceSql, [channel.id, channel.share?.listId ?? null]);
  const rows = JSON.parse(String(row?.[0])) as [TableName, string, number][];
  return rows.map(([tableName, id, isRemoved]) => ({ tableName, id, isRemoved: isRemoved === 1 }));
}
