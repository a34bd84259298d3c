export const FARKLE_POINT_STEP = 50;
export const FARKLE_CHIPS = [50, 100, 200, 300, 500, 1000];

export const FARKLE_ENTRY_THRESHOLDS = [500, 1000];
export const DEFAULT_FARKLE_ENTRY_THRESHOLD = 500;

export const FARKLE_TARGET_RANGE = { minimum: 5000, maximum: 20_000, step: 500 };
export const DEFAULT_FARKLE_TARGET = 10_000;

interface FarkleCombination {
  label: string;
  /** The faces of an example roll. */
  dice: number[];
  points: number;
  note?: string;
}

export const FARKLE_COMBINATIONS: FarkleCombination[] = [
  { label: 'Single 1', dice: [1], points: 100 },
  { label: 'Single 5', dice: [5], points: 50 },
  { label: 'Three 1s', dice: [1, 1, 1], points: 300, note: '1,000 at some tables' },
  { label: 'Three 2s', dice: [2, 2, 2], points: 200 },
  { label: 'Three 3s', dice: [3, 3, 3], points: 300 },
  { label: 'Three 4s', dice: [4, 4, 4], points: 400 },
  { label: 'Three 5s', dice: [5, 5, 5], points: 500 },
  { label: 'Three 6s', dice: [6, 6, 6], points: 600 },
  { label: 'Four of a kind', dice: [4, 4, 4, 4], points: 1000 },
  { label: 'Five of a kind', dice: [3, 3, 3, 3, 3], points: 2000 },
  { label: 'Six of a kind', dice: [2, 2, 2, 2, 2, 2], points: 3000 },
  { label: 'Straight', dice: [1, 2, 3, 4, 5, 6], points: 1500 },
  { label: 'Three pairs', dice: [2, 2, 4, 4, 6, 6], points: 1500 },
  { label: 'Four of a kind with a pair', dice: [3, 3, 3, 3, 6, 6], points: 1500 },
  { label: 'Two triplets', dice: [2, 2, 2, 4, 4, 4], points: 2500 },
];
