import type { ReactNode } from 'react';

import { useCommitChanges, useGame } from '../../components/GameContext';
import { NumberEntrySheet } from '../../components/keypad/NumberEntrySheet';
import {
  createFarkleTurnChanges,
  getFarkleProgress,
  isSameTurn,
  type TurnKey,
} from '../../scoring/games/farkle/turns';
import { findRoundEntry } from '../../scoring/rounds';
import { createRowDeletion } from '../../scoring/rowChanges';
import { Button } from '../../ui/Button';

/** Corrects any turn, or deletes the last one. */
export function TurnEditSheet({ turn, onClose }: { turn: TurnKey; onClose(): void }): ReactNode {
  const { state } = useGame();
  const commitChanges = useCommitChanges();
  const stored = findRoundEntry(state, turn.seat, turn.round);
  const lastTurn = getFarkleProgress(state).turns.at(-1);

  function saveTurn(points: number): void {
    const changes = createFarkleTurnChanges(state, turn, points === 0 ? 'farkle' : points);
    if (points === stored?.points || commitChanges(changes)) onClose();
  }

  function deleteTurn(): void {
    if (stored && commitChanges([createRowDeletion('roundEntries', stored)])) onClose();
  }

  return (
    <NumberEntrySheet
      title={`Round ${turn.round}`}
      caption={`${state.players[turn.seat]?.displayName}’s turn · 0 is a Farkle`}
      initialValue={stored?.points ?? null}
      headerAction={
        lastTurn &&
        isSameTurn(lastTurn, turn) && (
          <Button label="Delete" variant="plainDanger" size="small" onPress={deleteTurn} />
        )
      }
      onSubmit={saveTurn}
      onClose={onClose}
    />
  );
}
