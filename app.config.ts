import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.ssokdex.app';

const config: ExpoConfig = {
  name: 'Ssokdex',
  slug: 'ssokdex',
  scheme: 'ssokdex',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: false },
  android: { package: APPLICATION_ID },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
};

export default config;
