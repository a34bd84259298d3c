import type { Database } from '../../db/database';
import {
  replaceGuestSession,
  selectJoinedGame,
  upsertJoinedGame,
  type GuestSessionRow,
  type JoinedGameRow,
} from '../../db/guestRepository';
import type { Receipt } from '../../db/schema/sync';
import { createFailure, type Failure, type Result } from '../../scoring/result';
import { applyRowChanges } from '../../scoring/rowChanges';
import { checkOptionalChanges, diffScoreRows } from '../../scoring/rowDifferences';
import type { GameState, RowChange } from '../../scoring/types';
import type { GameWrite } from '../../store/GameWriter';
import { isGameMissing, type SyncEnvironment } from '../environment';
import { ProtocolError } from '../protocol/ProtocolError';
import { isReceiptForHead, replayMutations, settleQueue, type Settlement } from './queue';
import { applySeatLink, carrySeatLink, findSeatLink } from './seatLinks';

/** A guest's copy of one game. */
export interface Replica {
  row: JoinedGameRow;
  displayedState: GameState;
}

interface Snapshot {
  state: GameState;
  receipt: Receipt | null;
  clientId: string;
  /** Stored in the same transaction. */
  session: GuestSessionRow;
  /** The game that the guest followed before, whose seat link a new game inherits. */
  previousGameId: string | null;
}

interface ReplicaUpdate extends Settlement {
  ids: Pick<JoinedGameRow, 'gameId' | 'hostDeviceId' | 'clientId'>;
  confirmedState: GameState;
  displayedState: GameState;
  session?: GuestSessionRow;
}

const GAME_CONFLICT: Failure = {
  code: 'gameConflict',
  message: 'This phone already has its own copy of that game.',
};

export function getConfirmedState({ row, displayedState }: Replica): GameState {
  return applyRowChanges(displayedState, row.rollbackChanges);
}

/** Stores each joined game's queue in the same transaction as its displayed rows. */
export class Replicas {
  /** Cached so that a queued `changes` array stays identical to its entry in the undo stack. */
  private readonly rows = new Map<string, JoinedGameRow | null>();

  constructor(private readonly environment: SyncEnvironment) {}

  /** Returns null for a game that is local, deleted or unreadable. */
  getReplica(gameId: string): Replica | null {
    const { games, storage } = this.environment.stores;
    const game = games.getGame(gameId);
    if (!game.ok || game.value.state.game.sessionId === null) return null;
    const row = this.rows.get(gameId) ?? selectJoinedGame(storage.database, gameId);
    this.rows.set(gameId, row);
    return row && { row, displayedState: game.value.state };
  }

  /** The guest's `WriteHook`: queues a local mutation of a joined game. */
  recordLocalWrite(database: Database, write: GameWrite): (() => void) | null {
    const { state, changes, revertedChanges } = write;
    const replica = state.game.sessionId === null ? null : this.getReplica(state.game.id);
    if (!replica) return null;
    const { pendingMutations } = replica.row;
    const reverted = pendingMutations.find((mutation) => mutation.changes === revertedChanges);
    const id = this.environment.services.ids.createId();
    return this.writeRow(database, {
      ...replica.row,
      pendingMutations: [...pendingMutations, { id, changes, revertedId: reverted?.id ?? null }],
      rollbackChanges: diffScoreRows(state, getConfirmedState(replica)),
    });
  }

  applySnapshot({ state, receipt, clientId, session, previousGameId }: Snapshot): Result {
    const { gameId, hostDeviceId } = session;
    const replica = this.getReplica(gameId);
    if (!isGameMissing(this.environment, gameId) && replica?.row.hostDeviceId !== hostDeviceId) {
      return createFailure(GAME_CONFLICT);
    }
    const previousReplica = previousGameId === null ? null : this.getReplica(previousGameId);
    const seatLink = replica
      ? findSeatLink(replica.displayedState.players)
      : carrySeatLink(previousReplica?.displayedState.players ?? [], state.players);
    const queue = replica?.row ?? { lastMutationId: 0, pendingMutations: [], rejections: [] };
    const settlement = settleQueue(queue, receipt);
    const confirmedState = applySeatLink(state, seatLink);
    const displayedState = replayMutations(confirmedState, settlement.queue.pendingMutations);
    const ids = { gameId, hostDeviceId, clientId };
    return this.commitUpdate({ ids, ...settlement, confirmedState, displayedState, session });
  }

  /** Applies a broadcast or a receipt. Throws a `ProtocolError` if it does not fit `replica`. */
  applyChanges(replica: Replica, changes: RowChange[], receipt: Receipt | null): Result {
    const { row } = replica;
    if (receipt && !isReceiptForHead(row, receipt)) {
      throw new ProtocolError(`mutationId ${receipt.mutationId} is not in flight`);
    }
    const nextState = checkOptionalChanges(getConfirmedState(replica), changes);
    if (!nextState.ok) {
      throw new ProtocolError(`Broadcast violates invariant ${nextState.failure.code}`);
    }
    const confirmedState = nextState.value;
    const settlement = receipt ? settleQueue(row, receipt) : { queue: row, discardedHistory: [] };
    const { pendingMutations } = settlement.queue;
    // Confirming the head changes no displayed row. A replay each time would be quadratic.
    const isDraining = receipt?.outcome === 'applied' && pendingMutations.length > 0;
    const displayedState = isDraining
      ? replica.displayedState
      : replayMutations(confirmedState, pendingMutations);
    return this.commitUpdate({ ids: row, ...settlement, confirmedState, displayedState });
  }

  /** Returns the function to call after the commit. */
  writeRow(database: Database, row: JoinedGameRow): () => void {
    upsertJoinedGame(database, row);
    return () => this.rows.set(row.gameId, row);
  }

  private commitUpdate(update: ReplicaUpdate): Result {
    const { ids, queue, discardedHistory, confirmedState, displayedState, session } = update;
    const rollbackChanges = diffScoreRows(displayedState, confirmedState);
    const row = { ...ids, ...queue, rollbackChanges };
    return this.environment.stores.games.commitSyncedState(displayedState, {
      authorDevice: ids.hostDeviceId,
      discardedHistory,
      hook: (database) => {
        if (session) replaceGuestSession(database, session);
        return this.writeRow(database, row);
      },
    });
  }
}
