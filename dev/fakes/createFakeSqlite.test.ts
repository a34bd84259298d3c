import { createFakeServices } from './createFakeServices';
import { createFakeSqlite } from './createFakeSqlite';

async function openNotes() {
  const { sqlite } = await createFakeServices();
  const client = sqlite.openClient();
  client.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT);
    INSERT INTO notes (text) VALUES ('first'), ('second');
  `);
  return { sqlite, client };
}

function selectRows(client, sql = 'SELECT text FROM notes') {
  return client.prepareSync(sql).executeForRawResultSync([]).getAllSync();
}

describe('createFakeSqlite', () => {
  it('returns rows keyed by column name', async () => {
    const { client } = await openNotes();
    const result = client.prepareSync('SELECT * FROM notes WHERE id = ?').executeSync([2]);
    expect(result.getFirstSync()).toEqual({ id: 2, text: 'second' });
  });

  it('returns the change count and row id of a write', async () => {
    const { client } = await openNotes();
    const result = client.prepareSync('INSERT INTO notes (text) VALUES (?)').executeSync(['third']);
    expect(result).toMatchObject({ changes: 1, lastInsertRowId: 3 });
  });

  it('rejects a finalized statement', async () => {
    const { client } = await openNotes();
    const statement = client.prepareSync('SELECT 1');
    statement.finalizeSync();
    expect(() => statement.executeSync([])).toThrow('"SELECT 1" is finalized');
  });

  it('keeps only committed rows after closing', async () => {
    const { sqlite, client } = await openNotes();
    client.execSync("BEGIN; INSERT INTO notes (text) VALUES ('uncommitted')");
    client.closeSync();
    expect(selectRows(sqlite.openClient())).toEqual([['first'], ['second']]);
  });

  it('starts from exported bytes', async () => {
    const { sqlite } = await openNotes();
    const copy = await createFakeSqlite({ bytes: sqlite.exportBytes() });
    expect(selectRows(copy.openClient())).toEqual([['first'], ['second']]);
  });

  it('keeps prepared statements and foreign keys after an export', async () => {
    const { sqlite, client } = await openNotes();
    const statement = client.prepareSync('PRAGMA foreign_keys');
    sqlite.exportBytes();
    expect(statement.executeSync([]).getFirstSync()).toEqual({ foreign_keys: 1 });
  });

  it('exports a file that is not a database unchanged', async () => {
    const sqlite = await createFakeSqlite({ bytes: new Uint8Array(200).fill(7) });
    expect(() => sqlite.openClient().execSync('CREATE TABLE notes (id)')).toThrow('not a database');
    expect([...sqlite.exportBytes()]).toEqual(Array(200).fill(7));
  });

  it('fails only the matching statements', async () => {
    const { sqlite, client } = await openNotes();
    sqlite.failStatements(/^delete/i);
    expect(() => client.execSync('DELETE FROM notes')).toThrow('database or disk is full');
    expect(selectRows(client)).toEqual([['first'], ['second']]);
  });

  it('fails to open until the failure is cleared', async () => {
    const { sqlite } = await openNotes();
    sqlite.failOpen();
    expect(() => sqlite.openClient()).toThrow('unable to open database file');
    sqlite.clearFailures();
    expect(selectRows(sqlite.openClient())).toHaveLength(2);
  });
});
