import type { ConfigPlugin } from 'expo/config-plugins';

const withDocumentReader: ConfigPlugin = (config) => config;

export default withDocumentReader;
