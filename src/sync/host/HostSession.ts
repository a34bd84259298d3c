import type { Database } from '../../db/database';
import { upsertHostSession, type HostSessionRow } from '../../db/hostRepository';
import { createSuccess, type Result } from '../../scoring/result';
import type { GameWrite } from '../../store/GameWriter';
import { isGameMissing, isSessionExpired, type SyncEnvironment } from '../environment';
import type { CloseReason } from '../protocol/messages';
import { ProtocolError } from '../protocol/ProtocolError';
import type { HostedSession } from '../status';
import { Admission, type GameRequest } from './Admission';
import { GameServer, type GuestChannel } from './GameServer';
import type { HostListener } from './HostListener';

/** One stored session of a host: its listener, its guests and the game that it shares. */
export class HostSession {
  readonly admission: Admission;
  private readonly server: GameServer;
  private hasWriteFailure = false;

  constructor(
    private readonly environment: SyncEnvironment,
    private row: HostSessionRow,
    readonly listener: HostListener,
    private readonly onChange: () => void,
  ) {
    this.server = new GameServer(environment);
    this.admission = new Admission(environment, {
      getSession: () => this.row,
      onGameRequest: (channel, deviceId, request) => this.handleRequest(channel, deviceId, request),
      onClose: (channel) => this.server.removeSubscription(channel),
      onChange,
    });
  }

  getStatus(): HostedSession {
    const { isListening, problem } = this.listener;
    return {
      ...this.admission.getStatus(),
      gameId: this.row.gameId,
      address: this.listener.getAddress() ?? this.row.address,
      isListening,
      problem,
      hasWriteFailure: this.hasWriteFailure,
    };
  }

  isGameDeleted(): boolean {
    return isGameMissing(this.environment, this.row.gameId);
  }

  isExpired(): boolean {
    const { stores, services } = this.environment;
    const game = stores.games.getGame(this.row.gameId);
    return game.ok && isSessionExpired(game.value.state.game, services.clock.getTime());
  }

  shareGame(gameId: string): Result {
    const { storage } = this.environment.stores;
    const result = storage.runWrite((database) => this.recordSharedGame(database, gameId));
    return result.ok ? createSuccess(result.value()) : result;
  }

  /** The session's `WriteHook`. A new game becomes the shared game. */
  recordLocalWrite(database: Database, write: GameWrite): (() => void) | null {
    const gameId = write.state.game.id;
    if (write.previousState === null) {
      return this.isExpired() ? null : this.recordSharedGame(database, gameId);
    }
    const isShared = this.row.sharedGameIds.includes(gameId);
    return isShared ? this.server.recordLocalWrite(database, write) : null;
  }

  handleGamesChange(): void {
    this.setWriteFailure(false);
    this.server.refreshSnapshots();
  }

  /** Stores a changed address for the next launch. After a failure, the next call tries again. */
  storeAddress(): void {
    const address = this.listener.getAddress();
    if (!address || JSON.stringify(address) === JSON.stringify(this.row.address)) return;
    const row = { ...this.row, address };
    const { storage } = this.environment.stores;
    if (storage.runWrite((database) => upsertHostSession(database, row)).ok) this.row = row;
  }

  close(reason?: CloseReason): void {
    this.admission.closeConnections(reason);
    this.listener.close();
  }

  /** Returns the function to call after the commit. */
  private recordSharedGame(database: Database, gameId: string): () => void {
    const sharedGameIds = [...new Set([...this.row.sharedGameIds, gameId])];
    const row = { ...this.row, gameId, sharedGameIds };
    upsertHostSession(database, row);
    return () => {
      this.row = row;
      this.admission.sendToApprovedGuests({ kind: 'nextGame', gameId });
      this.onChange();
    };
  }

  private handleRequest(channel: GuestChannel, deviceId: string, request: GameRequest): void {
    const { gameId } = request;
    if (!this.row.sharedGameIds.includes(gameId)) {
      throw new ProtocolError(`gameId ${gameId} was not shared in this session`);
    }
    if (request.kind === 'subscribe') {
      const { clientId } = request.payload;
      return this.server.addSubscription({ channel, deviceId, gameId, clientId });
    }
    try {
      const result = this.server.handleMutation(channel, request, this.row.gameId);
      if (result) this.setWriteFailure(!result.ok);
      // The guest reconnects with backoff and sends the mutation again.
      if (result?.ok === false) channel.close();
    } catch (error) {
      // A failed read also leaves the mutation unstored. The channel reports it and closes.
      if (!(error instanceof ProtocolError)) this.setWriteFailure(true);
      throw error;
    }
  }

  private setWriteFailure(hasWriteFailure: boolean): void {
    if (this.hasWriteFailure === hasWriteFailure) return;
    this.hasWriteFailure = hasWriteFailure;
    this.onChange();
  }
}
