import {
  insertPlayer,
  markPlayerDeleted,
  selectPlayers,
  updatePlayerRows,
} from '../db/playerRepository';
import type { Services } from '../platform/services';
import { normalizeName, validatePlayerName } from '../scoring/playerName';
import { createFailure, type Failure, type Result } from '../scoring/result';
import type { Player } from '../scoring/types';
import type { GameStore } from './GameStore';
import type { Storage } from './Storage';

type PlayerFields = Pick<Player, 'name' | 'color'>;

export class PlayerStore {
  constructor(
    private readonly storage: Storage,
    private readonly games: GameStore,
    private readonly services: Pick<Services, 'ids' | 'clock'>,
  ) {}

  createPlayer({ name, color }: PlayerFields): Result<Player> {
    const failure = this.validateName(name, null);
    if (failure) return createFailure(failure);
    const player: Player = {
      id: this.services.ids.createId(),
      name: normalizeName(name),
      color,
      createdAt: this.services.clock.getTime(),
      deletedAt: null,
    };
    return this.storage.runWrite((database) => {
      insertPlayer(database, player);
      return player;
    });
  }

  updatePlayer(playerId: string, { name, color }: PlayerFields): Result {
    const failure = this.validateName(name, playerId);
    if (failure) return createFailure(failure);
    const result = this.storage.runWrite((database) =>
      updatePlayerRows(database, playerId, { name: normalizeName(name), color }),
    );
    if (result.ok) this.games.reloadSeatsOfPlayer(playerId);
    return result;
  }

  /** The player's games keep the name. */
  deletePlayer(playerId: string): Result {
    const deletedAt = this.services.clock.getTime();
    return this.storage.runWrite((database) => markPlayerDeleted(database, playerId, deletedAt));
  }

  private validateName(name: string, playerId: string | null): Failure | null {
    const players = this.storage.runRead(selectPlayers);
    if (!players.ok) return players.failure;
    const otherNames = players.value.filter(({ id }) => id !== playerId).map((other) => other.name);
    return validatePlayerName(name, otherNames);
  }
}
