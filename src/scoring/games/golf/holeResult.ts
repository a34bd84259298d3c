import type { GolfScore } from '../../types';

/** The score of a hole that has strokes, with its par. */
export interface PlayedHole extends Pick<GolfScore, 'putts' | 'fairway' | 'girOverride'> {
  par: number;
  strokes: number;
}

export const SCORE_CLASSES = [
  'eagleOrBetter',
  'birdie',
  'par',
  'bogey',
  'doubleBogeyOrWorse',
] as const;
export type ScoreClass = (typeof SCORE_CLASSES)[number];

export const SCORE_CLASS_LABELS: Record<ScoreClass, string> = {
  eagleOrBetter: 'Eagle or better',
  birdie: 'Birdie',
  par: 'Par',
  bogey: 'Bogey',
  doubleBogeyOrWorse: 'Double bogey or worse',
};

const REGULATION_PUTTS = 2;

export function getScoreClass(toPar: number): ScoreClass {
  if (toPar <= -2) return 'eagleOrBetter';
  if (toPar === -1) return 'birdie';
  if (toPar === 0) return 'par';
  return toPar === 1 ? 'bogey' : 'doubleBogeyOrWorse';
}

/** Formats an integer score to par as "E", "+3" or "−2". */
export function formatToPar(toPar: number): string {
  if (toPar === 0) return 'E';
  return toPar > 0 ? `+${toPar}` : `−${-toPar}`;
}

/** Returns the override if there is one, and null if `strokes` or `putts` is not recorded. */
export function isGreenInRegulation({
  par,
  strokes,
  putts,
  girOverride,
}: Pick<GolfScore, 'strokes' | 'putts' | 'girOverride'> & { par: number }): boolean | null {
  if (girOverride !== null) return girOverride;
  if (strokes === null || putts === null) return null;
  return strokes - putts <= par - REGULATION_PUTTS;
}

/** Whether a missed green still gave par or better. Null unless the green is known to be missed. */
export function isScramble(hole: PlayedHole): boolean | null {
  return isGreenInRegulation(hole) === false ? hole.strokes <= hole.par : null;
}
