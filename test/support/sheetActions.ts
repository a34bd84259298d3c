import { act, screen } from '@testing-library/react-native';

import { createQwixxToggleChanges } from '../../src/scoring/games/qwixx/sheet';
import { createYahtzeeBoxChanges } from '../../src/scoring/games/yahtzee/sheet';
import { applyRowChanges } from '../../src/scoring/rowChanges';
import {
  YAHTZEE_BOX_NAMES,
  type GameState,
  type QwixxColor,
  type RowChange,
  type YahtzeeBoxName,
} from '../../src/scoring/types';
import { GameStore } from '../../src/store/GameStore';
import type { Stores } from '../../src/store/openStores';
import { getState, unwrapResult } from './createTestStores';
import { tap } from './renderApp';

export function commitBoxes(
  stores: Stores,
  gameId: string,
  seat: number,
  values: Partial<Record<YahtzeeBoxName, number>>,
) {
  const state = getState(stores, gameId);
  const changes = YAHTZEE_BOX_NAMES.flatMap((box) => {
    const value = values[box];
    return value === undefined ? [] : createYahtzeeBoxChanges(state, seat, box, value);
  });
  unwrapResult(stores.games.commitMutation({ gameId, changes }));
}

export function commitMarks(
  stores: Stores,
  gameId: string,
  { seat, row, numbers }: { seat: number; row: QwixxColor; numbers: number[] },
) {
  const state = getState(stores, gameId);
  const changes = numbers.flatMap((number) =>
    createQwixxToggleChanges(state, { seat, row, number }),
  );
  unwrapResult(stores.games.commitMutation({ gameId, changes }));
}

/** Enters `value` in the selected player's Yahtzee box with the label `box`. */
export function enterBox(box: string, value: number) {
  tap(new RegExp(`^${box}, `));
  tap(String(value), 'radio');
}

export function getSelectedTab() {
  return screen.getByRole('tab', { selected: true });
}

/** Call before rendering. Returns a function that writes to the open game the way that sync does. */
export function createRemoteWriter() {
  const getGame = jest.spyOn(GameStore.prototype, 'getGame');
  return (createChanges: (state: GameState) => RowChange[]) => {
    const games = getGame.mock.contexts.at(-1);
    const gameId = getGame.mock.lastCall?.[0];
    if (!(games instanceof GameStore) || !gameId) throw new Error('The app has not opened a game');
    const { state } = unwrapResult(games.getGame(gameId));
    const nextState = applyRowChanges(state, createChanges(state));
    act(() => unwrapResult(games.commitSyncedState(nextState, { hook: () => null })));
  };
}
