import { dumpTables } from '../data/backupFixtures';
import { commitPoints, createGame, getState } from '../support/createTestStores';
import {
  connectApprovedGuest,
  connectScriptedGuest,
  createHello,
  createScriptedGuest,
  INSERT,
  ROW,
} from './scriptedPeers';
import {
  advanceTime,
  createHostedGame,
  getHostedSession,
  getPoints,
  installFakeTimers,
  joinHost,
  startHosting,
} from './sessionFixtures';

installFakeTimers();

const createInsert = (table, after) => ({ table, before: null, after });
const GOLF_SCORE = { seat: 0, hole: 1, strokes: 4, putts: 2, fairway: 'hit', girOverride: null };
const UNO_WINNER = { ...ROW, meta: { unoWinner: true } };

describe('a mutation', () => {
  it.each([
    ['conflict', 'custom', [{ ...INSERT, before: { ...ROW, points: 1 } }]],
    ['invalidChange', 'custom', [createInsert('roundEntries', null)]],
    ['invalidRound', 'custom', [createInsert('roundEntries', { ...ROW, round: 1000 })]],
    ['invalidMeta', 'custom', [createInsert('roundEntries', UNO_WINNER)]],
    ['invalidPar', 'golf', [createInsert('golfHoles', { hole: 1, par: 12 })]],
    ['unknownSeat', 'custom', [createInsert('roundEntries', { ...ROW, seat: 2 })]],
    ['wrongTable', 'custom', [createInsert('golfHoles', { hole: 1, par: 4 })]],
    ['unknownHole', 'golf', [createInsert('golfHoles', { hole: 19, par: 4 })]],
    ['puttsExceedStrokes', 'golf', [createInsert('golfScores', { ...GOLF_SCORE, putts: 5 })]],
    ['invalidPoints', 'custom', [createInsert('roundEntries', { ...ROW, points: 1e12 })]],
    [
      'invalidWinner',
      'uno',
      [0, 1].map((seat) => createInsert('roundEntries', { ...UNO_WINNER, seat })),
    ],
  ])('is rejected with the code %s and changes no row', async (code, type, changes) => {
    const { host, gameId, peer, sendMutation } = await createScriptedGuest({ type });
    const initialState = getState(host, gameId);
    await sendMutation(1, changes);
    expect(peer.getMessages().at(-1)).toMatchObject({
      kind: 'receipt',
      payload: { receipt: { mutationId: 1, outcome: 'rejected', failure: { code } } },
    });
    expect(getState(host, gameId)).toBe(initialState);
  });

  it('is not subject to the rules on the order of entry', async () => {
    const { host, gameId, sendMutation } = await createScriptedGuest({ type: 'qwixx' });
    const createMark = (number) =>
      createInsert('qwixxMarks', { seat: 0, row: 'red', number, locked: false });
    await sendMutation(1, [createMark(8)]);
    await sendMutation(2, [createMark(3)]);
    expect(getState(host, gameId).qwixxMarks).toHaveLength(2);
  });

  it('advances the counter when it is rejected', async () => {
    const { host, gameId, sendMutation } = await createScriptedGuest();
    await sendMutation(1, [createInsert('roundEntries', null)]);
    await sendMutation(2, [INSERT]);
    expect(getPoints(host, gameId)).toEqual([[1, 0, 25]]);
  });

  it('has its rejection repeated in a snapshot', async () => {
    const { gameId, peer, sendMutation } = await createScriptedGuest();
    await sendMutation(1, [createInsert('roundEntries', null)]);
    await peer.sendMessage({ kind: 'subscribe', gameId, payload: { clientId: 'client-1' } });
    expect(peer.getMessages().at(-1)).toMatchObject({
      kind: 'snapshot',
      payload: { receipt: { mutationId: 1, outcome: 'rejected' } },
    });
  });

  it('is ignored when it is a duplicate', async () => {
    const { host, gameId, peer, sendMutation } = await createScriptedGuest();
    await sendMutation(1, [INSERT]);
    await sendMutation(2, [{ ...INSERT, before: ROW, after: null }]);
    await sendMutation(1, [INSERT]);
    expect(getPoints(host, gameId)).toEqual([]);
    expect(peer.getKinds()).toEqual(['wait', 'welcome', 'snapshot', 'entry', 'delete']);
  });

  it('is merged when a part of it is already stored', async () => {
    const { host, gameId, peer, sendMutation } = await createScriptedGuest();
    commitPoints(host, gameId, ROW);
    const secondInsert = createInsert('roundEntries', { ...ROW, seat: 1 });
    await sendMutation(1, [INSERT, secondInsert]);
    expect(peer.getMessages().at(-1)).toMatchObject({
      seq: 2,
      payload: { changes: [secondInsert], receipt: { outcome: 'merged' } },
    });
  });
});

