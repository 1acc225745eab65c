import type { AppContext } from './appContext';
import { writeRecords, type PendingWrite, type WriteContext } from './writeRecords';
import { runSqlTransaction } from '../db/session';
import type { LocalDate } from '../domain/localDate';
import type { RecordChange, RecordTypes, TableName, Tombstone } from '../domain/records';
import type { Unversioned } from '../domain/recordVersion';
import { applyRecordChanges } from '../store/recordMaps';

/** Record writes are buffered until the work returns, so `state` and queries do not reflect them. */
export interface Transaction extends WriteContext {
  today: LocalDate;
  createId: () => string;
  /** Inserts or replaces `record` as a local edit with a new version. */
  saveRecord: <T extends TableName>(tableName: T, record: Unversioned<RecordTypes[T]>) => void;
  /** Replaces the record with a tombstone. */
  deleteRecord: (tableName: TableName, id: string) => void;
  /** Stores a record from elsewhere and keeps its version. */
  importRecord: <T extends TableName>(tableName: T, record: RecordTypes[T]) => void;
  importTombstone: (tombstone: Tombstone) => void;
}

export interface Commit<T> {
  result: T;
  /** Pass these to `undoChanges` to revert the transaction. */
  changes: RecordChange[];
}

type WriteBuffer = Map<TableName, Map<string, PendingWrite>>;

function createTransaction({ services }: AppContext, writeContext: WriteContext, buffer: WriteBuffer): Transaction {
  function bufferWrite(tableName: TableName, write: PendingWrite): void {
    const writes = buffer.get(tableName) ?? new Map<string, PendingWrite>();
    buffer.set(tableName, writes.set(write.id, write));
  }

  return {
    ...writeContext,
    today: services.clock.getLocalDateTime(writeContext.now).date,
    createId: () => services.cipher.createId(),
    saveRecord: (tableName, record) => bufferWrite(tableName, { id: record.id, record }),
    deleteRecord: (tableName, id) => bufferWrite(tableName, { id, record: null }),
    importRecord: (tableName, record) => bufferWrite(tableName, { id: record.id, record, version: record }),
    importTombstone: (version) => bufferWrite(version.tableName, { id: version.id, record: null, version }),
  };
}

/**
 * Runs `work` in one database transaction and updates the store after the commit.
 * Transactions run one at a time, so `work` sees the result of every earlier one. It must not start another.
 */
export function runTransaction<T>(
  context: AppContext,
  work: (transaction: Transaction) => T | Promise<T>,
): Promise<Commit<T>> {
  const { database, store, services } = context;
  return database.runExclusive(async (session) => {
    const writeContext = { session, state: store.getState(), now: services.clock.getNow() };
    const commit = await runSqlTransaction(session.connection, async () => {
      const buffer: WriteBuffer = new Map();
      const result = await work(createTransaction(context, writeContext, buffer));
      let changes: RecordChange[] = [];
      for (const [tableName, writes] of buffer) {
        changes = changes.concat(await writeRecords(writeContext, tableName, [...writes.values()]));
      }
      return { result, changes };
    });
    const { changes } = commit;
    if (changes.length > 0)
      store.setState((state) => ({ ...applyRecordChanges(state, changes), lastChanges: changes }));
    return commit;
  });
}
