import { tzOffset } from '@date-fns/tz';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createDate,
  createTime,
  getMinuteOfDay,
  getUtcMidnight,
  MILLISECONDS_PER_DAY,
  type Instant,
  type LocalDate,
  type LocalTime,
  type TimeZone,
} from '../../src/domain/localDate';
import type { Clock } from '../../src/services/clock/clock';

export interface FakeClock extends Clock {
  state: StoreApi<{ offsetMs: number; timeZoneName: string }>;
  setNow: (instant: Instant) => void;
  setLocalTime: (date: LocalDate, time?: LocalTime) => void;
}

/** Converts in the named IANA zone, whatever the zone of the process is. */
export function createNamedTimeZone(getName: () => string): TimeZone {
  const getOffsetMs = (instant: Instant): number => tzOffset(getName(), new Date(instant)) * 60_000;
  return {
    getLocalDateTime(instant) {
      const shifted = new Date(instant + getOffsetMs(instant));
      return {
        date: createDate(shifted.getUTCFullYear(), shifted.getUTCMonth() + 1, shifted.getUTCDate()),
        time: createTime(shifted.getUTCHours() * 60 + shifted.getUTCMinutes()),
      };
    },
    getInstant({ date, time }) {
      const wallClockMs = getUtcMidnight(date) + getMinuteOfDay(time) * 60_000;
      // As in ECMAScript, the offset before a transition applies to both skipped and repeated times.
      const offsets = [
        getOffsetMs(wallClockMs - MILLISECONDS_PER_DAY),
        getOffsetMs(wallClockMs + MILLISECONDS_PER_DAY),
      ] as const;
      return wallClockMs - (offsets.find((offset) => getOffsetMs(wallClockMs - offset) === offset) ?? offsets[0]);
    },
  };
}

/** The time is `getBaseTime()` plus an offset, so the default clock stands still until it is set. */
export function createFakeClock(timeZoneName = 'Europe/Berlin', getBaseTime = (): Instant => 0): FakeClock {
  const state = createStore(() => ({ offsetMs: 0, timeZoneName }));
  const timeZone = createNamedTimeZone(() => state.getState().timeZoneName);
  const setNow = (instant: Instant): void => state.setState({ offsetMs: instant - getBaseTime() });
  return {
    ...timeZone,
    state,
    setNow,
    setLocalTime: (date, time = '08:00') => setNow(timeZone.getInstant({ date, time })),
    getNow: () => getBaseTime() + state.getState().offsetMs,
    subscribe: (listener) => state.subscribe(() => listener()),
  };
}
