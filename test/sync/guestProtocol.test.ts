import { createGameState } from '../../dev/samples/createGameState';
import { encodeSnapshot } from '../../src/sync/protocol/snapshot';
import { dumpTables } from '../data/backupFixtures';
import { commitPoints, getState } from '../support/createTestStores';
import { addScripting, INSERT, ROW } from './scriptedPeers';
import {
  advanceTime,
  createDeviceFactory,
  getFollowedSession,
  getPoints,
  getUndelivered,
  installFakeTimers,
} from './sessionFixtures';
import { startHost } from './transportFixtures';

installFakeTimers();

const gameId = 'game-1';
const WELCOME = {
  kind: 'welcome',
  gameId,
  payload: { token: 'token-1', hostDeviceId: 'device-1', hostName: 'Ravi' },
};

function createSnapshot({ receipt = null, ...stateFields } = {}) {
  const state = { ...encodeSnapshot(createGameState({ type: 'custom' })), ...stateFields };
  return { kind: 'snapshot', gameId, payload: { state, receipt } };
}

function createBroadcast(changes, fields = {}) {
  return { kind: 'entry', gameId, seq: 1, payload: { changes, receipt: null }, ...fields };
}

/** A real guest that has sent `hello` to a scripted host. */
async function createJoiningGuest() {
  const createDevice = createDeviceFactory();
  const { peers, address } = await startHost((await createDevice('Ravi')).transports.wifi);
  const guest = await createDevice('Mia');
  const result = guest.guest.joinSession(address, 'Mia');
  await advanceTime();
  const peer = Object.assign(addScripting(peers[0]), { sessionId: 'session-1' });
  return { guest, peer, result };
}

async function createJoinedGuest() {
  const fixture = await createJoiningGuest();
  await fixture.peer.sendMessage(WELCOME);
  await fixture.peer.sendMessage(createSnapshot());
  return fixture;
}

it.each([
  [2, 'guestOutdated'],
  [0, 'hostOutdated'],
])('reports a host of version %i as %s', async (v, code) => {
  const { peer, result } = await createJoiningGuest();
  await peer.sendMessage({ v, kind: 'close' });
  expect(await result).toMatchObject({ failure: { code } });
});

it('refuses a snapshot before welcome', async () => {
  const { guest, peer, result } = await createJoiningGuest();
  await peer.sendMessage(createSnapshot());
  expect(await result).toMatchObject({ failure: { code: 'protocolError' } });
  expect(guest.games.getGame(gameId).ok).toBe(false);
});

it('times out on a host that does not answer hello within 10 s', async () => {
  const { result } = await createJoiningGuest();
  await advanceTime(10_000);
  expect(await result).toMatchObject({ failure: { code: 'connectionLost' } });
});

it.each([
  ['invalid JSON', (peer) => peer.sendText('[')],
  ['a frame over 2 MiB', (peer) => peer.connection.send(Uint8Array.of(0, 32, 0, 1))],
  ['a kind of the guest', { kind: 'leave' }],
  ['a second welcome', WELCOME],
  ['wait after welcome', { kind: 'wait' }],
  ['another sessionId', createBroadcast([INSERT], { sessionId: 'other' })],
  ['an entry of another game', createBroadcast([INSERT], { gameId: 'other' })],
  ['a snapshot of another game', { ...createSnapshot(), gameId: 'other' }],
  ['a snapshot without players', createSnapshot({ players: null })],
  ['a snapshot with a malformed row', createSnapshot({ roundEntries: [{ seat: 0 }] })],
  ['a snapshot with an unknown seat', createSnapshot({ roundEntries: [{ ...ROW, seat: 5 }] })],
  ['an entry with a malformed row', createBroadcast([{ ...INSERT, after: { seat: 0 } }])],
  ['an entry whose before differs', createBroadcast([{ ...INSERT, before: ROW }])],
  [
    'a receipt for no mutation',
    { kind: 'receipt', gameId, payload: { receipt: { mutationId: 1, outcome: 'merged' } } },
  ],
])('disconnects from a host that sends %s and changes no data', async (_description, message) => {
  const { guest, peer } = await createJoinedGuest();
  const initialTables = dumpTables(guest);
  await (typeof message === 'function' ? message(peer) : peer.sendMessage(message));
  await advanceTime();
  expect(peer.closeCount).toBe(1);
  expect(getFollowedSession(guest).problem).toBe('protocolError');
  expect(dumpTables(guest)).toEqual(initialTables);
});

it('ignores a playerId in a snapshot', async () => {
  const { guest, peer } = await createJoinedGuest();
  await peer.sendMessage(createSnapshot({ players: createGameState({ type: 'custom' }).players }));
  expect(getState(guest, gameId).players).toMatchObject([{ playerId: null }, { playerId: null }]);
  expect(peer.closeCount).toBe(0);
});

it('keeps one mutation in flight', async () => {
  const { guest, peer } = await createJoinedGuest();
  commitPoints(guest, gameId, ROW);
  commitPoints(guest, gameId, { ...ROW, seat: 1 });
  await advanceTime();
  expect(peer.getKinds()).toEqual(['hello', 'subscribe', 'entry']);
});

it('takes a snapshot and resends its queue after a gap in seq', async () => {
  const { guest, peer } = await createJoinedGuest();
  commitPoints(guest, gameId, { ...ROW, seat: 1 });
  await peer.sendMessage(createBroadcast([INSERT], { seq: 2 }));
  expect(getPoints(guest, gameId)).toEqual([[1, 1, 25]]);
  await peer.sendMessage({ ...createSnapshot(), seq: 2 });
  expect(peer.getKinds()).toEqual(['hello', 'subscribe', 'entry', 'subscribe', 'entry']);
});

it('hides a pending entry whose before no longer matches, and keeps it queued', async () => {
  const { guest, peer } = await createJoinedGuest();
  commitPoints(guest, gameId, { ...ROW, points: 5 });
  await peer.sendMessage(createBroadcast([INSERT]));
  expect(getPoints(guest, gameId)).toEqual([[1, 0, 25]]);
  expect(getUndelivered(guest, gameId).pending).toHaveLength(1);
});

it('renumbers its queue if the counter of the host is not the expected one', async () => {
  const { guest, peer } = await createJoinedGuest();
  commitPoints(guest, gameId, ROW);
  await peer.sendMessage(createSnapshot({ receipt: { mutationId: 7, outcome: 'applied' } }));
  expect(peer.getMessages().at(-1).payload).toEqual({ mutationId: 8, changes: [INSERT] });
});
