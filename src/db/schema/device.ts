import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

export const diceRolls = sqliteTable('dice_rolls', {
  id: integer().primaryKey({ autoIncrement: true }),
  values: text({ mode: 'json' }).$type<number[]>().notNull(),
  total: integer().notNull(),
  rolledAt: integer().notNull(),
});
