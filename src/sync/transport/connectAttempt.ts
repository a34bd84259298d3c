import { throwTransportError, TransportError } from './TransportError';
import type { Connection } from './types';

export const CONNECT_TIMEOUT_MS = 5000;

export interface ConnectAttempt {
  /** Settles as `promise` does, or rejects once the attempt is canceled or has timed out. */
  waitFor<Result>(promise: Promise<Result>): Promise<Result>;
  /** Starts the connect timeout. `getError` can return a more specific cause than `timeout`. */
  startTimeout(getError: () => TransportError | null): void;
}

/** Runs `connect`, which must pass each promise to `waitFor` and clean up if that rejects. */
export async function runConnectAttempt(
  signal: AbortSignal | undefined,
  connect: (attempt: ConnectAttempt) => Promise<Connection>,
): Promise<Connection> {
  const createCancelError = (): TransportError =>
    new TransportError('canceled', 'Connect signal was aborted');
  if (signal?.aborted) throw createCancelError();

  let interrupt: (error: TransportError) => void;
  const interruption = new Promise<never>((_resolve, reject) => (interrupt = reject));
  const handleAbort = (): void => interrupt(createCancelError());
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal?.addEventListener('abort', handleAbort);
  try {
    return await connect({
      waitFor: (promise) => Promise.race([interruption, promise]),
      startTimeout(getError) {
        const message = `No connection within ${CONNECT_TIMEOUT_MS} ms`;
        timer = setTimeout(
          () => interrupt(getError() ?? new TransportError('timeout', message)),
          CONNECT_TIMEOUT_MS,
        );
      },
    }).catch(throwTransportError);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
  }
}
