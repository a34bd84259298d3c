import { findFailure } from '../../failures';
import { isIntegerInRange } from '../../numbers';
import { countCodePoints, normalizeName } from '../../playerName';
import type { Failure } from '../../result';
import type { GameSetup, GameState, GolfHole, GolfScore, RowChange } from '../../types';
import {
  getPar,
  hasFairway,
  HOLES_PER_NINE,
  MAX_COURSE_NAME_LENGTH,
  MAX_HOLE,
  MAX_PAR,
  MAX_STROKES,
  MIN_PAR,
  MIN_STROKES,
} from './course';

export function validateGolfSetup({ options }: GameSetup): Failure | null {
  const { holeCount, firstHole, courseName } = options;
  const isNineHoles = holeCount === HOLES_PER_NINE && (firstHole === 1 || firstHole === 10);
  if (!isNineHoles && !(holeCount === MAX_HOLE && firstHole === 1)) {
    const message = 'A round is 18 holes, the front nine or the back nine.';
    return { code: 'invalidOptions', message };
  }
  if (
    courseName === undefined ||
    countCodePoints(normalizeName(courseName)) > MAX_COURSE_NAME_LENGTH
  ) {
    const message = `A course name can have up to ${MAX_COURSE_NAME_LENGTH} characters.`;
    return { code: 'invalidCourseName', message };
  }
  return null;
}

function validateHoleNumber(hole: number): Failure | null {
  if (isIntegerInRange(hole, 1, MAX_HOLE)) return null;
  return { code: 'unknownHole', message: `Holes run from 1 to ${MAX_HOLE}.` };
}

function validateHole({ hole, par }: GolfHole): Failure | null {
  if (isIntegerInRange(par, MIN_PAR, MAX_PAR)) return validateHoleNumber(hole);
  return { code: 'invalidPar', message: `Par runs from ${MIN_PAR} to ${MAX_PAR}.` };
}

function validateScore({ hole, strokes, putts }: GolfScore): Failure | null {
  if (strokes !== null && !isIntegerInRange(strokes, MIN_STROKES, MAX_STROKES)) {
    const message = `Strokes run from ${MIN_STROKES} to ${MAX_STROKES}.`;
    return { code: 'invalidStrokes', message };
  }
  if (putts === null) return validateHoleNumber(hole);
  if (strokes === null) {
    return { code: 'puttsWithoutStrokes', message: 'Choose the strokes before the putts.' };
  }
  if (putts > strokes) {
    return { code: 'puttsExceedStrokes', message: 'Putts can’t be more than strokes.' };
  }
  if (!isIntegerInRange(putts, 0, strokes)) {
    return { code: 'invalidPutts', message: 'Putts are a whole number, 0 or more.' };
  }
  return validateHoleNumber(hole);
}

export function validateGolfRows({
  golfHoles,
  golfScores,
}: Pick<GameState, 'golfHoles' | 'golfScores'>): Failure | null {
  return findFailure(golfHoles, validateHole) ?? findFailure(golfScores, validateScore);
}

/** A result that was stored before the hole became a par 3 is kept, and ignored by statistics. */
export function validateFairwayEntry(state: GameState, change: RowChange): Failure | null {
  if (change.table !== 'golfScores' || change.after === null) return null;
  const { hole, fairway } = change.after;
  const isNewResult = fairway !== 'none' && fairway !== change.before?.fairway;
  if (!isNewResult || hasFairway(getPar(state, hole))) return null;
  return { code: 'fairwayOnParThree', message: 'A par 3 has no fairway result.' };
}
