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
import { createFaultySqlite } from './createFaultySqlite';

installFakeTimers();

const ENTRY = { seat: 0, round: 1, points: 25 };
const FIRST_RETRY_DELAY_MS = 1000;

async function createFaultyDevice(createDevice, name) {
  const { sqlite, runWithFault } = await createFaultySqlite();
  return Object.assign(await createDevice(name, { sqlite }), { runWithFault });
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
 * For each statement that the device `role` executes during `runOperation`, yields a new session in which
 * that statement has failed, after asserting that the device's data is unchanged.
 */
async function* failEachStatement({
  role,
  prepareSession = () => {},
  runOperation = () => advanceTime(),
}) {
  async function runSession(faultIndex) {
    const session = await createSession();
    const device = session[role];
    prepareSession(session);
    const captureData = () => [dumpTables(device), device.games.getGame(session.gameId)];
    const initialData = captureData();
    const outcome = await device.runWithFault(faultIndex, () => runOperation(session));
    return { ...session, ...outcome, initialData, finalData: captureData() };
  }

  const { statementCount } = await runSession(null);
  expect(statementCount).toBeGreaterThanOrEqual(3);
  for (const faultIndex of createRange(0, statementCount - 1)) {
    const outcome = await runSession(faultIndex);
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
    const runOperation = (session) => commitPoints(session[role], session.gameId, ENTRY);
    for await (const session of failEachStatement({ role, runOperation })) {
      await advanceTime();
      expect(session.result.failure.code).toBe('writeFailed');
      expect(getPoints(session[peerRole], session.gameId)).toEqual([]);
      unwrapResult(runOperation(session));
      await advanceTime();
      expect(getPoints(session[peerRole], session.gameId)).toEqual([[1, 0, 25]]);
    }
  });

  it('of a rematch keeps the shared game and allows a retry', async () => {
    const runOperation = ({ host, gameId }) => {
      const { game, players } = getState(host, gameId);
      return host.games.createGame({ setup: game, participants: players });
    };
    for await (const { host, guest, gameId } of failEachStatement({ role: 'host', runOperation })) {
      expect(getHostedSession(host).gameId).toBe(gameId);
      const nextGameId = createNextGame(host, gameId);
      await advanceTime();
      expect(getFollowedSession(guest).gameId).toBe(nextGameId);
    }
  });

  it('of Stop keeps the session and allows a retry', async () => {
    const runOperation = ({ host }) => host.host.stopHosting();
    for await (const { host } of failEachStatement({ role: 'host', runOperation })) {
      expect(getHostedSession(host).guests).toMatchObject([{ isConnected: true }]);
      expect(host.host.stopHosting().ok).toBe(true);
    }
  });

  it('of a local copy keeps the joined game and allows a retry', async () => {
    const runOperation = ({ guest, gameId }) => guest.joinedGames.continueAsLocalCopy(gameId);
    for await (const session of failEachStatement({ role: 'guest', runOperation })) {
      expect(getFollowedSession(session.guest).state).toBe('connected');
      expect(runOperation(session).ok).toBe(true);
    }
  });
});

describe('a fault in each SQL statement of a received message', () => {
  const commitOnGuest = ({ guest, gameId }) => commitPoints(guest, gameId, ENTRY);

  it('of a mutation on the host is shown, and the guest sends it again', async () => {
    const faults = failEachStatement({ role: 'host', prepareSession: commitOnGuest });
    for await (const { host, guest, gameId } of faults) {
      expect(getHostedSession(host).hasWriteFailure).toBe(true);
      expect(getUndelivered(guest, gameId).pending).toHaveLength(1);
      await advanceTime(FIRST_RETRY_DELAY_MS);
      expect(getPoints(host, gameId)).toEqual([[1, 0, 25]]);
      expect(getHostedSession(host).hasWriteFailure).toBe(false);
    }
  });

  it('of a rejection on the host delays the rejection', async () => {
    const prepareSession = (session) => {
      commitOnGuest(session);
      commitPoints(session.host, session.gameId, { ...ENTRY, points: 7 });
    };
    for await (const { guest, gameId } of failEachStatement({ role: 'host', prepareSession })) {
      expect(getUndelivered(guest, gameId).rejected).toEqual([]);
      await advanceTime(FIRST_RETRY_DELAY_MS);
      expect(getUndelivered(guest, gameId).rejected).toHaveLength(1);
    }
  });

  it.each([
    ['a receipt', commitOnGuest],
    ['an entry', ({ host, gameId }) => commitPoints(host, gameId, ENTRY)],
  ])(
    'of %s on the guest is shown, and a snapshot repairs it',
    async (_description, prepareSession) => {
      for await (const { guest, gameId } of failEachStatement({ role: 'guest', prepareSession })) {
        expect(getFollowedSession(guest).problem).toBe('writeFailed');
        await advanceTime(FIRST_RETRY_DELAY_MS);
        expect(getPoints(guest, gameId)).toEqual([[1, 0, 25]]);
        expect(getUndelivered(guest, gameId)).toEqual({ pending: [], rejected: [] });
      }
    },
  );

  it('of a snapshot on the guest is shown, and the next snapshot repairs it', async () => {
    const prepareSession = ({ host, gameId }) => host.games.finishGame(gameId);
    for await (const { guest, gameId } of failEachStatement({ role: 'guest', prepareSession })) {
      expect(getFollowedSession(guest).problem).toBe('writeFailed');
      await advanceTime(FIRST_RETRY_DELAY_MS);
      expect(getState(guest, gameId).game.status).toBe('finished');
    }
  });
});
