import type { ConnectivityServices, TcpModule, TcpSocket } from '../../../platform/connectivity';
import { waitForDelay } from '../async';
import { CONNECT_TIMEOUT_MS, type ConnectAttempt, runConnectAttempt } from '../connectAttempt';
import { decodeJoinCode } from '../joinCode';
import { TransportError } from '../TransportError';
import type { Connection, HostAddress } from '../types';
import { getPort, replaceHostOctets, requireWifiAddress } from './wifiAddress';
import { getAcceptByte, wrapSocket } from './wrapSocket';

const RETRY_DELAY_MS = 500;

type SocketResult = { socket: TcpSocket } | { error: Error };

export function connectOverTcp(
  connectivity: ConnectivityServices,
  address: HostAddress,
  signal?: AbortSignal,
): Promise<Connection> {
  return runConnectAttempt(signal, async (attempt) => {
    const fields = address.kind === 'wifi' ? decodeJoinCode(address.joinCode) : null;
    if (!fields) throw new TransportError('gameNotFound', 'address has no valid joinCode');

    let routeError: TransportError | null = null;
    attempt.startTimeout(() => routeError);
    const ownAddress = await attempt.waitFor(requireWifiAddress(connectivity));
    const host = replaceHostOctets(ownAddress, fields.hostOctets);
    for (;;) {
      const result = await openSocket(connectivity.tcp, host, getPort(fields.portIndex), attempt);
      if ('socket' in result) {
        routeError = null;
        return exchangeNonce(result.socket, fields.nonce, attempt);
      }
      // The library's errors have no code, but every system's text for ECONNREFUSED has this word.
      if (/refused/i.test(result.error.message)) {
        throw new TransportError('gameNotFound', 'The host refused the connection', result.error);
      }
      // iOS reports "No route to host" while its local network prompt is open, so try again.
      routeError = new TransportError('localNetworkUnreachable', 'No route to host', result.error);
      await attempt.waitFor(waitForDelay(RETRY_DELAY_MS));
    }
  });
}

async function openSocket(
  tcp: TcpModule,
  host: string,
  port: number,
  attempt: ConnectAttempt,
): Promise<SocketResult> {
  let socket: TcpSocket | undefined;
  const result = new Promise<SocketResult>((resolve) => {
    // Without `interface`, Android routes over mobile data when the Wi-Fi has no internet.
    const options = { host, port, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS } as const;
    const newSocket = tcp.createConnection(options, () => resolve({ socket: newSocket }));
    newSocket.on('error', (error) => resolve({ error }));
    socket = newSocket;
  });
  try {
    return await attempt.waitFor(result);
  } catch (error) {
    socket?.destroy();
    throw error;
  }
}

async function exchangeNonce(
  socket: TcpSocket,
  nonce: number,
  attempt: ConnectAttempt,
): Promise<Connection> {
  let resolveResponse: (byte: number | null) => void;
  const response = new Promise<number | null>((resolve) => (resolveResponse = resolve));
  const connection = wrapSocket(socket, {
    onHandshake: (byte) => resolveResponse(byte),
    onClose: () => resolveResponse(null),
  });
  connection.send(Uint8Array.of(nonce));
  try {
    if ((await attempt.waitFor(response)) === getAcceptByte(nonce)) return connection;
    throw new TransportError('gameNotFound', 'The host did not accept the nonce of joinCode');
  } catch (error) {
    connection.handleLinkClosed();
    throw error;
  }
}
