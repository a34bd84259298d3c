import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';

import { MotionView, useIsReduceMotionEnabled } from './motion';
import { MOTION_DURATION_MS } from './theme';

interface FadeInViewProps extends ViewProps {
  initialScale?: number;
  delayMs?: number;
}

/** Fades and scales in on mount. With Reduce Motion it only fades, with no delay. */
export function FadeInView({
  initialScale = 1,
  delayMs = 0,
  ...props
}: FadeInViewProps): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  return (
    <MotionView
      {...props}
      from={{ opacity: 0, scale: isReduceMotionEnabled ? 1 : initialScale }}
      animate={{ opacity: 1, scale: 1 }}
      transition={{
        type: 'timing',
        duration: MOTION_DURATION_MS,
        delay: isReduceMotionEnabled ? 0 : delayMs,
        reduceMotion: ReduceMotion.Never,
      }}
    />
  );
}
