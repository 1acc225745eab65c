import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, readGeneratedFile } from './prebuild';

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/rondo-document-reader/android');

test('the Android build lists JitPack, which serves Tesseract4Android', () => {
  expect(readGeneratedFile('android/build.gradle')).toContain('jitpack.io');
});

test.each(['deu', 'eng'])('the %s language data is installed where Gradle reads it', (language) => {
  const buildScript = fs.readFileSync(path.join(MODULE_DIRECTORY, 'build.gradle'), 'utf8');
  const archivePath = /file\("(.*)"\)/.exec(buildScript)[1].replaceAll('${language}', language);

  expect(fs.existsSync(path.join(MODULE_DIRECTORY, archivePath))).toBe(true);
});
