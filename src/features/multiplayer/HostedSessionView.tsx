import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { NoticeActions } from '../../components/sync/NoticeActions';
import { NoticeCard } from '../../components/sync/NoticeCard';
import { ProblemCard } from '../../components/sync/ProblemCard';
import { TRANSPORTS } from '../../components/sync/transportOptions';
import type { HostedSession, SessionGuest } from '../../sync/status';
import { useSync } from '../../sync/SyncContext';
import type { TransportKind } from '../../sync/transport/types';
import { Dialog } from '../../ui/Dialog';
import { useFeedback } from '../../ui/useFeedback';
import { GuestList } from './GuestList';
import { InvitationCard } from './InvitationCard';
import { JoinRequestCard } from './JoinRequestCard';
import { TransportControl } from './TransportControl';

interface HostedSessionViewProps {
  session: HostedSession;
  hostName: string;
  onRestart(transport: TransportKind): void;
}

export function HostedSessionView({
  session,
  hostName,
  onRestart,
}: HostedSessionViewProps): ReactNode {
  const { game } = useGame().state;
  const { host } = useSync();
  const { checkResult } = useFeedback();
  const [guestToRemove, setGuestToRemove] = useState<SessionGuest | null>(null);
  const [nextTransport, setNextTransport] = useState<TransportKind | null>(null);
  const { address, problem, guests } = session;
  // A session cannot start on a game that has ended.
  const canRestart = game.status === 'active';
  const changeTransport = guests.length > 0 ? setNextTransport : onRestart;

  function removeGuest({ id }: SessionGuest): void {
    if (checkResult(host.removeGuest(id))) setGuestToRemove(null);
  }

  return (
    <>
      {canRestart && <TransportControl value={address.kind} onChange={changeTransport} />}
      {session.gameId !== game.id && canRestart && (
        <NoticeCard
          icon={Radio}
          title="You’re hosting another game"
          message={`Move your guests to ${game.title}. They don’t have to join again.`}
        >
          <NoticeActions
            actions={[
              { label: 'Host this game', onPress: () => checkResult(host.shareGame(game.id)) },
            ]}
          />
        </NoticeCard>
      )}
      {session.hasWriteFailure && <ProblemCard problem="writeFailed" transport={address.kind} />}
      {problem ? (
        <ProblemCard
          problem={problem}
          transport={address.kind}
          onRetry={() => host.retryListening()}
          onChangeTransport={canRestart ? changeTransport : undefined}
        />
      ) : (
        <InvitationCard address={address} hostName={hostName} />
      )}
      <JoinRequestCard session={session} />
      <GuestList session={session} onRemove={setGuestToRemove} />
      {guestToRemove && (
        <Dialog
          title={`Remove ${guestToRemove.name}?`}
          message="Their phone stops getting scores. What they’ve already sent stays in the game."
          actions={[
            { label: 'Remove', variant: 'danger', onPress: () => removeGuest(guestToRemove) },
          ]}
          onCancel={() => setGuestToRemove(null)}
        />
      )}
      {nextTransport && (
        <Dialog
          title={`Switch to ${TRANSPORTS[nextTransport].label}?`}
          message="Your guests will have to join again. No scores are lost."
          actions={[{ label: 'Switch', onPress: () => onRestart(nextTransport) }]}
          onCancel={() => setNextTransport(null)}
        />
      )}
    </>
  );
}
