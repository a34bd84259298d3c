import type { SqliteClient, SqlValue } from '../../src/platform/sqlite';

export interface ExecutedStatement {
  sql: string;
  /** Null for `execSync`, whose `sql` can hold several statements. */
  parameters: SqlValue[] | null;
}

type Interceptor = <Result>(statement: ExecutedStatement, execute: () => Result) => Result;

/** Returns a client that passes every execution on `client` through `intercept`. */
export function interceptStatements(client: SqliteClient, intercept: Interceptor): SqliteClient {
  return {
    execSync: (sql) => intercept({ sql, parameters: null }, () => client.execSync(sql)),
    closeSync: () => client.closeSync(),
    prepareSync(sql) {
      const statement = client.prepareSync(sql);
      return {
        executeSync: (parameters) =>
          intercept({ sql, parameters }, () => statement.executeSync(parameters)),
        executeForRawResultSync: (parameters) =>
          intercept({ sql, parameters }, () => statement.executeForRawResultSync(parameters)),
        finalizeSync: () => statement.finalizeSync(),
      };
    },
  };
}
