import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '../platform/useRequiredContext';
import { useStores } from '../store/StoresContext';
import type { Sync } from './createSync';
import type { GuestStatus, HostStatus, UndeliveredEntries } from './status';

export const SyncContext = createContext<Sync | null>(null);

export function useSync(): Sync {
  return useRequiredContext(SyncContext, 'SyncContext');
}

export function useHostStatus(): HostStatus {
  const { host } = useSync();
  return useSyncExternalStore(host.subscribe, host.getStatus);
}

export function useGuestStatus(): GuestStatus {
  const { guest } = useSync();
  return useSyncExternalStore(guest.subscribe, guest.getStatus);
}

/** Works for any game, with or without a session. Both lists are empty for a local game. */
export function useUndeliveredEntries(gameId: string): UndeliveredEntries {
  const { joinedGames } = useSync();
  const { games } = useStores();
  return useSyncExternalStore(games.subscribe, () => joinedGames.getUndeliveredEntries(gameId));
}
