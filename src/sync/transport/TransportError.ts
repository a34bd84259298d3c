export type TransportFailureReason =
  /** This phone has no Wi-Fi address. A hotspot's owner has none either. */
  | 'noWifi'
  /** The join code is malformed, or no host with that code or `hostId` answered. */
  | 'gameNotFound'
  /** No route to the host: it is on another network, or iOS denies local network access. */
  | 'localNetworkUnreachable'
  /** The user denied a Bluetooth permission, or location on Android 11 and earlier. */
  | 'permissionDenied'
  | 'bluetoothOff'
  /** Android 11 and earlier cannot scan while location services are off. */
  | 'locationOff'
  /** This phone lacks Bluetooth LE or, when listening, its peripheral role. */
  | 'unsupported'
  | 'timeout'
  | 'canceled'
  /** Any other failure of the system's network stack. A retry can succeed. */
  | 'failed';

/** `reason` selects the explanation that the user sees; `message` is for developers. */
export class TransportError extends Error {
  override readonly name = 'TransportError';
  readonly reason: TransportFailureReason;

  constructor(reason: TransportFailureReason, message: string, cause?: unknown) {
    super(message, { cause });
    this.reason = reason;
  }
}

/** Returns `error` if it is a `TransportError`, and otherwise wraps it with the reason `failed`. */
export function toTransportError(error: unknown): TransportError {
  return error instanceof TransportError
    ? error
    : new TransportError('failed', `Transport operation failed: ${String(error)}`, error);
}

/** A rejection handler that converts its argument with `toTransportError`. */
export function throwTransportError(error: unknown): never {
  throw toTransportError(error);
}
