import { recordRepositories } from '../../db/repositories';
import type { List } from '../../domain/list';
import type { Transaction } from '../transaction';

/** Deletes the list, its reminders and their history. Returns the deleted reminders' identifiers. */
async function deleteListRecords({ session, state, deleteRecord }: Transaction, listId: string): Promise<Set<string>> {
  const reminderIds = [...state.reminders.values()]
    .filter((reminder) => reminder.listId === listId)
    .map(({ id }) => id);
  const history = await recordRepositories.completions.listBy(session, 'reminderId', reminderIds);
  deleteRecord('lists', listId);
  for (const id of reminderIds) deleteRecord('reminders', id);
  for (const { id } of history) deleteRecord('completions', id);
  return new Set(reminderIds);
}

/** Removes a member's copy of a shared list from this device. */
export async function discardSharedList(transaction: Transaction, listId: string): Promise<void> {
  const reminderIds = await deleteListRecords(transaction, listId);
  for (const { id, reminderId } of transaction.state.attachments.values()) {
    if (reminderIds.has(reminderId)) transaction.deleteRecord('attachments', id);
  }
}

/** A member's copy gets new identifiers, so that it stays separate when the member joins the list again. */
export async function makeListPrivate(transaction: Transaction, list: List): Promise<void> {
  const { session, state, createId, saveRecord } = transaction;
  const privateList = { ...list, shareId: null, ownerIsMe: true, memberName: null };
  if (list.ownerIsMe) return saveRecord('lists', privateList);

  const listId = createId();
  const reminderIds = [...(await deleteListRecords(transaction, list.id))];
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
  for (const attachment of state.attachments.values()) {
    const reminderId = newIds.get(attachment.reminderId);
    if (reminderId) saveRecord('attachments', { ...attachment, reminderId });
  }
}
