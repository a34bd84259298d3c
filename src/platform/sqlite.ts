export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's `SQLiteExecuteSyncResult` that drizzle reads. */
export interface SqliteResult {
  changes: number;
  lastInsertRowId: number;
  getAllSync(): unknown[];
  getFirstSync(): unknown;
}

export interface SqliteStatement {
  /** Rows are objects keyed by column name. */
  executeSync(parameters: SqlValue[]): SqliteResult;
  /** Rows are arrays of column values. */
  executeForRawResultSync(parameters: SqlValue[]): SqliteResult;
  finalizeSync(): void;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteClient {
  prepareSync(sql: string): SqliteStatement;
  execSync(sql: string): void;
  closeSync(): void;
}

export interface SqliteService {
  /** Throws if the file cannot be opened. */
  openClient(): SqliteClient;
  /** Returns the URI of a shareable copy of the stored data, even if SQLite cannot open it. */
  exportRawFile(): Promise<string>;
}
