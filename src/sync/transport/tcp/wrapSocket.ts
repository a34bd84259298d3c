import type { TcpSocket } from '../../../platform/connectivity';
import { LinkConnection } from '../LinkConnection';

const MAX_WRITE_BYTE_COUNT = 16_384;

/** The host's response to a guest's nonce. It differs from the nonce, so an echo server fails. */
export function getAcceptByte(nonce: number): number {
  return nonce | 0x80;
}

interface SocketHandlers {
  /** Receives the stream's first byte, which is the handshake and not part of the data. */
  onHandshake(byte: number): void;
  onClose(): void;
}

/** Adapts a connected socket. */
export function wrapSocket(socket: TcpSocket, handlers: SocketHandlers): LinkConnection {
  const connection = new LinkConnection({
    maxWriteByteCount: MAX_WRITE_BYTE_COUNT,
    write: (bytes) =>
      new Promise((resolve, reject) => {
        socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve()));
      }),
    async end() {
      socket.end();
    },
    destroy() {
      socket.destroy();
      handlers.onClose();
    },
  });

  let hasHandshake = false;
  socket.on('data', (data) => {
    if (typeof data === 'string') throw new TypeError('Socket data is a string, expected bytes');
    const [firstByte] = data;
    if (hasHandshake || firstByte === undefined) {
      connection.handleLinkData(data);
      return;
    }
    hasHandshake = true;
    handlers.onHandshake(firstByte);
    connection.handleLinkData(data.subarray(1));
  });
  // Android discards the native socket on 'end', and a later write would throw in native code.
  socket.on('end', () => connection.handleLinkClosed());
  socket.on('close', () => connection.handleLinkClosed());
  socket.on('error', () => connection.handleLinkClosed());
  socket.setNoDelay(true);
  return connection;
}
