import { selectGameDraft, upsertGameDraft } from '../../db/draftRepository';
import { deleteGameRows } from '../../db/gameRepository';
import type { JoinedGameRow } from '../../db/guestRepository';
import { createFailure, createSuccess, type Failure, type Result } from '../../scoring/result';
import { checkOptionalChanges, rebaseRowChanges } from '../../scoring/rowDifferences';
import { toReopenedState } from '../../store/gameTransitions';
import type { SyncEnvironment } from '../environment';
import type { UndeliveredEntries } from '../status';
import { getConfirmedState, type Replica, type Replicas } from './Replicas';
import { applySeatLink, type SeatLink } from './seatLinks';

interface LocalCopy {
  gameId: string;
  /** Pending entries that the game's rules no longer allow. Tell the user if it is not 0. */
  omittedEntryCount: number;
}

const NO_ENTRIES: UndeliveredEntries = { pending: [], rejected: [] };
const NOT_JOINED: Failure = { code: 'notJoined', message: 'This isn’t a game that you joined.' };

/** The API for screens on any joined game, connected or not. `games.subscribe` reports changes. */
export class JoinedGames {
  private readonly cachedEntries = new WeakMap<JoinedGameRow, UndeliveredEntries>();

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly replicas: Replicas,
  ) {}

  /** Returns the same object until the game changes. Both lists are empty for a local game. */
  getUndeliveredEntries(gameId: string): UndeliveredEntries {
    const replica = this.replicas.getReplica(gameId);
    if (!replica) return NO_ENTRIES;
    const { row, displayedState } = replica;
    if (row.pendingMutations.length + row.rejections.length === 0) return NO_ENTRIES;
    const entries = this.cachedEntries.get(row) ?? {
      pending: row.pendingMutations,
      rejected: row.rejections.map((rejection) => ({
        ...rejection,
        changes: rebaseRowChanges(displayedState, rejection.changes),
      })),
    };
    this.cachedEntries.set(row, entries);
    return entries;
  }

  /** "Enter mine again": commits the rejected values over the current ones, then dismisses. */
  resubmitRejection(gameId: string, rejectionId: string): Result {
    const { rejected } = this.getUndeliveredEntries(gameId);
    const changes = rejected.find(({ id }) => id === rejectionId)?.changes ?? [];
    if (changes.length > 0) {
      const result = this.environment.stores.games.commitMutation({ gameId, changes });
      if (!result.ok) return result;
    }
    return this.dismissRejection(gameId, rejectionId);
  }

  dismissRejection(gameId: string, rejectionId: string): Result {
    return this.updateReplica(gameId, ({ row, displayedState }) => ({
      row: { ...row, rejections: row.rejections.filter(({ id }) => id !== rejectionId) },
      displayedState,
    }));
  }

  /** Drops the entries that are waiting to be sent. The host may already have the first one. */
  discardPendingEntries(gameId: string): Result {
    return this.updateReplica(gameId, (replica) => ({
      row: {
        ...replica.row,
        // With the old id, a receipt for a discarded mutation would settle the next one.
        clientId: this.environment.services.ids.createId(),
        lastMutationId: 0,
        pendingMutations: [],
        rollbackChanges: [],
      },
      displayedState: getConfirmedState(replica),
    }));
  }

  /** Says which seat is this user, for statistics. It replaces the earlier link; null clears it. */
  linkSeat(gameId: string, link: SeatLink | null): Result {
    return this.updateReplica(gameId, ({ row, displayedState }) => ({
      row,
      displayedState: applySeatLink(displayedState, link),
    }));
  }

  /**
   * Replaces the joined game with an active local game that has a new id and the pending entries.
   * If the session follows that game, the guest leaves it.
   */
  continueAsLocalCopy(gameId: string): Result<LocalCopy> {
    const replica = this.replicas.getReplica(gameId);
    if (!replica) return createFailure(NOT_JOINED);
    const { stores, services } = this.environment;
    let state = toReopenedState(getConfirmedState(replica));
    let omittedEntryCount = 0;
    for (const mutation of replica.row.pendingMutations) {
      const changes = rebaseRowChanges(state, mutation.changes);
      const nextState = checkOptionalChanges(state, changes);
      if (nextState.ok) state = nextState.value;
      else omittedEntryCount += 1;
    }
    const game = { ...state.game, id: services.ids.createId(), sessionId: null };
    const result = stores.games.commitSyncedState(
      { ...state, game },
      {
        hook: (database) => {
          const draft = selectGameDraft(database, gameId);
          if (draft) upsertGameDraft(database, game.id, draft);
          deleteGameRows(database, gameId);
          return () => stores.games.markGameDeleted(gameId);
        },
      },
    );
    return result.ok ? createSuccess({ gameId: game.id, omittedEntryCount }) : result;
  }

  private updateReplica(gameId: string, update: (replica: Replica) => Replica): Result {
    const replica = this.replicas.getReplica(gameId);
    if (!replica) return createFailure(NOT_JOINED);
    const { row, displayedState } = update(replica);
    return this.environment.stores.games.commitSyncedState(displayedState, {
      hook: (database) => this.replicas.writeRow(database, row),
    });
  }
}
