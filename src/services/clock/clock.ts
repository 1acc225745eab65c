import type { Instant, LocalDate, TimeZone } from '../../domain/localDate';
import type { Unsubscribe } from '../unsubscribe';

/** The current time and the device's time zone. */
export interface Clock extends TimeZone {
  getNow: () => Instant;
  /** Calls `listener` when the local date or the UTC offset changes. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export function getToday(clock: Clock): LocalDate {
  return clock.getLocalDateTime(clock.getNow()).date;
}
