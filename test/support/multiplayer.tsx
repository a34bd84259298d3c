import { act, screen } from '@testing-library/react-native';

import { createFakeRandom } from '../../dev/fakes/createFakeRandom';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { openStores } from '../../src/store/openStores';
import { createSync } from '../../src/sync/createSync';
import { createTransports } from '../../src/sync/transport/createTransports';
import { createFakeDeviceFactory } from '../sync/transportFixtures';
import { createGame, unwrapResult, type TestGameOptions } from './createTestStores';
import { renderApp, tap, typeText } from './renderApp';

const peerStoppers: (() => void)[] = [];

afterEach(() => peerStoppers.splice(0).forEach((stopPeer) => stopPeer()));

/** Runs `action`, then delivers the messages that it causes. */
export function runAndDeliver(action: () => unknown) {
  return act(async () => {
    action();
    await new Promise((resolve) => setTimeout(resolve, 20));
  });
}

export function tapAndDeliver(name: string | RegExp, role?: string) {
  tap(name, role);
  return runAndDeliver(() => undefined);
}

/** Returns the app's services, and a factory of devices that run the sessions without screens. */
async function createNetwork(conditions = {}) {
  const createConnectivity = createFakeDeviceFactory();
  const services = await createFakeServices({
    connectivity: createConnectivity('app', conditions),
  });

  async function createPeer(name: string) {
    const peerServices = await createFakeServices({
      connectivity: createConnectivity(name),
      random: createFakeRandom(peerStoppers.length + 2),
    });
    const stores = await openStores(peerServices);
    const transports = createTransports(peerServices);
    const sync = createSync({ stores, services: peerServices, transports });
    peerStoppers.push(sync.start());
    return { ...stores, ...sync, transports, connectivity: peerServices.connectivity };
  }

  return { services, createPeer };
}

/** Returns the code that the Host screen shows, with a space between its characters. */
export async function readJoinCode(root = screen) {
  const code = await root.findByRole('img', { name: /^Join code/ });
  return code.props['aria-label'].replace('Join code ', '');
}

/** Renders the app on the Host screen of a new game, before hosting has started. */
export async function renderHostSetup(conditions = {}, options?: TestGameOptions) {
  const network = await createNetwork(conditions);
  await renderApp((stores) => createGame(stores, options), network.services);
  tap(/^Resume/);
  tap('Menu');
  tap('Play together');
  return network;
}

/** Renders the app hosting over Wi-Fi, on the Host screen. */
export async function renderHost(options?: TestGameOptions) {
  const { services, createPeer } = await renderHostSetup({}, options);
  await tapAndDeliver('Start hosting');
  const joinCode = await readJoinCode();

  async function requestJoin(name: string) {
    const peer = await createPeer(name);
    await runAndDeliver(() => void peer.guest.joinSession({ kind: 'wifi', joinCode }, name));
    return peer;
  }

  async function admitGuest(name: string) {
    const peer = await requestJoin(name);
    await tapAndDeliver(`Let in ${name}`);
    return peer;
  }

  return { services, requestJoin, admitGuest };
}

/** Renders the app on the Join screen. Ravi hosts a game of Ravi and Mia on another device. */
export async function renderJoin({ transport = 'wifi', conditions = {} } = {}) {
  const { services, createPeer } = await createNetwork(conditions);
  const peer = await createPeer('Ravi');
  const gameId = createGame(peer, { title: 'Hearts' });
  unwrapResult(await peer.host.startHosting({ gameId, transport, hostName: 'Ravi' }));
  await renderApp(undefined, services);
  tap('Join');
  const getSession = () => peer.host.getStatus().session;
  return {
    services,
    createPeer,
    peer,
    gameId,
    getSession,
    joinCode: getSession().address.joinCode,
    approveRequest: () =>
      runAndDeliver(() => peer.host.approveRequest(getSession().requests[0].id)),
  };
}

export function submitJoinCode(joinCode: string, name = 'Mia') {
  typeText('Join code', joinCode);
  typeText('Your name', name);
  return tapAndDeliver('Ask to join');
}

/** Renders the app on the score screen of the game that it joined. */
export async function renderGuest(name = 'Mia') {
  const fixture = await renderJoin();
  await submitJoinCode(fixture.joinCode, name);
  await fixture.approveRequest();
  return fixture;
}

/** Closes the links of `connectivity` and makes each reconnect fail at once. */
export function turnWifiOff(connectivity) {
  return runAndDeliver(() => {
    connectivity.setConditions({ hasWifi: false });
    connectivity.dropLinks();
  });
}
