import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { findRoundEntry, getOpenRound, isRoundInProgress } from '../../scoring/rounds';
import { areRowsEqual, createRowDeletion, createRowUpsert } from '../../scoring/rowChanges';
import type { GameState, RoundEntry, RowChange } from '../../scoring/types';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { formatNumber, NO_VALUE } from '../../ui/format';
import { SwitchRow } from '../../ui/SwitchRow';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { PointsPad } from '../cards/PointsPad';
import { usePointsInput, type CardKind } from '../cards/usePointsInput';
import { pickInitialSeat } from '../findOwnSeat';
import { useCommitChanges, useGame } from '../GameContext';
import { ExpressionDisplay } from '../keypad/ExpressionDisplay';
import { PlayerTabs } from '../players/PlayerTabs';

export interface RoundCell {
  round: number;
  seat: number;
}

function getEmptySeats(state: GameState, round: number): number[] {
  return state.players
    .map(({ seat }) => seat)
    .filter((seat) => !findRoundEntry(state, seat, round));
}

/** Returns the cell that "Add round" opens on. */
export function getFirstOpenCell(state: GameState): RoundCell {
  const round = getOpenRound(state);
  return { round, seat: pickInitialSeat(state, getEmptySeats(state, round)) };
}

/** A null `entry` clears the cell. */
function createCellChanges(
  state: GameState,
  cell: RoundCell,
  entry: RoundEntry | null,
): RowChange[] {
  const stored = findRoundEntry(state, cell.seat, cell.round);
  if (entry === null) return stored ? [createRowDeletion('roundEntries', stored)] : [];
  if (areRowsEqual('roundEntries', stored, entry)) return [];
  return [createRowUpsert(state, 'roundEntries', entry)];
}

/** A completed phase without points means that the player went out, which scores 0. */
function createEntry(
  cell: RoundCell,
  points: number | null,
  meta: RoundEntry['meta'],
): RoundEntry | null {
  return points === null && !meta.phaseDone ? null : { ...cell, points: points ?? 0, meta };
}

function formatEntry(entry: RoundEntry | null): string {
  if (!entry) return NO_VALUE;
  return `${formatNumber(entry.points)}${entry.meta.phaseDone ? ' ✓' : ''}`;
}

interface RoundEntrySheetProps {
  initialCell: RoundCell;
  /** Offers counting these cards instead of typing. */
  cardKinds?: CardKind[];
  /** Adds the "Phase completed" switch, and returns its description for `cell`. */
  describePhase?(cell: RoundCell): string;
  onClose(): void;
}

/** Enters a round in one pass. Each step commits one cell, so closing the sheet loses none. */
export function RoundEntrySheet({
  initialCell,
  cardKinds,
  describePhase,
  onClose,
}: RoundEntrySheetProps): ReactNode {
  const { state, result } = useGame();
  const commitChanges = useCommitChanges();
  const [cell, setCell] = useState(initialCell);
  const { round, seat } = cell;
  const stored = findRoundEntry(state, seat, round);
  const input = usePointsInput(stored?.points ?? null, 'keypad');
  const [editedMeta, setEditedMeta] = useState<RoundEntry['meta'] | null>(null);
  const [isCorrection] = useState(stored !== null);
  const [wasRoundInProgress] = useState(isRoundInProgress(state) && round === getOpenRound(state));
  const { requestClose, discardDialog } = useDiscardConfirmation(input.cards.length > 0, onClose);

  const entry = createEntry(cell, input.value, editedMeta ?? stored?.meta ?? {});
  const isEdited = input.isEdited || editedMeta !== null;
  const nextSeat = isCorrection
    ? undefined
    : getEmptySeats(state, round).find((other) => other > seat);
  const nextName = nextSeat === undefined ? null : state.players[nextSeat]?.displayName;
  const total = result.standings[seat]?.total ?? 0;
  const newTotal = total - (stored?.points ?? 0) + (entry?.points ?? 0);
  const totalChange = input.isEdited ? ` → ${formatNumber(newTotal)}` : '';

  /** Commits the input and then moves to `nextCell`, or closes if that is null. */
  function commitInput(nextCell: RoundCell | null): void {
    if (isEdited && !commitChanges(createCellChanges(state, cell, entry))) return;
    if (!nextCell) return onClose();
    setCell(nextCell);
    setEditedMeta(null);
    input.resetInput();
  }

  function clearCell(): void {
    if (commitChanges(createCellChanges(state, cell, null))) onClose();
  }

  function renderHeaderAction(): ReactNode {
    if (stored) {
      return <Button label="Delete" variant="plainDanger" size="small" onPress={clearCell} />;
    }
    if (!wasRoundInProgress || round !== initialCell.round) return null;
    const startNewRound = (): void => commitInput({ round: round + 1, seat: 0 });
    return <Button label="New round" variant="secondary" size="small" onPress={startNewRound} />;
  }

  const tabs = state.players.map((player) => ({
    seat: player.seat,
    name: player.displayName,
    color: player.color,
    valueText: formatEntry(
      player.seat === seat ? entry : findRoundEntry(state, player.seat, round),
    ),
  }));

  return (
    <>
      <BottomSheet
        title={`Round ${round}`}
        headerAction={renderHeaderAction()}
        onClose={requestClose}
        footer={
          <PointsPad input={input} cardKinds={cardKinds}>
            <Button
              label={nextName ? `${entry ? 'Next:' : 'Skip to'} ${nextName}` : 'Done'}
              trailingIcon={nextName ? ArrowRight : Check}
              onPress={() => commitInput(nextSeat === undefined ? null : { round, seat: nextSeat })}
            />
          </PointsPad>
        }
      >
        <PlayerTabs
          tabs={tabs}
          selectedSeat={seat}
          isOnSurface
          onSelect={(selectedSeat) => commitInput({ round, seat: selectedSeat })}
        />
        <ExpressionDisplay
          expression={entry && input.expression === '' ? '0' : input.expression}
          caption={`${state.players[seat]?.displayName}: ${formatNumber(total)}${totalChange}`}
        />
        {describePhase && (
          <SwitchRow
            label="Phase completed"
            description={describePhase(cell)}
            isOn={entry?.meta.phaseDone === true}
            onChange={(phaseDone) => setEditedMeta(phaseDone ? { phaseDone } : {})}
          />
        )}
      </BottomSheet>
      {discardDialog}
    </>
  );
}
