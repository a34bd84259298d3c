import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useRequiredContext } from '../platform/useRequiredContext';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

interface Press {
  x: number;
  y: number;
  timeMs: number;
  isRepeatable: boolean;
}

/**
 * Rejects the second press of a double tap. It compares positions, not controls, because the first
 * press often closes a sheet or changes the screen and puts another control under the finger.
 */
export class DoubleTapGuard {
  private previousPress: Press | null = null;

  acceptPress(press: Press): boolean {
    const previous = this.previousPress;
    const isDoubleTap =
      previous !== null &&
      !(previous.isRepeatable && press.isRepeatable) &&
      press.timeMs - previous.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(press.x - previous.x, press.y - previous.y) < DOUBLE_TAP_DISTANCE;
    if (!isDoubleTap) this.previousPress = press;
    return !isDoubleTap;
  }
}

export const DoubleTapGuardContext = createContext<DoubleTapGuard | null>(null);

/** Returns a press handler that calls `onPress` unless the press completes a double tap. */
export function useDoubleTapGuard(
  onPress: () => void,
  isRepeatable = false,
): (event: GestureResponderEvent) => void {
  const guard = useRequiredContext(DoubleTapGuardContext, 'DoubleTapGuardContext');
  // Stable, so that a control does not render again only because `onPress` is a new closure.
  return useLatestCallback(({ nativeEvent, timeStamp }: GestureResponderEvent) => {
    const press = { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp, isRepeatable };
    if (guard.acceptPress(press)) onPress();
  });
}
