import { useDeferredValue, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { ScoreScreenFrame } from '../../components/frame/ScoreScreenFrame';
import { useCommitChanges, useGame } from '../../components/GameContext';
import { PlayerSheetLayout } from '../../components/scoreSheets/PlayerSheetLayout';
import { useSelectedSeat } from '../../components/scoreSheets/useSelectedSeat';
import {
  createQwixxMarkChanges,
  createQwixxPenaltyChanges,
  createQwixxToggleChanges,
  getQwixxRow,
  getQwixxSheet,
} from '../../scoring/games/qwixx/sheet';
import type { QwixxColor } from '../../scoring/types';
import { ColorRow } from './ColorRow';
import { ConfirmMarkDialog, type PendingMark } from './ConfirmMarkDialog';
import { describeLocks } from './describeLocks';
import { PenaltyCounter } from './PenaltyCounter';

export function QwixxScoreScreen(): ReactNode {
  const { state, isReadOnly } = useGame();
  const commitChanges = useCommitChanges();
  const { seat, selectSeat, selectChangedSeat } = useSelectedSeat(0);
  const [pendingMark, setPendingMark] = useState<PendingMark | null>(null);
  // Selecting a player can change all 48 cells, so they render after the tabs.
  const sheet = getQwixxSheet(state, useDeferredValue(seat));

  const toggleNumber = useLatestCallback((row: QwixxColor, number: number) => {
    const position = { seat, row, number };
    const { cells } = getQwixxRow(state, seat, row);
    const status = cells.find((cell) => cell.number === number)?.status;
    if (status === 'skipped' || status === 'closed') setPendingMark({ position, reason: status });
    else commitChanges(createQwixxToggleChanges(state, position));
  });

  const commitPenaltyCount = useLatestCallback((count: number) => {
    commitChanges(createQwixxPenaltyChanges(state, seat, count));
  });

  // Not a toggle: another phone can mark the number while the dialog is open.
  function confirmMark({ position }: PendingMark): void {
    if (commitChanges(createQwixxMarkChanges(state, position))) setPendingMark(null);
  }

  return (
    <ScoreScreenFrame
      subtitle={describeLocks(state)}
      isScrollable={false}
      isEntryOpen={pendingMark !== null}
      onReverted={selectChangedSeat}
    >
      <PlayerSheetLayout selectedSeat={seat} onSelectSeat={selectSeat}>
        {sheet.rows.map((row) => (
          <ColorRow key={row.color} {...row} onPressNumber={isReadOnly ? null : toggleNumber} />
        ))}
        <PenaltyCounter
          count={sheet.penaltyCount}
          points={sheet.penaltyPoints}
          onChange={isReadOnly ? null : commitPenaltyCount}
        />
      </PlayerSheetLayout>
      {pendingMark && !isReadOnly && (
        <ConfirmMarkDialog
          mark={pendingMark}
          playerName={state.players[pendingMark.position.seat]?.displayName ?? ''}
          onConfirm={() => confirmMark(pendingMark)}
          onCancel={() => setPendingMark(null)}
        />
      )}
    </ScoreScreenFrame>
  );
}
