import * as z from 'zod/mini';

import { getDueDate, type Reminder } from './reminder';
import { LANGUAGES } from './settings';
import { localDateSchema } from './valueSchemas';

const actionFields = {
  /** Equal for two deliveries of one tap. */
  id: z.string().check(z.minLength(1)),
  /** Epoch milliseconds. */
  tappedAt: z.number(),
  /** The local date of the tap, in the time zone of the tap. */
  tappedOn: localDateSchema,
};

const reminderActionSchema = z.object({
  ...actionFields,
  /** `gift` is Done on a gift notification. */
  type: z.enum(['done', 'gift', 'snooze']),
  reminderId: z.string(),
  occurrenceDate: localDateSchema,
  /** Epoch milliseconds at which the notification or widget entry appeared. */
  shownAt: z.number(),
});

const createActionSchema = z.object({
  ...actionFields,
  type: z.literal('create'),
  text: z.string(),
  language: z.enum(LANGUAGES),
});

/** An entry of the action queue, written by notifications, alarms, widgets and the voice assistant. */
export const queuedActionSchema = z.discriminatedUnion('type', [reminderActionSchema, createActionSchema]);

export type ReminderAction = z.infer<typeof reminderActionSchema>;
export type CreateAction = z.infer<typeof createActionSchema>;
export type QueuedAction = z.infer<typeof queuedActionSchema>;

/** A stale action refers to an occurrence that is no longer open. */
export function isStaleAction(action: ReminderAction, reminder: Reminder): boolean {
  if (reminder.state !== 'active' || reminder.lastRecordedAt > action.shownAt) return true;
  const dueDate = getDueDate(reminder, action.tappedOn);
  return dueDate === null || action.occurrenceDate < dueDate;
}
