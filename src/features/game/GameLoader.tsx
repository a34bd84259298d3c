import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';

import { GameProvider } from '../../components/GameContext';
import { useOpenGame, useStores } from '../../store/StoresContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { getGameFeature } from './getGameFeature';

interface GameLoaderProps {
  gameId: string;
  isReadOnly: boolean;
  children: ReactNode;
}

/** Provides the game to `children`, or explains why it cannot be opened. */
export function GameLoader({ gameId, isReadOnly, children }: GameLoaderProps): ReactNode {
  const game = useOpenGame(gameId);
  const { games } = useStores();
  if (!game.ok) {
    const retryButton = game.failure.code === 'gameUnreadable' && (
      <Button label="Try again" flex={1} onPress={() => games.evictGames([gameId])} />
    );
    return (
      <Screen header={<Header title="Game" />} footer={retryButton}>
        <EmptyState
          icon={FileQuestionMark}
          title={game.failure.message}
          message="Your other games aren’t affected. Go back to pick one."
        />
      </Screen>
    );
  }
  const { type, status } = game.value.state.game;
  return (
    <GameProvider
      game={game.value}
      feature={getGameFeature(type)}
      isReadOnly={isReadOnly || status !== 'active'}
    >
      {children}
    </GameProvider>
  );
}
