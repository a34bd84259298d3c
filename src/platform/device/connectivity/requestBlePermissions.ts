import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { BleRole } from '../../connectivity';

const ANDROID_12_API_LEVEL = 31;

export async function requestBlePermissions(role: BleRole): Promise<boolean> {
  // iOS prompts by itself when a Core Bluetooth manager is created.
  if (Platform.OS !== 'android') return true;
  const permissions = listAndroidPermissions(role, Platform.Version);
  if (permissions.length === 0) return true;
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}

function listAndroidPermissions(role: BleRole, apiLevel: number): Permission[] {
  if (apiLevel < ANDROID_12_API_LEVEL) {
    return role === 'central' ? ['android.permission.ACCESS_FINE_LOCATION'] : [];
  }
  return role === 'central'
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.BLUETOOTH_ADVERTISE', 'android.permission.BLUETOOTH_CONNECT'];
}
