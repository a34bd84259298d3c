import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { findRoundEntry, getOpenRound, isRoundInProgress } from '../../scoring/rounds';
import { createRowDeletion, createRowUpsert } from '../../scoring/rowChanges';
import type { GameState, RowChange } from '../../scoring/types';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { formatNumber, NO_VALUE } from '../../ui/format';
import { useCommitChanges, useGame } from '../GameContext';
import { ExpressionDisplay } from '../keypad/ExpressionDisplay';
import { ScoreKeypad } from '../keypad/ScoreKeypad';
import { useKeypadInput } from '../keypad/useKeypadInput';
import { PlayerTabs } from '../players/PlayerTabs';

export interface RoundCell {
  round: number;
  seat: number;
}

function findEmptySeat(state: GameState, round: number, firstSeat: number): number | undefined {
  return state.players.slice(firstSeat).find(({ seat }) => !findRoundEntry(state, seat, round))
    ?.seat;
}

/** Returns the cell that "Add round" opens on. */
export function getFirstOpenCell(state: GameState): RoundCell {
  const round = getOpenRound(state);
  return { round, seat: findEmptySeat(state, round, 0) ?? 0 };
}

/** A null `points` clears the cell. */
function createCellChanges(state: GameState, cell: RoundCell, points: number | null): RowChange[] {
  const stored = findRoundEntry(state, cell.seat, cell.round);
  if (points === null) return stored ? [createRowDeletion('roundEntries', stored)] : [];
  if (points === stored?.points) return [];
  return [createRowUpsert(state, 'roundEntries', { ...cell, points, meta: stored?.meta ?? {} })];
}

interface RoundEntrySheetProps {
  initialCell: RoundCell;
  onClose(): void;
}

/** Enters a round in one pass. Each step commits one cell, so closing the sheet loses none. */
export function RoundEntrySheet({ initialCell, onClose }: RoundEntrySheetProps): ReactNode {
  const { state, result } = useGame();
  const commitChanges = useCommitChanges();
  const [cell, setCell] = useState(initialCell);
  const { round, seat } = cell;
  const storedPoints = findRoundEntry(state, seat, round)?.points ?? null;
  const { expression, value, isEdited, pressKey, resetInput } = useKeypadInput(storedPoints);
  const [isCorrection] = useState(storedPoints !== null);
  const [wasRoundInProgress] = useState(isRoundInProgress(state) && round === getOpenRound(state));

  const nextSeat = isCorrection ? undefined : findEmptySeat(state, round, seat + 1);
  const nextName = nextSeat === undefined ? null : state.players[nextSeat]?.displayName;
  const total = result.standings[seat]?.total ?? 0;
  const newTotal = total - (storedPoints ?? 0) + (value ?? 0);
  const totalChange = isEdited ? ` → ${formatNumber(newTotal)}` : '';

  /** Commits the input and then moves to `nextCell`, or closes if that is null. */
  function commitInput(nextCell: RoundCell | null): void {
    if (isEdited && !commitChanges(createCellChanges(state, cell, value))) return;
    if (!nextCell) return onClose();
    setCell(nextCell);
    resetInput();
  }

  function clearCell(): void {
    if (commitChanges(createCellChanges(state, cell, null))) onClose();
  }

  function renderHeaderAction(): ReactNode {
    if (storedPoints !== null) {
      return <Button label="Delete" variant="plainDanger" size="small" onPress={clearCell} />;
    }
    if (!wasRoundInProgress || round !== initialCell.round) return null;
    const startNewRound = (): void => commitInput({ round: round + 1, seat: 0 });
    return <Button label="New round" variant="secondary" size="small" onPress={startNewRound} />;
  }

  const tabs = state.players.map((player) => {
    const points = player.seat === seat ? value : findRoundEntry(state, player.seat, round)?.points;
    return {
      seat: player.seat,
      name: player.displayName,
      color: player.color,
      valueText: typeof points === 'number' ? formatNumber(points) : NO_VALUE,
    };
  });

  return (
    <BottomSheet
      title={`Round ${round}`}
      headerAction={renderHeaderAction()}
      onClose={onClose}
      footer={
        <ScoreKeypad onKeyPress={pressKey}>
          <Button
            label={nextName ? `${value === null ? 'Skip to' : 'Next:'} ${nextName}` : 'Done'}
            trailingIcon={nextName ? ArrowRight : Check}
            onPress={() => commitInput(nextSeat === undefined ? null : { round, seat: nextSeat })}
          />
        </ScoreKeypad>
      }
    >
      <PlayerTabs
        tabs={tabs}
        selectedSeat={seat}
        isOnSurface
        onSelect={(selectedSeat) => commitInput({ round, seat: selectedSeat })}
      />
      <ExpressionDisplay
        expression={expression}
        caption={`${state.players[seat]?.displayName}: ${formatNumber(total)}${totalChange}`}
      />
    </BottomSheet>
  );
}
