import type { SyncEnvironment } from '../environment';
import { Timer } from '../Timer';
import { encodeFrame, FrameDecoder, FrameError } from '../transport/framing';
import type { Connection } from '../transport/types';
import { PROTOCOL_VERSION, type Received } from './messages';
import type { ParseMessage } from './parseMessage';
import { ProtocolError } from './ProtocolError';

const HEARTBEAT_INTERVAL_MS = 3000;
const SILENCE_TIMEOUT_MS = 10_000;
const HANDSHAKE_TIMEOUT_MS = 10_000;
const MAX_HANDSHAKE_FRAME_BYTE_COUNT = 2048;

interface ChannelHandlers<Incoming> {
  /** A throw closes the channel. */
  onMessage(message: Received<Incoming>): void;
  /** May send a last message before the channel closes. */
  onViolation(error: ProtocolError): void;
  /** Called once, synchronously, whatever closed the channel. */
  onClose(): void;
}

/** Carries validated messages over one connection, and closes it if the peer is silent. */
export class Channel<Incoming extends { kind: string }, Outgoing extends { kind: string }> {
  /** Sent with each message. */
  sessionId: string | null = null;
  private isAdmitted = false;
  private isClosed = false;
  private readonly decoder = new FrameDecoder(MAX_HANDSHAKE_FRAME_BYTE_COUNT);
  private readonly heartbeatTimer: Timer;
  private readonly silenceTimer: Timer;
  private readonly handshakeTimer: Timer;

  constructor(
    private readonly connection: Connection,
    private readonly environment: SyncEnvironment,
    private readonly parseMessage: ParseMessage<Incoming>,
    private readonly handlers: ChannelHandlers<Incoming>,
  ) {
    const { startTimer } = environment;
    this.heartbeatTimer = new Timer(startTimer, () =>
      this.sendEnvelope({ kind: 'heartbeat', sessionId: null }),
    );
    this.silenceTimer = new Timer(startTimer, () => this.close());
    this.handshakeTimer = new Timer(startTimer, () => this.close());
    this.heartbeatTimer.restart(HEARTBEAT_INTERVAL_MS);
    this.handshakeTimer.restart(HANDSHAKE_TIMEOUT_MS);
    connection.setHandlers({
      onData: (bytes) => this.handleData(bytes),
      onClose: () => this.close(),
    });
  }

  /** Raises the frame limit. From now on, each received message must carry `sessionId`. */
  admitToSession(sessionId: string, maxFrameByteCount: number): void {
    this.sessionId = sessionId;
    this.isAdmitted = true;
    this.decoder.maxByteCount = maxFrameByteCount;
  }

  sendMessage(message: Outgoing): void {
    this.sendEnvelope({ sessionId: this.sessionId, ...message });
  }

  /** Messages that were already sent are still transmitted. Idempotent. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.heartbeatTimer.cancel();
    this.silenceTimer.cancel();
    this.handshakeTimer.cancel();
    void this.connection.close();
    this.handlers.onClose();
  }

  private sendEnvelope(fields: { kind: string; sessionId: string | null }): void {
    if (this.isClosed) return;
    const sentAt = this.environment.services.clock.getTime();
    const envelope = {
      v: PROTOCOL_VERSION,
      gameId: null,
      payload: null,
      seq: 0,
      sentAt,
      ...fields,
    };
    this.connection.send(encodeFrame(JSON.stringify(envelope)));
    this.heartbeatTimer.restart(HEARTBEAT_INTERVAL_MS);
  }

  private handleData(bytes: Uint8Array): void {
    if (this.isClosed) return;
    this.silenceTimer.restart(SILENCE_TIMEOUT_MS);
    try {
      for (const text of this.decoder.decodeChunk(bytes)) {
        this.handleFrame(text);
        if (this.isClosed) return;
      }
    } catch (error) {
      if (error instanceof ProtocolError) this.handlers.onViolation(error);
      else if (error instanceof FrameError)
        this.handlers.onViolation(new ProtocolError(error.message));
      else this.environment.services.errorReporter.reportError(error);
      this.close();
    }
  }

  private handleFrame(text: string): void {
    const message = this.parseMessage(text);
    if (message.kind === 'heartbeat') return;
    if (this.isAdmitted && message.sessionId !== this.sessionId) {
      throw new ProtocolError(`Message of kind ${message.kind} has another sessionId`);
    }
    this.handshakeTimer.cancel();
    this.handlers.onMessage(message as Received<Incoming>);
  }
}
