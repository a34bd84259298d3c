import { createRandomChanges } from '../../../dev/samples/createRandomChanges';
import { createRandomCorrection } from '../../../dev/samples/createRandomCorrection';
import { getState, unwrapResult } from '../../support/createTestStores';
import {
  createNextGame,
  getFollowedSession,
  getHostedSession,
  getUndelivered,
  startHosting,
} from '../sessionFixtures';
import type { World } from './World';

/** Runs `write` for a random device's current game. The store may refuse it, as for a user. */
function writeOnRandomDevice(world: World, write) {
  const device = world.random.pickItem(world.devices);
  const isHost = device === world.host;
  const gameId = isHost ? world.getSharedGameId() : getFollowedSession(device)?.gameId;
  if (!gameId) return;
  if (write(device, gameId).ok && !isHost) world.ledger.recordMutation(device, gameId);
}

function commitRandomChanges(world: World, createChanges) {
  writeOnRandomDevice(world, (device, gameId) => {
    const changes = createChanges(getState(device, gameId), world.random);
    return device.games.commitMutation({ gameId, changes });
  });
}

function deliverPackets({ network, random }: World) {
  for (let count = random.getInteger(1, 8); count > 0; count -= 1) network.deliverPacket();
}

function deliverWithFailingWrites(world: World) {
  const { sqlite } = world.random.pickItem(world.devices).services;
  sqlite.failStatements(/^commit/);
  deliverPackets(world);
  sqlite.clearFailures();
}

function resolveRejection(world: World) {
  const guest = world.random.pickItem(world.guests);
  const gameId = getFollowedSession(guest)?.gameId;
  const rejection = gameId && getUndelivered(guest, gameId).rejected[0];
  if (!rejection) return;
  const result = guest.joinedGames.resubmitRejection(gameId, rejection.id);
  if (!result.ok) unwrapResult(guest.joinedGames.dismissRejection(gameId, rejection.id));
  else if (rejection.changes.length > 0) world.ledger.recordMutation(guest, gameId);
}

function toggleRange({ network, random, guests }: World) {
  const guest = random.pickItem(guests);
  guest.isOutOfRange = !guest.isOutOfRange && random.getBoolean(50);
  if (guest.isOutOfRange) network.dropLinks(guest);
  else guest.guest.retryConnection();
}

function removeGuest({ host, random }: World) {
  const { guests } = getHostedSession(host);
  if (guests.length > 0) unwrapResult(host.host.removeGuest(random.pickItem(guests).id));
}

async function restartHosting(world: World) {
  const gameId = world.getSharedGameId();
  unwrapResult(world.host.host.stopHosting());
  world.reopenGame(gameId);
  await startHosting(world.host, gameId);
}

function addLatePlayer(world: World) {
  const participant = { playerId: null, displayName: 'Ida', color: '#FF7A66' };
  // Some games refuse a starting score, which is as valid a step as one that succeeds.
  world.host.games.addGamePlayer(world.getSharedGameId(), participant, 0);
}

/** Reopens an ended game or replaces it with a rematch. */
function continuePlay(world: World) {
  const gameId = world.getSharedGameId();
  if (getState(world.host, gameId).game.status === 'active') return;
  if (world.random.getBoolean(60)) world.reopenGame(gameId);
  else world.gameIds.push(createNextGame(world.host, gameId));
}

const WEIGHTED_ACTIONS: [number, (world: World) => unknown][] = [
  [70, deliverPackets],
  [40, (world) => commitRandomChanges(world, createRandomChanges)],
  [16, (world) => commitRandomChanges(world, createRandomCorrection)],
  [12, (world) => writeOnRandomDevice(world, ({ games }, gameId) => games.undoMutation(gameId))],
  [5, (world) => writeOnRandomDevice(world, ({ games }, gameId) => games.redoMutation(gameId))],
  [5, resolveRejection],
  [8, ({ network }) => network.resendMutation()],
  [12, ({ clock, random }) => clock.advanceTime(random.getInteger(100, 2500))],
  [3, deliverWithFailingWrites],
  [3, ({ network, random, guests }) => network.dropLinks(random.pickItem(guests))],
  [4, toggleRange],
  [3, (world) => world.restartDevice(world.random.pickItem(world.devices))],
  [1, removeGuest],
  [1, (world) => (world.random.getBoolean(40) ? restartHosting(world) : undefined)],
  [8, (world) => world.guests.forEach((guest) => world.requestJoin(guest))],
  [8, (world) => world.approveRequests()],
  [1, addLatePlayer],
  [2, (world) => world.host.games.finishGame(world.getSharedGameId())],
  [12, continuePlay],
];

const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) => Array(weight).fill(action));

export async function runRandomAction(world: World) {
  await world.random.pickItem(ACTIONS)(world);
  await world.finishStep();
}
