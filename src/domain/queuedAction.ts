import * as z from 'zod/mini';

import { actionFields } from './actionFields';
import { createActionSchema } from './createAction';
import type { Instant } from './localDate';
import { isSettled } from './notifications';
import { getDueDate, type Reminder } from './reminder';
import { localDateSchema } from './valueSchemas';

const reminderActionSchema = z.object({
  ...actionFields,
  /** `gift` is Done on a gift notification. */
  type: z.enum(['done', 'gift', 'snooze']),
  reminderId: z.string(),
  occurrenceDate: localDateSchema,
  /** Epoch milliseconds at which the notification or widget entry appeared. */
  shownAt: z.number(),
});

/** An entry of the action queue, written by notifications, alarms, widgets and the voice assistant. */
export const queuedActionSchema = z.discriminatedUnion('type', [reminderActionSchema, createActionSchema]);

export type ReminderAction = z.infer<typeof reminderActionSchema>;
export type QueuedAction = z.infer<typeof queuedActionSchema>;

/** A stale action refers to an occurrence that is no longer open. */
export function isStaleAction(action: ReminderAction, reminder: Reminder, now: Instant): boolean {
  if (isSettled(reminder, action.occurrenceDate, action.shownAt, now)) return true;
  const dueDate = getDueDate(reminder, action.tappedOn);
  return dueDate === null || action.occurrenceDate < dueDate;
}
