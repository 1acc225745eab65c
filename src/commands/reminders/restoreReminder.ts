import { DEFAULT_LIST_ID } from '../../domain/list';
import type { Reminder } from '../../domain/reminder';
import type { AppContext } from '../appContext';
import type { Commit } from '../transaction';
import { changeReminder } from './changeReminder';

/** Makes an archived or trashed reminder active, in the default list if its own is gone. */
export function restoreReminder(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return changeReminder(context, reminderId, (reminder, { state }) => {
    const listId = state.lists.has(reminder.listId) ? reminder.listId : DEFAULT_LIST_ID;
    return { ...reminder, listId, state: 'active', trashedAt: null };
  });
}
