import type { Clock } from './clock';
import { createDate, createTime, getDateParts, getMinuteOfDay } from '../../domain/localDate';

/** Polling also detects a manual clock or time zone change, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 5_000;

function getDayKey(): string {
  const now = new Date();
  return `${now.toDateString()} ${now.getTimezoneOffset()}`;
}

export function createDeviceClock(): Clock {
  return {
    getNow: () => Date.now(),
    getLocalDateTime(instant) {
      const value = new Date(instant);
      return {
        date: createDate(value.getFullYear(), value.getMonth() + 1, value.getDate()),
        time: createTime(value.getHours() * 60 + value.getMinutes()),
      };
    },
    getInstant({ date, time }) {
      const { year, month, day } = getDateParts(date);
      return new Date(year, month - 1, day, 0, getMinuteOfDay(time)).getTime();
    },
    subscribe(listener) {
      let dayKey = getDayKey();
      const timer = setInterval(() => {
        if (dayKey === getDayKey()) return;
        dayKey = getDayKey();
        listener();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
