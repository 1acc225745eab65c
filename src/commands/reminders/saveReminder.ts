import { AppError } from '../../domain/appError';
import { applyDifference } from '../../domain/difference';
import { DEFAULT_LIST_ID } from '../../domain/list';
import type { Unversioned } from '../../domain/recordVersion';
import {
  applyDraft,
  buildReminder,
  getEditDraft,
  validateDraft,
  type Reminder,
  type ReminderDraft,
} from '../../domain/reminder';
import type { AppState } from '../../store/appStore';
import type { AppContext } from '../appContext';
import { requireFeature } from '../requireFeature';
import { requireWritableList } from '../sharing/listAccess';
import { runTransaction, type Commit, type Transaction } from '../transaction';
import { getReminder } from './getReminder';

/** Validates `draft` and checks the access that it needs beyond what `previous` already has. */
function checkDraft(state: AppState, draft: ReminderDraft, previous?: Reminder): void {
  const invalidFields = Object.keys(validateDraft(draft));
  if (invalidFields.length > 0) throw new AppError('invalidInput', `Invalid draft fields: ${invalidFields.join(', ')}`);
  if (draft.listId !== previous?.listId) requireWritableList(state, draft.listId);
  if (draft.nagMinutes !== null && draft.nagMinutes !== previous?.nagMinutes) requireFeature(state, 'nagging');
}

/** Sync can delete a list while the editor is open. */
function resolveList({ lists }: AppState, draft: ReminderDraft): ReminderDraft {
  return lists.has(draft.listId) ? draft : { ...draft, listId: DEFAULT_LIST_ID };
}

/**
 * Checks `draft` and returns a reminder built from it, for commands with their own transaction.
 * An edit passes `previous`, whose list and nagging need no new access.
 */
export function prepareReminder(
  { state, createId, now }: Transaction,
  draft: ReminderDraft,
  previous?: Reminder,
): Unversioned<Reminder> {
  checkDraft(state, draft, previous);
  return buildReminder(resolveList(state, draft), createId(), now);
}

/** The commit's result is the new reminder's identifier. */
export function createReminder(context: AppContext, draft: ReminderDraft): Promise<Commit<string>> {
  return runTransaction(context, (transaction) => {
    const reminder = prepareReminder(transaction, draft);
    transaction.saveRecord('reminders', reminder);
    return reminder.id;
  });
}

export interface ReminderEdit {
  reminderId: string;
  initialDraft: ReminderDraft;
  draft: ReminderDraft;
}

/** Saves only the fields that differ from `initialDraft`, so that a Done made during the edit is kept. */
export function editReminder(
  context: AppContext,
  { reminderId, initialDraft, draft }: ReminderEdit,
): Promise<Commit<void>> {
  return runTransaction(context, ({ state, saveRecord }) => {
    const reminder = getReminder(state, reminderId);
    const currentDraft = getEditDraft(reminder);
    const mergedDraft = {
      ...applyDifference(currentDraft, initialDraft, draft),
      schedule: applyDifference(currentDraft.schedule, initialDraft.schedule, draft.schedule),
    };
    checkDraft(state, mergedDraft, reminder);
    saveRecord('reminders', applyDraft(reminder, resolveList(state, mergedDraft)));
  });
}
