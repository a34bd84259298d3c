import type { SqliteClient, SqliteService } from '../../src/platform/sqlite';
import type { FakeSqlite } from '../fakes/createFakeSqlite';
import { interceptStatements, type ExecutedStatement } from '../fakes/interceptStatements';
import type { DatabaseStorage } from './createDatabaseStorage';

// A reload can interrupt an IndexedDB write, and localStorage is synchronous but small. So each
// write goes to a journal in localStorage, and a long journal becomes a checkpoint in IndexedDB.

const CHECKPOINT_JOURNAL_LENGTH = 200_000;
const MAX_JOURNAL_LENGTH = 2_000_000;

interface JournalEntry {
  sequenceNumber: number;
  statements: ExecutedStatement[];
}

function serializeJournal(entries: JournalEntry[]): string {
  return JSON.stringify(entries, (_key, value) =>
    value instanceof Uint8Array ? { blob: [...value] } : value,
  );
}

function parseJournal(json: string): JournalEntry[] {
  return JSON.parse(json, (_key, value) => (value?.blob ? new Uint8Array(value.blob) : value));
}

function executeStatement(client: SqliteClient, { sql, parameters }: ExecutedStatement): unknown[] {
  if (!parameters) {
    client.execSync(sql);
    return [];
  }
  const statement = client.prepareSync(sql);
  const values = statement.executeForRawResultSync(parameters).getAllSync().flat();
  statement.finalizeSync();
  return values;
}

/** Foreign keys are a connection setting, and a replayed delete must cascade as it first did. */
function getForeignKeysStatement(client: SqliteClient): ExecutedStatement {
  const [setting] = executeStatement(client, { sql: 'PRAGMA foreign_keys', parameters: [] });
  return { sql: `PRAGMA foreign_keys = ${setting}`, parameters: null };
}

/** Replays the journal entries after `checkpointNumber` on `sqlite`, and journals later writes. */
export function persistDatabase(
  storage: DatabaseStorage,
  sqlite: FakeSqlite,
  checkpointNumber: number,
): SqliteService {
  let entries = parseJournal(storage.readJournal() ?? '[]');
  let pendingStatements: ExecutedStatement[] | null = null;
  let sequenceNumber = Math.max(checkpointNumber, entries.at(-1)?.sequenceNumber ?? 0);

  function discardEntriesThrough(lastNumber: number): void {
    entries = entries.filter((entry) => entry.sequenceNumber > lastNumber);
  }

  async function writeCheckpoint(): Promise<void> {
    const checkpoint = { bytes: sqlite.exportBytes(), sequenceNumber };
    await storage.saveCheckpoint(checkpoint);
    discardEntriesThrough(checkpoint.sequenceNumber);
    storage.writeJournal(serializeJournal(entries));
  }

  function appendEntry(statements: ExecutedStatement[]): void {
    entries.push({ sequenceNumber: ++sequenceNumber, statements });
    const json = serializeJournal(entries);
    if (json.length > CHECKPOINT_JOURNAL_LENGTH) void writeCheckpoint();
    // Only a bulk write, such as restoring a large backup, relies on the checkpoint alone.
    if (json.length < MAX_JOURNAL_LENGTH) storage.writeJournal(json);
  }

  function startEntry(client: SqliteClient): ExecutedStatement[] {
    const statements = [getForeignKeysStatement(client)];
    // Transactions are synchronous, so a microtask runs after the commit and before the paint.
    queueMicrotask(() => {
      pendingStatements = null;
      appendEntry(statements);
    });
    return statements;
  }

  discardEntriesThrough(checkpointNumber);
  // It stays open, so that sql.js copies the file into memory now and not during the app's startup.
  const replayClient = sqlite.openClient();
  for (const { statements } of entries) {
    for (const statement of statements) executeStatement(replayClient, statement);
  }
  replayClient.execSync('PRAGMA foreign_keys = OFF');

  return {
    exportRawFile: sqlite.exportRawFile,
    openClient() {
      const client = sqlite.openClient();
      return interceptStatements(client, (statement, execute) => {
        if (/^\s*select/i.test(statement.sql)) return execute();
        pendingStatements ??= startEntry(client);
        const result = execute();
        pendingStatements.push(statement);
        return result;
      });
    },
  };
}
