import { getLeaders, type RankedPlayer } from '../../components/standings/rankedPlayers';
import { formatCount } from '../../ui/format';

/** Returns "by 18 points after 8 rounds". A tie or a solo game states the total instead. */
export function describeMargin(players: RankedPlayer[], roundCount: number): string {
  const [winner, runnerUp] = players;
  if (!winner) return '';
  const margin =
    runnerUp && getLeaders(players).length === 1
      ? `by ${formatCount(Math.abs(winner.total - runnerUp.total), 'point')}`
      : `with ${formatCount(winner.total, 'point')}`;
  return roundCount === 0 ? margin : `${margin} after ${formatCount(roundCount, 'round')}`;
}
