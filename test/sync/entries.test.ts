import { createUnoRoundChanges } from '../../src/scoring/games/uno/roundWinner';
import { commitPoints, getState, unwrapResult } from '../support/createTestStores';
import {
  advanceTime,
  createJoinedGame,
  disconnectDevice,
  getPoints,
  getUndelivered,
  installFakeTimers,
  joinHost,
  reconnectDevice,
} from './sessionFixtures';

installFakeTimers();

const CELL = { seat: 0, round: 1 };

/** The host enters `hostPoints` while the disconnected guest enters 5 in the same cell. */
async function createConcurrentEntries(hostPoints) {
  const fixture = await createJoinedGame();
  await disconnectDevice(fixture.guest);
  commitPoints(fixture.guest, fixture.gameId, { ...CELL, points: 5 });
  commitPoints(fixture.host, fixture.gameId, { ...CELL, points: hostPoints });
  return fixture;
}

describe.each(['wifi', 'bluetooth'])('over %s', (transport) => {
  it('delivers an entry of a guest to the host and the other guests', async () => {
    const { host, guest, gameId, createDevice } = await createJoinedGame({ transport });
    const otherGuest = await createDevice('Noor');
    await joinHost(otherGuest, host);
    commitPoints(guest, gameId, { ...CELL, points: 25 });
    await advanceTime();
    expect(getPoints(host, gameId)).toEqual([[1, 0, 25]]);
    expect(getPoints(otherGuest, gameId)).toEqual([[1, 0, 25]]);
  });

  it('delivers an entry of the host', async () => {
    const { host, guest, gameId } = await createJoinedGame({ transport });
    commitPoints(host, gameId, { ...CELL, points: 25 });
    await advanceTime();
    expect(getPoints(guest, gameId)).toEqual([[1, 0, 25]]);
  });

  it('delivers queued entries after both phones restart', async () => {
    const { host, guest, gameId } = await createJoinedGame({ transport });
    await disconnectDevice(guest);
    commitPoints(guest, gameId, { ...CELL, points: 25 });
    commitPoints(guest, gameId, { ...CELL, points: 30 });
    await host.restart();
    await guest.restart();
    await advanceTime(100);
    expect(getPoints(host, gameId)).toEqual([[1, 0, 30]]);
    expect(getUndelivered(guest, gameId)).toEqual({ pending: [], rejected: [] });
  });
});

describe('a disconnected guest', () => {
  it('displays its entry at once and lists it as pending', async () => {
    const { guest, gameId } = await createConcurrentEntries(7);
    expect(getPoints(guest, gameId)).toEqual([[1, 0, 5]]);
    expect(getUndelivered(guest, gameId).pending).toHaveLength(1);
  });

  it('can discard its pending entries and enter new ones', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    // The first entry reaches the host, but the guest does not store the receipt.
    commitPoints(guest, gameId, { ...CELL, points: 5 });
    guest.services.sqlite.failStatements(/joined_games/);
    await advanceTime();
    guest.services.sqlite.clearFailures();
    guest.joinedGames.discardPendingEntries(gameId);
    commitPoints(guest, gameId, { seat: 1, round: 1, points: 8 });
    await reconnectDevice(guest);
    expect(getPoints(host, gameId)).toEqual([
      [1, 0, 5],
      [1, 1, 8],
    ]);
  });
});

describe('a conflict', () => {
  async function createRejection() {
    const fixture = await createConcurrentEntries(7);
    await reconnectDevice(fixture.guest);
    return {
      ...fixture,
      rejectionId: getUndelivered(fixture.guest, fixture.gameId).rejected[0].id,
    };
  }

  it('keeps the value of the host on both phones', async () => {
    const { host, guest, gameId } = await createRejection();
    expect([getPoints(host, gameId), getPoints(guest, gameId)]).toEqual([[[1, 0, 7]], [[1, 0, 7]]]);
  });

  it('shows both values, also after a restart', async () => {
    const { guest, gameId } = await createRejection();
    await guest.restart();
    expect(getUndelivered(guest, gameId).rejected).toMatchObject([
      {
        failure: { code: 'conflict', message: 'Another phone changed this score first.' },
        changes: [{ before: { points: 7 }, after: { points: 5 } }],
      },
    ]);
  });

  it('applies the value of the guest when it is resubmitted', async () => {
    const { host, guest, gameId, rejectionId } = await createRejection();
    unwrapResult(guest.joinedGames.resubmitRejection(gameId, rejectionId));
    await advanceTime();
    expect(getPoints(host, gameId)).toEqual([[1, 0, 5]]);
    expect(getUndelivered(guest, gameId).rejected).toEqual([]);
  });

  it('does not return in a snapshot once dismissed', async () => {
    const { guest, gameId, rejectionId } = await createRejection();
    guest.joinedGames.dismissRejection(gameId, rejectionId);
    await guest.restart();
    expect(getUndelivered(guest, gameId).rejected).toEqual([]);
  });

  it('replaces the other winner when an UNO round is resubmitted', async () => {
    const { host, guest, gameId } = await createJoinedGame({ type: 'uno' });
    for (const [seat, device] of [host, guest].entries()) {
      const entry = { seat, round: 1, points: 40 };
      const changes = createUnoRoundChanges(getState(device, gameId), entry);
      device.games.commitMutation({ gameId, changes });
    }
    await advanceTime();
    guest.joinedGames.resubmitRejection(gameId, getUndelivered(guest, gameId).rejected[0].id);
    await advanceTime();
    expect(getPoints(host, gameId)).toEqual([[1, 1, 40]]);
  });
});

describe('undo', () => {
  it('deletes the entry of a guest on the host', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    commitPoints(guest, gameId, { ...CELL, points: 5 });
    await advanceTime();
    guest.games.undoMutation(gameId);
    await advanceTime();
    expect(getPoints(host, gameId)).toEqual([]);
  });

  it('does not cover the entry of a guest on the host', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    commitPoints(guest, gameId, { ...CELL, points: 5 });
    await advanceTime();
    expect(host.games.undoMutation(gameId)).toMatchObject({ failure: { code: 'emptyHistory' } });
  });

  it.each([
    ['a no-op', 5],
    ['a rejected mutation', 7],
  ])('does not cover %s', async (_description, hostPoints) => {
    const { guest, gameId } = await createConcurrentEntries(hostPoints);
    await reconnectDevice(guest);
    expect(guest.games.undoMutation(gameId)).toMatchObject({ failure: { code: 'emptyHistory' } });
  });

  it('that was queued behind a no-op does not delete the entry of the host', async () => {
    const { host, guest, gameId } = await createConcurrentEntries(5);
    guest.games.undoMutation(gameId);
    await guest.restart();
    expect(getPoints(host, gameId)).toEqual([[1, 0, 5]]);
    expect(getUndelivered(guest, gameId).rejected).toMatchObject([
      { changes: [{ before: { points: 5 }, after: null }] },
    ]);
  });
});

it('accepts the same value from two phones without a rejection', async () => {
  const { guest, gameId } = await createConcurrentEntries(5);
  await reconnectDevice(guest);
  expect(getUndelivered(guest, gameId)).toEqual({ pending: [], rejected: [] });
});
