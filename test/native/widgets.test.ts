import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import {
  hasGeneratedFile,
  listReceiverActions,
  readAndroidManifest,
  readEntitlements,
  readGeneratedFile,
  readInfoPlist,
  readPbxproj,
  readPlist,
  readXcodeProject,
} from './prebuild';
import { APP_GROUP, APP_IDENTIFIER } from '../../plugins/identifiers';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

function listMatches(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

describe('iOS', () => {
  test('the app embeds the widget extension', () => {
    const pbxproj = readPbxproj();

    expect(pbxproj).toContain('RondoWidgetExtension.appex in Embed Foundation Extensions');
    expect(pbxproj).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${APP_IDENTIFIER}.widget;`);
  });

  test('the app and the extension share the App Group', () => {
    const extensionEntitlements = readPlist('ios/.targets/RondoWidgetExtension/generated.entitlements');

    expect([readEntitlements()[APP_GROUPS_KEY], extensionEntitlements[APP_GROUPS_KEY]]).toEqual([
      [APP_GROUP],
      [APP_GROUP],
    ]);
  });

  test.each(['ActionQueue', 'SnapshotFile', 'WidgetSnapshot', 'WidgetContent', 'CompleteReminderIntent'])(
    '%s.swift is shared with the app target',
    (name) => {
      expect(readPbxproj()).toContain(`_shared/${name}.swift`);
    },
  );

  test.each(['modules/rondo-reminders/ios/ActionQueue.swift', 'modules/rondo-widgets/ios/SnapshotFile.swift'])(
    'the extension compiles a copy of %s',
    (sourcePath) => {
      const copy = readGeneratedFile(`targets/widget/_shared/${path.basename(sourcePath)}`);

      expect(copy).toContain(readGeneratedFile(sourcePath));
    },
  );

  test.each(['AppShortcuts.strings', 'Localizable.strings'])(
    '%s is one resource with a variant per language',
    (name) => {
      const project = readXcodeProject();
      const variantGroup = project.getPBXVariantGroupByKey(project.findPBXVariantGroupKey({ name }));
      const resources = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid).files;

      expect(variantGroup.children.map(({ comment }) => comment)).toEqual(['en', 'de']);
      expect(resources.filter(({ comment }) => comment.startsWith(name))).toHaveLength(1);
    },
  );

  test('the app target compiles the assistant intents', () => {
    expect(readPbxproj()).toContain('AssistantIntents.swift in Sources');
  });

  test('the app has the Siri entitlement and its usage text', () => {
    expect(readEntitlements()['com.apple.developer.siri']).toBe(true);
    expect(readInfoPlist().NSSiriUsageDescription).toBeTruthy();
  });

  test.each(['en', 'de'])('every Siri phrase is bundled in %s and names the app', (language) => {
    const file = `Rondo/Intents/${language}.lproj/AppShortcuts.strings`;
    const swiftPhrases = listMatches(
      readGeneratedFile('ios/Rondo/Intents/AssistantIntents.swift'),
      /"([^"\n]*\\\(\.applicationName\)[^"\n]*)"/g,
    );

    const translatedPhrases = listMatches(readGeneratedFile(`ios/${file}`), /^"(.*)" = ".*\$\{applicationName}.*";$/gm);

    expect(readPbxproj()).toContain(file);
    expect(translatedPhrases).toEqual(
      swiftPhrases.map((phrase) => phrase.replace('\\(.applicationName)', '${applicationName}')),
    );
  });

  test('the app handles the rondo scheme', () => {
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('rondo');
  });
});

describe('Android', () => {
  test.each(['Small', 'Medium', 'Large'])('the %s widget has a provider', async (size) => {
    const manifest = await readAndroidManifest('rondo-widgets');

    expect(listReceiverActions(manifest, `${size}WidgetProvider`)).toEqual([
      'android.appwidget.action.APPWIDGET_UPDATE',
    ]);
    expect(
      hasGeneratedFile(`modules/rondo-widgets/android/src/main/res/xml/rondo_widget_${size.toLowerCase()}.xml`),
    ).toBe(true);
  });

  test('no widget receiver is exported', async () => {
    const { manifest } = await readAndroidManifest('rondo-widgets');

    expect(new Set(manifest.application[0].receiver.map(({ $ }) => $['android:exported']))).toEqual(new Set(['false']));
  });

  test('the widgets redraw after a change of the time or the time zone', async () => {
    expect(listReceiverActions(await readAndroidManifest('rondo-widgets'), '.WidgetReceiver')).toEqual([
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ]);
  });

  test('MainActivity declares the shortcuts', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAndroidManifest());

    expect(activity['meta-data']).toContainEqual({
      $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
    });
  });

  test('the shortcuts open the Editor and Home', () => {
    const xml = readGeneratedFile('android/app/src/main/res/xml/shortcuts.xml');

    expect(listMatches(xml, /android:data="(.*)"/g)).toEqual(['rondo://add', 'rondo://home']);
  });

  test('the assistant passes the spoken text in the extra that ShortcutActivity reads', () => {
    const xml = readGeneratedFile('android/app/src/main/res/xml/shortcuts.xml');
    const [extraName] = listMatches(xml, /android:name="thing.name" android:key="(\w+)"/g);

    expect(
      readGeneratedFile('modules/rondo-widgets/android/src/main/java/app/rondo/widgets/ShortcutActivity.kt'),
    ).toContain(`SPOKEN_TEXT_EXTRA = "${extraName}"`);
  });

  test('every native string has a German translation', () => {
    const [englishNames, germanNames] = ['values', 'values-de'].map((directory) =>
      listMatches(
        readGeneratedFile(`modules/rondo-widgets/android/src/main/res/${directory}/strings.xml`),
        /name="(\w+)"/g,
      ),
    );

    expect(germanNames).toEqual(englishNames);
  });
});
