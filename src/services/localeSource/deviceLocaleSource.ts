import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleSource } from './localeSource';

export function createDeviceLocaleSource(): LocaleSource {
  return {
    getLocale() {
      const locales = getLocales();
      const [calendar] = getCalendars();
      // expo-localization numbers Sunday as 1.
      const firstWeekday = (calendar.firstWeekday ?? Weekday.MONDAY) - 1 || 7;
      return {
        languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
        regionCode: locales[0].regionCode,
        currencyCode: locales[0].currencyCode,
        uses24HourClock: calendar.uses24hourClock ?? true,
        firstWeekday,
      };
    },
  };
}
