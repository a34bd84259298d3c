import type { ConnectivityServices } from '../../src/platform/connectivity';
import type { Conditions } from './conditions';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createBroadcastBus } from './messageBus';

const CONDITIONS_BY_PARAMETER: Record<string, Record<string, Partial<Conditions>>> = {
  wifi: {
    off: { hasWifi: false },
    denied: { isLocalNetworkAllowed: false },
  },
  bluetooth: {
    off: { bluetoothState: 'PoweredOff' },
    denied: { isBluetoothAllowed: false },
    unsupported: { bluetoothState: 'Unsupported' },
    'location-off': { isLocationOn: false },
    slow: { blePayloadByteCount: 20, blePacketDelayMs: 30 },
  },
};

/** Reads the `wifi` and `bluetooth` URL parameters. */
export function parseConditions(parameters: URLSearchParams): Partial<Conditions> {
  const conditions: Partial<Conditions> = {};
  for (const [name, conditionsByValue] of Object.entries(CONDITIONS_BY_PARAMETER)) {
    const value = parameters.get(name);
    if (value === null) continue;
    const values = Object.keys(conditionsByValue);
    if (!values.includes(value)) {
      throw new Error(`URL parameter ${name} is "${value}", expected one of ${values.join(', ')}`);
    }
    Object.assign(conditions, conditionsByValue[value]);
  }
  return conditions;
}

/** Makes this tab a device that the other tabs can reach, and `window.fakeConnectivity` its API. */
export function createPreviewConnectivity(deviceName: string): ConnectivityServices {
  const fakeConnectivity = createFakeConnectivity({
    bus: createBroadcastBus(),
    deviceName,
    conditions: parseConditions(new URLSearchParams(window.location.search)),
  });
  window.addEventListener('pagehide', () => fakeConnectivity.dropLinks());
  Object.assign(window, { fakeConnectivity });
  return fakeConnectivity;
}
