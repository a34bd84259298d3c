import Check from 'lucide-react-native/icons/check';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';

import { PointsPad } from '../../components/cards/PointsPad';
import { usePointsInput } from '../../components/cards/usePointsInput';
import { useCommitChanges, useGame } from '../../components/GameContext';
import { ExpressionDisplay } from '../../components/keypad/ExpressionDisplay';
import { PlayerTabs } from '../../components/players/PlayerTabs';
import { createUnoRoundChanges, findUnoRoundEntry } from '../../scoring/games/uno/roundWinner';
import { getOpenRound } from '../../scoring/rounds';
import { areRowsEqual, createRowDeletion } from '../../scoring/rowChanges';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { UNO_CARD_KINDS } from './unoCardKinds';

export interface UnoRoundSelection {
  round: number;
  /** The winner to preselect if `round` has none. */
  seat: number | null;
}

interface UnoRoundSheetProps {
  selection: UnoRoundSelection;
  onClose(): void;
}

/** Enters or corrects one round: its winner and the points in the other hands. */
export function UnoRoundSheet({ selection, onClose }: UnoRoundSheetProps): ReactNode {
  const { state, result } = useGame();
  const commitChanges = useCommitChanges();
  const [round, setRound] = useState(selection.round);
  const stored = findUnoRoundEntry(state, round);
  // The input starts from this copy, so that another phone's entry cannot change it.
  const [initialEntry] = useState(stored);
  const [winnerSeat, setWinnerSeat] = useState(initialEntry?.seat ?? selection.seat);
  const input = usePointsInput(initialEntry?.points ?? null, initialEntry ? 'keypad' : 'cards');
  const { requestClose, discardDialog } = useDiscardConfirmation(input.isEdited, onClose);
  const points = input.value;
  const hasConflict = stored !== null && !areRowsEqual('roundEntries', stored, initialEntry);

  function saveRound(): void {
    if (winnerSeat === null || points === null) return;
    const entry = { seat: winnerSeat, round, points };
    const isUnchanged = stored?.seat === winnerSeat && stored.points === points;
    if (isUnchanged || commitChanges(createUnoRoundChanges(state, entry))) onClose();
  }

  function deleteRound(): void {
    if (stored && commitChanges([createRowDeletion('roundEntries', stored)])) onClose();
  }

  /** Returns the total that `seat` would have if the input were saved. */
  function getNewTotal(seat: number): number {
    const replacedPoints = seat === stored?.seat ? stored.points : 0;
    const addedPoints = seat === winnerSeat ? (points ?? 0) : 0;
    return (result.standings[seat]?.total ?? 0) - replacedPoints + addedPoints;
  }

  function getCaption(): string {
    if (winnerSeat === null) return 'Who went out? Pick them above';
    if (points !== null) return `points for ${state.players[winnerSeat]?.displayName}`;
    return input.mode === 'cards'
      ? 'Tap each card in the other hands'
      : 'Type the points in the other hands';
  }

  return (
    <>
      <BottomSheet
        title={`Round ${round}`}
        headerAction={
          initialEntry &&
          stored && (
            <Button label="Delete" variant="plainDanger" size="small" onPress={deleteRound} />
          )
        }
        onClose={requestClose}
        footer={
          <PointsPad input={input} cardKinds={UNO_CARD_KINDS}>
            <Button
              label={hasConflict ? 'Replace' : 'Save'}
              trailingIcon={Check}
              isDisabled={winnerSeat === null || points === null}
              onPress={saveRound}
            />
          </PointsPad>
        }
      >
        {hasConflict && (
          <Banner
            icon={Radio}
            tone="warning"
            message={`Another phone gave this round to ${state.players[stored.seat]?.displayName}, with ${formatNumber(stored.points)}.`}
            action={
              initialEntry
                ? undefined
                : { label: 'New round', onPress: () => setRound(getOpenRound(state)) }
            }
          />
        )}
        <PlayerTabs
          tabs={state.players.map(({ seat, displayName, color }) => ({
            seat,
            name: displayName,
            color,
            valueText: formatNumber(getNewTotal(seat)),
          }))}
          selectedSeat={winnerSeat}
          isOnSurface
          onSelect={setWinnerSeat}
        />
        <ExpressionDisplay expression={input.expression} caption={getCaption()} />
      </BottomSheet>
      {discardDialog}
    </>
  );
}
