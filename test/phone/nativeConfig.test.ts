import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '../..');

function runCli(command, environment = {}) {
  const output = execFileSync('npx', ['--no', '--', ...command.split(' '), '--json'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

function introspectConfig(sentryAuthToken = '') {
  return runCli('expo config --type introspect', { SENTRY_AUTH_TOKEN: sentryAuthToken })._internal;
}

/** Returns the manifests that Gradle merges into a release build from the linked libraries. */
function readLibraryManifests() {
  const { modules } = runCli('expo-modules-autolinking resolve --platform android');
  const { dependencies } = runCli(
    'expo-modules-autolinking react-native-config --platform android',
  );
  const sourceDirectories = [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return Promise.all(
    sourceDirectories
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

function listPermissions({ manifest }) {
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $ }) => ({ ...$, name: $['android:name'].replace('android.permission.', '') }));
}

function listNames(permissions) {
  return [...new Set(permissions.map(({ name }) => name))].sort();
}

const { modResults, pluginHistory } = introspectConfig();

describe('Info.plist', () => {
  const { infoPlist, entitlements } = modResults.ios;

  it('explains each permission that the app needs, and no others', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));
    expect(Object.fromEntries(descriptions)).toEqual({
      NSBluetoothAlwaysUsageDescription:
        'Scorekeeper uses Bluetooth to host or join a live game with phones nearby.',
      NSLocalNetworkUsageDescription:
        'Scorekeeper uses your Wi-Fi network to host or join a live game with phones nearby.',
      NSMotionUsageDescription: 'Scorekeeper senses when you shake your phone to roll the dice.',
    });
  });

  it('requests no background mode or entitlement', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
    expect(entitlements).toEqual({});
  });

  it('follows the system color scheme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('AndroidManifest.xml', () => {
  const { manifest } = modResults.android.manifest;
  const appPermissions = listPermissions({ manifest });

  it('has only the permissions that the app needs after merging the libraries', async () => {
    const libraryPermissions = (await readLibraryManifests()).flatMap(listPermissions);
    const blockedNames = listNames(
      appPermissions.filter((entry) => entry['tools:node'] === 'remove'),
    );

    const mergedNames = listNames([...appPermissions, ...libraryPermissions]).filter(
      (name) => !blockedNames.includes(name),
    );

    // Proves that the library manifests were found.
    expect(listNames(libraryPermissions)).toContain('ACTIVITY_RECOGNITION');
    expect(mergedNames).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CHANGE_NETWORK_STATE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN'])(
    'requests %s only up to API 30',
    (permissionName) => {
      expect(appPermissions.filter(({ name }) => name === permissionName)).toMatchObject([
        { 'android:maxSdkVersion': '30' },
      ]);
    },
  );

  it('scans for Bluetooth devices without deriving a location', () => {
    expect(appPermissions.filter(({ name }) => name === 'BLUETOOTH_SCAN')).toMatchObject([
      { 'android:usesPermissionFlags': 'neverForLocation' },
    ]);
  });

  it('installs on a device without Bluetooth', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.bluetooth', 'android:required': 'false' },
    });
  });

  it('enables system backup and disables predictive back', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:enableOnBackInvokedCallback': 'false',
    });
  });
});

describe('the Sentry source map upload', () => {
  it('is not part of a build without a token', () => {
    expect(pluginHistory).not.toHaveProperty(['@sentry/react-native']);
  });

  it('is part of a build with a token', () => {
    expect(introspectConfig('token').pluginHistory).toHaveProperty(['@sentry/react-native']);
  });
});

describe('icon.png', () => {
  it('is 1024 pixels square with no alpha channel, as the App Store requires', () => {
    const png = readFileSync(path.join(PROJECT_ROOT, 'assets/icon.png'));
    // Offsets in the IHDR chunk. Color type 2 is RGB.
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({
      width: 1024,
      height: 1024,
      colorType: 2,
    });
  });
});
