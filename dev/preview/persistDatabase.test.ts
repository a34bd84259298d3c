import { setImmediate } from 'node:timers/promises';

import { createFakeSqlite } from '../fakes/createFakeSqlite';
import { persistDatabase } from './persistDatabase';

const LONG_TEXT = 'x'.repeat(300_000);

function createStorage() {
  let checkpoint = { bytes: new Uint8Array(), sequenceNumber: 0 };
  let journal = null;
  return {
    loadCheckpoint: async () => checkpoint,
    saveCheckpoint: async (value) => void (checkpoint = value),
    readJournal: () => journal,
    writeJournal: (json) => void (journal = json),
  };
}

/** Opens the database as a page load does, once the current task has ended. */
async function loadClient(storage) {
  await setImmediate();
  const { bytes, sequenceNumber } = await storage.loadCheckpoint();
  const client = persistDatabase(
    storage,
    await createFakeSqlite({ bytes }),
    sequenceNumber,
  ).openClient();
  client.execSync(`
    PRAGMA foreign_keys = ON;
    CREATE TABLE IF NOT EXISTS notes (id INTEGER PRIMARY KEY, content);
    CREATE TABLE IF NOT EXISTS tags (note_id REFERENCES notes ON DELETE CASCADE);
  `);
  return client;
}

function insertNote(client, content) {
  client.prepareSync('INSERT INTO notes (content) VALUES (?)').executeSync([content]);
}

function selectValues(client, sql = 'SELECT content FROM notes') {
  return client.prepareSync(sql).executeForRawResultSync([]).getAllSync().flat();
}

describe('persistDatabase', () => {
  it('keeps each write once across two reloads', async () => {
    const storage = createStorage();
    insertNote(await loadClient(storage), 'first');
    insertNote(await loadClient(storage), 'second');
    expect(selectValues(await loadClient(storage))).toEqual(['first', 'second']);
  });

  it('keeps a blob', async () => {
    const storage = createStorage();
    insertNote(await loadClient(storage), new Uint8Array([1, 255]));
    const client = await loadClient(storage);
    expect(selectValues(client, 'SELECT hex(content) FROM notes')).toEqual(['01FF']);
  });

  it('discards a transaction that was rolled back', async () => {
    const storage = createStorage();
    const client = await loadClient(storage);
    client.execSync('BEGIN');
    insertNote(client, 'discarded');
    client.execSync('ROLLBACK');
    expect(selectValues(await loadClient(storage))).toEqual([]);
  });

  it('empties a long journal into a checkpoint', async () => {
    const storage = createStorage();
    insertNote(await loadClient(storage), LONG_TEXT);
    await setImmediate();
    expect(storage.readJournal()).toBe('[]');
    expect(selectValues(await loadClient(storage))).toEqual([LONG_TEXT]);
  });

  it('keeps a write whose checkpoint never completes', async () => {
    const storage = { ...createStorage(), saveCheckpoint: () => new Promise(() => {}) };
    insertNote(await loadClient(storage), LONG_TEXT);
    expect(selectValues(await loadClient(storage))).toEqual([LONG_TEXT]);
  });

  it('does not replay an entry that the checkpoint includes', async () => {
    const storage = createStorage();
    const saveWithoutReturning = (checkpoint) =>
      new Promise(() => storage.saveCheckpoint(checkpoint));
    insertNote(await loadClient({ ...storage, saveCheckpoint: saveWithoutReturning }), LONG_TEXT);
    expect(selectValues(await loadClient(storage), 'SELECT id FROM notes')).toEqual([1]);
  });

  it('cascades a delete that follows a checkpoint', async () => {
    const storage = createStorage();
    const client = await loadClient(storage);
    insertNote(client, LONG_TEXT);
    client.execSync('INSERT INTO tags VALUES (1)');
    await setImmediate();
    client.execSync('DELETE FROM notes');
    expect(selectValues(await loadClient(storage), 'SELECT * FROM tags')).toEqual([]);
  });
});
