import { createFakeRandom } from '../../dev/fakes/createFakeRandom';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { openStores } from '../../src/store/openStores';
import { createSync } from '../../src/sync/createSync';
import { createTransports } from '../../src/sync/transport/createTransports';
import { createGame, getState, unwrapResult } from '../support/createTestStores';
import { createFakeDeviceFactory } from './transportFixtures';

/** Runs each test of the file under fake timers. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

/** Delivers every message in transit, and runs the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a function that launches a device with the real stores, sessions and transports. */
export function createDeviceFactory() {
  const createConnectivity = createFakeDeviceFactory();
  let deviceCount = 0;
  return async (name, overrides = {}) => {
    deviceCount += 1;
    const random = createFakeRandom(deviceCount);
    const services = await createFakeServices({ random, ...overrides });
    const device = {
      name,
      services,
      async launch() {
        const connectivity = createConnectivity(name);
        const stores = await openStores(services);
        const transports = createTransports({ connectivity, random });
        const sync = createSync({ stores, services, transports });
        const stopSync = sync.start();
        const shutDown = () => {
          connectivity.shutDown();
          stopSync();
        };
        Object.assign(device, stores, sync, { connectivity, transports, shutDown });
        await advanceTime();
      },
      async restart() {
        device.shutDown();
        await device.launch();
      },
    };
    await device.launch();
    return device;
  };
}

export function getHostedSession(device) {
  return device.host.getStatus().session;
}

export function getFollowedSession(device) {
  return device.guest.getStatus().session;
}

/** Returns `{ result }`, because an async function cannot return a pending promise. */
export async function requestJoin(guest, host) {
  const result = guest.guest.joinSession(getHostedSession(host).address, guest.name);
  await advanceTime(100);
  return { result };
}

export async function joinHost(guest, host) {
  const { result } = await requestJoin(guest, host);
  unwrapResult(host.host.approveRequest(getHostedSession(host).requests[0].id));
  await advanceTime();
  return result;
}

export async function startHosting(host, gameId, transport = 'wifi') {
  unwrapResult(await host.host.startHosting({ gameId, transport, hostName: host.name }));
}

/** A host that shares a game of Ravi and Mia, and a guest who has not joined. */
export async function createHostedGame({ transport = 'wifi', ...gameOptions } = {}) {
  const createDevice = createDeviceFactory();
  const host = await createDevice('Ravi');
  const guest = await createDevice('Mia');
  const gameId = createGame(host, gameOptions);
  await startHosting(host, gameId, transport);
  return { createDevice, host, guest, gameId };
}

export async function createJoinedGame(options = {}) {
  const fixture = await createHostedGame(options);
  unwrapResult(await joinHost(fixture.guest, fixture.host));
  return fixture;
}

export async function disconnectDevice(device) {
  device.connectivity.dropLinks();
  device.connectivity.setConditions({ isInRange: false });
  await advanceTime();
}

/** Waits for the longest backoff and connect timeout. */
export async function reconnectDevice(device) {
  device.connectivity.setConditions({ isInRange: true });
  await advanceTime(20_000);
}

/** Returns each round entry as `[round, seat, points]`, in that order. */
export function getPoints(device, gameId) {
  return getState(device, gameId)
    .roundEntries.map(({ round, seat, points }) => [round, seat, points])
    .sort((first, second) => first[0] - second[0] || first[1] - second[1]);
}

export function getUndelivered(device, gameId) {
  return device.joinedGames.getUndeliveredEntries(gameId);
}

/** Creates the host's next game with seats that have no profile. */
export function createNextGame(host, previousGameId, names = ['Mia', 'Ravi']) {
  const participants = names.map((displayName) => ({
    playerId: null,
    displayName,
    color: '#FF7A66',
  }));
  const setup = getState(host, previousGameId).game;
  return unwrapResult(host.games.createGame({ setup, participants }));
}
