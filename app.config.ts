import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'com.digitalscorekeeper.app';

/** docs/releasing.md gives the reason for each permission. */
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'CHANGE_NETWORK_STATE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'VIBRATE',
];

/** Expo's template and libraries declare these for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** Android 11 (API 30) and earlier use these in place of the BLUETOOTH_* runtime permissions. */
const LEGACY_BLUETOOTH_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
];

/** Google Play would otherwise infer from the permissions that this hardware is required. */
const OPTIONAL_HARDWARE = ['bluetooth', 'bluetooth_le', 'location', 'wifi'];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

/** Replaces react-native-ble-plx's plugin, which does not limit BLUETOOTH to API 30. */
function withConnectivityManifest(baseConfig: ExpoConfig): ExpoConfig {
  const permissions = [
    ...LEGACY_BLUETOOTH_PERMISSIONS.map((name) => ({
      'android:name': qualifyPermission(name),
      'android:maxSdkVersion': '30',
    })),
    {
      'android:name': qualifyPermission('BLUETOOTH_SCAN'),
      'android:usesPermissionFlags': 'neverForLocation',
    },
  ];

  return withAndroidManifest(baseConfig, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    // Prebuild can run again on an existing manifest.
    AndroidConfig.Permissions.removePermissions(
      manifestConfig.modResults,
      permissions.map((attributes) => attributes['android:name']),
    );
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []),
      ...permissions.map((attributes) => ({ $: attributes })),
    ];
    manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return manifestConfig;
  });
}

const config: ExpoConfig = {
  name: 'Scorekeeper',
  slug: 'digital-scorekeeper',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  // iPads, and large screens from Android 16, rotate regardless.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSBluetoothAlwaysUsageDescription:
        'Scorekeeper uses Bluetooth to host or join a live game with phones nearby.',
      NSLocalNetworkUsageDescription:
        'Scorekeeper uses your Wi-Fi network to host or join a live game with phones nearby.',
      NSMotionUsageDescription: 'Scorekeeper senses when you shake your phone to roll the dice.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: '#4F3FE0',
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    allowBackup: true,
    // React Navigation 7 and BackHandler do not support predictive back.
    predictiveBackGestureEnabled: false,
    // The window is always edge-to-edge, so screens apply the keyboard inset themselves.
    softwareKeyboardLayoutMode: 'resize',
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F6F3EC',
        dark: { image: './assets/splash.png', backgroundColor: '#121119' },
      },
    ],
    // The plugin only adds the source map upload, which fails the build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default withConnectivityManifest(config);
