import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';

import { useStores } from '../../store/StoresContext';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useFeedback } from '../../ui/useFeedback';
import { useGame } from '../GameContext';
import { useOpenScoreScreen } from '../useOpenScoreScreen';

export function ReadOnlyFooter(): ReactNode {
  const { id: gameId, status, sessionId } = useGame().state.game;
  const navigation = useNavigation();
  const openScoreScreen = useOpenScoreScreen();
  const { games } = useStores();
  const { checkResult } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);

  function reopenGame(): void {
    if (checkResult(games.reopenGame(gameId))) openScoreScreen(gameId);
  }

  if (status === 'active') {
    return <Button label="Resume" icon={Play} flex={1} onPress={() => openScoreScreen(gameId)} />;
  }
  return (
    <>
      {sessionId === null && (
        <Button label="Reopen" variant="secondary" flex={1} onPress={() => setIsConfirming(true)} />
      )}
      {status === 'finished' && (
        <Button
          label="Results"
          icon={Trophy}
          flex={1}
          onPress={() => navigation.navigate('Results', { gameId }, { pop: true })}
        />
      )}
      {isConfirming && (
        <Dialog
          title="Reopen this game?"
          message="You can correct scores or keep playing. It won’t count in statistics until you finish it."
          actions={[{ label: 'Reopen game', onPress: reopenGame }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
