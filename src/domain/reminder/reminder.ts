import * as z from 'zod/mini';

import { personSchema } from '../birthday';
import { contractSchema } from '../contract';
import { recordVersionSchema } from '../recordVersion';
import { scheduleSchema } from '../schedule';
import { createRangeSchema, localDateSchema, localTimeSchema } from '../valueSchemas';

export const REMINDER_KINDS = ['task', 'birthday', 'contract'] as const;
export const REMINDER_STATES = ['active', 'paused', 'archived', 'trashed'] as const;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_LEAD_DAYS = 60;
export const MIN_NAG_MINUTES = 15;
export const MAX_NAG_MINUTES = 240;
export const DEFAULT_NOTIFY_TIME = '09:00';

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export const titleSchema = z.string().check(
  z.refine((title) => title.trim() !== '', 'titleMissing'),
  z.refine((title) => countCharacters(title.trim()) <= MAX_TITLE_LENGTH, 'titleTooLong'),
);

/** The fields that the user enters. */
export const reminderDraftSchema = z.object({
  title: titleSchema,
  notes: z.string().check(z.maxLength(MAX_NOTES_LENGTH, 'notesTooLong')),
  listId: z.string(),
  categoryId: z.nullable(z.string()),
  schedule: scheduleSchema,
  notifyTime: localTimeSchema,
  leadDays: createRangeSchema(0, MAX_LEAD_DAYS),
  urgent: z.boolean(),
  nagMinutes: z.nullable(createRangeSchema(MIN_NAG_MINUTES, MAX_NAG_MINUTES)),
});

export const reminderSchema = z.extend(recordVersionSchema, {
  ...reminderDraftSchema.shape,
  kind: z.enum(REMINDER_KINDS),
  state: z.enum(REMINDER_STATES),
  /** For a birthday or contract this is a lower bound; `getDueDate` derives the current date. */
  nextDue: localDateSchema,
  /** The schedule date that "Move this one" replaced with `nextDue`. */
  movedFrom: z.nullable(localDateSchema),
  /** The snoozed notification fires on this date at `notifyTime`. */
  snoozedUntil: z.nullable(localDateSchema),
  lastDoneOn: z.nullable(localDateSchema),
  /** `recordedAt` of the newest completion or skip that this version includes; 0 when there is none. */
  lastRecordedAt: z.int(),
  createdAt: z.int(),
  trashedAt: z.nullable(z.int()),
  /** Set exactly when `kind` is `birthday`. */
  person: z.nullable(personSchema),
  /** Set exactly when `kind` is `contract`. */
  contract: z.nullable(contractSchema),
});

export type ReminderDraft = z.infer<typeof reminderDraftSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderState = Reminder['state'];
