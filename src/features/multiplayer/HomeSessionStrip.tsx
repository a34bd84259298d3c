import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { describeFollowing, isFollowing } from '../../components/sync/describeFollowing';
import { describeHosting } from '../../components/sync/describeHosting';
import { StatusStrip } from '../../components/sync/StatusStrip';
import { selectUndeliveredGameIds } from '../../db/guestRepository';
import { useStores } from '../../store/StoresContext';
import { useQuery } from '../../store/useQuery';
import { useGuestStatus, useHostStatus } from '../../sync/SyncContext';

/** Leads back to a running session, or to a game whose entries the host did not count. */
export function HomeSessionStrip(): ReactNode {
  const navigation = useNavigation();
  const { games } = useStores();
  const hostedSession = useHostStatus().session;
  const guestSession = useGuestStatus().session;
  const followedSession = guestSession && isFollowing(guestSession) ? guestSession : null;
  const followedGame = useQuery(() => followedSession && games.getGame(followedSession.gameId));
  const isPlaying = followedGame?.ok && followedGame.value.state.game.status === 'active';
  const undeliveredGameId = useQuery(selectUndeliveredGameIds).find(
    (gameId) => !isPlaying || gameId !== followedSession?.gameId,
  );

  function openGame(gameId: string): void {
    const game = games.getGame(gameId);
    const status = game.ok ? game.value.state.game.status : null;
    if (status === 'finished') navigation.navigate('Results', { gameId });
    else navigation.navigate('Game', { gameId, isReadOnly: status === 'abandoned' });
  }

  if (hostedSession) {
    const { gameId } = hostedSession;
    return <StatusStrip {...describeHosting(hostedSession)} onPress={() => openGame(gameId)} />;
  }
  if (undeliveredGameId) {
    return (
      <StatusStrip
        message="Some entries weren’t counted"
        icon={CircleAlert}
        hint="Review"
        isWarning
        onPress={() => openGame(undeliveredGameId)}
      />
    );
  }
  // A host who leaves after the last game is no cause for a warning.
  if (!followedSession || (!isPlaying && followedSession.state !== 'connected')) return null;
  const { gameId } = followedSession;
  return <StatusStrip {...describeFollowing(followedSession)} onPress={() => openGame(gameId)} />;
}
