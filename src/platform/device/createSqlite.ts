import { Directory, File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';

import type { ErrorReporter } from '../services';
import type { SqliteService } from '../sqlite';

const DATABASE_NAME = 'scorekeeper.db';
const WAL_NAME = `${DATABASE_NAME}-wal`;

// By default expo-sqlite reuses an open connection, with its pragmas and any unfinished transaction.
const OPEN_OPTIONS = { useNewConnection: true };

/**
 * Stores the database in expo-sqlite's default directory (Documents on iOS, filesDir on Android),
 * which the system backs up and never purges.
 */
export function createSqlite(errorReporter: ErrorReporter): SqliteService {
  return {
    openClient: () => openDatabaseSync(DATABASE_NAME, OPEN_OPTIONS),

    async exportRawFile() {
      const outputDirectory = new Directory(Paths.cache, 'database-export');
      if (outputDirectory.exists) outputDirectory.delete();
      outputDirectory.create();

      const databaseCopy = copyStoredFile(DATABASE_NAME, outputDirectory);
      // The latest commits are in the write-ahead log, and a share sheet takes one file.
      if (getStoredFile(WAL_NAME).exists) {
        copyStoredFile(WAL_NAME, outputDirectory);
        try {
          checkpointDatabase(outputDirectory);
        } catch (error) {
          // A file that SQLite cannot read is still input for a recovery tool.
          errorReporter.reportError(error);
        }
      }
      return databaseCopy.uri;
    },
  };
}

function getStoredFile(fileName: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, fileName);
}

/** Synchronous, so that no commit happens between the copies of the database and its log. */
function copyStoredFile(fileName: string, outputDirectory: Directory): File {
  const copy = new File(outputDirectory, fileName);
  getStoredFile(fileName).copySync(copy);
  return copy;
}

function checkpointDatabase(directory: Directory): void {
  const database = openDatabaseSync(DATABASE_NAME, OPEN_OPTIONS, directory.uri);
  try {
    database.execSync('PRAGMA wal_checkpoint(TRUNCATE)');
  } finally {
    database.closeSync();
  }
}
