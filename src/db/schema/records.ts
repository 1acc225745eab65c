import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ATTACHMENT_KINDS } from '../../domain/attachment';
import type { Person } from '../../domain/birthday';
import type { CategoryIcon } from '../../domain/category';
import type { Contract } from '../../domain/contract';
import { LABEL_COLORS } from '../../domain/list';
import { TABLE_NAMES } from '../../domain/records';
import { COMPLETION_KINDS, REMINDER_KINDS, REMINDER_STATES } from '../../domain/reminder';
import type { Schedule, SchedulePattern } from '../../domain/schedule';

// The tables have no foreign keys, because sync can deliver a record before the one that it refers to.

const versionColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  deviceId: text().notNull(),
};

export const lists = sqliteTable('lists', {
  ...versionColumns,
  name: text(),
  color: text({ enum: LABEL_COLORS }).notNull(),
  sortOrder: real().notNull(),
  shareId: text(),
  ownerIsMe: integer({ mode: 'boolean' }).notNull(),
  memberName: text(),
});

export const categories = sqliteTable('categories', {
  ...versionColumns,
  name: text(),
  icon: text().$type<CategoryIcon>().notNull(),
  color: text({ enum: LABEL_COLORS }).notNull(),
  sortOrder: real().notNull(),
});

export const reminders = sqliteTable('reminders', {
  ...versionColumns,
  kind: text({ enum: REMINDER_KINDS }).notNull(),
  state: text({ enum: REMINDER_STATES }).notNull(),
  title: text().notNull(),
  notes: text().notNull(),
  listId: text().notNull(),
  categoryId: text(),
  schedule: text({ mode: 'json' }).$type<Schedule>().notNull(),
  nextDue: text().notNull(),
  movedFrom: text(),
  snoozedUntil: text(),
  notifyTime: text().notNull(),
  leadDays: integer().notNull(),
  urgent: integer({ mode: 'boolean' }).notNull(),
  nagMinutes: integer(),
  lastDoneOn: text(),
  lastRecordedAt: integer().notNull(),
  createdAt: integer().notNull(),
  trashedAt: integer(),
  person: text({ mode: 'json' }).$type<Person>(),
  contract: text({ mode: 'json' }).$type<Contract>(),
});

export const completions = sqliteTable(
  'completions',
  {
    ...versionColumns,
    reminderId: text().notNull(),
    kind: text({ enum: COMPLETION_KINDS }).notNull(),
    doneOn: text().notNull(),
    dueOn: text(),
    recordedAt: integer().notNull(),
    actorName: text(),
  },
  (table) => [index('completionsByReminder').on(table.reminderId)],
);

export const attachments = sqliteTable('attachments', {
  ...versionColumns,
  reminderId: text().notNull(),
  kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
  fileName: text().notNull(),
  sizeBytes: integer().notNull(),
  createdAt: integer().notNull(),
});

export const templates = sqliteTable('templates', {
  ...versionColumns,
  title: text().notNull(),
  notes: text().notNull(),
  categoryId: text(),
  pattern: text({ mode: 'json' }).$type<SchedulePattern>().notNull(),
  notifyTime: text().notNull(),
  leadDays: integer().notNull(),
});

export const tombstones = sqliteTable('tombstones', {
  ...versionColumns,
  tableName: text({ enum: TABLE_NAMES }).notNull(),
});
