import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from '../platform/useRequiredContext';
import type { RowChange } from '../scoring/types';
import type { OpenGame } from '../store/GameStore';
import { useStores } from '../store/StoresContext';
import { ThemeProvider } from '../ui/ThemeProvider';
import { useFeedback } from '../ui/useFeedback';
import { GAME_CATALOG } from './gameCatalog';
import type { GameFeature } from './gameFeature';
import { getRankedPlayers, type RankedPlayer } from './standings/rankedPlayers';

interface CurrentGame extends OpenGame {
  feature: GameFeature;
  rankedPlayers: RankedPlayer[];
  isReadOnly: boolean;
}

const GameContext = createContext<CurrentGame | null>(null);

export function useGame(): CurrentGame {
  return useRequiredContext(GameContext, 'GameContext');
}

interface GameProviderProps {
  game: OpenGame;
  feature: GameFeature;
  isReadOnly: boolean;
  children: ReactNode;
}

/** Provides a game and its accent to a screen. */
export function GameProvider({
  game,
  feature,
  isReadOnly,
  children,
}: GameProviderProps): ReactNode {
  const rankedPlayers = getRankedPlayers(game.state, game.result, feature);
  return (
    <GameContext value={{ ...game, feature, rankedPlayers, isReadOnly }}>
      <ThemeProvider accent={GAME_CATALOG[game.state.game.type].accent}>{children}</ThemeProvider>
    </GameContext>
  );
}

/**
 * Returns a stable function that commits one user action and returns whether it is stored. It shows
 * the message of a failure itself, so a caller only has to keep its input.
 */
export function useCommitChanges(): (changes: RowChange[]) => boolean {
  const gameId = useGame().state.game.id;
  const { games } = useStores();
  const { checkResult, playHaptic } = useFeedback();
  return (changes) => {
    if (changes.length === 0) return true;
    const isStored = checkResult(games.commitMutation({ gameId, changes }));
    if (isStored) playHaptic('entry');
    return isStored;
  };
}
