import type { Failure } from '../../result';
import { getOpenRound } from '../../rounds';
import { computeRanks, createStandings } from '../../standings';
import type { GameResult, GameState } from '../../types';
import type { GameDefinition, ScorecardRow } from '../gameDefinition';
import { buildRoundScorecard, sumRoundPoints, validateRoundEntries } from '../roundScoring';
import { getCompletedPhaseCount, getPhaseCompletions, PHASE_COUNT } from './phases';

function scoreGame(state: GameState): GameResult {
  const totals = sumRoundPoints(state);
  const seats = totals.map((total, seat) => ({
    total,
    completions: getPhaseCompletions(state, seat),
  }));
  const ranks = computeRanks(
    seats,
    (first, second) =>
      second.completions.length - first.completions.length || first.total - second.total,
  );
  // Another player can complete phase 10 in the same round, so that round must be closed.
  const openRound = getOpenRound(state);
  const isEndConditionMet = seats.some(({ completions }) => {
    const lastPhaseEntry = completions[PHASE_COUNT - 1];
    return lastPhaseEntry !== undefined && lastPhaseEntry.round < openRound;
  });
  return { standings: createStandings(totals, ranks), isEndConditionMet };
}

function buildScorecard(state: GameState): ScorecardRow[] {
  const completionsBySeat = state.players.map(({ seat }) => getPhaseCompletions(state, seat));
  const cells = state.roundEntries.map((entry) => {
    const { seat, round, points: value } = entry;
    const phase = (completionsBySeat[seat] ?? []).indexOf(entry) + 1;
    return { seat, round, cell: phase === 0 ? { value } : { value, note: `Phase ${phase}` } };
  });
  const totals = sumRoundPoints(state).map((value, seat) => ({
    value,
    note: `${getCompletedPhaseCount(state, seat)} of ${PHASE_COUNT}`,
  }));
  return buildRoundScorecard(state, cells, totals);
}

function validateRows({ roundEntries }: GameState): Failure | null {
  if (roundEntries.some(({ points }) => points < 0)) {
    return { code: 'negativePoints', message: 'A Phase 10 round scores 0 points or more.' };
  }
  return validateRoundEntries(roundEntries, 'phaseDone');
}

export const phase10Definition: GameDefinition = {
  defaultSetup: { type: 'phase10', title: 'Phase 10', winMode: 'low', target: null, options: {} },
  minimumPlayerCount: 2,
  tables: ['roundEntries'],
  scoreGame,
  isSeatComplete: (state, seat) => getCompletedPhaseCount(state, seat) === PHASE_COUNT,
  buildScorecard,
  validateRows,
};
