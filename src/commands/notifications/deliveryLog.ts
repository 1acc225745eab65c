import * as z from 'zod/mini';

import type { Instant } from '../../domain/localDate';
import type { KeyValueStore } from '../../services/keyValueStore/keyValueStore';
import type { PendingNotification } from '../../services/notifier/notifier';

const STORAGE_KEY = 'notificationLog';

/** No two time zones are further apart. */
const RETENTION_MS = 26 * 60 * 60_000;

const logSchema = z.array(
  z.object({
    id: z.string(),
    reminderId: z.nullable(z.string()),
    date: z.string(),
    time: z.string(),
    instant: z.number(),
  }),
);

type LogEntry = z.infer<typeof logSchema>[number];

/**
 * Remembers the scheduled notifications, because the system forgets one that the user has swiped away.
 * Without the log, a 09:00 notification would be delivered again after a flight west.
 */
export interface DeliveryLog {
  /** Logged notifications whose instant has recently passed and that have left the pending list. */
  delivered: LogEntry[];
  /** Stores `delivered` and `scheduled`, unless nothing has changed. */
  saveLog: (scheduled: PendingNotification[]) => Promise<void>;
}

function parseLog(json: string): LogEntry[] {
  try {
    return logSchema.parse(JSON.parse(json));
  } catch {
    // A damaged log costs at most one repeated notification.
    return [];
  }
}

function createEntry({ id, fireAt, payload }: PendingNotification): LogEntry {
  const { date, time, instant } = fireAt;
  return { id, reminderId: payload.target?.reminderId ?? null, date, time, instant };
}

export async function loadDeliveryLog(
  keyValueStore: KeyValueStore,
  pendingIds: ReadonlySet<string>,
  now: Instant,
): Promise<DeliveryLog> {
  const storedJson = (await keyValueStore.getItem(STORAGE_KEY)) ?? '[]';
  const delivered = parseLog(storedJson).filter(
    ({ id, instant }) => instant <= now && instant > now - RETENTION_MS && !pendingIds.has(id),
  );
  return {
    delivered,
    async saveLog(scheduled) {
      const json = JSON.stringify([...delivered, ...scheduled.map(createEntry)]);
      if (json !== storedJson) await keyValueStore.setItem(STORAGE_KEY, json);
    },
  };
}
