import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { ScoreScreenFrame } from '../../components/frame/ScoreScreenFrame';
import { useGame } from '../../components/GameContext';
import { NumberEntrySheet } from '../../components/keypad/NumberEntrySheet';
import { RoundLogSheet } from '../../components/rounds/RoundLogSheet';
import { StandingsWithTable } from '../../components/rounds/StandingsWithTable';
import { TargetStandings } from '../../components/standings/TargetStandings';
import {
  createFarkleTurnChanges,
  getFarkleEntryThreshold,
  getFarkleProgress,
  getFarkleTarget,
  type TurnKey,
} from '../../scoring/games/farkle/turns';
import { validateEntryOrder } from '../../scoring/validation';
import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { useFeedback } from '../../ui/useFeedback';
import { ChipPad } from './ChipPad';
import { TurnCard } from './TurnCard';
import { TurnEditSheet } from './TurnEditSheet';
import { TurnNotice } from './TurnNotice';
import { describeChips, describeLastTurn, describeOutlook } from './turnTexts';
import { useCurrentTurn } from './useCurrentTurn';

/** A larger amount does not fit the button on a small phone. The turn card shows it. */
const MAX_BANK_LABEL_POINTS = 9950;

export function FarkleScoreScreen(): ReactNode {
  const { state, isReadOnly } = useGame();
  const { showError } = useFeedback();
  const progress = getFarkleProgress(state);
  const { turn, chips, points, unsavedTurn, addChip, removeChip, commitTurn } =
    useCurrentTurn(progress);
  const [isLogOpen, setIsLogOpen] = useState(false);
  // Each sheet keeps the turn that it opened for, even if another phone advances the game.
  const [editedTurn, setEditedTurn] = useState<TurnKey | null>(null);
  const [amountTurn, setAmountTurn] = useState<TurnKey | null>(null);

  const target = getFarkleTarget(state);
  const thresholdText = formatNumber(getFarkleEntryThreshold(state));
  const player = isReadOnly || progress.isFinalRoundComplete ? undefined : state.players[turn.seat];

  const bankLabel = points > 0 ? `Bank ${formatNumber(points)}` : 'Bank';

  const addCurrentChip = useLatestCallback((chip: number) => void addChip(turn, chip));
  const removeLastChip = useLatestCallback(removeChip);
  const openAmountSheet = useLatestCallback(() => setAmountTurn(turn));
  const editTurn = useLatestCallback((cell: TurnKey) => {
    const failure = validateEntryOrder(state, createFarkleTurnChanges(state, cell, 'farkle'));
    if (failure) showError(failure.message);
    else setEditedTurn(cell);
  });

  const footer = player && (
    <>
      <IconButton label="Turns" icon={Table2} variant="footer" onPress={() => setIsLogOpen(true)} />
      <Button
        // A new key cancels a press that began before another phone advanced the turn.
        key={`${turn.round}/${turn.seat}`}
        label="Farkle"
        variant="secondary"
        flex={2}
        onPress={() => commitTurn(turn, 'farkle')}
      />
      <Button
        label={points > MAX_BANK_LABEL_POINTS ? 'Bank' : bankLabel}
        accessibleLabel={bankLabel}
        flex={3}
        isDisabled={points === 0}
        onPress={() => commitTurn(turn, points)}
      />
    </>
  );

  return (
    <ScoreScreenFrame
      subtitle={`First to ${formatNumber(target)} · ${thresholdText} to get on`}
      isScrollable={false}
      isEntryOpen={editedTurn !== null || amountTurn !== null}
      footer={footer}
    >
      {!isReadOnly && (
        <TurnNotice progress={progress} unsavedTurn={unsavedTurn} commitTurn={commitTurn} />
      )}
      {player ? (
        <>
          <TargetStandings target={target} zeroTotalNote={`needs ${thresholdText}`} />
          <TurnCard
            name={player.displayName}
            color={player.color}
            points={points}
            caption={chips.length > 1 ? describeChips(chips) : describeLastTurn(state, progress)}
            outlook={describeOutlook(state, progress, points)}
            playerCount={state.players.length}
          />
          <ChipPad
            hasChips={points > 0}
            onAddChip={addCurrentChip}
            onPressOther={openAmountSheet}
            onRemoveChip={removeLastChip}
          />
        </>
      ) : (
        <StandingsWithTable target={target} onPressCell={editTurn} />
      )}
      {isLogOpen && (
        <RoundLogSheet title="Turns" onPressCell={editTurn} onClose={() => setIsLogOpen(false)} />
      )}
      {editedTurn && <TurnEditSheet turn={editedTurn} onClose={() => setEditedTurn(null)} />}
      {amountTurn && (
        <NumberEntrySheet
          title="Other amount"
          caption={`Adds to ${state.players[amountTurn.seat]?.displayName}’s turn`}
          initialValue={null}
          submitLabel="Add"
          onSubmit={(amount) => addChip(amountTurn, amount) && setAmountTurn(null)}
          onClose={() => setAmountTurn(null)}
        />
      )}
    </ScoreScreenFrame>
  );
}
