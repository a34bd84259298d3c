import { match } from 'ts-pattern';

import type { GuestSessionRow } from '../../db/guestRepository';
import type { Receipt } from '../../db/schema/sync';
import type { Result } from '../../scoring/result';
import type { RowChange } from '../../scoring/types';
import type { SyncEnvironment } from '../environment';
import { getRowsKind, type GameMessage, type GuestMessage } from '../protocol/messages';
import { ProtocolError } from '../protocol/ProtocolError';
import { decodeSnapshot } from '../protocol/snapshot';
import type { GuestProblem } from '../status';
import type { Replicas } from './Replicas';

type SnapshotMessage = Extract<GameMessage, { kind: 'snapshot' | 'end' }>;

export interface GameClientHandlers {
  /** A snapshot of `session.gameId` was stored, and `session` with it. */
  onSnapshot(session: GuestSessionRow): void;
  /** A message was stored and no mutation is left waiting for it. */
  onProgress(): void;
}

interface GameClientOptions extends GameClientHandlers {
  /** `gameId` is the game that the guest followed last, or the host's game on a first join. */
  session: GuestSessionRow;
  hostGameId: string;
  sendMessage(message: GuestMessage): void;
  closeLink(problem: GuestProblem): void;
}

interface Subscription {
  gameId: string;
  clientId: string;
  /** Null until the snapshot has arrived. */
  seq: number | null;
  /** The mutation in flight. */
  sentMutationId: number | null;
}

/** Follows one game over an approved connection, and sends its queue one mutation at a time. */
export class GameClient {
  private session: GuestSessionRow;
  private hostGameId: string;
  private subscription: Subscription;
  /** Messages about an earlier subscription can still be in transit. */
  private readonly subscribedGameIds = new Set<string>();

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly replicas: Replicas,
    private readonly options: GameClientOptions,
  ) {
    this.session = options.session;
    this.hostGameId = options.hostGameId;
    this.subscription = this.sendSubscribe(options.session.gameId);
  }

  handleNextGame(gameId: string): void {
    this.hostGameId = gameId;
    this.sendNextMessage();
  }

  handleMessage(message: GameMessage): void {
    if (!this.subscribedGameIds.has(message.gameId)) {
      throw new ProtocolError(`Message of kind ${message.kind} for an unsubscribed gameId`);
    }
    if (message.gameId !== this.subscription.gameId) return;
    match(message)
      .with({ kind: 'snapshot' }, { kind: 'end' }, (snapshot) => this.handleSnapshot(snapshot))
      .with({ kind: 'entry' }, { kind: 'delete' }, ({ seq, payload }) =>
        this.handleChanges(seq, payload.changes, payload.receipt),
      )
      .with({ kind: 'receipt' }, ({ seq, payload }) => this.handleChanges(seq, [], payload.receipt))
      .with({ kind: 'unavailable' }, () => this.handleUnavailableGame())
      .exhaustive();
  }

  /** Sends the head of the queue or, if the queue is empty, follows the host to its next game. */
  sendNextMessage(): void {
    const { gameId, clientId, seq, sentMutationId } = this.subscription;
    const row = seq === null ? null : this.replicas.getReplica(gameId)?.row;
    if (!row) return;
    if (row.clientId !== clientId) return this.options.closeLink('connectionLost');
    const changes = row.pendingMutations[0]?.changes;
    const mutationId = row.lastMutationId + 1;
    if (changes && mutationId !== sentMutationId) {
      this.subscription.sentMutationId = mutationId;
      const kind = getRowsKind(changes);
      this.options.sendMessage({ kind, gameId, payload: { mutationId, changes } });
    } else if (!changes && gameId !== this.hostGameId) {
      this.subscription = this.sendSubscribe(this.hostGameId);
    }
  }

  private sendSubscribe(gameId: string): Subscription {
    const storedClientId = this.replicas.getReplica(gameId)?.row.clientId;
    const clientId = storedClientId ?? this.environment.services.ids.createId();
    this.subscribedGameIds.add(gameId);
    this.options.sendMessage({ kind: 'subscribe', gameId, payload: { clientId } });
    return { gameId, clientId, seq: null, sentMutationId: null };
  }

  private handleSnapshot({ gameId, seq, payload }: SnapshotMessage): void {
    const { clientId } = this.subscription;
    const storedClientId = this.replicas.getReplica(gameId)?.row.clientId ?? clientId;
    // The queue was discarded after the subscription, so the receipt is for another queue.
    if (storedClientId !== clientId) return this.options.closeLink('connectionLost');
    const session = { ...this.session, gameId };
    this.subscription.seq = seq;
    const result = this.replicas.applySnapshot({
      state: decodeSnapshot(payload.state, gameId, session.id),
      receipt: payload.receipt,
      clientId,
      session,
      previousGameId: this.session.gameId,
    });
    if (result.ok) {
      this.session = session;
      this.options.onSnapshot(session);
    }
    this.finishWrite(result, false);
  }

  private handleChanges(seq: number, changes: RowChange[], receipt: Receipt | null): void {
    const { gameId, seq: previousSeq } = this.subscription;
    const replica = this.replicas.getReplica(gameId);
    // The awaited snapshot includes these changes and this receipt.
    if (previousSeq === null || !replica) return;
    if (seq !== previousSeq + (changes.length > 0 ? 1 : 0)) {
      this.subscription = this.sendSubscribe(gameId);
      return;
    }
    this.subscription.seq = seq;
    this.finishWrite(this.replicas.applyChanges(replica, changes, receipt), receipt !== null);
  }

  /** After a failure the guest reconnects, and the next snapshot repeats what was not stored. */
  private finishWrite(result: Result, hasSettledMutation: boolean): void {
    if (!result.ok) {
      const isConflict = result.failure.code === 'gameConflict';
      return this.options.closeLink(isConflict ? 'gameConflict' : 'writeFailed');
    }
    const row = this.replicas.getReplica(this.session.gameId)?.row;
    if (hasSettledMutation || row?.pendingMutations.length === 0) this.options.onProgress();
    this.sendNextMessage();
  }

  /** The game keeps its pending entries, which the user can continue in a local copy. */
  private handleUnavailableGame(): void {
    if (this.subscription.gameId === this.hostGameId) this.options.closeLink('gameNotFound');
    else this.subscription = this.sendSubscribe(this.hostGameId);
  }
}
