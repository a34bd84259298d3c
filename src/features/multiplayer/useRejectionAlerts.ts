import { useEffect, useEffectEvent } from 'react';

import { useStores } from '../../store/StoresContext';
import { useSync } from '../../sync/SyncContext';
import { useFeedback } from '../../ui/useFeedback';

/** Reports each new rejection on whatever screen or sheet is open. */
export function useRejectionAlerts(): void {
  const { guest, joinedGames } = useSync();
  const { games } = useStores();
  const { showError } = useFeedback();
  const showAlert = useEffectEvent(() => showError('An entry of yours wasn’t counted'));

  useEffect(() => {
    const reportedIds = new Set<string>();
    return games.subscribe(() => {
      const { session } = guest.getStatus();
      const latest = session && joinedGames.getUndeliveredEntries(session.gameId).rejected;
      if (!latest?.some(({ id }) => !reportedIds.has(id))) return;
      latest.forEach(({ id }) => reportedIds.add(id));
      showAlert();
    });
  }, [games, guest, joinedGames]);
}
