import { computeCategories, type CategoryStatistics } from './categories';
import { computeGolfStatistics, type GolfStatistics } from './golfStatistics';
import { computeHeadToHead, type HeadToHeadRecord } from './headToHead';
import type { PlayerHistory, RatedGame } from './types';
import {
  computeWinRecord,
  computeWinStreaks,
  rateGames,
  type WinRecord,
  type WinStreaks,
} from './winRecord';

const RECENT_GAME_COUNT = 5;

export interface PlayerStatistics {
  overall: WinRecord;
  streaks: WinStreaks | null;
  firstPlayedAt: number | null;
  categories: CategoryStatistics[];
  opponents: HeadToHeadRecord[];
  golf: GolfStatistics | null;
  /** Newest first. */
  recentGames: RatedGame[];
}

export function computePlayerStatistics(history: PlayerHistory): PlayerStatistics {
  const games = rateGames(history);
  return {
    overall: computeWinRecord(games),
    streaks: computeWinStreaks(games),
    firstPlayedAt: games[0]?.startedAt ?? null,
    categories: computeCategories(games),
    opponents: computeHeadToHead(history),
    golf: computeGolfStatistics(history),
    recentGames: games.slice(-RECENT_GAME_COUNT).reverse(),
  };
}
