import type { CalendarInfo } from '../domain/calendar';
import type { CalendarPermission } from '../services/calendar/calendar';

/** `unavailable` means that the permission or the target calendar is missing. */
export type CalendarSyncStatus = 'off' | 'syncing' | 'synced' | 'unavailable' | 'failed';

export interface CalendarState {
  /** `null` until the first check. */
  permission: CalendarPermission | null;
  /** Empty without the permission. */
  calendars: readonly CalendarInfo[];
  syncStatus: CalendarSyncStatus;
  /** The number of events in the target calendar after the last successful sync. */
  eventCount: number;
  /** Each increment requests a sync. */
  retryCount: number;
}

export const INITIAL_CALENDAR_STATE: CalendarState = {
  permission: null,
  calendars: [],
  syncStatus: 'off',
  eventCount: 0,
  retryCount: 0,
};
