import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import englishLocale from '../assets/locales/en.json';
import koreanLocale from '../assets/locales/ko.json';

const PROJECT_ROOT = path.join(__dirname, '..');

function introspectConfig(googleMapsApiKey) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_NO_DOTENV: '1', GOOGLE_MAPS_API_KEY: googleMapsApiKey },
    },
  );
  const { _internal, ...config } = JSON.parse(output);
  const { manifest } = _internal.modResults.android.manifest;
  return {
    config,
    infoPlist: _internal.modResults.ios.infoPlist,
    permissions: manifest['uses-permission'].map((element) => element.$),
    application: manifest.application[0],
  };
}

function getMetadataValue(application, name) {
  const element = application['meta-data'].find(({ $ }) => $['android:name'] === name);
  return element?.$['android:value'];
}

let project;

beforeAll(() => {
  project = introspectConfig('test-maps-key');
});

it('refers only to asset files that exist', () => {
  const assetPaths = JSON.stringify(project.config).match(/\.\/assets\/[^"]+/g);

  expect(assetPaths.filter((asset) => !existsSync(path.join(PROJECT_ROOT, asset)))).toEqual([]);
});

describe('iOS', () => {
  it('declares location as the only background mode', () => {
    expect(project.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('has a usage description for each permission that the app requests, and no other', () => {
    const keys = Object.keys(project.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-launcher removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("replaces the plugins' default usage descriptions", () => {
    expect(project.infoPlist).toMatchObject(englishLocale.ios);
  });

  it('translates each usage description into Korean', () => {
    const translatedKeys = Object.keys(koreanLocale.ios).filter((key) =>
      /\p{Script=Hangul}/u.test(koreanLocale.ios[key]),
    );

    expect(translatedKeys).toEqual(Object.keys(englishLocale.ios));
  });

  it('declares English and Korean', () => {
    expect(project.infoPlist.CFBundleLocalizations).toEqual(['en', 'ko']);
  });

  it('requires HTTPS outside the local network', () => {
    expect(project.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('Android', () => {
  it.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'ACTIVITY_RECOGNITION',
    'RECEIVE_BOOT_COMPLETED',
  ])('declares %s', (name) => {
    expect(project.permissions).toContainEqual({ 'android:name': `android.permission.${name}` });
  });

  it.each(['SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO'])('removes %s', (name) => {
    expect(project.permissions).toContainEqual({
      'android:name': `android.permission.${name}`,
      'tools:node': 'remove',
    });
  });

  it('disables backups', () => {
    expect(project.application.$['android:allowBackup']).toBe('false');
  });

  it('takes the Maps key from GOOGLE_MAPS_API_KEY', () => {
    expect(getMetadataValue(project.application, 'com.google.android.geo.API_KEY')).toBe(
      'test-maps-key',
    );
    expect(project.config.extra.hasGoogleMapsApiKey).toBe(true);
  });

  it('tells the app when no Maps key is configured', () => {
    const { application, config } = introspectConfig('');

    expect(getMetadataValue(application, 'com.google.android.geo.API_KEY')).toBeUndefined();
    expect(config.extra.hasGoogleMapsApiKey).toBe(false);
  });
});
