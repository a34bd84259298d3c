import { createRowDeletion, createRowUpsert } from '../rowChanges';
import type { GameState, RowChange } from '../types';

type CountTable = 'yahtzeeBonuses' | 'qwixxPenalties';

export function getSeatCount(state: GameState, table: CountTable, seat: number): number {
  return state[table].find((row) => row.seat === seat)?.count ?? 0;
}

/** Returns the changes that set the counter of `seat`. A `count` of 0 deletes its row. */
export function createSeatCountChanges(
  state: GameState,
  table: CountTable,
  seat: number,
  count: number,
): RowChange[] {
  if (count !== 0) return [createRowUpsert(state, table, { seat, count })];
  return state[table]
    .filter((row) => row.seat === seat)
    .map((row) => createRowDeletion(table, row));
}
