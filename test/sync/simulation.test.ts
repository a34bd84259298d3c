import { selectGameState } from '../../src/db/gameRepository';
import { createRange } from '../../src/scoring/numbers';
import { diffScoreRows } from '../../src/scoring/rowDifferences';
import { GAME_TYPES } from '../../src/scoring/types';
import { getState, unwrapResult } from '../support/createTestStores';
import { getUndelivered } from './sessionFixtures';
import { runRandomAction } from './simulation/actions';
import { World } from './simulation/World';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);
const STEP_COUNT = 200;
const CORRECT_OUTCOMES = ['applied', 'noOp', 'rejected'];

const CASES = createRange(FIRST_SEED, FIRST_SEED + SEED_COUNT - 1).map((seed) => [
  seed,
  GAME_TYPES[seed % GAME_TYPES.length],
]);

/** Reads the game from SQLite, without the fields that differ between devices. */
function readSharedState(device, gameId) {
  const state = selectGameState(device.storage.database, gameId);
  expect(diffScoreRows(state, getState(device, gameId))).toEqual([]);
  return {
    ...state,
    game: { ...state.game, sessionId: null },
    players: state.players.map((player) => ({ ...player, playerId: null })),
  };
}

async function expectConvergence(world) {
  await world.settle();
  const gameId = world.getSharedGameId();
  const hostState = readSharedState(world.host, gameId);
  for (const guest of world.guests) {
    expect(getUndelivered(guest, gameId).pending).toEqual([]);
    const guestState = readSharedState(guest, gameId);
    expect(diffScoreRows(hostState, guestState)).toEqual([]);
    expect([guestState.game, guestState.players]).toEqual([hostState.game, hostState.players]);
  }
}

let world;
afterEach(() => world.tearDown());

it.each(CASES)('converges with one outcome per mutation: seed %i, %s', async (seed, type) => {
  world = new World(seed);
  await world.setUp(type);

  for (let step = 0; step < STEP_COUNT; step += 1) await runRandomAction(world);
  // A rare seed finishes the game before any guest has made an entry.
  while (world.ledger.listOutcomes().length === 0) await runRandomAction(world);

  await expectConvergence(world);
  // A guest who rejoined during a later game delivers an earlier queue when that game is shared.
  for (const gameId of world.gameIds.slice(0, -1)) {
    world.reopenGame(gameId);
    unwrapResult(world.host.host.shareGame(gameId));
    await expectConvergence(world);
  }
  const outcomes = world.ledger.listOutcomes();
  expect(outcomes.filter((outcome) => !CORRECT_OUTCOMES.includes(outcome))).toEqual([]);
  const errors = world.devices.flatMap(({ services }) => services.errorReporter.reportedErrors);
  expect(errors.filter((error) => !/disk is full/.test(`${error} ${error.cause}`))).toEqual([]);
});
