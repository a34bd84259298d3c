import { getNameKey } from '../../scoring/playerName';
import type { GamePlayer } from '../../scoring/types';

export function findPlayerByName(players: GamePlayer[], name: string): GamePlayer | undefined {
  return players.find(({ displayName }) => getNameKey(displayName) === getNameKey(name));
}
