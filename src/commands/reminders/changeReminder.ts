import type { LocalDate } from '../../domain/localDate';
import {
  applyArchive,
  applyMove,
  applyPause,
  applyResume,
  applySnooze,
  applyTrash,
  type Reminder,
} from '../../domain/reminder';
import type { AppContext } from '../appContext';
import { runTransaction, type Commit, type Transaction } from '../transaction';
import { getReminder } from './getReminder';

/** Saves the result of `change`, which is also the commit's result. */
export function changeReminder(
  context: AppContext,
  reminderId: string,
  change: (reminder: Reminder, transaction: Transaction) => Reminder,
): Promise<Commit<Reminder>> {
  return runTransaction(context, (transaction) => {
    const changed = change(getReminder(transaction.state, reminderId), transaction);
    transaction.saveRecord('reminders', changed);
    return changed;
  });
}

export function snoozeReminder(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return changeReminder(context, reminderId, (reminder, { today }) => applySnooze(reminder, today));
}

export function moveReminder(context: AppContext, reminderId: string, date: LocalDate): Promise<Commit<Reminder>> {
  return changeReminder(context, reminderId, (reminder) => applyMove(reminder, date));
}

export function pauseReminder(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return changeReminder(context, reminderId, applyPause);
}

export function resumeReminder(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return changeReminder(context, reminderId, (reminder, { today }) => applyResume(reminder, today));
}

export function archiveReminder(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return changeReminder(context, reminderId, applyArchive);
}

export function trashReminder(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return changeReminder(context, reminderId, (reminder, { now }) => applyTrash(reminder, now));
}
