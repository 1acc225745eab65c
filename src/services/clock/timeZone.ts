import {
  createDate,
  createTime,
  getMinuteOfDay,
  getUtcMidnight,
  MILLISECONDS_PER_DAY,
  type Instant,
  type TimeZone,
} from '../../domain/localDate';

/** `getUtcOffset` returns the zone's offset at an instant, in milliseconds. The zone of the process plays no part. */
export function createTimeZone(getUtcOffset: (instant: Instant) => number): TimeZone {
  return {
    getLocalDateTime(instant) {
      const shifted = new Date(instant + getUtcOffset(instant));
      return {
        date: createDate(shifted.getUTCFullYear(), shifted.getUTCMonth() + 1, shifted.getUTCDate()),
        time: createTime(shifted.getUTCHours() * 60 + shifted.getUTCMinutes()),
      };
    },
    getInstant({ date, time }) {
      const wallClockMs = getUtcMidnight(date) + getMinuteOfDay(time) * 60_000;
      const earlierOffset = getUtcOffset(wallClockMs - MILLISECONDS_PER_DAY);
      if (getUtcOffset(wallClockMs - earlierOffset) === earlierOffset) return wallClockMs - earlierOffset;
      const laterOffset = getUtcOffset(wallClockMs + MILLISECONDS_PER_DAY);
      // As in ECMAScript, a time that the transition skips takes the offset from before it.
      return wallClockMs - (getUtcOffset(wallClockMs - laterOffset) === laterOffset ? laterOffset : earlierOffset);
    },
  };
}
