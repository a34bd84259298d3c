import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createPlayers as createSamplePlayers } from '../../dev/samples/createGameState';
import { getDefaultSetup } from '../../src/scoring/gameSetup';
import type { Result } from '../../src/scoring/result';
import { createRowUpsert } from '../../src/scoring/rowChanges';
import type { GameSetup, GameType } from '../../src/scoring/types';
import { openStores, type Stores } from '../../src/store/openStores';

export async function createTestStores(overrides = {}) {
  const services = await createFakeServices(overrides);
  return { services, ...(await openStores(services)) };
}

export function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`Expected success, received failure ${result.failure.code}`);
  return result.value;
}

export function createPlayers(stores: Stores, names: string[]) {
  return createSamplePlayers(names).map(({ name, color }) =>
    unwrapResult(stores.players.createPlayer({ name, color })),
  );
}

export interface TestGameOptions extends Partial<GameSetup> {
  type?: GameType;
  names?: string[];
}

/** Creates the players and the game, and returns the game's id. */
export function createGame(
  stores: Stores,
  { type = 'custom', names = ['Ravi', 'Mia'], ...setup }: TestGameOptions = {},
) {
  const participants = createPlayers(stores, names).map(({ id, name, color }) => ({
    playerId: id,
    displayName: name,
    color,
  }));
  return unwrapResult(
    stores.games.createGame({ setup: { ...getDefaultSetup(type), ...setup }, participants }),
  );
}

export function getState(stores: Stores, gameId: string) {
  return unwrapResult(stores.games.getGame(gameId)).state;
}

export function commitPoints(
  stores: Stores,
  gameId: string,
  entry: { seat: number; round: number; points: number },
) {
  const change = createRowUpsert(getState(stores, gameId), 'roundEntries', { ...entry, meta: {} });
  return stores.games.commitMutation({ gameId, changes: [change] });
}

/** Commits `rounds`, indexed as `[round - 1][seat]`. */
export function commitRounds(stores: Stores, gameId: string, rounds: number[][]) {
  rounds.forEach((pointsBySeat, roundIndex) =>
    pointsBySeat.forEach((points, seat) =>
      unwrapResult(commitPoints(stores, gameId, { seat, round: roundIndex + 1, points })),
    ),
  );
}
