import initSqlJs from 'sql.js';

import type { SqliteService } from '../../src/platform/sqlite';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createSqlJsClient, type SqlJsClient } from './createSqlJsClient';
import { interceptStatements } from './interceptStatements';

export interface FakeSqlite extends SqliteService {
  /** Makes `openClient` throw until `clearFailures` is called. */
  failOpen(error?: Error): void;
  /** Makes each statement whose SQL matches `pattern` throw until `clearFailures` is called. */
  failStatements(pattern: RegExp, error?: Error): void;
  clearFailures(): void;
  exportBytes(): Uint8Array;
}

interface FakeSqliteOptions {
  /** The initial database file. */
  bytes?: Uint8Array;
  /** Receives the copy that `exportRawFile` writes. */
  files?: FakeFiles;
}

/** Data survives closing and reopening. Clients that are open together share one connection. */
export async function createFakeSqlite({
  bytes = new Uint8Array(),
  files = createFakeFiles(),
}: FakeSqliteOptions = {}): Promise<FakeSqlite> {
  const sqlJs = await initSqlJs();
  let storedBytes = bytes;
  let connection: SqlJsClient | null = null;
  let openClientCount = 0;
  let openError: Error | null = null;
  let statementFailure: { pattern: RegExp; error: Error } | null = null;

  function exportBytes(): Uint8Array {
    return connection?.exportBytes() ?? storedBytes;
  }

  function closeClient(): void {
    openClientCount -= 1;
    if (openClientCount > 0) return;
    // Closing discards an open transaction. The savepoint makes ROLLBACK valid without one.
    connection?.execSync('SAVEPOINT closing; ROLLBACK');
    storedBytes = exportBytes();
    connection?.closeSync();
    connection = null;
  }

  return {
    openClient() {
      if (openError) throw openError;
      connection ??= createSqlJsClient(sqlJs, storedBytes);
      openClientCount += 1;
      const client = interceptStatements(connection, ({ sql }, execute) => {
        if (statementFailure?.pattern.test(sql)) throw statementFailure.error;
        return execute();
      });
      return { ...client, closeSync: closeClient };
    },
    exportRawFile: async () => files.writeFile('scorekeeper.db', exportBytes()),
    exportBytes,
    failOpen(error = new Error('unable to open database file')) {
      openError = error;
    },
    failStatements(pattern, error = new Error('database or disk is full')) {
      statementFailure = { pattern, error };
    },
    clearFailures() {
      openError = null;
      statementFailure = null;
    },
  };
}
