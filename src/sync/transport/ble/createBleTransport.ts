import type { ConnectivityServices } from '../../../platform/connectivity';
import type { RandomService } from '../../../platform/services';
import { createTaskQueue } from '../async';
import { runConnectAttempt } from '../connectAttempt';
import { throwTransportError, TransportError } from '../TransportError';
import type { BluetoothTransport, Connection, Listener } from '../types';
import { prepareCentral } from './adapterState';
import { connectOverBle } from './connectOverBle';
import { listenOverBle } from './listenOverBle';
import { CONNECTION_ID_COUNT } from './packets';
import { scanForHosts } from './scanForHosts';
import { SharedScan } from './SharedScan';

/** A phone has one GATT service and one link to its host, so a new one replaces the previous. */
export function createBleTransport(
  connectivity: ConnectivityServices,
  random: RandomService,
): BluetoothTransport {
  const scan = new SharedScan();
  const enqueueListen = createTaskQueue();
  let listener: Listener | undefined;
  let connection: Connection | undefined;
  let lastConnectionId: number | undefined;

  function getNextConnectionId(): number {
    // A random start makes a restarted app unlikely to repeat its previous id.
    lastConnectionId ??= random.getRandomBytes(1)[0] ?? 0;
    lastConnectionId = (lastConnectionId + 1) % CONNECTION_ID_COUNT;
    return lastConnectionId;
  }

  return {
    listen: (options) =>
      enqueueListen(async () => {
        await listener?.close();
        listener = await listenOverBle(connectivity, random, options);
        return listener;
      }).catch(throwTransportError),

    connect: (address, signal) =>
      runConnectAttempt(signal, async (attempt) => {
        if (address.kind !== 'bluetooth') {
          throw new TransportError('gameNotFound', 'address has no hostId');
        }
        const central = await attempt.waitFor(prepareCentral(connectivity));
        if (connection) await attempt.waitFor(connection.close());
        const { hostId } = address;
        const connectionId = getNextConnectionId();
        connection = await connectOverBle({ central, scan, attempt, hostId, connectionId });
        return connection;
      }),

    scanForHosts: (handlers) => scanForHosts(connectivity, scan, handlers),
  };
}
