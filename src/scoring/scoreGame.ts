import { getGameDefinition } from './games/getGameDefinition';
import type { GameResult, GameState } from './types';

/** Derives totals, ranks and the end condition from valid rows in any order, with any gaps. */
export function scoreGame(state: GameState): GameResult {
  return getGameDefinition(state.game.type).scoreGame(state);
}
