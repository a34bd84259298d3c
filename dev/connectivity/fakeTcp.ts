import { fromByteArray, toByteArray } from 'base64-js';

import type { TcpModule, TcpServer, TcpSocket } from '../../src/platform/connectivity';
import { Emitter } from './Emitter';
import type { FakeDevice, FakeLink } from './FakeDevice';

/** Like react-native-tcp-socket, it gives errors no code and throws on use after a close. */
export function createFakeTcp(device: FakeDevice): TcpModule {
  return {
    createServer: (onConnection) => new FakeServer(device, onConnection),
    createConnection({ host, port }, onConnect) {
      const socket = new FakeSocket(device);
      if (!device.conditions.isLocalNetworkAllowed) {
        void Promise.resolve().then(() => socket.emit('error', new Error('No route to host')));
        return socket;
      }
      device.connect(host, `tcp:${port}`, (link) => {
        if (socket.isDestroyed) {
          link?.close();
        } else if (link) {
          socket.attachLink(link);
          onConnect();
        } else {
          socket.emit('error', new Error('Connection refused'));
        }
      });
      return socket;
    },
  };
}

class FakeSocket
  extends Emitter<{ data: Uint8Array; error: Error; end: void; close: void }>
  implements TcpSocket
{
  isDestroyed = false;
  private readonly device: FakeDevice;
  private link: FakeLink | null = null;

  constructor(device: FakeDevice) {
    super();
    this.device = device;
  }

  attachLink(link: FakeLink): void {
    this.link = link;
    link.events.on('data', (payload) => {
      const bytes = toByteArray(payload);
      const { tcpChunkByteCount } = this.device.conditions;
      for (let offset = 0; offset < bytes.length; offset += tcpChunkByteCount) {
        this.emit('data', bytes.subarray(offset, offset + tcpChunkByteCount));
      }
    });
    link.events.on('close', () => {
      this.link = null;
      this.emit('close', undefined);
    });
  }

  write(bytes: Uint8Array, _encoding: undefined, callback: () => void): void {
    this.requireLink().sendPayload(fromByteArray(bytes));
    void Promise.resolve().then(callback);
  }

  setNoDelay(): void {
    this.requireLink();
  }

  end(): void {
    this.link?.close();
  }

  destroy(): void {
    this.isDestroyed = true;
    this.end();
  }

  private requireLink(): FakeLink {
    if (!this.link || this.isDestroyed) throw new Error('Socket is closed');
    return this.link;
  }
}

class FakeServer extends Emitter<{ error: Error }> implements TcpServer {
  private readonly device: FakeDevice;
  private readonly onConnection: (socket: TcpSocket) => void;
  private releasePort: (() => void) | null = null;

  constructor(device: FakeDevice, onConnection: (socket: TcpSocket) => void) {
    super();
    this.device = device;
    this.onConnection = onConnection;
  }

  listen({ port }: { port: number }, onListening: () => void): void {
    const { device } = this;
    const service = `tcp:${port}`;
    if (device.services.has(service)) {
      void Promise.resolve().then(() => this.emit('error', new Error('Address already in use')));
      return;
    }
    const subscription = device.events.on('conditionsChange', () => {
      if (device.conditions.hasWifi) return;
      this.close();
      this.emit('error', new Error('Network is down'));
    });
    this.releasePort = () => {
      subscription.remove();
      device.services.delete(service);
    };
    void Promise.resolve().then(onListening);
    device.services.set(service, (link) => {
      const socket = new FakeSocket(device);
      socket.attachLink(link);
      this.onConnection(socket);
    });
  }

  close(): void {
    if (!this.releasePort) throw new Error('Server is not listening');
    this.releasePort();
    this.releasePort = null;
  }
}
