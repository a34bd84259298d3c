import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  FAIRWAY_RESULTS,
  QWIXX_COLORS,
  YAHTZEE_BOX_NAMES,
  type RoundEntryMeta,
} from '../../scoring/types';
import { nullableBoolean } from '../nullableBoolean';
import { games } from './games';

const gameId = text()
  .notNull()
  .references(() => games.id, { onDelete: 'cascade' });

export const roundEntries = sqliteTable(
  'round_entries',
  {
    gameId,
    seat: integer().notNull(),
    round: integer().notNull(),
    points: integer().notNull(),
    meta: text({ mode: 'json' }).$type<RoundEntryMeta>().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
    authorDevice: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.seat, table.round] })],
);

export const yahtzeeBoxes = sqliteTable(
  'yahtzee_boxes',
  {
    gameId,
    seat: integer().notNull(),
    box: text({ enum: YAHTZEE_BOX_NAMES }).notNull(),
    value: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.seat, table.box] })],
);

export const yahtzeeBonuses = sqliteTable(
  'yahtzee_bonuses',
  { gameId, seat: integer().notNull(), count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.gameId, table.seat] })],
);

export const qwixxMarks = sqliteTable(
  'qwixx_marks',
  {
    gameId,
    seat: integer().notNull(),
    row: text({ enum: QWIXX_COLORS }).notNull(),
    number: integer().notNull(),
    locked: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.seat, table.row, table.number] })],
);

export const qwixxPenalties = sqliteTable(
  'qwixx_penalties',
  { gameId, seat: integer().notNull(), count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.gameId, table.seat] })],
);

export const golfHoles = sqliteTable(
  'golf_holes',
  { gameId, hole: integer().notNull(), par: integer().notNull() },
  (table) => [primaryKey({ columns: [table.gameId, table.hole] })],
);

export const golfScores = sqliteTable(
  'golf_scores',
  {
    gameId,
    seat: integer().notNull(),
    hole: integer().notNull(),
    strokes: integer(),
    putts: integer(),
    fairway: text({ enum: FAIRWAY_RESULTS }).notNull(),
    girOverride: nullableBoolean(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.seat, table.hole] })],
);
