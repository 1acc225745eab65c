import path from 'node:path';

import { IOSConfig, withDangerousMod, withPlugins, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { getAssetPath, readAsset, writeFiles } from './files';
import { APP_ICON_NAMES, DEFAULT_APPEARANCE, type AppIconName } from '../../src/domain/appearance';

/** The `xcode` package ships no types. */
type NativeTargetEntry = [id: string, target: { buildConfigurationList: string }];

const ALTERNATE_ICON_NAMES = APP_ICON_NAMES.filter((name) => name !== DEFAULT_APPEARANCE);
const VARIANTS = ['light', 'dark', 'tinted'] as const;

const ICON_SET_CONTENTS = {
  images: VARIANTS.map((variant) => ({
    filename: `${variant}.png`,
    idiom: 'universal',
    platform: 'ios',
    size: '1024x1024',
    ...(variant !== 'light' && { appearances: [{ appearance: 'luminosity', value: variant }] }),
  })),
  info: { author: 'expo', version: 1 },
};

/** All icons share the tinted variant, because it has no colour. */
function getVariantFileName(name: AppIconName, variant: (typeof VARIANTS)[number]): string {
  return variant === 'tinted' ? 'ios/tinted.png' : `ios/${name}-${variant}.png`;
}

const withPrimaryIcon: ConfigPlugin = (config) => {
  const paths = VARIANTS.map(
    (variant) => [variant, getAssetPath(getVariantFileName(DEFAULT_APPEARANCE, variant))] as const,
  );
  config.ios = { ...config.ios, icon: Object.fromEntries(paths) };
  return config;
};

const withAlternateIconSets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const catalogDirectory = path.join(IOSConfig.Paths.getSourceRoot(projectRoot), 'Images.xcassets');
      for (const name of ALTERNATE_ICON_NAMES) {
        const images = VARIANTS.map(
          (variant) => [`${variant}.png`, readAsset(projectRoot, getVariantFileName(name, variant))] as const,
        );
        writeFiles(path.join(catalogDirectory, `${name}.appiconset`), {
          ...Object.fromEntries(images),
          'Contents.json': JSON.stringify(ICON_SET_CONTENTS, null, 2),
        });
      }
      return modConfig;
    },
  ]);

/** Set on the app target alone: the widget extension has no such icon sets. */
const withAlternateIconNames: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(modConfig.modResults) as NativeTargetEntry;
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      modConfig.modResults,
      appTarget.buildConfigurationList,
    );
    for (const [, { buildSettings }] of configurations) {
      Object.assign(buildSettings, {
        ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES: `"${ALTERNATE_ICON_NAMES.join(' ')}"`,
      });
    }
    return modConfig;
  });

export const withIosIcons: ConfigPlugin = (config) =>
  withPlugins(config, [withPrimaryIcon, withAlternateIconSets, withAlternateIconNames]);
