import { HOLES_PER_NINE, MAX_HOLE } from '../games/golf/course';
import { getNameKey } from '../playerName';
import type { GameSetup } from '../types';
import { groupBy } from './groupBy';
import type { PlayerGame, RatedGame } from './types';
import { computeWinRecord, type WinRecord } from './winRecord';

export interface BestScore {
  gameId: string;
  score: number;
  /** 9 or 18 for golf, and null for other types. */
  holeCount: number | null;
}

/** The results in one game type, or in the custom games that share a title and a win mode. */
export interface CategoryStatistics
  extends WinRecord, Pick<GameSetup, 'type' | 'title' | 'winMode'> {
  key: string;
  /** Golf has up to two, for 18 and 9 holes. Other types have up to one. */
  bestScores: BestScore[];
}

function getCategoryKey({ type, title, winMode }: PlayerGame): string {
  return type === 'custom' ? `${type}/${winMode}/${getNameKey(title)}` : type;
}

/** `games` is newest first. Of equal scores, the oldest holds the record. */
function findBestScore(games: readonly PlayerGame[], holeCount: number | null): BestScore | null {
  let best: BestScore | null = null;
  for (const game of games) {
    const { id: gameId, finalScore: score, isComplete, winMode } = game;
    if (!isComplete || score === null || game.holeCount !== holeCount) continue;
    if (best === null || (winMode === 'low' ? score <= best.score : score >= best.score)) {
      best = { gameId, score, holeCount };
    }
  }
  return best;
}

/** `games` is oldest first. The result is ordered by game count, then by most recently played. */
export function computeCategories(games: readonly RatedGame[]): CategoryStatistics[] {
  return [...groupBy([...games].reverse(), getCategoryKey)]
    .map(([key, categoryGames]) => {
      const [{ type, title, winMode }] = categoryGames;
      const holeCounts = type === 'golf' ? [MAX_HOLE, HOLES_PER_NINE] : [null];
      const bestScores = holeCounts.flatMap((count) => findBestScore(categoryGames, count) ?? []);
      return { key, type, title, winMode, bestScores, ...computeWinRecord(categoryGames) };
    })
    .sort((first, second) => second.gameCount - first.gameCount);
}
