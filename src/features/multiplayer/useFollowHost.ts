import { useEffect, useEffectEvent } from 'react';

import { useOpenScoreScreen } from '../../components/useOpenScoreScreen';
import type { RootNavigation } from '../../navigation/routes';
import { useStores } from '../../store/StoresContext';
import type { FollowedSession } from '../../sync/status';
import { useSync } from '../../sync/SyncContext';
import { useShowToast } from '../../ui/ToastProvider';

/** Opens the host's next game if the guest is viewing the previous one, and otherwise offers it. */
export function useFollowHost(navigation: RootNavigation): void {
  const { guest, joinedGames } = useSync();
  const { games } = useStores();
  const openScoreScreen = useOpenScoreScreen();
  const showToast = useShowToast();

  const followGame = useEffectEvent((previousId: string, { gameId, hostName }: FollowedSession) => {
    const { name: routeName, params = {} } = navigation.getCurrentRoute() ?? {};
    const game = games.getGame(gameId);
    // The Join screen opens the game that it joined.
    if (routeName === 'Join' || !game.ok) return;
    const message = `${hostName} started ${game.value.state.game.title}`;
    const isViewingGame =
      routeName !== 'Share' && 'gameId' in params && params.gameId === previousId;
    const { pending, rejected } = joinedGames.getUndeliveredEntries(previousId);
    // Navigating would hide the entries that were not counted.
    if (isViewingGame && pending.length + rejected.length === 0) {
      openScoreScreen(gameId);
      showToast({ message });
    } else {
      showToast({ message, action: { label: 'Open', onPress: () => openScoreScreen(gameId) } });
    }
  });

  useEffect(() => {
    let currentId = guest.getStatus().session?.gameId;
    return guest.subscribe(() => {
      const { session } = guest.getStatus();
      const previousId = currentId;
      currentId = session?.gameId;
      if (session && previousId && previousId !== currentId) followGame(previousId, session);
    });
  }, [guest]);
}
