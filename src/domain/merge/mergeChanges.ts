import { isDeepEqual } from '../difference';
import type { Completion } from '../reminder';
import type { Change } from './change';
import { mergeHistory } from './mergeHistory';

export interface MergeInput {
  /** The incoming changes that beat the stored version of their record; at most one per record. */
  winners: readonly Change[];
  /** The stored version of each reminder that `winners` or their history entries refer to. */
  storedReminders: ReadonlyMap<string, Change<'reminders'>>;
  /** The stored history of those reminders. */
  storedHistory: readonly Completion[];
  /** This device, which becomes the author of the derived changes. */
  deviceId: string;
}

export interface MergeResult {
  /** New reminder versions that include history which the winner had not seen. Other devices need them too. */
  derivedChanges: Change<'reminders'>[];
  /** Stored history entries of deleted reminders, to be deleted too. */
  orphanedEntryIds: string[];
  /** Incoming history entries of deleted reminders. They must wait, because a restored reminder follows its history. */
  deferredEntryIds: Set<string>;
}

interface ReminderGroup {
  winner?: Change<'reminders'>;
  storedHistory: Completion[];
  incomingEntries: Map<string, Completion | null>;
}

function groupByReminder({ winners, storedHistory }: MergeInput): Map<string, ReminderGroup> {
  const groups = new Map<string, ReminderGroup>();
  function getGroup(reminderId: string): ReminderGroup {
    const group = groups.get(reminderId) ?? { storedHistory: [], incomingEntries: new Map() };
    groups.set(reminderId, group);
    return group;
  }

  const reminderIdsByEntry = new Map<string, string>();
  for (const entry of storedHistory) {
    getGroup(entry.reminderId).storedHistory.push(entry);
    reminderIdsByEntry.set(entry.id, entry.reminderId);
  }
  for (const change of winners) {
    if (change.tableName === 'reminders') getGroup(change.id).winner = change;
    if (change.tableName !== 'completions') continue;
    const reminderId = change.record?.reminderId ?? reminderIdsByEntry.get(change.id);
    if (reminderId !== undefined) getGroup(reminderId).incomingEntries.set(change.id, change.record);
  }
  return groups;
}

/** The merge of iCloud sync and shared lists: computes what follows from storing `winners`. Linear in its input. */
export function mergeChanges(input: MergeInput): MergeResult {
  const result: MergeResult = { derivedChanges: [], orphanedEntryIds: [], deferredEntryIds: new Set() };
  for (const [reminderId, { winner, storedHistory, incomingEntries }] of groupByReminder(input)) {
    const base = winner ?? input.storedReminders.get(reminderId);
    // History can arrive before its reminder.
    if (!base) continue;
    if (!base.record) {
      for (const { id } of storedHistory) if (incomingEntries.get(id) !== null) result.orphanedEntryIds.push(id);
      for (const [id, entry] of incomingEntries) if (entry) result.deferredEntryIds.add(id);
      continue;
    }

    const merged = mergeHistory({ reminder: base.record, isStoredWinner: !winner, storedHistory, incomingEntries });
    if (isDeepEqual(merged, base.record)) continue;
    // The smallest increment beats the base without beating a later edit by a user.
    const version = { updatedAt: base.updatedAt + 1, deviceId: input.deviceId };
    result.derivedChanges.push({ ...base, ...version, record: { ...merged, ...version } });
  }
  return result;
}
