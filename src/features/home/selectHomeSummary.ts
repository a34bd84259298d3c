import type { Database } from '../../db/database';
import {
  countGames,
  selectLastPlayedActiveGame,
  type GameListing,
} from '../../db/historyRepository';
import { countPlayers } from '../../db/playerRepository';

interface HomeSummary {
  resumableGame: GameListing | undefined;
  unfinishedGameCount: number;
  gameCount: number;
  playerCount: number;
}

export function selectHomeSummary(database: Database): HomeSummary {
  return {
    resumableGame: selectLastPlayedActiveGame(database),
    unfinishedGameCount: countGames(database, 'unfinished'),
    gameCount: countGames(database, 'all'),
    playerCount: countPlayers(database),
  };
}
