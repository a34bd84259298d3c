import { QWIXX_LOCKED_COLORS_TO_END } from '../../scoring/games/qwixx/rows';
import { getLockedColors } from '../../scoring/games/qwixx/sheet';
import type { GameState } from '../../scoring/types';

export function describeLocks(state: GameState): string {
  const lockCount = getLockedColors(state).length;
  return lockCount < QWIXX_LOCKED_COLORS_TO_END
    ? `${lockCount} of ${QWIXX_LOCKED_COLORS_TO_END} rows locked`
    : `${lockCount} rows locked`;
}
