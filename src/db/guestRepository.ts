import { eq, getTableColumns, sql } from 'drizzle-orm';

import { createPlaceholders, definePreparedQuery, type Database } from './database';
import { guestSessions, joinedGames } from './schema/sync';

export type GuestSessionRow = typeof guestSessions.$inferSelect;
export type JoinedGameRow = typeof joinedGames.$inferSelect;

const getQueries = definePreparedQuery((database) => ({
  selectJoinedGame: database
    .select()
    .from(joinedGames)
    .where(eq(joinedGames.gameId, sql.placeholder('gameId')))
    .prepare(),
  upsertJoinedGame: database
    .insert(joinedGames)
    .values(createPlaceholders(getTableColumns(joinedGames)))
    .onConflictDoUpdate({
      target: joinedGames.gameId,
      set: {
        clientId: sql`excluded.client_id`,
        lastMutationId: sql`excluded.last_mutation_id`,
        rollbackChanges: sql`excluded.rollback_changes`,
        pendingMutations: sql`excluded.pending_mutations`,
        rejections: sql`excluded.rejections`,
      },
    })
    .prepare(),
}));

export function selectGuestSession(database: Database): GuestSessionRow | null {
  return database.select().from(guestSessions).get() ?? null;
}

export function deleteGuestSession(database: Database): void {
  database.delete(guestSessions).run();
}

export function replaceGuestSession(database: Database, session: GuestSessionRow): void {
  deleteGuestSession(database);
  database.insert(guestSessions).values(session).run();
}

export function selectJoinedGame(database: Database, gameId: string): JoinedGameRow | null {
  return getQueries(database).selectJoinedGame.get({ gameId }) ?? null;
}

export function upsertJoinedGame(database: Database, row: JoinedGameRow): void {
  getQueries(database).upsertJoinedGame.run(row);
}

/** Returns the joined games that have a pending mutation or an undismissed rejection. */
export function selectUndeliveredGameIds(database: Database): string[] {
  return database
    .select({ gameId: joinedGames.gameId })
    .from(joinedGames)
    .where(sql`${joinedGames.pendingMutations} <> '[]' or ${joinedGames.rejections} <> '[]'`)
    .all()
    .map(({ gameId }) => gameId);
}
