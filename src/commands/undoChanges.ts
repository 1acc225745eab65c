import type { AppContext } from './appContext';
import { runTransaction, type Transaction } from './transaction';
import { applyDifference } from '../domain/difference';
import type { RecordChange, RecordTypes, TableName } from '../domain/records';

function undoChange(transaction: Transaction, { tableName, id, previous, next }: RecordChange): void {
  if (!previous) return transaction.deleteRecord(tableName, id);
  if (!next || tableName === 'completions') return transaction.saveRecord(tableName, previous);
  const current = transaction.state[tableName].get(id);
  if (current) transaction.saveRecord(tableName, applyDifference<RecordTypes[TableName]>(current, next, previous));
}

/** Reverts the fields that `changes` wrote. Other fields keep any edit that was made since. */
export async function undoChanges(context: AppContext, changes: readonly RecordChange[]): Promise<void> {
  await runTransaction(context, (transaction) => changes.forEach((change) => undoChange(transaction, change)));
}
