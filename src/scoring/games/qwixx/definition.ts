import { findFailure } from '../../failures';
import { isIntegerInRange } from '../../numbers';
import type { Failure } from '../../result';
import { applyRowChanges } from '../../rowChanges';
import { rankTotals } from '../../standings';
import {
  type GameResult,
  type GameState,
  QWIXX_COLORS,
  type QwixxMark,
  type RowChange,
  type SeatCount,
} from '../../types';
import type { GameDefinition, ScorecardRow } from '../gameDefinition';
import {
  MAX_QWIXX_PENALTY_COUNT,
  QWIXX_LOCKED_COLORS_TO_END,
  QWIXX_MARKS_TO_LOCK,
  QWIXX_ROWS,
} from './rows';
import { getLockedColors, getQwixxRow, getQwixxSheet } from './sheet';

function scoreGame(state: GameState): GameResult {
  const totals = state.players.map(({ seat }) => getQwixxSheet(state, seat).total);
  return {
    standings: rankTotals(totals, 'high'),
    isEndConditionMet:
      getLockedColors(state).length >= QWIXX_LOCKED_COLORS_TO_END ||
      state.qwixxPenalties.some(({ count }) => count === MAX_QWIXX_PENALTY_COUNT),
  };
}

function buildScorecard(state: GameState): ScorecardRow[] {
  const sheets = state.players.map(({ seat }) => getQwixxSheet(state, seat));
  const colorRows = QWIXX_COLORS.map((color): ScorecardRow => ({
    label: QWIXX_ROWS[color].label,
    kind: 'entry',
    cells: state.players.map(({ seat }) => {
      const { points, isLocked } = getQwixxRow(state, seat, color);
      return isLocked ? { value: points, note: 'locked' } : { value: points };
    }),
  }));
  const penaltyCells = sheets.map(({ penaltyPoints }) => ({ value: penaltyPoints }));
  return [
    ...colorRows,
    { label: 'Penalties', kind: 'entry', cells: penaltyCells },
    { label: 'Total', kind: 'total', cells: sheets.map(({ total }) => ({ value: total })) },
  ];
}

function validateMark({ row, number, locked }: QwixxMark): Failure | null {
  const { numbers, lastNumber } = QWIXX_ROWS[row];
  if (!numbers.includes(number)) {
    return { code: 'invalidMark', message: 'A Qwixx row has the numbers 2 to 12.' };
  }
  if (locked === (number === lastNumber)) return null;
  return { code: 'invalidLock', message: 'A row’s last number and its lock are marked together.' };
}

function validatePenalty({ count }: SeatCount): Failure | null {
  if (isIntegerInRange(count, 0, MAX_QWIXX_PENALTY_COUNT)) return null;
  const message = `A player can have 0 to ${MAX_QWIXX_PENALTY_COUNT} penalties.`;
  return { code: 'invalidPenaltyCount', message };
}

function validateEntryOrder(state: GameState, change: RowChange): Failure | null {
  if (change.table !== 'qwixxMarks') return null;
  const mark = change.after ?? change.before;
  // Adding an ordinary mark only brings a row closer to the required count.
  if (mark === null || change.after?.locked === false) return null;
  const marks = applyRowChanges(state, [change]).qwixxMarks.filter(
    ({ seat, row }) => seat === mark.seat && row === mark.row,
  );
  if (!marks.some(({ locked }) => locked) || marks.length > QWIXX_MARKS_TO_LOCK) return null;
  const message = mark.locked
    ? `Mark five numbers in the ${mark.row} row before the ${mark.number} and its lock.`
    : 'A locked row needs five other marks. Unlock it first.';
  return { code: 'lockNeedsFiveMarks', message };
}

export const qwixxDefinition: GameDefinition = {
  defaultSetup: { type: 'qwixx', title: 'Qwixx', winMode: 'high', target: null, options: {} },
  minimumPlayerCount: 2,
  tables: ['qwixxMarks', 'qwixxPenalties'],
  scoreGame,
  isSeatComplete: (_state, _seat, result) => result.isEndConditionMet,
  buildScorecard,
  validateRows: (state) =>
    findFailure(state.qwixxMarks, validateMark) ??
    findFailure(state.qwixxPenalties, validatePenalty),
  validateEntryOrder,
};
