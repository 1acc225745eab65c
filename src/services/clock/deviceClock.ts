import type { Clock } from './clock';
import { createTimeZone } from './timeZone';
import { requireRemindersModule } from '../notifier/remindersModule';

/** Polling also detects a manual clock or time zone change, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 5_000;

export function createDeviceClock(): Clock {
  // Hermes caches the time zone until the app restarts, so the offset comes from the system and not from `Date`.
  const nativeModule = requireRemindersModule();
  const timeZone = createTimeZone((instant) => nativeModule.getUtcOffset(instant));

  function getDayKey(): string {
    const now = Date.now();
    return `${timeZone.getLocalDateTime(now).date} ${nativeModule.getUtcOffset(now)}`;
  }

  return {
    ...timeZone,
    getNow: () => Date.now(),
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
