/** The same values as react-native-ble-plx's `State`. */
export type BleAdapterState =
  'Unknown' | 'Resetting' | 'Unsupported' | 'Unauthorized' | 'PoweredOff' | 'PoweredOn';

export interface BlePeripheralEvents {
  onSubscribe: { centralId: string };
  /** The central unsubscribed or disconnected. */
  onUnsubscribe: { centralId: string };
  onWrite: { centralId: string; base64Value: string };
  /** Any state but `PoweredOn` stops the peripheral, without `onUnsubscribe` events. */
  onAdapterStateChange: { state: BleAdapterState };
}

/** A GATT server with one write characteristic and one notify characteristic. */
export interface BlePeripheralModule {
  /** On iOS the first call shows the permission prompt; the state is `Unknown` until it closes. */
  getAdapterState(): Promise<BleAdapterState>;
  /**
   * Adds the service, then advertises it with `advertisedName` (at most 13 UTF-8 bytes). Requires
   * the state `PoweredOn`. If the service exists, only advertising restarts.
   */
  startPeripheral(
    serviceUuid: string,
    writeUuid: string,
    notifyUuid: string,
    advertisedName: string,
  ): Promise<void>;
  stopPeripheral(): Promise<void>;
  /** Notifies one subscribed central. Resolves when the next one may be sent, to any central. */
  sendNotification(centralId: string, base64Value: string): Promise<void>;
  /** Resolves to the largest notification, in bytes, that the central can receive. */
  getMaximumPayloadLength(centralId: string): Promise<number>;
  addListener<Name extends keyof BlePeripheralEvents>(
    eventName: Name,
    listener: (event: BlePeripheralEvents[Name]) => void,
  ): { remove(): void };
}
