import type { BleAdapterState, BlePeripheralModule } from './blePeripheral';

export interface TcpSocket {
  /** `data` is a string only after `setEncoding`, which the app never calls. */
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'end' | 'close', listener: () => void): unknown;
  /** react-native-tcp-socket calls `callback` only when it is the third argument. */
  write(bytes: Uint8Array, encoding: undefined, callback: (error?: Error | null) => void): unknown;
  setNoDelay(isEnabled: boolean): unknown;
  end(): unknown;
  destroy(): unknown;
}

export interface TcpServer {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(options: { host: string; port: number }, onListening: () => void): unknown;
  close(): unknown;
}

/** The API that react-native-tcp-socket and Node's `net` have in common. */
export interface TcpModule {
  createServer(onConnection: (socket: TcpSocket) => void): TcpServer;
  createConnection(
    options: { host: string; port: number; interface: 'wifi'; connectTimeout: number },
    onConnect: () => void,
  ): TcpSocket;
}

export interface BleSubscription {
  remove(): void;
}

export interface BleAdvertisement {
  /** Changes whenever the peripheral's radio address rotates. */
  id: string;
  localName: string | null;
  /** Base64 values by lower-case service UUID. */
  serviceData: Record<string, string> | null;
}

export interface BleCentralError extends Error {
  errorCode: number;
}

/** The part of react-native-ble-plx's `BleManager` that a guest uses. */
export interface BleCentral {
  state(): Promise<BleAdapterState>;
  onStateChange(listener: (state: BleAdapterState) => void): BleSubscription;
  startDeviceScan(
    serviceUuids: string[],
    options: { allowDuplicates: boolean; scanMode: number },
    listener: (error: BleCentralError | null, advertisement: BleAdvertisement | null) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(deviceId: string, options: { requestMTU: number }): Promise<unknown>;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<{ mtu: number }>;
  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: (error: Error | null, characteristic: { value: string | null } | null) => void,
  ): BleSubscription;
  writeCharacteristicWithResponseForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
  ): Promise<unknown>;
  onDeviceDisconnected(deviceId: string, listener: () => void): BleSubscription;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
}

export type BleRole = 'central' | 'peripheral';

export interface ConnectivityServices {
  tcp: TcpModule;
  /** Resolves to this phone's IPv4 address on Wi-Fi, or to null if it has none. */
  getWifiAddress(): Promise<string | null>;
  /** Creates the manager on the first call, which shows the permission prompt on iOS. */
  getBleCentral(): BleCentral;
  getBlePeripheral(): BlePeripheralModule;
  /** Resolves to false if denied. iOS reports a denial as the adapter state `Unauthorized`. */
  requestBlePermissions(role: BleRole): Promise<boolean>;
}
