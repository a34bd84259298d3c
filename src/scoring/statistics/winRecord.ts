import type { PlayerHistory, RatedGame } from './types';

export interface WinRecord {
  gameCount: number;
  contestedCount: number;
  winCount: number;
  /** `100 * winCount / contestedCount`, not rounded. Null if no game is contested. */
  winPercent: number | null;
}

export interface WinStreaks {
  current: number;
  longest: number;
}

/** A game is contested if the player and at least one opponent have a rank. */
export function rateGames({ games, opponentSeats }: PlayerHistory): RatedGame[] {
  const rankedSeats = opponentSeats.filter(({ rank }) => rank !== null);
  const gameIdsWithOpponent = new Set(rankedSeats.map(({ gameId }) => gameId));
  return games.map((game) => {
    const isContested = game.rank !== null && gameIdsWithOpponent.has(game.id);
    return { ...game, isWin: isContested ? game.rank === 1 : null };
  });
}

export function computeWinRecord(games: readonly RatedGame[]): WinRecord {
  const contestedCount = games.filter(({ isWin }) => isWin !== null).length;
  const winCount = games.filter(({ isWin }) => isWin).length;
  const winPercent = contestedCount === 0 ? null : (100 * winCount) / contestedCount;
  return { gameCount: games.length, contestedCount, winCount, winPercent };
}

/** `games` is oldest first. Returns null if no game is contested. */
export function computeWinStreaks(games: readonly RatedGame[]): WinStreaks | null {
  const contestedGames = games.filter(({ isWin }) => isWin !== null);
  if (contestedGames.length === 0) return null;
  let current = 0;
  let longest = 0;
  for (const { isWin } of contestedGames) {
    current = isWin ? current + 1 : 0;
    longest = Math.max(longest, current);
  }
  return { current, longest };
}
