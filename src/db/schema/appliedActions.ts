import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The identifiers of queued actions that were applied, so that a second delivery changes nothing. */
export const appliedActions = sqliteTable('appliedActions', {
  id: text().primaryKey(),
  appliedAt: integer().notNull(),
});
