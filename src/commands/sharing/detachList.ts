import { recordRepositories } from '../../db/repositories';
import type { List } from '../../domain/list';
import type { Transaction } from '../transaction';
import { deleteReminderRecords } from '../trash/deleteReminders';

function listReminderIds({ state }: Transaction, listId: string): string[] {
  return [...state.reminders.values()].filter((reminder) => reminder.listId === listId).map(({ id }) => id);
}

/** Removes a member's copy of a shared list from this device. */
export async function discardSharedList(transaction: Transaction, listId: string): Promise<void> {
  transaction.deleteRecord('lists', listId);
  await deleteReminderRecords(transaction, listReminderIds(transaction, listId));
}

/** A member's copy gets new identifiers, so that it stays separate when the member joins the list again. */
export async function makeListPrivate(transaction: Transaction, list: List): Promise<void> {
  const { session, state, createId, saveRecord } = transaction;
  const privateList = { ...list, shareId: null, ownerIsMe: true, memberName: null };
  if (list.ownerIsMe) return saveRecord('lists', privateList);

  const listId = createId();
  const reminderIds = listReminderIds(transaction, list.id);
  await discardSharedList(transaction, list.id);
  const newIds = new Map(reminderIds.map((id) => [id, createId()]));
  saveRecord('lists', { ...privateList, id: listId });
  for (const reminder of state.reminders.values()) {
    const id = newIds.get(reminder.id);
    if (id) saveRecord('reminders', { ...reminder, id, listId });
  }
  for (const entry of await recordRepositories.completions.listBy(session, 'reminderId', reminderIds)) {
    const reminderId = newIds.get(entry.reminderId);
    if (reminderId) saveRecord('completions', { ...entry, id: createId(), reminderId });
  }
  // An attachment keeps its identifier, which names its file; this write replaces its buffered deletion.
  for (const attachment of state.attachments.values()) {
    const reminderId = newIds.get(attachment.reminderId);
    if (reminderId) saveRecord('attachments', { ...attachment, reminderId });
  }
}
