import type { ConfigPlugin } from 'expo/config-plugins';

const withReminders: ConfigPlugin = (config) => config;

export default withReminders;
