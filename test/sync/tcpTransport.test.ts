import { decodeJoinCode, encodeJoinCode } from '../../src/sync/transport/joinCode';
import {
  createFakeDeviceFactory,
  createPeer,
  createTestTransports,
  getOutcomeAfter,
  startHost,
} from './transportFixtures';

let hostDevice;
let guestDevice;
let hostTransport;
let guestTransport;
let host;

const getPortIndex = (address) => decodeJoinCode(address.joinCode).portIndex;

/** Opens a socket to the host's port without the transport's handshake. */
async function openRawSocket() {
  const state = { isClosed: false };
  const options = { host: await hostDevice.getWifiAddress(), port: 28471 };
  guestDevice.tcp.createConnection(options, jest.fn()).on('close', () => (state.isClosed = true));
  await jest.advanceTimersByTimeAsync(0);
  return state;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const createDevice = createFakeDeviceFactory();
  hostDevice = createDevice('host');
  guestDevice = createDevice('guest');
  hostTransport = createTestTransports(hostDevice).wifi;
  guestTransport = createTestTransports(guestDevice).wifi;
  host = await startHost(hostTransport);
});

afterEach(() => jest.useRealTimers());

describe('connect', () => {
  it.each([
    [{ hasWifi: false }, 0, 'noWifi'],
    [{ isLocalNetworkAllowed: false }, 5000, 'localNetworkUnreachable'],
    [{ isInRange: false }, 4999, 'pending'],
    [{ isInRange: false }, 5000, 'timeout'],
  ])('with %j is, after %i ms, %s', async (conditions, durationMs, expectedOutcome) => {
    guestDevice.setConditions(conditions);

    const outcome = await getOutcomeAfter(durationMs, guestTransport.connect(host.address));

    expect(outcome).toBe(expectedOutcome);
  });

  it('finds no game for a code with a wrong check symbol', async () => {
    const result = guestTransport.connect({ kind: 'wifi', joinCode: '04BJNH' });

    expect(await getOutcomeAfter(0, result)).toBe('gameNotFound');
  });

  it('finds no game for a wrong nonce, and the host sees no connection', async () => {
    const fields = decodeJoinCode(host.address.joinCode);
    const joinCode = encodeJoinCode({ ...fields, nonce: fields.nonce ^ 1 });

    const outcome = await getOutcomeAfter(0, guestTransport.connect({ kind: 'wifi', joinCode }));

    expect(outcome).toBe('gameNotFound');
    expect(host.peers).toEqual([]);
  });

  it('finds no game when an echo server has the port', async () => {
    await host.listener.close();
    hostDevice.tcp
      .createServer((socket) =>
        socket.on('data', (data) => socket.write(data, undefined, jest.fn())),
      )
      .listen({ port: 28471 }, jest.fn());

    expect(await getOutcomeAfter(0, guestTransport.connect(host.address))).toBe('gameNotFound');
  });

  it('succeeds when local network access is granted during the attempt', async () => {
    guestDevice.setConditions({ isLocalNetworkAllowed: false });
    setTimeout(() => guestDevice.setConditions({ isLocalNetworkAllowed: true }), 2200);

    expect(await getOutcomeAfter(2500, guestTransport.connect(host.address))).toBe('resolved');
  });

  it('keeps the connection past the timeout and a late abort', async () => {
    const controller = new AbortController();
    const guest = createPeer(await guestTransport.connect(host.address, controller.signal));

    controller.abort();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(guest.closeCount).toBe(0);
  });
});

describe('listen', () => {
  it('fails without Wi-Fi', async () => {
    hostDevice.setConditions({ hasWifi: false });

    expect(await getOutcomeAfter(0, startHost(hostTransport))).toBe('noWifi');
  });

  it('takes the next free port', async () => {
    const portIndexes = [];
    while (portIndexes.length < 3) {
      portIndexes.push(getPortIndex((await startHost(hostTransport)).address));
    }

    expect(portIndexes).toEqual([1, 2, 3]);
  });

  it('fails when all four ports are in use', async () => {
    for (let portIndex = 1; portIndex <= 3; portIndex += 1) await startHost(hostTransport);

    expect(await getOutcomeAfter(0, startHost(hostTransport))).toBe('failed');
  });

  it('keeps its code when the previous port is released late', async () => {
    setTimeout(() => host.listener.close(), 100);

    const result = startHost(hostTransport, { previousAddress: host.address });
    await jest.advanceTimersByTimeAsync(300);

    expect((await result).address).toEqual(host.address);
  });

  it('reports a lost server and recovers on refresh', async () => {
    hostDevice.setConditions({ hasWifi: false });
    hostDevice.setConditions({ hasWifi: true });

    await host.listener.refresh();

    expect(host.lostReasons).toEqual(['failed']);
    expect(await getOutcomeAfter(0, guestTransport.connect(host.address))).toBe('resolved');
  });

  it('closes a socket that sends no nonce within 5 s', async () => {
    const socket = await openRawSocket();

    await jest.advanceTimersByTimeAsync(5000);

    expect(socket.isClosed).toBe(true);
  });

  it('holds at most 16 sockets that have sent no nonce', async () => {
    const sockets = await Promise.all(Array.from({ length: 17 }, openRawSocket));

    expect(sockets.filter((socket) => !socket.isClosed)).toHaveLength(16);
  });
});
