import type { GameState } from '../scoring/types';
import { findSeatLink } from '../sync/guest/seatLinks';

/** Returns the seat that this phone's user has claimed in a joined game. */
export function findOwnSeat({ game, players }: GameState): number | undefined {
  return game.sessionId === null ? undefined : findSeatLink(players)?.seat;
}

/** Returns the user's own seat if `seats` includes it, and otherwise the first of `seats`, or 0. */
export function pickInitialSeat(state: GameState, seats: number[]): number {
  const ownSeat = findOwnSeat(state);
  return seats.find((seat) => seat === ownSeat) ?? seats[0] ?? 0;
}
