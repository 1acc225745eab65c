import * as z from 'zod/mini';

import { addDays, countDaysBetween, getLaterDate, type LocalDate } from '../localDate';
import { recordVersionSchema, type Unversioned } from '../recordVersion';
import { computeNextDue } from '../schedule';
import { localDateSchema } from '../valueSchemas';
import type { Reminder } from './reminder';

export const COMPLETION_KINDS = ['done', 'skipped', 'gift'] as const;

/** One history entry. */
export const completionSchema = z.extend(recordVersionSchema, {
  reminderId: z.string(),
  kind: z.enum(COMPLETION_KINDS),
  doneOn: localDateSchema,
  /** The occurrence that this entry settled; `null` for an entry that only changed the history. */
  dueOn: z.nullable(localDateSchema),
  recordedAt: z.int(),
  /** The member's display name in a shared list. */
  actorName: z.nullable(z.string()),
});

export type Completion = z.infer<typeof completionSchema>;
export type CompletionKind = Completion['kind'];

const USUAL_INTERVAL_SAMPLE_SIZE = 8;

function advanceTask(reminder: Reminder, dueOn: LocalDate, doneOn: LocalDate, today: LocalDate): Reminder {
  // An occurrence that was moved earlier also settles its original date.
  const settledDate = getLaterDate(dueOn, reminder.movedFrom ?? dueOn);
  const nextDue = computeNextDue({ schedule: reminder.schedule, nextDue: settledDate, doneOn, today });
  return nextDue ? { ...reminder, nextDue, movedFrom: null } : { ...reminder, nextDue: dueOn, state: 'archived' };
}

/** Returns `reminder` as it is after `completion`. */
export function applyCompletion(reminder: Reminder, completion: Unversioned<Completion>, today: LocalDate): Reminder {
  const { kind, doneOn, dueOn, recordedAt } = completion;
  const lastDoneOn = kind === 'done' ? getLaterDate(doneOn, reminder.lastDoneOn ?? doneOn) : reminder.lastDoneOn;
  if (dueOn === null) return lastDoneOn === reminder.lastDoneOn ? reminder : { ...reminder, lastDoneOn };

  const lastRecordedAt = Math.max(reminder.lastRecordedAt, recordedAt);
  const recorded = { ...reminder, snoozedUntil: null, lastDoneOn, lastRecordedAt };
  if (kind === 'gift') return { ...recorded, person: reminder.person && { ...reminder.person, giftDoneFor: dueOn } };

  if (reminder.kind === 'task') return advanceTask(recorded, dueOn, doneOn, today);
  return { ...recorded, nextDue: addDays(dueOn, 1) };
}

/** The entry that finishes a schedule leaves `nextDue` on the occurrence that it settled. */
export function isFinalEntry({ schedule, nextDue }: Reminder, { dueOn }: Completion): boolean {
  const canFinish = schedule.scheduleType === 'once' || schedule.endDate !== undefined;
  return canFinish && dueOn === nextDue;
}

export function needsGift({ person }: Reminder, occurrenceDate: LocalDate): boolean {
  return person !== null && person.giftLeadDays > 0 && person.giftDoneFor !== occurrenceDate;
}

/** Sorts newest first, by `doneOn` and then by `recordedAt`. */
export function sortHistory<T extends Unversioned<Completion>>(history: readonly T[]): T[] {
  return [...history].sort((first, second) => {
    if (first.doneOn !== second.doneOn) return first.doneOn < second.doneOn ? 1 : -1;
    return second.recordedAt - first.recordedAt;
  });
}

/** Returns the median gap between recent completion days, or `null` with fewer than three such days. */
export function computeUsualIntervalDays(history: readonly Completion[]): number | null {
  const doneEntries = sortHistory(history).filter(({ kind }) => kind === 'done');
  const dates = [...new Set(doneEntries.map(({ doneOn }) => doneOn))].slice(0, USUAL_INTERVAL_SAMPLE_SIZE);
  if (dates.length < 3) return null;
  const gaps = dates.slice(1).map((date, index) => countDaysBetween(date, dates[index] ?? date));
  gaps.sort((first, second) => first - second);
  const middleGaps = gaps.slice(Math.floor((gaps.length - 1) / 2), Math.floor(gaps.length / 2) + 1);
  return Math.round(middleGaps.reduce((sum, gap) => sum + gap) / middleGaps.length);
}
