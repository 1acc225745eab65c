// Swift and Kotlin are not compiled in this suite, so these tests compare their source with what TypeScript writes.
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './prebuild';
import { APP_GROUP } from '../../plugins/identifiers';
import { buildWidgetSnapshot } from '../../src/commands/widgets/buildWidgetSnapshot';
import { parseAppLink } from '../../src/domain/appLink';
import { queuedActionSchema } from '../../src/domain/queuedAction';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { SNAPSHOT_VERSION, WIDGET_ROW_COUNTS } from '../../src/domain/widget';
import { indexById } from '../../src/store/recordMaps';
import { buildReminder, TODAY } from '../builders';

const SWIFT = 'targets/widget';
const KOTLIN = 'modules/rondo-widgets/android/src/main/java/app/rondo/widgets';
const JSON_TYPES = {
  String: 'string',
  Int: 'number',
  Long: 'number',
  Double: 'number',
  Bool: 'boolean',
  Boolean: 'boolean',
};

const snapshot = buildWidgetSnapshot({
  reminders: indexById([buildReminder()]),
  settings: DEFAULT_SETTINGS,
  deviceLocale: {
    languageCodes: ['en'],
    regionCode: 'GB',
    currencyCode: 'EUR',
    uses24HourClock: true,
    firstWeekday: 1,
  },
  today: TODAY,
});

const SAMPLES = Object.entries({
  WidgetSnapshot: snapshot,
  WidgetPalette: snapshot.lightPalette,
  WidgetTexts: snapshot.texts,
  AssistantTexts: snapshot.assistantTexts,
  DueCount: snapshot.dueCounts[0],
  WidgetItem: snapshot.items[0],
  ItemPhase: snapshot.items[0].phases[0],
});

function readSource(relativePath: string) {
  return fs.readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function readSources(directory: string) {
  const names = fs.readdirSync(path.join(PROJECT_ROOT, directory)).filter((name) => /\.(swift|kt)$/.test(name));
  return names.map((name) => readSource(`${directory}/${name}`)).join('\n');
}

function listMatches(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

/** Returns the body of the top-level type `typeName`. */
function getTypeBody(source: string, typeName: string) {
  return new RegExp(`(?:struct|class) ${typeName}\\b[^]*?\\n}`).exec(source)[0];
}

function getWrittenTypes(sample: object) {
  const getType = (value: unknown) => (Array.isArray(value) ? 'array' : typeof value);
  return Object.fromEntries(Object.entries(sample).map(([name, value]) => [name, getType(value)]));
}

describe.each(SAMPLES)('%s', (typeName, sample) => {
  test('Swift decodes exactly the fields that TypeScript writes', () => {
    const body = getTypeBody(readSource(`${SWIFT}/_shared/WidgetSnapshot.swift`), typeName);
    const fields = [...body.matchAll(/^ {2}let (\w+): (\S+)$/gm)].map(([, name, type]) => [
      name,
      type.startsWith('[') ? 'array' : (JSON_TYPES[type] ?? 'object'),
    ]);

    expect(Object.fromEntries(fields)).toEqual(getWrittenTypes(sample));
  });

  test('Kotlin reads only fields that TypeScript writes', () => {
    const body = getTypeBody(readSource(`${KOTLIN}/WidgetSnapshot.kt`), typeName);
    const fields = [...body.matchAll(/json\.get(\w+)\("(\w+)"\)/g)].map(([, type, name]) => [
      name,
      type === 'JSONArray' ? 'array' : (JSON_TYPES[type] ?? 'object'),
    ]);

    expect(fields.length).toBeGreaterThan(1);
    expect(getWrittenTypes(sample)).toMatchObject(Object.fromEntries(fields));
  });
});

test.each([
  [`${SWIFT}/_shared/WidgetSnapshot.swift`, `supportedVersion = ${SNAPSHOT_VERSION}\n`],
  [`${KOTLIN}/WidgetSnapshot.kt`, `SUPPORTED_VERSION = ${SNAPSHOT_VERSION}\n`],
  ['modules/rondo-widgets/ios/SnapshotFile.swift', `appGroup = "${APP_GROUP}"`],
])('%s declares %s', (file, declaration) => {
  expect(readSource(file)).toContain(declaration);
});

test.each([
  [`${SWIFT}/_shared/CompleteReminderIntent.swift`, 'done'],
  [`${KOTLIN}/WidgetReceiver.kt`, 'done'],
  ['targets/app/AssistantIntents.swift', 'create'],
  [`${KOTLIN}/ShortcutActivity.kt`, 'create'],
])('%s writes exactly the fields of a %s entry', (file, type) => {
  const source = readSource(file);
  const writtenFields = listMatches(source, /^ +(?:fields\.put\()?"(\w+)"[:,] /gm);
  const schema = queuedActionSchema.def.options.find(({ shape }) => shape.type.safeParse(type).success);

  expect(source).toMatch(new RegExp(`"type"[:,] "${type}"`));
  // `ActionQueue.appendAction` adds these three.
  expect([...writtenFields, 'id', 'tappedAt', 'tappedOn'].sort()).toEqual(Object.keys(schema.shape).sort());
});

test.each([
  [`${SWIFT}/RemindersView.swift`, /(?:system\w+|default): return (\d)/g],
  [`${KOTLIN}/WidgetProviders.kt`, /[A-Z]+\((\d), /g],
])('%s has the row counts of the three sizes', (file, pattern) => {
  expect(listMatches(readSource(file), pattern).map(Number)).toEqual(Object.values(WIDGET_ROW_COUNTS));
});

test.each([SWIFT, KOTLIN])('the app understands every link in %s', (directory) => {
  const urls = listMatches(readSources(directory), /"(rondo:[^"]*)"/g);

  expect(urls.map((url) => parseAppLink(url)?.screen).sort()).toEqual(['Home', 'ReminderEditor']);
});

test.each([
  ['modules/rondo-widgets/ios', ['readSnapshot', 'writeSnapshot', 'decryptSpokenText']],
  [KOTLIN, ['readSnapshot', 'writeSnapshot', 'canPinWidget', 'requestPinWidget', 'decryptSpokenText']],
])('%s exports the functions of WidgetHost', (directory, expectedNames) => {
  expect(listMatches(readSources(directory), /Function(?:<.*>)?\("(\w+)"/g)).toEqual(expectedNames);
});

test('every resource that Kotlin or a layout names exists', () => {
  const resourceRoot = 'modules/rondo-widgets/android/src/main/res';
  const files = fs.readdirSync(path.join(PROJECT_ROOT, resourceRoot), { recursive: true, encoding: 'utf8' });
  const xmlFiles = files.filter((file) => file.endsWith('.xml'));
  const xml = xmlFiles.map((file) => readSource(`${resourceRoot}/${file}`)).join('\n');
  const declaredNames = [
    ...xmlFiles.map((file) => file.replace('.xml', '')),
    ...listMatches(xml, /@\+(id\/\w+)/g),
    ...listMatches(xml, /<string name="(\w+)"/g).map((name) => `string/${name}`),
  ];
  const usedNames = [
    ...listMatches(readSources(KOTLIN), /[^.]R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ...listMatches(xml, /"@(\w+\/\w+)"/g),
  ];

  expect(usedNames.filter((name) => !declaredNames.includes(name))).toEqual([]);
});
