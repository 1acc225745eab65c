import { recordRepositories } from '../../db/repositories';
import { DEFAULT_LIST_ID } from '../../domain/list';
import type { Reminder } from '../../domain/reminder';
import { applyRestore } from '../../domain/trash';
import type { AppContext } from '../appContext';
import { runTransaction, type Commit } from '../transaction';
import { getReminder } from './getReminder';

/** Makes an archived or trashed reminder active, in the default list if its own is gone. */
export function restoreReminder(context: AppContext, reminderId: string): Promise<Commit<Reminder>> {
  return runTransaction(context, async ({ session, state, today, saveRecord }) => {
    const reminder = getReminder(state, reminderId);
    if (reminder.state === 'active') return reminder;
    const history = await recordRepositories.completions.listBy(session, 'reminderId', [reminderId]);
    const listId = state.lists.has(reminder.listId) ? reminder.listId : DEFAULT_LIST_ID;
    const restored = { ...applyRestore(reminder, history, today), listId };
    saveRecord('reminders', restored);
    return restored;
  });
}
