import { readAndroidManifest, readGeneratedFile, readInfoPlist } from './prebuild';

test('both platforms build SQLite with SQLCipher', () => {
  expect(readGeneratedFile('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  expect(JSON.parse(readGeneratedFile('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
});

test('Android OS backup is off', async () => {
  const { manifest } = await readAndroidManifest();

  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('a device without a camera can install the app', async () => {
  const { manifest } = await readAndroidManifest();

  expect(manifest['uses-feature']).toContainEqual({
    $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
  });
});

test('iOS explains camera and photo access', () => {
  expect(readInfoPlist()).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('attach'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('attachments'),
  });
});
