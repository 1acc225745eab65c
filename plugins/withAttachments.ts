import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** The camera permission implies these features, which would hide the app from tablets that lack them. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

const withAttachments: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      ({ $ }) => !OPTIONAL_FEATURES.includes($['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...OPTIONAL_FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } })),
    ];
    return modConfig;
  });

export default withAttachments;
