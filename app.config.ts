import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

import englishLocale from './assets/locales/en.json';

const BRAND_COLOR = '#5457e6';
const LIGHT_BACKGROUND_COLOR = '#f6f6fb';
const DARK_BACKGROUND_COLOR = '#0b0c16';

const usageDescriptions = englishLocale.ios;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

// expo-task-manager always declares `fetch`, and App Review rejects unused background modes.
const withoutBackgroundFetch: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Gilmoa',
  slug: 'gilmoa',
  scheme: 'gilmoa',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
  ios: {
    bundleIdentifier: 'kr.gilmoa.app',
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'kr.gilmoa.app',
    // A backup would copy unsent routes off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // TaskManager schedules persisted jobs, which throws without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageDescriptions.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          usageDescriptions.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: usageDescriptions.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidMotionActivityEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: usageDescriptions.NSMotionUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    // iOS uses Apple Maps, which needs no key.
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  experiments: { typedRoutes: true },
};

export default withoutBackgroundFetch(config);
