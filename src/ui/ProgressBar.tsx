import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTimingTransition } from './motion';
import { RADII } from './theme';
import { createThemedStyles } from './ThemeProvider';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** Defaults to the accent. */
  color?: string;
  height?: number;
}

export function ProgressBar({ label, fraction, color, height = 8 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { duration } = useTimingTransition();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));

  const shownPercent = useSharedValue(percent);
  useEffect(() => {
    if (shownPercent.get() !== percent) shownPercent.set(withTiming(percent, { duration }));
  }, [shownPercent, percent, duration]);
  // A transform animates without a layout pass, unlike a width.
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${shownPercent.get() - 100}%` }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <Animated.View
        style={[styles.fill, color !== undefined && { backgroundColor: color }, offsetStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADII.full, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADII.full, backgroundColor: colors.accent },
}));
