import type { ScorecardRow } from './games/gameDefinition';
import { getGameDefinition } from './games/getGameDefinition';
import type { GameState } from './types';

export type { ScorecardRow };

/** Returns the game as a table with one column per seat. The last row holds the totals. */
export function buildScorecard(state: GameState): ScorecardRow[] {
  return getGameDefinition(state.game.type).buildScorecard(state);
}
