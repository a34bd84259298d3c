import { useState, type ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { NumberEntrySheet } from '../../components/keypad/NumberEntrySheet';
import {
  PlayerChooser,
  toParticipant,
  useNewPlayerInput,
} from '../../components/players/PlayerChooser';
import { getOpenRound } from '../../scoring/rounds';
import type { Player } from '../../scoring/types';
import { useStores } from '../../store/StoresContext';
import { BottomSheet } from '../../ui/BottomSheet';
import { formatNumber } from '../../ui/format';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useFeedback } from '../../ui/useFeedback';

/** Chooses a player and then, once a round has been played, their starting score. */
export function LatePlayerSheet({ onClose }: { onClose(): void }): ReactNode {
  const { state, rankedPlayers } = useGame();
  const { games } = useStores();
  const { checkResult } = useFeedback();
  const input = useNewPlayerInput();
  const { requestClose, discardDialog } = useDiscardConfirmation(input.name !== '', onClose);
  const [chosenPlayer, setChosenPlayer] = useState<Player | null>(null);
  const lastRankedTotal = rankedPlayers.at(-1)?.total ?? 0;

  function addPlayer(player: Player, startingScore: number): void {
    const result = games.addGamePlayer(state.game.id, toParticipant(player), startingScore);
    if (checkResult(result)) onClose();
  }

  if (chosenPlayer) {
    return (
      <NumberEntrySheet
        title={`${chosenPlayer.name}’s starting score`}
        caption={`Last place has ${formatNumber(lastRankedTotal)}`}
        initialValue={lastRankedTotal}
        submitLabel="Add to game"
        onSubmit={(startingScore) => addPlayer(chosenPlayer, startingScore)}
        onClose={onClose}
      />
    );
  }
  return (
    <>
      <BottomSheet title="Add a player" onClose={requestClose}>
        <PlayerChooser
          excludedPlayerIds={state.players.map(({ playerId }) => playerId)}
          input={input}
          onChoose={(player) =>
            getOpenRound(state) > 1 ? setChosenPlayer(player) : addPlayer(player, 0)
          }
        />
      </BottomSheet>
      {discardDialog}
    </>
  );
}
