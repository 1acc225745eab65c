import * as z from 'zod/mini';

import { URGENT_MODES, type FireTime, type NotificationData } from './notifier';
import { notificationTargetSchema } from '../../domain/notifications';
import { localDateSchema, localTimeSchema } from '../../domain/valueSchemas';

const UNKNOWN_FIRE_TIME: FireTime = { date: '1970-01-01', time: '00:00', instant: 0 };

/** A missing or invalid value reads as a default, so that a notification of another version can still be cancelled. */
const storedDataSchema = z.object({
  fireAt: z.catch(z.object({ date: localDateSchema, time: localTimeSchema, instant: z.number() }), UNKNOWN_FIRE_TIME),
  target: z.catch(z.nullable(notificationTargetSchema), null),
  showsTitle: z.catch(z.boolean(), false),
  requiresUnlock: z.catch(z.boolean(), false),
  urgentMode: z.catch(z.nullable(z.enum(URGENT_MODES)), null),
});

/** Builds a notification's `data`, which the native module also reads. It omits `null`, which is no property list value. */
export function serializeData(fireAt: FireTime | null, payload: NotificationData): Record<string, unknown> {
  const { target, showsTitle, requiresUnlock, urgentMode } = payload;
  const fields = { fireAt, target, showsTitle, requiresUnlock, urgentMode };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}

export function parseData(data: unknown): { fireAt: FireTime; payload: NotificationData } {
  const { fireAt, ...payload } = storedDataSchema.parse(data ?? {});
  return { fireAt, payload };
}
