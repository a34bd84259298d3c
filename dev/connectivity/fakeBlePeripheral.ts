import { fromByteArray } from 'base64-js';

import type { BlePeripheralEvents, BlePeripheralModule } from '../../src/platform/blePeripheral';
import type { BleAdvertisement } from '../../src/platform/connectivity';
import { Emitter } from './Emitter';
import { createRandomId, type FakeDevice, type FakeLink } from './FakeDevice';
import { sendGattValue, subscribeToBluetoothState, subscribeToGattMessages } from './fakeGatt';

const MAX_NAME_BYTE_COUNT = 13;

interface Subscriber {
  link: FakeLink;
  payloadByteCount: number;
}

/** Like a phone, it advertises a new radio address on each start and disconnects no central. */
export function createFakeBlePeripheral(device: FakeDevice): BlePeripheralModule {
  const events = new Emitter<BlePeripheralEvents>();
  const subscribers = new Map<string, Subscriber>();
  let advertising: { service: string; advertisement: BleAdvertisement } | null = null;
  let isSending = false;

  function acceptLink(link: FakeLink): void {
    const centralId = link.id;
    let payloadByteCount = 20;
    function removeSubscriber(): void {
      if (subscribers.delete(centralId)) events.emit('onUnsubscribe', { centralId });
    }
    link.events.on('close', removeSubscriber);
    subscribeToGattMessages(link, (message) => {
      if (message.type === 'payloadLength') {
        payloadByteCount = message.byteCount;
      } else if (message.type === 'value') {
        events.emit('onWrite', { centralId, base64Value: message.base64Value });
      } else if (message.type === 'subscribe') {
        subscribers.set(centralId, { link, payloadByteCount });
        events.emit('onSubscribe', { centralId });
      } else {
        removeSubscriber();
      }
    });
  }

  function requireSubscriber(centralId: string): Subscriber {
    const subscriber = subscribers.get(centralId);
    if (!subscriber) throw new Error(`Central ${centralId} is not subscribed`);
    return subscriber;
  }

  function stopAdvertising(): void {
    if (advertising) device.services.delete(advertising.service);
    advertising = null;
  }

  function stopPeripheral(): void {
    stopAdvertising();
    subscribers.clear();
  }

  device.events.on('message', ({ type }) => {
    if (type !== 'scan' || !advertising) return;
    device.postMessage({ type: 'advertisement', advertisement: advertising.advertisement });
  });
  subscribeToBluetoothState(device, () => {
    const state = device.conditions.bluetoothState;
    if (state !== 'PoweredOn') stopPeripheral();
    events.emit('onAdapterStateChange', { state });
  });

  return {
    getAdapterState: async () => device.conditions.bluetoothState,
    async startPeripheral(serviceUuid, _writeUuid, _notifyUuid, advertisedName) {
      const nameBytes = new TextEncoder().encode(advertisedName);
      if (nameBytes.length > MAX_NAME_BYTE_COUNT) {
        throw new Error(
          `advertisedName has ${nameBytes.length} bytes, over ${MAX_NAME_BYTE_COUNT}`,
        );
      }
      stopAdvertising();
      const service = `ble:${createRandomId()}`;
      const isIos = device.conditions.platform === 'ios';
      const advertisement = {
        id: `${device.address}/${service}`,
        localName: isIos ? advertisedName : null,
        serviceData: isIos ? null : { [serviceUuid]: fromByteArray(nameBytes) },
      };
      advertising = { service, advertisement };
      device.services.set(service, acceptLink);
    },
    stopPeripheral: async () => stopPeripheral(),
    async sendNotification(centralId, base64Value) {
      if (isSending) throw new Error('A notification is already in flight');
      const { link, payloadByteCount } = requireSubscriber(centralId);
      isSending = true;
      try {
        await sendGattValue(device, link, base64Value, payloadByteCount);
      } finally {
        isSending = false;
      }
    },
    getMaximumPayloadLength: async (centralId) => requireSubscriber(centralId).payloadByteCount,
    addListener: (eventName, listener) => events.on(eventName, listener),
  };
}
