import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { gameDrafts } from './schema/games';

export function selectGameDraft(database: Database, gameId: string): unknown {
  return database.select().from(gameDrafts).where(eq(gameDrafts.gameId, gameId)).get()?.value;
}

export function upsertGameDraft(database: Database, gameId: string, value: object): void {
  database
    .insert(gameDrafts)
    .values({ gameId, value })
    .onConflictDoUpdate({ target: gameDrafts.gameId, set: { value } })
    .run();
}
