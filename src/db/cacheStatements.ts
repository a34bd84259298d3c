import type { SqliteClient, SqliteResult, SqliteStatement } from '../platform/sqlite';

const MAX_CACHED_STATEMENT_COUNT = 200;

/**
 * Wraps `client` so that statements are reused by SQL text. drizzle prepares one per query and never
 * finalizes it, and expo-sqlite would keep each until the database closes.
 */
export function cacheStatements(client: SqliteClient): SqliteClient {
  const statements = new Map<string, SqliteStatement>();

  function evictStatement(sql: string): void {
    const statement = statements.get(sql);
    statements.delete(sql);
    statement?.finalizeSync();
  }

  function getStatement(sql: string): SqliteStatement {
    const cachedStatement = statements.get(sql);
    if (cachedStatement) return cachedStatement;
    if (statements.size >= MAX_CACHED_STATEMENT_COUNT) {
      const [oldestSql] = statements.keys();
      if (oldestSql !== undefined) evictStatement(oldestSql);
    }
    const statement = client.prepareSync(sql);
    statements.set(sql, statement);
    return statement;
  }

  function runStatement(
    sql: string,
    execute: (statement: SqliteStatement) => SqliteResult,
  ): SqliteResult {
    try {
      const result = execute(getStatement(sql));
      // Reading every row ends the statement, which would otherwise hold a read lock.
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } catch (error) {
      // A failed statement keeps its error state, so a retry must prepare a new one.
      evictStatement(sql);
      throw error;
    }
  }

  return {
    prepareSync: (sql) => ({
      executeSync: (parameters) =>
        runStatement(sql, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters) =>
        runStatement(sql, (statement) => statement.executeForRawResultSync(parameters)),
      finalizeSync: () => evictStatement(sql),
    }),
    execSync: (sql) => client.execSync(sql),
    closeSync: () => {
      [...statements.keys()].forEach(evictStatement);
      client.closeSync();
    },
  };
}
