import { randomBytes } from 'node:crypto';

import { createFakeConnectivity } from '../../dev/connectivity/createFakeConnectivity';
import { createMemoryBus } from '../../dev/connectivity/messageBus';
import { createTransports } from '../../src/sync/transport/createTransports';
import { encodeFrame, FrameDecoder } from '../../src/sync/transport/framing';

export function createTestTransports(connectivity) {
  return createTransports({ connectivity, random: { getRandomBytes: randomBytes } });
}

/** Returns a function that adds a fake device to one shared bus. */
export function createFakeDeviceFactory(sharedConditions = {}) {
  const bus = createMemoryBus();
  return (deviceName, conditions = {}) =>
    createFakeConnectivity({ bus, deviceName, conditions: { ...sharedConditions, ...conditions } });
}

/** Wraps `connection` and records its decoded frames and close events. */
export function createPeer(connection) {
  const decoder = new FrameDecoder(1_000_000);
  const peer = {
    connection,
    texts: [],
    closeCount: 0,
    sendText: (text) => connection.send(encodeFrame(text)),
  };
  connection.setHandlers({
    onData: (bytes) => peer.texts.push(...decoder.decodeChunk(bytes)),
    onClose: () => (peer.closeCount += 1),
  });
  return peer;
}

/** Listens on `transport` and records its peers and the reasons given to `onLost`. */
export async function startHost(transport, options = {}) {
  const peers = [];
  const lostReasons = [];
  const listener = await transport.listen({
    label: 'Mia',
    onConnection: (connection) => peers.push(createPeer(connection)),
    onLost: (error) => lostReasons.push(error.reason),
    ...options,
  });
  return { listener, address: listener.getAddress(), peers, lostReasons };
}

/** Under fake timers: advances by `durationMs` and returns the rejection reason or 'resolved'. */
export async function getOutcomeAfter(durationMs, promise) {
  let outcome = 'pending';
  promise.then(
    () => (outcome = 'resolved'),
    (error) => (outcome = error.reason),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}
