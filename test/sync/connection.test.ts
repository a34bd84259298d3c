import { commitPoints, createGame } from '../support/createTestStores';
import {
  advanceTime,
  createDeviceFactory,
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
  startHosting,
} from './sessionFixtures';

installFakeTimers();

const ENTRY = { seat: 0, round: 1, points: 25 };

describe('starting to host', () => {
  it.each([
    ['wifi', { hasWifi: false }, 'noWifi'],
    ['bluetooth', { bluetoothState: 'PoweredOff' }, 'bluetoothOff'],
    ['bluetooth', { isBluetoothAllowed: false }, 'permissionDenied'],
  ])('over %s with %o fails with %s', async (transport, conditions, code) => {
    const host = await createDeviceFactory()('Ravi');
    host.connectivity.setConditions(conditions);
    const gameId = createGame(host);
    const result = await host.host.startHosting({ gameId, transport, hostName: 'Ravi' });
    expect(result).toMatchObject({ failure: { code } });
    expect(host.host.getStatus()).toEqual({ isStarting: false, session: null });
  });

  it('refuses a joined game', async () => {
    const { guest, gameId } = await createJoinedGame();
    const result = await guest.host.startHosting({ gameId, transport: 'wifi', hostName: 'Mia' });
    expect(result).toMatchObject({ failure: { code: 'notHostable' } });
  });

  it('refuses a second session', async () => {
    const { host, gameId } = await createHostedGame();
    const result = await host.host.startHosting({ gameId, transport: 'wifi', hostName: 'Ravi' });
    expect(result).toMatchObject({ failure: { code: 'alreadyHosting' } });
  });
});

describe('the heartbeat', () => {
  it('keeps an idle connection open', async () => {
    const { guest } = await createJoinedGame();
    const listener = jest.fn();
    guest.guest.subscribe(listener);
    await advanceTime(60_000);
    expect(listener).not.toHaveBeenCalled();
  });

  it('detects a silent link on both sides within 10 s', async () => {
    const { host, guest } = await createJoinedGame();
    guest.connectivity.setConditions({ isInRange: false });
    await advanceTime(10_000);
    expect(getFollowedSession(guest)).toMatchObject({ problem: 'connectionLost' });
    expect(getHostedSession(host).guests).toMatchObject([{ name: 'Mia', isConnected: false }]);
  });

  it('does not end a snapshot that takes longer than 10 s', async () => {
    const { host, guest, gameId } = await createHostedGame({ transport: 'bluetooth' });
    for (let round = 1; round <= 200; round += 1) commitPoints(host, gameId, { ...ENTRY, round });
    guest.connectivity.setConditions({ blePayloadByteCount: 20 });
    const result = guest.guest.joinSession(getHostedSession(host).address, 'Mia');
    await advanceTime(100);
    host.connectivity.setConditions({ blePacketDelayMs: 30 });
    host.host.approveRequest(getHostedSession(host).requests[0].id);
    await advanceTime(11_000);
    expect(guest.guest.getStatus().join.state).toBe('loading');
    await advanceTime(10_000);
    expect((await result).ok).toBe(true);
  });
});

describe('a guest whose host is gone', () => {
  async function createGuestWithoutHost() {
    const fixture = await createJoinedGame();
    fixture.host.shutDown();
    await advanceTime();
    const connect = jest.spyOn(fixture.guest.transports.wifi, 'connect');
    return { ...fixture, connect };
  }

  it('retries after 1, 2, 4, 8 and then every 10 s', async () => {
    const { guest, connect } = await createGuestWithoutHost();
    guest.connectivity.setConditions({ hasWifi: false });
    const startTime = Date.now();
    const attemptTimes = [];
    guest.guest.subscribe(() => {
      if (getFollowedSession(guest).state === 'connecting')
        attemptTimes.push(Date.now() - startTime);
    });
    await advanceTime(40_000);
    expect(attemptTimes).toEqual([1000, 3000, 7000, 15_000, 25_000, 35_000]);
    expect(connect).toHaveBeenCalledTimes(6);
  });

  it('stops retrying after 64 attempts', async () => {
    const { connect } = await createGuestWithoutHost();
    await advanceTime(3_600_000);
    expect(connect).toHaveBeenCalledTimes(64);
  });

  it.each([
    ['Retry', (guest) => guest.guest.retryConnection()],
    ['a return to the foreground', (guest) => guest.services.system.emitForeground()],
  ])('connects at once on %s', async (_description, trigger) => {
    const { host, guest } = await createGuestWithoutHost();
    await host.launch();
    trigger(guest);
    await advanceTime();
    expect(getFollowedSession(guest)).toMatchObject({ state: 'connected', problem: null });
  });
});

