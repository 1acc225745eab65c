import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import english from '../locales/en.json';

/** `remindersPermission: false` omits the usage strings for Apple Reminders, which the app never reads. */
const withCalendar: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      'expo-calendar',
      { calendarPermission: english.ios.NSCalendarsFullAccessUsageDescription, remindersPermission: false },
    ],
  ]);

export default withCalendar;
