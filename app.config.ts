import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Gilmoa',
  slug: 'gilmoa',
  scheme: 'gilmoa',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'kr.gilmoa.app' },
  android: { package: 'kr.gilmoa.app' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
};

export default config;
