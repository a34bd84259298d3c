import { areRowsEqual, getRowKey, SCORE_TABLES } from '../scoring/rowChanges';
import type { GameState, ScoreRows, ScoreTable } from '../scoring/types';

function areTablesEqual<Table extends ScoreTable>(
  table: Table,
  first: ScoreRows,
  second: ScoreRows,
): boolean {
  if (first[table].length !== second[table].length) return false;
  const rowsByKey = new Map(first[table].map((row) => [getRowKey(table, row), row]));
  return second[table].every((row) =>
    areRowsEqual(table, rowsByKey.get(getRowKey(table, row)) ?? null, row),
  );
}

function getComparedFields({ game, players }: GameState): unknown[] {
  const { entryThreshold, holeCount, firstHole, courseName } = game.options;
  const { type, title, status, winMode, target } = game;
  const options = [entryThreshold, holeCount, firstHole, courseName];
  return [type, title, status, winMode, target, ...options, players.length];
}

/**
 * Compares the setup, status and scores of two copies of one game. It ignores row order, and what
 * varies by device: timestamps, the session, and the players' ids, names and colors.
 */
export function areGamesEqual(first: GameState, second: GameState): boolean {
  const secondFields = getComparedFields(second);
  return (
    getComparedFields(first).every((value, index) => value === secondFields[index]) &&
    SCORE_TABLES.every((table) => areTablesEqual(table, first, second))
  );
}
