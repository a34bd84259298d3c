import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '../platform/useRequiredContext';
import type { Result } from '../scoring/result';
import type { OpenGame } from './GameStore';
import type { Stores } from './openStores';
import type { Settings } from './SettingsStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSettings(): Settings {
  const { settings } = useStores();
  return useSyncExternalStore(settings.subscribe, settings.getSettings);
}

export function useOpenGame(gameId: string): Result<OpenGame> {
  const { games } = useStores();
  return useSyncExternalStore(games.subscribe, () => games.getGame(gameId));
}
