import { recordRepositories } from '../../db/repositories';
import { AppError } from '../../domain/appError';
import type { LocalDate } from '../../domain/localDate';
import { applyHistoryEdit, sortHistory, type Completion } from '../../domain/reminder';
import type { AppContext } from '../appContext';
import { runTransaction, type Commit } from '../transaction';
import { rejectFutureDate } from './completeReminder';
import { getReminder } from './getReminder';

type EntryReference = Pick<Completion, 'id' | 'reminderId'>;

/** Loads the history of one reminder, newest first. */
export function loadHistory({ database }: AppContext, reminderId: string): Promise<Completion[]> {
  return database.runExclusive(async (session) =>
    sortHistory(await recordRepositories.completions.listBy(session, 'reminderId', [reminderId])),
  );
}

/** Re-dates the entry to `doneOn`, or deletes it when `doneOn` is `null`. */
function editHistoryEntry(
  context: AppContext,
  { id, reminderId }: EntryReference,
  doneOn: LocalDate | null,
): Promise<Commit<void>> {
  return runTransaction(context, async ({ session, state, today, saveRecord, deleteRecord }) => {
    const previousHistory = await recordRepositories.completions.listBy(session, 'reminderId', [reminderId]);
    const entry = previousHistory.find((completion) => completion.id === id);
    if (!entry) throw new AppError('reminderMissing', `Completion ${id} does not exist`);

    const history = previousHistory.filter((completion) => completion !== entry);
    if (doneOn) {
      rejectFutureDate(doneOn, today);
      const redatedEntry = { ...entry, doneOn };
      history.push(redatedEntry);
      saveRecord('completions', redatedEntry);
    } else {
      deleteRecord('completions', id);
    }
    saveRecord('reminders', applyHistoryEdit(getReminder(state, reminderId), previousHistory, history));
  });
}

export function redateHistoryEntry(
  context: AppContext,
  entry: EntryReference,
  doneOn: LocalDate,
): Promise<Commit<void>> {
  return editHistoryEntry(context, entry, doneOn);
}

export function deleteHistoryEntry(context: AppContext, entry: EntryReference): Promise<Commit<void>> {
  return editHistoryEntry(context, entry, null);
}
