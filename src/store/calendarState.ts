export type CalendarState = object;

export const INITIAL_CALENDAR_STATE: CalendarState = {};
