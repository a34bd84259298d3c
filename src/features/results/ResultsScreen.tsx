import { useIsFocused, useNavigation } from '@react-navigation/native';
import Table2 from 'lucide-react-native/icons/table-2';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { SessionStrip } from '../../components/sync/SessionStrip';
import { UndeliveredEntryCards } from '../../components/sync/UndeliveredEntryCards';
import { useOpenScoreScreen } from '../../components/useOpenScoreScreen';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../ui/format';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useContentWidth } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useFeedback } from '../../ui/useFeedback';
import { GameLoader } from '../game/GameLoader';
import { ResultsFooter } from './ResultsFooter';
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
  const { game } = state;
  const gameId = game.id;
  const isJoined = game.sessionId !== null;
  const navigation = useNavigation();
  const openScoreScreen = useOpenScoreScreen();
  const { playHaptic } = useFeedback();
  const width = useContentWidth();

  const playWinHaptic = useEffectEvent(() => playHaptic('success'));
  useEffect(() => {
    if (isCelebrating) playWinHaptic();
  }, [isCelebrating]);

  // The host can reopen a game while a guest is viewing its results.
  const isReopened = useIsFocused() && isJoined && game.status === 'active';
  const resumeGame = useEffectEvent(() => openScoreScreen(gameId));
  useEffect(() => {
    if (isReopened) resumeGame();
  }, [isReopened]);

  return (
    <Screen
      header={
        <>
          <Header title="Results" subtitle={`${game.title} · ${formatDate(game.startedAt)}`}>
            <IconButton
              label="Scorecard"
              icon={Table2}
              onPress={() =>
                navigation.navigate('Game', { gameId, isReadOnly: true }, { pop: true })
              }
            />
          </Header>
          <SessionStrip gameId={gameId} isJoined={isJoined} areEntriesListed />
        </>
      }
      footer={<ResultsFooter />}
    >
      {isJoined && <UndeliveredEntryCards />}
      <StandingsHero width={width} isCelebrating={isCelebrating} />
      {feature.Analysis && <feature.Analysis />}
    </Screen>
  );
}
