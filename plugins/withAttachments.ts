import type { ConfigPlugin } from 'expo/config-plugins';

const withAttachments: ConfigPlugin = (config) => config;

export default withAttachments;
