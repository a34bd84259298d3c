import type { Database } from './database';
import { settings } from './schema/device';

export function selectSettingValues(database: Database): Record<string, unknown> {
  const rows = database.select().from(settings).all();
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export function upsertSettingValue(database: Database, key: string, value: unknown): void {
  database
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } })
    .run();
}
