import type { BleCentral, BleCentralError, BleSubscription } from '../../../platform/connectivity';
import type { Unsubscribe } from '../../../platform/services';
import { TransportError, type TransportFailureReason } from '../TransportError';
import type { NearbyHost } from '../types';
import { createAdapterError } from './adapterState';
import { parseAdvertisement } from './advertisement';
import { SERVICE_UUID } from './packets';

/** Duplicates show that a host is still in range. Mode 2 is ble-plx's `ScanMode.LowLatency`. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: 2 };

/** Keyed by ble-plx's `BleErrorCode`. */
const REASON_BY_ERROR_CODE: Record<number, TransportFailureReason> = {
  100: 'unsupported',
  101: 'permissionDenied',
  102: 'bluetoothOff',
  601: 'locationOff',
};

interface ScanObserver {
  onHost(host: NearbyHost, deviceId: string): void;
  /** The observer is removed before this call. */
  onError(error: TransportError): void;
}

/** ble-plx runs one scan at a time, so the host list and connect attempts observe the same one. */
export class SharedScan {
  private readonly observers = new Set<ScanObserver>();
  private stateSubscription: BleSubscription | undefined;

  addObserver(central: BleCentral, observer: ScanObserver): Unsubscribe {
    this.observers.add(observer);
    if (this.observers.size === 1) this.startScan(central);
    return () => {
      if (this.observers.delete(observer) && this.observers.size === 0) this.stopScan(central);
    };
  }

  private startScan(central: BleCentral): void {
    const handleError = (error: BleCentralError): void => {
      const reason = REASON_BY_ERROR_CODE[error.errorCode] ?? 'failed';
      const message = `Scan failed with errorCode ${error.errorCode}`;
      this.failObservers(central, new TransportError(reason, message, error));
    };
    this.stateSubscription = central.onStateChange((state) => {
      if (state !== 'PoweredOn') this.failObservers(central, createAdapterError(state));
    });
    central
      .startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, (error, advertisement) => {
        if (error) handleError(error);
        const host = advertisement && parseAdvertisement(advertisement);
        if (host) this.observers.forEach((observer) => observer.onHost(host, advertisement.id));
      })
      .catch(handleError);
  }

  private stopScan(central: BleCentral): void {
    this.stateSubscription?.remove();
    // A rejection means that the adapter has already ended the scan.
    void Promise.allSettled([central.stopDeviceScan()]);
  }

  private failObservers(central: BleCentral, error: TransportError): void {
    const observers = [...this.observers];
    if (observers.length === 0) return;
    this.observers.clear();
    this.stopScan(central);
    for (const observer of observers) observer.onError(error);
  }
}
