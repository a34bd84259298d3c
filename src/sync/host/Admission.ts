import { fromByteArray } from 'base64-js';

import {
  deleteApprovedGuest,
  selectApprovedGuests,
  upsertApprovedGuest,
  type ApprovedGuestRow,
  type HostSessionRow,
} from '../../db/hostRepository';
import { normalizeName } from '../../scoring/playerName';
import { createFailure, type Failure, type Result } from '../../scoring/result';
import type { SyncEnvironment } from '../environment';
import { Channel } from '../protocol/Channel';
import type { CloseReason, GuestMessage, Hello, HostMessage, Received } from '../protocol/messages';
import { parseGuestMessage } from '../protocol/parseMessage';
import { ProtocolError, VersionError } from '../protocol/ProtocolError';
import type { HostedSession } from '../status';
import type { Connection } from '../transport/types';
import type { GuestChannel } from './GameServer';

export const MAX_GUEST_COUNT = 7;
const MAX_UNAPPROVED_CONNECTION_COUNT = 16;
/** Unanswered requests must leave connections free for approved guests to reconnect. */
const MAX_REQUEST_COUNT = 8;
/** Twice the size of a mutation with `MAX_CHANGE_COUNT` changes. */
const MAX_GUEST_FRAME_BYTE_COUNT = 128 * 1024;
const TOKEN_BYTE_COUNT = 16;

const REQUEST_GONE: Failure = { code: 'requestGone', message: 'That guest is no longer waiting.' };

export type GameRequest = Exclude<GuestMessage, { kind: 'hello' | 'leave' }>;

interface Peer {
  id: string;
  channel: GuestChannel;
  stage: 'new' | 'waiting' | 'approved';
  deviceId: string;
  name: string;
}

interface AdmissionHandlers {
  getSession(): HostSessionRow;
  /** Receives messages from approved guests only. */
  onGameRequest(channel: GuestChannel, deviceId: string, request: GameRequest): void;
  onClose(channel: GuestChannel): void;
  onChange(): void;
}

