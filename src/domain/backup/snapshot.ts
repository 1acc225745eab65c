import * as z from 'zod/mini';

import type { RecordTypes, TableName } from '../records';

export const SNAPSHOT_VERSION = 1;

export type RecordSet = { [T in TableName]: RecordTypes[T][] };

/** All user data at one instant. Backups and the encrypted export both hold one. */
export interface Snapshot {
  version: number;
  /** The device that took the snapshot. */
  deviceId: string;
  records: RecordSet;
}

export const snapshotVersionSchema = z.looseObject({ version: z.int() });

/** The records are validated separately, in batches. */
export const snapshotOutlineSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  deviceId: z.string(),
  records: z.record(z.string(), z.array(z.unknown())),
});

/** Birthdays and contracts are reminders too. Lists and categories alone are not worth a backup. */
export function countItems({ reminders, templates }: RecordSet): number {
  return reminders.length + templates.length;
}
