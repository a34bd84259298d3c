import { useEffect } from 'react';

import { useLinkSeat } from '../../components/sync/useLinkSeat';
import { useOpenScoreScreen } from '../../components/useOpenScoreScreen';
import { useStores } from '../../store/StoresContext';
import { findSeatLink } from '../../sync/guest/seatLinks';
import { useSync } from '../../sync/SyncContext';
import type { HostAddress } from '../../sync/transport/types';
import { useFeedback } from '../../ui/useFeedback';
import { findPlayerByName } from './findPlayerByName';

/**
 * Returns a function that joins a host and opens its game, with the seat called `name` linked.
 * `GuestStatus.join` reports the progress and any failure. Unmounting cancels the attempt.
 */
export function useJoinSession(): (address: HostAddress, name: string) => Promise<void> {
  const { guest } = useSync();
  const { games } = useStores();
  const { playHaptic } = useFeedback();
  const linkSeat = useLinkSeat();
  const openScoreScreen = useOpenScoreScreen();

  useEffect(() => () => guest.cancelJoin(), [guest]);

  return async (address, name) => {
    const result = await guest.joinSession(address, name);
    if (!result.ok) {
      if (result.failure.code !== 'canceled') playHaptic('error');
      return;
    }
    const gameId = result.value;
    const game = games.getGame(gameId);
    const players = game.ok ? game.value.state.players : [];
    const ownPlayer = findPlayerByName(players, name);
    if (ownPlayer && !findSeatLink(players)) linkSeat(gameId, ownPlayer);
    playHaptic('success');
    openScoreScreen(gameId);
  };
}
