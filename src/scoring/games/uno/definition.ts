import type { Failure } from '../../result';
import type { GameState, RowChange } from '../../types';
import type { GameDefinition, ScorecardRow } from '../gameDefinition';
import {
  buildRoundScorecard,
  scoreTargetGame,
  validateRoundEntries,
  validateTarget,
} from '../roundScoring';
import { findUnoRoundEntry } from './roundWinner';

export const DEFAULT_UNO_TARGET = 500;

function validateWinners({ roundEntries }: GameState): Failure | null {
  const roundCount = new Set(roundEntries.map(({ round }) => round)).size;
  if (roundCount === roundEntries.length && roundEntries.every(({ meta }) => meta.unoWinner)) {
    return null;
  }
  return { code: 'invalidWinner', message: 'An UNO round has exactly one winner.' };
}

function validateEntryOrder(state: GameState, change: RowChange): Failure | null {
  if (change.table !== 'roundEntries' || change.after === null) return null;
  const { points, round } = change.after;
  if (points >= 0 || findUnoRoundEntry(state, round) !== null) return null;
  return { code: 'negativePoints', message: 'A new UNO round scores 0 points or more.' };
}

function buildScorecard(state: GameState): ScorecardRow[] {
  const cells = state.roundEntries.map(({ seat, round, points }) => ({
    seat,
    round,
    cell: { value: points },
  }));
  return buildRoundScorecard(state, cells);
}

export const unoDefinition: GameDefinition = {
  defaultSetup: {
    type: 'uno',
    title: 'UNO',
    winMode: 'high',
    target: DEFAULT_UNO_TARGET,
    options: {},
  },
  minimumPlayerCount: 2,
  tables: ['roundEntries'],
  scoreGame: scoreTargetGame,
  isSeatComplete: (_state, _seat, result) => result.isEndConditionMet,
  buildScorecard,
  validateSetup: validateTarget,
  validateRows: (state) =>
    validateRoundEntries(state.roundEntries, 'unoWinner') ?? validateWinners(state),
  validateEntryOrder,
};
