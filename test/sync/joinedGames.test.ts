import { selectGameDraft, upsertGameDraft } from '../../src/db/draftRepository';
import { selectPlayerListings } from '../../src/db/playerRepository';
import {
  commitPoints,
  commitRounds,
  createPlayers,
  getState,
  unwrapResult,
} from '../support/createTestStores';
import {
  advanceTime,
  createJoinedGame,
  createNextGame,
  disconnectDevice,
  getFollowedSession,
  getHostedSession,
  getPoints,
  installFakeTimers,
  joinHost,
} from './sessionFixtures';

installFakeTimers();

const ENTRY = { seat: 0, round: 1, points: 25 };
const LATE_PLAYER = { playerId: null, displayName: 'Ida', color: '#FF7A66' };

function getPlayerIds(device, gameId) {
  return getState(device, gameId).players.map(({ playerId }) => playerId);
}

it.each([
  ['finishGame'],
  ['abandonGame'],
  ['reopenGame'],
  ['updateGameOptions', { title: 'Hearts', winMode: 'low', target: null }],
  ['addGamePlayer', LATE_PLAYER, 0],
])('refuses %s on a guest', async (methodName, ...parameters) => {
  const { guest, gameId } = await createJoinedGame();
  expect(guest.games[methodName](gameId, ...parameters)).toMatchObject({
    failure: { code: 'hostOnly' },
  });
});

describe('a linked seat', () => {
  async function createLinkedSeat() {
    const fixture = await createJoinedGame();
    const [{ id: playerId }] = createPlayers(fixture.guest, ['Me']);
    unwrapResult(fixture.guest.joinedGames.linkSeat(fixture.gameId, { seat: 1, playerId }));
    return { ...fixture, playerId };
  }

  it('counts for the profile once the game is finished', async () => {
    const { host, guest, gameId } = await createLinkedSeat();
    commitRounds(host, gameId, [[25, 40]]);
    host.games.finishGame(gameId);
    await advanceTime();
    expect(selectPlayerListings(guest.storage.database)).toMatchObject([{ finishedGameCount: 1 }]);
  });

  it('replaces the earlier link', async () => {
    const { guest, gameId, playerId } = await createLinkedSeat();
    guest.joinedGames.linkSeat(gameId, { seat: 0, playerId });
    await guest.restart();
    expect(getPlayerIds(guest, gameId)).toEqual([playerId, null]);
  });

  it('carries over to the seat with the same name in the next game', async () => {
    const { host, guest, gameId, playerId } = await createLinkedSeat();
    const nextGameId = createNextGame(host, gameId, ['Mia', 'Ravi']);
    await advanceTime();
    expect(getPlayerIds(guest, nextGameId)).toEqual([playerId, null]);
  });

  it('does not carry over to a game without that name', async () => {
    const { host, guest, gameId } = await createLinkedSeat();
    const nextGameId = createNextGame(host, gameId, ['Ravi', 'Noor']);
    await advanceTime();
    expect(getPlayerIds(guest, nextGameId)).toEqual([null, null]);
  });
});

describe('a local copy', () => {
  it('holds the confirmed and the pending entries', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    commitPoints(host, gameId, ENTRY);
    await advanceTime();
    await disconnectDevice(guest);
    commitPoints(guest, gameId, { seat: 1, round: 1, points: 8 });
    const copy = unwrapResult(guest.joinedGames.continueAsLocalCopy(gameId));
    await guest.restart();
    expect(getPoints(guest, copy.gameId)).toEqual([
      [1, 0, 25],
      [1, 1, 8],
    ]);
    expect(guest.games.finishGame(copy.gameId).ok).toBe(true);
  });

  it('replaces the joined game and leaves the session', async () => {
    const { guest, gameId } = await createJoinedGame();
    guest.joinedGames.continueAsLocalCopy(gameId);
    expect(guest.games.getGame(gameId)).toMatchObject({ failure: { code: 'gameNotFound' } });
    expect(getFollowedSession(guest)).toBeNull();
  });

  it('of a finished game is active and holds the entry that was never delivered', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    commitPoints(guest, gameId, ENTRY);
    host.games.finishGame(gameId);
    host.host.stopHosting();
    await advanceTime();
    const copy = unwrapResult(guest.joinedGames.continueAsLocalCopy(gameId));
    expect(getState(guest, copy.gameId).game.status).toBe('active');
    expect(getPoints(guest, copy.gameId)).toEqual([[1, 0, 25]]);
  });

  it('keeps the draft of the joined game', async () => {
    const { guest, gameId } = await createJoinedGame({ type: 'farkle' });
    upsertGameDraft(guest.storage.database, gameId, { turnPoints: 350 });
    const copy = unwrapResult(guest.joinedGames.continueAsLocalCopy(gameId));
    expect(selectGameDraft(guest.storage.database, copy.gameId)).toEqual({ turnPoints: 350 });
  });
});

describe('deleting a joined game', () => {
  it('leaves the session that follows it', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    guest.games.deleteGame(gameId);
    await advanceTime();
    await guest.restart();
    expect(getFollowedSession(guest)).toBeNull();
    expect(getHostedSession(host).guests).toEqual([]);
  });

  it('allows joining it again with a new queue', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    commitPoints(guest, gameId, ENTRY);
    await advanceTime();
    guest.games.deleteGame(gameId);
    await joinHost(guest, host);
    commitPoints(guest, gameId, { ...ENTRY, points: 30 });
    await advanceTime();
    expect(getPoints(host, gameId)).toEqual([[1, 0, 30]]);
  });

  it('does not affect a session that follows a later game', async () => {
    const { host, guest, gameId } = await createJoinedGame();
    const nextGameId = createNextGame(host, gameId);
    await advanceTime();
    guest.games.deleteGame(gameId);
    await guest.restart();
    expect(getFollowedSession(guest)).toMatchObject({ gameId: nextGameId, state: 'connected' });
  });
});
