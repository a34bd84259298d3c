import type { GameState, RowChange, ScoreRowByTable, ScoreRows, ScoreTable } from './types';

interface RowIdentity<Row> {
  getKey(row: Row): string;
  getValues(row: Row): unknown[];
}

const ROW_IDENTITIES: { [Table in ScoreTable]: RowIdentity<ScoreRowByTable[Table]> } = {
  roundEntries: {
    getKey: (row) => `${row.seat}/${row.round}`,
    getValues: ({ points, meta }) => [
      points,
      meta.phaseDone === true,
      meta.unoWinner === true,
      meta.farkled === true,
      meta.startingScore === true,
    ],
  },
  yahtzeeBoxes: { getKey: (row) => `${row.seat}/${row.box}`, getValues: (row) => [row.value] },
  yahtzeeBonuses: { getKey: (row) => `${row.seat}`, getValues: (row) => [row.count] },
  qwixxMarks: {
    getKey: (row) => `${row.seat}/${row.row}/${row.number}`,
    getValues: (row) => [row.locked],
  },
  qwixxPenalties: { getKey: (row) => `${row.seat}`, getValues: (row) => [row.count] },
  golfHoles: { getKey: (row) => `${row.hole}`, getValues: (row) => [row.par] },
  golfScores: {
    getKey: (row) => `${row.seat}/${row.hole}`,
    getValues: (row) => [row.strokes, row.putts, row.fairway, row.girOverride],
  },
};

export const SCORE_TABLES = Object.keys(ROW_IDENTITIES) as ScoreTable[];

export function createEmptyScoreRows(): ScoreRows {
  return {
    roundEntries: [],
    yahtzeeBoxes: [],
    yahtzeeBonuses: [],
    qwixxMarks: [],
    qwixxPenalties: [],
    golfHoles: [],
    golfScores: [],
  };
}

/** Returns the row's natural key, which is unique within one table of one game. */
export function getRowKey<Table extends ScoreTable>(
  table: Table,
  row: ScoreRowByTable[Table],
): string {
  return ROW_IDENTITIES[table].getKey(row);
}

export function areRowsEqual<Table extends ScoreTable>(
  table: Table,
  first: ScoreRowByTable[Table] | null,
  second: ScoreRowByTable[Table] | null,
): boolean {
  if (first === null || second === null) return first === second;
  const { getKey, getValues } = ROW_IDENTITIES[table];
  const secondValues = getValues(second);
  return (
    getKey(first) === getKey(second) &&
    getValues(first).every((value, index) => value === secondValues[index])
  );
}

function getSeat(row: ScoreRowByTable[ScoreTable]): number | null {
  return 'seat' in row ? row.seat : null;
}

function findRowIndex<Table extends ScoreTable>(rows: ScoreRows, change: RowChange<Table>): number {
  const row = change.after ?? change.before;
  if (row === null) return -1;
  const key = getRowKey(change.table, row);
  const seat = getSeat(row);
  // Comparing seats first avoids building a key for most rows.
  return rows[change.table].findLastIndex(
    (stored) => getSeat(stored) === seat && getRowKey(change.table, stored) === key,
  );
}

/** Returns the row of `rows` that has the key of `change`. */
export function findStoredRow<Table extends ScoreTable>(
  rows: ScoreRows,
  change: RowChange<Table>,
): ScoreRowByTable[Table] | null {
  return rows[change.table][findRowIndex(rows, change)] ?? null;
}

/** Returns the change that inserts `row`, or replaces the stored row with the same key. */
export function createRowUpsert<Table extends ScoreTable>(
  rows: ScoreRows,
  table: Table,
  row: ScoreRowByTable[Table],
): RowChange<Table> {
  const insert: RowChange<Table> = { table, before: null, after: row };
  return { table, before: findStoredRow(rows, insert), after: row };
}

export function createRowDeletion<Table extends ScoreTable>(
  table: Table,
  row: ScoreRowByTable[Table],
): RowChange<Table> {
  return { table, before: row, after: null };
}

function invertRowChange<Table extends ScoreTable>(change: RowChange<Table>): RowChange<Table> {
  return { table: change.table, before: change.after, after: change.before };
}

export function invertRowChanges(changes: RowChange[]): RowChange[] {
  return changes.map((change) => invertRowChange(change)).reverse();
}

function applyRowChange<Table extends ScoreTable>(
  state: GameState,
  change: RowChange<Table>,
): GameState {
  const scoreRows: ScoreRows = state;
  const storedIndex = findRowIndex(state, change);
  const rows = scoreRows[change.table].filter((_, index) => index !== storedIndex);
  return { ...state, [change.table]: change.after === null ? rows : [...rows, change.after] };
}

/** Applies `changes` without validation. Unchanged rows keep their identity, for memoization. */
export function applyRowChanges(state: GameState, changes: RowChange[]): GameState {
  return changes.reduce((current, change) => applyRowChange(current, change), state);
}
