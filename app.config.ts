import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Racetrack',
  slug: 'racetrack',
  scheme: 'racetrack',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }], 'expo-font'],
};

export default config;
