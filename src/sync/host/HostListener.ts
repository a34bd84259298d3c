import type { SyncEnvironment } from '../environment';
import { Timer } from '../Timer';
import { toTransportError, type TransportFailureReason } from '../transport/TransportError';
import type { Connection, HostAddress, Listener, TransportKind } from '../transport/types';

const RETRY_DELAY_MS = 5000;

interface HostListenerOptions {
  transport: TransportKind;
  label: string;
  previousAddress?: HostAddress;
  /** Shared by a device's listeners, so that one has closed before the next one opens. */
  enqueueTask(task: () => Promise<void>): Promise<void>;
  onConnection(connection: Connection): void;
  onChange(): void;
}

/** Keeps a transport listening at one address, through suspensions and radio failures. */
export class HostListener {
  isListening = false;
  problem: TransportFailureReason | null = null;
  private listener: Listener | null = null;
  private isClosed = false;
  private readonly retryTimer: Timer;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly options: HostListenerOptions,
  ) {
    this.retryTimer = new Timer(environment.startTimer, () => this.refreshAutomatically());
  }

  getAddress(): HostAddress | undefined {
    return this.listener?.getAddress();
  }

  /** Never rejects: a failure sets `problem`. */
  listen(): Promise<void> {
    return this.options.enqueueTask(async () => {
      if (this.isClosed) return;
      this.retryTimer.cancel();
      try {
        if (this.listener) await this.listener.refresh();
        else this.listener = await this.openListener();
        this.setProblem(null);
      } catch (error) {
        this.setProblem(toTransportError(error).reason);
      }
    });
  }

  refreshAutomatically(): void {
    // Another attempt would prompt again, and closing the prompt is a return to the foreground.
    if (this.problem !== 'permissionDenied') void this.listen();
  }

  close(): void {
    this.isClosed = true;
    this.retryTimer.cancel();
    void this.options.enqueueTask(async () => this.listener?.close());
  }

  private openListener(): Promise<Listener> {
    const { transport, label, previousAddress, onConnection } = this.options;
    return this.environment.transports[transport].listen({
      label,
      previousAddress,
      onConnection: (connection) =>
        this.isClosed ? void connection.close() : onConnection(connection),
      onLost: (error) => this.setProblem(error.reason),
    });
  }

  private setProblem(problem: TransportFailureReason | null): void {
    if (this.isClosed) return;
    this.problem = problem;
    this.isListening = problem === null;
    if (problem) this.retryTimer.restart(RETRY_DELAY_MS);
    this.options.onChange();
  }
}
