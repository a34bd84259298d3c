import {
  createFakeDeviceFactory,
  createPeer,
  createTestTransports,
  getOutcomeAfter,
  startHost,
} from './transportFixtures';

const ADAPTER_FAILURES = [
  [{ bluetoothState: 'PoweredOff' }, 'bluetoothOff'],
  [{ bluetoothState: 'Unauthorized' }, 'permissionDenied'],
  [{ bluetoothState: 'Unsupported' }, 'unsupported'],
  [{ isBluetoothAllowed: false }, 'permissionDenied'],
];
const SCAN_FAILURES = [...ADAPTER_FAILURES, [{ isLocationOn: false }, 'locationOff']];

let createDevice;
let hostDevice;
let guestDevice;
let hostTransport;
let guestTransport;
let host;

async function startScan() {
  const scan = { labels: [], errorReasons: [] };
  scan.stop = guestTransport.scanForHosts({
    onHostsChange: (hosts) => (scan.labels = hosts.map(({ label }) => label)),
    onError: (error) => scan.errorReasons.push(error.reason),
  });
  await jest.advanceTimersByTimeAsync(0);
  return scan;
}

beforeEach(async () => {
  jest.useFakeTimers();
  createDevice = createFakeDeviceFactory({ blePayloadByteCount: 20 });
  hostDevice = createDevice('host');
  guestDevice = createDevice('guest');
  hostTransport = createTestTransports(hostDevice).bluetooth;
  guestTransport = createTestTransports(guestDevice).bluetooth;
  host = await startHost(hostTransport);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('scanForHosts', () => {
  it.each([
    ['android', 'Zoë', 'Zoë'],
    ['ios', 'Zoë', 'Zoë'],
    ['android', 'Maximiliane', 'Maximilian'],
    ['android', '李雷和韩梅梅', '李雷和'],
    ['ios', '🎲🎲🎲', '🎲🎲'],
    ['ios', '', ''],
  ])('lists an %s host labeled %j as %j', async (platform, label, expectedLabel) => {
    await startHost(createTestTransports(createDevice('other', { platform })).bluetooth, { label });

    expect((await startScan()).labels).toEqual(['Mia', expectedLabel]);
  });

  it('lists a host once although its radio address rotates', async () => {
    const scan = await startScan();

    await host.listener.refresh();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(scan.labels).toEqual(['Mia']);
  });

  it('removes a host that stops advertising', async () => {
    const scan = await startScan();

    await host.listener.close();
    await jest.advanceTimersByTimeAsync(6000);

    expect(scan.labels).toEqual([]);
  });

  it.each(SCAN_FAILURES)('with %j reports %s', async (conditions, expectedReason) => {
    guestDevice.setConditions(conditions);

    expect((await startScan()).errorReasons).toEqual([expectedReason]);
  });

  it('reports Bluetooth being turned off during the scan', async () => {
    const scan = await startScan();

    guestDevice.setConditions({ bluetoothState: 'PoweredOff' });

    expect(scan.errorReasons).toEqual(['bluetoothOff']);
  });

  it('shares its scan with connect, and leaves no timer after it stops', async () => {
    const scan = await startScan();

    const outcome = await getOutcomeAfter(250, guestTransport.connect(host.address));
    scan.stop();

    expect(outcome).toBe('resolved');
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('connect', () => {
  it.each(SCAN_FAILURES)('with %j fails with %s', async (conditions, expectedReason) => {
    guestDevice.setConditions(conditions);

    expect(await getOutcomeAfter(0, guestTransport.connect(host.address))).toBe(expectedReason);
  });

  it('does not time out while the permission prompt is open', async () => {
    guestDevice.setConditions({ bluetoothState: 'Unknown' });
    setTimeout(() => guestDevice.setConditions({ bluetoothState: 'PoweredOn' }), 20_000);

    expect(await getOutcomeAfter(20_000, guestTransport.connect(host.address))).toBe('resolved');
  });

  it('times out when the host advertises but does not answer', async () => {
    hostDevice.setConditions({ blePacketDelayMs: 60_000 });

    expect(await getOutcomeAfter(5000, guestTransport.connect(host.address))).toBe('timeout');
  });

  it('retries a failed radio connection once', async () => {
    jest
      .spyOn(guestDevice.getBleCentral(), 'connectToDevice')
      .mockRejectedValueOnce(new Error('GATT error 133'));

    expect(await getOutcomeAfter(0, guestTransport.connect(host.address))).toBe('resolved');
  });

  it('finds the host again after both phones restart', async () => {
    await guestTransport.connect(host.address);
    hostDevice.shutDown();
    guestDevice.shutDown();

    await startHost(createTestTransports(createDevice('host')).bluetooth, {
      previousAddress: host.address,
    });
    const result = createTestTransports(createDevice('guest')).bluetooth.connect(host.address);

    expect(await getOutcomeAfter(0, result)).toBe('resolved');
  });

  it('carries a 600-byte frame within 1,000 ms at 20 bytes per 30 ms', async () => {
    const guest = createPeer(await guestTransport.connect(host.address));
    guestDevice.setConditions({ blePacketDelayMs: 30 });

    guest.sendText('x'.repeat(600));
    await jest.advanceTimersByTimeAsync(1000);

    expect(host.peers[0].texts).toHaveLength(1);
  });
});

describe('listen', () => {
  it.each(ADAPTER_FAILURES)('with %j fails with %s', async (conditions, expectedReason) => {
    const transport = createTestTransports(createDevice('other', conditions)).bluetooth;

    expect(await getOutcomeAfter(0, startHost(transport))).toBe(expectedReason);
  });

  it('reports Bluetooth being turned off and recovers on refresh', async () => {
    await guestTransport.connect(host.address);
    hostDevice.setConditions({ bluetoothState: 'PoweredOff' });
    hostDevice.setConditions({ bluetoothState: 'PoweredOn' });

    await host.listener.refresh();

    expect(await getOutcomeAfter(0, guestTransport.connect(host.address))).toBe('resolved');
    expect(host.lostReasons).toEqual(['bluetoothOff']);
    expect(host.peers[0].closeCount).toBe(1);
  });

  it('is not stopped by a previous listener that is still closing', async () => {
    await guestTransport.connect(host.address);

    void host.listener.close();
    const newHost = await startHost(hostTransport);

    expect(await getOutcomeAfter(0, guestTransport.connect(newHost.address))).toBe('resolved');
  });

  it("does not delay one guest behind another guest's large frame", async () => {
    await createTestTransports(createDevice('other')).bluetooth.connect(host.address);
    const guest = createPeer(await guestTransport.connect(host.address));
    hostDevice.setConditions({ blePacketDelayMs: 30 });

    host.peers[0].sendText('x'.repeat(10_000));
    host.peers[1].sendText('short');
    await jest.advanceTimersByTimeAsync(60);

    expect(guest.texts).toEqual(['short']);
  });
});
