import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactNode } from 'react';

import { isFollowing } from '../../components/sync/describeFollowing';
import { ProblemCard } from '../../components/sync/ProblemCard';
import { useGuestStatus, useSync } from '../../sync/SyncContext';
import { JOIN_CODE_LENGTH, normalizeJoinCode } from '../../sync/transport/joinCode';
import type { HostAddress, TransportKind } from '../../sync/transport/types';
import { Button } from '../../ui/Button';
import { CodeField } from '../../ui/CodeField';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { useIsShortScreen } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { JoinProgress } from './JoinProgress';
import { NearbyHostList } from './NearbyHostList';
import { OwnNameField } from './OwnNameField';
import { TransportControl } from './TransportControl';
import { useJoinSession } from './useJoinSession';
import { useNearbyHosts } from './useNearbyHosts';
import { useOwnName } from './useOwnName';

export function JoinScreen(): ReactNode {
  const { guest } = useSync();
  const { join, session } = useGuestStatus();
  const joinSession = useJoinSession();
  const nameInput = useOwnName();
  const [transport, setTransport] = useState<TransportKind>('wifi');
  const [joinCode, setJoinCode] = useState('');
  const [isCodeIncomplete, setIsCodeIncomplete] = useState(false);
  const scan = useNearbyHosts(transport === 'bluetooth');
  const isShort = useIsShortScreen();
  const header = <Header title="Join a game" subtitle="Live scores · no internet needed" />;

  if (join.state !== 'idle' && join.state !== 'failed') {
    const cancelButton = (
      <Button label="Cancel" variant="secondary" flex={1} onPress={() => guest.cancelJoin()} />
    );
    return (
      <Screen header={header} footer={cancelButton}>
        <JoinProgress stage={join.state} />
      </Screen>
    );
  }

  const isWifi = transport === 'wifi';
  const joinProblem = join.state === 'failed' ? join.problem : null;
  const isCodeUnknown = isWifi && joinProblem === 'gameNotFound';
  const problem = scan.problem ?? (isCodeUnknown ? null : joinProblem);
  const incompleteError = isCodeIncomplete ? `Enter all ${JOIN_CODE_LENGTH} characters.` : null;

  function changeTransport(nextTransport: TransportKind): void {
    setTransport(nextTransport);
    guest.cancelJoin();
  }

  function changeCode(text: string): void {
    setJoinCode(normalizeJoinCode(text).slice(0, JOIN_CODE_LENGTH));
    setIsCodeIncomplete(false);
    if (isCodeUnknown) guest.cancelJoin();
  }

  function joinHost(address: HostAddress): void {
    const name = nameInput.submitName();
    if (name !== null) void joinSession(address, name);
  }

  function joinWithCode(): void {
    if (joinCode.length < JOIN_CODE_LENGTH) setIsCodeIncomplete(true);
    else joinHost({ kind: 'wifi', joinCode });
  }

  return (
    <Screen
      header={header}
      footer={isWifi && <Button label="Ask to join" flex={1} onPress={joinWithCode} />}
    >
      <TransportControl value={transport} onChange={changeTransport} />
      {problem && (
        <ProblemCard
          problem={problem}
          transport={transport}
          onRetry={scan.problem ? scan.restartScan : undefined}
          onChangeTransport={changeTransport}
        />
      )}
      {isWifi && (
        <CodeField
          label="Join code"
          value={joinCode}
          length={JOIN_CODE_LENGTH}
          error={isCodeUnknown ? 'No game found with that code' : incompleteError}
          autoFocus={joinCode === ''}
          onChangeText={changeCode}
          onSubmitEditing={joinWithCode}
        />
      )}
      {!scan.problem && (
        <OwnNameField input={nameInput} onSubmit={isWifi ? joinWithCode : undefined} />
      )}
      {session && isFollowing(session) && (
        <Text variant="caption" color="textMuted">
          {`Joining another game leaves ${session.hostName}’s. It stays in your History.`}
        </Text>
      )}
      {isWifi && !problem && <JoinCodeHint />}
      {!isWifi && !scan.problem && <NearbyHostList scan={scan} onJoin={joinHost} />}
      {scan.problem && !isShort && (
        <EmptyState
          icon={Bluetooth}
          title="Nearby games show up here"
          message="Bluetooth finds a host in the same room, with no Wi-Fi and no code."
        />
      )}
    </Screen>
  );
}

function JoinCodeHint(): ReactNode {
  const isShort = useIsShortScreen();
  const message = 'It’s under Play together in their game’s menu. Be on the same network.';
  if (isShort) return <Text color="textMuted">{`Ask the host for the code. ${message}`}</Text>;
  return <EmptyState icon={Wifi} title="Ask the host for the code" message={message} />;
}
