import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { isCountingDown, type PickerState } from './pickerState';

const COUNTDOWN_DURATION_MS = 3000;
const REWIND_DURATION_MS = 120;

// The arc is the only sign of the time that remains, so Reduce Motion keeps it.
function animateProgress(progress: number, duration: number): number {
  return withTiming(progress, {
    duration,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
}

/** Returns the progress from 0 to 1. Any change of `state` restarts the countdown. */
export function useCountdown(state: PickerState, onFinish: () => void): SharedValue<number> {
  const progress = useSharedValue(0);
  const finishCountdown = useEffectEvent(onFinish);

  useEffect(() => {
    if (!isCountingDown(state)) {
      progress.set(animateProgress(state.phase === 'collecting' ? 0 : 1, REWIND_DURATION_MS));
      return;
    }
    progress.set(
      withSequence(
        ReduceMotion.Never,
        animateProgress(0, REWIND_DURATION_MS),
        animateProgress(1, COUNTDOWN_DURATION_MS - REWIND_DURATION_MS),
      ),
    );
    const timer = setTimeout(() => finishCountdown(), COUNTDOWN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [state, progress]);

  return progress;
}
