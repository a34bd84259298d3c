import { screen } from '@testing-library/react-native';

import { createQwixxToggleChanges } from '../../src/scoring/games/qwixx/sheet';
import { createYahtzeeBoxChanges } from '../../src/scoring/games/yahtzee/sheet';
import { YAHTZEE_BOX_NAMES, type QwixxColor, type YahtzeeBoxName } from '../../src/scoring/types';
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
