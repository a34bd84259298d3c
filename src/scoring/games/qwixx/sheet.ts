import { sumValues } from '../../numbers';
import { createRowDeletion, createRowUpsert } from '../../rowChanges';
import {
  type GameState,
  QWIXX_COLORS,
  type QwixxColor,
  type QwixxMark,
  type RowChange,
} from '../../types';
import { createSeatCountChanges, getSeatCount } from '../seatCounts';
import { getQwixxRowPoints, QWIXX_MARKS_TO_LOCK, QWIXX_PENALTY_POINTS, QWIXX_ROWS } from './rows';

/**
 * `skipped` (left of a mark) and `closed` (another player locked the color) can be marked after a
 * confirmation. `needsFiveMarks` cannot be marked.
 */
export type QwixxNumberStatus = 'open' | 'marked' | 'skipped' | 'needsFiveMarks' | 'closed';

export type QwixxPosition = Omit<QwixxMark, 'locked'>;

export interface QwixxRow {
  color: QwixxColor;
  /** In left-to-right order. */
  cells: { number: number; status: QwixxNumberStatus }[];
  /** Includes the lock. */
  markCount: number;
  points: number;
  /** Whether this player locked the row. */
  isLocked: boolean;
  /** Whether any player locked this color. */
  isClosed: boolean;
}

interface QwixxSheet {
  /** In the order of `QWIXX_COLORS`. */
  rows: QwixxRow[];
  penaltyCount: number;
  /** Zero or negative. */
  penaltyPoints: number;
  total: number;
}

export function getLockedColors({ qwixxMarks }: GameState): QwixxColor[] {
  return QWIXX_COLORS.filter((color) =>
    qwixxMarks.some((mark) => mark.locked && mark.row === color),
  );
}

export function getQwixxRow(state: GameState, seat: number, color: QwixxColor): QwixxRow {
  const { numbers, lastNumber } = QWIXX_ROWS[color];
  const colorMarks = state.qwixxMarks.filter((mark) => mark.row === color);
  const markedNumbers = colorMarks.filter((mark) => mark.seat === seat).map((mark) => mark.number);
  const lastMarkIndex = numbers.findLastIndex((number) => markedNumbers.includes(number));
  const isLocked = markedNumbers.includes(lastNumber);
  const isClosed = colorMarks.some(({ locked }) => locked);
  const markCount = markedNumbers.length + (isLocked ? 1 : 0);

  function getStatus(number: number, index: number): QwixxNumberStatus {
    if (markedNumbers.includes(number)) return 'marked';
    if (index < lastMarkIndex) return 'skipped';
    if (number === lastNumber && markCount < QWIXX_MARKS_TO_LOCK) return 'needsFiveMarks';
    return isClosed ? 'closed' : 'open';
  }

  const cells = numbers.map((number, index) => ({ number, status: getStatus(number, index) }));
  return { color, cells, markCount, points: getQwixxRowPoints(markCount), isLocked, isClosed };
}

export function getQwixxSheet(state: GameState, seat: number): QwixxSheet {
  const rows = QWIXX_COLORS.map((color) => getQwixxRow(state, seat, color));
  const penaltyCount = getSeatCount(state, 'qwixxPenalties', seat);
  // Subtraction from 0 avoids the negative zero that negation produces.
  const penaltyPoints = 0 - penaltyCount * QWIXX_PENALTY_POINTS;
  const total = sumValues(rows.map(({ points }) => points)) + penaltyPoints;
  return { rows, penaltyCount, penaltyPoints, total };
}

/** Returns the changes that toggle one number. The lock control toggles the row's `lastNumber`. */
export function createQwixxToggleChanges(
  state: GameState,
  { seat, row, number }: QwixxPosition,
): RowChange[] {
  const locked = number === QWIXX_ROWS[row].lastNumber;
  const upsert = createRowUpsert(state, 'qwixxMarks', { seat, row, number, locked });
  return [upsert.before === null ? upsert : createRowDeletion('qwixxMarks', upsert.before)];
}

/** Returns the changes that mark one number, or none if it is already marked. */
export function createQwixxMarkChanges(state: GameState, position: QwixxPosition): RowChange[] {
  return createQwixxToggleChanges(state, position).filter(({ after }) => after !== null);
}

export function createQwixxPenaltyChanges(
  state: GameState,
  seat: number,
  count: number,
): RowChange[] {
  return createSeatCountChanges(state, 'qwixxPenalties', seat, count);
}
