import type { JoinedGameRow } from '../../db/guestRepository';
import type { PendingMutation, Receipt, Rejection } from '../../db/schema/sync';
import type { Failure } from '../../scoring/result';
import type { GameState, RowChange } from '../../scoring/types';
import { checkRowChanges } from '../../scoring/validation';

// Pure operations on a guest's queue. Its head has the mutationId `lastMutationId + 1`.

export type Queue = Pick<JoinedGameRow, 'lastMutationId' | 'pendingMutations' | 'rejections'>;

export interface Settlement {
  queue: Queue;
  /** Mutations that must not be undone or redone, because that would erase another's entry. */
  discardedHistory: RowChange[][];
}

const REVERT_FAILURE: Failure = {
  code: 'conflict',
  message: 'Your undo wasn’t applied, because another phone changed this score too.',
};

/** Returns the displayed state: each mutation that is still valid, applied over `confirmed`. */
export function replayMutations(confirmed: GameState, mutations: PendingMutation[]): GameState {
  return mutations.reduce((state, { changes }) => {
    const nextState = checkRowChanges(state, changes);
    return nextState.ok ? nextState.value : state;
  }, confirmed);
}

export function isReceiptForHead(queue: Queue, { mutationId }: Receipt): boolean {
  return queue.pendingMutations.length > 0 && mutationId === queue.lastMutationId + 1;
}

function createRejection({ id, changes }: PendingMutation, failure: Failure): Rejection {
  return { id, changes, failure };
}

/** Applies the host's latest `receipt` for this client, which is null before its first mutation. */
export function settleQueue(queue: Queue, receipt: Receipt | null): Settlement {
  const { pendingMutations, rejections } = queue;
  const lastMutationId = receipt?.mutationId ?? 0;
  const [head, ...tail] = pendingMutations;
  if (!receipt || !head || !isReceiptForHead(queue, receipt)) {
    // Adopting the host's counter renumbers the queue if either database was restored.
    return { queue: { lastMutationId, pendingMutations, rejections }, discardedHistory: [] };
  }
  if (receipt.outcome === 'applied') {
    return { queue: { lastMutationId, pendingMutations: tail, rejections }, discardedHistory: [] };
  }
  // Only the head is ever in flight, so the host has not seen a queued undo of it.
  const reverts = tail.filter(({ revertedId }) => revertedId === head.id);
  return {
    queue: {
      lastMutationId,
      pendingMutations: tail.filter((mutation) => !reverts.includes(mutation)),
      rejections: [
        ...rejections,
        ...(receipt.outcome === 'rejected' ? [createRejection(head, receipt.failure)] : []),
        ...reverts.map((mutation) => createRejection(mutation, REVERT_FAILURE)),
      ],
    },
    discardedHistory: [head, ...reverts].map(({ changes }) => changes),
  };
}
