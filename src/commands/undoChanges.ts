import type { AppContext } from './appContext';
import { runTransaction, type Transaction } from './transaction';
import { applyDifference } from '../domain/difference';
import type { RecordChange, RecordTypes, TableName } from '../domain/records';

/** A later Done or Skip has replaced the dates that `change` wrote, even where it computed equal ones. */
function isSuperseded({ state }: Transaction, change: RecordChange): boolean {
  if (change.tableName !== 'reminders' || !change.previous || !change.next) return false;
  const { lastRecordedAt } = change.next;
  const isCompletion = lastRecordedAt !== change.previous.lastRecordedAt;
  return isCompletion && state.reminders.get(change.id)?.lastRecordedAt !== lastRecordedAt;
}

function undoChange(transaction: Transaction, change: RecordChange): void {
  const { tableName, id, previous, next } = change;
  if (!previous) return transaction.deleteRecord(tableName, id);
  if (!next || tableName === 'completions') return transaction.saveRecord(tableName, previous);
  const current = transaction.state[tableName].get(id);
  if (!current || isSuperseded(transaction, change)) return;
  transaction.saveRecord(tableName, applyDifference<RecordTypes[TableName]>(previous, next, current));
}

/** Reverts the fields that `changes` wrote. A field that was edited since keeps that edit. */
export async function undoChanges(context: AppContext, changes: readonly RecordChange[]): Promise<void> {
  await runTransaction(context, (transaction) => changes.forEach((change) => undoChange(transaction, change)));
}
