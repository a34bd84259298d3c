import { and, eq, sql } from 'drizzle-orm';

import { definePreparedQuery, type Database } from './database';
import {
  approvedGuests,
  clientReceipts,
  hostedGames,
  hostSessions,
  type Receipt,
} from './schema/sync';

export type HostSessionRow = typeof hostSessions.$inferSelect;
export type ApprovedGuestRow = typeof approvedGuests.$inferSelect;

interface ClientKey {
  gameId: string;
  clientId: string;
}

const getQueries = definePreparedQuery((database) => {
  const gameId = sql.placeholder('gameId');
  const clientId = sql.placeholder('clientId');
  return {
    selectSeq: database.select().from(hostedGames).where(eq(hostedGames.gameId, gameId)).prepare(),
    incrementSeq: database
      .insert(hostedGames)
      .values({ gameId, seq: 1 })
      .onConflictDoUpdate({ target: hostedGames.gameId, set: { seq: sql`${hostedGames.seq} + 1` } })
      .prepare(),
    selectReceipt: database
      .select()
      .from(clientReceipts)
      .where(and(eq(clientReceipts.gameId, gameId), eq(clientReceipts.clientId, clientId)))
      .prepare(),
    upsertReceipt: database
      .insert(clientReceipts)
      .values({ gameId, clientId, receipt: sql.placeholder('receipt') })
      .onConflictDoUpdate({
        target: [clientReceipts.gameId, clientReceipts.clientId],
        set: { receipt: sql`excluded.receipt` },
      })
      .prepare(),
  };
});

export function selectHostSession(database: Database): HostSessionRow | null {
  return database.select().from(hostSessions).get() ?? null;
}

export function upsertHostSession(database: Database, session: HostSessionRow): void {
  const { id: _id, ...fields } = session;
  database
    .insert(hostSessions)
    .values(session)
    .onConflictDoUpdate({ target: hostSessions.id, set: fields })
    .run();
}

/** Foreign keys cascade the delete to the approvals. */
export function deleteHostSession(database: Database): void {
  database.delete(hostSessions).run();
}

/** Returns the guests in the order of their first approval. */
export function selectApprovedGuests(database: Database): ApprovedGuestRow[] {
  return database
    .select()
    .from(approvedGuests)
    .orderBy(sql`rowid`)
    .all();
}

export function upsertApprovedGuest(database: Database, guest: ApprovedGuestRow): void {
  const { name, token } = guest;
  database
    .insert(approvedGuests)
    .values(guest)
    .onConflictDoUpdate({ target: approvedGuests.deviceId, set: { name, token } })
    .run();
}

export function deleteApprovedGuest(database: Database, deviceId: string): void {
  database.delete(approvedGuests).where(eq(approvedGuests.deviceId, deviceId)).run();
}

export function selectSeq(database: Database, gameId: string): number {
  return getQueries(database).selectSeq.get({ gameId })?.seq ?? 0;
}

/** Returns the new value. */
export function incrementSeq(database: Database, gameId: string): number {
  getQueries(database).incrementSeq.run({ gameId });
  return selectSeq(database, gameId);
}

export function selectReceipt(database: Database, { gameId, clientId }: ClientKey): Receipt | null {
  return getQueries(database).selectReceipt.get({ gameId, clientId })?.receipt ?? null;
}

export function upsertReceipt(
  database: Database,
  { gameId, clientId }: ClientKey,
  receipt: Receipt,
): void {
  getQueries(database).upsertReceipt.run({ gameId, clientId, receipt });
}
