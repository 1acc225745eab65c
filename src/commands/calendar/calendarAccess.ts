import { isDeepEqual } from '../../domain/difference';
import type { CalendarState } from '../../store/calendarState';
import type { AppContext } from '../appContext';

export function updateCalendarState({ store }: AppContext, patch: Partial<CalendarState>): void {
  const current = store.getState().calendar;
  const calendar = { ...current, ...patch };
  if (!isDeepEqual(calendar, current)) store.setState({ calendar });
}

/** Reads the permission and the calendars into the store. It shows no prompt. */
export async function refreshCalendarAccess(context: AppContext): Promise<CalendarState> {
  const { calendar } = context.services;
  const permission = await calendar.getPermission();
  updateCalendarState(context, {
    permission,
    calendars: permission === 'granted' ? await calendar.listCalendars() : [],
  });
  return context.store.getState().calendar;
}

/** Shows the system prompt and resolves to whether access is granted. */
export async function requestCalendarPermission(context: AppContext): Promise<boolean> {
  await context.services.calendar.requestPermission();
  return (await refreshCalendarAccess(context)).permission === 'granted';
}

export function retryCalendarSync(context: AppContext): void {
  const { retryCount } = context.store.getState().calendar;
  updateCalendarState(context, { syncStatus: 'syncing', retryCount: retryCount + 1 });
}
