import type { ConnectivityServices } from '../../../platform/connectivity';
import type { RandomService } from '../../../platform/services';
import { createTaskQueue } from '../async';
import { throwTransportError } from '../TransportError';
import type { Listener, ListenOptions } from '../types';
import { createAdapterError, preparePeripheral } from './adapterState';
import { createHostId, formatAdvertisedName } from './advertisement';
import { CentralRouter } from './CentralRouter';
import { NOTIFY_UUID, SERVICE_UUID, WRITE_UUID } from './packets';

export async function listenOverBle(
  connectivity: ConnectivityServices,
  random: RandomService,
  { label, previousAddress, onConnection, onLost }: ListenOptions,
): Promise<Listener> {
  const hostId =
    previousAddress?.kind === 'bluetooth' ? previousAddress.hostId : createHostId(random);
  const peripheral = await preparePeripheral(connectivity);
  const router = new CentralRouter(peripheral, hostId, onConnection);
  const enqueueTask = createTaskQueue();
  let isAdvertising = false;
  let closed: Promise<void> | undefined;

  const subscriptions = [
    peripheral.addListener('onSubscribe', ({ centralId }) => router.handleSubscribe(centralId)),
    peripheral.addListener('onUnsubscribe', ({ centralId }) => router.handleUnsubscribe(centralId)),
    peripheral.addListener('onWrite', ({ centralId, base64Value }) =>
      router.handleWrite(centralId, base64Value),
    ),
    peripheral.addListener('onAdapterStateChange', ({ state }) => {
      if (state === 'PoweredOn') return;
      router.dropConnections();
      const wasAdvertising = isAdvertising;
      isAdvertising = false;
      if (wasAdvertising && !closed) onLost(createAdapterError(state));
    }),
  ];

  async function startAdvertising(): Promise<void> {
    const name = formatAdvertisedName(hostId, label);
    await peripheral.startPeripheral(SERVICE_UUID, WRITE_UUID, NOTIFY_UUID, name);
    isAdvertising = true;
  }

  async function stopListening(): Promise<void> {
    await router.closeConnections();
    router.dropConnections();
    for (const subscription of subscriptions) subscription.remove();
    // A rejection means that the adapter has already stopped the peripheral.
    await Promise.allSettled([peripheral.stopPeripheral()]);
  }

  try {
    await startAdvertising();
  } catch (error) {
    await stopListening();
    throw error;
  }
  return {
    getAddress: () => ({ kind: 'bluetooth', hostId }),
    refresh: () =>
      enqueueTask(async () => {
        if (closed) return;
        await preparePeripheral(connectivity);
        await startAdvertising();
      }).catch(throwTransportError),
    close: () => (closed ??= enqueueTask(stopListening)),
  };
}
