import { getNameKey, MAX_NAME_LENGTH } from '../scoring/playerName';
import type { GameState, Player } from '../scoring/types';

export interface PlayerMatch {
  backupPlayer: Player;
  /** The stored player, or the player to insert if `isNew`. */
  localPlayer: Player;
  isNew: boolean;
}

/** Keyed by the player's id in the backup. */
export type PlayerMatches = Map<string | null, PlayerMatch>;

function indexByNameKey(players: Player[]): Map<string, Player> {
  const currentPlayers = players.filter(({ deletedAt }) => deletedAt === null);
  return new Map(currentPlayers.map((player) => [getNameKey(player.name), player]));
}

/** Returns the first of "Sam 2", "Sam 3" and so on that is free, and adds it to `usedNameKeys`. */
function reserveNumberedName(name: string, usedNameKeys: Set<string>): string {
  for (let number = 2; ; number += 1) {
    const suffix = ` ${number}`;
    const prefix = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const numberedName = prefix.trimEnd() + suffix;
    if (usedNameKeys.has(getNameKey(numberedName))) continue;
    usedNameKeys.add(getNameKey(numberedName));
    return numberedName;
  }
}

/** Matches by id, then one to one by name among the players that are not deleted. */
export function matchPlayers(backupPlayers: Player[], localPlayers: Player[]): PlayerMatches {
  const backupIds = new Set(backupPlayers.map(({ id }) => id));
  const localPlayersById = new Map(localPlayers.map((player) => [player.id, player]));
  const localPlayersByName = indexByNameKey(localPlayers);
  const usedNameKeys = new Set(indexByNameKey([...localPlayers, ...backupPlayers]).keys());

  function matchPlayer(backupPlayer: Player): Omit<PlayerMatch, 'backupPlayer'> {
    const sameIdPlayer = localPlayersById.get(backupPlayer.id);
    if (sameIdPlayer) return { localPlayer: sameIdPlayer, isNew: false };

    const sameNamePlayer = localPlayersByName.get(getNameKey(backupPlayer.name));
    if (!sameNamePlayer || backupPlayer.deletedAt !== null) {
      return { localPlayer: backupPlayer, isNew: true };
    }
    if (!backupIds.has(sameNamePlayer.id)) return { localPlayer: sameNamePlayer, isNew: false };

    // The name belongs to a local player who matches another of the backup's players by id.
    const name = reserveNumberedName(backupPlayer.name, usedNameKeys);
    return { localPlayer: { ...backupPlayer, name }, isNew: true };
  }

  return new Map(
    backupPlayers.map((backupPlayer) => [
      backupPlayer.id,
      { backupPlayer, ...matchPlayer(backupPlayer) },
    ]),
  );
}

/** Points each seat at its local player. A player who was renamed here keeps the new name. */
export function linkSeats(state: GameState, matches: PlayerMatches): GameState {
  const players = state.players.map((seat) => {
    const match = matches.get(seat.playerId);
    if (!match) return seat;
    const { id, name } = match.localPlayer;
    const displayName = name === match.backupPlayer.name ? seat.displayName : name;
    return { ...seat, playerId: id, displayName };
  });
  return { ...state, players };
}
