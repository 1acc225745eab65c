import * as z from 'zod/mini';

import { attachmentSchema } from './attachment';
import { categorySchema } from './category';
import { listSchema } from './list';
import { recordVersionSchema } from './recordVersion';
import { completionSchema, reminderSchema } from './reminder';
import { templateSchema } from './template';

/** The schema of each table of user data. Imports and sync validate against these. */
export const RECORD_SCHEMAS = {
  lists: listSchema,
  categories: categorySchema,
  reminders: reminderSchema,
  completions: completionSchema,
  attachments: attachmentSchema,
  templates: templateSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;
export type RecordTypes = { [T in TableName]: z.infer<(typeof RECORD_SCHEMAS)[T]> };

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as [TableName, ...TableName[]];

/** The content-free trace of a deleted record. Identifiers are unique across tables. */
export const tombstoneSchema = z.extend(recordVersionSchema, { tableName: z.enum(TABLE_NAMES) });

export type Tombstone = z.infer<typeof tombstoneSchema>;

/** One committed write. `previous` is `null` for an insert and `next` is `null` for a deletion. */
export type RecordChange<T extends TableName = TableName> = {
  [Name in T]: { tableName: Name; id: string; previous: RecordTypes[Name] | null; next: RecordTypes[Name] | null };
}[T];
