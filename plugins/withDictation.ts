import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

/** The iOS usage texts for the microphone and speech recognition are in `locales`. */
const withDictation: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, ['android.permission.RECORD_AUDIO']);

export default withDictation;
