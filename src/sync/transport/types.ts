import type { Unsubscribe } from '../../platform/services';
import type { TransportError } from './TransportError';

export type TransportKind = 'wifi' | 'bluetooth';

export interface WifiAddress {
  kind: 'wifi';
  /** A host reports six canonical characters. A guest may pass the text as the user typed it. */
  joinCode: string;
}

export interface BluetoothAddress {
  kind: 'bluetooth';
  /** Advertised by the host. Unlike its radio address, it survives a restart of either phone. */
  hostId: string;
}

/** JSON-serializable. A guest stores it to reconnect, and a host stores it to listen again. */
export type HostAddress = WifiAddress | BluetoothAddress;

export interface ConnectionHandlers {
  /** Receives the peer's bytes in order, split or merged at any offset. */
  onData(bytes: Uint8Array): void;
  /** Called once, after the last `onData`, whichever side closed. Never called within `close`. */
  onClose(): void;
}

/** An ordered byte stream. It can be half-open, so its caller needs a heartbeat. */
export interface Connection {
  /** Call once. Events that precede the call are buffered and delivered asynchronously. */
  setHandlers(handlers: ConnectionHandlers): void;
  /** Queues `bytes`, which the caller must not modify afterwards. Ignored once closing. */
  send(bytes: Uint8Array): void;
  /**
   * Stops `onData` at once, transmits the queued bytes, then closes. Times out on a link that makes
   * no progress. Idempotent, and never rejects.
   */
  close(): Promise<void>;
}

export interface ListenOptions {
  /** Shown to scanning Bluetooth guests, truncated to 10 UTF-8 bytes: use the host's name. */
  label: string;
  /** The address of an earlier listener, reused if possible so that its guests can reconnect. */
  previousAddress?: HostAddress;
  /** Called for each guest that presented this listener's nonce or `hostId`. */
  onConnection(connection: Connection): void;
  /** Called when the listener stops accepting guests, until `Listener.refresh` succeeds. */
  onLost(error: TransportError): void;
}

export interface Listener {
  /** Changes only in `refresh`, if the phone's IP address changed or the port is in use. */
  getAddress(): HostAddress;
  /**
   * Listens again at the same address and keeps the live connections. Call it on each return to
   * the foreground and to recover from `onLost`. After a rejection it can be called again.
   */
  refresh(): Promise<void>;
  /** Stops listening and closes every accepted connection as `Connection.close` does. */
  close(): Promise<void>;
}

/** Methods request permissions when first needed, and reject only with a `TransportError`. */
export interface Transport {
  listen(options: ListenOptions): Promise<Listener>;
  /**
   * Times out after 5 s, not counting a Bluetooth prompt. Aborting `signal` before the promise
   * settles rejects it with the reason `canceled`; aborting it later has no effect.
   */
  connect(address: HostAddress, signal?: AbortSignal): Promise<Connection>;
}

export interface NearbyHost {
  address: BluetoothAddress;
  label: string;
}

export interface ScanHandlers {
  /** Receives the whole list, in order of discovery, whenever a host appears or disappears. */
  onHostsChange(hosts: NearbyHost[]): void;
  /** Ends the scan. */
  onError(error: TransportError): void;
}

export interface BluetoothTransport extends Transport {
  /** Scans until the returned function is called. `connect` may be called during a scan. */
  scanForHosts(handlers: ScanHandlers): Unsubscribe;
}

/** Indexed by `TransportKind`: `transports[address.kind].connect(address)`. */
export interface Transports {
  wifi: Transport;
  bluetooth: BluetoothTransport;
}
