import { createRowDeletion, createRowUpsert } from '../../rowChanges';
import type { GameState, RoundEntry, RowChange } from '../../types';

/** Returns the winner's entry, which is the only entry of an UNO round. */
export function findUnoRoundEntry(state: GameState, round: number): RoundEntry | null {
  return state.roundEntries.find((entry) => entry.round === round) ?? null;
}

/** Returns the changes that make `seat` the winner of `round`, replacing any previous winner. */
export function createUnoRoundChanges(
  state: GameState,
  { seat, round, points }: Omit<RoundEntry, 'meta'>,
): RowChange[] {
  const entry = { seat, round, points, meta: { unoWinner: true } };
  const upsert = createRowUpsert(state, 'roundEntries', entry);
  const stored = findUnoRoundEntry(state, round);
  // The insert comes first, so that `validateEntryOrder` sees it as an edit of a saved round.
  return stored === null || stored.seat === seat
    ? [upsert]
    : [upsert, createRowDeletion('roundEntries', stored)];
}
