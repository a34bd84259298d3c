import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FadeInView } from '../../ui/FadeInView';
import { RADII, SPACING, WHITE } from '../../ui/theme';
import { getRingCenter, RING_SIZES, type Size } from './geometry';
import type { Candidate, PickerState } from './pickerState';
import { Ring } from './Ring';
import { getSpinHighlight } from './spin';
import { getCandidatePosition, type Fingers } from './useTouchTracking';
import { REVEAL_DELAY_MS } from './WinnerReveal';

interface CandidateRingProps {
  candidate: Candidate;
  state: PickerState;
  surface: Size;
  fingers: SharedValue<Fingers>;
  countdownProgress: SharedValue<number>;
  spinStep: SharedValue<number>;
}

/** Keeps a ring under its finger, and enlarges it as the spin passes. */
export function CandidateRing({
  candidate,
  state: { mode, phase, candidates },
  surface,
  fingers,
  countdownProgress,
  spinStep,
}: CandidateRingProps): ReactNode {
  const size = RING_SIZES[mode];
  const index = candidates.indexOf(candidate);
  const candidateCount = candidates.length;
  // Only the winner is rendered once the spin has finished.
  const isWinner = phase === 'finished';

  const ringStyle = useAnimatedStyle(() => {
    const center = getRingCenter(getCandidatePosition(candidate, fingers.get()), surface, size);
    const step = spinStep.get();
    const highlight = getSpinHighlight(step, index, candidateCount);
    // The first step blends from the rings' resting look into the spin.
    const blend = phase === 'collecting' ? 0 : Math.min(1, step);
    return {
      opacity: 1 - blend * 0.65 * (1 - highlight),
      transform: [
        { translateX: center.x - size / 2 },
        { translateY: center.y - size / 2 },
        { scale: 1 + blend * (0.26 * highlight - 0.16) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.anchor, ringStyle]}>
      {isWinner && <FadeInView initialScale={0.7} delayMs={REVEAL_DELAY_MS} style={styles.halo} />}
      <FadeInView initialScale={0.4}>
        <Ring candidate={candidate} size={size} isWinner={isWinner} progress={countdownProgress} />
      </FadeInView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    inset: -SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: `${WHITE}47`,
  },
});
