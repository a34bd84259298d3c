import { deleteGameRows, selectGamePlayers } from '../db/gameRepository';
import type { RowStamp } from '../db/scoreRowRepository';
import type { Services, Unsubscribe } from '../platform/services';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import { invertRowChanges } from '../scoring/rowChanges';
import { checkOptionalChanges, diffScoreRows } from '../scoring/rowDifferences';
import type { GameState, Mutation, RowChange } from '../scoring/types';
import { checkRowChanges, validateEntryOrder, validateGameInvariants } from '../scoring/validation';
import { GAME_ENDED, GAME_NOT_FOUND, HOST_ONLY } from './gameFailures';
import {
  appendSeat,
  applySetup,
  createInitialState,
  createStartingScoreChanges,
  toAbandonedState,
  toFinishedState,
  toReopenedState,
  type EditableSetup,
  type NewGame,
  type Participant,
} from './gameTransitions';
import {
  EMPTY_HISTORY,
  GameWriter,
  type OpenGame,
  type UndoHistory,
  type WriteHook,
} from './GameWriter';
import type { Storage } from './Storage';

export type { OpenGame };

interface SyncedWriteOptions {
  /** Runs in place of the hooks from `addWriteHook`. */
  hook: WriteHook;
  authorDevice?: string;
  /** Entries of the undo and redo stacks to remove, compared by identity. */
  discardedHistory?: RowChange[][];
}

/** The one write path for games: validate, write one transaction, then notify. */
export class GameStore {
  private readonly writer: GameWriter;

  readonly subscribe: (listener: () => void) => Unsubscribe;

  constructor(
    private readonly storage: Storage,
    private readonly services: Pick<Services, 'ids' | 'clock' | 'errorReporter'>,
    deviceId: string,
  ) {
    this.writer = new GameWriter(storage, services, deviceId);
    this.subscribe = this.writer.subscribe;
  }

  /** Loads the game on first use, then returns the same object until the game changes. */
  getGame(gameId: string): Result<OpenGame> {
    return this.writer.getGame(gameId);
  }

  /** Returns the id of the new game. */
  createGame(newGame: NewGame): Result<string> {
    const { ids, clock } = this.services;
    const state = createInitialState(newGame, ids.createId(), clock.getTime());
    if (!state.ok) return state;
    const result = this.writeGame(null, state.value, EMPTY_HISTORY);
    return result.ok ? createSuccess(state.value.game.id) : result;
  }

  commitMutation({ gameId, changes }: Mutation): Result {
    return this.withActiveGame(gameId, ({ state, undoStack }) => {
      const nextState = checkRowChanges(state, changes);
      if (!nextState.ok) return nextState;
      const failure = validateEntryOrder(state, changes);
      if (failure) return createFailure(failure);
      return this.writer.commitWrite(
        { previousState: state, state: nextState.value, changes },
        { undoStack: [...undoStack, changes], redoStack: [] },
      );
    });
  }

  /** Returns the changes that it applied, so that a screen can show the affected row. */
  undoMutation(gameId: string): Result<RowChange[]> {
    return this.revertLatest(gameId, 'undoStack', 'redoStack');
  }

  redoMutation(gameId: string): Result<RowChange[]> {
    return this.revertLatest(gameId, 'redoStack', 'undoStack');
  }

  finishGame(gameId: string): Result {
    return this.withActiveGame(gameId, ({ state }) =>
      this.writeGame(state, toFinishedState(state, this.services.clock.getTime()), EMPTY_HISTORY),
    );
  }

  abandonGame(gameId: string): Result {
    return this.withActiveGame(gameId, ({ state }) =>
      this.writeGame(state, toAbandonedState(state, this.services.clock.getTime()), EMPTY_HISTORY),
    );
  }

  reopenGame(gameId: string): Result {
    const game = this.getGame(gameId);
    if (!game.ok) return game;
    return this.writeGame(game.value.state, toReopenedState(game.value.state), game.value);
  }

  updateGameOptions(gameId: string, setup: EditableSetup): Result {
    return this.withActiveGame(gameId, (game) =>
      this.writeGame(game.state, applySetup(game.state, setup), game),
    );
  }

