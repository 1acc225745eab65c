import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { hasGeneratedFile, listPermissions, PROJECT_ROOT, readAndroidManifest } from './prebuild';
import { dependencies } from '../../package.json';

/** The manifests that Gradle merges into the app's, except those of Maven artifacts, which only a build downloads. */
async function readLibraryManifests() {
  const directories = [
    ...fs.readdirSync(path.join(PROJECT_ROOT, 'modules')).map((name) => `modules/${name}`),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ];
  const files = directories.map((name) => path.join(PROJECT_ROOT, name, 'android/src/main/AndroidManifest.xml'));
  const documents = await Promise.all(files.map((file) => XML.readXMLAsync({ path: file, fallback: '<manifest />' })));
  return documents.filter(({ manifest }) => manifest) as AndroidConfig.Manifest.AndroidManifest[];
}

test('the app and its libraries request only the permissions that a feature uses', async () => {
  const appManifest = await readAndroidManifest();
  const removals = appManifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
  const permissions = new Set([appManifest, ...(await readLibraryManifests())].flatMap(listPermissions));
  for (const { $ } of removals) permissions.delete($['android:name']);

  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('ShortcutActivity is the only component that a library exports', async () => {
  const applications = (await readLibraryManifests()).flatMap(({ manifest }) => manifest.application ?? []);
  const components = applications.flatMap((application) =>
    ['activity', 'provider', 'receiver', 'service'].flatMap((tag) => application[tag] ?? []),
  );

  expect(components.filter(({ $ }) => $['android:exported'] === 'true').map(({ $ }) => $['android:name'])).toEqual([
    'app.rondo.widgets.ShortcutActivity',
  ]);
});

test('the app declares rules for a transfer to a new phone', async () => {
  const [{ $ }] = (await readAndroidManifest('rondo-privacy')).manifest.application;
  const resourcePath = $['android:dataExtractionRules'].replace('@', '');

  expect(hasGeneratedFile(`modules/rondo-privacy/android/src/main/res/${resourcePath}.xml`)).toBe(true);
});

test('`expo run:android` launches MainActivity, which every icon leaves enabled', async () => {
  const activity = AndroidConfig.Manifest.getRunnableActivity(await readAndroidManifest());

  expect({ ...activity.$ }).toMatchObject({ 'android:name': '.MainActivity', 'android:exported': 'true' });
});
