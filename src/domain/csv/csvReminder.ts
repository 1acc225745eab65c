import * as z from 'zod/mini';

import { personSchema } from '../birthday';
import type { Instant, LocalDate } from '../localDate';
import type { Unversioned } from '../recordVersion';
import { buildReminder, DEFAULT_NOTIFY_TIME, getDueDate, reminderSchema, type Reminder } from '../reminder';
import { normalizeSchedule, scheduleSchema } from '../schedule';

const { title, notes, nextDue, notifyTime, leadDays, urgent, nagMinutes, movedFrom, snoozedUntil } =
  reminderSchema.shape;

/** One reminder as a row. Each property is a column; `list` and `category` are names, empty for the default. */
export const csvReminderSchema = z.object({
  title,
  list: z.string(),
  category: z.string(),
  nextDue,
  ...scheduleSchema.shape,
  notifyTime,
  notes,
  kind: z.enum(['task', 'birthday']),
  state: z.enum(['active', 'paused', 'archived']),
  leadDays,
  urgent,
  nagMinutes,
  movedFrom,
  snoozedUntil,
  birthDate: z.optional(personSchema.shape.birthDate),
  yearKnown: personSchema.shape.yearKnown,
  giftLeadDays: personSchema.shape.giftLeadDays,
  giftDoneFor: personSchema.shape.giftDoneFor,
});

export type CsvReminder = z.infer<typeof csvReminderSchema>;
export type CsvColumn = keyof CsvReminder;

/** Every export starts with these columns, in this order. */
export const BASE_COLUMNS = [
  'title',
  'list',
  'category',
  'scheduleType',
  'interval',
  'anchorMode',
  'nextDue',
  'notifyTime',
  'notes',
] as const satisfies CsvColumn[];

export const CSV_COLUMNS = [...new Set([...BASE_COLUMNS, ...Object.keys(csvReminderSchema.shape)])] as CsvColumn[];

/** The value of an empty cell. `anchorDate` defaults to `nextDue`, and `weekday` and `nth` follow `anchorDate`. */
export const COLUMN_DEFAULTS = {
  list: '',
  category: '',
  scheduleType: 'once',
  interval: 1,
  anchorMode: 'completion',
  notifyTime: DEFAULT_NOTIFY_TIME,
  notes: '',
  kind: 'task',
  state: 'active',
  leadDays: 0,
  urgent: false,
  nagMinutes: null,
  movedFrom: null,
  snoozedUntil: null,
  yearKnown: true,
  giftLeadDays: 0,
  giftDoneFor: null,
} as const satisfies Partial<CsvReminder>;

/**
 * Returns `null` for a reminder that has no row: a trashed one, or a contract with no further deadline.
 * A contract becomes a one-off task on its next cancellation day.
 */
export function convertToCsvReminder(
  reminder: Reminder,
  names: Pick<CsvReminder, 'list' | 'category'>,
  today: LocalDate,
): CsvReminder | null {
  const { title, notes, state, notifyTime, leadDays, urgent, nagMinutes, movedFrom, snoozedUntil, person } = reminder;
  const dueDate = getDueDate(reminder, today);
  if (state === 'trashed' || !dueDate) return null;
  const schedule = reminder.contract
    ? normalizeSchedule({ ...reminder.schedule, scheduleType: 'once', anchorDate: dueDate })
    : reminder.schedule;
  const taskFields = { title, notes, state, notifyTime, leadDays, urgent, nagMinutes, movedFrom, snoozedUntil };
  const row = { ...COLUMN_DEFAULTS, ...names, ...schedule, ...taskFields, nextDue: dueDate };
  if (!person) return row;
  const { birthDate, yearKnown, giftLeadDays, giftDoneFor } = person;
  return { ...row, kind: 'birthday', birthDate, yearKnown, giftLeadDays, giftDoneFor };
}

export function convertToReminder(
  row: CsvReminder,
  references: Pick<Reminder, 'id' | 'listId' | 'categoryId'>,
  createdAt: Instant,
): Unversioned<Reminder> {
  const { kind, state, nextDue, movedFrom, snoozedUntil, birthDate, yearKnown, giftLeadDays, giftDoneFor } = row;
  const schedule = normalizeSchedule(row);
  const task = buildReminder({ ...row, ...references, schedule }, references.id, createdAt);
  const isBirthday = kind === 'birthday' && birthDate !== undefined;
  const person = isBirthday ? { birthDate, yearKnown, giftLeadDays, giftDoneFor, calendarEventId: null } : null;
  return { ...task, kind, state, nextDue, movedFrom, snoozedUntil, person };
}
