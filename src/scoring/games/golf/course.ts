import { createRange, sumValues } from '../../numbers';
import type { GameSetup, GameState } from '../../types';

export const HOLES_PER_NINE = 9;
export const MAX_HOLE = 18;
export const MIN_PAR = 3;
export const MAX_PAR = 6;
export const DEFAULT_PAR = 4;
export const MIN_STROKES = 1;
export const MAX_STROKES = 15;
export const MAX_COURSE_NAME_LENGTH = 40;
export const UNNAMED_COURSE_TITLE = 'Golf';

/** Returns the ascending hole numbers of the round: 1 to 18, 1 to 9, or 10 to 18. */
export function getHoleNumbers({ options }: Pick<GameSetup, 'options'>): number[] {
  const { firstHole = 1, holeCount = MAX_HOLE } = options;
  return createRange(firstHole, firstHole + holeCount - 1);
}

export function getPar({ golfHoles }: Pick<GameState, 'golfHoles'>, hole: number): number {
  return golfHoles.find((row) => row.hole === hole)?.par ?? DEFAULT_PAR;
}

export function isFrontNine(hole: number): boolean {
  return hole <= HOLES_PER_NINE;
}

export function hasFairway(par: number): boolean {
  return par > MIN_PAR;
}

export function getTotalPar(state: Pick<GameState, 'golfHoles'>, holes: number[]): number {
  return sumValues(holes.map((hole) => getPar(state, hole)));
}

/** Returns the front nine and the back nine of `holes`, omitting one that is empty. */
export function splitIntoNines(holes: number[]): number[][] {
  const nines = [holes.filter(isFrontNine), holes.filter((hole) => !isFrontNine(hole))];
  return nines.filter((nine) => nine.length > 0);
}
