import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './native/build-settings';
import { APP_ID, BUILD_NUMBER } from './native/identity';
import { ANDROID_PERMISSIONS, PURPOSES, UNUSED_ANDROID_PERMISSIONS } from './native/permissions';
import { privacyManifests } from './native/privacy-manifest';
import { version } from './package.json';

// After a change here or in native/, `npm run generate:native` rewrites android/ and ios/.

const BRAND = '#0B6E5F';

const config: ExpoConfig = {
  name: 'Shift Attendance',
  slug: 'shift-attendance',
  scheme: 'shiftattendance',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './native/images/icon.png',
  extra: readBuildSettings(),
  locales: { en: { ios: PURPOSES.en }, tr: { ios: PURPOSES.tr } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PURPOSES.en, NSAppTransportSecurity: { NSAllowsLocalNetworking: false } },
    privacyManifests,
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './native/images/adaptive-icon.png',
      monochromeImage: './native/images/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Plugins edit files from the last to the first, and this one must follow scene support.
    './native/with-ios-app-delegate.ts',
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: false } },
    ],
    'expo-background-task',
    ['expo-localization', { supportedLocales: Object.keys(PURPOSES) }],
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        // Google Play allows no foreground service for geofencing.
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-notifications', { icon: './native/images/notification-icon.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './native/images/adaptive-icon.png',
        imageWidth: 256,
        backgroundColor: BRAND,
      },
    ],
    '@maplibre/maplibre-react-native',
    './native/with-android-build.ts',
    './native/with-ios-build.ts',
  ],
};

export default config;
