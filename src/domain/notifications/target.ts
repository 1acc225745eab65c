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

/** A completion further ahead than this was recorded by a wrong clock, so its time orders nothing. */
const MAX_CLOCK_SKEW_MS = 60 * 60_000;

/** Something that appeared at `shownAt` for `occurrenceDate` is settled when the user has dealt with it since. */
export function isSettled(reminder: Reminder, occurrenceDate: LocalDate, shownAt: Instant, now: Instant): boolean {
  const { state, lastRecordedAt, nextDue } = reminder;
  const isRecordedSince = lastRecordedAt > shownAt && lastRecordedAt <= now + MAX_CLOCK_SKEW_MS;
  return state !== 'active' || isRecordedSince || occurrenceDate < nextDue;
}
