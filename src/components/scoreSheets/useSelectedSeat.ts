import { useState } from 'react';

import type { RowChange } from '../../scoring/types';
import { findOwnSeat } from '../findOwnSeat';
import { useGame } from '../GameContext';

interface SeatSelection {
  seat: number;
  /** The seat that this phone's user has claimed in a joined game. */
  ownSeat: number | undefined;
  selectSeat(seat: number): void;
  /** Selects the player whose row `changes` affect. */
  selectChangedSeat(changes: RowChange[]): void;
}

/**
 * The player whose sheet is shown. It is never derived from the rows, so a change from another
 * phone cannot redirect a tap to another player.
 * A joined game opens on the user's own seat, and a game that has ended on its leader.
 */
export function useSelectedSeat(initialSeat: number): SeatSelection {
  const { state, rankedPlayers } = useGame();
  const leaderSeat = rankedPlayers[0]?.seat ?? initialSeat;
  const ownSeat = findOwnSeat(state);
  const [defaultSeat] = useState(state.game.status === 'active' ? initialSeat : leaderSeat);
  const [selectedSeat, selectSeat] = useState<number | null>(null);

  function selectChangedSeat([change]: RowChange[]): void {
    const row = change?.after ?? change?.before;
    if (row && 'seat' in row) selectSeat(row.seat);
  }

  return { seat: selectedSeat ?? ownSeat ?? defaultSeat, ownSeat, selectSeat, selectChangedSeat };
}
