import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '../platform/ServicesContext';
import { MOTION_DURATION_MS } from './theme';

type MotionProps = Pick<
  Parameters<typeof useMotify<ViewStyle>>[0],
  'from' | 'animate' | 'transition'
>;

/** moti's view, built on `moti/author` because the package's index imports a deprecated module. */
export function MotionView({
  from,
  animate,
  transition,
  style,
  ...props
}: MotionProps & ViewProps): ReactNode {
  const motion = useMotify<ViewStyle>({ from, animate, transition });
  return <Animated.View {...props} style={[style, motion.style]} />;
}

export function useIsReduceMotionEnabled(): boolean {
  return useServices().accessibility.isReduceMotionEnabled();
}

export function useTimingTransition(): { type: 'timing'; duration: number } {
  return { type: 'timing', duration: useIsReduceMotionEnabled() ? 0 : MOTION_DURATION_MS };
}
