import type { Game, GamePlayer, GolfHole, GolfScore } from '../types';

/** One finished game, with the stored result of the player whose statistics are computed. */
export interface PlayerGame
  extends
    Pick<Game, 'id' | 'type' | 'title' | 'status' | 'winMode' | 'startedAt'>,
    Pick<GamePlayer, 'finalScore' | 'rank' | 'isComplete'> {
  /** `firstHole` and `holeCount` are null unless the game is golf with readable options. */
  firstHole: number | null;
  holeCount: number | null;
}

export interface OpponentSeat extends Pick<
  GamePlayer,
  'playerId' | 'displayName' | 'color' | 'rank'
> {
  gameId: string;
  deletedAt: number | null;
}

/** The player's score on one hole, with that hole's par. */
export interface GolfScoreRow extends GolfScore, GolfHole {
  gameId: string;
}

/** The input of every statistic. It holds finished games only. */
export interface PlayerHistory {
  /** Oldest first. */
  games: PlayerGame[];
  opponentSeats: OpponentSeat[];
  golfScores: GolfScoreRow[];
}

export interface RatedGame extends PlayerGame {
  /** Null if the game is not contested, so that it is neither a win nor a loss. */
  isWin: boolean | null;
}
