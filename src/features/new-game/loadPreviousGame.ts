import { toParticipant } from '../../components/players/PlayerChooser';
import { selectRecentOwnGames } from '../../db/historyRepository';
import { selectPlayers } from '../../db/playerRepository';
import { getDefaultSetup } from '../../scoring/gameSetup';
import type { GameType } from '../../scoring/types';
import type { NewGame } from '../../store/gameTransitions';
import type { Stores } from '../../store/openStores';

/**
 * Returns the options and remaining players of the last game of `gameType`. The first game of a type
 * gets the default options and the players of the last game of any type.
 */
export function loadPreviousGame({ storage, games }: Stores, gameType: GameType): NewGame {
  const listing =
    selectRecentOwnGames(storage.database, gameType, 1)[0] ??
    selectRecentOwnGames(storage.database, null, 1)[0];
  const previousGame = listing && games.getGame(listing.id);
  if (!previousGame?.ok) return { setup: getDefaultSetup(gameType), participants: [] };

  const { game, players: seats, golfHoles } = previousGame.value.state;
  const players = selectPlayers(storage.database);
  return {
    ...(game.type === gameType ? { setup: game, golfHoles } : { setup: getDefaultSetup(gameType) }),
    participants: seats.flatMap(({ playerId }) =>
      players.filter(({ id }) => id === playerId).map(toParticipant),
    ),
  };
}
