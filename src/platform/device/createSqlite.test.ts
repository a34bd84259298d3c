import { Directory, File } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import { createSqlite } from './createSqlite';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseSync: jest.fn(),
}));

const storageDirectory = new Directory('file:///mock/document/SQLite');
const errorReporter = { reportError: jest.fn() };
const sqlite = createSqlite(errorReporter);

function storeFile(fileName, text) {
  new File(storageDirectory, fileName).write(text);
}

/** Models a checkpoint as appending the log to the database file. */
function openMockDatabase(databaseName, _options, directory) {
  const database = new File(directory, databaseName);
  const log = new File(directory, `${databaseName}-wal`);
  return { execSync: () => database.write(database.textSync() + log.textSync()), closeSync() {} };
}

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseSync.mockImplementation(openMockDatabase);
  storageDirectory.create();
  storeFile('scorekeeper.db', 'pages');
});

afterEach(() => storageDirectory.delete());

describe('openClient', () => {
  it('opens a new connection in the default directory', () => {
    openDatabaseSync.mockReturnValue({});
    sqlite.openClient();
    expect(openDatabaseSync).toHaveBeenCalledWith('scorekeeper.db', { useNewConnection: true });
  });
});

describe('exportRawFile', () => {
  it('copies a database with no log without opening it', async () => {
    expect(await new File(await sqlite.exportRawFile()).text()).toBe('pages');
    expect(openDatabaseSync).not.toHaveBeenCalled();
  });

  it('includes the commits in the write-ahead log', async () => {
    storeFile('scorekeeper.db-wal', '+log');
    expect(await new File(await sqlite.exportRawFile()).text()).toBe('pages+log');
  });

  it('leaves the stored database unchanged', async () => {
    storeFile('scorekeeper.db-wal', '+log');
    await sqlite.exportRawFile();
    expect(await new File(storageDirectory, 'scorekeeper.db').text()).toBe('pages');
  });

  it('replaces an earlier export', async () => {
    await sqlite.exportRawFile();
    storeFile('scorekeeper.db', 'newer pages');
    expect(await new File(await sqlite.exportRawFile()).text()).toBe('newer pages');
  });

  it('exports a file that SQLite cannot read, and reports the error', async () => {
    const error = new Error('file is not a database');
    storeFile('scorekeeper.db-wal', '+log');
    openDatabaseSync.mockImplementation(() => {
      throw error;
    });

    expect(await new File(await sqlite.exportRawFile()).text()).toBe('pages');
    expect(errorReporter.reportError).toHaveBeenCalledWith(error);
  });
});
