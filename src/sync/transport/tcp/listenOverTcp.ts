import type { ConnectivityServices } from '../../../platform/connectivity';
import type { RandomService } from '../../../platform/services';
import { createTaskQueue, waitForDelay } from '../async';
import { decodeJoinCode, encodeJoinCode } from '../joinCode';
import type { LinkConnection } from '../LinkConnection';
import { throwTransportError, TransportError } from '../TransportError';
import type { Listener, ListenOptions } from '../types';
import { openServer } from './openServer';
import { getHostOctets, getPort, PORT_INDEXES, requireWifiAddress } from './wifiAddress';

/** Android releases a closed port on another thread, so binding it again can fail at first. */
const REBIND_DELAYS_MS = [0, 50, 250];

export async function listenOverTcp(
  connectivity: ConnectivityServices,
  random: RandomService,
  { previousAddress, onConnection, onLost }: ListenOptions,
): Promise<Listener> {
  const connections = new Set<LinkConnection>();
  const enqueueTask = createTaskQueue();
  let joinCode = previousAddress?.kind === 'wifi' ? previousAddress.joinCode : '';
  let closeServer: (() => void) | undefined;
  let isClosed = false;

  async function bindServer(): Promise<void> {
    if (isClosed) return;
    closeServer?.();
    // Binding the Wi-Fi address alone keeps the server off the mobile network.
    const host = await requireWifiAddress(connectivity);
    const previousFields = decodeJoinCode(joinCode);
    const nonce = previousFields?.nonce ?? (random.getRandomBytes(1)[0] ?? 0) & 0x7f;
    let lastError: unknown;
    for (const { portIndex, delayMs } of listBindAttempts(previousFields?.portIndex)) {
      if (delayMs > 0) await waitForDelay(delayMs);
      try {
        const port = getPort(portIndex);
        const options = { host, port, nonce, connections, onConnection, onLost };
        closeServer = await openServer(connectivity.tcp, options);
        joinCode = encodeJoinCode({ hostOctets: getHostOctets(host), portIndex, nonce });
        return;
      } catch (error) {
        lastError = error;
      }
    }
    throw new TransportError('failed', `None of ${PORT_INDEXES.length} ports is free`, lastError);
  }

  const refresh = (): Promise<void> => enqueueTask(bindServer).catch(throwTransportError);
  await refresh();
  return {
    getAddress: () => ({ kind: 'wifi', joinCode }),
    refresh,
    close() {
      isClosed = true;
      return enqueueTask(async () => {
        closeServer?.();
        await Promise.all([...connections].map((connection) => connection.close()));
      });
    },
  };
}

function listBindAttempts(
  previousPortIndex: number | undefined,
): { portIndex: number; delayMs: number }[] {
  const rebindAttempts =
    previousPortIndex === undefined
      ? []
      : REBIND_DELAYS_MS.map((delayMs) => ({ portIndex: previousPortIndex, delayMs }));
  return [...rebindAttempts, ...PORT_INDEXES.map((portIndex) => ({ portIndex, delayMs: 0 }))];
}
