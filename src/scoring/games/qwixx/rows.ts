import { createRange } from '../../numbers';
import type { QwixxColor } from '../../types';

export const QWIXX_MARKS_TO_LOCK = 5;
export const QWIXX_LOCKED_COLORS_TO_END = 2;
export const QWIXX_PENALTY_POINTS = 5;
export const MAX_QWIXX_PENALTY_COUNT = 4;

const ASCENDING_ROW = { numbers: createRange(2, 12), lastNumber: 12 };
const DESCENDING_ROW = { numbers: createRange(2, 12).reverse(), lastNumber: 2 };

/** `numbers` are in left-to-right order. Marking `lastNumber` locks the row. */
export const QWIXX_ROWS: Record<
  QwixxColor,
  { label: string; numbers: number[]; lastNumber: number }
> = {
  red: { label: 'Red', ...ASCENDING_ROW },
  yellow: { label: 'Yellow', ...ASCENDING_ROW },
  green: { label: 'Green', ...DESCENDING_ROW },
  blue: { label: 'Blue', ...DESCENDING_ROW },
};

/** `markCount` includes the lock. */
export function getQwixxRowPoints(markCount: number): number {
  return (markCount * (markCount + 1)) / 2;
}
