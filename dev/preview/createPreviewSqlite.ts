import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { openDatabase } from '../../src/db/openDatabase';
import type { SqliteService } from '../../src/platform/sqlite';
import type { FakeFiles } from '../fakes/createFakeFiles';
import { createFakeIds } from '../fakes/createFakeIds';
import { createFakeSqlite, type FakeSqlite } from '../fakes/createFakeSqlite';
import { createSample, type SampleName } from '../samples/createSample';
import { seedDatabase } from '../samples/seedDatabase';
import { acquireDatabaseLock } from './acquireDatabaseLock';
import { createDatabaseStorage } from './createDatabaseStorage';
import type { PreviewOptions } from './parsePreviewOptions';
import { persistDatabase } from './persistDatabase';
import { showStatus } from './showStatus';

async function loadSample(sqlite: SqliteService, sample: SampleName): Promise<void> {
  const hideStatus = showStatus(`Loading the ${sample} sample…`);
  // Seeding blocks the page, so the status gets a task in which to paint first.
  await new Promise((resolve) => setTimeout(resolve, 50));
  const client = sqlite.openClient();
  seedDatabase(await openDatabase(client), createSample(sample, Date.now()), createFakeIds());
  client.closeSync();
  hideStatus();
}

/** Each combination of device and sample has its own database. */
export async function createPreviewSqlite(
  { device, sample, isPersistent }: PreviewOptions,
  files: FakeFiles,
): Promise<SqliteService> {
  // sql.js loads once, so the fakes' later calls need no URL.
  await initSqlJs({ locateFile: () => wasmUrl });

  async function createInitialSqlite(): Promise<FakeSqlite> {
    const sqlite = await createFakeSqlite({ files });
    if (sample) await loadSample(sqlite, sample);
    return sqlite;
  }

  if (!isPersistent) return createInitialSqlite();

  const databaseName = `${device}:${sample ?? 'empty'}`;
  await acquireDatabaseLock(databaseName);
  const storage = createDatabaseStorage(databaseName);
  let checkpoint = await storage.loadCheckpoint();
  if (!checkpoint) {
    checkpoint = { bytes: (await createInitialSqlite()).exportBytes(), sequenceNumber: 0 };
    storage.writeJournal('[]');
    await storage.saveCheckpoint(checkpoint);
  }
  const sqlite = await createFakeSqlite({ bytes: checkpoint.bytes, files });
  return persistDatabase(storage, sqlite, checkpoint.sequenceNumber);
}
