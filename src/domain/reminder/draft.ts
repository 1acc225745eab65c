import { DEFAULT_LIST_ID } from '../list';
import type { Instant, LocalDate } from '../localDate';
import type { Unversioned } from '../recordVersion';
import { alignAnchorDate, computeFirstDue, normalizeSchedule, type Schedule } from '../schedule';
import { DEFAULT_NOTIFY_TIME, reminderDraftSchema, type Reminder, type ReminderDraft } from './reminder';

const NAMED_ERRORS = ['titleMissing', 'titleTooLong', 'notesTooLong'] as const;

export type DraftError = (typeof NAMED_ERRORS)[number] | 'endBeforeStart' | 'noDateInSeason' | 'invalidValue';
export type DraftErrors = Partial<Record<keyof ReminderDraft, DraftError>>;

export function createEmptyDraft(today: LocalDate): ReminderDraft {
  return {
    title: '',
    notes: '',
    listId: DEFAULT_LIST_ID,
    categoryId: null,
    schedule: { scheduleType: 'everyNMonths', interval: 1, anchorMode: 'completion', anchorDate: today },
    notifyTime: DEFAULT_NOTIFY_TIME,
    leadDays: 0,
    urgent: false,
    nagMinutes: null,
  };
}

export function getDraft(reminder: ReminderDraft): ReminderDraft {
  const { title, notes, listId, categoryId, schedule, notifyTime, leadDays, urgent, nagMinutes } = reminder;
  return { title, notes, listId, categoryId, schedule, notifyTime, leadDays, urgent, nagMinutes };
}

function findScheduleError(schedule: Schedule): DraftError | undefined {
  if (computeFirstDue(schedule)) return undefined;
  const hasDateWithoutEnd = computeFirstDue({ ...schedule, endDate: undefined }) !== null;
  return hasDateWithoutEnd ? 'endBeforeStart' : 'noDateInSeason';
}

/** Returns at most one error per field; an empty object means that `draft` is valid. */
export function validateDraft(draft: ReminderDraft): DraftErrors {
  const errors: DraftErrors = {};
  for (const { path, message } of reminderDraftSchema.safeParse(draft).error?.issues ?? []) {
    errors[path[0] as keyof ReminderDraft] ??= NAMED_ERRORS.find((name) => name === message) ?? 'invalidValue';
  }
  const scheduleError = errors.schedule ?? findScheduleError(normalizeDraft(draft).schedule);
  return scheduleError ? { ...errors, schedule: scheduleError } : errors;
}

export function normalizeDraft(draft: ReminderDraft): ReminderDraft {
  const schedule = alignAnchorDate(normalizeSchedule(draft.schedule));
  return { ...getDraft(draft), title: draft.title.trim(), notes: draft.notes.trim(), schedule };
}

/** Builds an active task from a valid `draft`. */
export function buildReminder(draft: ReminderDraft, id: string, createdAt: Instant): Unversioned<Reminder> {
  const fields = normalizeDraft(draft);
  return {
    ...fields,
    id,
    kind: 'task',
    state: 'active',
    nextDue: computeFirstDue(fields.schedule) ?? fields.schedule.anchorDate,
    movedFrom: null,
    snoozedUntil: null,
    lastDoneOn: null,
    lastRecordedAt: 0,
    createdAt,
    trashedAt: null,
    person: null,
    contract: null,
  };
}
