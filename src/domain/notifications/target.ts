import * as z from 'zod/mini';

import type { Instant, LocalDate } from '../localDate';
import type { Reminder } from '../reminder';
import { localDateSchema, localTimeSchema } from '../valueSchemas';

/** The occurrence that a notification is about. */
export const notificationTargetSchema = z.object({
  reminderId: z.string(),
  occurrenceDate: localDateSchema,
  /** The action that the Done button queues. */
  doneAction: z.enum(['done', 'gift']),
  /** The time of the snooze that iOS schedules without JavaScript. */
  notifyTime: localTimeSchema,
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Something that appeared at `shownAt` for `occurrenceDate` is settled when the user has dealt with it since. */
export function isSettled(reminder: Reminder, occurrenceDate: LocalDate, shownAt: Instant): boolean {
  return reminder.state !== 'active' || reminder.lastRecordedAt > shownAt || occurrenceDate < reminder.nextDue;
}
