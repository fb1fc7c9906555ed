import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';

const { stdout } = await promisify(execFile)(
  'npx',
  ['expo', 'config', '--type', 'introspect', '--json'],
  {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_VARIANT: 'release',
      API_URL: 'https://example.com',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
    },
  },
);
const config = JSON.parse(stdout);
const { android, ios } = config._internal.modResults;

function findAttributes(elements, name) {
  return elements.find((element) => element.$['android:name'] === name)?.$;
}

test('the app receives the API address and which Maps keys are set', () => {
  expect(config.extra).toEqual({
    apiUrl: 'https://example.com',
    hasMapsKey: { android: true, ios: true },
  });
});

describe('Android', () => {
  const {
    'uses-permission': permissions,
    application: [application],
  } = android.manifest.manifest;

  test.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
    'HIGH_SAMPLING_RATE_SENSORS',
    'CAMERA',
  ])('declares %s', (permission) => {
    const name = `android.permission.${permission}`;
    expect(findAttributes(permissions, name)).toEqual({ 'android:name': name });
  });

  test.each(['ACTIVITY_RECOGNITION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
    'blocks %s',
    (permission) => {
      const name = `android.permission.${permission}`;
      expect(findAttributes(permissions, name)['tools:node']).toBe('remove');
    },
  );

  test('excludes app data from backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('has the Maps key', () => {
    const attributes = findAttributes(application['meta-data'], 'com.google.android.geo.API_KEY');
    expect(attributes['android:value']).toBe('android-key');
  });

  test('raises the AsyncStorage limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '2048',
    });
  });
});

describe('iOS', () => {
  test.each([
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSMotionUsageDescription',
  ])("has Swardline's own %s", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Swardline /);
  });

  test('does not ask for the microphone', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('allows background location', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  });

  test('declares the light interface style', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  test('refuses plain HTTP in a release build', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('has the Maps key', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  });
});
