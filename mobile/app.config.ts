// Expo compiles only this file. tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import { colors } from '@swardline/core';
import type { ExpoConfig } from 'expo/config';
import { parseBuildSettings } from './buildSettings';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';

const LOCATION_USAGE = 'Swardline uses your location to place assets and measure areas.';
const BACKGROUND_LOCATION_USAGE =
  'Swardline uses your location to keep measuring an area while you walk with the screen off.';
const CAMERA_USAGE = 'Swardline uses the camera to photograph assets and meter dials.';
const MOTION_USAGE = 'Swardline uses the compass and tilt sensors to aim a thrown point.';
const PHOTOS_USAGE = 'Swardline attaches the photos you choose to assets and meter readings.';

const settings = parseBuildSettings(process.env);
const applicationId = settings.isDevelopment ? 'com.swardline.app.dev' : 'com.swardline.app';

const config: ExpoConfig = {
  name: settings.isDevelopment ? 'Swardline Dev' : 'Swardline',
  slug: 'swardline',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.page,
  primaryColor: colors.primary,
  icon: './icons/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: settings.isDevelopment } },
  },
  android: {
    package: applicationId,
    // A restored backup would give two phones the same device ID and upload queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './icons/adaptive-icon.png',
      monochromeImage: './icons/adaptive-icon.png',
      backgroundColor: colors.primary,
    },
    permissions: [
      // expo-task-manager delivers background fixes through a persisted job.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it, expo-sensors samples the compass only five times a second on Android 12+.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        motionUsagePermission: MOTION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './icons/notification-icon.png',
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_USAGE,
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './icons/splash-icon.png', imageWidth: 96, backgroundColor: colors.page },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: settings.androidMapsKey,
        iosGoogleMapsApiKey: settings.iosMapsKey,
      },
    ],
  ],
  extra: {
    apiUrl: settings.apiUrl,
    hasMapsKey: { android: Boolean(settings.androidMapsKey), ios: Boolean(settings.iosMapsKey) },
  },
};

export default withAsyncStorageSize(config);
