import { and, count, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';

import { getNameKey } from '../scoring/playerName';
import { GAME_TYPES, type Game, type GameType } from '../scoring/types';
import type { Database } from './database';
import { gamePlayers, games } from './schema/games';

/** Holds no JSON column, so that one corrupt game cannot fail a list query. */
export type GameListing = Pick<Game, 'id' | 'type' | 'title' | 'status' | 'startedAt'>;

export interface HistoryFilter {
  category: GameType | 'all' | 'unfinished';
  searchText: string;
}

export const HISTORY_PAGE_SIZE = 50;

const LISTING_COLUMNS = {
  id: games.id,
  // A game of an unknown type is still listed, so that it can be deleted.
  type: sql`${games.type}`.mapWith(
    (value): GameType => GAME_TYPES.find((type) => type === value) ?? 'custom',
  ),
  title: games.title,
  status: games.status,
  startedAt: games.startedAt,
};

// The rowid orders games that started in the same millisecond, and every index ends with it.
const NEWEST_FIRST = [desc(games.startedAt), desc(sql`${games}.rowid`)];

function buildCategoryCondition(category: HistoryFilter['category']): SQL | undefined {
  if (category === 'all') return undefined;
  return category === 'unfinished' ? eq(games.status, 'active') : eq(games.type, category);
}

function buildSearchCondition(database: Database, searchText: string): SQL | undefined {
  const searchKey = getNameKey(searchText);
  if (searchKey === '') return undefined;
  // `instr` has no wildcards, so "%" and "_" match themselves.
  const gameIdsByPlayerName = database
    .select({ gameId: gamePlayers.gameId })
    .from(gamePlayers)
    .where(sql`instr(${gamePlayers.nameKey}, ${searchKey})`);
  return or(sql`instr(${games.titleKey}, ${searchKey})`, inArray(games.id, gameIdsByPlayerName));
}

export function selectHistory(
  database: Database,
  filter: HistoryFilter,
  limit: number,
): GameListing[] {
  return database
    .select(LISTING_COLUMNS)
    .from(games)
    .where(
      and(
        buildCategoryCondition(filter.category),
        buildSearchCondition(database, filter.searchText),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

export function countGames(database: Database, category: HistoryFilter['category']): number {
  const query = database.select({ gameCount: count() }).from(games);
  return query.where(buildCategoryCondition(category)).get()?.gameCount ?? 0;
}

export function selectLastPlayedActiveGame(database: Database): GameListing | undefined {
  return database
    .select(LISTING_COLUMNS)
    .from(games)
    .where(eq(games.status, 'active'))
    .orderBy(desc(games.lastPlayedAt), desc(sql`${games}.rowid`))
    .limit(1)
    .get();
}

/** Returns the newest games that were set up on this device. A null `type` matches every type. */
export function selectRecentOwnGames(
  database: Database,
  type: GameType | null,
  limit: number,
): GameListing[] {
  return database
    .select(LISTING_COLUMNS)
    .from(games)
    .where(and(type ? eq(games.type, type) : undefined, isNull(games.sessionId)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}
