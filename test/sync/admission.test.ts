import { commitPoints, createGame, getState, unwrapResult } from '../support/createTestStores';
import {
  advanceTime,
  createHostedGame,
  createJoinedGame,
  disconnectDevice,
  getFollowedSession,
  getHostedSession,
  getPoints,
  getUndelivered,
  installFakeTimers,
  joinHost,
  reconnectDevice,
  requestJoin,
  startHosting,
} from './sessionFixtures';

installFakeTimers();

const ENTRY = { seat: 0, round: 1, points: 25 };

async function createJoinRequest() {
  const fixture = await createHostedGame();
  const { result } = await requestJoin(fixture.guest, fixture.host);
  return { ...fixture, result, requestId: getHostedSession(fixture.host).requests[0].id };
}

async function addGuests({ host, createDevice }, guestCount) {
  for (let index = 0; index < guestCount; index += 1) {
    unwrapResult(await joinHost(await createDevice(`Guest ${index}`), host));
  }
}

function removeFirstGuest(host) {
  unwrapResult(host.host.removeGuest(getHostedSession(host).guests[0].id));
}

describe('a join request', () => {
  it('waits for approval without a timeout', async () => {
    const { host, guest } = await createJoinRequest();
    await advanceTime(60_000);
    expect(guest.guest.getStatus().join.state).toBe('waitingForApproval');
    expect(getHostedSession(host).requests).toMatchObject([{ name: 'Mia' }]);
  });

  it('resolves to the id of the game when it is approved', async () => {
    const { host, guest, gameId, requestId, result } = await createJoinRequest();
    host.host.approveRequest(requestId);
    expect(await result).toEqual({ ok: true, value: gameId });
    expect(guest.guest.getStatus()).toEqual({
      join: { state: 'idle' },
      session: { gameId, hostName: 'Ravi', transport: 'wifi', state: 'connected', problem: null },
    });
    expect(getHostedSession(host).guests).toMatchObject([{ name: 'Mia', isConnected: true }]);
  });

  it('fails when it is declined', async () => {
    const { host, guest, gameId, requestId } = await createJoinRequest();
    host.host.declineRequest(requestId);
    await advanceTime();
    expect(guest.guest.getStatus().join).toMatchObject({ state: 'failed', problem: 'declined' });
    expect(guest.games.getGame(gameId).ok).toBe(false);
  });

  it('disappears from the host when it is canceled', async () => {
    const { host, guest, requestId, result } = await createJoinRequest();
    guest.guest.cancelJoin();
    await advanceTime();
    expect(await result).toMatchObject({ failure: { code: 'canceled' } });
    expect(getHostedSession(host).requests).toEqual([]);
    expect(host.host.approveRequest(requestId)).toMatchObject({ failure: { code: 'requestGone' } });
  });

  it('fails when the host stops', async () => {
    const { host, result } = await createJoinRequest();
    host.host.stopHosting();
    expect(await result).toMatchObject({ failure: { code: 'hostStopped' } });
  });

  it('fails for an invalid code', async () => {
    const { guest } = await createHostedGame();
    const result = await guest.guest.joinSession({ kind: 'wifi', joinCode: 'AAAAAA' }, 'Mia');
    expect(result).toMatchObject({ failure: { code: 'gameNotFound' } });
  });

  it('fails for a blank name', async () => {
    const { host, guest } = await createHostedGame();
    const result = await guest.guest.joinSession(getHostedSession(host).address, ' ');
    expect(result).toMatchObject({ failure: { message: 'Enter a name.' } });
  });

  it('resumes the current session when it fails', async () => {
    const { guest } = await createJoinedGame();
    await guest.guest.joinSession({ kind: 'wifi', joinCode: 'AAAAAA' }, 'Mia');
    await advanceTime();
    expect(getFollowedSession(guest).state).toBe('connected');
  });
});

describe('a session with 7 guests', () => {
  it('refuses an eighth', async () => {
    const fixture = await createHostedGame();
    await addGuests(fixture, 7);
    const { result } = await requestJoin(fixture.guest, fixture.host);
    expect(await result).toMatchObject({ failure: { code: 'sessionFull' } });
    expect(getHostedSession(fixture.host).isFull).toBe(true);
  });

  it('refuses a request that was waiting when the seventh was approved', async () => {
    const fixture = await createHostedGame();
    await addGuests(fixture, 6);
    await requestJoin(await fixture.createDevice('Noor'), fixture.host);
    const { result } = await requestJoin(fixture.guest, fixture.host);
    fixture.host.host.approveRequest(getHostedSession(fixture.host).requests[0].id);
    expect(await result).toMatchObject({ failure: { code: 'sessionFull' } });
  });

  it('lets one of them join again', async () => {
    const fixture = await createJoinedGame();
    await addGuests(fixture, 6);
    expect((await joinHost(fixture.guest, fixture.host)).ok).toBe(true);
    expect(getHostedSession(fixture.host).guests).toHaveLength(7);
  });
});

describe('a removed guest', () => {
  it('is told, also after a restart', async () => {
    const { host, guest } = await createJoinedGame();
    removeFirstGuest(host);
    await advanceTime();
    await guest.restart();
    expect(getFollowedSession(guest).state).toBe('removed');
  });

  it('receives no later entry', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    removeFirstGuest(host);
    commitPoints(host, gameId, ENTRY);
    await advanceTime(20_000);
    expect(getPoints(guest, gameId)).toEqual([]);
  });

  it('cannot deliver an entry that was in transit', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    commitPoints(guest, gameId, ENTRY);
    removeFirstGuest(host);
    await advanceTime(20_000);
    expect(getPoints(host, gameId)).toEqual([]);
    expect(getUndelivered(guest, gameId).pending).toHaveLength(1);
  });

  it('cannot reconnect with its token', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    await disconnectDevice(guest);
    commitPoints(guest, gameId, ENTRY);
    removeFirstGuest(host);
    await host.restart();
    await reconnectDevice(guest);
    expect(getFollowedSession(guest).state).toBe('removed');
    expect(getPoints(host, gameId)).toEqual([]);
  });

  it('delivers its queue when it is approved again', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    removeFirstGuest(host);
    commitPoints(guest, gameId, ENTRY);
    await joinHost(guest, host);
    expect(getPoints(host, gameId)).toEqual([[1, 0, 25]]);
  });
});

describe('a snapshot', () => {
  /** Gives `device` a local game with the id `gameId`, as restoring a backup would. */
  function createGameWithId(device, gameId) {
    const state = getState(device, createGame(device, { names: ['Ida', 'Kofi'] }));
    const copy = { ...state, game: { ...state.game, id: gameId } };
    unwrapResult(device.games.commitSyncedState(copy, { hook: () => null }));
  }

  it('does not overwrite a local game with the same id', async () => {
    const { host, guest, gameId } = await createHostedGame();
    createGameWithId(guest, gameId);
    expect(await joinHost(guest, host)).toMatchObject({ failure: { code: 'gameConflict' } });
    expect(getState(guest, gameId).players[0].displayName).toBe('Ida');
  });

  it('does not overwrite a game that was joined from another host', async () => {
    const { guest, gameId, createDevice } = await createJoinedGame();
    const otherHost = await createDevice('Noor');
    createGameWithId(otherHost, gameId);
    await startHosting(otherHost, gameId);
    expect(await joinHost(guest, otherHost)).toMatchObject({ failure: { code: 'gameConflict' } });
    expect(getState(guest, gameId).players[0].displayName).toBe('Ravi');
  });
});
