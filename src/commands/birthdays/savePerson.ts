import { AppError } from '../../domain/appError';
import { parseBirthDate, type BirthDate } from '../../domain/birthday';
import {
  applyPersonDraft,
  buildBirthdaySchedule,
  getPersonDraft,
  validatePersonDraft,
  type PersonDraft,
} from '../../domain/birthday/personDraft';
import { applyDifference } from '../../domain/difference';
import type { LocalDate } from '../../domain/localDate';
import { createEmptyDraft } from '../../domain/reminder';
import type { AppContext } from '../appContext';
import { getReminder } from '../reminders/getReminder';
import { prepareReminder } from '../reminders/saveReminder';
import { requireWritableList } from '../sharing/listAccess';
import { runTransaction, type Commit, type Transaction } from '../transaction';

/** Validates `draft` and returns its parsed birth date. */
function checkPersonDraft(draft: PersonDraft, today: LocalDate): BirthDate {
  const invalidFields = Object.keys(validatePersonDraft(draft, today));
  const result = parseBirthDate(draft.birthDateInput, today);
  if (result.status === 'valid' && invalidFields.length === 0) return result.value;
  throw new AppError('invalidInput', `Invalid person fields: ${invalidFields.join(', ')}`);
}

/** Saves a new birthday reminder inside `transaction` and returns its identifier. */
export function insertPerson(transaction: Transaction, draft: PersonDraft, calendarEventId: string | null): string {
  const { today, saveRecord } = transaction;
  const birthDate = checkPersonDraft(draft, today);
  const schedule = buildBirthdaySchedule(birthDate, today);
  const reminder = prepareReminder(transaction, { ...createEmptyDraft(today), ...draft, schedule });
  const person = { ...birthDate, giftLeadDays: draft.giftLeadDays, giftDoneFor: null, calendarEventId };
  saveRecord('reminders', { ...reminder, kind: 'birthday', person });
  return reminder.id;
}

/** The commit's result is the new reminder's identifier. */
export function createPerson(context: AppContext, draft: PersonDraft): Promise<Commit<string>> {
  return runTransaction(context, (transaction) => insertPerson(transaction, draft, null));
}

export interface PersonEdit {
  reminderId: string;
  initialDraft: PersonDraft;
  draft: PersonDraft;
}

/** Saves only the fields that differ from `initialDraft`, so that a change synced during the edit is kept. */
export function editPerson(
  context: AppContext,
  { reminderId, initialDraft, draft }: PersonEdit,
): Promise<Commit<void>> {
  return runTransaction(context, ({ state, today, saveRecord }) => {
    const reminder = getReminder(state, reminderId);
    if (!reminder.person) throw new AppError('reminderMissing', `Reminder ${reminderId} is not a birthday`);
    const mergedDraft = applyDifference(getPersonDraft(reminder, reminder.person), initialDraft, draft);
    const birthDate = checkPersonDraft(mergedDraft, today);
    const listId = state.lists.has(mergedDraft.listId) ? mergedDraft.listId : reminder.listId;
    if (listId !== reminder.listId) requireWritableList(state, listId);
    saveRecord(
      'reminders',
      applyPersonDraft(reminder, reminder.person, { ...mergedDraft, ...birthDate, listId }, today),
    );
  });
}
