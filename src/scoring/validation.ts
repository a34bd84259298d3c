import { array } from 'yup';

import { findFailure } from './failures';
import { getGameDefinition } from './games/getGameDefinition';
import { getHoleNumbers } from './games/golf/course';
import { MAX_PLAYER_COUNT, validateGameSetup } from './gameSetup';
import { hasSchemaTypes } from './hasSchemaTypes';
import { isIntegerInRange } from './numbers';
import { createFailure, createSuccess, type Failure, type Result } from './result';
import {
  applyRowChanges,
  areRowsEqual,
  findStoredRow,
  getRowKey,
  SCORE_TABLES,
} from './rowChanges';
import {
  createStrictObject,
  gamePlayerSchema,
  gameSchema,
  rowChangeSchema,
  SCORE_ROW_SCHEMAS,
} from './schemas';
import type { GameState, RowChange, ScoreRowByTable, ScoreTable } from './types';

type ScoreRow = ScoreRowByTable[ScoreTable];

/** Exceeds the row count of a full golf card, the largest plausible mutation. */
export const MAX_CHANGE_COUNT = 200;

const FAILURES = {
  gameNotActive: 'This game has ended. Reopen it to change a score.',
  emptyMutation: 'There is nothing to save.',
  tooManyChanges: `Up to ${MAX_CHANGE_COUNT} scores can be changed at once.`,
  invalidChange: 'That entry is not a valid score.',
  wrongTable: 'That score belongs to another kind of game.',
  unknownSeat: 'That player is not in this game.',
  unknownHole: 'That hole is not part of this round.',
  conflict: 'That score was changed in the meantime. Check it and try again.',
  invalidSeats: 'The players of this game are not in seat order.',
  duplicateRow: 'This game has two scores for the same cell.',
  invalidGame: 'The data of this game is damaged or incomplete.',
  missingResults: 'This finished game has no final scores.',
};

function getFailure(code: keyof typeof FAILURES): Failure {
  return { code, message: FAILURES[code] };
}

function validateSeat(state: GameState, row: ScoreRow): Failure | null {
  if (!('seat' in row) || isIntegerInRange(row.seat, 0, state.players.length - 1)) return null;
  return getFailure('unknownSeat');
}

function validateChange(state: GameState, change: RowChange): Failure | null {
  if (!rowChangeSchema.isType(change)) return getFailure('invalidChange');
  const { table, before, after } = change;
  const row = after ?? before;
  if (row === null || getRowKey(table, before ?? row) !== getRowKey(table, row)) {
    return getFailure('invalidChange');
  }
  if (!getGameDefinition(state.game.type).tables.includes(table)) return getFailure('wrongTable');
  if ('hole' in row && !getHoleNumbers(state.game).includes(row.hole)) {
    return getFailure('unknownHole');
  }
  if (!areRowsEqual(table, before, findStoredRow(state, change))) return getFailure('conflict');
  return validateSeat(state, row);
}

/**
 * Validates `changes`, which may be untrusted, against a valid `state` and returns the next state.
 * Each change applies to the result of the previous one; the game's rules apply to the final result.
 */
export function checkRowChanges(state: GameState, changes: RowChange[]): Result<GameState> {
  if (state.game.status !== 'active') return createFailure(getFailure('gameNotActive'));
  if (changes.length === 0) return createFailure(getFailure('emptyMutation'));
  if (changes.length > MAX_CHANGE_COUNT) return createFailure(getFailure('tooManyChanges'));

  let nextState = state;
  for (const change of changes) {
    const failure = validateChange(nextState, change);
    if (failure !== null) return createFailure(failure);
    nextState = applyRowChanges(nextState, [change]);
  }
  const failure = getGameDefinition(state.game.type).validateRows(nextState);
  return failure === null ? createSuccess(nextState) : createFailure(failure);
}

/**
 * Validates the rules that apply to new user input but not to undo, redo or restore. `state` is the
 * state before `changes`, which must have valid shapes.
 */
export function validateEntryOrder(state: GameState, changes: RowChange[]): Failure | null {
  const definition = getGameDefinition(state.game.type);
  if (!definition.validateEntryOrder) return null;
  let currentState = state;
  for (const change of changes) {
    const failure = definition.validateEntryOrder(currentState, change);
    if (failure !== null) return failure;
    currentState = applyRowChanges(currentState, [change]);
  }
  return null;
}

function validateTable(state: GameState, table: ScoreTable): Failure | null {
  const rows: ScoreRow[] = state[table];
  if (rows.length === 0) return null;
  if (!getGameDefinition(state.game.type).tables.includes(table)) return getFailure('wrongTable');
  const keys = new Set(rows.map((row) => getRowKey(table, row)));
  if (keys.size < rows.length) return getFailure('duplicateRow');
  return findFailure(rows, (row) => validateSeat(state, row));
}

/** Validates everything but the shapes. Every state that the app can store passes. */
export function validateGameInvariants(state: GameState): Failure | null {
  const { game, players } = state;
  if (players.some(({ seat }, index) => seat !== index)) return getFailure('invalidSeats');
  return (
    validateGameSetup(game, players.length) ??
    findFailure(SCORE_TABLES, (table) => validateTable(state, table)) ??
    getGameDefinition(game.type).validateRows(state)
  );
}

const gameStateSchema = createStrictObject({
  game: gameSchema,
  players: array(gamePlayerSchema).max(MAX_PLAYER_COUNT).required(),
  ...Object.fromEntries(SCORE_TABLES.map((table) => [table, array().required()])),
});

/** Score rows get only a type check, because the invariants bound each of their numbers. */
function isGameState(value: unknown): value is GameState {
  if (!gameStateSchema.isValidSync(value)) return false;
  const tables = value as unknown as Record<ScoreTable, unknown[]>;
  return SCORE_TABLES.every((table) =>
    tables[table].every((row) => hasSchemaTypes(SCORE_ROW_SCHEMAS[table], row)),
  );
}

function validateResults({ game, players }: GameState): Failure | null {
  const hasResults =
    game.endedAt !== null && players.every(({ finalScore }) => finalScore !== null);
  return game.status !== 'finished' || hasResults ? null : getFailure('missingResults');
}

/** Validates an untrusted snapshot or backup entry. */
export function validateGameState(value: unknown): Result<GameState> {
  if (!isGameState(value)) return createFailure(getFailure('invalidGame'));
  const failure = validateGameInvariants(value) ?? validateResults(value);
  return failure === null ? createSuccess(value) : createFailure(failure);
}
