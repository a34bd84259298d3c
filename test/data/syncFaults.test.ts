import { createFakeSqlite } from '../../dev/fakes/createFakeSqlite';
import { interceptStatements } from '../../dev/fakes/interceptStatements';
import { createRange } from '../../src/scoring/numbers';
import { commitPoints, createGame, getState, unwrapResult } from '../support/createTestStores';
import {
  advanceTime,
  createDeviceFactory,
  createNextGame,
  getFollowedSession,
  getHostedSession,
  getPoints,
  getUndelivered,
  installFakeTimers,
  joinHost,
  startHosting,
} from '../sync/sessionFixtures';
import { dumpTables } from './backupFixtures';

installFakeTimers();

const ENTRY = { seat: 0, round: 1, points: 25 };
const FIRST_RETRY_DELAY_MS = 1000;

/** `fault.failingIndex` selects the statement to fail, by its value of `fault.statementCount`. */
async function createFaultyDevice(createDevice, name) {
  const sqlite = await createFakeSqlite();
  const fault = { statementCount: 0, failingIndex: null };
  const openClient = () =>
    interceptStatements(sqlite.openClient(), (_statement, execute) => {
      if (fault.statementCount++ === fault.failingIndex)
        throw new Error('database or disk is full');
      return execute();
    });
  return Object.assign(await createDevice(name, { sqlite: { ...sqlite, openClient } }), { fault });
}

async function createSession() {
  const createDevice = createDeviceFactory();
  const host = await createFaultyDevice(createDevice, 'Ravi');
  const guest = await createFaultyDevice(createDevice, 'Mia');
  const gameId = createGame(host);
  await startHosting(host, gameId);
  unwrapResult(await joinHost(guest, host));
  return { host, guest, gameId };
}

/**
 * For each statement that the device `role` executes during `run`, yields a new session in which
 * that statement has failed, after asserting that the device's data is unchanged.
 */
async function* failEachStatement({ role, prepare = () => {}, run = () => advanceTime() }) {
  async function runWithFault(failingIndex) {
    const session = await createSession();
    const device = session[role];
    prepare(session);
    const captureData = () => [dumpTables(device), device.games.getGame(session.gameId)];
    const initialData = captureData();
    Object.assign(device.fault, { statementCount: 0, failingIndex });
    const result = await run(session);
    const { statementCount } = device.fault;
    device.fault.failingIndex = null;
    return { ...session, result, statementCount, initialData, finalData: captureData() };
  }

  const { statementCount } = await runWithFault(null);
  expect(statementCount).toBeGreaterThanOrEqual(3);
  for (const failingIndex of createRange(0, statementCount - 1)) {
    const outcome = await runWithFault(failingIndex);
    expect(outcome.finalData).toEqual(outcome.initialData);
    expect(outcome[role].services.errorReporter.reportedErrors).toHaveLength(1);
    yield outcome;
  }
}

describe('a fault in each SQL statement of a local write', () => {
  it.each([
    ['host', 'guest'],
    ['guest', 'host'],
  ])('of an entry on the %s sends nothing and allows a retry', async (role, peerRole) => {
    const run = (session) => commitPoints(session[role], session.gameId, ENTRY);
    for await (const session of failEachStatement({ role, run })) {
      await advanceTime();
      expect(session.result.failure.code).toBe('writeFailed');
      expect(getPoints(session[peerRole], session.gameId)).toEqual([]);
      unwrapResult(run(session));
      await advanceTime();
      expect(getPoints(session[peerRole], session.gameId)).toEqual([[1, 0, 25]]);
    }
  });

  it('of a rematch keeps the shared game and allows a retry', async () => {
    const run = ({ host, gameId }) => {
      const { game, players } = getState(host, gameId);
      return host.games.createGame({ setup: game, participants: players });
    };
    for await (const { host, guest, gameId } of failEachStatement({ role: 'host', run })) {
      expect(getHostedSession(host).gameId).toBe(gameId);
      const nextGameId = createNextGame(host, gameId);
      await advanceTime();
      expect(getFollowedSession(guest).gameId).toBe(nextGameId);
    }
  });

  it('of Stop keeps the session and allows a retry', async () => {
    const run = ({ host }) => host.host.stopHosting();
    for await (const { host } of failEachStatement({ role: 'host', run })) {
      expect(getHostedSession(host).guests).toMatchObject([{ isConnected: true }]);
      expect(host.host.stopHosting().ok).toBe(true);
    }
  });

  it('of a local copy keeps the joined game and allows a retry', async () => {
    const run = ({ guest, gameId }) => guest.joinedGames.continueAsLocalCopy(gameId);
    for await (const session of failEachStatement({ role: 'guest', run })) {
      expect(getFollowedSession(session.guest).state).toBe('connected');
      expect(run(session).ok).toBe(true);
    }
  });
});

describe('a fault in each SQL statement of a received message', () => {
  const commitOnGuest = ({ guest, gameId }) => commitPoints(guest, gameId, ENTRY);

  it('of a mutation on the host is shown, and the guest sends it again', async () => {
    const faults = failEachStatement({ role: 'host', prepare: commitOnGuest });
    for await (const { host, guest, gameId } of faults) {
      expect(getHostedSession(host).hasWriteFailure).toBe(true);
      expect(getUndelivered(guest, gameId).pending).toHaveLength(1);
      await advanceTime(FIRST_RETRY_DELAY_MS);
      expect(getPoints(host, gameId)).toEqual([[1, 0, 25]]);
      expect(getHostedSession(host).hasWriteFailure).toBe(false);
    }
  });

  it('of a rejection on the host delays the rejection', async () => {
    const prepare = (session) => {
      commitOnGuest(session);
      commitPoints(session.host, session.gameId, { ...ENTRY, points: 7 });
    };
    for await (const { guest, gameId } of failEachStatement({ role: 'host', prepare })) {
      expect(getUndelivered(guest, gameId).rejected).toEqual([]);
      await advanceTime(FIRST_RETRY_DELAY_MS);
      expect(getUndelivered(guest, gameId).rejected).toHaveLength(1);
    }
  });

  it.each([
    ['a receipt', commitOnGuest],
    ['an entry', ({ host, gameId }) => commitPoints(host, gameId, ENTRY)],
  ])('of %s on the guest is shown, and a snapshot repairs it', async (_description, prepare) => {
    for await (const { guest, gameId } of failEachStatement({ role: 'guest', prepare })) {
      expect(getFollowedSession(guest).problem).toBe('writeFailed');
      await advanceTime(FIRST_RETRY_DELAY_MS);
      expect(getPoints(guest, gameId)).toEqual([[1, 0, 25]]);
      expect(getUndelivered(guest, gameId)).toEqual({ pending: [], rejected: [] });
    }
  });

  it('of a snapshot on the guest is shown, and the next snapshot repairs it', async () => {
    const prepare = ({ host, gameId }) => host.games.finishGame(gameId);
    for await (const { guest, gameId } of failEachStatement({ role: 'guest', prepare })) {
      expect(getFollowedSession(guest).problem).toBe('writeFailed');
      await advanceTime(FIRST_RETRY_DELAY_MS);
      expect(getState(guest, gameId).game.status).toBe('finished');
    }
  });
});
