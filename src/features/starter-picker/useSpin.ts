import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsReduceMotionEnabled } from '../../ui/motion';
import { useFeedback } from '../../ui/useFeedback';
import { getSpinStepCount } from './spin';

const SPIN_DURATION_MS = 2400;

/**
 * Spins whenever `winnerIndex` becomes a number, then calls `onFinish`. Returns the fractional step,
 * which ends on a value that is `winnerIndex` modulo `candidateCount`.
 */
export function useSpin(
  candidateCount: number,
  winnerIndex: number | null,
  onFinish: () => void,
): SharedValue<number> {
  const { playHaptic } = useFeedback();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const step = useSharedValue(0);
  const stepCount = winnerIndex === null ? null : getSpinStepCount(candidateCount, winnerIndex);

  const finishSpin = useEffectEvent(() => {
    playHaptic('success');
    onFinish();
  });

  useEffect(() => {
    if (stepCount === null) {
      step.set(0);
      return;
    }
    if (isReduceMotionEnabled) {
      step.set(stepCount);
      finishSpin();
      return;
    }
    step.set(
      withTiming(stepCount, { duration: SPIN_DURATION_MS, easing: Easing.out(Easing.quad) }),
    );
    const timer = setTimeout(() => finishSpin(), SPIN_DURATION_MS);
    return () => {
      clearTimeout(timer);
      cancelAnimation(step);
    };
  }, [step, stepCount, isReduceMotionEnabled]);

  useAnimatedReaction(
    () => Math.round(step.get()),
    (wholeStep, previousStep) => {
      if (previousStep !== null && wholeStep === previousStep + 1) {
        scheduleOnRN(playHaptic, 'selection');
      }
    },
  );

  return step;
}
