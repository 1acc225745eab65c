import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Change } from '../../domain/merge';
import type { Share } from '../../domain/sharing/channel';

export const syncChannels = sqliteTable('syncChannels', {
  id: text().primaryKey(),
  share: text({ mode: 'json' }).$type<Share>(),
  cloudKeyId: text(),
  cursor: text(),
  lastSyncedAt: integer(),
  rejectedCount: integer().notNull(),
  deniedCount: integer().notNull(),
});

/**
 * The newest change that a channel knows for each record. Local edits are found by comparing the record tables with
 * this one, so an ordinary write does no work for sync and a crash after it loses nothing.
 */
export const syncEntries = sqliteTable(
  'syncEntries',
  {
    /** `<channelId>/<recordId>` */
    id: text().primaryKey(),
    channelId: text().notNull(),
    tableName: text().notNull(),
    recordId: text().notNull(),
    /** `pending` awaits upload. `deferred` cannot be applied yet: its reminder is deleted or in another list. */
    status: text({ enum: ['synced', 'pending', 'deferred'] }).notNull(),
    /** `<updatedAt>:<deviceId>` of the local record that `change` reflects; `null` when there is none. */
    localVersion: text(),
    /** Pending entries are uploaded in ascending order of this value. */
    uploadOrder: integer().notNull(),
    change: text({ mode: 'json' }).$type<Change>().notNull(),
  },
  (table) => [
    index('syncEntriesByStatus').on(table.channelId, table.status, table.uploadOrder),
    // Covers the comparison with the record tables, which then reads no `change`.
    index('syncEntriesByRecord').on(table.channelId, table.tableName, table.recordId, table.localVersion),
  ],
);
