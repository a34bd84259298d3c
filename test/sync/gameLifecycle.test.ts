import { selectUndeliveredGameIds } from '../../src/db/guestRepository';
import { commitPoints, commitRounds, getState, unwrapResult } from '../support/createTestStores';
import {
  advanceTime,
  createJoinedGame,
  createNextGame,
  disconnectDevice,
  getFollowedSession,
  getHostedSession,
  getPoints,
  getUndelivered,
  installFakeTimers,
  reconnectDevice,
} from './sessionFixtures';

installFakeTimers();

const ENTRY = { seat: 0, round: 1, points: 25 };
const SEVEN_HOURS_MS = 7 * 60 * 60 * 1000;

/** The guest is disconnected and has one pending entry. */
async function createQueuedEntry() {
  const fixture = await createJoinedGame();
  await disconnectDevice(fixture.guest);
  commitPoints(fixture.guest, fixture.gameId, ENTRY);
  return fixture;
}

describe('a guest receives', () => {
  it('a late player', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    host.games.addGamePlayer(gameId, { playerId: null, displayName: 'Zoë', color: '#FF7A66' }, 0);
    await advanceTime();
    expect(getState(guest, gameId).players[2].displayName).toBe('Zoë');
  });

  it('changed options', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    host.games.updateGameOptions(gameId, { title: 'Hearts', winMode: 'low', target: 100 });
    await advanceTime();
    expect(getState(guest, gameId).game).toMatchObject({ title: 'Hearts', target: 100 });
  });

  it('a renamed player', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    const { playerId, color } = getState(host, gameId).players[0];
    host.players.updatePlayer(playerId, { name: 'Ravindra', color });
    await advanceTime();
    expect(getState(guest, gameId).players[0].displayName).toBe('Ravindra');
  });

  it('the result of a game that finished while it was away', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    await disconnectDevice(guest);
    commitRounds(host, gameId, [[25, 40]]);
    host.games.finishGame(gameId);
    createNextGame(host, gameId);
    await reconnectDevice(guest);
    expect(getState(guest, gameId).players).toMatchObject([
      { finalScore: 25, rank: 2 },
      { finalScore: 40, rank: 1 },
    ]);
  });
});

describe('an entry that is queued when the game ends', () => {
  it('is shown as rejected when the guest reconnects', async () => {
    const { host, guest, gameId } = await createQueuedEntry();
    host.games.finishGame(gameId);
    await reconnectDevice(guest);
    expect(getUndelivered(guest, gameId).rejected).toMatchObject([
      { failure: { message: 'The game ended before this entry reached the host.' } },
    ]);
    expect(getPoints(guest, gameId)).toEqual([]);
  });

  it('stays pending if the host stops at once', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    commitPoints(guest, gameId, ENTRY);
    host.games.finishGame(gameId);
    host.host.stopHosting();
    await advanceTime();
    expect(getState(guest, gameId).game.status).toBe('finished');
    expect(getUndelivered(guest, gameId).pending).toMatchObject([{ changes: [{ after: ENTRY }] }]);
  });

  it('is still listed after the guest has followed a rematch', async () => {
    const { host, guest, gameId } = await createQueuedEntry();
    host.games.finishGame(gameId);
    const nextGameId = createNextGame(host, gameId);
    await reconnectDevice(guest);
    expect(getFollowedSession(guest).gameId).toBe(nextGameId);
    expect(selectUndeliveredGameIds(guest.storage.database)).toEqual([gameId]);
  });
});

describe('the next game', () => {
  it('takes over the session without another approval', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    host.games.finishGame(gameId);
    const nextGameId = createNextGame(host, gameId);
    await advanceTime();
    commitPoints(guest, nextGameId, ENTRY);
    await advanceTime();
    expect(getPoints(host, nextGameId)).toEqual([[1, 0, 25]]);
  });

  it('makes an unfinished earlier game read-only', async () => {
    const { host, guest, gameId } = await createQueuedEntry();
    createNextGame(host, gameId);
    await reconnectDevice(guest);
    expect(getUndelivered(guest, gameId).rejected[0].failure.code).toBe('gameNotShared');
    expect(getPoints(host, gameId)).toEqual([]);
  });

  it('can be an existing game', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    createNextGame(host, gameId);
    await advanceTime();
    unwrapResult(host.host.shareGame(gameId));
    await advanceTime();
    expect(getFollowedSession(guest).gameId).toBe(gameId);
  });

  it('is followed by a guest whose game the host has deleted', async () => {
    const { host, guest, gameId } = await createQueuedEntry();
    const nextGameId = createNextGame(host, gameId);
    host.games.deleteGame(gameId);
    await reconnectDevice(guest);
    expect(getFollowedSession(guest).gameId).toBe(nextGameId);
    expect(getUndelivered(guest, gameId).pending).toHaveLength(1);
  });
});

describe('7 hours after the shared game ended', () => {
  async function createExpiredSession() {
    const fixture = await createJoinedGame();
    fixture.host.games.finishGame(fixture.gameId);
    await advanceTime();
    fixture.host.services.clock.advanceTime(SEVEN_HOURS_MS);
    fixture.guest.services.clock.advanceTime(SEVEN_HOURS_MS);
    return fixture;
  }

  it('neither phone resumes the session', async () => {
    const { host, guest } = await createExpiredSession();
    await guest.restart();
    await host.restart();
    expect([getHostedSession(host), getFollowedSession(guest)]).toEqual([null, null]);
  });

  it('a new game is not shared', async () => {
    const { host, gameId } = await createExpiredSession();
    createNextGame(host, gameId);
    expect(getHostedSession(host).gameId).toBe(gameId);
  });
});

it('stops the session when the host deletes the shared game', async () => {
  const { host, guest, gameId } = await createJoinedGame();
  host.games.deleteGame(gameId);
  await advanceTime();
  await host.restart();
  expect(getHostedSession(host)).toBeNull();
  expect(getFollowedSession(guest).state).toBe('hostStopped');
  expect(guest.games.getGame(gameId).ok).toBe(true);
});
