import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { DEFAULT_PAR } from '../scoring/games/golf/course';
import {
  computePlayerStatistics,
  type PlayerStatistics,
} from '../scoring/statistics/playerStatistics';
import type { GameOptions } from '../scoring/types';
import { definePreparedQuery, type Database } from './database';
import { gamePlayers, games, players } from './schema/games';
import { golfHoles, golfScores } from './schema/scores';

/** Gives null for invalid JSON, so that one corrupt game cannot fail the query. */
function extractOption(name: keyof GameOptions): SQL<number | null> {
  const { options } = games;
  return sql`case when json_valid(${options}) then json_extract(${options}, ${`$.${name}`}) end`;
}

const getQueries = definePreparedQuery((database) => {
  const opponents = alias(gamePlayers, 'opponents');
  // Only a finished game has a `finalScore`. The index covers it, unlike `games.status`.
  const isFinishedSeatOfPlayer = and(
    eq(gamePlayers.playerId, sql.placeholder('playerId')),
    isNotNull(gamePlayers.finalScore),
  );
  return {
    selectGames: database
      .select({
        id: games.id,
        type: games.type,
        title: games.title,
        status: games.status,
        winMode: games.winMode,
        startedAt: games.startedAt,
        firstHole: extractOption('firstHole'),
        holeCount: extractOption('holeCount'),
        finalScore: gamePlayers.finalScore,
        rank: gamePlayers.rank,
        isComplete: gamePlayers.isComplete,
      })
      .from(gamePlayers)
      .innerJoin(games, eq(games.id, gamePlayers.gameId))
      .where(isFinishedSeatOfPlayer)
      // Not by `endedAt` first, which changes when a game is reopened for a correction, and not by
      // rowid, which a restore does not preserve.
      .orderBy(games.startedAt, games.endedAt, games.id)
      .prepare(),
    selectOpponentSeats: database
      .select({
        gameId: opponents.gameId,
        playerId: opponents.playerId,
        displayName: opponents.displayName,
        color: sql<string>`coalesce(${players.color}, ${opponents.color})`,
        rank: opponents.rank,
        deletedAt: players.deletedAt,
      })
      .from(gamePlayers)
      .innerJoin(
        opponents,
        and(eq(opponents.gameId, gamePlayers.gameId), ne(opponents.seat, gamePlayers.seat)),
      )
      .leftJoin(players, eq(players.id, opponents.playerId))
      .where(isFinishedSeatOfPlayer)
      .orderBy(opponents.seat)
      .prepare(),
    selectGolfScores: database
      .select({
        gameId: golfScores.gameId,
        seat: golfScores.seat,
        hole: golfScores.hole,
        par: sql<number>`coalesce(${golfHoles.par}, ${DEFAULT_PAR})`,
        strokes: golfScores.strokes,
        putts: golfScores.putts,
        fairway: golfScores.fairway,
        girOverride: golfScores.girOverride,
      })
      .from(gamePlayers)
      .innerJoin(
        golfScores,
        and(eq(golfScores.gameId, gamePlayers.gameId), eq(golfScores.seat, gamePlayers.seat)),
      )
      .leftJoin(
        golfHoles,
        and(eq(golfHoles.gameId, golfScores.gameId), eq(golfHoles.hole, golfScores.hole)),
      )
      .where(isFinishedSeatOfPlayer)
      .prepare(),
  };
});

/** Reads stored ranks and totals. The only score rows that it loads are the player's golf holes. */
export function selectPlayerStatistics(database: Database, playerId: string): PlayerStatistics {
  const queries = getQueries(database);
  return computePlayerStatistics({
    games: queries.selectGames.all({ playerId }),
    opponentSeats: queries.selectOpponentSeats.all({ playerId }),
    golfScores: queries.selectGolfScores.all({ playerId }),
  });
}
