import type { GameResult, GameState } from '../../types';
import type { GameDefinition, ScorecardRow } from '../gameDefinition';
import {
  buildRoundScorecard,
  scoreTargetGame,
  validateRoundEntries,
  validateTarget,
} from '../roundScoring';

function isSeatComplete(state: GameState, seat: number, result: GameResult): boolean {
  const entries = state.roundEntries.filter((entry) => entry.seat === seat);
  const hasPlayedFromStart = entries.length > 0 && !entries.some(({ meta }) => meta.startingScore);
  return hasPlayedFromStart && (state.game.target === null || result.isEndConditionMet);
}

function buildScorecard(state: GameState): ScorecardRow[] {
  const cells = state.roundEntries.map(({ seat, round, points, meta }) => ({
    seat,
    round,
    cell: meta.startingScore ? { value: points, note: 'joined' } : { value: points },
  }));
  return buildRoundScorecard(state, cells);
}

export const customDefinition: GameDefinition = {
  defaultSetup: { type: 'custom', title: 'Any game', winMode: 'high', target: null, options: {} },
  minimumPlayerCount: 1,
  tables: ['roundEntries'],
  scoreGame: scoreTargetGame,
  isSeatComplete,
  buildScorecard,
  validateSetup: validateTarget,
  validateRows: (state) => validateRoundEntries(state.roundEntries, 'startingScore'),
};
