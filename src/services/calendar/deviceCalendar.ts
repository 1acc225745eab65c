import type { Calendar } from './calendar';

export function createDeviceCalendar(): Calendar {
  throw new Error('createDeviceCalendar is not implemented');
}
