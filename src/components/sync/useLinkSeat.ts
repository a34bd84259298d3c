import { selectPlayers } from '../../db/playerRepository';
import { getUnusedColor } from '../../scoring/playerColors';
import { getNameKey } from '../../scoring/playerName';
import { createSuccess, type Result } from '../../scoring/result';
import type { GamePlayer, Player } from '../../scoring/types';
import type { Stores } from '../../store/openStores';
import { useStores } from '../../store/StoresContext';
import { useSync } from '../../sync/SyncContext';
import { useFeedback } from '../../ui/useFeedback';

/** Prefers the name that the user joined with, so trying several seats creates one profile. */
function getOrCreateOwnProfile(stores: Stores, { displayName }: GamePlayer): Result<Player> {
  const profiles = selectPlayers(stores.storage.database);
  const findProfile = (name: string): Player | undefined =>
    profiles.find((profile) => getNameKey(profile.name) === getNameKey(name));
  const ownName = stores.settings.getSettings().guestName || displayName;
  const profile = findProfile(ownName) ?? findProfile(displayName);
  if (profile) return createSuccess(profile);
  const color = getUnusedColor(profiles.map((other) => other.color));
  return stores.players.createPlayer({ name: ownName, color });
}

/** Returns a function that links the seat of `player` in a joined game to the user's profile. */
export function useLinkSeat(): (gameId: string, player: GamePlayer) => void {
  const stores = useStores();
  const { joinedGames } = useSync();
  const { checkResult } = useFeedback();
  return (gameId, player) => {
    const profile = getOrCreateOwnProfile(stores, player);
    if (!checkResult(profile)) return;
    checkResult(joinedGames.linkSeat(gameId, { seat: player.seat, playerId: profile.value.id }));
  };
}
