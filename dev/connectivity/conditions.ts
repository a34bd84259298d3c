import type { BleAdapterState } from '../../src/platform/blePeripheral';

/** The state of one fake device's radios and permissions. */
export interface Conditions {
  hasWifi: boolean;
  /** If false, TCP connects fail with "No route to host", as after a denial on iOS. */
  isLocalNetworkAllowed: boolean;
  /** If false, the device's links drop every message without a close event, and no connect completes. */
  isInRange: boolean;
  /** The most bytes in one TCP data event. */
  tcpChunkByteCount: number;
  bluetoothState: BleAdapterState;
  isBluetoothAllowed: boolean;
  isLocationOn: boolean;
  /** The most bytes in one write or notification. A link uses its central's value. */
  blePayloadByteCount: number;
  /** How long each write or notification from this device takes. */
  blePacketDelayMs: number;
  /** Selects where a host advertises its name: service data on Android, the local name on iOS. */
  platform: 'android' | 'ios';
}

export const DEFAULT_CONDITIONS: Conditions = {
  hasWifi: true,
  isLocalNetworkAllowed: true,
  isInRange: true,
  tcpChunkByteCount: 16_384,
  bluetoothState: 'PoweredOn',
  isBluetoothAllowed: true,
  isLocationOn: true,
  blePayloadByteCount: 182,
  blePacketDelayMs: 0,
  platform: 'android',
};
