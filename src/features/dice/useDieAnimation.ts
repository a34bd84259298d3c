import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsReduceMotionEnabled } from '../../ui/motion';
import type { Orientation } from './cubeGeometry';
import type { Die } from './diceState';
import { BOUNCES, getRollMotion } from './rollMotion';

const EMPHASIS_DURATION_MS = 140;
/** Overshoots slightly, so that the die rocks back onto its face. */
const TUMBLE_EASING = Easing.bezier(0.25, 0.45, 0.5, 1.09);

interface DieAnimation {
  orientation: SharedValue<Orientation>;
  /** From 0 on the table to 1 at the top of the first bounce. */
  height: SharedValue<number>;
  drift: SharedValue<number>;
  emphasis: SharedValue<number>;
}

function createBounceAnimation(rollDurationMs: number): number {
  return withSequence(
    ...BOUNCES.flatMap(({ height, durationRatio }) => {
      const duration = (rollDurationMs * durationRatio) / 2;
      return [
        withTiming(height, { duration, easing: Easing.out(Easing.quad) }),
        withTiming(0, { duration, easing: Easing.in(Easing.quad) }),
      ];
    }),
  );
}

/** Animates each roll of `die` from its current pose, so a roll can interrupt another. */
export function useDieAnimation(die: Die, dieIndex: number): DieAnimation {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const motion = getRollMotion(die, dieIndex);
  const orientation = useSharedValue(motion.orientation);
  const height = useSharedValue(0);
  const drift = useSharedValue(0);
  const emphasis = useSharedValue(0);

  const animateRoll = useEffectEvent(() => {
    if (isReduceMotionEnabled || die.rollCount === 0) {
      orientation.set(motion.orientation);
      emphasis.set(die.rollCount === 0 ? 0 : 1);
      return;
    }
    const { durationMs } = motion;
    orientation.set(
      withTiming(motion.orientation, { duration: durationMs, easing: TUMBLE_EASING }),
    );
    height.set(createBounceAnimation(durationMs));
    drift.set(
      withSequence(
        withTiming(motion.drift, { duration: 0.35 * durationMs, easing: Easing.out(Easing.quad) }),
        withTiming(0, { duration: 0.6 * durationMs }),
      ),
    );
    const fadeConfig = { duration: EMPHASIS_DURATION_MS };
    emphasis.set(
      withSequence(
        withTiming(0, fadeConfig),
        withDelay(durationMs - 2 * EMPHASIS_DURATION_MS, withTiming(1, fadeConfig)),
      ),
    );
  });
  useEffect(() => animateRoll(), [die.rollCount]);

  return { orientation, height, drift, emphasis };
}
