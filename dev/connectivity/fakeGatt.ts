import { byteLength } from 'base64-js';

import { waitForDelay } from '../../src/sync/transport/async';
import type { Subscription } from './Emitter';
import type { FakeDevice, FakeLink } from './FakeDevice';

/** What the fake central and peripheral exchange over a link. */
type GattMessage =
  | { type: 'payloadLength'; byteCount: number }
  | { type: 'subscribe' | 'unsubscribe' }
  | { type: 'value'; base64Value: string };

export function sendGattMessage(link: FakeLink, message: GattMessage): void {
  link.sendPayload(JSON.stringify(message));
}

export function subscribeToGattMessages(
  link: FakeLink,
  listener: (message: GattMessage) => void,
): Subscription {
  return link.events.on('data', (payload) => listener(JSON.parse(payload) as GattMessage));
}

/** Sends one write or notification after the device's packet delay. */
export async function sendGattValue(
  device: FakeDevice,
  link: FakeLink,
  base64Value: string,
  payloadByteCount: number,
): Promise<void> {
  const byteCount = byteLength(base64Value);
  if (byteCount > payloadByteCount) {
    throw new Error(`Value of ${byteCount} bytes exceeds payloadByteCount ${payloadByteCount}`);
  }
  const { blePacketDelayMs } = device.conditions;
  if (blePacketDelayMs > 0) await waitForDelay(blePacketDelayMs);
  sendGattMessage(link, { type: 'value', base64Value });
}

export function subscribeToBluetoothState(device: FakeDevice, listener: () => void): Subscription {
  return device.events.on('conditionsChange', (previousConditions) => {
    if (previousConditions.bluetoothState !== device.conditions.bluetoothState) listener();
  });
}
