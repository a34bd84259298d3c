import { advanceTime, createHostedGame, getHostedSession } from './sessionFixtures';
import { createPeer } from './transportFixtures';

export const ROW = { seat: 0, round: 1, points: 25, meta: {} };
export const INSERT = { table: 'roundEntries', before: null, after: ROW };

/** Adds message-level methods to a peer of `transportFixtures`. It follows no protocol rule. */
export function addScripting(peer) {
  return Object.assign(peer, {
    sessionId: null,
    getMessages: () =>
      peer.texts.map((text) => JSON.parse(text)).filter(({ kind }) => kind !== 'heartbeat'),
    getKinds: () => peer.getMessages().map(({ kind }) => kind),
    async sendMessage(fields) {
      const { sessionId } = peer;
      const defaults = { v: 1, sessionId, gameId: null, payload: null, seq: 0, sentAt: 0 };
      peer.sendText(JSON.stringify({ ...defaults, ...fields }));
      await advanceTime();
    },
  });
}

export function createHello(payload = {}) {
  return {
    kind: 'hello',
    payload: { deviceId: 'device-1', name: 'Noor', token: null, ...payload },
  };
}

/** Opens a connection from the fixture's guest device that bypasses its session. */
export async function connectScriptedGuest({ host, guest }) {
  const connection = await guest.transports.wifi.connect(getHostedSession(host).address);
  return addScripting(createPeer(connection));
}

export async function connectApprovedGuest(fixture) {
  const { host } = fixture;
  const peer = await connectScriptedGuest(fixture);
  await peer.sendMessage(createHello());
  host.host.approveRequest(getHostedSession(host).requests[0].id);
  await advanceTime();
  peer.sessionId = peer.getMessages().at(-1).sessionId;
  return peer;
}

/** A real host, and a scripted guest that is approved and has subscribed to the game. */
export async function createScriptedGuest(gameOptions = {}) {
  const fixture = await createHostedGame(gameOptions);
  const { gameId } = fixture;
  const peer = await connectApprovedGuest(fixture);
  await peer.sendMessage({ kind: 'subscribe', gameId, payload: { clientId: 'client-1' } });
  const sendMutation = (mutationId, changes, fields = {}) =>
    peer.sendMessage({ kind: 'entry', gameId, payload: { mutationId, changes }, ...fields });
  return { ...fixture, peer, sendMutation };
}
