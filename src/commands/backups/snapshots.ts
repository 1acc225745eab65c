import type * as z from 'zod/mini';

import { recordRepositories, tombstoneRepository } from '../../db/repositories';
import type { SqlSession } from '../../db/session';
import {
  collectIds,
  decodeJson,
  FileFormatError,
  parseValue,
  SNAPSHOT_VERSION,
  snapshotOutlineSchema,
  snapshotVersionSchema,
  type Snapshot,
  type WritePlan,
} from '../../domain/backup';
import { RECORD_SCHEMAS } from '../../domain/records';
import type { AppState } from '../../store/appStore';
import type { AppContext } from '../appContext';
import type { Transaction } from '../transaction';

const VALIDATION_BATCH_SIZE = 500;

export async function readSnapshot({ session, state }: { session: SqlSession; state: AppState }): Promise<Snapshot> {
  return {
    version: SNAPSHOT_VERSION,
    deviceId: state.settings.deviceId,
    records: {
      lists: [...state.lists.values()],
      categories: [...state.categories.values()],
      reminders: [...state.reminders.values()],
      completions: await recordRepositories.completions.listAll(session),
      attachments: [...state.attachments.values()],
      templates: [...state.templates.values()],
    },
  };
}

/** Holds the database mutex, so that the store and the history are of the same instant. */
export function takeSnapshot({ database, store }: AppContext): Promise<Snapshot> {
  return database.runExclusive((session) => readSnapshot({ session, state: store.getState() }));
}

/** Yields to the event loop between batches, so that a large table does not freeze the screen. */
async function parseTable<T>(schema: z.ZodMiniType<T>, values: unknown[] | undefined): Promise<T[]> {
  if (!values) throw new FileFormatError('damaged', 'The snapshot lacks a table');
  const records: T[] = [];
  for (const value of values) {
    records.push(parseValue(schema, value));
    if (records.length % VALIDATION_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  return records;
}

export async function decodeSnapshot(bytes: Uint8Array): Promise<Snapshot> {
  const value = decodeJson(snapshotVersionSchema, bytes);
  if (value.version > SNAPSHOT_VERSION) {
    throw new FileFormatError('newerFormat', `Snapshot version ${value.version} exceeds ${SNAPSHOT_VERSION}`);
  }
  const { records, ...outline } = parseValue(snapshotOutlineSchema, value);
  return {
    ...outline,
    records: {
      lists: await parseTable(RECORD_SCHEMAS.lists, records.lists),
      categories: await parseTable(RECORD_SCHEMAS.categories, records.categories),
      reminders: await parseTable(RECORD_SCHEMAS.reminders, records.reminders),
      completions: await parseTable(RECORD_SCHEMAS.completions, records.completions),
      attachments: await parseTable(RECORD_SCHEMAS.attachments, records.attachments),
      templates: await parseTable(RECORD_SCHEMAS.templates, records.templates),
    },
  };
}

/** Writes `plan` as local edits, which replace the same records on the user's other devices. */
export function writeAsEdits({ saveRecord, deleteRecord }: Transaction, plan: WritePlan): void {
  for (const { tableName, record } of plan.writes) saveRecord(tableName, record);
  for (const { tableName, record } of plan.deletions) deleteRecord(tableName, record.id);
}

/**
 * Writes `plan` with its own versions, so that newer edits on the user's other devices still win.
 * Only a record that was deleted here gets a new version, which it needs to beat its tombstone.
 */
export async function writeWithVersions(transaction: Transaction, plan: WritePlan): Promise<void> {
  const ids = plan.writes.map(({ record }) => record.id);
  const deletedIds = collectIds(await tombstoneRepository.listBy(transaction.session, 'id', ids));
  writeAsEdits(transaction, { ...plan, writes: plan.writes.filter(({ record }) => deletedIds.has(record.id)) });
  for (const { tableName, record } of plan.writes) {
    if (!deletedIds.has(record.id)) transaction.importRecord(tableName, record);
  }
}
