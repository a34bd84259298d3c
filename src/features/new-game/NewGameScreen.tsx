import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';

import { GameBadge } from '../../components/art/GameArt';
import { GAME_CATALOG } from '../../components/gameCatalog';
import {
  PlayerChooser,
  toParticipant,
  useNewPlayerInput,
} from '../../components/players/PlayerChooser';
import { useOpenScoreScreen } from '../../components/useOpenScoreScreen';
import type { ScreenProps } from '../../navigation/routes';
import { getMinimumPlayerCount, MAX_PLAYER_COUNT } from '../../scoring/gameSetup';
import type { GameType, Player } from '../../scoring/types';
import type { Participant } from '../../store/gameTransitions';
import { useStores } from '../../store/StoresContext';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Card, Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { useFeedback } from '../../ui/useFeedback';
import { getGameFeature } from '../game/getGameFeature';
import { PickStarterButton } from '../starter-picker/PickStarterButton';
import { loadPreviousGame } from './loadPreviousGame';
import { ParticipantList } from './ParticipantList';

export function NewGameScreen({ route }: ScreenProps<'NewGame'>): ReactNode {
  const { gameType } = route.params;
  return (
    <ThemeProvider accent={GAME_CATALOG[gameType].accent}>
      <NewGameForm gameType={gameType} />
    </ThemeProvider>
  );
}

function NewGameForm({ gameType }: { gameType: GameType }): ReactNode {
  const stores = useStores();
  const { checkResult, showError } = useFeedback();
  const openScoreScreen = useOpenScoreScreen();
  const newPlayerInput = useNewPlayerInput();
  const [newGame, setNewGame] = useState(() => loadPreviousGame(stores, gameType));
  const { participants, ...draft } = newGame;
  const { SetupFields } = getGameFeature(gameType);
  const minimumCount = getMinimumPlayerCount(gameType);

  function setParticipants(nextParticipants: Participant[]): void {
    setNewGame((current) => ({ ...current, participants: nextParticipants }));
  }

  /** Returns the new list, or null if the game is full. */
  function addPlayer(player: Player): Participant[] | null {
    if (participants.length >= MAX_PLAYER_COUNT) {
      showError(
        `A game can have up to ${MAX_PLAYER_COUNT} players. Remove one to add ${player.name}.`,
      );
      return null;
    }
    const nextParticipants = [...participants, toParticipant(player)];
    setParticipants(nextParticipants);
    return nextParticipants;
  }

  /** A name that was typed but not yet added joins the game too. */
  function includeTypedPlayer(): Participant[] | null {
    if (newPlayerInput.name.trim() === '') return participants;
    const player = newPlayerInput.createPlayer();
    return player && addPlayer(player);
  }

  function startGame(): void {
    const finalParticipants = includeTypedPlayer();
    if (!finalParticipants) return;
    const result = stores.games.createGame({ ...draft, participants: finalParticipants });
    if (checkResult(result)) openScoreScreen(result.value);
  }

  return (
    <Screen
      header={
        <Header title={GAME_CATALOG[gameType].name} subtitle="New game">
          <GameBadge gameType={gameType} size={MIN_TOUCH_SIZE} />
        </Header>
      }
      footer={<Button label="Start" icon={Play} flex={1} onPress={startGame} />}
    >
      {SetupFields && (
        <Card>
          <SetupFields
            draft={draft}
            onChange={(nextDraft) =>
              setNewGame((current) => ({ ...nextDraft, participants: current.participants }))
            }
          />
        </Card>
      )}
      <Card>
        <Row>
          <Column fill>
            <SectionLabel>Players, in order</SectionLabel>
          </Column>
          <Text variant="caption" color="textMuted">
            {`${participants.length} of ${MAX_PLAYER_COUNT}`}
          </Text>
        </Row>
        {participants.length === 0 ? (
          <Text color="textMuted">{`Who’s playing? Add ${minimumCount} to ${MAX_PLAYER_COUNT} players.`}</Text>
        ) : (
          <ParticipantList participants={participants} onChange={setParticipants} />
        )}
        <PlayerChooser
          excludedPlayerIds={participants.map(({ playerId }) => playerId)}
          input={newPlayerInput}
          onChoose={addPlayer}
        />
        {participants.length > 1 && (
          <PickStarterButton participants={participants} onReorder={setParticipants} />
        )}
      </Card>
    </Screen>
  );
}
