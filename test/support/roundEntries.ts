import { act } from '@testing-library/react-native';

import { createRowUpsert } from '../../src/scoring/rowChanges';
import type { RoundEntry } from '../../src/scoring/types';
import { GameStore } from '../../src/store/GameStore';
import { getState, unwrapResult, type TestGameOptions } from './createTestStores';
import { renderGame } from './renderApp';

/**
 * Renders a game that starts with `entries`. The returned `receiveEntry` stores an entry as sync does
 * when another phone sends one.
 */
export async function renderRoundGame(options: TestGameOptions, entries: RoundEntry[] = []) {
  const getGame = jest.spyOn(GameStore.prototype, 'getGame');
  const services = await renderGame(options, (stores, gameId) => {
    for (const entry of entries) {
      const changes = [createRowUpsert(getState(stores, gameId), 'roundEntries', entry)];
      unwrapResult(stores.games.commitMutation({ gameId, changes }));
    }
  });
  // The app opens its own store, which is the last one to have loaded a game.
  const games = getGame.mock.contexts.at(-1);
  const [gameId] = getGame.mock.lastCall;
  getGame.mockRestore();

  function receiveEntry(entry: RoundEntry) {
    const { state } = unwrapResult(games.getGame(gameId));
    const nextState = { ...state, roundEntries: [...state.roundEntries, entry] };
    act(() => unwrapResult(games.commitSyncedState(nextState, { hook: () => {} })));
  }
  return { services, receiveEntry };
}
