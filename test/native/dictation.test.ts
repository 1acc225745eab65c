import fs from 'node:fs';
import path from 'node:path';

import { listPermissions, PROJECT_ROOT, readAndroidManifest, readInfoPlist } from './prebuild';
import { SPEECH_EVENT_TYPES } from '../../src/services/speechRecognizer/speechRecognizer';

function readSources(directory: string) {
  const absolutePath = path.join(PROJECT_ROOT, 'modules/rondo-speech', directory);
  const names = fs.readdirSync(absolutePath);
  return names.map((name) => fs.readFileSync(path.join(absolutePath, name), 'utf8')).join('\n');
}

const SOURCES = { Swift: readSources('ios'), Kotlin: readSources('android/src/main/java/app/rondo/speech') };

test.each(['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription'])('iOS declares %s', (key) => {
  expect(readInfoPlist()[key]).toMatch(/^Rondo /);
});

test('Android requests the microphone', async () => {
  expect(listPermissions(await readAndroidManifest())).toContain('android.permission.RECORD_AUDIO');
});

test.each(['Swift', 'Kotlin'])('%s names every function and event that TypeScript uses', (language) => {
  const names = ['listOnDeviceLocales', 'requestPermission', 'startListening', 'stopListening', 'onSpeechEvent'];

  expect([...names, ...SPEECH_EVENT_TYPES].filter((name) => !SOURCES[language].includes(`"${name}"`))).toEqual([]);
});

test('Swift requires on-device recognition', () => {
  expect(SOURCES.Swift).toContain('requiresOnDeviceRecognition = true');
});

test('Kotlin never creates the default recognizer, which may use a server', () => {
  expect(SOURCES.Kotlin).not.toContain('createSpeechRecognizer');
});
