import { createUnoRoundChanges } from './games/uno/roundWinner';
import { createSuccess, type Result } from './result';
import { areRowsEqual, findStoredRow, getRowKey, SCORE_TABLES } from './rowChanges';
import type { GameState, RowChange, ScoreRows, ScoreTable } from './types';
import { checkRowChanges } from './validation';

function diffTable<Table extends ScoreTable>(
  table: Table,
  source: ScoreRows,
  target: ScoreRows,
): RowChange<Table>[] {
  if (source[table] === target[table]) return [];
  const unmatchedRows = new Map(source[table].map((row) => [getRowKey(table, row), row]));
  const changes: RowChange<Table>[] = [];
  for (const after of target[table]) {
    const key = getRowKey(table, after);
    const before = unmatchedRows.get(key) ?? null;
    unmatchedRows.delete(key);
    if (before !== after && !areRowsEqual(table, before, after)) {
      changes.push({ table, before, after });
    }
  }
  for (const before of unmatchedRows.values()) changes.push({ table, before, after: null });
  return changes;
}

/** Returns the changes that turn the rows of `source` into those of `target`. */
export function diffScoreRows(source: ScoreRows, target: ScoreRows): RowChange[] {
  return SCORE_TABLES.flatMap((table): RowChange[] => diffTable(table, source, target));
}

function replaceBefore<Table extends ScoreTable>(
  rows: ScoreRows,
  change: RowChange<Table>,
): RowChange<Table> {
  return { table: change.table, before: findStoredRow(rows, change), after: change.after };
}

/**
 * Returns the changes that write the `after` values of `changes` over whatever `state` holds now.
 * Values that `state` already holds are omitted.
 */
export function rebaseRowChanges(state: GameState, changes: RowChange[]): RowChange[] {
  // An UNO round has one winner, so its entry also replaces the entry of another seat.
  const [unoWinner] = changes.flatMap(({ table, after }) =>
    table === 'roundEntries' && after?.meta.unoWinner ? [after] : [],
  );
  const rebasedChanges = unoWinner
    ? createUnoRoundChanges(state, unoWinner)
    : changes.map((change): RowChange => replaceBefore(state, change));
  return rebasedChanges.filter(({ table, before, after }) => !areRowsEqual(table, before, after));
}

/** As `checkRowChanges`, except that an empty `changes` is valid, as a difference can be. */
export function checkOptionalChanges(state: GameState, changes: RowChange[]): Result<GameState> {
  return changes.length > 0 ? checkRowChanges(state, changes) : createSuccess(state);
}
