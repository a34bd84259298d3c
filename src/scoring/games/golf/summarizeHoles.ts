import { hasFairway } from './course';
import {
  getScoreClass,
  isGreenInRegulation,
  isScramble,
  type PlayedHole,
  type ScoreClass,
} from './holeResult';

/** `percent` is `100 * count / attemptCount`, not rounded. */
export interface SuccessRate {
  count: number;
  attemptCount: number;
  percent: number;
}

/** Each nullable figure is null when no hole has the data for it. */
export interface HoleSummary {
  holesPlayed: number;
  total: number | null;
  toPar: number | null;
  distribution: Record<ScoreClass, number>;
  putts: { total: number; holeCount: number; averagePerHole: number } | null;
  fairways: (SuccessRate & { leftCount: number; rightCount: number }) | null;
  greens: SuccessRate | null;
  scrambling: SuccessRate | null;
  /** One element for each par that was played, in ascending order. */
  byPar: { par: number; holeCount: number; averageStrokes: number }[];
}

function sumBy(holes: readonly PlayedHole[], getValue: (hole: PlayedHole) => number): number {
  return holes.reduce((total, hole) => total + getValue(hole), 0);
}

/** A null element of `outcomes` is not an attempt. */
function computeSuccessRate(outcomes: (boolean | null)[]): SuccessRate | null {
  const attemptCount = outcomes.filter((outcome) => outcome !== null).length;
  if (attemptCount === 0) return null;
  const count = outcomes.filter((outcome) => outcome === true).length;
  return { count, attemptCount, percent: (100 * count) / attemptCount };
}

function countScoreClasses(holes: readonly PlayedHole[]): HoleSummary['distribution'] {
  const counts = { eagleOrBetter: 0, birdie: 0, par: 0, bogey: 0, doubleBogeyOrWorse: 0 };
  for (const { strokes, par } of holes) counts[getScoreClass(strokes - par)] += 1;
  return counts;
}

function summarizePutts(holes: readonly PlayedHole[]): HoleSummary['putts'] {
  const holeCount = holes.filter(({ putts }) => putts !== null).length;
  if (holeCount === 0) return null;
  const total = sumBy(holes, ({ putts }) => putts ?? 0);
  return { total, holeCount, averagePerHole: total / holeCount };
}

function summarizeFairways(holes: readonly PlayedHole[]): HoleSummary['fairways'] {
  const recorded = holes.filter(({ par, fairway }) => hasFairway(par) && fairway !== 'none');
  const hitRate = computeSuccessRate(recorded.map(({ fairway }) => fairway === 'hit'));
  if (hitRate === null) return null;
  return {
    ...hitRate,
    leftCount: recorded.filter(({ fairway }) => fairway === 'left').length,
    rightCount: recorded.filter(({ fairway }) => fairway === 'right').length,
  };
}

function summarizeByPar(holes: readonly PlayedHole[]): HoleSummary['byPar'] {
  const pars = [...new Set(holes.map(({ par }) => par))].sort((first, second) => first - second);
  return pars.map((par) => {
    const parHoles = holes.filter((hole) => hole.par === par);
    const averageStrokes = sumBy(parHoles, ({ strokes }) => strokes) / parHoles.length;
    return { par, holeCount: parHoles.length, averageStrokes };
  });
}

/** Summarizes any collection of holes: one round, or the pooled holes of many rounds. */
export function summarizeHoles(holes: readonly PlayedHole[]): HoleSummary {
  const isEmpty = holes.length === 0;
  return {
    holesPlayed: holes.length,
    total: isEmpty ? null : sumBy(holes, ({ strokes }) => strokes),
    toPar: isEmpty ? null : sumBy(holes, ({ strokes, par }) => strokes - par),
    distribution: countScoreClasses(holes),
    putts: summarizePutts(holes),
    fairways: summarizeFairways(holes),
    greens: computeSuccessRate(holes.map(isGreenInRegulation)),
    scrambling: computeSuccessRate(holes.map(isScramble)),
    byPar: summarizeByPar(holes),
  };
}
