import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Table2 from 'lucide-react-native/icons/table-2';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { useOpenScoreScreen } from '../../components/useOpenScoreScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../store/StoresContext';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useContentWidth } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useFeedback } from '../../ui/useFeedback';
import { GameLoader } from '../game/GameLoader';
import { StandingsHero } from './StandingsHero';

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactNode {
  const { gameId, isCelebrating = false } = route.params;
  return (
    <GameLoader gameId={gameId} isReadOnly>
      <Results isCelebrating={isCelebrating} />
    </GameLoader>
  );
}

function Results({ isCelebrating }: { isCelebrating: boolean }): ReactNode {
  const { state, feature } = useGame();
  const { game, players, golfHoles } = state;
  const gameId = game.id;
  const navigation = useNavigation();
  const openScoreScreen = useOpenScoreScreen();
  const { games } = useStores();
  const { checkResult, playHaptic } = useFeedback();
  const width = useContentWidth();

  const playWinHaptic = useEffectEvent(() => playHaptic('success'));
  useEffect(() => {
    if (isCelebrating) playWinHaptic();
  }, [isCelebrating]);

  function startRematch(): void {
    const result = games.createGame({ setup: game, participants: players, golfHoles });
    if (checkResult(result)) openScoreScreen(result.value);
  }

  return (
    <Screen
      header={
        <Header title="Results" subtitle={`${game.title} · ${formatDate(game.startedAt)}`}>
          <IconButton
            label="Scorecard"
            icon={Table2}
            onPress={() => navigation.navigate('Game', { gameId, isReadOnly: true }, { pop: true })}
          />
        </Header>
      }
      footer={
        <>
          <Button
            label="Share"
            icon={Share}
            variant="secondary"
            flex={1}
            onPress={() => navigation.navigate('Share', { gameId })}
          />
          <Button label="Rematch" icon={RotateCw} flex={1} onPress={startRematch} />
        </>
      }
    >
      <StandingsHero width={width} isCelebrating={isCelebrating} />
      {feature.Analysis && <feature.Analysis />}
    </Screen>
  );
}
