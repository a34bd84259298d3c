import type { ConnectivityServices } from '../../src/platform/connectivity';
import { type Conditions, DEFAULT_CONDITIONS } from './conditions';
import { createFakeBleCentral } from './fakeBleCentral';
import { createFakeBlePeripheral } from './fakeBlePeripheral';
import { FakeDevice } from './FakeDevice';
import { createFakeTcp } from './fakeTcp';
import { createMemoryBus, type MessageBus } from './messageBus';

export interface FakeConnectivity extends ConnectivityServices {
  setConditions(changes: Partial<Conditions>): void;
  /** Closes every TCP and BLE link, with a close event at both ends. Listeners keep running. */
  dropLinks(): void;
  /** Drops the links and leaves the bus permanently, as when the system ends the app. */
  shutDown(): void;
}

interface FakeConnectivityOptions {
  /** Devices on one bus reach each other. The default is a bus with no other device. */
  bus?: MessageBus;
  /** Determines the IP address, so a restarted device keeps its join code. */
  deviceName?: string;
  conditions?: Partial<Conditions>;
}

export function createFakeConnectivity({
  bus = createMemoryBus(),
  deviceName = '',
  conditions,
}: FakeConnectivityOptions = {}): FakeConnectivity {
  const address = deriveAddress(deviceName);
  const device = new FakeDevice(bus, address, { ...DEFAULT_CONDITIONS, ...conditions });
  const central = createFakeBleCentral(device);
  const peripheral = createFakeBlePeripheral(device);
  return {
    tcp: createFakeTcp(device),
    getWifiAddress: async () => (device.conditions.hasWifi ? address : null),
    getBleCentral: () => central,
    getBlePeripheral: () => peripheral,
    requestBlePermissions: async () => device.conditions.isBluetoothAllowed,
    setConditions: (changes) => device.setConditions(changes),
    dropLinks: () => device.dropLinks(),
    shutDown: () => device.shutDown(),
  };
}

/** Hashes `deviceName` into 127.0.0.0/16. The empty name gives 127.0.0.1. */
function deriveAddress(deviceName: string): string {
  const hash = [...deviceName].reduce(
    (sum, character) => (sum * 131 + character.charCodeAt(0)) % 0x10000,
    1,
  );
  return `127.0.${hash >> 8}.${hash & 0xff}`;
}
