import { getFarkleEntryThreshold, type FarkleProgress } from '../../scoring/games/farkle/turns';
import type { GameState } from '../../scoring/types';
import { formatNumber } from '../../ui/format';

const MAX_VISIBLE_CHIP_COUNT = 4;

/** Returns "1,000 + 300 + 50", without the earliest chips of a long turn. */
export function describeChips(chips: number[]): string {
  const terms = chips.slice(-MAX_VISIBLE_CHIP_COUNT).map(formatNumber);
  return (chips.length > terms.length ? ['…', ...terms] : terms).join(' + ');
}

/** Returns the outcome of the latest turn, or an instruction before the first one. */
export function describeLastTurn(state: GameState, { turns }: FarkleProgress): string {
  const turn = turns.at(-1);
  if (!turn) return 'Tap the points of each roll';
  const name = state.players[turn.seat]?.displayName;
  const points = formatNumber(turn.points);
  if (turn.status === 'farkled') return `${name} farkled`;
  if (turn.status === 'counted') return `${name} banked ${points}`;
  return `${points} is under ${formatNumber(getFarkleEntryThreshold(state))}, so ${name} scored 0`;
}

/** Returns what banking `points` would achieve for the current player. */
export function describeProjection(
  state: GameState,
  { nextSeat, totals, hasMetEntryThreshold, finalRound }: FarkleProgress,
  points: number,
): string {
  const shortfall = getFarkleEntryThreshold(state) - points;
  const total = (totals[nextSeat] ?? 0) + points;
  if (finalRound) {
    const deficit = finalRound.scoreToBeat - total;
    if (deficit > 0) return `${formatNumber(deficit)} behind`;
    return deficit === 0 ? 'Bank to tie' : 'Bank to lead';
  }
  if (!hasMetEntryThreshold[nextSeat] && shortfall > 0) {
    return `${formatNumber(shortfall)}${points > 0 ? ' more' : ''} to get on`;
  }
  return `${points > 0 ? 'New total' : 'Total'} ${formatNumber(total)}`;
}
