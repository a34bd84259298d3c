import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeRandom } from '../../../dev/fakes/createFakeRandom';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createRandom, type Random } from '../../../dev/samples/random';
import { openStores } from '../../../src/store/openStores';
import { createSync } from '../../../src/sync/createSync';
import { createGame, getState, unwrapResult } from '../../support/createTestStores';
import { getFollowedSession, getHostedSession, startHosting } from '../sessionFixtures';
import { Ledger } from './Ledger';
import { Network } from './Network';
import { VirtualClock } from './VirtualClock';

const GUEST_NAMES = ['Mia', 'Noor', 'Theo'];
const MAX_SETTLE_SECONDS = 60;

/** One host and three guests, each with its real sessions and its own SQLite database. */
export class World {
  readonly host = { name: 'Ravi' };
  readonly guests = GUEST_NAMES.map((name) => ({ name }));
  readonly devices = [this.host, ...this.guests];
  readonly gameIds = [];
  readonly clock = new VirtualClock();
  readonly ledger = new Ledger(this.host);
  readonly random: Random;
  readonly network: Network;

  constructor(seed: number) {
    this.random = createRandom(seed);
    this.network = new Network(this.random, this.ledger);
  }

  async setUp(type) {
    for (const [index, device] of this.devices.entries()) {
      const services = await createFakeServices({ random: createFakeRandom(index) });
      const { openClient } = services.sqlite;
      services.sqlite.openClient = () => (device.client = openClient());
      device.services = services;
      await this.launchDevice(device);
    }
    this.gameIds.push(createGame(this.host, { type, names: ['Ravi', 'Mia', 'Noor'] }));
    await startHosting(this.host, this.gameIds[0]);
    await this.settle();
  }

  /** Frees the databases, whose memory is outside the JavaScript heap. */
  tearDown() {
    this.devices.forEach((device) => device.client?.closeSync());
  }

  /** Simulates a crash: nothing in memory survives, and the peers may not be told. */
  async restartDevice(device) {
    this.network.dropLinks(device);
    device.stopSync();
    const previousClient = device.client;
    await this.launchDevice(device);
    previousClient.closeSync();
  }

  getSharedGameId() {
    return getHostedSession(this.host).gameId;
  }

  reopenGame(gameId) {
    if (getState(this.host, gameId).game.status === 'active') return;
    unwrapResult(this.host.games.reopenGame(gameId));
  }

  /** Makes `guest` ask to join, unless it has a session that can reconnect or is already asking. */
  requestJoin(guest) {
    const { join, session } = guest.guest.getStatus();
    const isJoining = join.state !== 'idle' && join.state !== 'failed';
    const hasSession = session && session.state !== 'removed' && session.state !== 'hostStopped';
    if (isJoining || hasSession) return;
    void guest.guest.joinSession(getHostedSession(this.host).address, guest.name);
  }

  approveRequests() {
    getHostedSession(this.host).requests.forEach(({ id }) => this.host.host.approveRequest(id));
  }

  async finishStep() {
    await flushPromises();
    for (const guest of this.guests) {
      this.gameIds.forEach((gameId) => this.ledger.recordRejections(guest, gameId));
    }
  }

  /** Runs without faults until each guest is connected and follows the shared game. */
  async settle() {
    this.guests.forEach((guest) => (guest.isOutOfRange = false));
    for (let second = 0; second < MAX_SETTLE_SECONDS; second += 1) {
      this.guests.forEach((guest) => this.requestJoin(guest));
      await this.finishStep();
      while (this.network.deliverPacket()) this.approveRequests();
      await this.finishStep();
      if (this.guests.every((guest) => this.isFollowingHost(guest))) return;
      this.clock.advanceTime(1000);
    }
    throw new Error(`The guests did not reconnect within ${MAX_SETTLE_SECONDS} s`);
  }

  private isFollowingHost(guest) {
    const session = getFollowedSession(guest);
    return (
      session?.state === 'connected' &&
      session.gameId === this.getSharedGameId() &&
      this.network.hasIntactLink(guest)
    );
  }

  private async launchDevice(device) {
    const { services } = device;
    const stores = await openStores(services);
    const transports = this.network.createTransports(device);
    const sync = createSync({ stores, services, transports, startTimer: this.clock.startTimer });
    Object.assign(device, stores, sync);
    device.stopSync = sync.start();
    await flushPromises();
  }
}
