import { getCalendars } from 'expo-localization';

import { createDeviceLocaleSource } from './deviceLocaleSource';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageCode: 'de', regionCode: 'CH', currencyCode: 'CHF' }, { languageCode: null }],
  getCalendars: jest.fn(),
}));

test.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('a week that starts on %s maps to the ISO weekday', (_name, firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(createDeviceLocaleSource().getLocale().firstWeekday).toBe(expected);
});
