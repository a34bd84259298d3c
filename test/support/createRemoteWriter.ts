import { act } from '@testing-library/react-native';

import { applyRowChanges } from '../../src/scoring/rowChanges';
import type { GameState, RowChange } from '../../src/scoring/types';
import { GameStore } from '../../src/store/GameStore';
import { unwrapResult } from './createTestStores';

/** Call before rendering. Returns a function that writes to the open game the way that sync does. */
export function createRemoteWriter() {
  const getGame = jest.spyOn(GameStore.prototype, 'getGame');
  return (createChanges: (state: GameState) => RowChange[]) => {
    // The app opens its own store, which is the last one to have loaded a game.
    const games = getGame.mock.contexts.at(-1);
    const gameId = getGame.mock.lastCall?.[0];
    if (!(games instanceof GameStore) || !gameId) throw new Error('The app has not opened a game');
    const { state } = unwrapResult(games.getGame(gameId));
    const nextState = applyRowChanges(state, createChanges(state));
    act(() => unwrapResult(games.commitSyncedState(nextState, { hook: () => null })));
  };
}
