import { setTimeout as waitForDelay } from 'node:timers/promises';

import { encodeFrame } from '../../src/sync/transport/framing';
import { createLoopbackConnectivity } from './loopbackConnectivity';
import {
  createFakeDeviceFactory,
  createPeer,
  createTestTransports,
  startHost,
} from './transportFixtures';

const MULTI_BYTE_TEXT = '{"name":"Zoë 李雷 👨‍👩‍👧 مريم"}';

async function waitUntil(isMet) {
  const deadline = Date.now() + 20_000;
  while (!isMet()) {
    if (Date.now() > deadline) throw new Error(`Condition not met within 20000 ms: ${isMet}`);
    await waitForDelay(1);
  }
}

describe.each([
  ["TCP over Node's net", 'wifi', () => createLoopbackConnectivity],
  ['TCP with 1-byte reads', 'wifi', () => createFakeDeviceFactory({ tcpChunkByteCount: 1 })],
  [
    'BLE with 20-byte payloads',
    'bluetooth',
    () => createFakeDeviceFactory({ blePayloadByteCount: 20 }),
  ],
  [
    'BLE with 512-byte payloads and an iOS host',
    'bluetooth',
    () => createFakeDeviceFactory({ blePayloadByteCount: 512, platform: 'ios' }),
  ],
])('%s', (_title, kind, createDeviceFactory) => {
  let createDevice;
  let hostDevice;
  let host;

  const getTransport = (device) => createTestTransports(device)[kind];

  async function connectGuest(deviceName = 'guest', address = host.address) {
    return createPeer(await getTransport(createDevice(deviceName)).connect(address));
  }

  beforeEach(async () => {
    createDevice = createDeviceFactory();
    hostDevice = createDevice('host');
    host = await startHost(getTransport(hostDevice));
  });

  afterEach(() => host.listener.close());

  it('carries multi-byte text in both directions', async () => {
    const guest = await connectGuest();

    guest.sendText(MULTI_BYTE_TEXT);
    host.peers[0].sendText(MULTI_BYTE_TEXT);
    await waitUntil(() => guest.texts.length + host.peers[0].texts.length === 2);

    expect(guest.texts).toEqual([MULTI_BYTE_TEXT]);
    expect(host.peers[0].texts).toEqual([MULTI_BYTE_TEXT]);
  });

  it('reassembles a frame that is split at any byte', async () => {
    const guest = await connectGuest();
    const frame = encodeFrame(MULTI_BYTE_TEXT);

    for (let offset = 0; offset < frame.length; offset += 1) {
      guest.connection.send(frame.subarray(0, offset));
      await waitForDelay(1);
      guest.connection.send(frame.subarray(offset));
    }
    await waitUntil(() => host.peers[0].texts.length === frame.length);

    expect(new Set(host.peers[0].texts)).toEqual(new Set([MULTI_BYTE_TEXT]));
  });

  it('keeps the order of frames that are merged', async () => {
    const guest = await connectGuest();
    const texts = Array.from({ length: 300 }, (_, index) => `${index}`);

    texts.forEach(host.peers[0].sendText);
    await waitUntil(() => guest.texts.length === 300);

    expect(guest.texts).toEqual(texts);
  });

  it('gives each of 7 guests only its own bytes', async () => {
    const names = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
    const guests = await Promise.all(names.map((name) => connectGuest(name)));

    guests.forEach((guest, index) => guest.sendText(names[index].repeat(100)));
    await waitUntil(() => host.peers.every((peer) => peer.texts.length === 1));
    host.peers.forEach((peer) => peer.sendText(peer.texts[0]));
    await host.listener.close();
    await waitUntil(() => guests.every((guest) => guest.closeCount === 1));

    expect(guests.map((guest) => guest.texts)).toEqual(names.map((name) => [name.repeat(100)]));
  });

  it.each(['host', 'guest'])('transmits queued bytes before the %s closes', async (side) => {
    const guest = await connectGuest();
    const [sender, receiver] = side === 'host' ? [host.peers[0], guest] : [guest, host.peers[0]];
    const longText = 'é'.repeat(20_000);

    sender.sendText(longText);
    void sender.connection.close();
    sender.sendText('sent after close');
    await waitUntil(() => receiver.closeCount === 1);

    expect(receiver.texts).toEqual([longText]);
  });

  it('reports one close on each side when both close twice', async () => {
    const guest = await connectGuest();
    const peers = [guest, host.peers[0]];

    await Promise.all([...peers, ...peers].map((peer) => peer.connection.close()));
    await host.listener.close();

    expect(peers.map((peer) => peer.closeCount)).toEqual([1, 1]);
  });

  it('delivers no data after close is called', async () => {
    const guest = await connectGuest();

    host.peers[0].sendText('in flight');
    await guest.connection.close();

    expect(guest.texts).toEqual([]);
  });

  it('buffers the data and the close that precede setHandlers', async () => {
    const connection = await getTransport(createDevice('guest')).connect(host.address);
    host.peers[0].sendText('early');
    await host.peers[0].connection.close();

    const guest = createPeer(connection);
    await waitUntil(() => guest.closeCount === 1);

    expect(guest.texts).toEqual(['early']);
  });

  it('leaves the other guests connected when one is closed', async () => {
    const removedGuest = await connectGuest('a');
    const remainingGuest = await connectGuest('b');

    await host.peers[0].connection.close();
    host.peers[1].sendText('still here');
    await waitUntil(() => remainingGuest.texts.length === 1 && removedGuest.closeCount === 1);

    expect(remainingGuest.closeCount).toBe(0);
  });

  it('lets a guest connect again while its previous connection is closing', async () => {
    const transport = getTransport(createDevice('guest'));
    const firstConnection = await transport.connect(host.address);

    void firstConnection.close();
    createPeer(await transport.connect(host.address)).sendText('again');
    await waitUntil(() => host.peers[1].texts.length === 1);

    expect(host.peers.map((peer) => peer.closeCount)).toEqual([1, 0]);
  });

  it('keeps its address and connections across a refresh', async () => {
    const guest = await connectGuest('a');

    await host.listener.refresh();
    await connectGuest('b');
    guest.sendText('after refresh');
    await waitUntil(() => host.peers[0].texts.length === 1);

    expect(host.listener.getAddress()).toEqual(host.address);
    expect(host.peers).toHaveLength(2);
  });

  it('is reachable at its stored address after a restart', async () => {
    const storedAddress = JSON.parse(JSON.stringify(host.address));
    await host.listener.close();

    host = await startHost(getTransport(hostDevice), { previousAddress: storedAddress });
    await connectGuest('guest', storedAddress);

    expect(host.address).toEqual(storedAddress);
    expect(host.peers).toHaveLength(1);
  });

  it('rejects a connect that is canceled', async () => {
    const controller = new AbortController();

    const result = getTransport(createDevice('guest')).connect(host.address, controller.signal);
    controller.abort();

    await expect(result).rejects.toMatchObject({ reason: 'canceled' });
  });

  it('finds no game after the listener closed, even if it is refreshed', async () => {
    await host.listener.close();
    await host.listener.refresh();

    await expect(connectGuest()).rejects.toMatchObject({ reason: 'gameNotFound' });
  });
});
