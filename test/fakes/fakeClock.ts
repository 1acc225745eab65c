import { tzOffset } from '@date-fns/tz';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Instant, LocalDate, LocalTime, TimeZone } from '../../src/domain/localDate';
import type { Clock } from '../../src/services/clock/clock';
import { createTimeZone } from '../../src/services/clock/timeZone';

const QUARTER_HOUR_MS = 15 * 60_000;

export interface FakeClock extends Clock {
  state: StoreApi<{ offsetMs: number; timeZoneName: string }>;
  setNow: (instant: Instant) => void;
  setLocalTime: (date: LocalDate, time?: LocalTime) => void;
}

/** Converts in the named IANA zone, whatever the zone of the process is. */
export function createNamedTimeZone(getName: () => string): TimeZone {
  // `tzOffset` is slow, and an offset changes only on a quarter hour.
  const offsets = new Map<string, number>();
  return createTimeZone((instant) => {
    const key = `${getName()} ${Math.floor(instant / QUARTER_HOUR_MS)}`;
    const offset = offsets.get(key) ?? tzOffset(getName(), new Date(instant)) * 60_000;
    offsets.set(key, offset);
    return offset;
  });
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
