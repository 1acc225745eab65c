import type { NotificationPlan } from '../domain/notifications';
import type { NotifierStatus } from '../services/notifier/notifier';

/** The result of the latest reconciliation. */
export interface NotificationState {
  /** `null` until the first reconciliation. */
  status: NotifierStatus | null;
  plan: NotificationPlan;
  /** The number of planned notifications that the system refused. */
  unscheduledCount: number;
}

export const EMPTY_PLAN: NotificationPlan = { notifications: [], coveredUntil: null };

export const INITIAL_NOTIFICATION_STATE: NotificationState = { status: null, plan: EMPTY_PLAN, unscheduledCount: 0 };

export type DeliveryHealth = 'off' | 'incomplete' | 'inexact' | 'working';

/** Returns the most serious problem, or `null` before the first reconciliation. */
export function getDeliveryHealth({ status, unscheduledCount }: NotificationState): DeliveryHealth | null {
  if (!status) return null;
  if (status.permission !== 'granted') return 'off';
  if (unscheduledCount > 0) return 'incomplete';
  return status.hasExactAlarmPermission === false ? 'inexact' : 'working';
}
