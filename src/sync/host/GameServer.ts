import type { Database } from '../../db/database';
import { incrementSeq, selectReceipt, selectSeq, upsertReceipt } from '../../db/hostRepository';
import type { Receipt } from '../../db/schema/sync';
import type { Result } from '../../scoring/result';
import type { GameState, RowChange } from '../../scoring/types';
import { isRowWrite, type GameWrite } from '../../store/GameWriter';
import type { SyncEnvironment } from '../environment';
import type { Channel } from '../protocol/Channel';
import {
  getRowsKind,
  type GuestMessage,
  type HostMessage,
  type NumberedMutation,
} from '../protocol/messages';
import { ProtocolError } from '../protocol/ProtocolError';
import { encodeSnapshot } from '../protocol/snapshot';
import { resolveMutation, type Resolution } from './resolveMutation';

export type GuestChannel = Channel<GuestMessage, HostMessage>;

interface Subscription {
  channel: GuestChannel;
  deviceId: string;
  gameId: string;
  clientId: string;
  /** The state in the latest snapshot, or null if the game is unavailable. */
  sentState: GameState | null;
}

/** Serves snapshots to approved guests, commits their mutations and broadcasts each change. */
export class GameServer {
  private readonly subscriptions = new Map<GuestChannel, Subscription>();

  constructor(private readonly environment: SyncEnvironment) {}

  addSubscription(fields: Omit<Subscription, 'sentState'>): void {
    const subscription = { ...fields, sentState: null };
    this.subscriptions.set(fields.channel, subscription);
    this.sendSnapshot(subscription);
  }

  removeSubscription(channel: GuestChannel): void {
    this.subscriptions.delete(channel);
  }

  /** Returns null for an ignored mutation, and a failure if its outcome could not be stored. */
  handleMutation(
    channel: GuestChannel,
    { gameId, payload }: { gameId: string; payload: NumberedMutation },
    sharedGameId: string,
  ): Result | null {
    const author = this.subscriptions.get(channel);
    if (author?.gameId !== gameId) throw new ProtocolError('Mutation of an unsubscribed gameId');
    const state = this.getState(gameId);
    // The guest has already been sent `unavailable`.
    if (!state) return null;
    const { database } = this.environment.stores.storage;
    const expectedId = (selectReceipt(database, author)?.mutationId ?? 0) + 1;
    if (payload.mutationId < expectedId) return null;
    if (payload.mutationId > expectedId) {
      throw new ProtocolError(`Expected mutationId ${expectedId}, received ${payload.mutationId}`);
    }
    const resolution = resolveMutation(state, payload, gameId === sharedGameId);
    return resolution.changes.length > 0
      ? this.commitChanges(author, resolution)
      : this.commitReceipt(author, resolution.receipt);
  }

  /** The host's part of the transaction of a local write. See `WriteHook`. */
  recordLocalWrite(database: Database, write: GameWrite): (() => void) | null {
    const gameId = write.state.game.id;
    const seq = incrementSeq(database, gameId);
    return isRowWrite(write) ? () => this.broadcastChanges(gameId, seq, write.changes) : null;
  }

  /** Sends a snapshot of each game whose status, options or players differ from the last one. */
  refreshSnapshots(): void {
    for (const subscription of [...this.subscriptions.values()]) {
      const { gameId, sentState, channel } = subscription;
      const state = this.getState(gameId);
      if (state?.game === sentState?.game && state?.players === sentState?.players) continue;
      try {
        this.sendSnapshot(subscription);
      } catch (error) {
        // The change is committed, so only this guest is affected, and it will reconnect.
        this.environment.services.errorReporter.reportError(error);
        channel.close();
      }
    }
  }

  private getState(gameId: string): GameState | null {
    const game = this.environment.stores.games.getGame(gameId);
    return game.ok ? game.value.state : null;
  }

  private sendSnapshot(subscription: Subscription): void {
    const { channel, gameId } = subscription;
    const state = this.getState(gameId);
    subscription.sentState = state;
    if (!state) return channel.sendMessage({ kind: 'unavailable', gameId, seq: 0 });
    const { database } = this.environment.stores.storage;
    channel.sendMessage({
      kind: state.game.status === 'active' ? 'snapshot' : 'end',
      gameId,
      seq: selectSeq(database, gameId),
      payload: { state: encodeSnapshot(state), receipt: selectReceipt(database, subscription) },
    });
  }

  private commitChanges(author: Subscription, { state, changes, receipt }: Resolution): Result {
    return this.environment.stores.games.commitSyncedState(state, {
      authorDevice: author.deviceId,
      hook: (database) => {
        upsertReceipt(database, author, receipt);
        const seq = incrementSeq(database, author.gameId);
        return () => this.broadcastChanges(author.gameId, seq, changes, { author, receipt });
      },
    });
  }

  private commitReceipt(author: Subscription, receipt: Receipt): Result {
    const { channel, gameId } = author;
    const { storage } = this.environment.stores;
    const seq = selectSeq(storage.database, gameId);
    const result = storage.runWrite((database) => upsertReceipt(database, author, receipt));
    if (result.ok) channel.sendMessage({ kind: 'receipt', gameId, seq, payload: { receipt } });
    return result;
  }

  private broadcastChanges(
    gameId: string,
    seq: number,
    changes: RowChange[],
    response?: { author: Subscription; receipt: Receipt },
  ): void {
    const kind = getRowsKind(changes);
    for (const subscription of this.subscriptions.values()) {
      if (subscription.gameId !== gameId) continue;
      const receipt = subscription === response?.author ? response.receipt : null;
      subscription.channel.sendMessage({ kind, gameId, seq, payload: { changes, receipt } });
    }
  }
}
