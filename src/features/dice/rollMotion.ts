import { getTopFaceOrientation, QUARTER_TURN, type Orientation } from './cubeGeometry';
import type { Die } from './diceState';

const FULL_TURN = 4 * QUARTER_TURN;
const MIN_ROLL_DURATION_MS = 900;
const ROLL_DURATION_STEP_MS = 90;
/** Permutes the landing order, so that the dice do not land from left to right. */
const LANDING_ORDER = [1, 3, 0, 4, 2, 5];
const MAX_YAW_VARIATION = 0.3;

/** Each bounce's height relative to the first, and its share of the roll's duration. */
export const BOUNCES = [
  { height: 1, durationRatio: 0.42 },
  { height: 0.36, durationRatio: 0.27 },
  { height: 0.1, durationRatio: 0.16 },
] as const;

interface RollMotion {
  /** Includes the whole turns of every roll so far, so that animating to it tumbles the die. */
  orientation: Orientation;
  durationMs: number;
  /** From -1 to 1: the sideways travel during the first bounce. */
  drift: number;
}

/** Returns the motion of the last roll of `die`. Its variation is cosmetic and repeatable. */
export function getRollMotion({ value, rollCount }: Die, dieIndex: number): RollMotion {
  const { roll, pitch } = getTopFaceOrientation(value);
  const direction = dieIndex % 2 === 0 ? 1 : -1;
  const variation = Math.sin(2.4 * dieIndex + 1.7 * rollCount + 0.9);
  const landingRank = LANDING_ORDER[(dieIndex + rollCount) % LANDING_ORDER.length] ?? 0;
  return {
    orientation: {
      roll: roll + direction * rollCount * FULL_TURN,
      pitch: pitch + 2 * rollCount * FULL_TURN,
      yaw: (0.5 + dieIndex + direction * rollCount) * QUARTER_TURN + MAX_YAW_VARIATION * variation,
    },
    durationMs: MIN_ROLL_DURATION_MS + landingRank * ROLL_DURATION_STEP_MS,
    drift: variation,
  };
}
