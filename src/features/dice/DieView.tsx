import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { FadeInView } from '../../ui/FadeInView';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useIsReduceMotionEnabled } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { GOLD, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Cube } from './Cube';
import type { DiceState, Die } from './diceState';
import { useDieAnimation } from './useDieAnimation';

// Fractions of the die's size.
const BOUNCE_DISTANCE = 0.11;
const DRIFT_DISTANCE = 0.09;
const SHADOW_OFFSET = 0.11;
const BOUNCE_SCALE = 0.1;

interface DieViewProps {
  die: Die;
  index: number;
  phase: DiceState['phase'];
  size: number;
  onToggleHold(): void;
}

function describeDie(die: Die, phase: DiceState['phase']): string {
  if (phase === 'idle') return 'not rolled';
  return phase === 'rolling' && !die.isHeld ? 'rolling' : `showing ${die.value}`;
}

export function DieView({ die, index, phase, size, onToggleHold }: DieViewProps): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const { orientation, height, drift, emphasis } = useDieAnimation(die, index);

  const cubeStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: drift.get() * DRIFT_DISTANCE * size },
      { translateY: -height.get() * BOUNCE_DISTANCE * size },
      { scale: 1 + BOUNCE_SCALE * height.get() },
    ],
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.5 * height.get(),
    transform: [
      { translateX: (0.03 + drift.get() * DRIFT_DISTANCE) * size },
      { translateY: SHADOW_OFFSET * size },
    ],
  }));

  return (
    <Touchable
      role="checkbox"
      label={`Hold die ${index + 1}, ${describeDie(die, phase)}`}
      isSelected={die.isHeld}
      isDisabled={phase !== 'landed'}
      onPress={onToggleHold}
      style={{ width: size, height: size }}
    >
      <Animated.View style={[styles.layer, shadowStyle]}>
        <Shadow size={size} />
      </Animated.View>
      {die.isHeld && <FadeInView initialScale={0.8} style={[styles.layer, styles.heldRing]} />}
      {/* With Reduce Motion, the key replays the fade instead of the tumble. */}
      <FadeInView
        key={isReduceMotionEnabled ? die.rollCount : 0}
        initialScale={0.7}
        style={styles.layer}
      >
        <Animated.View style={cubeStyle}>
          <Cube size={size} orientation={orientation} emphasis={emphasis} />
        </Animated.View>
      </FadeInView>
      {die.isHeld && (
        <View style={[styles.layer, styles.badgeLayer]}>
          <Row gap="xs" style={styles.badge}>
            <Icon icon={Lock} color="ink" size={12} />
            <Text variant="tiny" weight="bold" color="ink">
              Held
            </Text>
          </Row>
        </View>
      )}
    </Touchable>
  );
}

function Shadow({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id="dieShadow">
          <Stop offset={0.5} stopColor="#02170D" stopOpacity={0.7} />
          <Stop offset={0.78} stopColor="#02170D" stopOpacity={0.24} />
          <Stop offset={1} stopColor="#02170D" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={50} cy={54} rx={50} ry={44} fill="url(#dieShadow)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  heldRing: {
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: GOLD,
    backgroundColor: `${GOLD}2E`,
  },
  badgeLayer: { alignItems: 'center', justifyContent: 'flex-end', bottom: -SPACING.xs },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.full,
    backgroundColor: GOLD,
  },
});
