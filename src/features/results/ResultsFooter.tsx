import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { isFollowing } from '../../components/sync/describeFollowing';
import { useOpenScoreScreen } from '../../components/useOpenScoreScreen';
import { useStores } from '../../store/StoresContext';
import { useGuestStatus } from '../../sync/SyncContext';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/useFeedback';

export function ResultsFooter(): ReactNode {
  const { game, players, golfHoles } = useGame().state;
  const navigation = useNavigation();
  const openScoreScreen = useOpenScoreScreen();
  const { games } = useStores();
  const { checkResult } = useFeedback();
  const { session } = useGuestStatus();
  // The host starts the next game. A guest's own rematch would be a separate one.
  const hostGameId = game.sessionId && session && isFollowing(session) ? session.gameId : null;

  function startRematch(): void {
    const result = games.createGame({ setup: game, participants: players, golfHoles });
    if (checkResult(result)) openScoreScreen(result.value);
  }

  return (
    <>
      <Button
        label="Share"
        icon={Share}
        variant={hostGameId === game.id ? 'primary' : 'secondary'}
        flex={1}
        onPress={() => navigation.navigate('Share', { gameId: game.id })}
      />
      {hostGameId === null && (
        <Button label="Rematch" icon={RotateCw} flex={1} onPress={startRematch} />
      )}
      {hostGameId !== null && hostGameId !== game.id && (
        <Button
          label="Next game"
          icon={Play}
          flex={1}
          onPress={() => openScoreScreen(hostGameId)}
        />
      )}
    </>
  );
}
