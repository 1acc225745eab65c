import fs from 'node:fs';
import path from 'node:path';

import {
  IOSConfig,
  withEntitlementsPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface FileReference {
  fileRef: string;
  basename: string;
  path: string;
  lastKnownFileType: string;
  fileEncoding: number;
  sourceTree: string;
}

/** The `xcode` package ships no types. */
interface PbxProject {
  generateUuid: () => string;
  findPBXGroupKey: (criteria: { name: string }) => string;
  findPBXVariantGroupKey: (criteria: { name: string }) => string | undefined;
  addKnownRegion: (language: string) => void;
  addLocalizationVariantGroup: (name: string) => { fileRef: string };
  addToPbxFileReferenceSection: (file: FileReference) => void;
  addToPbxGroup: (childKey: string, groupKey: string) => void;
  addToPbxVariantGroup: (file: FileReference, groupKey: string) => void;
}

/** Compiled into the iOS app itself, because the system reads App Shortcuts from the app target only. */
const SOURCE_DIRECTORY = 'targets/app';
const SOURCE_FILES = ['AppTickFollowUp.swift', 'AssistantIntents.swift'];
const STRINGS_FILES = ['AppShortcuts.strings', 'Localizable.strings'];
const LANGUAGES = ['en', 'de'];
const GROUP_NAME = 'Intents';
const XCODE_UTF8_ENCODING = 4;

/** Adds one resource with a variant per language. Xcode's App Intents tasks accept a single `AppShortcuts.strings`. */
function addStringsFile(project: PbxProject, directory: string, fileName: string): void {
  if (project.findPBXVariantGroupKey({ name: fileName })) return;
  const variantGroupKey = project.addLocalizationVariantGroup(fileName).fileRef;
  project.addToPbxGroup(variantGroupKey, project.findPBXGroupKey({ name: GROUP_NAME }));
  for (const language of LANGUAGES) {
    const variant = {
      fileRef: project.generateUuid(),
      basename: language,
      path: `${directory}/${language}.lproj/${fileName}`,
      lastKnownFileType: 'text.plist.strings',
      fileEncoding: XCODE_UTF8_ENCODING,
      sourceTree: 'SOURCE_ROOT',
    };
    project.addToPbxFileReferenceSection(variant);
    project.addToPbxVariantGroup(variant, variantGroupKey);
    project.addKnownRegion(language);
  }
}

const withIntentFiles: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const { addBuildSourceFileToGroup, ensureGroupRecursively, getProjectName } = IOSConfig.XcodeUtils;
    const project = modConfig.modResults as PbxProject;
    const directory = `${getProjectName(projectRoot)}/${GROUP_NAME}`;
    fs.cpSync(path.join(projectRoot, SOURCE_DIRECTORY), path.join(platformProjectRoot, directory), { recursive: true });

    ensureGroupRecursively(project, directory);
    for (const fileName of SOURCE_FILES) {
      addBuildSourceFileToGroup({ filepath: `${directory}/${fileName}`, groupName: directory, project });
    }
    for (const fileName of STRINGS_FILES) addStringsFile(project, directory, fileName);
    return modConfig;
  });

/** Siri routes a spoken phrase only to an app with this entitlement. */
const withSiriEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.siri'] = true;
    return modConfig;
  });

export const withAppIntents: ConfigPlugin = (config) => withPlugins(config, [withIntentFiles, withSiriEntitlement]);
