import { listPermissions, readAndroidManifest, readInfoPlist } from './prebuild';

test('iOS explains full calendar access', () => {
  expect(readInfoPlist().NSCalendarsFullAccessUsageDescription).toMatch(/^Rondo imports birthdays/);
});

test('iOS declares no access to Apple Reminders', () => {
  expect(Object.keys(readInfoPlist()).filter((key) => key.startsWith('NSReminders'))).toEqual([]);
});

test('Android can read and write calendars', async () => {
  expect(listPermissions(await readAndroidManifest())).toEqual(
    expect.arrayContaining(['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR']),
  );
});
