import { useState } from 'react';

import { useCommitChanges, useGame } from '../../components/GameContext';
import {
  createFarkleTurnChanges,
  validateBankedPoints,
  type FarkleProgress,
  type TurnKey,
} from '../../scoring/games/farkle/turns';
import { sumValues } from '../../scoring/numbers';
import { findRoundEntry } from '../../scoring/rounds';
import { useFeedback } from '../../ui/useFeedback';
import { useTurnChips } from './useTurnChips';

export interface CurrentTurn {
  turn: TurnKey;
  chips: number[];
  points: number;
  /** Chips that were being counted here when another phone saved their turn differently. */
  unsavedTurn: { turn: TurnKey; points: number } | null;
  /** Returns whether the chip is valid and stored. */
  addChip(turn: TurnKey, points: number): boolean;
  removeChip(): void;
  commitTurn(turn: TurnKey, outcome: number | 'farkle'): void;
}

export function useCurrentTurn({ nextSeat, nextRound }: FarkleProgress): CurrentTurn {
  const { state } = useGame();
  const commitChanges = useCommitChanges();
  const { playHaptic, showError } = useFeedback();
  const { getChips, saveChips } = useTurnChips();
  const [countedTurn, setCountedTurn] = useState<TurnKey | null>(null);
  const currentTurn = { seat: nextSeat, round: nextRound };
  const chips = getChips(currentTurn);

  function updateChips(turn: TurnKey, nextChips: number[]): boolean {
    if (!saveChips(turn, nextChips)) return false;
    playHaptic('selection');
    setCountedTurn(turn);
    return true;
  }

  function findUnsavedTurn(): CurrentTurn['unsavedTurn'] {
    if (!countedTurn) return null;
    const stored = findRoundEntry(state, countedTurn.seat, countedTurn.round);
    const points = sumValues(getChips(countedTurn));
    return stored && points > 0 && points !== stored.points ? { turn: countedTurn, points } : null;
  }

  return {
    turn: currentTurn,
    chips,
    points: sumValues(chips),
    unsavedTurn: findUnsavedTurn(),
    addChip(turn, points) {
      const failure = validateBankedPoints(points);
      if (failure) showError(failure.message);
      return !failure && updateChips(turn, [...getChips(turn), points]);
    },
    removeChip: () => updateChips(currentTurn, chips.slice(0, -1)),
    commitTurn(turn, outcome) {
      if (commitChanges(createFarkleTurnChanges(state, turn, outcome))) setCountedTurn(null);
    },
  };
}
