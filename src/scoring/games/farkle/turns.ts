import type { Failure } from '../../result';
import { createRowUpsert } from '../../rowChanges';
import type { GameState, RoundEntry, RowChange } from '../../types';
import {
  DEFAULT_FARKLE_ENTRY_THRESHOLD,
  DEFAULT_FARKLE_TARGET,
  FARKLE_POINT_STEP,
} from './constants';

export type FarkleTurnStatus = 'counted' | 'farkled' | 'belowThreshold' | 'afterFinalRound';

export type TurnKey = Pick<RoundEntry, 'seat' | 'round'>;

export interface FarkleTurn extends TurnKey {
  /** The stored points, which are added to the total only if `status` is `counted`. */
  points: number;
  status: FarkleTurnStatus;
  /** The total of `seat` after this turn. */
  total: number;
}

export interface FarkleProgress {
  /** In order of play. */
  turns: FarkleTurn[];
  /** Indexed by seat. */
  totals: number[];
  /** Indexed by seat. */
  hasMetEntryThreshold: boolean[];
  nextSeat: number;
  nextRound: number;
  /** Null until a total reaches the target. `scoreToBeat` is the highest total. */
  finalRound: { triggerSeat: number; scoreToBeat: number } | null;
  isFinalRoundComplete: boolean;
}

export function getFarkleEntryThreshold({ game }: GameState): number {
  return game.options.entryThreshold ?? DEFAULT_FARKLE_ENTRY_THRESHOLD;
}

export function getFarkleTarget({ game }: GameState): number {
  return game.target ?? DEFAULT_FARKLE_TARGET;
}

export function validateBankedPoints(points: number): Failure | null {
  if (points > 0 && points % FARKLE_POINT_STEP === 0) return null;
  return { code: 'invalidPoints', message: 'A banked turn is 50 points or more, in steps of 50.' };
}

export function isSameTurn(first: TurnKey, second: TurnKey): boolean {
  return first.seat === second.seat && first.round === second.round;
}

/** Returns the zero-based index of a turn in the order of play. */
export function getTurnIndex(state: GameState, { seat, round }: TurnKey): number {
  return (round - 1) * state.players.length + seat;
}

/** Replays the stored turns in order, so an edit to one turn affects every later turn. */
export function getFarkleProgress(state: GameState): FarkleProgress {
  const playerCount = state.players.length;
  const entryThreshold = getFarkleEntryThreshold(state);
  const target = getFarkleTarget(state);
  const entries = [...state.roundEntries].sort(
    (first, second) => getTurnIndex(state, first) - getTurnIndex(state, second),
  );
  const totals = state.players.map(() => 0);
  const turns: FarkleTurn[] = [];
  let triggerSeat: number | null = null;
  let finalTurnIndex = Infinity;
  let nextTurnIndex = 0;

  for (const entry of entries) {
    const { seat, round, points } = entry;
    const turnIndex = getTurnIndex(state, entry);
    let total = totals[seat] ?? 0;
    let status: FarkleTurnStatus = 'counted';
    if (turnIndex > finalTurnIndex) status = 'afterFinalRound';
    else if (entry.meta.farkled) status = 'farkled';
    else if (total === 0 && points < entryThreshold) status = 'belowThreshold';
    else total += points;

    if (triggerSeat === null && total >= target) {
      triggerSeat = seat;
      finalTurnIndex = turnIndex + playerCount - 1;
    }
    totals[seat] = total;
    turns.push({ seat, round, points, status, total });
    nextTurnIndex = turnIndex + 1;
  }

  return {
    turns,
    totals,
    hasMetEntryThreshold: totals.map((total) => total > 0),
    nextSeat: nextTurnIndex % playerCount,
    nextRound: Math.floor(nextTurnIndex / playerCount) + 1,
    finalRound: triggerSeat === null ? null : { triggerSeat, scoreToBeat: Math.max(...totals) },
    isFinalRoundComplete: nextTurnIndex > finalTurnIndex,
  };
}

/** Returns the changes that record or correct one turn. `outcome` is the banked points. */
export function createFarkleTurnChanges(
  state: GameState,
  { seat, round }: TurnKey,
  outcome: number | 'farkle',
): RowChange[] {
  const entry: RoundEntry =
    outcome === 'farkle'
      ? { seat, round, points: 0, meta: { farkled: true } }
      : { seat, round, points: outcome, meta: {} };
  return [createRowUpsert(state, 'roundEntries', entry)];
}

/** Returns the highest counted turn of `seat`, or null without one, and its number of Farkles. */
export function summarizeTurns(
  turns: FarkleTurn[],
  seat: number,
): { bestPoints: number | null; farkleCount: number } {
  const ownTurns = turns.filter((turn) => turn.seat === seat);
  const countedPoints = ownTurns.flatMap(({ status, points }) =>
    status === 'counted' ? [points] : [],
  );
  return {
    bestPoints: countedPoints.length > 0 ? Math.max(...countedPoints) : null,
    farkleCount: ownTurns.filter(({ status }) => status === 'farkled').length,
  };
}
