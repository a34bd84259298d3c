import { findFailure } from '../failures';
import { createRange, isIntegerInRange } from '../numbers';
import type { Failure } from '../result';
import { getLastRound, MAX_POINTS, MAX_ROUND, MIN_POINTS } from '../rounds';
import { rankTotals } from '../standings';
import type { GameResult, GameSetup, GameState, RoundEntry, RoundEntryMeta } from '../types';
import type { ScorecardCell, ScorecardRow } from './gameDefinition';

/** Returns the sum of the stored points of each seat. */
export function sumRoundPoints(state: GameState): number[] {
  const totals = state.players.map(() => 0);
  for (const { seat, points } of state.roundEntries) totals[seat] = (totals[seat] ?? 0) + points;
  return totals;
}

/** Scores a game in which every entry counts and any total at or above the target ends it. */
export function scoreTargetGame(state: GameState): GameResult {
  const { winMode, target } = state.game;
  const totals = sumRoundPoints(state);
  return {
    standings: rankTotals(totals, winMode),
    isEndConditionMet: target !== null && totals.some((total) => total >= target),
  };
}

export function validateTarget({ target }: GameSetup): Failure | null {
  if (target === null || isIntegerInRange(target, 1, MAX_POINTS)) return null;
  return { code: 'invalidTarget', message: 'The target is a whole number from 1 to 999,999.' };
}

function hasOtherFlag(meta: RoundEntryMeta, allowedFlag: keyof RoundEntryMeta): boolean {
  let flag: keyof RoundEntryMeta;
  for (flag in meta) if (flag !== allowedFlag && meta[flag]) return true;
  return false;
}

/** Validates the bounds of every entry, and that `allowedFlag` is the only flag set in `meta`. */
export function validateRoundEntries(
  entries: RoundEntry[],
  allowedFlag: keyof RoundEntryMeta,
): Failure | null {
  return findFailure(entries, ({ round, points, meta }) => {
    if (!isIntegerInRange(round, 1, MAX_ROUND)) {
      return { code: 'invalidRound', message: `Rounds run from 1 to ${MAX_ROUND}.` };
    }
    if (!isIntegerInRange(points, MIN_POINTS, MAX_POINTS)) {
      const message = 'A score is a whole number from −999,999 to 999,999.';
      return { code: 'invalidPoints', message };
    }
    if (hasOtherFlag(meta, allowedFlag)) {
      return { code: 'invalidMeta', message: 'That score belongs to another kind of game.' };
    }
    return null;
  });
}

/** Returns one row per round, with `cells` at their seat and round, followed by `totals`. */
export function buildRoundScorecard(
  state: GameState,
  cells: { seat: number; round: number; cell: ScorecardCell }[],
  totals: ScorecardCell[] = sumRoundPoints(state).map((value) => ({ value })),
): ScorecardRow[] {
  const rows = createRange(1, getLastRound(state)).map((round): ScorecardRow => ({
    label: `Round ${round}`,
    kind: 'entry',
    cells: state.players.map(() => ({ value: null })),
  }));
  for (const { seat, round, cell } of cells) {
    const row = rows[round - 1];
    if (row) row.cells[seat] = cell;
  }
  return [...rows, { label: 'Total', kind: 'total', cells: totals }];
}
