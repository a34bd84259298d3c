import type { BleCentral } from '../../src/platform/connectivity';
import type { FakeDevice, FakeLink } from './FakeDevice';
import {
  sendGattMessage,
  sendGattValue,
  subscribeToBluetoothState,
  subscribeToGattMessages,
} from './fakeGatt';

const SCAN_INTERVAL_MS = 250;
const ATT_HEADER_BYTE_COUNT = 3;
const LOCATION_SERVICES_DISABLED = 601;

export function createFakeBleCentral(device: FakeDevice): BleCentral {
  const linksByDeviceId = new Map<string, FakeLink>();
  let stopScan: (() => void) | null = null;

  function requireLink(deviceId: string): FakeLink {
    const link = linksByDeviceId.get(deviceId);
    if (!link) throw new Error(`Device ${deviceId} is not connected`);
    return link;
  }

  return {
    state: async () => device.conditions.bluetoothState,
    onStateChange: (listener) =>
      subscribeToBluetoothState(device, () => listener(device.conditions.bluetoothState)),

    async startDeviceScan(_serviceUuids, _options, listener) {
      if (stopScan) throw new Error('A scan is already running');
      if (!device.conditions.isLocationOn) {
        throw Object.assign(new Error('Location is off'), {
          errorCode: LOCATION_SERVICES_DISABLED,
        });
      }
      const subscription = device.events.on('message', (message) => {
        if (message.type === 'advertisement') listener(null, message.advertisement);
      });
      const requestAdvertisements = (): void => device.postMessage({ type: 'scan' });
      const timer = setInterval(requestAdvertisements, SCAN_INTERVAL_MS);
      requestAdvertisements();
      stopScan = () => {
        subscription.remove();
        clearInterval(timer);
      };
    },
    async stopDeviceScan() {
      stopScan?.();
      stopScan = null;
    },

    async connectToDevice(deviceId) {
      const [address = '', service = ''] = deviceId.split('/');
      const link = await new Promise<FakeLink | null>((resolve) =>
        device.connect(address, service, resolve),
      );
      if (!link) throw new Error(`Device ${deviceId} did not accept the connection`);
      linksByDeviceId.set(deviceId, link);
      link.events.on('close', () => {
        if (linksByDeviceId.get(deviceId) === link) linksByDeviceId.delete(deviceId);
      });
    },
    async discoverAllServicesAndCharacteristicsForDevice(deviceId) {
      const byteCount = device.conditions.blePayloadByteCount;
      sendGattMessage(requireLink(deviceId), { type: 'payloadLength', byteCount });
      return { mtu: byteCount + ATT_HEADER_BYTE_COUNT };
    },
    monitorCharacteristicForDevice(deviceId, _serviceUuid, _characteristicUuid, listener) {
      const link = requireLink(deviceId);
      const subscription = subscribeToGattMessages(link, (message) => {
        if (message.type === 'value') listener(null, { value: message.base64Value });
      });
      // As on a phone, a write that follows this call can overtake the subscription.
      void Promise.resolve().then(() => sendGattMessage(link, { type: 'subscribe' }));
      return {
        remove() {
          subscription.remove();
          sendGattMessage(link, { type: 'unsubscribe' });
        },
      };
    },
    async writeCharacteristicWithResponseForDevice(deviceId, _service, _characteristic, value) {
      const { blePayloadByteCount } = device.conditions;
      await sendGattValue(device, requireLink(deviceId), value, blePayloadByteCount);
    },
    onDeviceDisconnected: (deviceId, listener) =>
      requireLink(deviceId).events.on('close', listener),
    cancelDeviceConnection: async (deviceId) => requireLink(deviceId).close(),
  };
}
