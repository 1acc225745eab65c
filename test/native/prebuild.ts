import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, type XcodeProject } from 'expo/config-plugins';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Everything that `expo prebuild` reads. Config plugins import colours and text from `src`. */
const INPUT_PATHS = [
  'app.config.ts',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'index.ts',
  'assets',
  'locales',
  'modules',
  'plugins',
  'targets',
  'src/domain',
  'src/i18n',
  'src/theme',
];
const CACHE_DIRECTORY = path.join(PROJECT_ROOT, 'output/prebuild');
const TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 200;

type Plist = Record<string, any>;

let prebuildRoot: string | undefined;

function listFiles(relativePath: string): string[] {
  const stats = fs.statSync(path.join(PROJECT_ROOT, relativePath), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [relativePath] : [];
  const names = fs.readdirSync(path.join(PROJECT_ROOT, relativePath));
  return names.flatMap((name) => listFiles(path.join(relativePath, name)));
}

function hashFiles(files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(fs.readFileSync(path.join(PROJECT_ROOT, file)));
  return hash.digest('hex').slice(0, 16);
}

function runPrebuild(directory: string, files: string[]) {
  for (const file of files) {
    fs.mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    fs.copyFileSync(path.join(PROJECT_ROOT, file), path.join(directory, file));
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'), 'dir');
  const template = path.join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  const cli = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
  execFileSync(process.execPath, [cli, 'prebuild', '--no-install', '--template', template], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
    stdio: 'pipe',
    timeout: TIMEOUT_MS,
  });
}

/** Blocks while another Jest worker holds the lock. A lock older than `TIMEOUT_MS` belongs to a killed run. */
function acquireLock(lockPath: string) {
  for (;;) {
    try {
      return fs.mkdirSync(lockPath);
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
      const lockedAt = fs.statSync(lockPath, { throwIfNoEntry: false })?.mtimeMs ?? Date.now();
      if (Date.now() - lockedAt > TIMEOUT_MS) fs.rmSync(lockPath, { recursive: true, force: true });
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, POLL_INTERVAL_MS);
    }
  }
}

/**
 * Returns a copy of the project in which `expo prebuild` has generated `ios` and `android`.
 * All test files share it, and it is generated again only when an input has changed.
 */
export function getPrebuildRoot(): string {
  if (prebuildRoot) return prebuildRoot;
  const files = INPUT_PATHS.flatMap(listFiles).filter((file) => !/\.test\.tsx?$/.test(file));
  const directory = path.join(CACHE_DIRECTORY, 'project');
  const markerPath = path.join(directory, `.generated-${hashFiles(files)}`);
  const lockPath = path.join(CACHE_DIRECTORY, 'lock');

  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  acquireLock(lockPath);
  try {
    if (!fs.existsSync(markerPath)) {
      fs.rmSync(directory, { recursive: true, force: true });
      runPrebuild(directory, files);
      fs.writeFileSync(markerPath, '');
    }
  } finally {
    fs.rmSync(lockPath, { recursive: true, force: true });
  }
  prebuildRoot = directory;
  return directory;
}

/** `relativePath` starts at the root of the copy, for example `android/app/build.gradle`. */
export function readGeneratedFile(relativePath: string): string {
  return fs.readFileSync(path.join(getPrebuildRoot(), relativePath), 'utf8');
}

export function hasGeneratedFile(relativePath: string): boolean {
  return fs.existsSync(path.join(getPrebuildRoot(), relativePath));
}

export function readPlist(relativePath: string): Plist {
  // The parser's objects have no prototype, which Jest's matchers need.
  return JSON.parse(JSON.stringify(plist.parse(readGeneratedFile(relativePath))));
}

export function readInfoPlist(): Plist {
  return readPlist('ios/Rondo/Info.plist');
}

export function readEntitlements(): Plist {
  return readPlist('ios/Rondo/Rondo.entitlements');
}

export function readPbxproj(): string {
  return readGeneratedFile('ios/Rondo.xcodeproj/project.pbxproj');
}

export function readXcodeProject(): XcodeProject {
  return IOSConfig.XcodeUtils.getPbxproj(getPrebuildRoot());
}

/** Reads the app's manifest, or that of the local module `moduleName`, which Gradle merges into it. */
export function readAndroidManifest(moduleName?: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const projectPath = moduleName ? `modules/${moduleName}/android` : 'android/app';
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(getPrebuildRoot(), projectPath, 'src/main/AndroidManifest.xml'),
  );
}

/** Lists the permissions that the manifest requests, without those that it removes. */
export function listPermissions({ manifest }: AndroidConfig.Manifest.AndroidManifest): string[] {
  const requested = (manifest['uses-permission'] ?? []).filter(({ $ }) => $['tools:node'] !== 'remove');
  return requested.map(({ $ }) => $['android:name']);
}

/** Lists the intent actions of the receiver whose class name ends with `name`. */
export function listReceiverActions(manifest: AndroidConfig.Manifest.AndroidManifest, name: string): string[] {
  const receivers = manifest.manifest.application?.[0]?.receiver ?? [];
  const filters = receivers.find(({ $ }) => $['android:name'].endsWith(name))?.['intent-filter'] ?? [];
  return filters.flatMap(({ action = [] }) => action.map(({ $ }) => $['android:name']));
}
