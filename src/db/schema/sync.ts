import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Failure } from '../../scoring/result';
import type { RowChange } from '../../scoring/types';
import { games } from './games';

type StoredAddress = { kind: 'wifi'; joinCode: string } | { kind: 'bluetooth'; hostId: string };

/** The host's response to one mutation. `merged`: at least one of its values was already stored. */
export type Receipt =
  | { mutationId: number; outcome: 'applied' | 'merged' }
  | { mutationId: number; outcome: 'rejected'; failure: Failure };

export interface PendingMutation {
  /** Local to this device. The `mutationId` on the wire follows from the index in the queue. */
  id: string;
  changes: RowChange[];
  /** For an undo or redo, the `id` of the mutation that it reverts, if that was still pending. */
  revertedId: string | null;
}

export interface Rejection {
  /** The `id` of the pending mutation. */
  id: string;
  changes: RowChange[];
  failure: Failure;
}

const gameId = text()
  .notNull()
  .references(() => games.id, { onDelete: 'cascade' });

/** At most one row. Deleting the shared game ends the session. */
export const hostSessions = sqliteTable('host_sessions', {
  id: text().primaryKey(),
  gameId,
  /** Every game shared in this session, including deleted ones. */
  sharedGameIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  hostName: text().notNull(),
  address: text({ mode: 'json' }).$type<StoredAddress>().notNull(),
});

export const approvedGuests = sqliteTable('approved_guests', {
  deviceId: text().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => hostSessions.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  token: text().notNull(),
});

export const hostedGames = sqliteTable('hosted_games', {
  gameId: text()
    .primaryKey()
    .references(() => games.id, { onDelete: 'cascade' }),
  seq: integer().notNull(),
});

/** The response to each client's latest mutation. Rows outlive the approval and the session. */
export const clientReceipts = sqliteTable(
  'client_receipts',
  {
    gameId,
    clientId: text().notNull(),
    receipt: text({ mode: 'json' }).$type<Receipt>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.clientId] })],
);

/** At most one row. Deleting the followed game leaves the session. */
export const guestSessions = sqliteTable('guest_sessions', {
  id: text().primaryKey(),
  gameId,
  address: text({ mode: 'json' }).$type<StoredAddress>().notNull(),
  token: text().notNull(),
  guestName: text().notNull(),
  hostName: text().notNull(),
  hostDeviceId: text().notNull(),
  endReason: text({ enum: ['removed', 'hostStopped'] }),
});

/** The score tables hold a joined game as displayed: the queue applied over the confirmed rows. */
export const joinedGames = sqliteTable('joined_games', {
  gameId: text()
    .primaryKey()
    .references(() => games.id, { onDelete: 'cascade' }),
  hostDeviceId: text().notNull(),
  clientId: text().notNull(),
  /** The latest mutation whose receipt is stored here. */
  lastMutationId: integer().notNull(),
  /** Turns the displayed rows into the confirmed rows. */
  rollbackChanges: text({ mode: 'json' }).$type<RowChange[]>().notNull(),
  pendingMutations: text({ mode: 'json' }).$type<PendingMutation[]>().notNull(),
  rejections: text({ mode: 'json' }).$type<Rejection[]>().notNull(),
});
