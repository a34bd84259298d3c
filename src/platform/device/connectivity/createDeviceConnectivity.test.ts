import { getIpAddressAsync } from 'expo-network';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createDeviceConnectivity } from './createDeviceConnectivity';

jest.mock('expo-network', () => ({ getIpAddressAsync: jest.fn() }));
jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.mock('react-native-tcp-socket', () => ({}));

/** Simulates an Android phone and returns the list that receives the requested permissions. */
function simulateAndroid(apiLevel, deniedName) {
  const requestedNames = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (permissions) =>
    Object.fromEntries(
      permissions.map((permission) => {
        const name = permission.replace('android.permission.', '');
        requestedNames.push(name);
        return [permission, name === deniedName ? 'never_ask_again' : 'granted'];
      }),
    ),
  );
  return requestedNames;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['192.168.1.23', '192.168.1.23'],
  ['0.0.0.0', null],
  ['169.254.7.9', null],
])('reports the address %s as %s', async (address, expectedAddress) => {
  getIpAddressAsync.mockResolvedValue(address);

  expect(await createDeviceConnectivity().getWifiAddress()).toBe(expectedAddress);
});

it('creates one BleManager, on first use', () => {
  const connectivity = createDeviceConnectivity();
  expect(BleManager).not.toHaveBeenCalled();

  connectivity.getBleCentral();
  connectivity.getBleCentral();

  expect(BleManager).toHaveBeenCalledTimes(1);
});

it.each([
  [31, 'central', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  [31, 'peripheral', ['BLUETOOTH_ADVERTISE', 'BLUETOOTH_CONNECT']],
  [30, 'central', ['ACCESS_FINE_LOCATION']],
  [30, 'peripheral', []],
])('on Android API level %i a %s requests %j', async (apiLevel, role, expectedNames) => {
  const requestedNames = simulateAndroid(apiLevel);

  expect(await createDeviceConnectivity().requestBlePermissions(role)).toBe(true);
  expect(requestedNames).toEqual(expectedNames);
});

it('reports a denial of any one permission', async () => {
  simulateAndroid(31, 'BLUETOOTH_CONNECT');

  expect(await createDeviceConnectivity().requestBlePermissions('central')).toBe(false);
});

it('leaves the prompt to the system on iOS', async () => {
  expect(await createDeviceConnectivity().requestBlePermissions('central')).toBe(true);
});
