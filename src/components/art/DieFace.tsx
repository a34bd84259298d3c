import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

// Indexes into a 3×3 grid, row by row, for the values 1 to 6.
const PIP_GRID_INDEXES = [
  [4],
  [2, 6],
  [2, 4, 6],
  [0, 2, 6, 8],
  [0, 2, 4, 6, 8],
  [0, 2, 3, 5, 6, 8],
];

/** Returns the pip centers for `value` on a face of 100×100 units. */
export function getPipCenters(value: number): { x: number; y: number }[] {
  return (PIP_GRID_INDEXES[value - 1] ?? []).map((index) => ({
    x: 27 + 23 * (index % 3),
    y: 27 + 23 * Math.floor(index / 3),
  }));
}

interface DieFaceProps {
  value: number;
  size: number;
  faceColor: string;
  pipColor: string;
}

export function DieFace({ value, size, faceColor, pipColor }: DieFaceProps): ReactNode {
  const pipPath = getPipCenters(value)
    .map(({ x, y }) => `M${x - 9} ${y}a9 9 0 1 0 18 0a9 9 0 1 0 -18 0`)
    .join('');
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={faceColor} />
      <Path d={pipPath} fill={pipColor} />
    </Svg>
  );
}
