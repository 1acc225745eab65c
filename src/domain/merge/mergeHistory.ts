import { getLaterDate } from '../localDate';
import { applyCompletion, applyHistoryEdit, type Completion, type Reminder } from '../reminder';

export interface HistoryMerge {
  /** The winning version of the reminder. */
  reminder: Reminder;
  /** The winner is the version that this device held together with `storedHistory`. */
  isStoredWinner: boolean;
  storedHistory: readonly Completion[];
  /** The winning incoming entries by identifier; `null` deletes one. */
  incomingEntries: ReadonlyMap<string, Completion | null>;
}

/** Notes `completion` without advancing the schedule. */
function markAsSeen(reminder: Reminder, { kind, doneOn, recordedAt }: Completion): Reminder {
  const lastDoneOn = kind === 'done' ? getLaterDate(doneOn, reminder.lastDoneOn ?? doneOn) : reminder.lastDoneOn;
  return { ...reminder, lastDoneOn, lastRecordedAt: Math.max(reminder.lastRecordedAt, recordedAt) };
}

function replayCompletion(reminder: Reminder, completion: Completion, settledDates: ReadonlySet<unknown>): Reminder {
  const { dueOn, doneOn, kind } = completion;
  if (dueOn === null) return reminder;
  // `doneOn` serves as today, so that every device computes the same date whenever it merges.
  const completed = applyCompletion(reminder, completion, doneOn);
  if (kind === 'gift') {
    return dueOn < (reminder.person?.giftDoneFor ?? dueOn) ? markAsSeen(reminder, completion) : completed;
  }

  const isAlreadySettled = settledDates.has(dueOn) && dueOn !== reminder.nextDue;
  const isSuperseded = dueOn < reminder.nextDue && completed.nextDue < reminder.nextDue;
  if (isAlreadySettled || isSuperseded) return markAsSeen(reminder, completion);
  return reminder.state === 'trashed' ? { ...completed, state: 'trashed' } : completed;
}

/** Applies the history changes that the winning version of a reminder had not seen. */
export function mergeHistory({ reminder, isStoredWinner, storedHistory, incomingEntries }: HistoryMerge): Reminder {
  const storedIds = new Set(storedHistory.map(({ id }) => id));
  const keptEntries = storedHistory.flatMap((entry) =>
    incomingEntries.has(entry.id) ? (incomingEntries.get(entry.id) ?? []) : entry,
  );
  const addedEntries = [...incomingEntries.values()].flatMap((entry) =>
    entry && !storedIds.has(entry.id) ? entry : [],
  );

  const hasUnseenEdit = isStoredWinner && storedHistory.some(({ id }) => incomingEntries.has(id));
  let merged = hasUnseenEdit ? applyHistoryEdit(reminder, storedHistory, keptEntries) : reminder;

  // Concurrent completions interleave in time, so `recordedAt` alone would miss one that is older than the winner's.
  const isUnseen = ({ id, recordedAt }: Completion): boolean =>
    recordedAt > reminder.lastRecordedAt ||
    (isStoredWinner && !storedIds.has(id) && recordedAt !== reminder.lastRecordedAt);

  const history = [...keptEntries, ...addedEntries];
  const settledDates = new Set(
    history.filter((entry) => !isUnseen(entry) && entry.kind !== 'gift').map(({ dueOn }) => dueOn),
  );
  const unseenEntries = history
    .filter(isUnseen)
    .sort((first, second) => first.recordedAt - second.recordedAt || (first.id < second.id ? -1 : 1));
  for (const entry of unseenEntries) {
    merged = replayCompletion(merged, entry, settledDates);
    if (entry.kind !== 'gift') settledDates.add(entry.dueOn);
  }
  return merged;
}
