import type { Calendar } from '../../src/services/calendar/calendar';

export type FakeCalendar = Calendar;

export function createFakeCalendar(): FakeCalendar {
  return {};
}
