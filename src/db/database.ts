import { sql, type Placeholder } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

export type Database = ExpoSQLiteDatabase;

/** The driver is synchronous: an async callback would commit early and never roll back. */
export type Synchronous<Value> = Value extends PromiseLike<unknown> ? never : Value;

export function runTransaction<Value>(
  database: Database,
  operation: (database: Database) => Synchronous<Value>,
): Value {
  return database.transaction(() => operation(database));
}

/** Returns a getter that builds the query once per database. Building costs more than running. */
export function definePreparedQuery<Query>(
  buildQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? buildQuery(database);
    queries.set(database, query);
    return query;
  };
}

/** Returns a same-named placeholder for each key of `columns`. */
export function createPlaceholders<Name extends string>(
  columns: Record<Name, unknown>,
): Record<Name, Placeholder> {
  const entries = Object.keys(columns).map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as Record<Name, Placeholder>;
}
