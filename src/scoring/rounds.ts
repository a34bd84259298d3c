import { getFarkleProgress } from './games/farkle/turns';
import { createRange } from './numbers';
import type { GameState, RoundEntry } from './types';

export const MIN_POINTS = -999_999;
export const MAX_POINTS = 999_999;
export const MAX_ROUND = 999;

/** Returns the highest round that has an entry, or 0. */
export function getLastRound(state: GameState): number {
  return state.roundEntries.reduce((lastRound, { round }) => Math.max(lastRound, round), 0);
}

/**
 * Whether the last round of a custom or Phase 10 game has empty cells. Always false for other
 * types: an UNO round is one entry, and a Farkle game can end at any seat.
 */
export function isRoundInProgress(state: GameState): boolean {
  if (state.game.type !== 'custom' && state.game.type !== 'phase10') return false;
  const lastRound = getLastRound(state);
  const entryCount = state.roundEntries.filter(({ round }) => round === lastRound).length;
  return entryCount > 0 && entryCount < state.players.length;
}

/** Returns the round that the next entry belongs to. */
export function getOpenRound(state: GameState): number {
  if (state.game.type === 'farkle') return getFarkleProgress(state).nextRound;
  return getLastRound(state) + (isRoundInProgress(state) ? 0 : 1);
}

export function findRoundEntry(state: GameState, seat: number, round: number): RoundEntry | null {
  return state.roundEntries.find((entry) => entry.seat === seat && entry.round === round) ?? null;
}

/**
 * Seat 0 deals round 1, and the deal passes one seat after each round. It passes to a late player
 * only after they have played a round, so adding a player never moves the current dealer.
 */
export function getDealerSeat(state: GameState, round: number): number {
  const joinRounds = state.players.map(() => 0);
  for (const entry of state.roundEntries) {
    if (entry.meta.startingScore) joinRounds[entry.seat] = entry.round;
  }
  return createRange(1, round - 1).reduce((dealerSeat, playedRound) => {
    const nextSeat = joinRounds.findIndex(
      (joinRound, seat) => seat > dealerSeat && joinRound < playedRound,
    );
    return nextSeat === -1 ? 0 : nextSeat;
  }, 0);
}

/** Returns each seat's counted total after each round, as `[seat][round]`. Index 0 holds 0. */
export function getRunningTotals(state: GameState): number[][] {
  const countedEntries =
    state.game.type === 'farkle'
      ? getFarkleProgress(state).turns.filter(({ status }) => status === 'counted')
      : state.roundEntries;
  const rounds = createRange(0, getLastRound(state));
  const pointsBySeat = state.players.map(() => rounds.map(() => 0));
  for (const { seat, round, points } of countedEntries) {
    const pointsByRound = pointsBySeat[seat];
    if (pointsByRound) pointsByRound[round] = points;
  }
  return pointsBySeat.map((pointsByRound) => {
    let total = 0;
    return pointsByRound.map((points) => (total += points));
  });
}
