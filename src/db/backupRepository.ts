import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Game, Player } from '../scoring/types';
import { definePreparedQuery, type Database } from './database';
import { games, players } from './schema/games';

/** Names a game to the user. It holds no JSON column, so it can be read from a corrupt game. */
export type GameLabel = Pick<Game, 'id' | 'title' | 'startedAt'>;

const getGameIdQuery = definePreparedQuery((database) =>
  database
    .select({ id: games.id })
    .from(games)
    .where(eq(games.id, sql.placeholder('gameId')))
    .prepare(),
);

export function hasGame(database: Database, gameId: string): boolean {
  return getGameIdQuery(database).get({ gameId }) !== undefined;
}

/** Returns every game, oldest first. Inserting in this order preserves History's order of ties. */
export function selectGameLabels(database: Database): GameLabel[] {
  return database
    .select({ id: games.id, title: games.title, startedAt: games.startedAt })
    .from(games)
    .orderBy(games.startedAt, sql`rowid`)
    .all();
}

export function selectPlayersIncludingDeleted(database: Database): Player[] {
  const { nameKey: _nameKey, ...columns } = getTableColumns(players);
  return database
    .select(columns)
    .from(players)
    .orderBy(sql`rowid`)
    .all();
}
