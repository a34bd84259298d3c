import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { SCORE_TABLES } from '../scoring/rowChanges';
import type { RowChange, ScoreRows, ScoreTable } from '../scoring/types';
import { createPlaceholders, definePreparedQuery, type Database } from './database';
import * as scoreSchema from './schema/scores';

/** The source of the storage-only columns of a round entry. */
export interface RowStamp {
  createId(): string;
  updatedAt: number;
  authorDevice: string;
}

type Values = Record<string, unknown>;

interface TableQueries {
  select: { all(values: Values): unknown[] };
  upsert: { run(values: Values): unknown };
  delete: { run(values: Values): unknown };
}

const STORAGE_COLUMN_NAMES = ['gameId', 'id', 'updatedAt', 'authorDevice'];

function prepareTableQueries(
  database: Database,
  table: SQLiteTable & { gameId: SQLiteColumn },
): TableQueries {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  const keyColumns = getTableConfig(table).primaryKeys.flatMap((key) => key.columns);
  const rowColumns = Object.entries(columns).filter(
    ([name]) => !STORAGE_COLUMN_NAMES.includes(name),
  );
  const updatedValues = Object.entries(columns)
    .filter(([name, column]) => name !== 'id' && !keyColumns.includes(column))
    .map(([name, column]) => [name, sql`${sql.param(sql.placeholder(name), column)}`] as const);

  return {
    select: database
      .select(Object.fromEntries(rowColumns))
      .from(table)
      .where(eq(table.gameId, sql.placeholder('gameId')))
      .orderBy(...keyColumns)
      .prepare(),
    upsert: database
      .insert(table)
      .values(createPlaceholders(columns))
      .onConflictDoUpdate({ target: keyColumns, set: Object.fromEntries(updatedValues) })
      .prepare(),
    delete: database
      .delete(table)
      .where(and(...keyColumns.map((column) => eq(column, sql.placeholder(column.name)))))
      .prepare(),
  };
}

const getQueries = definePreparedQuery((database) => {
  const entries = SCORE_TABLES.map((table) => [
    table,
    prepareTableQueries(database, scoreSchema[table]),
  ]);
  return Object.fromEntries(entries) as Record<ScoreTable, TableQueries>;
});

export function selectScoreRows(database: Database, gameId: string): ScoreRows {
  const queries = getQueries(database);
  const entries = SCORE_TABLES.map((table) => [table, queries[table].select.all({ gameId })]);
  return Object.fromEntries(entries) as ScoreRows;
}

function upsertScoreRow(
  database: Database,
  { gameId, table, row }: { gameId: string; table: ScoreTable; row: object },
  { createId, updatedAt, authorDevice }: RowStamp,
): void {
  const id = table === 'roundEntries' ? createId() : null;
  getQueries(database)[table].upsert.run({ ...row, gameId, id, updatedAt, authorDevice });
}

export function insertScoreRows(
  database: Database,
  gameId: string,
  rows: ScoreRows,
  stamp: RowStamp,
): void {
  for (const table of SCORE_TABLES) {
    for (const row of rows[table]) upsertScoreRow(database, { gameId, table, row }, stamp);
  }
}

export function writeRowChanges(
  database: Database,
  gameId: string,
  changes: RowChange[],
  stamp: RowStamp,
): void {
  for (const { table, before, after } of changes) {
    if (after) upsertScoreRow(database, { gameId, table, row: after }, stamp);
    else getQueries(database)[table].delete.run({ ...before, gameId });
  }
}
