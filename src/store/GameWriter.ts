import type { Database } from '../db/database';
import { insertGameState, updateGameAndPlayers, updateLastPlayedAt } from '../db/gameRepository';
import { writeRowChanges, type RowStamp } from '../db/scoreRowRepository';
import type { Services, Unsubscribe } from '../platform/services';
import { createFailure, createSuccess, type Failure, type Result } from '../scoring/result';
import { scoreGame } from '../scoring/scoreGame';
import type { GameResult, GameState, RowChange } from '../scoring/types';
import { Listeners } from './Listeners';
import { readGameState } from './readGameState';
import type { Storage } from './Storage';

export interface UndoHistory {
  /** This device's mutations, oldest first. */
  undoStack: RowChange[][];
  redoStack: RowChange[][];
}

/** A game held in memory. It is immutable: each change replaces it. */
export interface OpenGame extends UndoHistory {
  state: GameState;
  result: GameResult;
}

export interface GameWrite {
  /** Null for a new game. */
  previousState: GameState | null;
  state: GameState;
  /** The score rows that differ from `previousState`. */
  changes: RowChange[];
  /** For an undo or redo, the history entry that `changes` inverts. */
  revertedChanges?: RowChange[];
}

/**
 * Runs inside the transaction of `write`, which rolls back if it throws. The function that it
 * returns runs after the commit, before subscribers are notified.
 */
export type WriteHook = (database: Database, write: GameWrite) => (() => void) | null;

export const EMPTY_HISTORY: UndoHistory = { undoStack: [], redoStack: [] };

/** Whether `write` changes score rows and nothing else. */
export function isRowWrite({ previousState, state }: GameWrite): boolean {
  return previousState?.game === state.game && previousState.players === state.players;
}

/** Keeps the games in memory equal to the stored ones. It does not validate. */
export class GameWriter {
  private readonly openGames = new Map<string, Result<OpenGame>>();
  private readonly listeners = new Listeners();
  private readonly hooks = new Set<WriteHook>();

  readonly subscribe = this.listeners.subscribe;

  constructor(
    private readonly storage: Storage,
    private readonly services: Pick<Services, 'ids' | 'clock' | 'errorReporter'>,
    private readonly deviceId: string,
  ) {}

  getGame(gameId: string): Result<OpenGame> {
    const cachedGame = this.openGames.get(gameId);
    if (cachedGame) return cachedGame;
    const state = readGameState(this.storage.database, gameId, this.services.errorReporter);
    const game = state.ok ? createOpenGame(state.value, EMPTY_HISTORY) : state;
    this.openGames.set(gameId, game);
    return game;
  }

  getOpenGames(): OpenGame[] {
    return [...this.openGames.values()].flatMap((game) => (game.ok ? [game.value] : []));
  }

  /** `hook` takes part in each write that this device's user makes. */
  addWriteHook(hook: WriteHook): Unsubscribe {
    this.hooks.add(hook);
    return () => this.hooks.delete(hook);
  }

  /** Writes one transaction and then notifies. `hooks` replaces the added hooks. */
  commitWrite(
    write: GameWrite,
    history: UndoHistory,
    { hooks = [...this.hooks], authorDevice = this.deviceId } = {},
  ): Result {
    const stamp = { ...this.createRowStamp(), authorDevice };
    const result = this.storage.runWrite((database) => {
      writeGameRows(database, write, stamp);
      return hooks.map((hook) => hook(database, write));
    });
    if (!result.ok) return result;
    this.openGames.set(write.state.game.id, createOpenGame(write.state, history));
    result.value.forEach((afterCommit) => afterCommit?.());
    this.listeners.notifyAll();
    return createSuccess(undefined);
  }

  /** Replaces a game in memory with a `state` that is already stored. */
  publishGame(state: GameState, history: UndoHistory): void {
    this.openGames.set(state.game.id, createOpenGame(state, history));
    this.listeners.notifyAll();
  }

  publishFailure(gameId: string, failure: Failure): void {
    this.openGames.set(gameId, createFailure(failure));
    this.listeners.notifyAll();
  }

  evictGames(gameIds: string[]): void {
    gameIds.forEach((gameId) => this.openGames.delete(gameId));
    this.listeners.notifyAll();
  }

  createRowStamp(): RowStamp {
    const { ids, clock } = this.services;
    return {
      createId: () => ids.createId(),
      updatedAt: clock.getTime(),
      authorDevice: this.deviceId,
    };
  }
}

function writeGameRows(database: Database, write: GameWrite, stamp: RowStamp): void {
  const { previousState, state, changes } = write;
  if (!previousState) return insertGameState(database, state, stamp);
  if (!isRowWrite(write)) updateGameAndPlayers(database, state.game, state.players);
  writeRowChanges(database, state.game.id, changes, stamp);
  updateLastPlayedAt(database, state.game.id, stamp.updatedAt);
}

function createOpenGame(state: GameState, { undoStack, redoStack }: UndoHistory): Result<OpenGame> {
  return createSuccess({ state, result: scoreGame(state), undoStack, redoStack });
}
