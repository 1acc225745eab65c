import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {
  getPrebuildRoot,
  PROJECT_ROOT,
  readEntitlements,
  readGeneratedFile,
  readInfoPlist,
  readPbxproj,
  readPlist,
} from './prebuild';

const APP_MANIFEST = 'ios/Rondo/PrivacyInfo.xcprivacy';
const WIDGET_MANIFEST = 'targets/widget/PrivacyInfo.xcprivacy';

/** The Swift names of the APIs for which Apple requires a reason. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults|@AppStorage/,
  NSPrivacyAccessedAPICategoryFileTimestamp: /creationDate|[mM]odificationDate|\b[fl]?stat\(|getattrlist/,
  NSPrivacyAccessedAPICategoryDiskSpace: /volume\w+Capacity|system(Free)?Size|statv?fs\(/,
  NSPrivacyAccessedAPICategorySystemBootTime: /systemUptime|mach_absolute_time/,
  NSPrivacyAccessedAPICategoryActiveKeyboards: /activeInputModes/,
};

/** Reads every Swift file under `directory` of the prebuilt copy. */
function readSwiftSources(directory: string): string {
  const files = fs.readdirSync(path.join(getPrebuildRoot(), directory), { recursive: true, encoding: 'utf8' });
  return files
    .filter((file) => file.endsWith('.swift'))
    .map((file) => readGeneratedFile(`${directory}/${file}`))
    .join('\n');
}

function listUsedCategories(source: string): string[] {
  return Object.entries(REQUIRED_REASON_APIS).flatMap(([category, pattern]) => (pattern.test(source) ? category : []));
}

function listDeclaredCategories(manifestPath: string): string[] {
  return readPlist(manifestPath).NSPrivacyAccessedAPITypes.map((type) => type.NSPrivacyAccessedAPIType);
}

function listUsageKeys(): string[] {
  return Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
}

function listMatches(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

describe('the privacy manifests', () => {
  test.each([APP_MANIFEST, WIDGET_MANIFEST])('%s declares no tracking and no collected data', (manifestPath) => {
    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the app bundles its manifest', () => {
    expect(readPbxproj()).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  test('the app declares every required-reason API that its Swift code calls', () => {
    const usedCategories = listUsedCategories(readSwiftSources('modules') + readSwiftSources('targets'));

    expect(listDeclaredCategories(APP_MANIFEST)).toEqual(expect.arrayContaining(usedCategories));
  });

  test('the widget extension declares exactly the required-reason APIs that it calls', () => {
    expect(listDeclaredCategories(WIDGET_MANIFEST)).toEqual(listUsedCategories(readSwiftSources('targets/widget')));
  });
});

describe('capabilities', () => {
  test('the app has only the entitlements of its features', () => {
    expect(Object.keys(readEntitlements()).sort()).toEqual([
      'com.apple.developer.icloud-container-identifiers',
      'com.apple.developer.icloud-services',
      'com.apple.developer.siri',
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  test.each(['en', 'de'])('the usage texts in %s are exactly those of Info.plist', (language) => {
    const strings = readGeneratedFile(`ios/Rondo/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(listMatches(strings, /^(\w+) = ".+";$/gm).sort()).toEqual(listUsageKeys().sort());
  });
});

test('autolinking finds every Swift module and app delegate subscriber', () => {
  const cli = require.resolve('expo/bin/autolinking');
  const options = { cwd: PROJECT_ROOT, encoding: 'utf8' } as const;
  const declaredClasses = listMatches(
    readSwiftSources('modules'),
    /class (\w+): (?:Module|ExpoAppDelegateSubscriber)\b/g,
  );

  const { modules } = JSON.parse(execFileSync(process.execPath, [cli, 'resolve', '-p', 'apple', '--json'], options));

  const linkedClasses = modules
    .filter(({ packageName }) => packageName.startsWith('rondo-'))
    .flatMap((module) => [...module.modules.map((entry) => entry.class), ...module.appDelegateSubscribers]);
  expect(linkedClasses.sort()).toEqual(declaredClasses.sort());
});
