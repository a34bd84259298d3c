import { randomInt } from 'node:crypto';
import net from 'node:net';

import { createFakeConnectivity } from '../../dev/connectivity/createFakeConnectivity';
import type { ConnectivityServices } from '../../src/platform/connectivity';

/**
 * Returns a device with real TCP sockets on loopback. Parallel test processes share the four
 * ports, so each device gets an address of its own on Linux, where all of 127.0.0.0/8 is usable.
 */
export function createLoopbackConnectivity(): ConnectivityServices {
  const address =
    process.platform === 'linux' ? `127.0.${randomInt(1, 255)}.${randomInt(1, 255)}` : '127.0.0.1';
  return { ...createFakeConnectivity(), tcp: net, getWifiAddress: async () => address };
}
