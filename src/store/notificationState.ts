import type { LocalDate } from '../domain/localDate';
import type { NotifierStatus } from '../services/notifier/notifier';

export interface NotificationState {
  /** `null` until the first reconciliation. */
  status: NotifierStatus | null;
  /** The date of the last pending notification when the plan did not fit, else `null`. */
  coveredUntil: LocalDate | null;
}

export const INITIAL_NOTIFICATION_STATE: NotificationState = { status: null, coveredUntil: null };
