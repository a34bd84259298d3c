import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { ProblemCard } from '../../components/sync/ProblemCard';
import { TRANSPORTS } from '../../components/sync/transportOptions';
import type { ScreenProps } from '../../navigation/routes';
import { useHostStatus, useSync } from '../../sync/SyncContext';
import type { TransportKind } from '../../sync/transport/types';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useFeedback } from '../../ui/useFeedback';
import { GameLoader } from '../game/GameLoader';
import { HostedSessionView } from './HostedSessionView';
import { OwnNameField } from './OwnNameField';
import { TransportControl } from './TransportControl';
import { useOwnName } from './useOwnName';

const TRANSPORT_HINTS = {
  wifi: 'Friends on the same Wi-Fi type a code, then see and enter scores live.',
  bluetooth: 'Friends nearby pick your name, then see and enter scores live. No Wi-Fi needed.',
};

export function HostScreen({ route }: ScreenProps<'Host'>): ReactNode {
  return (
    <GameLoader gameId={route.params.gameId} isReadOnly={false}>
      <HostGame />
    </GameLoader>
  );
}

function HostGame(): ReactNode {
  const { game, players } = useGame().state;
  const navigation = useNavigation();
  const { host } = useSync();
  const { session, isStarting } = useHostStatus();
  const { checkResult } = useFeedback();
  const nameInput = useOwnName(players[0]?.displayName);
  const [transport, setTransport] = useState<TransportKind>('wifi');
  const [problem, setProblem] = useState<string | null>(null);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const header = <Header title="Play together" subtitle={`${game.title} · no internet needed`} />;

  function selectTransport(nextTransport: TransportKind): void {
    setTransport(nextTransport);
    setProblem(null);
  }

  async function startHosting(nextTransport: TransportKind): Promise<void> {
    selectTransport(nextTransport);
    const hostName = nameInput.submitName();
    if (hostName === null) return;
    const result = await host.startHosting({ gameId: game.id, transport: nextTransport, hostName });
    if (!result.ok) setProblem(result.failure.code);
  }

  function restartHosting(nextTransport: TransportKind): void {
    if (checkResult(host.stopHosting())) void startHosting(nextTransport);
  }

  function stopHosting(): void {
    if (checkResult(host.stopHosting())) navigation.goBack();
  }

  if (session) {
    const requestStop = session.guests.length > 0 ? () => setIsConfirmingStop(true) : stopHosting;
    const footer = (
      <>
        <Button label="Stop" variant="secondary" flex={1} onPress={requestStop} />
        <Button label="Back to scores" flex={2} onPress={() => navigation.goBack()} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <HostedSessionView session={session} hostName={nameInput.name} onRestart={restartHosting} />
        {isConfirmingStop && (
          <Dialog
            title="Stop hosting?"
            message="The game carries on here. Your guests keep the scores so far, but get no more."
            actions={[{ label: 'Stop hosting', variant: 'danger', onPress: stopHosting }]}
            onCancel={() => setIsConfirmingStop(false)}
          />
        )}
      </Screen>
    );
  }

  const startButton = (
    <Button
      label={isStarting ? 'Starting…' : problem ? 'Try again' : 'Start hosting'}
      icon={Radio}
      flex={1}
      isDisabled={isStarting}
      onPress={() => void startHosting(transport)}
    />
  );
  return (
    <Screen header={header} footer={startButton}>
      <TransportControl value={transport} onChange={selectTransport} />
      {problem && (
        <ProblemCard
          problem={problem}
          transport={transport}
          onChangeTransport={(nextTransport) => void startHosting(nextTransport)}
        />
      )}
      <OwnNameField input={nameInput} onSubmit={() => void startHosting(transport)} />
      {!problem && (
        <EmptyState
          icon={TRANSPORTS[transport].icon}
          title="One game, every phone"
          message={TRANSPORT_HINTS[transport]}
        />
      )}
    </Screen>
  );
}
