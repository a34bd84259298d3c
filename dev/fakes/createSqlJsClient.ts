import type { Database, SqlJsStatic, Statement } from 'sql.js';

import type {
  SqliteClient,
  SqliteResult,
  SqliteStatement,
  SqlValue,
} from '../../src/platform/sqlite';

export interface SqlJsClient extends SqliteClient {
  /** Returns the database file. Throws during a write transaction. */
  exportBytes(): Uint8Array;
}

type RowReader = (statement: Statement) => unknown;

/**
 * Implements expo-sqlite's synchronous API over sql.js. As in expo-sqlite, executing a statement
 * steps it once, so its cursor stays open until it is read to the end, rerun or finalized.
 */
export function createSqlJsClient(
  sqlJs: SqlJsStatic,
  bytes: Uint8Array = new Uint8Array(),
): SqlJsClient {
  // sql.js writes to the array that it receives.
  const database = new sqlJs.Database(new Uint8Array(bytes));
  let rowIdStatement: Statement | undefined;
  let isClosed = false;

  function getDatabase(): Database {
    if (isClosed) throw new Error('Access to closed resource: the database is closed');
    return database;
  }

  function getLastInsertRowId(): number {
    rowIdStatement ??= database.prepare('SELECT last_insert_rowid()');
    const [rowId] = rowIdStatement.get([]);
    rowIdStatement.reset();
    return Number(rowId);
  }

  function prepareSync(sql: string): SqliteStatement {
    const statement = getDatabase().prepare(sql);
    let isFinalized = false;
    let executionCount = 0;

    function assertUsable(): void {
      if (isFinalized || isClosed) {
        throw new Error(`Access to closed resource: "${sql}" is finalized`);
      }
    }

    function executeStatement(parameters: SqlValue[], readRow: RowReader): SqliteResult {
      assertUsable();
      const executionNumber = ++executionCount;
      statement.bind(parameters);
      const firstRow = statement.step() ? readRow(statement) : null;
      return {
        changes: database.getRowsModified(),
        lastInsertRowId: getLastInsertRowId(),
        getFirstSync: () => firstRow,
        getAllSync() {
          if (firstRow === null) return [];
          assertUsable();
          if (executionNumber !== executionCount) {
            throw new Error(`A later execution of "${sql}" replaced this cursor`);
          }
          const rows: unknown[] = [firstRow];
          while (statement.step()) rows.push(readRow(statement));
          return rows;
        },
      };
    }

    return {
      executeSync: (parameters) => executeStatement(parameters, (row) => row.getAsObject()),
      executeForRawResultSync: (parameters) => executeStatement(parameters, (row) => row.get()),
      finalizeSync() {
        assertUsable();
        statement.free();
        isFinalized = true;
      },
    };
  }

  return {
    prepareSync,
    execSync: (sql) => void getDatabase().exec(sql),
    closeSync() {
      getDatabase().close();
      isClosed = true;
    },
    // sql.js exports through SQLite's backup API, which rejects a corrupt file.
    exportBytes: () => (isCorrupt(getDatabase()) ? bytes : database.export()),
  };
}

function isCorrupt(database: Database): boolean {
  try {
    database.exec('SELECT count(*) FROM sqlite_master');
    return false;
  } catch (error) {
    if (/not a database|malformed/.test(String(error))) return true;
    throw error;
  }
}
