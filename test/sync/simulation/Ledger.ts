import assert from 'node:assert/strict';

import { areRowsEqual, findStoredRow, SCORE_TABLES } from '../../../src/scoring/rowChanges';
import { FrameDecoder } from '../../../src/sync/transport/framing';
import { getState } from '../../support/createTestStores';
import { getUndelivered } from '../sessionFixtures';

/**
 * Records what happens to each mutation of a guest. It reads the host's rows and the guest's
 * rejections, and trusts no receipt or counter.
 */
export class Ledger {
  private readonly mutations = new Map();

  constructor(private readonly host) {}

  /** Call after each commit, undo or redo of `guest` that succeeded. */
  recordMutation(guest, gameId) {
    const { id, changes } = getUndelivered(guest, gameId).pending.at(-1);
    // A connected guest has already sent it.
    if (!this.mutations.has(id)) this.addMutation(id, gameId, changes);
  }

  recordRejections(guest, gameId) {
    for (const { id } of getUndelivered(guest, gameId).rejected) {
      this.mutations.get(id).isRejected = true;
    }
  }

  /** Returns the mutation that the frame `bytes` carries, or null. */
  identifyMutation(sender, bytes) {
    if (sender === this.host) return null;
    const [text] = new FrameDecoder(bytes.length).decodeChunk(bytes);
    const { kind, gameId, payload } = JSON.parse(text);
    if (kind !== 'entry' && kind !== 'delete') return null;
    const { id, changes } = getUndelivered(sender, gameId).pending[0];
    assert.equal(JSON.stringify(payload.changes), JSON.stringify(changes));
    return this.mutations.get(id) ?? this.addMutation(id, gameId, changes);
  }

  observeDelivery(mutation, deliver) {
    const stateBefore = getState(this.host, mutation.gameId);
    deliver();
    const stateAfter = getState(this.host, mutation.gameId);
    const holdsValue = (state, change, side) =>
      areRowsEqual(change.table, change[side], findStoredRow(state, change));

    if (SCORE_TABLES.every((table) => stateBefore[table] === stateAfter[table])) {
      mutation.wasAlreadyStored ||= mutation.changes.every((change) =>
        holdsValue(stateBefore, change, 'after'),
      );
      return;
    }
    mutation.applyCount += 1;
    for (const change of mutation.changes) {
      assert(holdsValue(stateAfter, change, 'after'), 'A mutation was applied in part');
      assert(
        holdsValue(stateBefore, change, 'before') || holdsValue(stateBefore, change, 'after'),
        'A mutation overwrote a value that its author had not seen',
      );
    }
  }

  /** Returns one outcome per mutation. Only `applied`, `noOp` and `rejected` are correct. */
  listOutcomes() {
    return [...this.mutations.values()].map(({ applyCount, isRejected, wasAlreadyStored }) => {
      if (applyCount > 1) return 'appliedTwice';
      if (applyCount === 1) return isRejected ? 'appliedAndRejected' : 'applied';
      if (isRejected) return 'rejected';
      return wasAlreadyStored ? 'noOp' : 'lost';
    });
  }

  private addMutation(id, gameId, changes) {
    const mutation = { gameId, changes, applyCount: 0, isRejected: false, wasAlreadyStored: false };
    this.mutations.set(id, mutation);
    return mutation;
  }
}
