import type { AnchorMode } from '../schedule';

export type Unit = 'day' | 'week' | 'fortnight' | 'month' | 'quarter' | 'halfYear' | 'year';
export type DayPeriod = 'morning' | 'lateMorning' | 'noon' | 'afternoon' | 'evening' | 'night';

export const LAST_DAY = -1;

/** A partial description of a date, such as "Friday", "2 May" or "in 3 weeks". */
export interface DateFacts {
  year?: number;
  month?: number;
  /** 1 to 31, or `LAST_DAY`. */
  day?: number;
  weekday?: number;
  nth?: number;
  /** The distance from today in `offsetUnit`; defaults to 1. */
  offset?: number;
  offsetUnit?: Unit;
}

export interface TimeFacts {
  hour?: number;
  /** Added to `hour`; negative in "quarter to eight". */
  minute?: number;
  /** Set when `hour` is early enough to mean the afternoon, as in "at 3". */
  impliesAfternoon?: boolean;
  meridiem?: 'am' | 'pm';
  dayPeriod?: DayPeriod;
}

/** What the clauses of a phrase state, independent of its language. */
export interface Facts extends DateFacts, TimeFacts {
  interval?: number;
  unit?: Unit;
  /** Applies when no clause states `unit`: "Mondays" is weekly, unless "every 3 weeks" precedes it. */
  impliedUnit?: Unit;
  isEveryOtherWeekday?: boolean;
  anchorMode?: AnchorMode;
  start?: DateFacts;
  end?: DateFacts;
  /** The length of the series in `durationUnit`, as in "for 10 days". */
  duration?: number;
  durationUnit?: Unit;
  seasonStart?: number;
  seasonEnd?: number;
}
