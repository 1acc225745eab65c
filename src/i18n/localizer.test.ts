import { de } from './de';
import { listWeekdays } from './describeDate';
import { describeSchedule } from './describeSchedule';
import { en } from './en';
import { getLocalizer } from './localizer';
import { buildSchedule, TODAY } from '../../test/builders';
import { DEFAULT_SETTINGS } from '../domain/settings';

function createLocalizer(localeFields = {}) {
  const deviceLocale = {
    languageCodes: ['en'],
    regionCode: 'GB',
    uses24HourClock: true,
    firstWeekday: 1,
    ...localeFields,
  };
  return getLocalizer({ settings: DEFAULT_SETTINGS, deviceLocale });
}

function listPlaceholders(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    const names = key.endsWith('_one') ? [] : (value.match(/{{\w+}}/g) ?? []);
    return names.map((name) => `${prefix}${key} ${name}`);
  });
}

test('the system language is the first preferred one that Rondo has', () => {
  expect(createLocalizer({ languageCodes: ['fr', 'de', 'en'] }).language).toBe('de');
});

test('dates follow the region', () => {
  expect(createLocalizer({ regionCode: 'US' }).formatDate('2027-03-01', 'dayMonth')).toBe('March 1');
});

test('a date in another year names the year', () => {
  expect(createLocalizer().formatDate('2028-03-01', 'dayMonth', TODAY)).toBe('1 March 2028');
});

test('times follow the 12-hour setting', () => {
  expect(createLocalizer({ uses24HourClock: false }).formatTime('19:05')).toMatch(/^7:05\spm$/);
});

test('the week starts on the first weekday of the device', () => {
  expect(listWeekdays(createLocalizer({ firstWeekday: 7 }))).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test.each([
  ['en', { interval: 3 }, 'Every 3 months, counted from the day it is done'],
  ['en', { anchorMode: 'fixed', activeMonths: [1, 2, 11, 12] }, 'Every month, on fixed dates, Nov to Feb'],
  ['de', { scheduleType: 'everyOtherWeekday', weekday: 2 }, 'Jeden zweiten Dienstag'],
  ['de', { scheduleType: 'nthWeekdayOfMonth', weekday: 5, nth: -1 }, 'Jeden letzten Freitag im Monat'],
])('in %s, %j reads "%s"', (language, fields, expected) => {
  expect(describeSchedule(createLocalizer({ languageCodes: [language] }), buildSchedule(fields), TODAY)).toBe(expected);
});

test('each German text has the placeholders of the English one', () => {
  expect(new Set(listPlaceholders(de))).toEqual(new Set(listPlaceholders(en)));
});
