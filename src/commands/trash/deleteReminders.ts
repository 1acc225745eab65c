import { recordRepositories } from '../../db/repositories';
import type { Reminder } from '../../domain/reminder';
import { isPurgeDue } from '../../domain/trash';
import type { AppContext } from '../appContext';
import { loadSyncedTimes } from '../sharing/syncedTime';
import { runTransaction, type Transaction } from '../transaction';

/** Permanently deletes the reminders with their completions and attachment rows, inside `transaction`. */
export async function deleteReminderRecords(transaction: Transaction, reminderIds: readonly string[]): Promise<void> {
  const { session, deleteRecord } = transaction;
  for (const tableName of ['completions', 'attachments'] as const) {
    const records = await recordRepositories[tableName].listBy(session, 'reminderId', reminderIds);
    for (const { id } of records) deleteRecord(tableName, id);
  }
  for (const id of reminderIds) deleteRecord('reminders', id);
}

async function deleteMatchingReminders(context: AppContext, isMatch: (reminder: Reminder) => boolean): Promise<void> {
  await runTransaction(context, (transaction) => {
    const reminderIds = [...transaction.state.reminders.values()].filter(isMatch).map(({ id }) => id);
    return deleteReminderRecords(transaction, reminderIds);
  });
}

/** Keeps a reminder that became active while the confirmation was open, for example through sync. */
export function deleteReminderPermanently(context: AppContext, reminderId: string): Promise<void> {
  return deleteMatchingReminders(context, ({ id, state }) => id === reminderId && state !== 'active');
}

export function emptyTrash(context: AppContext): Promise<void> {
  return deleteMatchingReminders(context, ({ state }) => state === 'trashed');
}

/** A synced reminder waits for a sync after its purge time, because another device may have restored it. */
export async function purgeTrash(context: AppContext): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const getSyncedTime = await loadSyncedTimes(transaction);
    const reminderIds = [...transaction.state.reminders.values()]
      .filter((reminder) => reminder.state === 'trashed' && isPurgeDue(reminder, getSyncedTime(reminder.listId)))
      .map(({ id }) => id);
    await deleteReminderRecords(transaction, reminderIds);
  });
}
