import { createTime, MINUTES_PER_DAY, type LocalTime } from '../localDate';
import type { DayPeriod, TimeFacts } from './facts';

const DAY_PERIOD_TIMES: Record<DayPeriod, LocalTime> = {
  morning: '08:00',
  lateMorning: '10:00',
  noon: '12:00',
  afternoon: '15:00',
  evening: '19:00',
  night: '21:00',
};

/** "2 at night" is in the early morning, and "1 at noon" is in the afternoon. */
const LAST_SMALL_HOUR = 5;

function resolveHour(hour: number, { meridiem, dayPeriod, impliesAfternoon }: TimeFacts): number {
  if (hour === 0 || hour > 12) return hour;
  if (meridiem) return (hour % 12) + (meridiem === 'pm' ? 12 : 0);
  switch (dayPeriod) {
    case 'morning':
    case 'lateMorning':
      return hour;
    case 'noon':
      return hour <= LAST_SMALL_HOUR ? hour + 12 : hour;
    case 'afternoon':
      return (hour % 12) + 12;
    case 'evening':
      return hour + 12;
    case 'night':
      return hour <= LAST_SMALL_HOUR ? hour : hour + 12;
    case undefined:
      return impliesAfternoon ? hour + 12 : hour;
  }
}

export function resolveTime(facts: TimeFacts): LocalTime | null {
  if (facts.hour === undefined) return facts.dayPeriod ? DAY_PERIOD_TIMES[facts.dayPeriod] : null;
  const minuteOfDay = resolveHour(facts.hour, facts) * 60 + (facts.minute ?? 0);
  return createTime((minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY);
}
