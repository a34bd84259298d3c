import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Avatar } from '../../components/players/Avatar';
import { MotionView, useTimingTransition } from '../../ui/motion';
import { useTheme } from '../../ui/ThemeProvider';

const POINTER_SIZE = 36;
const LABEL_SIZE = 52;

interface WheelProps {
  players: { name: string; color: string }[];
  size: number;
  /** At each whole step, the next player's sector is under the pointer. */
  step: SharedValue<number>;
  /** Null until the spin has finished. */
  winnerIndex: number | null;
}

export function Wheel({ players, size, step, winnerIndex }: WheelProps): ReactNode {
  const { colors } = useTheme();
  const transition = useTimingTransition();
  const sectorAngle = (2 * Math.PI) / players.length;
  const radius = size / 2;
  const sectorPath = arc().cornerRadius(10)({
    innerRadius: 0.26 * radius,
    outerRadius: radius,
    startAngle: -sectorAngle / 2,
    endAngle: sectorAngle / 2,
    padAngle: 0.035,
  });

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-step.get() * sectorAngle}rad` }],
  }));
  // Each boundary between sectors deflects the pointer as it passes.
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${24 * Math.sin(Math.PI * step.get()) ** 8}deg` }],
  }));

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[{ width: size, height: size }, rotationStyle]}>
        {players.map(({ name, color }, index) => (
          <View
            key={index}
            style={[
              StyleSheet.absoluteFill,
              { transform: [{ rotate: `${index * sectorAngle}rad` }] },
            ]}
          >
            <MotionView
              animate={{ opacity: winnerIndex === null || winnerIndex === index ? 1 : 0.3 }}
              transition={transition}
            >
              <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
                <Path d={sectorPath ?? ''} fill={color} />
              </Svg>
              <View style={[styles.label, { top: 0.33 * radius - LABEL_SIZE / 2 }]}>
                <Avatar name={name} color="transparent" size={LABEL_SIZE} />
              </View>
            </MotionView>
          </View>
        ))}
      </Animated.View>
      <Animated.View style={[styles.pointer, pointerStyle]}>
        <Svg width={POINTER_SIZE} height={POINTER_SIZE} viewBox="0 0 36 36">
          <Path
            d="M18 34L8.5 18A11 11 0 1 1 27.5 18Z"
            fill={colors.text}
            stroke={colors.surface}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: POINTER_SIZE / 2, overflow: 'hidden' },
  label: { position: 'absolute', alignSelf: 'center' },
  pointer: { position: 'absolute', top: 0 },
});