it('sends no playerId', async () => {
  const { peer } = await createScriptedGuest();
  expect(peer.getKinds()).toContain('snapshot');
  expect(peer.texts.join()).not.toContain('playerId');
});

it('sends the final snapshot as end, with the next seq', async () => {
  const { host, gameId, peer } = await createScriptedGuest();
  host.games.finishGame(gameId);
  await advanceTime();
  expect(peer.getMessages().at(-1)).toMatchObject({ kind: 'end', seq: 1 });
});

describe('an approved guest', () => {
  const sendBytes = (peer, ...bytes) => peer.connection.send(Uint8Array.of(...bytes));

  it.each([
    ['invalid JSON', ({ peer }) => peer.sendText('{"v":')],
    ['JSON that is not an object', ({ peer }) => peer.sendText('null')],
    ['invalid UTF-8', ({ peer }) => sendBytes(peer, 0, 0, 0, 1, 0xff)],
    ['a frame over 128 KiB', ({ peer }) => sendBytes(peer, 0, 2, 0, 1)],
    ['an unknown kind', ({ peer }) => peer.sendMessage({ kind: 'constructor' })],
    ['a kind of the host', ({ sendMutation }) => sendMutation(1, [INSERT], { kind: 'end' })],
    ['a second hello', ({ peer }) => peer.sendMessage(createHello())],
    ['an unknown field', ({ sendMutation }) => sendMutation(1, [INSERT], { status: 'finished' })],
    ['another sessionId', ({ sendMutation }) => sendMutation(1, [INSERT], { sessionId: 'other' })],
    ['another gameId', ({ sendMutation }) => sendMutation(1, [INSERT], { gameId: 'other' })],
    ['a gap in mutationId', ({ sendMutation }) => sendMutation(2, [INSERT])],
    ['no changes', ({ sendMutation }) => sendMutation(1, [])],
    ['a null change', ({ sendMutation }) => sendMutation(1, [null])],
    ['201 changes', ({ sendMutation }) => sendMutation(1, Array(201).fill(INSERT))],
    [
      'a change of the games table',
      ({ sendMutation }) => sendMutation(1, [createInsert('games', {})]),
    ],
    [
      'a row with text for a number',
      ({ sendMutation }) =>
        sendMutation(1, [createInsert('roundEntries', { ...ROW, points: '5' })]),
    ],
  ])('that sends %s is disconnected and changes no data', async (_description, send) => {
    const fixture = await createScriptedGuest();
    const initialTables = dumpTables(fixture.host);
    await send(fixture);
    await advanceTime();
    expect(fixture.peer.closeCount).toBe(1);
    expect(dumpTables(fixture.host)).toEqual(initialTables);
    expect(fixture.host.services.errorReporter.reportedErrors).toEqual([]);
  });

  it('does not disconnect the other guests with a violation', async () => {
    const { host, guest, peer } = await createScriptedGuest();
    await joinHost(guest, host);
    await peer.sendMessage({ kind: 'unknown' });
    expect(getHostedSession(host).guests).toMatchObject([
      { name: 'Noor', isConnected: false },
      { name: 'Mia', isConnected: true },
    ]);
  });

  it('cannot subscribe to a game of an earlier session', async () => {
    const fixture = await createHostedGame();
    const { host, gameId } = fixture;
    host.host.stopHosting();
    await startHosting(host, createGame(host, { names: ['Ida', 'Kofi'] }));
    const peer = await connectApprovedGuest(fixture);
    await peer.sendMessage({ kind: 'subscribe', gameId, payload: { clientId: 'client-1' } });
    expect([peer.getKinds(), peer.closeCount]).toEqual([['wait', 'welcome'], 1]);
  });
});

