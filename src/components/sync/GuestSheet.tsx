import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGuestStatus, useSync, useUndeliveredEntries } from '../../sync/SyncContext';
import { BottomSheet } from '../../ui/BottomSheet';
import { Dialog } from '../../ui/Dialog';
import { formatCount } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/ToastProvider';
import { useFeedback } from '../../ui/useFeedback';
import { useGame } from '../GameContext';
import { useOpenScoreScreen } from '../useOpenScoreScreen';
import { describeFollowing, isDisconnected, isFollowing } from './describeFollowing';
import { ProblemCard } from './ProblemCard';
import { SeatChooser } from './SeatChooser';
import { UndeliveredEntryCards } from './UndeliveredEntryCards';

/** Everything that a guest can do about a joined game, with or without a session. */
export function GuestSheet({ onClose }: { onClose(): void }): ReactNode {
  const { id: gameId, status } = useGame().state.game;
  const navigation = useNavigation();
  const { guest } = useSync();
  const { checkResult } = useFeedback();
  const currentSession = useGuestStatus().session;
  const { pending } = useUndeliveredEntries(gameId);
  const [dialog, setDialog] = useState<'leave' | 'localCopy' | null>(null);
  const session = currentSession?.gameId === gameId ? currentSession : null;
  const isFollowed = session !== null && isFollowing(session);
  const isConnected = session?.state === 'connected';
  const isUnfinished = status === 'active' || pending.length > 0;

  function leaveSession(): void {
    if (checkResult(guest.leaveSession())) setDialog(null);
  }

  function joinAgain(): void {
    onClose();
    navigation.navigate('Join');
  }

  const actions = (
    <Column>
      {!isFollowed && isUnfinished && (
        <ListRow
          label="Join again"
          description="Sends any waiting entries to the host"
          icon={Radio}
          onPress={joinAgain}
        />
      )}
      {!isConnected && isUnfinished && (
        <ListRow
          label="Continue on this phone"
          description="Keep scoring without the host"
          icon={Smartphone}
          onPress={() => setDialog('localCopy')}
        />
      )}
      {isFollowed && (
        <ListRow
          label="Leave game"
          icon={LogOut}
          isDestructive
          onPress={() => setDialog('leave')}
        />
      )}
    </Column>
  );

  return (
    <>
      <BottomSheet
        title="Play together"
        subtitle={session ? describeFollowing(session).message : 'Not live'}
        onClose={onClose}
      >
        <Column gap="md" style={styles.content}>
          {session?.problem && isDisconnected(session) && (
            <ProblemCard
              problem={session.problem}
              transport={session.transport}
              onRetry={() => guest.retryConnection()}
            />
          )}
          <UndeliveredEntryCards />
          {!isConnected && (isFollowed || isUnfinished) && actions}
          <SeatChooser />
          {isConnected && actions}
        </Column>
      </BottomSheet>
      {dialog === 'leave' && (
        <Dialog
          title="Leave this game?"
          message="It stays in your History, but stops updating until you join again."
          actions={[{ label: 'Leave', variant: 'danger', onPress: leaveSession }]}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'localCopy' && <LocalCopyDialog onCancel={() => setDialog(null)} />}
    </>
  );
}

function LocalCopyDialog({ onCancel }: { onCancel(): void }): ReactNode {
  const gameId = useGame().state.game.id;
  const { joinedGames } = useSync();
  const { checkResult, showError } = useFeedback();
  const showToast = useShowToast();
  const openScoreScreen = useOpenScoreScreen();

  function continueAsLocalCopy(): void {
    const result = joinedGames.continueAsLocalCopy(gameId);
    if (!checkResult(result)) return;
    const { omittedEntryCount } = result.value;
    openScoreScreen(result.value.gameId);
    if (omittedEntryCount === 0) return showToast({ message: 'You’re keeping score now' });
    const countText = formatCount(omittedEntryCount, 'waiting entry', 'waiting entries');
    showError(`${countText} no longer fit the game. Check the scores.`);
  }

  return (
    <Dialog
      title="Continue on this phone?"
      message="You get your own copy, with the entries you made. It won’t sync with the host again."
      actions={[{ label: 'Continue here', onPress: continueAsLocalCopy }]}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.md } });
