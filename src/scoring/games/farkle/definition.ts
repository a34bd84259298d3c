import { findFailure } from '../../failures';
import { isIntegerInRange } from '../../numbers';
import type { Failure } from '../../result';
import { rankTotals } from '../../standings';
import type { GameResult, GameSetup, GameState, RoundEntry, RowChange } from '../../types';
import type { GameDefinition, ScorecardCell, ScorecardRow } from '../gameDefinition';
import { buildRoundScorecard, validateRoundEntries } from '../roundScoring';
import {
  DEFAULT_FARKLE_ENTRY_THRESHOLD,
  DEFAULT_FARKLE_TARGET,
  FARKLE_ENTRY_THRESHOLDS,
  FARKLE_TARGET_RANGE,
} from './constants';
import { type FarkleTurn, getFarkleProgress, getTurnIndex, validateBankedPoints } from './turns';

function scoreGame(state: GameState): GameResult {
  const { totals, isFinalRoundComplete } = getFarkleProgress(state);
  return { standings: rankTotals(totals, 'high'), isEndConditionMet: isFinalRoundComplete };
}

const TURN_NOTES = { farkled: 'Farkle', belowThreshold: 'too low', afterFinalRound: 'too late' };

/** A turn that does not count has the value 0, so that each column adds up to its total. */
function createTurnCell({ status, points }: FarkleTurn): ScorecardCell {
  if (status === 'counted') return { value: points };
  return { value: 0, note: TURN_NOTES[status] };
}

function buildScorecard(state: GameState): ScorecardRow[] {
  const { turns, totals } = getFarkleProgress(state);
  return buildRoundScorecard(
    state,
    turns.map((turn) => ({ seat: turn.seat, round: turn.round, cell: createTurnCell(turn) })),
    totals.map((value) => ({ value })),
  );
}

function validateSetup({ target, options }: GameSetup): Failure | null {
  if (!FARKLE_ENTRY_THRESHOLDS.some((threshold) => threshold === options.entryThreshold)) {
    return { code: 'invalidOptions', message: 'The entry threshold is 500 or 1,000 points.' };
  }
  const { minimum, maximum, step } = FARKLE_TARGET_RANGE;
  if (target === null || !isIntegerInRange(target, minimum, maximum) || target % step !== 0) {
    const message = 'The target runs from 5,000 to 20,000 in steps of 500.';
    return { code: 'invalidTarget', message };
  }
  return null;
}

function validateTurnPoints({ points, meta }: RoundEntry): Failure | null {
  if (meta.farkled) {
    return points === 0 ? null : { code: 'invalidPoints', message: 'A Farkle scores 0 points.' };
  }
  return validateBankedPoints(points);
}

function validateEntryOrder(state: GameState, change: RowChange): Failure | null {
  if (change.table !== 'roundEntries') return null;
  const { before, after } = change;
  const { nextSeat, nextRound, isFinalRoundComplete } = getFarkleProgress(state);
  const nextTurnIndex = getTurnIndex(state, { seat: nextSeat, round: nextRound });

  if (before !== null) {
    if (after !== null || getTurnIndex(state, before) === nextTurnIndex - 1) return null;
    const message = 'Only the last turn can be deleted. Edit this one instead.';
    return { code: 'notLastTurn', message };
  }
  // Filling a gap before the last turn is a correction.
  if (after === null || getTurnIndex(state, after) < nextTurnIndex) return null;
  if (isFinalRoundComplete) {
    const message = 'The final round is over. You can still correct earlier turns.';
    return { code: 'finalRoundComplete', message };
  }
  if (getTurnIndex(state, after) === nextTurnIndex) return null;
  return { code: 'outOfTurn', message: `It is ${state.players[nextSeat]?.displayName}’s turn.` };
}

export const farkleDefinition: GameDefinition = {
  defaultSetup: {
    type: 'farkle',
    title: 'Farkle',
    winMode: 'high',
    target: DEFAULT_FARKLE_TARGET,
    options: { entryThreshold: DEFAULT_FARKLE_ENTRY_THRESHOLD },
  },
  minimumPlayerCount: 2,
  tables: ['roundEntries'],
  scoreGame,
  isSeatComplete: (_state, _seat, result) => result.isEndConditionMet,
  buildScorecard,
  validateSetup,
  validateRows: ({ roundEntries }) =>
    findFailure(roundEntries, validateTurnPoints) ?? validateRoundEntries(roundEntries, 'farkled'),
  validateEntryOrder,
};
