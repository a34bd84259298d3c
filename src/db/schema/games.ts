import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { GAME_STATUSES, GAME_TYPES, WIN_MODES, type GameOptions } from '../../scoring/types';
import { nullableBoolean } from '../nullableBoolean';

// The `nameKey` and `titleKey` columns hold `getNameKey(text)`: SQLite folds case only for ASCII.

export const players = sqliteTable(
  'players',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    nameKey: text().notNull(),
    color: text().notNull(),
    createdAt: integer().notNull(),
    deletedAt: integer(),
  },
  (table) => [
    uniqueIndex('players_name_key')
      .on(table.nameKey)
      .where(sql`deleted_at is null`),
  ],
);

export const games = sqliteTable(
  'games',
  {
    id: text().primaryKey(),
    type: text({ enum: GAME_TYPES }).notNull(),
    title: text().notNull(),
    titleKey: text().notNull(),
    status: text({ enum: GAME_STATUSES }).notNull(),
    winMode: text({ enum: WIN_MODES }).notNull(),
    target: integer(),
    options: text({ mode: 'json' }).$type<GameOptions>().notNull(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    lastPlayedAt: integer().notNull(),
    sessionId: text(),
  },
  (table) => [
    index('games_started_at').on(table.startedAt),
    index('games_type_started_at').on(table.type, table.startedAt),
    index('games_status_last_played_at').on(table.status, table.lastPlayedAt),
  ],
);

export const gamePlayers = sqliteTable(
  'game_players',
  {
    gameId: text()
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    seat: integer().notNull(),
    playerId: text().references(() => players.id),
    displayName: text().notNull(),
    nameKey: text().notNull(),
    color: text().notNull(),
    finalScore: integer(),
    rank: integer(),
    isComplete: nullableBoolean(),
  },
  (table) => [
    primaryKey({ columns: [table.gameId, table.seat] }),
    // Covers the count of finished games per player.
    index('game_players_player_id').on(table.playerId, table.finalScore),
  ],
);

/** Device-local screen state that must survive a restart, such as unbanked Farkle points. */
export const gameDrafts = sqliteTable('game_drafts', {
  gameId: text()
    .primaryKey()
    .references(() => games.id, { onDelete: 'cascade' }),
  value: text({ mode: 'json' }).notNull(),
});
