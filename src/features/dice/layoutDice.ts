import { createRange } from '../../scoring/numbers';

export const DIE_GAP = 6;
const MAX_DIE_SIZE = 210;

/** Returns the grid that gives `dieCount` dice the largest size within `width` by `height`. */
export function layoutDice(
  dieCount: number,
  width: number,
  height: number,
): { columnCount: number; dieSize: number } {
  return createRange(1, dieCount)
    .map((columnCount) => {
      const rowCount = Math.ceil(dieCount / columnCount);
      const cellSize = Math.min(width / columnCount, height / rowCount);
      return { columnCount, dieSize: Math.min(MAX_DIE_SIZE, Math.floor(cellSize) - DIE_GAP) };
    })
    .reduce((best, layout) => (layout.dieSize >= best.dieSize ? layout : best));
}
