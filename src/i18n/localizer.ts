import type { TFunction } from 'i18next';

import { i18n } from './i18n';
import { getMinuteOfDay, getUtcMidnight, type LocalDate, type LocalTime } from '../domain/localDate';
import { LANGUAGES, type Language, type Settings } from '../domain/settings';
import type { DeviceLocale } from '../services/localeSource/localeSource';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'long' },
  dayShortMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Localizer {
  t: TFunction;
  language: Language;
  /** The app language with the device's region, for `Intl`. */
  languageTag: string;
  deviceLocale: DeviceLocale;
  /** Adds the year when `today` is given and lies in another year. */
  formatDate: (date: LocalDate, style: DateStyle, today?: LocalDate) => string;
  formatTime: (time: LocalTime) => string;
}

function createLocalizer(language: Language, deviceLocale: DeviceLocale): Localizer {
  const languageTag = deviceLocale.regionCode ? `${language}-${deviceLocale.regionCode}` : language;
  const formatters = new Map<string, Intl.DateTimeFormat>();

  function formatUtc(key: string, options: Intl.DateTimeFormatOptions, instant: number): string {
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    formatters.set(key, formatter);
    return formatter.format(instant);
  }

  return {
    t: i18n.getFixedT(language),
    language,
    languageTag,
    deviceLocale,
    formatDate(date, style, today = date) {
      if (date.slice(0, 4) === today.slice(0, 4)) return formatUtc(style, DATE_STYLES[style], getUtcMidnight(date));
      return formatUtc(`${style}WithYear`, { ...DATE_STYLES[style], year: 'numeric' }, getUtcMidnight(date));
    },
    formatTime(time) {
      if (deviceLocale.uses24HourClock) return time;
      return formatUtc('time', { hour: 'numeric', minute: '2-digit', hour12: true }, getMinuteOfDay(time) * 60_000);
    },
  };
}

function resolveLanguage(setting: Settings['language'], { languageCodes }: DeviceLocale): Language {
  if (setting !== 'system') return setting;
  return languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en';
}

const localizerCache = new WeakMap<DeviceLocale, Partial<Record<Language, Localizer>>>();

/** Returns the same object while the language and the locale are unchanged. Pass the store's state. */
export function getLocalizer({
  settings,
  deviceLocale,
}: {
  settings: Settings;
  deviceLocale: DeviceLocale;
}): Localizer {
  const language = resolveLanguage(settings.language, deviceLocale);
  const localizers = localizerCache.get(deviceLocale) ?? {};
  localizerCache.set(deviceLocale, localizers);
  return (localizers[language] ??= createLocalizer(language, deviceLocale));
}
