import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_CALENDAR_STATE, type CalendarState } from './calendarState';
import { INITIAL_NOTIFICATION_STATE, type NotificationState } from './notificationState';
import type { RecordMaps } from './recordMaps';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';
import type { LocalDate } from '../domain/localDate';
import type { RecordChange } from '../domain/records';
import type { Settings } from '../domain/settings';
import type { DeviceLocale } from '../services/localeSource/localeSource';

/** A screen that something outside the app asked for. It waits for onboarding and the app lock. */
export type NavigationRequest =
  | { screen: 'Home' }
  | { screen: 'ReminderDetail'; reminderId: string }
  | { screen: 'ReminderEditor'; title?: string }
  | { screen: 'JoinList'; invitationUrl: string };

export interface AppState extends RecordMaps {
  /** The writes of the most recent transaction. */
  lastChanges: readonly RecordChange[];
  settings: Settings;
  deviceLocale: DeviceLocale;
  today: LocalDate;
  /** The user has authenticated since the app was last in the background. */
  isAuthenticated: boolean;
  navigationRequest: NavigationRequest | null;
  notifications: NotificationState;
  calendar: CalendarState;
  sync: SyncState;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(loaded: RecordMaps & Pick<AppState, 'settings' | 'deviceLocale' | 'today'>): AppStore {
  return createStore<AppState>(() => ({
    ...loaded,
    lastChanges: [],
    isAuthenticated: false,
    navigationRequest: null,
    notifications: INITIAL_NOTIFICATION_STATE,
    calendar: INITIAL_CALENDAR_STATE,
    sync: INITIAL_SYNC_STATE,
  }));
}

export function selectIsLocked({ settings, isAuthenticated }: AppState): boolean {
  return settings.appLock && !isAuthenticated;
}
