export function CalendarSyncScreen(): null {
  return null;
}