  addGamePlayer(gameId: string, participant: Participant, startingScore: number): Result {
    return this.withActiveGame(gameId, (game) => {
      const state = appendSeat(game.state, participant);
      const changes = createStartingScoreChanges(game.state, startingScore);
      const nextState = checkOptionalChanges(state, changes);
      return nextState.ok ? this.writeGame(game.state, nextState.value, game, changes) : nextState;
    });
  }

  deleteGame(gameId: string): Result {
    const result = this.storage.runWrite((database) => deleteGameRows(database, gameId));
    if (result.ok) this.markGameDeleted(gameId);
    return result;
  }

  /** `hook` takes part in the transaction of each change that this device's user makes. */
  addWriteHook(hook: WriteHook): Unsubscribe {
    return this.writer.addWriteHook(hook);
  }

  /** Creates or replaces a game with a `state` that sync has validated. It cannot be undone. */
  commitSyncedState(
    state: GameState,
    { hook, authorDevice, discardedHistory = [] }: SyncedWriteOptions,
  ): Result {
    const game = this.getGame(state.game.id);
    if (!game.ok && game.failure.code !== GAME_NOT_FOUND.code) return game;
    const previousState = game.ok ? game.value.state : null;
    const changes = previousState ? diffScoreRows(previousState, state) : [];
    const history = game.ok && state.game.status === 'active' ? game.value : EMPTY_HISTORY;
    const isKept = (entry: RowChange[]): boolean => !discardedHistory.includes(entry);
    return this.writer.commitWrite(
      { previousState, state, changes },
      { undoStack: history.undoStack.filter(isKept), redoStack: history.redoStack.filter(isKept) },
      { hooks: [hook], authorDevice },
    );
  }

  /** Makes `getGame` report the game as deleted, without a read that could fail. */
  markGameDeleted(gameId: string): void {
    this.writer.publishFailure(gameId, GAME_NOT_FOUND);
  }

  /** Makes the next `getGame` read these games again, after a write that bypassed this store. */
  evictGames(gameIds: string[]): void {
    this.writer.evictGames(gameIds);
  }

  /** Refreshes the games in memory after the player's name or color changed in storage. */
  reloadSeatsOfPlayer(playerId: string): void {
    for (const game of this.writer.getOpenGames()) {
      if (!game.state.players.some((seat) => seat.playerId === playerId)) continue;
      const players = selectGamePlayers(this.storage.database, game.state.game.id);
      this.writer.publishGame({ ...game.state, players }, game);
    }
  }

  createRowStamp(): RowStamp {
    return this.writer.createRowStamp();
  }

  private withActiveGame<Value>(
    gameId: string,
    operation: (game: OpenGame) => Result<Value>,
  ): Result<Value> {
    const game = this.getGame(gameId);
    if (!game.ok) return game;
    if (game.value.state.game.status !== 'active') return createFailure(GAME_ENDED);
    return operation(game.value);
  }

  /** Applies the inverse of the newest entry of `source` and records that inverse on `target`. */
  private revertLatest(
    gameId: string,
    source: keyof UndoHistory,
    target: keyof UndoHistory,
  ): Result<RowChange[]> {
    const verb = source === 'undoStack' ? 'undo' : 'redo';
    return this.withActiveGame(gameId, (game) => {
      const latest = game[source].at(-1);
      if (!latest) return createFailure({ code: 'emptyHistory', message: `Nothing to ${verb}.` });
      const changes = invertRowChanges(latest);
      const remaining = { ...game, [source]: game[source].slice(0, -1) };
      const nextState = checkRowChanges(game.state, changes);
      if (!nextState.ok) {
        // The entry can never apply again, and keeping it would block the ones before it.
        this.writer.publishGame(game.state, remaining);
        const message = `Can’t ${verb} that: the score has been changed since.`;
        return createFailure({ code: 'conflict', message });
      }
      const result = this.writer.commitWrite(
        { previousState: game.state, state: nextState.value, changes, revertedChanges: latest },
        { ...remaining, [target]: [...game[target], changes] },
      );
      return result.ok ? createSuccess(changes) : result;
    });
  }

  /** Writes a change of status, players or options, which a guest must not make. */
  private writeGame(
    previousState: GameState | null,
    state: GameState,
    history: UndoHistory,
    changes: RowChange[] = [],
  ): Result {
    const failure = state.game.sessionId === null ? validateGameInvariants(state) : HOST_ONLY;
    if (failure) return createFailure(failure);
    return this.writer.commitWrite({ previousState, state, changes }, history);
  }
}
