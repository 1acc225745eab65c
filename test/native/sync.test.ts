import { readEntitlements } from './prebuild';

it('entitles the app to its default CloudKit container', () => {
  expect(readEntitlements()).toMatchObject({
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.rondo.reminders'],
  });
});
