import { match } from 'ts-pattern';

import type { GuestSessionRow } from '../../db/guestRepository';
import { normalizeName } from '../../scoring/playerName';
import type { SyncEnvironment } from '../environment';
import { Channel } from '../protocol/Channel';
import {
  PROTOCOL_VERSION,
  type GuestMessage,
  type HostMessage,
  type Received,
} from '../protocol/messages';
import { parseHostMessage } from '../protocol/parseMessage';
import { ProtocolError, VersionError } from '../protocol/ProtocolError';
import type { GuestProblem } from '../status';
import { toTransportError } from '../transport/TransportError';
import type { Connection, HostAddress } from '../transport/types';
import { GameClient, type GameClientHandlers } from './GameClient';
import type { Replicas } from './Replicas';

/** About three times the snapshot of 999 rounds for 8 players. */
const MAX_HOST_FRAME_BYTE_COUNT = 2 * 1024 * 1024;

interface HostLinkOptions extends GameClientHandlers {
  address: HostAddress;
  guestName: string;
  /** Null asks the host for approval. */
  storedSession: GuestSessionRow | null;
  onStage?(stage: 'waitingForApproval' | 'loading'): void;
  /** The last call to any handler. It is not called after `close`. */
  onFailure(problem: GuestProblem): void;
}

/** One connection to a host, from the attempt to connect through the handshake to its loss. */
export class HostLink {
  private readonly abortController = new AbortController();
  private channel: Channel<HostMessage, GuestMessage> | null = null;
  private client: GameClient | null = null;
  private isClosed = false;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly replicas: Replicas,
    private readonly options: HostLinkOptions,
  ) {
    const { address } = options;
    environment.transports[address.kind].connect(address, this.abortController.signal).then(
      (connection) => (this.isClosed ? void connection.close() : this.sendHello(connection)),
      (error: unknown) => this.failLink(toTransportError(error).reason),
    );
  }

  sendNextMessage(): void {
    this.client?.sendNextMessage();
  }

  /** Frees this guest's approval on the host, if it is connected. */
  leaveSession(): void {
    if (this.client) this.channel?.sendMessage({ kind: 'leave' });
    this.close();
  }

  close(): void {
    this.isClosed = true;
    this.abortController.abort();
    this.channel?.close();
  }

  private failLink(problem: GuestProblem): void {
    if (this.isClosed) return;
    this.close();
    this.options.onFailure(problem);
  }

  private sendHello(connection: Connection): void {
    const { storedSession, guestName } = this.options;
    this.channel = new Channel(connection, this.environment, parseHostMessage, {
      onMessage: (message) => this.handleMessage(message),
      onViolation: (error) => this.failLink(getViolationProblem(error)),
      onClose: () => this.failLink('connectionLost'),
    });
    this.channel.sessionId = storedSession?.id ?? null;
    const { deviceId } = this.environment.stores.settings.getSettings();
    const payload = { deviceId, name: guestName, token: storedSession?.token ?? null };
    this.channel.sendMessage({ kind: 'hello', payload });
  }

  private handleMessage(message: Received<HostMessage>): void {
    match(message)
      .with({ kind: 'close' }, ({ payload: { reason } }) =>
        // A host with another version is detected from `v`, before this point.
        this.failLink(reason === 'versionMismatch' ? 'protocolError' : reason),
      )
      .with({ kind: 'wait' }, () => this.handleWait())
      .with({ kind: 'welcome' }, (welcome) => this.handleWelcome(welcome))
      .with({ kind: 'nextGame' }, ({ gameId }) => this.requireClient().handleNextGame(gameId))
      .otherwise((gameMessage) => this.requireClient().handleMessage(gameMessage));
  }

  private requireClient(): GameClient {
    if (!this.client) throw new ProtocolError('Game message before welcome');
    return this.client;
  }

  private handleWait(): void {
    if (this.client || this.options.storedSession) throw new ProtocolError('wait after approval');
    this.options.onStage?.('waitingForApproval');
  }

  private handleWelcome(welcome: Received<Extract<HostMessage, { kind: 'welcome' }>>): void {
    const { sessionId, gameId, payload } = welcome;
    const { storedSession, address, guestName, onSnapshot, onProgress } = this.options;
    if (this.client || sessionId === null || sessionId !== (storedSession?.id ?? sessionId)) {
      throw new ProtocolError('welcome is repeated or has an unexpected sessionId');
    }
    const session = storedSession ?? {
      ...payload,
      id: sessionId,
      gameId,
      address,
      guestName,
      hostName: normalizeName(payload.hostName),
      endReason: null,
    };
    this.channel?.admitToSession(sessionId, MAX_HOST_FRAME_BYTE_COUNT);
    this.client = new GameClient(this.environment, this.replicas, {
      session,
      hostGameId: gameId,
      sendMessage: (message) => this.channel?.sendMessage(message),
      closeLink: (problem) => this.failLink(problem),
      onSnapshot,
      onProgress,
    });
    this.options.onStage?.('loading');
  }
}

function getViolationProblem(error: ProtocolError): GuestProblem {
  if (!(error instanceof VersionError)) return 'protocolError';
  return error.peerVersion > PROTOCOL_VERSION ? 'guestOutdated' : 'hostOutdated';
}
