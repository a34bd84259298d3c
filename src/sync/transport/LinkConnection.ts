import { ByteQueue } from './ByteQueue';
import type { Connection, ConnectionHandlers } from './types';

/** How long `close` waits for one write, or for the peer to confirm the close. */
const CLOSE_TIMEOUT_MS = 2000;

/** What a transport supplies to a `LinkConnection`. A rejection means that the link is lost. */
export interface Link {
  maxWriteByteCount: number;
  /** Never called while an earlier write is pending. */
  write(bytes: Uint8Array): Promise<void>;
  /** Tells the peer that the stream is complete. The transport then calls `handleLinkClosed`. */
  end(): Promise<void>;
  /** Releases the link's resources. Called once, and nothing is called after it. */
  destroy(): void;
}

/** The send queue, event buffering and close sequence that both transports share. */
export class LinkConnection implements Connection {
  private readonly link: Link;
  private readonly outgoingBytes = new ByteQueue();
  private state: 'open' | 'closing' | 'closed' = 'open';
  private isWriting = false;
  private isClosedLocally = false;
  private closeTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly closed: Promise<void>;
  private resolveClosed!: () => void;
  private handlers: ConnectionHandlers | null = null;
  private readonly earlyChunks: Uint8Array[] = [];

  constructor(link: Link) {
    this.link = link;
    this.closed = new Promise((resolve) => (this.resolveClosed = resolve));
  }

  setHandlers(handlers: ConnectionHandlers): void {
    void Promise.resolve().then(() => {
      this.handlers = handlers;
      void this.closed.then(() => handlers.onClose());
      for (const chunk of this.earlyChunks.splice(0)) this.deliverBytes(chunk);
    });
  }

  send(bytes: Uint8Array): void {
    if (this.state !== 'open') return;
    this.outgoingBytes.pushBytes(bytes);
    void this.flushQueue();
  }

  close(): Promise<void> {
    this.isClosedLocally = true;
    if (this.state === 'open') {
      this.state = 'closing';
      this.restartCloseTimer();
      void this.flushQueue();
    }
    return this.closed;
  }

  /** Called by the transport for the bytes that it receives. */
  handleLinkData(bytes: Uint8Array): void {
    if (this.state === 'open' && bytes.length > 0) this.deliverBytes(bytes);
  }

  /** Called by the transport when the link has closed or failed. Idempotent. */
  handleLinkClosed(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    clearTimeout(this.closeTimer);
    this.link.destroy();
    this.resolveClosed();
  }

  private deliverBytes(bytes: Uint8Array): void {
    if (this.isClosedLocally) return;
    if (this.handlers) this.handlers.onData(bytes);
    else this.earlyChunks.push(bytes);
  }

  private async flushQueue(): Promise<void> {
    if (this.isWriting) return;
    this.isWriting = true;
    try {
      while (this.state !== 'closed' && !this.outgoingBytes.isEmpty()) {
        await this.link.write(this.outgoingBytes.takeBytes(this.link.maxWriteByteCount));
        if (this.state === 'closing') this.restartCloseTimer();
      }
      if (this.state === 'closing') await this.link.end();
    } catch {
      // A failed write means that the link is lost, which `onClose` reports.
      this.handleLinkClosed();
    }
    this.isWriting = false;
  }

  private restartCloseTimer(): void {
    clearTimeout(this.closeTimer);
    this.closeTimer = setTimeout(() => this.handleLinkClosed(), CLOSE_TIMEOUT_MS);
  }
}
