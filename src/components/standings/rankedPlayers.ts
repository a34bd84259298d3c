import { SCORE_TABLES } from '../../scoring/rowChanges';
import { sortByRank } from '../../scoring/standings';
import type { GameResult, GameState, Standing } from '../../scoring/types';
import { formatList, formatNumber } from '../../ui/format';
import type { GameFeature, StandingText } from '../gameFeature';

export interface RankedPlayer extends Standing, StandingText {
  name: string;
  color: string;
}

/** Pars describe the course, so they do not count as scores. */
export function hasAnyScore(state: GameState): boolean {
  return SCORE_TABLES.some((table) => table !== 'golfHoles' && state[table].length > 0);
}

/** Returns the players by rank. Nobody is ranked before the first score of an active game. */
export function getRankedPlayers(
  state: GameState,
  { standings }: GameResult,
  feature: GameFeature,
): RankedPlayer[] {
  const isRanked = state.game.status === 'finished' || hasAnyScore(state);
  const players = state.players.map(({ seat, displayName, color }) => {
    const standing = standings[seat] ?? { seat, total: 0, rank: null };
    return {
      ...standing,
      ...feature.describeStanding?.(state, standing),
      rank: isRanked ? standing.rank : null,
      name: displayName,
      color,
    };
  });
  return sortByRank(players);
}

export function sortBySeat(players: RankedPlayer[]): RankedPlayer[] {
  return [...players].sort((first, second) => first.seat - second.seat);
}

export function formatScore(player: RankedPlayer): string {
  return player.score ?? formatNumber(player.total);
}

export function getLeaders<Player extends { rank: number | null }>(players: Player[]): Player[] {
  return players.filter(({ rank }) => rank === 1);
}

export function formatNames(names: string[]): string {
  return names.length > 3 ? `${names.length} players` : formatList(names);
}

/** Returns "Mia leads with 31", or its form for a tie, a solo game or no scores. */
export function describeLead(players: RankedPlayer[]): string {
  const leaders = getLeaders(players);
  const [leader] = leaders;
  if (!leader) return 'No scores yet';
  const names = formatNames(leaders.map(({ name }) => name));
  if (players.length === 1) return `${names} is at ${formatScore(leader)}`;
  const phrase = leader.leadPhrase ?? `with ${formatScore(leader)}`;
  return `${names} ${leaders.length === 1 ? 'leads' : 'lead'} ${phrase}`;
}

/** Returns "Mia wins", or its form for a tie or a solo game. */
export function describeWinners(players: Pick<RankedPlayer, 'name' | 'rank'>[]): string {
  const names = getLeaders(players).map(({ name }) => name);
  if (names.length === 0) return 'No winner';
  if (players.length === 1) return `${formatNames(names)} finished`;
  return `${formatNames(names)} ${names.length === 1 ? 'wins' : 'tie'}`;
}
