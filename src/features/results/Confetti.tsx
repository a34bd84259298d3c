import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsReduceMotionEnabled } from '../../ui/motion';
import { GOLD } from '../../ui/theme';

const BURST_DURATION_MS = 900;
const ORIGIN_Y = 36;

// Resting positions: `x` is a fraction of the half width, chosen to stay clear of the headline.
const PIECES = [
  { x: -0.86, y: 20, angle: 20, color: GOLD },
  { x: -0.62, y: 42, angle: 70, color: '#45D0A0' },
  { x: -0.42, y: 14, angle: 50, color: '#FF8FC7' },
  { x: -0.26, y: 38, angle: -30, color: '#5AB4FF' },
  { x: -0.96, y: 44, angle: -40, color: '#FF8FC7' },
  { x: 0.28, y: 16, angle: -55, color: '#45D0A0' },
  { x: 0.46, y: 42, angle: 35, color: GOLD },
  { x: 0.66, y: 18, angle: -25, color: '#FF8FC7' },
  { x: 0.84, y: 36, angle: 80, color: '#5AB4FF' },
  { x: 0.98, y: 18, angle: 10, color: GOLD },
];

interface ConfettiProps {
  width: number;
  /** False draws the pieces at rest. */
  isBursting: boolean;
}

export function Confetti({ width, isBursting }: ConfettiProps): ReactNode {
  const isAnimated = !useIsReduceMotionEnabled() && isBursting;
  const progress = useSharedValue(isAnimated ? 0 : 1);
  useEffect(() => {
    if (!isAnimated) return;
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress, isAnimated]);
  return (
    <View aria-hidden style={styles.origin}>
      {PIECES.map((piece) => (
        <Piece key={piece.x} {...piece} x={(piece.x * width) / 2} progress={progress} />
      ))}
    </View>
  );
}

type PieceProps = (typeof PIECES)[number] & { progress: SharedValue<number> };

function Piece({ x, y, angle, color, progress }: PieceProps): ReactNode {
  const motionStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const arcHeight = 30 * Math.sin(Math.PI * fraction);
    return {
      transform: [
        { translateX: x * fraction },
        { translateY: (y - ORIGIN_Y) * fraction - arcHeight },
        { rotate: `${angle - 720 * (1 - fraction)}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, motionStyle]} />;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: ORIGIN_Y, left: '50%' },
  piece: { position: 'absolute', left: -6, width: 12, height: 7, borderRadius: 3 },
});
