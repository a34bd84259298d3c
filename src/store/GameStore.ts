import {
  deleteGameRows,
  insertGameState,
  selectGamePlayers,
  updateGameAndPlayers,
  updateLastPlayedAt,
} from '../db/gameRepository';
import { writeRowChanges, type RowStamp } from '../db/scoreRowRepository';
import type { Services } from '../platform/services';
import { createFailure, createSuccess, type Failure, type Result } from '../scoring/result';
import { invertRowChanges } from '../scoring/rowChanges';
import { scoreGame } from '../scoring/scoreGame';
import type { GameResult, GameState, Mutation, RowChange } from '../scoring/types';
import { checkRowChanges, validateEntryOrder, validateGameInvariants } from '../scoring/validation';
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
import { Listeners } from './Listeners';
import { readGameState } from './readGameState';
import type { Storage } from './Storage';

/** A game held in memory. It is immutable: each change replaces it. */
export interface OpenGame {
  state: GameState;
  result: GameResult;
  /** This device's mutations, oldest first. */
  undoStack: RowChange[][];
  redoStack: RowChange[][];
}

type UndoHistory = Pick<OpenGame, 'undoStack' | 'redoStack'>;

const EMPTY_HISTORY: UndoHistory = { undoStack: [], redoStack: [] };

const GAME_ENDED: Failure = {
  code: 'gameNotActive',
  message: 'This game has ended. Reopen it to change it.',
};

/** The one write path for games: validate, write one transaction, then notify. */
export class GameStore {
  private readonly openGames = new Map<string, Result<OpenGame>>();
  private readonly listeners = new Listeners();

  readonly subscribe = this.listeners.subscribe;

  constructor(
    private readonly storage: Storage,
    private readonly services: Pick<Services, 'ids' | 'clock' | 'errorReporter'>,
    private readonly deviceId: string,
  ) {}

  /** Loads the game on first use, then returns the same object until the game changes. */
  getGame(gameId: string): Result<OpenGame> {
    const cachedGame = this.openGames.get(gameId);
    if (cachedGame) return cachedGame;
    const state = readGameState(this.storage.database, gameId, this.services.errorReporter);
    const game = state.ok ? createOpenGame(state.value, EMPTY_HISTORY) : state;
    this.openGames.set(gameId, game);
    return game;
  }

  /** Returns the id of the new game. */
  createGame(newGame: NewGame): Result<string> {
    const { ids, clock } = this.services;
    const state = createInitialState(newGame, ids.createId(), clock.getTime());
    if (!state.ok) return state;
    const failure = validateGameInvariants(state.value);
    if (failure) return createFailure(failure);
    return this.storage.runWrite((database) => {
      insertGameState(database, state.value, this.createRowStamp());
      return state.value.game.id;
    });
  }

  commitMutation({ gameId, changes }: Mutation): Result {
    return this.withActiveGame(gameId, ({ state, undoStack }) => {
      const nextState = checkRowChanges(state, changes);
      if (!nextState.ok) return nextState;
      const failure = validateEntryOrder(state, changes);
      if (failure) return createFailure(failure);
      const history = { undoStack: [...undoStack, changes], redoStack: [] };
      return this.writeRows(nextState.value, changes, history);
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
      this.writeGame(toFinishedState(state, this.services.clock.getTime()), EMPTY_HISTORY),
    );
  }

  abandonGame(gameId: string): Result {
    return this.withActiveGame(gameId, ({ state }) =>
      this.writeGame(toAbandonedState(state, this.services.clock.getTime()), EMPTY_HISTORY),
    );
  }

  reopenGame(gameId: string): Result {
    const game = this.getGame(gameId);
    return game.ok ? this.writeGame(toReopenedState(game.value.state), game.value) : game;
  }

  updateGameOptions(gameId: string, setup: EditableSetup): Result {
    return this.withActiveGame(gameId, (game) =>
      this.writeGame(applySetup(game.state, setup), game),
    );
  }

  addGamePlayer(gameId: string, participant: Participant, startingScore: number): Result {
    return this.withActiveGame(gameId, (game) => {
      const state = appendSeat(game.state, participant);
      const changes = createStartingScoreChanges(game.state, startingScore);
      const nextState = changes.length > 0 ? checkRowChanges(state, changes) : createSuccess(state);
      return nextState.ok ? this.writeGame(nextState.value, game, changes) : nextState;
    });
  }

  deleteGame(gameId: string): Result {
    const result = this.storage.runWrite((database) => deleteGameRows(database, gameId));
    if (result.ok) this.evictGames([gameId]);
    return result;
  }

  /** Makes the next `getGame` read these games again, after a write that bypassed this store. */
  evictGames(gameIds: string[]): void {
    gameIds.forEach((gameId) => this.openGames.delete(gameId));
    this.listeners.notifyAll();
  }

  /** Refreshes the games in memory after the player's name or color changed in storage. */
  reloadSeatsOfPlayer(playerId: string): void {
    for (const [gameId, game] of this.openGames) {
      if (!game.ok || !game.value.state.players.some((seat) => seat.playerId === playerId))
        continue;
      const players = selectGamePlayers(this.storage.database, gameId);
      this.publishGame({ ...game.value.state, players }, game.value);
    }
  }

  createRowStamp(): RowStamp {
    const { ids, clock } = this.services;
    return {
      createId: () => ids.createId(),
      updatedAt: clock.getTime(),
      authorDevice: this.deviceId,
    };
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
        this.publishGame(game.state, remaining);
        const message = `Can’t ${verb} that: the score has been changed since.`;
        return createFailure({ code: 'conflict', message });
      }
      const history = { ...remaining, [target]: [...game[target], changes] };
      const result = this.writeRows(nextState.value, changes, history);
      return result.ok ? createSuccess(changes) : result;
    });
  }

  private writeRows(state: GameState, changes: RowChange[], history: UndoHistory): Result {
    const stamp = this.createRowStamp();
    const result = this.storage.runWrite((database) => {
      writeRowChanges(database, state.game.id, changes, stamp);
      updateLastPlayedAt(database, state.game.id, stamp.updatedAt);
    });
    if (result.ok) this.publishGame(state, history);
    return result;
  }

  private writeGame(state: GameState, history: UndoHistory, changes: RowChange[] = []): Result {
    const failure = validateGameInvariants(state);
    if (failure) return createFailure(failure);
    const stamp = this.createRowStamp();
    const result = this.storage.runWrite((database) => {
      updateGameAndPlayers(database, state.game, state.players);
      writeRowChanges(database, state.game.id, changes, stamp);
      updateLastPlayedAt(database, state.game.id, stamp.updatedAt);
    });
    if (result.ok) this.publishGame(state, history);
    return result;
  }

  private publishGame(state: GameState, history: UndoHistory): void {
    this.openGames.set(state.game.id, createOpenGame(state, history));
    this.listeners.notifyAll();
  }
}

function createOpenGame(state: GameState, { undoStack, redoStack }: UndoHistory): Result<OpenGame> {
  return createSuccess({ state, result: scoreGame(state), undoStack, redoStack });
}
