import { eq, getTableColumns, sql } from 'drizzle-orm';

import { getNameKey } from '../scoring/playerName';
import type { Game, GamePlayer, GameState } from '../scoring/types';
import { createPlaceholders, definePreparedQuery, type Database } from './database';
import { gamePlayers, games } from './schema/games';
import { insertScoreRows, selectScoreRows, type RowStamp } from './scoreRowRepository';

const GAME_COLUMNS = {
  id: games.id,
  type: games.type,
  title: games.title,
  status: games.status,
  winMode: games.winMode,
  target: games.target,
  options: games.options,
  startedAt: games.startedAt,
  endedAt: games.endedAt,
  sessionId: games.sessionId,
};

const GAME_PLAYER_COLUMNS = {
  seat: gamePlayers.seat,
  playerId: gamePlayers.playerId,
  displayName: gamePlayers.displayName,
  color: gamePlayers.color,
  finalScore: gamePlayers.finalScore,
  rank: gamePlayers.rank,
  isComplete: gamePlayers.isComplete,
};

const getQueries = definePreparedQuery((database) => {
  const gameId = sql.placeholder('gameId');
  return {
    selectGame: database.select(GAME_COLUMNS).from(games).where(eq(games.id, gameId)).prepare(),
    selectPlayers: database
      .select(GAME_PLAYER_COLUMNS)
      .from(gamePlayers)
      .where(eq(gamePlayers.gameId, gameId))
      .orderBy(gamePlayers.seat)
      .prepare(),
    insertGame: database
      .insert(games)
      .values(createPlaceholders(getTableColumns(games)))
      .prepare(),
    insertPlayer: database
      .insert(gamePlayers)
      .values(createPlaceholders(getTableColumns(gamePlayers)))
      .prepare(),
    updateLastPlayedAt: database
      .update(games)
      .set({ lastPlayedAt: sql`${sql.placeholder('lastPlayedAt')}` })
      .where(eq(games.id, gameId))
      .prepare(),
  };
});

export function selectGamePlayers(database: Database, gameId: string): GamePlayer[] {
  return getQueries(database).selectPlayers.all({ gameId });
}

/** Returns null if there is no such game. The rows are not validated; invalid JSON throws. */
export function selectGameState(database: Database, gameId: string): GameState | null {
  const game = getQueries(database).selectGame.get({ gameId });
  if (!game) return null;
  return {
    game,
    players: selectGamePlayers(database, gameId),
    ...selectScoreRows(database, gameId),
  };
}

function insertGamePlayers(database: Database, gameId: string, players: GamePlayer[]): void {
  const { insertPlayer } = getQueries(database);
  for (const player of players) {
    insertPlayer.run({ ...player, gameId, nameKey: getNameKey(player.displayName) });
  }
}

export function insertGameState(database: Database, state: GameState, stamp: RowStamp): void {
  const { game, players } = state;
  getQueries(database).insertGame.run({
    ...game,
    titleKey: getNameKey(game.title),
    lastPlayedAt: game.endedAt ?? game.startedAt,
  });
  insertGamePlayers(database, game.id, players);
  insertScoreRows(database, game.id, state, stamp);
}

export function updateGameAndPlayers(database: Database, game: Game, players: GamePlayer[]): void {
  const { id, ...fields } = game;
  database
    .update(games)
    .set({ ...fields, titleKey: getNameKey(game.title) })
    .where(eq(games.id, id))
    .run();
  database.delete(gamePlayers).where(eq(gamePlayers.gameId, id)).run();
  insertGamePlayers(database, id, players);
}

export function updateLastPlayedAt(database: Database, gameId: string, lastPlayedAt: number): void {
  getQueries(database).updateLastPlayedAt.run({ gameId, lastPlayedAt });
}

/** Foreign keys cascade the delete to every row of the game. */
export function deleteGameRows(database: Database, gameId: string): void {
  database.delete(games).where(eq(games.id, gameId)).run();
}
