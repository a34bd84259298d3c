import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { SqliteClient } from '../platform/sqlite';
import { assertSchemaSupported } from './assertSchemaSupported';
import { cacheStatements } from './cacheStatements';
import type { Database } from './database';
import migrations from './migrations/migrations';

type DriverClient = Parameters<typeof drizzle>[0];

/** Configures and migrates the database. On failure it rejects and the stored data is unchanged. */
export async function openDatabase(client: SqliteClient): Promise<Database> {
  client.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  // The driver's type names all of expo-sqlite's class, but it calls only `prepareSync`.
  const driverClient = cacheStatements(client) as unknown as DriverClient;
  const database = drizzle(driverClient, { casing: 'snake_case' });
  await migrate(database, migrations);
  assertSchemaSupported(database);
  // After migrating, because a table rebuild with foreign keys on would cascade deletes.
  client.execSync('PRAGMA foreign_keys = ON;');
  return database;
}
