import type { BleAdvertisement } from '../../src/platform/connectivity';
import type { Unsubscribe } from '../../src/platform/services';

export type BusMessage =
  | { type: 'connect'; linkId: string; address: string; service: string }
  | { type: 'accept' | 'refuse' | 'close'; linkId: string }
  | { type: 'data'; linkId: string; payload: string }
  | { type: 'scan' }
  | { type: 'advertisement'; advertisement: BleAdvertisement };

export interface BusPort {
  /** Delivers `message` to every other port, asynchronously and in order. */
  postMessage(message: BusMessage): void;
  close: Unsubscribe;
}

/** The medium that the fake devices share. */
export interface MessageBus {
  openPort(onMessage: (message: BusMessage) => void): BusPort;
}

/** Connects devices in one process. It delivers in microtasks, so it works under fake timers. */
export function createMemoryBus(): MessageBus {
  const listeners = new Set<(message: BusMessage) => void>();
  return {
    openPort(onMessage) {
      listeners.add(onMessage);
      return {
        postMessage(message) {
          void Promise.resolve().then(() => {
            for (const listener of listeners) if (listener !== onMessage) listener(message);
          });
        },
        close: () => listeners.delete(onMessage),
      };
    },
  };
}

/** Connects the browser tabs of one origin. */
export function createBroadcastBus(): MessageBus {
  return {
    openPort(onMessage) {
      const channel = new BroadcastChannel('scorekeeper-connectivity');
      channel.onmessage = (event: MessageEvent<BusMessage>) => onMessage(event.data);
      return channel;
    },
  };
}
