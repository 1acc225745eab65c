import type { ConfigPlugin } from 'expo/config-plugins';

const withCalendar: ConfigPlugin = (config) => config;

export default withCalendar;
