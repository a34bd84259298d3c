import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FadeInView } from '../../ui/FadeInView';
import { MotionView, useIsReduceMotionEnabled } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { describeCandidate, getCandidateColor } from './describeCandidate';
import { getRingCenter } from './geometry';
import type { Candidate } from './pickerState';
import { getCandidatePosition, type Fingers } from './useTouchTracking';

const REVEAL_DURATION_MS = 650;
/** By this time the color has reached the text that is drawn on it. */
export const REVEAL_DELAY_MS = 300;
const CAPTION_HEIGHT = 120;

interface WinnerRevealProps {
  winner: Candidate;
  ringSize: number;
  /** The touch surface's frame within the screen. */
  surface: LayoutRectangle;
  fingers: SharedValue<Fingers>;
}

/** Fills the screen with the winner's color, starting from their ring. */
export function WinnerReveal({ winner, ringSize, surface, fingers }: WinnerRevealProps): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const { width, height } = useWindowDimensions();
  const backgroundColor = getCandidateColor(winner).value;
  const radius = Math.hypot(width, height);

  const originStyle = useAnimatedStyle(() => {
    const { x, y } = getRingCenter(getCandidatePosition(winner, fingers.get()), surface, ringSize);
    return { transform: [{ translateX: x - radius }, { translateY: surface.y + y - radius }] };
  });
  // The caption is beside the ring, on the side with more room.
  const captionStyle = useAnimatedStyle(() => {
    const { y } = getRingCenter(getCandidatePosition(winner, fingers.get()), surface, ringSize);
    const offset = (y > surface.height / 2 ? -1 : 1) * (0.65 * ringSize + CAPTION_HEIGHT / 2);
    return { transform: [{ translateY: surface.y + y + offset - CAPTION_HEIGHT / 2 }] };
  });

  return (
    <View style={styles.layer}>
      <StatusBar style="dark" />
      {isReduceMotionEnabled ? (
        <FadeInView style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      ) : (
        <Animated.View aria-hidden style={[styles.origin, originStyle]}>
          <MotionView
            from={{ scale: ringSize / 2 / radius }}
            animate={{ scale: 1 }}
            transition={{
              type: 'timing',
              duration: REVEAL_DURATION_MS,
              easing: Easing.inOut(Easing.quad),
            }}
            style={{ width: 2 * radius, height: 2 * radius, borderRadius: radius, backgroundColor }}
          />
        </Animated.View>
      )}
      <Animated.View style={[styles.caption, captionStyle]}>
        <FadeInView initialScale={0.7} delayMs={REVEAL_DELAY_MS}>
          <Text variant="display" color="ink" align="center" role="heading">
            You start!
          </Text>
          <Text variant="label" color="ink" align="center" maxFontSizeMultiplier={1.4}>
            {describeCandidate(winner)}
          </Text>
        </FadeInView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  origin: { position: 'absolute', top: 0, left: 0 },
  caption: { height: CAPTION_HEIGHT, justifyContent: 'center' },
});
