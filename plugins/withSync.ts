import type { ConfigPlugin } from 'expo/config-plugins';

const withSync: ConfigPlugin = (config) => config;

export default withSync;
