import { sql } from 'drizzle-orm';

import type { Database } from './database';
import migrations from './migrations/migrations';

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

/**
 * Throws if a newer version of the app migrated the database. drizzle would open it, and this
 * version's writes could then violate constraints that it does not know. Call it after `migrate`.
 */
export function assertSchemaSupported(database: Database): void {
  const supportedTimestamp = Math.max(...migrations.journal.entries.map(({ when }) => when));
  const { appliedTimestamp } = database.get<{ appliedTimestamp: number }>(
    sql`select max(created_at) as appliedTimestamp from __drizzle_migrations`,
  );
  if (appliedTimestamp > supportedTimestamp) {
    throw new NewerSchemaError(
      `Migration ${appliedTimestamp} is newer than the latest bundled one, ${supportedTimestamp}`,
    );
  }
}
