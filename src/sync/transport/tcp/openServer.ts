import type { TcpModule } from '../../../platform/connectivity';
import { CONNECT_TIMEOUT_MS } from '../connectAttempt';
import type { LinkConnection } from '../LinkConnection';
import { TransportError } from '../TransportError';
import type { ListenOptions } from '../types';
import { getAcceptByte, wrapSocket } from './wrapSocket';

/** The limit on sockets that have not sent a nonce yet. */
const MAX_HANDSHAKE_COUNT = 16;

interface ServerOptions extends Pick<ListenOptions, 'onConnection' | 'onLost'> {
  host: string;
  port: number;
  nonce: number;
  /** Kept up to date with the open connections. It outlives the server. */
  connections: Set<LinkConnection>;
}

/** Resolves to a function that stops accepting, or rejects if the port cannot be bound. */
export function openServer(tcp: TcpModule, options: ServerOptions): Promise<() => void> {
  const { host, port, nonce, connections } = options;
  const handshakeTimers = new Map<LinkConnection, ReturnType<typeof setTimeout>>();
  let isListening = false;

  function endHandshake(connection: LinkConnection): boolean {
    clearTimeout(handshakeTimers.get(connection));
    return handshakeTimers.delete(connection);
  }

  const server = tcp.createServer((socket) => {
    const connection: LinkConnection = wrapSocket(socket, {
      onHandshake(byte) {
        if (!endHandshake(connection) || byte !== nonce) {
          connection.handleLinkClosed();
          return;
        }
        connections.add(connection);
        connection.send(Uint8Array.of(getAcceptByte(nonce)));
        options.onConnection(connection);
      },
      onClose() {
        endHandshake(connection);
        connections.delete(connection);
      },
    });
    const dropConnection = (): void => connection.handleLinkClosed();
    if (!isListening || handshakeTimers.size >= MAX_HANDSHAKE_COUNT) dropConnection();
    else handshakeTimers.set(connection, setTimeout(dropConnection, CONNECT_TIMEOUT_MS));
  });

  function closeServer(): void {
    // Closing a server twice throws in native code on Android.
    if (isListening) server.close();
    isListening = false;
    for (const connection of [...handshakeTimers.keys()]) connection.handleLinkClosed();
  }

  return new Promise((resolve, reject) => {
    let isBound = false;
    server.on('error', (error) => {
      if (!isBound) {
        reject(error);
        return;
      }
      // The library has closed the server. On iOS it repeats the error while a socket stays open.
      const wasListening = isListening;
      isListening = false;
      closeServer();
      for (const connection of [...connections]) connection.handleLinkClosed();
      if (wasListening) {
        options.onLost(new TransportError('failed', `Server on port ${port} failed`, error));
      }
    });
    server.listen({ host, port }, () => {
      isBound = true;
      isListening = true;
      resolve(closeServer);
    });
  });
}
