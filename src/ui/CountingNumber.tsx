import { useEffect, useRef, useState, type ReactNode } from 'react';

import { formatNumber } from './format';
import { useIsReduceMotionEnabled } from './motion';
import { Text, type TextProps } from './Text';
import { MOTION_DURATION_MS } from './theme';

const STEP_COUNT = 6;

/**
 * Counts to `value` when it changes. Text content cannot animate on the UI thread, so this leaf
 * renders a fixed small number of steps instead of once per frame.
 */
export function CountingNumber({
  value,
  ...props
}: Omit<TextProps, 'children'> & { value: number }): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [shownValue, setShownValue] = useState(value);
  const previousValue = useRef(value);

  useEffect(() => {
    const distance = value - previousValue.current;
    previousValue.current = value;
    if (isReduceMotionEnabled) return;
    let remainingStepCount = distance === 0 ? 1 : STEP_COUNT;
    const timer = setInterval(() => {
      remainingStepCount -= 1;
      setShownValue(value - Math.round(distance * (remainingStepCount / STEP_COUNT) ** 2));
      if (remainingStepCount === 0) clearInterval(timer);
    }, MOTION_DURATION_MS / STEP_COUNT);
    return () => clearInterval(timer);
  }, [value, isReduceMotionEnabled]);

  return <Text {...props}>{formatNumber(isReduceMotionEnabled ? value : shownValue)}</Text>;
}
