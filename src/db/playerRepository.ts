import { and, count, eq, isNotNull, isNull, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { getNameKey } from '../scoring/playerName';
import type { Player } from '../scoring/types';
import type { Database } from './database';
import { gamePlayers, players } from './schema/games';

export interface PlayerListing extends Player {
  finishedGameCount: number;
}

const PLAYER_COLUMNS = {
  id: players.id,
  name: players.name,
  color: players.color,
  createdAt: players.createdAt,
  deletedAt: players.deletedAt,
};

/** Returns the players that are not deleted, ordered by name. */
export function selectPlayers(database: Database): Player[] {
  return database
    .select(PLAYER_COLUMNS)
    .from(players)
    .where(isNull(players.deletedAt))
    .orderBy(players.nameKey)
    .all();
}

export function selectPlayerListings(database: Database): PlayerListing[] {
  const finishedGameCount = database.$count(
    gamePlayers,
    and(eq(gamePlayers.playerId, players.id), isNotNull(gamePlayers.finalScore)),
  );
  return database
    .select({ ...PLAYER_COLUMNS, finishedGameCount })
    .from(players)
    .where(isNull(players.deletedAt))
    .orderBy(players.nameKey)
    .all();
}

export function countPlayers(database: Database): number {
  const query = database.select({ playerCount: count() }).from(players);
  return query.where(isNull(players.deletedAt)).get()?.playerCount ?? 0;
}

export function insertPlayer(database: Database, player: Player): void {
  database
    .insert(players)
    .values({ ...player, nameKey: getNameKey(player.name) })
    .run();
}

/** Also updates the player's seats, except for a color that another seat of that game has. */
export function updatePlayerRows(
  database: Database,
  playerId: string,
  { name, color }: Pick<Player, 'name' | 'color'>,
): void {
  const nameKey = getNameKey(name);
  const isSeatOfPlayer = eq(gamePlayers.playerId, playerId);
  const otherSeats = alias(gamePlayers, 'other_seats');
  const seatsWithColor = database
    .select({ seat: otherSeats.seat })
    .from(otherSeats)
    .where(and(eq(otherSeats.gameId, gamePlayers.gameId), eq(otherSeats.color, color)));

  database.update(players).set({ name, nameKey, color }).where(eq(players.id, playerId)).run();
  database.update(gamePlayers).set({ displayName: name, nameKey }).where(isSeatOfPlayer).run();
  database
    .update(gamePlayers)
    .set({ color })
    .where(and(isSeatOfPlayer, notExists(seatsWithColor)))
    .run();
}

export function markPlayerDeleted(database: Database, playerId: string, deletedAt: number): void {
  database.update(players).set({ deletedAt }).where(eq(players.id, playerId)).run();
}