/** Owns a session's connections and decides which of them may reach the game. */
export class Admission {
  private readonly peers = new Set<Peer>();
  private readonly guests: Map<string, ApprovedGuestRow>;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly handlers: AdmissionHandlers,
  ) {
    const guests = selectApprovedGuests(environment.stores.storage.database);
    this.guests = new Map(guests.map((guest) => [guest.deviceId, guest]));
  }

  getStatus(): Pick<HostedSession, 'requests' | 'guests' | 'isFull'> {
    const connectedIds = this.getPeers('approved').map(({ deviceId }) => deviceId);
    return {
      requests: this.getPeers('waiting').map(({ id, name }) => ({ id, name })),
      guests: [...this.guests.values()].map(({ deviceId, name }) => ({
        id: deviceId,
        name,
        isConnected: connectedIds.includes(deviceId),
      })),
      isFull: this.guests.size >= MAX_GUEST_COUNT,
    };
  }

  acceptConnection(connection: Connection): void {
    if (this.peers.size - this.getPeers('approved').length >= MAX_UNAPPROVED_CONNECTION_COUNT) {
      void connection.close();
      return;
    }
    const channel: GuestChannel = new Channel(connection, this.environment, parseGuestMessage, {
      onMessage: (message) => this.handleMessage(peer, message),
      onViolation: (error) => {
        if (error instanceof VersionError) closePeer(peer, 'versionMismatch');
      },
      onClose: () => {
        this.peers.delete(peer);
        this.handlers.onClose(channel);
        this.handlers.onChange();
      },
    });
    const id = this.environment.services.ids.createId();
    const peer: Peer = { id, channel, stage: 'new', deviceId: '', name: '' };
    this.peers.add(peer);
  }

  approveRequest(requestId: string): Result {
    const peer = this.getPeers('waiting').find(({ id }) => id === requestId);
    if (!peer) return createFailure(REQUEST_GONE);
    const { services, stores } = this.environment;
    const token = fromByteArray(services.random.getRandomBytes(TOKEN_BYTE_COUNT));
    const { deviceId, name } = peer;
    const guest = { deviceId, name, token, sessionId: this.handlers.getSession().id };
    const result = stores.storage.runWrite((database) => upsertApprovedGuest(database, guest));
    if (!result.ok) return result;
    this.guests.set(deviceId, guest);
    this.admitPeer(peer, token);
    for (const waitingPeer of this.getPeers('waiting')) {
      if (!this.hasCapacityFor(waitingPeer)) closePeer(waitingPeer, 'sessionFull');
    }
    return result;
  }

  declineRequest(requestId: string): void {
    const peer = this.getPeers('waiting').find(({ id }) => id === requestId);
    if (peer) closePeer(peer, 'declined');
  }

  removeGuest(deviceId: string): Result {
    const { storage } = this.environment.stores;
    const result = storage.runWrite((database) => deleteApprovedGuest(database, deviceId));
    if (!result.ok) return result;
    this.guests.delete(deviceId);
    this.getPeers('approved', deviceId).forEach((peer) => closePeer(peer, 'removed'));
    this.handlers.onChange();
    return result;
  }

  sendToApprovedGuests(message: HostMessage): void {
    this.getPeers('approved').forEach(({ channel }) => channel.sendMessage(message));
  }

  /** Without a `reason`, the guests will try to reconnect. */
  closeConnections(reason?: CloseReason): void {
    [...this.peers].forEach((peer) => (reason ? closePeer(peer, reason) : peer.channel.close()));
  }

  private getPeers(stage: Peer['stage'], deviceId?: string): Peer[] {
    return [...this.peers].filter(
      (peer) => peer.stage === stage && (deviceId === undefined || peer.deviceId === deviceId),
    );
  }

  private hasCapacityFor({ deviceId }: Peer): boolean {
    return this.guests.has(deviceId) || this.guests.size < MAX_GUEST_COUNT;
  }

  private handleMessage(peer: Peer, message: Received<GuestMessage>): void {
    if (peer.stage !== (message.kind === 'hello' ? 'new' : 'approved')) {
      throw new ProtocolError(`Message of kind ${message.kind} in stage ${peer.stage}`);
    }
    if (message.kind === 'hello') this.handleHello(peer, message.payload, message.sessionId);
    else if (message.kind === 'leave') this.removeGuest(peer.deviceId);
    else this.handlers.onGameRequest(peer.channel, peer.deviceId, message);
  }

  private handleHello(peer: Peer, hello: Hello, sessionId: string | null): void {
    peer.deviceId = hello.deviceId;
    peer.name = normalizeName(hello.name);
    if (hello.token === null) return this.addRequest(peer);
    if (sessionId !== this.handlers.getSession().id) return closePeer(peer, 'hostStopped');
    if (hello.token !== this.guests.get(hello.deviceId)?.token) return closePeer(peer, 'removed');
    this.admitPeer(peer, hello.token);
  }

  private addRequest(peer: Peer): void {
    const isQueueFull = this.getPeers('waiting').length >= MAX_REQUEST_COUNT;
    if (isQueueFull || !this.hasCapacityFor(peer)) return closePeer(peer, 'sessionFull');
    this.enterStage(peer, 'waiting');
    peer.channel.sendMessage({ kind: 'wait' });
  }

  private admitPeer(peer: Peer, token: string): void {
    const { id, gameId, hostName } = this.handlers.getSession();
    const hostDeviceId = this.environment.stores.settings.getSettings().deviceId;
    peer.channel.admitToSession(id, MAX_GUEST_FRAME_BYTE_COUNT);
    peer.channel.sendMessage({
      kind: 'welcome',
      gameId,
      payload: { token, hostDeviceId, hostName },
    });
    this.enterStage(peer, 'approved');
  }

  /** Replaces the device's earlier connection, whose loss the host may not have noticed yet. */
  private enterStage(peer: Peer, stage: Peer['stage']): void {
    const earlierPeers = this.getPeers(stage, peer.deviceId);
    peer.stage = stage;
    earlierPeers.forEach(({ channel }) => channel.close());
    this.handlers.onChange();
  }
}

function closePeer({ channel }: Peer, reason: CloseReason): void {
  channel.sendMessage({ kind: 'close', payload: { reason } });
  channel.close();
}
