import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The calendar event that this device wrote for a reminder. */
export const calendarEvents = sqliteTable('calendarEvents', {
  reminderId: text().primaryKey(),
  calendarId: text().notNull(),
  eventId: text().notNull(),
  /** The title and date that were last written. */
  title: text().notNull(),
  date: text().notNull(),
});
