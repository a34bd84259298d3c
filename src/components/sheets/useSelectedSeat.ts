import { useState } from 'react';

import type { RowChange } from '../../scoring/types';
import { useGame } from '../GameContext';

interface SeatSelection {
  seat: number;
  selectSeat(seat: number): void;
  /** Selects the player whose row `changes` affect. */
  selectChangedSeat(changes: RowChange[]): void;
}

/**
 * The player whose sheet is shown. It is never derived from the rows, so a change from another
 * phone cannot redirect a tap to another player. A game that has ended opens on its leader.
 */
export function useSelectedSeat(initialSeat: number): SeatSelection {
  const { state, rankedPlayers } = useGame();
  const leaderSeat = rankedPlayers[0]?.seat ?? initialSeat;
  const [seat, selectSeat] = useState(state.game.status === 'active' ? initialSeat : leaderSeat);

  function selectChangedSeat([change]: RowChange[]): void {
    const row = change?.after ?? change?.before;
    if (row && 'seat' in row) selectSeat(row.seat);
  }

  return { seat, selectSeat, selectChangedSeat };
}
