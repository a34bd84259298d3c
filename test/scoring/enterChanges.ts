import type { Failure } from '../../src/scoring/result';
import { applyRowChanges } from '../../src/scoring/rowChanges';
import { scoreGame } from '../../src/scoring/scoreGame';
import type { GameState, RowChange } from '../../src/scoring/types';
import { checkRowChanges, validateEntryOrder } from '../../src/scoring/validation';

/** Returns the failure that `changes` cause as new user input, or null. */
export function getEntryFailure(state: GameState, changes: RowChange[]): Failure | null {
  const result = checkRowChanges(state, changes);
  return result.ok ? validateEntryOrder(state, changes) : result.failure;
}

/** Applies `changes` as new user input, and throws if they are refused. */
export function enterChanges(state: GameState, changes: RowChange[]): GameState {
  const failure = getEntryFailure(state, changes);
  if (failure === null) return applyRowChanges(state, changes);
  throw new Error(`changes were refused with code ${failure.code}: ${JSON.stringify(changes)}`);
}

export function getTotals(state: GameState): number[] {
  return scoreGame(state).standings.map(({ total }) => total);
}

export function getRanks(state: GameState): (number | null)[] {
  return scoreGame(state).standings.map(({ rank }) => rank);
}
