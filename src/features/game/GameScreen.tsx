import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import type { ScreenProps } from '../../navigation/routes';
import { GameLoader } from './GameLoader';

export function GameScreen({ route }: ScreenProps<'Game'>): ReactNode {
  const { gameId, isReadOnly = false } = route.params;
  return (
    <GameLoader key={gameId} gameId={gameId} isReadOnly={isReadOnly}>
      <ScoreScreenOfType isOpenedForPlay={!isReadOnly} />
    </GameLoader>
  );
}

function ScoreScreenOfType({ isOpenedForPlay }: { isOpenedForPlay: boolean }): ReactNode {
  const { state, feature } = useGame();
  const { id: gameId, status, sessionId } = state.game;
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  // Driven by the status, so that a guest follows when the host ends the game.
  useEffect(() => {
    if (!isOpenedForPlay || !isFocused) return;
    // A guest stays on an abandoned game, to see what happened and to follow the host's next one.
    if (status === 'abandoned' && sessionId === null) navigation.goBack();
    if (status === 'finished') {
      navigation.dispatch(StackActions.replace('Results', { gameId, isCelebrating: true }));
    }
  }, [navigation, gameId, status, sessionId, isOpenedForPlay, isFocused]);

  return <feature.ScoreScreen />;
}