describe('an unapproved guest', () => {
  async function createUnapprovedGuest() {
    const fixture = await createHostedGame();
    return { ...fixture, peer: await connectScriptedGuest(fixture) };
  }

  it('is sent nothing about the game or the session', async () => {
    const { host, gameId, peer } = await createUnapprovedGuest();
    await peer.sendMessage(createHello());
    commitPoints(host, gameId, ROW);
    createGame(host, { names: ['Ida', 'Kofi'] });
    await advanceTime();
    expect(peer.getMessages()).toMatchObject([
      { kind: 'wait', sessionId: null, gameId: null, payload: null },
    ]);
  });

  it.each([
    ['subscribe', { clientId: 'client-1' }],
    ['entry', { mutationId: 1, changes: [INSERT] }],
  ])('that sends %s is disconnected', async (kind, payload) => {
    const { host, gameId, peer } = await createUnapprovedGuest();
    await peer.sendMessage(createHello());
    await peer.sendMessage({ kind, gameId, payload });
    expect([peer.getKinds(), peer.closeCount]).toEqual([['wait'], 1]);
    expect(getPoints(host, gameId)).toEqual([]);
  });

  it('is refused with a wrong token', async () => {
    const fixture = await createScriptedGuest();
    const peer = await connectScriptedGuest(fixture);
    await peer.sendMessage({
      ...createHello({ token: 'wrong' }),
      sessionId: fixture.peer.sessionId,
    });
    expect(peer.getMessages()).toMatchObject([{ kind: 'close', payload: { reason: 'removed' } }]);
    expect(fixture.peer.closeCount).toBe(0);
  });

  it('is told the version of the host if its own differs', async () => {
    const { peer } = await createUnapprovedGuest();
    await peer.sendMessage({ v: 2, kind: 'greeting' });
    expect(peer.getMessages()).toMatchObject([{ v: 1, payload: { reason: 'versionMismatch' } }]);
  });

  it.each([
    ['a frame over 2 KiB', (peer) => peer.connection.send(Uint8Array.of(0, 0, 8, 1))],
    ['a name of 25 characters', (peer) => peer.sendMessage(createHello({ name: 'a'.repeat(25) }))],
  ])('that sends %s is disconnected', async (_description, send) => {
    const { peer } = await createUnapprovedGuest();
    await send(peer);
    await advanceTime();
    expect(peer.closeCount).toBe(1);
  });

  it('that sends only heartbeats is disconnected after 10 s', async () => {
    const { peer } = await createUnapprovedGuest();
    await advanceTime(9000);
    await peer.sendMessage({ kind: 'heartbeat' });
    expect(peer.closeCount).toBe(0);
    await advanceTime(1000);
    expect(peer.closeCount).toBe(1);
  });

  it('is disconnected if 16 others are connected', async () => {
    const fixture = await createHostedGame();
    const peers = [];
    for (let index = 0; index < 17; index += 1) peers.push(await connectScriptedGuest(fixture));
    await advanceTime();
    expect(peers.map(({ closeCount }) => closeCount)).toEqual([...Array(16).fill(0), 1]);
  });

  it('is refused if 8 others are waiting', async () => {
    const fixture = await createHostedGame();
    for (let index = 0; index < 9; index += 1) {
      const peer = await connectScriptedGuest(fixture);
      await peer.sendMessage(createHello({ deviceId: `device-${index}` }));
    }
    expect(getHostedSession(fixture.host).requests).toHaveLength(8);
  });
});
