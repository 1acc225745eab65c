import {
  buildReminder as buildFromDraft,
  createEmptyDraft,
  type Reminder,
  type ReminderDraft,
} from '../src/domain/reminder';
import type { Schedule } from '../src/domain/schedule';

/** A Monday. */
export const TODAY = '2027-01-11';

type WithScheduleFields<T> = Partial<Omit<T, 'schedule'>> & { schedule?: Partial<Schedule> };

let reminderCount = 0;

/** Monthly from completion, first due `TODAY`, unless `fields` say otherwise. */
export function buildSchedule(fields: Partial<Schedule> = {}): Schedule {
  return { ...createEmptyDraft(TODAY).schedule, ...fields };
}

export function buildDraft({ schedule, ...fields }: WithScheduleFields<ReminderDraft> = {}): ReminderDraft {
  return { ...createEmptyDraft(TODAY), title: 'Filter', ...fields, schedule: buildSchedule(schedule) };
}

/** `nextDue` is the schedule's first date unless `fields` give it. */
export function buildReminder({ schedule, ...fields }: WithScheduleFields<Reminder> = {}): Reminder {
  reminderCount += 1;
  const reminder = buildFromDraft(buildDraft({ schedule }), `reminder-${reminderCount}`, reminderCount);
  return { ...reminder, updatedAt: 1, deviceId: 'test-device', ...fields };
}
