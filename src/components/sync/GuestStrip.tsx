import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Radio from 'lucide-react-native/icons/radio';
import Unplug from 'lucide-react-native/icons/unplug';
import { useSyncExternalStore, type ReactNode } from 'react';

import { useStores } from '../../store/StoresContext';
import { useGuestStatus, useSync } from '../../sync/SyncContext';
import { formatCount } from '../../ui/format';
import { useOpenScoreScreen } from '../useOpenScoreScreen';
import { describeFollowing, isDisconnected, isFollowing } from './describeFollowing';
import { StatusStrip } from './StatusStrip';

interface GuestStripProps {
  gameId: string;
  phase: 'playing' | 'endConditionMet' | 'ended';
  hasSeatLink: boolean;
  /** The screen lists the undelivered entries itself. */
  areEntriesListed: boolean;
  onOpenSheet(): void;
}

/** Returns 0 below `minimumCount`, so that the caller does not render for smaller changes. */
function useEntryCount(gameId: string, list: 'pending' | 'rejected', minimumCount: number): number {
  const { joinedGames } = useSync();
  const { games } = useStores();
  return useSyncExternalStore(games.subscribe, () => {
    const entryCount = joinedGames.getUndeliveredEntries(gameId)[list].length;
    return entryCount < minimumCount ? 0 : entryCount;
  });
}

/** The state of a joined game. Its props are primitives, so an entry does not render it. */
export function GuestStrip({
  gameId,
  phase,
  hasSeatLink,
  areEntriesListed,
  onOpenSheet,
}: GuestStripProps): ReactNode {
  const { guest } = useSync();
  const { session } = useGuestStatus();
  const openScoreScreen = useOpenScoreScreen();
  const isCurrentGame = session?.gameId === gameId;
  const isLive = isCurrentGame && session.state === 'connected';
  // While connected, one pending entry is only in flight.
  const pendingCount = useEntryCount(gameId, 'pending', isLive ? 2 : 1);
  const rejectedCount = useEntryCount(gameId, 'rejected', 1);
  const shared = { pendingCount: areEntriesListed ? 0 : pendingCount, onPress: onOpenSheet };

  if (isCurrentGame && isDisconnected(session)) {
    const retry = { label: 'Retry', onPress: () => guest.retryConnection() };
    return <StatusStrip {...shared} {...describeFollowing(session)} action={retry} />;
  }
  if (rejectedCount > 0 && !areEntriesListed) {
    const message = `${formatCount(rejectedCount, 'entry wasn’t', 'entries weren’t')} counted`;
    return <StatusStrip {...shared} message={message} icon={CircleAlert} hint="Review" isWarning />;
  }
  if (isLive) {
    const messagesByPhase = {
      playing: describeFollowing(session).message,
      endConditionMet: `Waiting for ${session.hostName} to end the game`,
      ended: `Waiting for ${session.hostName}’s next game`,
    };
    return (
      <StatusStrip
        {...shared}
        message={messagesByPhase[phase]}
        hint={phase === 'playing' && !hasSeatLink ? 'Who are you?' : undefined}
      />
    );
  }
  if (phase === 'ended' && shared.pendingCount === 0) return null;
  if (isCurrentGame) {
    const hint = isFollowing(session) ? undefined : 'Options';
    return <StatusStrip {...shared} {...describeFollowing(session)} hint={hint} />;
  }
  if (session && isFollowing(session)) {
    return (
      <StatusStrip
        {...shared}
        message={`${session.hostName} is on another game`}
        icon={Radio}
        action={{ label: 'Open', onPress: () => openScoreScreen(session.gameId) }}
        isWarning
      />
    );
  }
  return <StatusStrip {...shared} message="Not live" icon={Unplug} hint="Options" isWarning />;
}
