import type { ConfigPlugin } from 'expo/config-plugins';

const withDictation: ConfigPlugin = (config) => config;

export default withDictation;
