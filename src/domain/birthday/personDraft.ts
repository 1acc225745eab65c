import { DEFAULT_LIST_ID } from '../list';
import type { LocalDate } from '../localDate';
import {
  createEmptyDraft,
  DEFAULT_NOTIFY_TIME,
  validateDraft,
  type DraftErrors,
  type Reminder,
  type ReminderDraft,
} from '../reminder';
import type { Schedule } from '../schedule';
import {
  getBirthDateInput,
  parseBirthDate,
  type BirthDate,
  type BirthDateError,
  type BirthDateInput,
} from './birthDate';
import { computeNextBirthday } from './nextBirthday';
import { personSchema, type Person } from './person';

const DEFAULT_GIFT_LEAD_DAYS = 7;

/** The fields of the person editor. `title` is the person's name. */
export type PersonDraft = Pick<ReminderDraft, 'title' | 'notes' | 'listId' | 'notifyTime' | 'leadDays'> &
  Pick<Person, 'giftLeadDays'> & { birthDateInput: BirthDateInput };

export type PersonDraftErrors = DraftErrors & { birthDate?: BirthDateError; giftLeadDays?: 'invalidValue' };

export const EMPTY_PERSON_DRAFT: PersonDraft = {
  title: '',
  notes: '',
  listId: DEFAULT_LIST_ID,
  notifyTime: DEFAULT_NOTIFY_TIME,
  leadDays: 0,
  giftLeadDays: DEFAULT_GIFT_LEAD_DAYS,
  birthDateInput: { day: '', month: '', year: '' },
};

export function getPersonDraft({ title, notes, listId, notifyTime, leadDays }: Reminder, person: Person): PersonDraft {
  const { giftLeadDays } = person;
  return { title, notes, listId, notifyTime, leadDays, giftLeadDays, birthDateInput: getBirthDateInput(person) };
}

/** Returns at most one error per field; an empty object means that `draft` is valid. */
export function validatePersonDraft(draft: PersonDraft, today: LocalDate): PersonDraftErrors {
  const errors: PersonDraftErrors = validateDraft({ ...createEmptyDraft(today), ...draft });
  const result = parseBirthDate(draft.birthDateInput, today);
  if (result.status === 'invalid') errors.birthDate = result.error;
  if (!personSchema.shape.giftLeadDays.safeParse(draft.giftLeadDays).success) errors.giftLeadDays = 'invalidValue';
  return errors;
}

/** Returns the yearly schedule that starts at the next birthday. */
export function buildBirthdaySchedule(birthDate: BirthDate, today: LocalDate): Schedule {
  const anchorDate = computeNextBirthday({ ...birthDate, today }).date;
  return { scheduleType: 'yearly', interval: 1, anchorMode: 'fixed', anchorDate };
}

/** Applies a valid `draft`. A new day or month restarts the reminder from `today`; a new year only changes the age. */
export function applyPersonDraft(
  reminder: Reminder,
  person: Person,
  draft: PersonDraft & BirthDate,
  today: LocalDate,
): Reminder {
  const { title, notes, listId, notifyTime, leadDays, giftLeadDays, birthDate, yearKnown } = draft;
  const edited: Reminder = {
    ...reminder,
    title: title.trim(),
    notes: notes.trim(),
    listId,
    notifyTime,
    leadDays,
    snoozedUntil: notifyTime === reminder.notifyTime ? reminder.snoozedUntil : null,
    person: { ...person, birthDate, yearKnown, giftLeadDays },
  };
  if (birthDate.slice(5) === person.birthDate.slice(5)) return edited;
  const schedule = buildBirthdaySchedule(draft, today);
  return { ...edited, schedule, nextDue: schedule.anchorDate, snoozedUntil: null };
}
