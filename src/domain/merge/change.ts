import * as z from 'zod/mini';

import { RECORD_SCHEMAS, TABLE_NAMES, type RecordTypes, type TableName } from '../records';
import { createRangeSchema } from '../valueSchemas';

const GENERATION_DIGITS = 9;
const UPDATED_AT_DIGITS = 15;

export const DEVICE_ID_PATTERN = /^[\w-]{0,64}$/;

export interface ChangeVersion {
  /** Counts creations and deletions of the record, so that a deletion beats every edit that did not see it. */
  generation: number;
  updatedAt: number;
  deviceId: string;
}

/** One version of one record as it travels between devices. `record` is `null` for a tombstone. */
export type Change<T extends TableName = TableName> = {
  [Name in T]: ChangeVersion & { tableName: Name; id: string; record: RecordTypes[Name] | null };
}[T];

const changeSchema = z.object({
  tableName: z.enum(TABLE_NAMES),
  id: z.string().check(z.minLength(1)),
  generation: createRangeSchema(1, 10 ** (GENERATION_DIGITS - 1)),
  updatedAt: createRangeSchema(0, 10 ** (UPDATED_AT_DIGITS - 1)),
  deviceId: z.string().check(z.regex(DEVICE_ID_PATTERN)),
  record: z.unknown(),
});

/** Returns a string that sorts by `generation`, then `updatedAt`, then `deviceId`. */
export function encodeVersion({ generation, updatedAt, deviceId }: ChangeVersion): string {
  const paddedGeneration = String(generation).padStart(GENERATION_DIGITS, '0');
  return `${paddedGeneration}-${String(updatedAt).padStart(UPDATED_AT_DIGITS, '0')}-${deviceId}`;
}

/** Returns a positive number when `first` wins, a negative one when `second` wins and 0 for the same version. */
export function compareVersions(first: ChangeVersion, second: ChangeVersion): number {
  const deviceOrder = Number(first.deviceId > second.deviceId) - Number(first.deviceId < second.deviceId);
  return first.generation - second.generation || first.updatedAt - second.updatedAt || deviceOrder;
}

function hasConsistentKind(change: Change): boolean {
  if (change.tableName !== 'reminders' || !change.record) return true;
  const { kind, person, contract } = change.record;
  return (kind === 'birthday') === (person !== null) && (kind === 'contract') === (contract !== null);
}

/** Validates a change from another device. Throws when `value` is invalid. */
export function parseChange(value: unknown): Change {
  const { record: rawRecord, ...header } = changeSchema.parse(value);
  const record = rawRecord === null ? null : RECORD_SCHEMAS[header.tableName].parse(rawRecord);
  if (record && record.id !== header.id) throw new Error('record.id differs from the id of the change');
  const change = { ...header, record } as Change;
  if (!hasConsistentKind(change)) throw new Error('record.kind does not match record.person and record.contract');
  return change;
}
