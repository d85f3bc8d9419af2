import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

// Only what the development build and the preview read at run time: native options belong to the root config.
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: appConfig.ios?.bundleIdentifier },
  android: { package: appConfig.android?.package },
  web: { output: 'single', favicon: '../assets/icons/icon.png' },
};

export default config;
