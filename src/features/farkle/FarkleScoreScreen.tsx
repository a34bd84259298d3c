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
import { formatNumber } from '../../ui/format';
import { useFeedback } from '../../ui/useFeedback';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { ChipPad } from './ChipPad';
import { TurnButtons } from './TurnButtons';
import { TurnCard } from './TurnCard';
import { TurnEditSheet } from './TurnEditSheet';
import { TurnNotice } from './TurnNotice';
import { describeChips, describeLastTurn, describeProjection } from './turnTexts';
import { useCurrentTurn } from './useCurrentTurn';

export function FarkleScoreScreen(): ReactNode {
  const { state, isReadOnly } = useGame();
  const { showError } = useFeedback();
  const isNarrow = useIsNarrowScreen();
  const progress = getFarkleProgress(state);
  const { turn, chips, points, unsavedTurn, addChip, removeChip, commitTurn } =
    useCurrentTurn(progress);
  const [isLogOpen, setIsLogOpen] = useState(false);
  // Each sheet keeps the turn that it opened for, even if another phone advances the game.
  const [editedTurn, setEditedTurn] = useState<TurnKey | null>(null);
  const [amountTurn, setAmountTurn] = useState<TurnKey | null>(null);

  const target = getFarkleTarget(state);
  const targetText = `First to ${formatNumber(target)}`;
  const thresholdText = formatNumber(getFarkleEntryThreshold(state));
  const player = isReadOnly || progress.isFinalRoundComplete ? undefined : state.players[turn.seat];

  const addCurrentChip = useLatestCallback((chip: number) => void addChip(turn, chip));
  const removeLastChip = useLatestCallback(removeChip);
  const openAmountSheet = useLatestCallback(() => setAmountTurn(turn));
  const editTurn = useLatestCallback((cell: TurnKey) => {
    const failure = validateEntryOrder(state, createFarkleTurnChanges(state, cell, 'farkle'));
    if (failure) showError(failure.message);
    else setEditedTurn(cell);
  });

  return (
    <ScoreScreenFrame
      subtitle={isNarrow ? targetText : `${targetText} · ${thresholdText} to get on`}
      isScrollable={false}
      isEntryOpen={editedTurn !== null || amountTurn !== null}
      footer={
        player && (
          <TurnButtons
            turn={turn}
            points={points}
            commitTurn={commitTurn}
            onOpenLog={() => setIsLogOpen(true)}
          />
        )
      }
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
            projection={describeProjection(state, progress, points)}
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
