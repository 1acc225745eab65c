export interface DeviceLocale {
  /** The user's preferred ISO 639-1 languages, most preferred first. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean;
  /** ISO weekday: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

export interface LocaleSource {
  getLocale: () => DeviceLocale;
}
