import type { ConnectivityServices } from '../../platform/connectivity';
import type { RandomService } from '../../platform/services';
import { createBleTransport } from './ble/createBleTransport';
import { connectOverTcp } from './tcp/connectOverTcp';
import { listenOverTcp } from './tcp/listenOverTcp';
import type { Transports } from './types';

/** Call once per app. It uses no radio and shows no prompt until a method is called. */
export function createTransports(services: {
  connectivity: ConnectivityServices;
  random: RandomService;
}): Transports {
  const { connectivity, random } = services;
  return {
    wifi: {
      listen: (options) => listenOverTcp(connectivity, random, options),
      connect: (address, signal) => connectOverTcp(connectivity, address, signal),
    },
    bluetooth: createBleTransport(connectivity, random),
  };
}
