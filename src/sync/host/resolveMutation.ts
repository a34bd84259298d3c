import type { Receipt } from '../../db/schema/sync';
import { createFailure, type Failure } from '../../scoring/result';
import { applyRowChanges, areRowsEqual, findStoredRow } from '../../scoring/rowChanges';
import { checkOptionalChanges } from '../../scoring/rowDifferences';
import type { GameState, RowChange } from '../../scoring/types';
import type { NumberedMutation } from '../protocol/messages';

export interface Resolution {
  receipt: Receipt;
  /** The changes to store and broadcast, which give `state`. */
  changes: RowChange[];
  state: GameState;
}

const GAME_NOT_SHARED: Failure = {
  code: 'gameNotShared',
  message: 'The host moved on to another game before this entry arrived.',
};

/** Replaces the messages that address the owner of a game. */
const GUEST_MESSAGES: Record<string, string> = {
  gameNotActive: 'The game ended before this entry reached the host.',
  conflict: 'Another phone changed this score first.',
};

/** Omits each change whose `after` another device has already stored. */
function omitNoOps(state: GameState, changes: RowChange[]): RowChange[] {
  let currentState = state;
  return changes.filter((change) => {
    const { table, before, after } = change;
    const storedRow = findStoredRow(currentState, change);
    currentState = applyRowChanges(currentState, [change]);
    return areRowsEqual(table, before, storedRow) || !areRowsEqual(table, after, storedRow);
  });
}

/** Decides the outcome of a guest's mutation. `isShared` is false for an earlier game. */
export function resolveMutation(
  state: GameState,
  mutation: NumberedMutation,
  isShared: boolean,
): Resolution {
  const { mutationId } = mutation;
  const changes = omitNoOps(state, mutation.changes);
  // An ended game gives the more specific reason.
  const isRefused = !isShared && changes.length > 0 && state.game.status === 'active';
  const nextState = isRefused
    ? createFailure(GAME_NOT_SHARED)
    : checkOptionalChanges(state, changes);
  if (nextState.ok) {
    const outcome = changes.length < mutation.changes.length ? 'merged' : 'applied';
    return { receipt: { mutationId, outcome }, changes, state: nextState.value };
  }
  const { code, message } = nextState.failure;
  const failure = { code, message: GUEST_MESSAGES[code] ?? message };
  return { receipt: { mutationId, outcome: 'rejected', failure }, changes: [], state };
}
