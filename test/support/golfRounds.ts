import { createGolfScoreChanges, createParChanges } from '../../src/scoring/games/golf/round';
import type { Stores } from '../../src/store/openStores';
import { getState, unwrapResult, type TestGameOptions } from './createTestStores';

export function getGolfOptions(courseName: string, holeCount = 9, firstHole = 1): TestGameOptions {
  return {
    type: 'golf',
    title: courseName || 'Golf',
    options: { holeCount, firstHole, courseName },
  };
}

/** Commits `strokesByHole` for `seat`, starting at hole 1. */
export function commitStrokes(
  stores: Stores,
  gameId: string,
  seat: number,
  strokesByHole: number[],
) {
  const state = getState(stores, gameId);
  const changes = strokesByHole.flatMap((strokes, index) =>
    createGolfScoreChanges(state, seat, index + 1, { strokes }),
  );
  unwrapResult(stores.games.commitMutation({ gameId, changes }));
}

export function commitPars(stores: Stores, gameId: string, parsByHole: Record<number, number>) {
  const state = getState(stores, gameId);
  const changes = Object.entries(parsByHole).flatMap(([hole, par]) =>
    createParChanges(state, Number(hole), par),
  );
  unwrapResult(stores.games.commitMutation({ gameId, changes }));
}
