import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../ui/Text';
import { INK, WHITE } from '../../ui/theme';
import { describeCandidate, getCandidateColor } from './describeCandidate';
import type { Candidate } from './pickerState';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// In a view box of 100×100. The arc is outside the area that a fingertip covers.
const ARC_RADIUS = 45.5;
const ARC_WIDTH = 8;
const ARC_LENGTH = 2 * Math.PI * ARC_RADIUS;
const DISC_RADIUS = 35;

interface RingProps {
  candidate: Candidate;
  size: number;
  /** The winner's color fills the screen, so their ring is drawn in ink and white. */
  isWinner: boolean;
  /** The filled fraction of the arc. */
  progress: SharedValue<number>;
}

export function Ring({ candidate, size, isWinner, progress }: RingProps): ReactNode {
  const color = getCandidateColor(candidate).value;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - progress.get()),
    strokeOpacity: Math.min(1, 50 * progress.get()),
  }));
  const arc = {
    cx: 50,
    cy: 50,
    r: ARC_RADIUS,
    fill: 'none',
    stroke: isWinner ? WHITE : color,
    strokeWidth: ARC_WIDTH,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={describeCandidate(candidate)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...arc} strokeOpacity={0.3} />
          <AnimatedCircle
            {...arc}
            animatedProps={arcProps}
            strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
            strokeLinecap="round"
          />
          <Circle cx={50} cy={50} r={DISC_RADIUS} fill={isWinner ? INK : color} />
        </Svg>
      </View>
      <Text variant="title" color={isWinner ? 'white' : 'ink'} allowFontScaling={false}>
        {candidate.number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