it('does not repeat a denied permission prompt without Retry', async () => {
  const { guest } = await createJoinedGame({ transport: 'bluetooth' });
  guest.connectivity.setConditions({ isBluetoothAllowed: false });
  const connect = jest.spyOn(guest.transports.bluetooth, 'connect');
  guest.connectivity.dropLinks();
  await advanceTime(60_000);
  guest.services.system.emitForeground();
  expect(connect).toHaveBeenCalledTimes(1);
  expect(getFollowedSession(guest).problem).toBe('permissionDenied');
});

describe('a host', () => {
  it('keeps its join code and guests across a restart', async () => {
    const { host } = await createJoinedGame();
    const { address } = getHostedSession(host);
    await host.restart();
    await advanceTime(1000);
    expect(getHostedSession(host)).toMatchObject({
      address,
      requests: [],
      guests: [{ name: 'Mia', isConnected: true }],
    });
  });

  it('reports that Bluetooth was turned off', async () => {
    const { host } = await createJoinedGame({ transport: 'bluetooth' });
    host.connectivity.setConditions({ bluetoothState: 'PoweredOff' });
    await advanceTime();
    expect(getHostedSession(host)).toMatchObject({ isListening: false, problem: 'bluetoothOff' });
  });

  it.each([
    ['within 5 s', () => advanceTime(5000)],
    ['on Retry', (host) => host.host.retryListening()],
    ['on a return to the foreground', (host) => host.services.system.emitForeground()],
  ])('listens again %s', async (_description, trigger) => {
    const { host } = await createHostedGame({ transport: 'bluetooth' });
    host.connectivity.setConditions({ bluetoothState: 'PoweredOff' });
    await advanceTime();
    host.connectivity.setConditions({ bluetoothState: 'PoweredOn' });
    await trigger(host);
    await advanceTime();
    expect(getHostedSession(host)).toMatchObject({ isListening: true, problem: null });
  });
});

describe('Stop', () => {
  it('tells the guests and is not resumed by a restart', async () => {
    const { host, guest } = await createJoinedGame();
    host.host.stopHosting();
    await advanceTime();
    await host.restart();
    expect(getFollowedSession(guest).state).toBe('hostStopped');
    expect(getHostedSession(host)).toBeNull();
  });

  it('keeps the counters, so a later session does not apply an entry twice', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    commitPoints(guest, gameId, ENTRY);
    guest.services.sqlite.failStatements(/joined_games/);
    await advanceTime();
    guest.services.sqlite.clearFailures();
    host.host.stopHosting();
    const before = { ...ENTRY, meta: {} };
    host.games.commitMutation({
      gameId,
      changes: [{ table: 'roundEntries', before, after: null }],
    });
    await startHosting(host, gameId);
    await joinHost(guest, host);
    expect(getPoints(host, gameId)).toEqual([]);
    expect(getUndelivered(guest, gameId)).toEqual({ pending: [], rejected: [] });
  });

  it('leaves a guest that was away disconnected, with its entries', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    await disconnectDevice(guest);
    commitPoints(guest, gameId, ENTRY);
    host.host.stopHosting();
    await reconnectDevice(guest);
    expect(getFollowedSession(guest).problem).toBe('gameNotFound');
    expect(getPoints(guest, gameId)).toEqual([[1, 0, 25]]);
  });
});

describe('a guest that leaves', () => {
  async function createLeftSession() {
    const fixture = await createJoinedGame();
    fixture.guest.guest.leaveSession();
    await advanceTime();
    await fixture.guest.restart();
    return fixture;
  }

  it('is in the session on neither phone', async () => {
    const { host, guest } = await createLeftSession();
    expect(getHostedSession(host).guests).toEqual([]);
    expect(getFollowedSession(guest)).toBeNull();
  });

  it('keeps its game', async () => {
    const { guest, gameId } = await createLeftSession();
    expect(guest.games.getGame(gameId).ok).toBe(true);
  });
});
